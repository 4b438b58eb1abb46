use std::collections::HashMap;

use axum::http::StatusCode;
use axum::routing::{get, post};
use axum::{Form, Json, Router};
use bellside_server::auth::federated::OAuthConfig;
use oauth2::{PkceCodeChallenge, PkceCodeVerifier};
use serde_json::{Value, json};
use tokio::net::TcpListener;

/// Starts a provider on a free loopback port, whose only user has the claims `profile`.
/// It keeps no state: a login's authorization code is its PKCE challenge.
pub async fn start_oauth_provider(profile: Value) -> OAuthConfig {
    let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
    let origin = format!("http://{}", listener.local_addr().unwrap());
    let router = Router::new()
        .route("/token", post(issue_token))
        .route("/userinfo", get(async move || Json(profile)));
    tokio::spawn(axum::serve(listener, router).into_future());

    let build_url = |path| format!("{origin}{path}").parse().unwrap();
    OAuthConfig {
        oauth_provider_name: "Test School".to_owned(),
        oauth_client_id: "bellside".to_owned(),
        oauth_client_secret: "secret".to_owned(),
        oauth_authorization_url: build_url("/authorize"),
        oauth_token_url: build_url("/token"),
        oauth_userinfo_url: build_url("/userinfo"),
        oauth_redirect_url: "https://bellside.example/api/auth/federated/callback"
            .parse()
            .unwrap(),
    }
}

async fn issue_token(Form(form): Form<HashMap<String, String>>) -> Result<Json<Value>, StatusCode> {
    let verifier = PkceCodeVerifier::new(form["code_verifier"].clone());
    if PkceCodeChallenge::from_code_verifier_sha256(&verifier).as_str() != form["code"] {
        return Err(StatusCode::BAD_REQUEST);
    }
    Ok(Json(
        json!({ "access_token": "token", "token_type": "bearer" }),
    ))
}
