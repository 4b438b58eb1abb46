//! Which class a code, or the token of a mailed invitation, opens to a user.

use axum::http::StatusCode;
use garde::Validate;
use serde::{Deserialize, Serialize};
use sqlx::PgPool;
use utoipa::ToSchema;
use uuid::Uuid;

use super::invitations::INVITATION_INVALID;
use crate::codes::{hash_token, normalize_code};
use crate::error::{ApiError, ApiResult};
use crate::throttle::Throttle;

pub(super) const CLASS_NOT_FOUND: ApiError = ApiError::refused(
    StatusCode::NOT_FOUND,
    "class_not_found",
    "Class not found or closed",
);
pub(super) const CLASS_LICENSE_ENDED: ApiError = ApiError::refused(
    StatusCode::CONFLICT,
    "license_ended",
    "Your school's license has ended — contact your educator",
);
const OWN_CLASS: ApiError = ApiError::refused(
    StatusCode::CONFLICT,
    "own_class",
    "You teach this class, so you don't need to join it.",
);

/// Holds a `code` or a `token`. With both, the token counts.
#[derive(Deserialize, Validate, ToSchema)]
pub(super) struct JoinRequest {
    /// Case, spaces and hyphens are ignored.
    #[garde(length(chars, max = 40))]
    code: Option<String>,
    #[garde(length(max = 100))]
    pub token: Option<String>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub(super) struct JoinableClass {
    pub id: Uuid,
    name: String,
    pub institution_id: Uuid,
    institution_name: String,
    #[schema(required)]
    educator_name: Option<String>,
    /// Whether the user was a member before this request.
    already_member: bool,
    /// The address that the request's `token` was mailed to. Null for a code.
    #[schema(required)]
    invited_email: Option<String>,
}

/// Finds the class that `request` opens to the user. A miss counts toward the user's throttle.
pub(super) async fn find_joinable_class(
    pool: &PgPool,
    user_id: Uuid,
    request: &JoinRequest,
) -> ApiResult<JoinableClass> {
    let throttle = Throttle::new("join_code", user_id);
    throttle.count_attempt(pool).await?;
    let (class_id, invited_email) = match &request.token {
        Some(token) => {
            let invitation = find_invitation(pool, token)
                .await?
                .ok_or(INVITATION_INVALID)?;
            (invitation.class_id, Some(invitation.email))
        }
        None => {
            let code = normalize_code(request.code.as_deref().unwrap_or_default());
            let class_id = find_open_class_id(pool, user_id, &code).await?;
            (class_id.ok_or(CLASS_NOT_FOUND)?, None)
        }
    };
    let class = sqlx::query!(
        r#"SELECT classes.name, classes.institution_id, institutions.name AS institution_name,
                  educator_id, display_name AS "educator_name?",
                  EXISTS (SELECT FROM memberships
                          WHERE class_id = $1 AND user_id = $2 AND status = 'active') AS "already_member!",
                  (SELECT id FROM current_licenses
                   WHERE institution_id = classes.institution_id) IS NULL AS "license_ended!"
           FROM classes
           JOIN institutions ON institutions.id = classes.institution_id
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
    if class.license_ended {
        return Err(CLASS_LICENSE_ENDED);
    }
    Ok(JoinableClass {
        id: class_id,
        name: class.name,
        institution_id: class.institution_id,
        institution_name: class.institution_name,
        educator_name: class.educator_name,
        already_member: class.already_member,
        invited_email,
    })
}

struct Invitation {
    class_id: Uuid,
    email: String,
}

async fn find_invitation(pool: &PgPool, token: &str) -> sqlx::Result<Option<Invitation>> {
    sqlx::query_as!(
        Invitation,
        "SELECT class_id, email FROM class_invitations WHERE token_hash = $1 AND expires_at > now()",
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
