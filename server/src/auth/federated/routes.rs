use axum::extract::State;
use axum::http::StatusCode;
use axum::response::Redirect;
use axum::routing::get;
use chrono::{TimeDelta, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use utoipa_axum::routes;

use super::Provider;
use super::identities::{AccountMatch, find_or_create_account};
use crate::auth::one_time_tokens::{TokenPurpose, redeem_token, store_token};
use crate::auth::sessions::{Session, create_session};
use crate::codes::{generate_token, hash_token};
use crate::error::{ApiError, ApiResult};
use crate::http::ApiRouter;
use crate::http::extract::{Json, Query};
use crate::mail::build_link;
use crate::state::AppState;

const REQUEST_LIFETIME: TimeDelta = TimeDelta::minutes(15);
const CODE_LIFETIME: TimeDelta = TimeDelta::minutes(2);
const WEB_RETURN_PATH: &str = "/federated-login";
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

#[derive(Deserialize, Validate)]
struct CallbackQuery {
    #[serde(default)]
    #[garde(length(max = 100))]
    state: String,
    /// Absent when the user or the provider refused.
    #[garde(length(max = 8192))]
    code: Option<String>,
}

struct PendingRequest {
    pkce_verifier: String,
    login_secret_hash: Vec<u8>,
    return_url: String,
}

async fn handle_callback(
    State(state): State<AppState>,
    Query(query): Query<CallbackQuery>,
) -> ApiResult<Redirect> {
    let request = sqlx::query_as!(
        PendingRequest,
        "DELETE FROM federated_requests WHERE state_hash = $1 AND expires_at > now()
         RETURNING pkce_verifier, login_secret_hash, return_url",
        hash_token(&query.state),
    )
    .fetch_optional(&state.pool)
    .await?;
    let Some(request) = request else {
        return Ok(Redirect::to(&format!(
            "{}?error=expired",
            build_web_return_url(&state)
        )));
    };
    let return_query = match query.code {
        Some(code) => authenticate_code(&state, &request, code)
            .await
            .unwrap_or_else(|error| {
                tracing::warn!("federated login failed: {error:#}");
                "error=failed".to_owned()
            }),
        None => "error=canceled".to_owned(),
    };
    Ok(Redirect::to(&format!(
        "{}?{return_query}",
        request.return_url
    )))
}

/// Returns the query string for the app's return address.
async fn authenticate_code(
    state: &AppState,
    request: &PendingRequest,
    provider_code: String,
) -> anyhow::Result<String> {
    let provider = get_provider(state)?;
    let profile = provider
        .fetch_profile(provider_code, request.pkce_verifier.clone())
        .await?;

    let mut transaction = state.pool.begin().await?;
    let public_url = &state.config.public_url;
    let (user_id, is_new_account) =
        match find_or_create_account(&mut transaction, public_url, &provider.host, &profile).await?
        {
            AccountMatch::Existing(user_id) => (user_id, false),
            AccountMatch::Created(user_id) => (user_id, true),
            AccountMatch::EmailUnverified => return Ok("error=email_unverified".to_owned()),
        };
    let code = generate_token();
    let token = build_token(&request.login_secret_hash, &code);
    store_token(
        &mut *transaction,
        user_id,
        TokenPurpose::FederatedLogin,
        &token,
        CODE_LIFETIME,
    )
    .await?;
    transaction.commit().await?;
    Ok(format!("code={code}&isNewAccount={is_new_account}"))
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
    let user_id = redeem_token(&state.pool, TokenPurpose::FederatedLogin, &token)
        .await?
        .ok_or(INVALID_CODE)?;
    Ok(Json(create_session(&state, user_id).await?))
}

fn get_provider(state: &AppState) -> ApiResult<&Provider> {
    state.oauth_provider.as_ref().ok_or(ApiError::NotFound)
}

fn build_web_return_url(state: &AppState) -> String {
    build_link(&state.config.public_url, WEB_RETURN_PATH, &[]).into()
}

fn build_token(login_secret_hash: &[u8], code: &str) -> String {
    format!("{}:{code}", hex::encode(login_secret_hash))
}
