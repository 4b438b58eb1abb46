use axum::extract::State;
use axum::http::StatusCode;
use garde::Validate;
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_axum::routes;

use super::deletion::disable_account;
use crate::auth::credentials::{lock_credentials, replace_password};
use crate::auth::passwords::{MAX_PASSWORD_LENGTH, check_password, validate_new_password};
use crate::auth::sessions::{Session, create_session};
use crate::auth::users::{MAX_DISPLAY_NAME_LENGTH, get_user};
use crate::auth::{CurrentUser, User};
use crate::error::{ApiError, ApiResult};
use crate::http::ApiRouter;
use crate::http::extract::Json;
use crate::http::validation::deserialize_trimmed;
use crate::state::AppState;

pub fn build_router() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(get_me, update_me, delete_me))
        .routes(routes!(change_password))
}

#[utoipa::path(get, path = "/me", tag = "account", responses((status = 200, body = User)))]
async fn get_me(State(state): State<AppState>, user: CurrentUser) -> ApiResult<Json<User>> {
    Ok(Json(get_user(&state.pool, user.id).await?))
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
struct UpdateMeRequest {
    #[serde(deserialize_with = "deserialize_trimmed")]
    #[garde(length(chars, min = 1, max = MAX_DISPLAY_NAME_LENGTH))]
    display_name: String,
}

#[utoipa::path(patch, path = "/me", tag = "account", responses((status = 200, body = User)))]
async fn update_me(
    State(state): State<AppState>,
    user: CurrentUser,
    Json(request): Json<UpdateMeRequest>,
) -> ApiResult<Json<User>> {
    sqlx::query!(
        "UPDATE users SET display_name = $2 WHERE id = $1",
        user.id,
        request.display_name
    )
    .execute(&state.pool)
    .await?;
    Ok(Json(get_user(&state.pool, user.id).await?))
}

/// Closes the account at once, and queues the erasure of its data.
#[utoipa::path(delete, path = "/me", tag = "auth", responses((status = 202)))]
async fn delete_me(State(state): State<AppState>, user: CurrentUser) -> ApiResult<StatusCode> {
    let mut transaction = state.pool.begin().await?;
    disable_account(&mut transaction, user.id).await?;
    transaction.commit().await?;
    Ok(StatusCode::ACCEPTED)
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ChangePasswordRequest {
    /// Ignored for an account that has no password yet.
    #[garde(length(chars, max = MAX_PASSWORD_LENGTH))]
    current_password: String,
    #[garde(custom(validate_new_password))]
    new_password: String,
}

/// Revokes every session, this one included, and starts a new one.
#[utoipa::path(put, path = "/me/password", tag = "auth", responses((status = 200, body = Session)))]
async fn change_password(
    State(state): State<AppState>,
    current_user: CurrentUser,
    Json(request): Json<ChangePasswordRequest>,
) -> ApiResult<Json<Session>> {
    let user = get_user(&state.pool, current_user.id).await?;
    if user.has_password {
        check_password(&state, &user.email, request.current_password)
            .await?
            .ok_or_else(|| {
                ApiError::invalid_field("currentPassword", "That isn't your current password.")
            })?;
    }
    let password_hash = state
        .password_hasher
        .hash_password(request.new_password)
        .await?;

    let mut transaction = state.pool.begin().await?;
    lock_credentials(&mut transaction, &user.email).await?;
    // A reset can have revoked the session while the hashes were computed.
    sqlx::query!(
        "SELECT id FROM sessions WHERE id = $1",
        current_user.session_id
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or(ApiError::Unauthorized)?;
    replace_password(&mut transaction, user.id, Some(&password_hash)).await?;
    let session = create_session(&state.token_keys, &mut transaction, user.id).await?;
    transaction.commit().await?;
    Ok(Json(session))
}
