//! Joining a class, with its code or with the token of a mailed invitation.

use axum::extract::State;
use axum::http::StatusCode;
use sqlx::PgTransaction;
use utoipa_axum::routes;
use uuid::Uuid;

use super::invitations::{merge_verified_invitations, redeem_invitation};
use super::join_lookup::{
    CLASS_LICENSE_ENDED, CLASS_NOT_FOUND, JoinRequest, JoinableClass, find_joinable_class,
};
use crate::auth::CurrentUser;
use crate::error::{ApiError, ApiResult};
use crate::http::ApiRouter;
use crate::http::extract::Json;
use crate::licenses::seats::{SeatClaim, SeatSource, claim_seat};
use crate::state::AppState;

const CLASS_FULL: ApiError = ApiError::refused(
    StatusCode::CONFLICT,
    "class_full",
    "Class is full — contact your educator",
);

pub fn build_router() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(preview_class))
        .routes(routes!(join_class))
}

async fn activate_membership(
    transaction: &mut PgTransaction<'_>,
    class: &JoinableClass,
    user_id: Uuid,
) -> ApiResult<()> {
    // The lock keeps the seat from outliving a concurrent archiving of the class.
    sqlx::query!(
        "SELECT id FROM classes WHERE id = $1 AND archived_at IS NULL FOR SHARE",
        class.id
    )
    .fetch_optional(&mut **transaction)
    .await?
    .ok_or(CLASS_NOT_FOUND)?;
    match claim_seat(
        transaction,
        class.institution_id,
        user_id,
        SeatSource::Class,
    )
    .await?
    {
        SeatClaim::Granted => {}
        SeatClaim::LicenseFull => return Err(CLASS_FULL),
        SeatClaim::LicenseEnded => return Err(CLASS_LICENSE_ENDED),
    }
    sqlx::query!(
        "INSERT INTO memberships (class_id, user_id, status, joined_at) VALUES ($1, $2, 'active', now())
         ON CONFLICT (class_id, user_id) DO UPDATE SET status = 'active', joined_at = now()
         WHERE memberships.status <> 'active'",
        class.id,
        user_id,
    )
    .execute(&mut **transaction)
    .await?;
    Ok(())
}

/// Names the class that a code or an invitation opens, so that the user can confirm it.
#[utoipa::path(post, path = "/classes/preview", tag = "classPreviews", responses((status = 200, body = JoinableClass)))]
async fn preview_class(
    State(state): State<AppState>,
    user: CurrentUser,
    Json(request): Json<JoinRequest>,
) -> ApiResult<Json<JoinableClass>> {
    Ok(Json(
        find_joinable_class(&state.pool, user.id, &request).await?,
    ))
}

/// Makes the user an active member, with a seat. Joining again changes nothing.
#[utoipa::path(post, path = "/classes/join", tag = "entitlement", responses((status = 200, body = JoinableClass)))]
async fn join_class(
    State(state): State<AppState>,
    user: CurrentUser,
    Json(request): Json<JoinRequest>,
) -> ApiResult<Json<JoinableClass>> {
    let class = find_joinable_class(&state.pool, user.id, &request).await?;
    let mut transaction = state.pool.begin().await?;
    activate_membership(&mut transaction, &class, user.id).await?;
    if let Some(token) = &request.token {
        redeem_invitation(&mut transaction, user.id, token).await?;
    }
    merge_verified_invitations(&mut transaction, user.id).await?;
    transaction.commit().await?;
    Ok(Json(class))
}
