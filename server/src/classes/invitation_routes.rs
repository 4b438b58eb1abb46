//! What an educator can do to a pending invitation.

use axum::extract::State;
use axum::http::StatusCode;
use utoipa_axum::routes;
use uuid::Uuid;

use super::access::begin_class_change;
use super::invitation_mail::{InvitationSender, LIFETIME_DAYS};
use crate::auth::Educator;
use crate::codes::{generate_token, hash_token};
use crate::error::{ApiError, ApiResult};
use crate::http::ApiRouter;
use crate::http::extract::Path;
use crate::mail::queue_mail;
use crate::state::AppState;
use crate::throttle::Throttle;

pub fn build_router() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(resend_class_invitation))
        .routes(routes!(cancel_class_invitation))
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
    let mail = sender.build_mail(&invitation.email, &invitation.name, &token);
    queue_mail(&mut transaction, mail).await?;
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
