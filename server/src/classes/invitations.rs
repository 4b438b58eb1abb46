//! Pending invitations. One merges into the membership of the account that redeems its token or
//! has verified its address.

use axum::http::StatusCode;
use sqlx::{PgConnection, PgTransaction};
use uuid::Uuid;

use crate::auth::users::get_user;
use crate::auth::verification::mark_email_verified;
use crate::codes::hash_token;
use crate::error::{ApiError, ApiResult};

pub(super) const INVITATION_INVALID: ApiError = ApiError::refused(
    StatusCode::NOT_FOUND,
    "invitation_invalid",
    "This invitation has expired or was already used. Ask your educator for a new one, or enter the class code.",
);

/// Moves the student ID and group of each invitation to the user's active membership in its
/// class, and deletes it. It takes the invitation of `token_hash`, or else those of the user's
/// verified address. Returns their addresses.
async fn merge_invitations(
    connection: &mut PgConnection,
    user_id: Uuid,
    token_hash: Option<Vec<u8>>,
) -> sqlx::Result<Vec<String>> {
    sqlx::query_scalar!(
        "WITH invitation AS (
             DELETE FROM class_invitations
             WHERE (token_hash = $2 OR email = (
                       SELECT email FROM users WHERE id = $1 AND email_verified_at IS NOT NULL AND $2 IS NULL))
               AND class_id IN (SELECT class_id FROM memberships WHERE user_id = $1 AND status = 'active')
             RETURNING class_id, email, student_id, group_name)
         UPDATE memberships
         SET student_id = coalesce(invitation.student_id, memberships.student_id),
             group_name = coalesce(invitation.group_name, memberships.group_name),
             invited_email = invitation.email
         FROM invitation WHERE memberships.class_id = invitation.class_id AND user_id = $1
         RETURNING invitation.email",
        user_id,
        token_hash,
    )
    .fetch_all(connection)
    .await
}

/// Does nothing while the user's address is not verified.
pub async fn merge_verified_invitations(
    connection: &mut PgConnection,
    user_id: Uuid,
) -> sqlx::Result<()> {
    merge_invitations(connection, user_id, None).await?;
    Ok(())
}

/// Uses up `token` for a member of its class. A token mailed to the user's own address verifies it.
pub(super) async fn redeem_invitation(
    transaction: &mut PgTransaction<'_>,
    user_id: Uuid,
    token: &str,
) -> ApiResult<()> {
    let mut emails = merge_invitations(transaction, user_id, Some(hash_token(token))).await?;
    let invited_email = emails.pop().ok_or(INVITATION_INVALID)?;
    if invited_email == get_user(&mut **transaction, user_id).await?.email {
        mark_email_verified(transaction, user_id).await?;
    }
    Ok(())
}
