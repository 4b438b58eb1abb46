//! Pending invitations. One merges into the membership of the account that redeems its token or
//! has verified its address.

use axum::extract::State;
use axum::http::StatusCode;
use sqlx::{PgConnection, PgTransaction};
use utoipa_axum::routes;
use uuid::Uuid;

use super::access::begin_class_change;
use super::invitation_mail::{InvitationSender, LIFETIME_DAYS};
use super::joining::INVITATION_INVALID;
use crate::auth::Educator;
use crate::auth::users::get_user;
use crate::auth::verification::mark_email_verified;
use crate::codes::{generate_token, hash_token};
use crate::error::{ApiError, ApiResult};
use crate::http::ApiRouter;
use crate::http::extract::Path;
use crate::mail::queue_mails;
use crate::state::AppState;
use crate::throttle::Throttle;

pub fn build_router() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(resend_class_invitation))
        .routes(routes!(cancel_class_invitation))
}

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

/// Mails the invitation again, with a new link. The old link stops working.
#[utoipa::path(
    post,
    path = "/classes/{classId}/invitations/{invitationId}/resend",
    tag = "classes",
    params(("classId" = Uuid, Path), ("invitationId" = Uuid, Path)),
    responses((status = 204))
)]
async fn resend_class_invitation(
    State(state): State<AppState>,
    educator: Educator,
    Path((class_id, invitation_id)): Path<(Uuid, Uuid)>,
) -> ApiResult<StatusCode> {
    let throttle = Throttle::new(
        "resend_invitation",
        format!("{}:{invitation_id}", educator.id),
    );
    throttle.count_attempt(&state.pool).await?;
    let mut transaction = begin_class_change(&state.pool, educator, class_id).await?;
    let sender = InvitationSender::load(
        &mut transaction,
        &state.config.public_url,
        educator,
        class_id,
    )
    .await?;
    let token = generate_token();
    let invitation = sqlx::query!(
        "UPDATE class_invitations SET token_hash = $3, expires_at = now() + make_interval(days => $4)
         WHERE class_id = $1 AND id = $2 RETURNING email, name",
        class_id,
        invitation_id,
        hash_token(&token),
        LIFETIME_DAYS,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or(ApiError::NotFound)?;
    queue_mails(
        &mut transaction,
        [sender.build_mail(&invitation.email, &invitation.name, &token)],
    )
    .await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

#[utoipa::path(
    delete,
    path = "/classes/{classId}/invitations/{invitationId}",
    tag = "classes",
    params(("classId" = Uuid, Path), ("invitationId" = Uuid, Path)),
    responses((status = 204))
)]
async fn cancel_class_invitation(
    State(state): State<AppState>,
    educator: Educator,
    Path((class_id, invitation_id)): Path<(Uuid, Uuid)>,
) -> ApiResult<StatusCode> {
    let mut transaction = begin_class_change(&state.pool, educator, class_id).await?;
    sqlx::query!(
        "DELETE FROM class_invitations WHERE class_id = $1 AND id = $2 RETURNING id",
        class_id,
        invitation_id
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or(ApiError::NotFound)?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}
