//! Getting back into an account with a mailed code.

use axum::extract::State;
use axum::http::StatusCode;
use chrono::TimeDelta;
use garde::Validate;
use serde::Deserialize;
use url::Url;
use utoipa::ToSchema;
use utoipa_axum::routes;

use super::credentials::{claim_account, find_credentials, lock_credentials, replace_password};
use super::one_time_tokens::{TokenPurpose, redeem_token, store_token};
use super::passwords::{build_password_throttle, validate_new_password};
use super::sessions::{Session, create_session};
use super::users::MAX_EMAIL_LENGTH;
use crate::codes::{format_code, generate_code, normalize_code};
use crate::error::{ApiError, ApiResult};
use crate::http::ApiRouter;
use crate::http::extract::Json;
use crate::http::validation::deserialize_email;
use crate::mail::{Mail, MailContent, build_link, queue_mail};
use crate::state::AppState;
use crate::throttle::Throttle;

const CODE_LENGTH: usize = 12;
const CODE_LIFETIME: TimeDelta = TimeDelta::minutes(60);
const INVALID_CODE_MESSAGE: &str = "That code is wrong, used or expired. Ask for a new one.";

pub fn build_router() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(request_password_reset))
        .routes(routes!(reset_password))
}

#[derive(Deserialize, Validate, ToSchema)]
struct ResetCodeRequest {
    #[serde(deserialize_with = "deserialize_email")]
    #[garde(email, length(max = MAX_EMAIL_LENGTH))]
    email: String,
}

/// Mails a reset code. Answers the same for an address that has no account.
#[utoipa::path(post, path = "/auth/reset-codes", tag = "auth", security(()), responses((status = 204)))]
async fn request_password_reset(
    State(state): State<AppState>,
    Json(ResetCodeRequest { email }): Json<ResetCodeRequest>,
) -> ApiResult<StatusCode> {
    Throttle::new("reset_mail", &email)
        .count_attempt(&state.pool)
        .await?;
    let mut transaction = state.pool.begin().await?;
    if let Some(credentials) = find_credentials(&mut *transaction, &email).await? {
        let code = generate_code(CODE_LENGTH);
        store_token(
            &mut *transaction,
            credentials.user_id,
            TokenPurpose::PasswordReset,
            &build_token(&email, &code),
            CODE_LIFETIME,
        )
        .await?;
        let mail = Mail {
            content: build_mail_content(&state.config.public_url, &email, format_code(&code)),
            recipient: email,
            user_id: Some(credentials.user_id),
        };
        queue_mail(&mut transaction, mail).await?;
    }
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

#[derive(Deserialize, Validate, ToSchema)]
struct ResetPasswordRequest {
    #[serde(deserialize_with = "deserialize_email")]
    #[garde(length(max = MAX_EMAIL_LENGTH))]
    email: String,
    #[garde(length(max = 100))]
    code: String,
    #[garde(custom(validate_new_password))]
    password: String,
}

/// Sets a new password, revokes every session and starts a new one.
#[utoipa::path(post, path = "/auth/reset-password", tag = "auth", security(()), responses((status = 200, body = Session)))]
async fn reset_password(
    State(state): State<AppState>,
    Json(request): Json<ResetPasswordRequest>,
) -> ApiResult<Json<Session>> {
    let throttle = Throttle::new("reset_code", &request.email);
    throttle.count_attempt(&state.pool).await?;
    let password_hash = state
        .password_hasher
        .hash_password(request.password)
        .await?;

    let mut transaction = state.pool.begin().await?;
    // Locks the user before the code, as a password change does, so that the two cannot deadlock.
    lock_credentials(&mut transaction, &request.email).await?;
    let token = build_token(&request.email, &normalize_code(&request.code));
    let user_id = redeem_token(&mut *transaction, TokenPurpose::PasswordReset, &token)
        .await?
        .ok_or_else(|| ApiError::invalid_field("code", INVALID_CODE_MESSAGE))?;
    claim_account(&mut transaction, user_id).await?;
    replace_password(&mut transaction, user_id, Some(&password_hash)).await?;
    let session = create_session(&state.token_keys, &mut transaction, user_id).await?;
    transaction.commit().await?;

    throttle.refund_attempt(&state.pool).await?;
    build_password_throttle(&request.email)
        .clear_attempts(&state.pool)
        .await?;
    Ok(Json(session))
}

/// Ties the code to the address, so that the address's throttle limits every guess at it.
fn build_token(email: &str, code: &str) -> String {
    format!("{email}:{code}")
}

fn build_mail_content(public_url: &Url, email: &str, code: String) -> MailContent {
    MailContent {
        subject: "Reset your Bellside password".to_owned(),
        heading: "Reset your password".to_owned(),
        paragraphs: vec![format!(
            "We got a request to reset the password for {email}."
        )],
        action_label: "Choose a new password".to_owned(),
        action_url: build_link(
            public_url,
            "/reset-password",
            &[("email", email), ("code", &code)],
        ),
        code: Some(code),
        footnote: format!(
            "The link and the code work once, for {} minutes. If you didn't ask for this, ignore \
             this email and your password stays the same.",
            CODE_LIFETIME.num_minutes(),
        ),
    }
}
