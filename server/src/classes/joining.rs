//! Joining a class, with its code or with the token of a mailed invitation.

use axum::extract::State;
use axum::http::StatusCode;
use garde::Validate;
use serde::{Deserialize, Serialize};
use sqlx::{PgPool, PgTransaction};
use utoipa::ToSchema;
use utoipa_axum::routes;
use uuid::Uuid;

use super::invitations::{merge_verified_invitations, redeem_invitation};
use crate::auth::CurrentUser;
use crate::codes::{hash_token, normalize_code};
use crate::error::{ApiError, ApiResult};
use crate::http::ApiRouter;
use crate::http::extract::Json;
use crate::licenses::seats::{SeatClaim, SeatSource, claim_seat};
use crate::state::AppState;
use crate::throttle::Throttle;

const CLASS_NOT_FOUND: ApiError = ApiError::refused(
    StatusCode::NOT_FOUND,
    "class_not_found",
    "Class not found or closed",
);
const CLASS_FULL: ApiError = ApiError::refused(
    StatusCode::CONFLICT,
    "class_full",
    "Class is full — contact your educator",
);
const OWN_CLASS: ApiError = ApiError::refused(
    StatusCode::CONFLICT,
    "own_class",
    "You teach this class, so you don't need to join it.",
);
pub(super) const INVITATION_INVALID: ApiError = ApiError::refused(
    StatusCode::NOT_FOUND,
    "invitation_invalid",
    "This invitation has expired or was already used. Ask your educator for a new one, or enter the class code.",
);

pub fn build_router() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(preview_class))
        .routes(routes!(join_class))
}

/// Holds a `code` or a `token`. With both, the token counts.
#[derive(Deserialize, Validate, ToSchema)]
struct JoinRequest {
    /// Case, spaces and hyphens are ignored.
    #[garde(length(chars, max = 40))]
    code: Option<String>,
    #[garde(length(max = 100))]
    token: Option<String>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct JoinableClass {
    id: Uuid,
    name: String,
    institution_id: Uuid,
    institution_name: String,
    #[schema(required)]
    educator_name: Option<String>,
    /// Whether the user was a member before this request.
    already_member: bool,
}

/// Finds the class that `request` opens to the user. A miss counts toward the user's throttle.
async fn find_joinable_class(
    pool: &PgPool,
    user_id: Uuid,
    request: &JoinRequest,
) -> ApiResult<JoinableClass> {
    let throttle = Throttle::new("join_code", user_id);
    throttle.count_attempt(pool).await?;
    let class_id = match &request.token {
        Some(token) => find_invited_class_id(pool, token)
            .await?
            .ok_or(INVITATION_INVALID)?,
        None => {
            let code = normalize_code(request.code.as_deref().unwrap_or_default());
            find_open_class_id(pool, user_id, &code)
                .await?
                .ok_or(CLASS_NOT_FOUND)?
        }
    };
    let class = sqlx::query!(
        r#"SELECT classes.name, classes.institution_id, institutions.name AS institution_name,
                  educator_id, display_name AS "educator_name?",
                  EXISTS (SELECT FROM memberships
                          WHERE class_id = $1 AND user_id = $2 AND status = 'active') AS "already_member!"
           FROM classes
           JOIN institutions ON institutions.id = classes.institution_id
           JOIN current_licenses ON current_licenses.institution_id = classes.institution_id
           LEFT JOIN users ON users.id = educator_id
           WHERE classes.id = $1 AND archived_at IS NULL"#,
        class_id,
        user_id,
    )
    .fetch_optional(pool)
    .await?
    .ok_or(CLASS_NOT_FOUND)?;
    throttle.refund_attempt(pool).await?;

    if class.educator_id == Some(user_id) {
        return Err(OWN_CLASS);
    }
    Ok(JoinableClass {
        id: class_id,
        name: class.name,
        institution_id: class.institution_id,
        institution_name: class.institution_name,
        educator_name: class.educator_name,
        already_member: class.already_member,
    })
}

async fn find_invited_class_id(pool: &PgPool, token: &str) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!(
        "SELECT class_id FROM class_invitations WHERE token_hash = $1 AND expires_at > now()",
        hash_token(token),
    )
    .fetch_optional(pool)
    .await
}

/// The code stays closed to a removed student until their address is invited again.
async fn find_open_class_id(
    pool: &PgPool,
    user_id: Uuid,
    code: &str,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!(
        "SELECT id FROM classes
         WHERE join_code = $1 AND join_open AND NOT EXISTS (
             SELECT FROM memberships JOIN users ON users.id = user_id
             WHERE class_id = classes.id AND user_id = $2 AND status = 'removed' AND NOT EXISTS (
                 SELECT FROM class_invitations AS invitation
                 WHERE invitation.class_id = classes.id AND invitation.email IN (users.email, invited_email)))",
        code,
        user_id,
    )
    .fetch_optional(pool)
    .await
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
        SeatClaim::LicenseEnded => return Err(CLASS_NOT_FOUND),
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
