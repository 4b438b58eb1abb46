use std::collections::HashMap;

use axum::http::StatusCode;
use axum_test::TestResponse;
use serde_json::{Value, json};
use sqlx::PgPool;
use url::Url;

use crate::support::{PASSWORD, ResponseExt, TestApp, start_oauth_provider};

const EMAIL: &str = "ana@example.edu";

struct Login {
    secret: String,
    state: String,
    provider_code: String,
}

fn parse_query(url: &str) -> HashMap<String, String> {
    Url::parse(url)
        .unwrap()
        .query_pairs()
        .into_owned()
        .collect()
}

async fn create_app(pool: PgPool, is_email_verified: bool) -> TestApp {
    let profile = json!({
        "sub": "42", "name": "Ana Díaz", "email": "Ana@Example.edu", "email_verified": is_email_verified,
    });
    let oauth = start_oauth_provider(profile).await;
    TestApp::with_config(pool, |config| config.oauth = Some(oauth)).await
}

async fn start_login(app: &TestApp, platform: &str) -> Login {
    let request = app.server.post("/api/auth/federated/start");
    let body = request
        .json(&json!({ "platform": platform }))
        .await
        .expect_json();
    let query = parse_query(body["authorizationUrl"].as_str().unwrap());
    Login {
        secret: body["loginSecret"].as_str().unwrap().to_owned(),
        state: query["state"].clone(),
        provider_code: query["code_challenge"].clone(),
    }
}

/// Returns the address that the server sends the browser to.
async fn open_callback(app: &TestApp, state: &str, provider_code: &str) -> String {
    let path = format!("/api/auth/federated/callback?state={state}&code={provider_code}");
    app.server
        .get(&path)
        .await
        .header("location")
        .to_str()
        .unwrap()
        .to_owned()
}

async fn receive_code(app: &TestApp, login: &Login) -> String {
    parse_query(&open_callback(app, &login.state, &login.provider_code).await)["code"].clone()
}

async fn finish_login(app: &TestApp, code: &str, secret: &str) -> TestResponse {
    let body = json!({ "code": code, "loginSecret": secret });
    app.server
        .post("/api/auth/federated/finish")
        .json(&body)
        .await
}

async fn sign_in_with_provider(app: &TestApp) -> Value {
    let login = start_login(app, "web").await;
    let code = receive_code(app, &login).await;
    finish_login(app, &code, &login.secret).await.expect_json()["user"].clone()
}

#[sqlx::test]
async fn options_name_no_provider_by_default(pool: PgPool) {
    let app = TestApp::new(pool).await;

    app.server
        .get("/api/auth/options")
        .await
        .assert_json(&json!({ "providerName": null }));
}

#[sqlx::test]
async fn first_login_creates_a_learner_from_the_profile(pool: PgPool) {
    let app = create_app(pool, true).await;

    let user = sign_in_with_provider(&app).await;

    let fields = ["email", "displayName", "role", "emailVerified"].map(|name| user[name].clone());
    assert_eq!(json!(fields), json!([EMAIL, "Ana Díaz", "learner", true]));
}

#[sqlx::test]
async fn second_login_reaches_the_same_account(pool: PgPool) {
    let app = create_app(pool, false).await;
    let user = sign_in_with_provider(&app).await;

    assert_eq!(sign_in_with_provider(&app).await["id"], user["id"]);
}

#[sqlx::test]
async fn login_links_to_a_verified_account_and_keeps_its_password(pool: PgPool) {
    let app = create_app(pool, true).await;
    let user = app.create_password_user(EMAIL).await;
    app.complete_verification(&user).await;

    assert_eq!(sign_in_with_provider(&app).await["id"], json!(user.id));

    app.sign_in(EMAIL, PASSWORD).await.assert_status_ok();
}

#[sqlx::test]
async fn login_removes_the_password_and_sessions_of_an_unverified_account(pool: PgPool) {
    let app = create_app(pool, true).await;
    let user = app.create_password_user(EMAIL).await;

    sign_in_with_provider(&app).await;

    user.get("/me").await.assert_status_unauthorized();
    app.sign_in(EMAIL, PASSWORD)
        .await
        .assert_status_unauthorized();
}

#[sqlx::test]
async fn email_that_the_provider_has_not_verified_links_to_no_account(pool: PgPool) {
    let app = create_app(pool, false).await;
    app.create_learner_with_email(EMAIL).await;
    let login = start_login(&app, "web").await;

    let location = open_callback(&app, &login.state, &login.provider_code).await;

    assert_eq!(
        location,
        "https://bellside.example/federated-login?error=email_unverified"
    );
}

#[sqlx::test]
async fn login_from_a_phone_returns_to_the_app(pool: PgPool) {
    let app = create_app(pool, true).await;
    let login = start_login(&app, "native").await;

    let location = open_callback(&app, &login.state, &login.provider_code).await;

    assert!(location.starts_with("bellside://federated-login?code="));
}

#[sqlx::test]
async fn state_works_once(pool: PgPool) {
    let app = create_app(pool, true).await;
    let login = start_login(&app, "web").await;
    receive_code(&app, &login).await;

    let location = open_callback(&app, &login.state, &login.provider_code).await;

    assert_eq!(parse_query(&location)["error"], "expired");
}

#[sqlx::test]
async fn provider_code_of_another_login_fails_pkce(pool: PgPool) {
    let app = create_app(pool, true).await;
    let login = start_login(&app, "web").await;
    let other_login = start_login(&app, "web").await;

    let location = open_callback(&app, &login.state, &other_login.provider_code).await;

    assert_eq!(parse_query(&location)["error"], "failed");
}

#[sqlx::test]
async fn one_time_code_works_once(pool: PgPool) {
    let app = create_app(pool, true).await;
    let login = start_login(&app, "web").await;
    let code = receive_code(&app, &login).await;
    finish_login(&app, &code, &login.secret).await;

    let response = finish_login(&app, &code, &login.secret).await;

    response.assert_error(StatusCode::UNAUTHORIZED, "invalid_login_code");
}

#[sqlx::test]
async fn one_time_code_needs_the_secret_of_its_own_login(pool: PgPool) {
    let app = create_app(pool, true).await;
    let code = receive_code(&app, &start_login(&app, "web").await).await;
    let other_login = start_login(&app, "web").await;

    let response = finish_login(&app, &code, &other_login.secret).await;

    response.assert_error(StatusCode::UNAUTHORIZED, "invalid_login_code");
}
