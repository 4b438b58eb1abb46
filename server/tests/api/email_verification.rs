use axum::http::StatusCode;
use sqlx::PgPool;

use crate::support::{PASSWORD, ResponseExt, TestApp};

const EMAIL: &str = "ana@example.edu";

#[sqlx::test]
async fn account_works_before_verification(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let user = app.create_password_user(EMAIL).await;

    assert_eq!(user.get("/me").await.expect_json()["emailVerified"], false);
    user.get("/sounds").await.assert_status_ok();
}

#[sqlx::test]
async fn sign_up_mails_a_link_that_verifies_without_a_session(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_password_user(EMAIL).await;

    app.verify_email(&app.take_link_parameter(EMAIL, "token").await)
        .await;

    assert_eq!(user.get("/me").await.expect_json()["emailVerified"], true);
}

#[sqlx::test]
async fn verification_token_works_once(pool: PgPool) {
    let app = TestApp::new(pool).await;
    app.create_password_user(EMAIL).await;
    let token = app.take_link_parameter(EMAIL, "token").await;
    app.verify_email(&token).await;

    app.verify_email(&token)
        .await
        .assert_error(StatusCode::NOT_FOUND, "invalid_token");
}

#[sqlx::test]
async fn first_link_still_works_after_a_resend(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_password_user(EMAIL).await;
    let first_token = app.take_link_parameter(EMAIL, "token").await;

    user.post("/me/verification-mail").await;

    app.verify_email(&first_token).await.assert_status_success();
}

#[sqlx::test]
async fn resending_stops_after_ten_mails(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_learner_with_email(EMAIL).await;

    for _ in 0..11 {
        user.post("/me/verification-mail").await;
    }

    assert_eq!(app.take_mails(EMAIL).await.len(), 10);
}

#[sqlx::test]
async fn repeated_sign_up_is_throttled_after_ten_mails(pool: PgPool) {
    let app = TestApp::new(pool).await;
    for _ in 0..10 {
        app.create_password_user(EMAIL).await.delete("/me").await;
    }

    let response = app.sign_up(EMAIL, PASSWORD).await;

    response.assert_error(StatusCode::TOO_MANY_REQUESTS, "throttled");
    assert_eq!(app.take_mails(EMAIL).await.len(), 10);
}
