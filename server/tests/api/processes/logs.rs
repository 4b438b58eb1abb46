//! The log holds no token and no personal data, even at the debug level.

use axum::http::Method;
use serde_json::json;
use sqlx::PgPool;

use crate::support::process::ServerProcess;
use crate::support::{PASSWORD, TestApp};

const EMAIL: &str = "ana@example.edu";
const DISPLAY_NAME: &str = "Ana Díaz";

async fn sign_up(process: &ServerProcess) {
    let body = json!({ "email": EMAIL, "password": PASSWORD, "displayName": DISPLAY_NAME });
    let request = process.build_request(Method::POST, "/auth/signup");
    request.json(&body).send().await.unwrap();
}

#[track_caller]
fn assert_log_omits(process: &ServerProcess, secrets: &[&str]) {
    for line in process.read_log().lines() {
        assert!(
            !secrets.iter().any(|secret| line.contains(secret)),
            "{line}"
        );
    }
}

#[sqlx::test]
async fn request_is_logged_without_its_token_and_query(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let admin = app.create_admin(app.create_institution(5).await).await;
    let process = app.start_process_with_log_filter("debug").await;

    let request = process.build_request(Method::GET, "/license/seats?search=ana.diaz");
    request.bearer_auth(&admin.token).send().await.unwrap();

    process.wait_for_log("/api/license/seats").await;
    assert_log_omits(&process, &[&admin.token, "ana.diaz"]);
}

#[sqlx::test]
async fn database_error_is_logged_without_the_failing_row(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let process = app.start_process_with_log_filter("debug").await;
    app.execute_sql("ALTER TABLE users ADD CHECK (false)").await;

    sign_up(&process).await;

    process.wait_for_log("violates check constraint").await;
    assert_log_omits(&process, &[EMAIL, PASSWORD, DISPLAY_NAME, "$argon2"]);
}

#[sqlx::test]
async fn smtp_error_is_logged_without_the_recipient_and_link(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let process = app.start_process_with_log_filter("debug").await;
    app.smtp_server
        .set_refusal(Some("450 <ana@example.edu>: Mailbox busy"));

    sign_up(&process).await;

    process.wait_for_log("SMTP reply 450").await;
    let token = app.take_link_parameter(EMAIL, "token").await;
    assert_log_omits(&process, &[EMAIL, &token]);
}
