//! Requests that overlap a password reset. An open transaction stands for the slower of the two.

use axum::http::StatusCode;
use axum_test::TestResponse;
use bellside_server::auth::credentials::{lock_credentials, replace_password};
use bellside_server::auth::sessions::create_session;
use serde_json::json;
use sqlx::{PgPool, PgTransaction};

use crate::support::{NEW_PASSWORD, PASSWORD, ResponseExt, TestApp, TestUser};

const EMAIL: &str = "ana@example.edu";

async fn begin_reset(app: &TestApp, user: &TestUser) -> PgTransaction<'static> {
    let mut transaction = app.pool.begin().await.unwrap();
    replace_password(&mut transaction, user.id, Some("another hash"))
        .await
        .unwrap();
    transaction
}

/// Commits `transaction` once `request` waits for it.
async fn commit_during_request(
    app: &TestApp,
    transaction: PgTransaction<'_>,
    request: impl IntoFuture<Output = TestResponse>,
) -> TestResponse {
    let commit = async {
        app.wait_for_blocked_statement().await;
        transaction.commit().await.unwrap();
    };
    tokio::join!(request.into_future(), commit).0
}

#[sqlx::test]
async fn sign_in_fails_if_a_reset_ends_first(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let reset = begin_reset(&app, &app.create_password_user(EMAIL).await).await;

    let response = commit_during_request(&app, reset, app.sign_in(EMAIL, PASSWORD)).await;

    response.assert_error(StatusCode::UNAUTHORIZED, "invalid_credentials");
}

#[sqlx::test]
async fn password_change_fails_if_a_reset_ends_first(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_password_user(EMAIL).await;
    let reset = begin_reset(&app, &user).await;
    let body = json!({ "currentPassword": PASSWORD, "newPassword": NEW_PASSWORD });

    let response = commit_during_request(&app, reset, user.put("/me/password").json(&body)).await;

    response.assert_error(StatusCode::UNAUTHORIZED, "unauthorized");
}

#[sqlx::test]
async fn reset_revokes_a_sign_in_that_ends_first(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let mut user = app.create_password_user(EMAIL).await;
    app.complete_verification(&user).await;
    app.request_reset(EMAIL).await;
    let code = app.take_link_parameter(EMAIL, "code").await;
    let mut sign_in = app.pool.begin().await.unwrap();
    lock_credentials(&mut sign_in, EMAIL).await.unwrap();
    let session = create_session(&app.state.token_keys, &mut sign_in, user.id).await;
    user.token = session.unwrap().token;

    commit_during_request(&app, sign_in, app.reset_password(EMAIL, &code)).await;

    user.get("/me").await.assert_status_unauthorized();
}
