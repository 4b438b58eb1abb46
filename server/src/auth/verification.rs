//! Proof that an account's owner can read the mail of its address.

use axum::extract::State;
use axum::http::StatusCode;
use chrono::TimeDelta;
use garde::Validate;
use serde::Deserialize;
use sqlx::PgTransaction;
use url::Url;
use utoipa::ToSchema;
use utoipa_axum::routes;
use uuid::Uuid;

use super::CurrentUser;
use super::one_time_tokens::{TokenPurpose, redeem_token, store_token};
use super::users::get_user;
use crate::classes::invitations::merge_verified_invitations;
use crate::codes::generate_token;
use crate::error::{ApiError, ApiResult};
use crate::http::ApiRouter;
use crate::http::extract::Json;
use crate::mail::{Mail, MailContent, build_link, queue_mail};
use crate::state::AppState;
use crate::throttle::Throttle;

const TOKEN_LIFETIME: TimeDelta = TimeDelta::days(7);
const INVALID_TOKEN: ApiError = ApiError::refused(
    StatusCode::NOT_FOUND,
    "invalid_token",
    "This link has expired or was already used.",
);

pub fn build_router() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(resend_verification_mail))
        .routes(routes!(verify_email))
}

/// Does nothing for a verified account.
#[utoipa::path(post, path = "/me/verification-mail", tag = "account", responses((status = 204)))]
async fn resend_verification_mail(
    State(state): State<AppState>,
    user: CurrentUser,
) -> ApiResult<StatusCode> {
    let user = get_user(&state.pool, user.id).await?;
    if !user.email_verified {
        let mut transaction = state.pool.begin().await?;
        queue_verification_mail(
            &mut transaction,
            &state.config.public_url,
            user.id,
            &user.email,
        )
        .await?;
        transaction.commit().await?;
    }
    Ok(StatusCode::NO_CONTENT)
}

#[derive(Deserialize, Validate, ToSchema)]
struct VerifyEmailRequest {
    #[garde(length(max = 100))]
    token: String,
}

/// Needs no session, and starts none.
#[utoipa::path(post, path = "/auth/verify-email", tag = "account", security(()), responses((status = 204)))]
async fn verify_email(
    State(state): State<AppState>,
    Json(request): Json<VerifyEmailRequest>,
) -> ApiResult<StatusCode> {
    let mut transaction = state.pool.begin().await?;
    let user_id = redeem_token(
        &mut *transaction,
        TokenPurpose::EmailVerification,
        &request.token,
    )
    .await?
    .ok_or(INVALID_TOKEN)?;
    mark_email_verified(&mut transaction, user_id).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

/// The mail omits the display name: whoever signs up chooses it, and the address may not be theirs.
/// It is throttled by address, which also limits signing up and deleting the account in a loop.
pub async fn queue_verification_mail(
    transaction: &mut PgTransaction<'_>,
    public_url: &Url,
    user_id: Uuid,
    email: &str,
) -> ApiResult<()> {
    Throttle::new("verification_mail", email)
        .count_attempt(&mut **transaction)
        .await?;
    let token = generate_token();
    let purpose = TokenPurpose::EmailVerification;
    store_token(&mut **transaction, user_id, purpose, &token, TOKEN_LIFETIME).await?;
    let content = MailContent {
        subject: "Confirm your email for Bellside".to_owned(),
        heading: "Welcome to Bellside".to_owned(),
        paragraphs: vec![format!(
            "Confirm that {email} is yours, so that invitations from your school reach your account."
        )],
        action_label: "Confirm my email".to_owned(),
        action_url: build_link(public_url, "/verify-email", &[("token", &token)]),
        code: None,
        footnote: format!(
            "The link works for {} days. If you didn't create a Bellside account, don't confirm: \
             just ignore this email.",
            TOKEN_LIFETIME.num_days(),
        ),
    };
    let mail = Mail {
        recipient: email.to_owned(),
        user_id: Some(user_id),
        content,
    };
    Ok(queue_mail(transaction, mail).await?)
}

/// Records the proof, and gives the account what was waiting for that address.
pub async fn mark_email_verified(
    transaction: &mut PgTransaction<'_>,
    user_id: Uuid,
) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE users SET email_verified_at = coalesce(email_verified_at, now()) WHERE id = $1",
        user_id,
    )
    .execute(&mut **transaction)
    .await?;
    merge_verified_invitations(transaction, user_id).await?;
    Ok(())
}
