use axum::extract::State;
use axum::http::StatusCode;
use garde::Validate;
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_axum::routes;

use super::credentials::lock_credentials;
use super::passwords::{MAX_PASSWORD_LENGTH, check_password, validate_new_password};
use super::sessions::{Session, create_session, delete_session};
use super::users::{MAX_DISPLAY_NAME_LENGTH, MAX_EMAIL_LENGTH, insert_user};
use super::verification::queue_verification_mail;
use super::{CurrentUser, federated, password_reset, verification};
use crate::error::{ApiError, ApiResult, violates_constraint};
use crate::http::ApiRouter;
use crate::http::extract::Json;
use crate::http::validation::{deserialize_email, deserialize_trimmed};
use crate::state::AppState;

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
        .merge(federated::routes::build_router())
        .merge(password_reset::build_router())
        .merge(verification::build_router())
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
struct SignUpRequest {
    #[serde(deserialize_with = "deserialize_email")]
    #[garde(email, length(max = MAX_EMAIL_LENGTH))]
    email: String,
    #[garde(custom(validate_new_password))]
    password: String,
    #[serde(deserialize_with = "deserialize_trimmed")]
    #[garde(length(chars, min = 1, max = MAX_DISPLAY_NAME_LENGTH))]
    display_name: String,
}

/// Creates a learner account, which works before its address is verified.
#[utoipa::path(post, path = "/auth/signup", tag = "auth", security(()), responses((status = 200, body = Session)))]
async fn sign_up(
    State(state): State<AppState>,
    Json(request): Json<SignUpRequest>,
) -> ApiResult<Json<Session>> {
    let password_hash = state
        .password_hasher
        .hash_password(request.password)
        .await?;
    let mut transaction = state.pool.begin().await?;
    let user_id = insert_user(
        &mut *transaction,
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
    queue_verification_mail(
        &mut transaction,
        &state.config.public_url,
        user_id,
        &request.email,
    )
    .await?;
    let session = create_session(&state.token_keys, &mut transaction, user_id).await?;
    transaction.commit().await?;
    Ok(Json(session))
}

#[derive(Deserialize, Validate, ToSchema)]
struct SignInRequest {
    #[serde(deserialize_with = "deserialize_email")]
    #[garde(length(max = MAX_EMAIL_LENGTH))]
    email: String,
    #[garde(length(chars, max = MAX_PASSWORD_LENGTH))]
    password: String,
}

#[utoipa::path(post, path = "/auth/signin", tag = "auth", security(()), responses((status = 200, body = Session)))]
async fn sign_in(
    State(state): State<AppState>,
    Json(request): Json<SignInRequest>,
) -> ApiResult<Json<Session>> {
    let checked_credentials = check_password(&state, &request.email, request.password)
        .await?
        .ok_or(INVALID_CREDENTIALS)?;
    let mut transaction = state.pool.begin().await?;
    // The password can have been replaced while its hash was computed.
    let credentials = lock_credentials(&mut transaction, &request.email)
        .await?
        .filter(|credentials| *credentials == checked_credentials)
        .ok_or(INVALID_CREDENTIALS)?;
    let session = create_session(&state.token_keys, &mut transaction, credentials.user_id).await?;
    transaction.commit().await?;
    Ok(Json(session))
}

/// Revokes the session of this request.
#[utoipa::path(post, path = "/auth/signout", tag = "auth", responses((status = 204)))]
async fn sign_out(State(state): State<AppState>, user: CurrentUser) -> ApiResult<StatusCode> {
    delete_session(&state.pool, user.session_id).await?;
    Ok(StatusCode::NO_CONTENT)
}
