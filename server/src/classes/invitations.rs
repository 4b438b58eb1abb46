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
const INVITATION_FOR_ANOTHER_STUDENT: ApiError = ApiError::refused(
    StatusCode::CONFLICT,
    "invitation_for_another_student",
    "This link was sent to someone else, and you're already on this class's roster. Use your own invitation or the class code.",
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

/// Whether `token` was mailed to another address while the user has a roster entry of their own:
/// another invitation, merged or pending, or another student ID.
async fn is_for_another_student(
    connection: &mut PgConnection,
    user_id: Uuid,
    token: &str,
) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        r#"SELECT EXISTS (
               SELECT FROM class_invitations AS invitation
               JOIN memberships ON memberships.class_id = invitation.class_id AND user_id = $1
               JOIN users ON users.id = $1
               WHERE token_hash = $2 AND invitation.email <> users.email
                 AND (invited_email <> invitation.email OR memberships.student_id <> invitation.student_id
                      OR (SELECT id FROM class_invitations
                          WHERE class_id = invitation.class_id AND email = users.email) IS NOT NULL)
           ) AS "exists!""#,
        user_id,
        hash_token(token),
    )
    .fetch_one(connection)
    .await
}

/// Uses up `token` for a member of its class. A token mailed to the user's own address verifies it.
pub(super) async fn redeem_invitation(
    transaction: &mut PgTransaction<'_>,
    user_id: Uuid,
    token: &str,
) -> ApiResult<()> {
    if is_for_another_student(transaction, user_id, token).await? {
        return Err(INVITATION_FOR_ANOTHER_STUDENT);
    }
    let mut emails = merge_invitations(transaction, user_id, Some(hash_token(token))).await?;
    let invited_email = emails.pop().ok_or(INVITATION_INVALID)?;
    if invited_email == get_user(&mut **transaction, user_id).await?.email {
        mark_email_verified(transaction, user_id).await?;
    }
    Ok(())
}
