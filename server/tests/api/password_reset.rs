use axum::http::StatusCode;
use axum_test::TestResponse;
use serde_json::json;
use sqlx::PgPool;

use crate::support::{ResponseExt, TestApp};

const EMAIL: &str = "ana@example.edu";
const NEW_PASSWORD: &str = "battery staple";

async fn request_reset(app: &TestApp, email: &str) -> TestResponse {
    app.server
        .post("/api/auth/reset-codes")
        .json(&json!({ "email": email }))
        .await
}

async fn receive_code(app: &TestApp) -> String {
    request_reset(app, EMAIL).await;
    app.take_link_parameter(EMAIL, "code").await
}

async fn reset_password(app: &TestApp, email: &str, code: &str) -> TestResponse {
    let body = json!({ "email": email, "code": code, "password": NEW_PASSWORD });
    app.server
        .post("/api/auth/reset-password")
        .json(&body)
        .await
}

#[sqlx::test]
async fn mailed_code_sets_a_new_password(pool: PgPool) {
    let app = TestApp::new(pool).await;
    app.create_password_user(EMAIL).await;
    let typed_code = receive_code(&app).await.to_lowercase().replace('-', " ");

    reset_password(&app, EMAIL, &typed_code).await;

    app.sign_in(EMAIL, NEW_PASSWORD).await.assert_status_ok();
}

#[sqlx::test]
async fn reset_revokes_earlier_sessions(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_password_user(EMAIL).await;
    app.complete_verification(&user).await;

    reset_password(&app, EMAIL, &receive_code(&app).await).await;

    user.get("/me").await.assert_status_unauthorized();
}

#[sqlx::test]
async fn reset_verifies_the_address(pool: PgPool) {
    let app = TestApp::new(pool).await;
    app.create_learner_with_email(EMAIL).await;

    let session = reset_password(&app, EMAIL, &receive_code(&app).await)
        .await
        .expect_json();

    assert_eq!(session["user"]["emailVerified"], true);
}

#[sqlx::test]
async fn reset_ends_a_sign_in_lockout(pool: PgPool) {
    let app = TestApp::new(pool).await;
    app.create_password_user(EMAIL).await;
    app.exhaust_password_attempts(EMAIL).await;

    reset_password(&app, EMAIL, &receive_code(&app).await).await;

    app.sign_in(EMAIL, NEW_PASSWORD).await.assert_status_ok();
}

#[sqlx::test]
async fn request_answers_the_same_for_an_unknown_email(pool: PgPool) {
    let app = TestApp::new(pool).await;
    app.create_learner_with_email(EMAIL).await;

    for email in [EMAIL, "nobody@example.edu"] {
        request_reset(&app, email)
            .await
            .assert_status(StatusCode::NO_CONTENT);
    }

    assert_eq!(app.count_rows("mails").await, 1);
}

#[sqlx::test]
async fn code_works_once(pool: PgPool) {
    let app = TestApp::new(pool).await;
    app.create_learner_with_email(EMAIL).await;
    let code = receive_code(&app).await;
    reset_password(&app, EMAIL, &code).await;

    reset_password(&app, EMAIL, &code)
        .await
        .assert_field_error("code");
}

#[sqlx::test]
async fn code_expires_after_an_hour(pool: PgPool) {
    let app = TestApp::new(pool).await;
    app.create_learner_with_email(EMAIL).await;
    let code = receive_code(&app).await;

    app.execute_sql("UPDATE one_time_tokens SET expires_at = expires_at - interval '61 minutes'")
        .await;

    reset_password(&app, EMAIL, &code)
        .await
        .assert_field_error("code");
}

#[sqlx::test]
async fn code_does_not_work_with_another_email(pool: PgPool) {
    let app = TestApp::new(pool).await;
    app.create_learner_with_email(EMAIL).await;
    let other_user = app.create_learner().await;

    let response = reset_password(&app, &other_user.email, &receive_code(&app).await).await;

    response.assert_field_error("code");
}

#[sqlx::test]
async fn code_is_stored_hashed(pool: PgPool) {
    let app = TestApp::new(pool).await;
    app.create_learner_with_email(EMAIL).await;

    let code = receive_code(&app).await.replace('-', "");

    assert_eq!(
        app.list_tables_containing(&code).await,
        Vec::<String>::new()
    );
}

#[sqlx::test]
async fn guessing_codes_is_throttled(pool: PgPool) {
    let app = TestApp::new(pool).await;
    app.create_learner_with_email(EMAIL).await;
    for _ in 0..10 {
        reset_password(&app, EMAIL, "WRONG").await;
    }

    let response = reset_password(&app, EMAIL, &receive_code(&app).await).await;

    response.assert_error(StatusCode::TOO_MANY_REQUESTS, "throttled");
}
