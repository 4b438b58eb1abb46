use axum::http::StatusCode;
use sqlx::PgPool;

use crate::support::{NEW_PASSWORD, ResponseExt, TestApp};

const EMAIL: &str = "ana@example.edu";

async fn receive_code(app: &TestApp) -> String {
    app.request_reset(EMAIL).await;
    app.take_link_parameter(EMAIL, "code").await
}

#[sqlx::test]
async fn mailed_code_sets_a_new_password(pool: PgPool) {
    let app = TestApp::new(pool).await;
    app.create_password_user(EMAIL).await;
    let typed_code = receive_code(&app).await.to_lowercase().replace('-', " ");

    app.reset_password(EMAIL, &typed_code).await;

    app.sign_in(EMAIL, NEW_PASSWORD).await.assert_status_ok();
}

#[sqlx::test]
async fn reset_revokes_earlier_sessions(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_password_user(EMAIL).await;
    app.complete_verification(&user).await;

    app.reset_password(EMAIL, &receive_code(&app).await).await;

    user.get("/me").await.assert_status_unauthorized();
}

#[sqlx::test]
async fn reset_verifies_the_address(pool: PgPool) {
    let app = TestApp::new(pool).await;
    app.create_learner_with_email(EMAIL).await;

    let session = app
        .reset_password(EMAIL, &receive_code(&app).await)
        .await
        .expect_json();

    assert_eq!(session["user"]["emailVerified"], true);
}

#[sqlx::test]
async fn reset_ends_a_sign_in_lockout(pool: PgPool) {
    let app = TestApp::new(pool).await;
    app.create_password_user(EMAIL).await;
    app.exhaust_password_attempts(EMAIL).await;

    app.reset_password(EMAIL, &receive_code(&app).await).await;

    app.sign_in(EMAIL, NEW_PASSWORD).await.assert_status_ok();
}

#[sqlx::test]
async fn request_answers_the_same_for_an_unknown_email(pool: PgPool) {
    let app = TestApp::new(pool).await;
    app.create_learner_with_email(EMAIL).await;

    for email in [EMAIL, "nobody@example.edu"] {
        app.request_reset(email)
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
    app.reset_password(EMAIL, &code).await;

    app.reset_password(EMAIL, &code)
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

    app.reset_password(EMAIL, &code)
        .await
        .assert_field_error("code");
}

#[sqlx::test]
async fn code_does_not_work_with_another_email(pool: PgPool) {
    let app = TestApp::new(pool).await;
    app.create_learner_with_email(EMAIL).await;
    let other_user = app.create_learner().await;

    let response = app
        .reset_password(&other_user.email, &receive_code(&app).await)
        .await;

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
        app.reset_password(EMAIL, "WRONG").await;
    }

    let response = app.reset_password(EMAIL, &receive_code(&app).await).await;

    response.assert_error(StatusCode::TOO_MANY_REQUESTS, "throttled");
}
