use axum::extract::State;
use axum::http::StatusCode;
use axum::routing::get;
use chrono::{TimeDelta, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use utoipa_axum::routes;

use super::callback::{build_token, build_web_return_url, get_provider, handle_callback};
use crate::auth::one_time_tokens::{TokenPurpose, redeem_token};
use crate::auth::sessions::{Session, create_session};
use crate::codes::{generate_token, hash_token};
use crate::error::{ApiError, ApiResult};
use crate::http::ApiRouter;
use crate::http::extract::Json;
use crate::state::AppState;

const REQUEST_LIFETIME: TimeDelta = TimeDelta::minutes(15);
const NATIVE_RETURN_URL: &str = "bellside://federated-login";
const INVALID_CODE: ApiError = ApiError::refused(
    StatusCode::UNAUTHORIZED,
    "invalid_login_code",
    "That sign-in has expired. Please start again.",
);

pub fn build_router() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(get_sign_in_options))
        .routes(routes!(start_federated_login))
        .routes(routes!(finish_federated_login))
        // Only the provider's redirect calls this, so it is not in the OpenAPI document.
        .route("/auth/federated/callback", get(handle_callback))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct SignInOptions {
    /// Null when the operator has configured no provider.
    #[schema(required)]
    provider_name: Option<String>,
}

#[utoipa::path(get, path = "/auth/options", tag = "signInOptions", security(()), responses((status = 200, body = SignInOptions)))]
async fn get_sign_in_options(State(state): State<AppState>) -> Json<SignInOptions> {
    let provider = state.oauth_provider.as_ref();
    Json(SignInOptions {
        provider_name: provider.map(|provider| provider.name.clone()),
    })
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
enum AppPlatform {
    Web,
    Native,
}

#[derive(Deserialize, Validate, ToSchema)]
struct StartFederatedLoginRequest {
    /// Selects one of two fixed return addresses.
    #[garde(skip)]
    platform: AppPlatform,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct FederatedLogin {
    authorization_url: String,
    /// Receives the query `code` and `isNewAccount`, or `error`: `canceled`, `expired`,
    /// `email_unverified` or `failed`.
    return_url: String,
    login_secret: String,
}

#[utoipa::path(post, path = "/auth/federated/start", tag = "auth", security(()), responses((status = 200, body = FederatedLogin)))]
async fn start_federated_login(
    State(state): State<AppState>,
    Json(request): Json<StartFederatedLoginRequest>,
) -> ApiResult<Json<FederatedLogin>> {
    let authorization = get_provider(&state)?.build_authorization();
    let login_secret = generate_token();
    let return_url = match request.platform {
        AppPlatform::Web => build_web_return_url(&state),
        AppPlatform::Native => NATIVE_RETURN_URL.to_owned(),
    };
    sqlx::query!(
        "INSERT INTO federated_requests (state_hash, pkce_verifier, login_secret_hash, return_url, expires_at)
         VALUES ($1, $2, $3, $4, $5)",
        hash_token(&authorization.state),
        authorization.pkce_verifier,
        hash_token(&login_secret),
        return_url,
        Utc::now() + REQUEST_LIFETIME,
    )
    .execute(&state.pool)
    .await?;
    Ok(Json(FederatedLogin {
        authorization_url: authorization.url.into(),
        return_url,
        login_secret,
    }))
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
struct FinishFederatedLoginRequest {
    #[garde(length(max = 100))]
    code: String,
    #[garde(length(max = 100))]
    login_secret: String,
}

#[utoipa::path(post, path = "/auth/federated/finish", tag = "auth", security(()), responses((status = 200, body = Session)))]
async fn finish_federated_login(
    State(state): State<AppState>,
    Json(request): Json<FinishFederatedLoginRequest>,
) -> ApiResult<Json<Session>> {
    let token = build_token(&hash_token(&request.login_secret), &request.code);
    let mut transaction = state.pool.begin().await?;
    let user_id = redeem_token(&mut *transaction, TokenPurpose::FederatedLogin, &token)
        .await?
        .ok_or(INVALID_CODE)?;
    let session = create_session(&state.token_keys, &mut transaction, user_id).await?;
    transaction.commit().await?;
    Ok(Json(session))
}
