//! The provider's redirect, which turns its authorization code into a one-time code for the app.

use axum::extract::State;
use axum::response::Redirect;
use chrono::TimeDelta;
use garde::Validate;
use serde::Deserialize;

use super::Provider;
use super::identities::{AccountMatch, find_or_create_account};
use crate::auth::one_time_tokens::{TokenPurpose, store_token};
use crate::codes::{generate_token, hash_token};
use crate::error::{ApiError, ApiResult};
use crate::http::extract::Query;
use crate::mail::build_link;
use crate::state::AppState;

const CODE_LIFETIME: TimeDelta = TimeDelta::minutes(2);
const WEB_RETURN_PATH: &str = "/federated-login";

#[derive(Deserialize, Validate)]
pub(super) struct CallbackQuery {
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

pub(super) async fn handle_callback(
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

pub(super) fn get_provider(state: &AppState) -> ApiResult<&Provider> {
    state.oauth_provider.as_ref().ok_or(ApiError::NotFound)
}

pub(super) fn build_web_return_url(state: &AppState) -> String {
    build_link(&state.config.public_url, WEB_RETURN_PATH, &[]).into()
}

pub(super) fn build_token(login_secret_hash: &[u8], code: &str) -> String {
    format!("{}:{code}", hex::encode(login_secret_hash))
}
