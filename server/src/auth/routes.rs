use axum::extract::State;
use axum::http::StatusCode;
use garde::Validate;
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_axum::routes;

use super::sessions::{Session, create_session, delete_session};
use super::users::{find_credentials, get_user, insert_user};
use super::{CurrentUser, User};
use crate::error::{ApiError, ApiResult, violates_constraint};
use crate::http::ApiRouter;
use crate::http::extract::Json;
use crate::http::validation::{deserialize_email, deserialize_trimmed};
use crate::state::AppState;
use crate::throttle::Throttle;

const INVALID_CREDENTIALS: ApiError = ApiError::refused(
    StatusCode::UNAUTHORIZED,
    "invalid_credentials",
    "That email and password don't match.",
);

pub fn build_router() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(sign_up))
        .routes(routes!(sign_in))
        .routes(routes!(sign_out))
        .routes(routes!(get_me))
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
struct SignUpRequest {
    #[serde(deserialize_with = "deserialize_email")]
    #[garde(email, length(max = 254))]
    email: String,
    #[garde(length(chars, min = 8, max = 128))]
    password: String,
    #[serde(deserialize_with = "deserialize_trimmed")]
    #[garde(length(chars, min = 1, max = 100))]
    display_name: String,
}

/// Creates a learner account.
#[utoipa::path(post, path = "/auth/signup", tag = "auth", security(()), responses((status = 200, body = Session)))]
async fn sign_up(
    State(state): State<AppState>,
    Json(request): Json<SignUpRequest>,
) -> ApiResult<Json<Session>> {
    let password_hash = state
        .password_hasher
        .hash_password(request.password)
        .await?;
    let user_id = insert_user(
        &state.pool,
        &request.email,
        &request.display_name,
        Some(&password_hash),
    )
    .await
    .map_err(|error| {
        if violates_constraint(&error, "users_email_key") {
            ApiError::invalid_field("email", "An account with this email already exists.")
        } else {
            error.into()
        }
    })?;
    Ok(Json(create_session(&state, user_id).await?))
}

#[derive(Deserialize, Validate, ToSchema)]
struct SignInRequest {
    #[serde(deserialize_with = "deserialize_email")]
    #[garde(length(max = 254))]
    email: String,
    #[garde(length(chars, max = 128))]
    password: String,
}

#[utoipa::path(post, path = "/auth/signin", tag = "auth", security(()), responses((status = 200, body = Session)))]
async fn sign_in(
    State(state): State<AppState>,
    Json(request): Json<SignInRequest>,
) -> ApiResult<Json<Session>> {
    let throttle = Throttle::new("password", &request.email);
    throttle.count_attempt(&state.pool).await?;

    let credentials = find_credentials(&state.pool, &request.email).await?;
    let password_hash = credentials
        .as_ref()
        .and_then(|found| found.password_hash.clone());
    let is_match = state
        .password_hasher
        .verify_password(request.password, password_hash)
        .await?;
    let credentials = credentials
        .filter(|_| is_match)
        .ok_or(INVALID_CREDENTIALS)?;

    throttle.refund_attempt(&state.pool).await?;
    Ok(Json(create_session(&state, credentials.user_id).await?))
}

/// Revokes the session of this request.
#[utoipa::path(post, path = "/auth/signout", tag = "auth", responses((status = 204)))]
async fn sign_out(State(state): State<AppState>, user: CurrentUser) -> ApiResult<StatusCode> {
    delete_session(&state.pool, user.session_id).await?;
    Ok(StatusCode::NO_CONTENT)
}

#[utoipa::path(get, path = "/me", tag = "account", responses((status = 200, body = User)))]
async fn get_me(State(state): State<AppState>, user: CurrentUser) -> ApiResult<Json<User>> {
    Ok(Json(get_user(&state.pool, user.id).await?))
}
