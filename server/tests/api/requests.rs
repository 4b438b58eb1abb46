//! Behavior that every route shares.

use axum::http::StatusCode;
use serde_json::json;
use sqlx::PgPool;
use tempfile::TempDir;

use crate::support::{ResponseExt, TestApp};

fn create_web_directory() -> TempDir {
    let directory = TempDir::new().unwrap();
    std::fs::write(directory.path().join("index.html"), "<p>App</p>").unwrap();
    std::fs::create_dir(directory.path().join("assets")).unwrap();
    std::fs::write(directory.path().join("assets/logo.1a2b.png"), "").unwrap();
    directory
}

#[sqlx::test]
async fn health_succeeds_with_a_database(pool: PgPool) {
    let app = TestApp::new(pool).await;

    app.server
        .get("/api/health")
        .await
        .assert_status(StatusCode::NO_CONTENT);
}

#[sqlx::test]
async fn health_fails_without_a_database(pool: PgPool) {
    let app = TestApp::new(pool).await;
    app.pool.close().await;

    let response = app.server.get("/api/health").await;

    response.assert_error(StatusCode::SERVICE_UNAVAILABLE, "unavailable");
}

#[sqlx::test]
async fn unknown_api_path_answers_json(pool: PgPool) {
    let app = TestApp::new(pool).await;

    app.server
        .get("/api/unknown")
        .await
        .assert_error(StatusCode::NOT_FOUND, "not_found");
}

#[sqlx::test]
async fn malformed_json_is_refused(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let response = app.server.post("/api/auth/signin").text("{").await;

    response.assert_error(StatusCode::BAD_REQUEST, "malformed_request");
}

#[sqlx::test]
async fn nul_character_names_its_field(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let body = json!({ "email": "a@example.edu", "password": "12345678", "displayName": "A\0" });

    app.server
        .post("/api/auth/signup")
        .json(&body)
        .await
        .assert_field_error("displayName");
}

#[sqlx::test]
async fn oversized_body_is_refused(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let response = app
        .server
        .post("/api/auth/signin")
        .text("a".repeat(3_000_000))
        .await;

    response.assert_error(StatusCode::PAYLOAD_TOO_LARGE, "body_too_large");
}

#[sqlx::test]
async fn every_kind_of_response_has_the_security_headers(pool: PgPool) {
    let web_directory = create_web_directory();
    let path = web_directory.path().to_owned();
    let app = TestApp::with_config(pool, |config| config.web_directory = Some(path)).await;

    for path in ["/", "/api/health", "/api/me", "/api/unknown"] {
        let response = app.server.get(path).await;

        response.assert_header("referrer-policy", "no-referrer");
        response.assert_header("strict-transport-security", "max-age=31536000");
        response.assert_header("x-content-type-options", "nosniff");
        let policy = response.header("content-security-policy");
        assert!(policy.to_str().unwrap().contains("frame-ancestors 'none'"));
    }
}

#[sqlx::test]
async fn personal_data_is_not_cached(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let response = app.create_learner().await.get("/me").await;

    response.assert_header("cache-control", "no-store");
}

#[sqlx::test]
async fn media_is_not_compressed(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let educator = app.create_author().await;

    for name in ["tone.wav", "video.mp4"] {
        let bytes = std::fs::read(format!("tests/fixtures/uploads/{name}")).unwrap();
        let asset = educator.upload(&bytes).await.expect_json();

        let request = educator.get(asset["url"].as_str().unwrap());
        let response = request.add_header("accept-encoding", "gzip").await;

        response.assert_header("content-length", bytes.len().to_string());
        response.assert_header("accept-ranges", "bytes");
    }
}

#[sqlx::test]
async fn client_route_gets_the_web_app(pool: PgPool) {
    let web_directory = create_web_directory();
    let path = web_directory.path().to_owned();
    let app = TestApp::with_config(pool, |config| config.web_directory = Some(path)).await;

    app.server
        .get("/sounds/normal-heart")
        .await
        .assert_text("<p>App</p>");
}

#[sqlx::test]
async fn only_hashed_files_are_immutable(pool: PgPool) {
    let web_directory = create_web_directory();
    let path = web_directory.path().to_owned();
    let app = TestApp::with_config(pool, |config| config.web_directory = Some(path)).await;

    for (path, expected_policy) in [
        (
            "/assets/logo.1a2b.png",
            "public, max-age=31536000, immutable",
        ),
        ("/assets/missing.1a2b.png", "no-cache"),
        ("/sounds/normal-heart", "no-cache"),
    ] {
        let response = app.server.get(path).await;

        response.assert_header("cache-control", expected_policy);
    }
}
