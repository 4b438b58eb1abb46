//! Secrets that prove one thing about an account, once. They are stored hashed and expire.

use chrono::{TimeDelta, Utc};
use sqlx::{PgExecutor, PgPool};
use uuid::Uuid;

use crate::codes::hash_token;

#[derive(Clone, Copy, sqlx::Type)]
#[sqlx(type_name = "token_purpose", rename_all = "snake_case")]
pub enum TokenPurpose {
    EmailVerification,
    PasswordReset,
    FederatedLogin,
}

pub async fn store_token(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    purpose: TokenPurpose,
    token: &str,
    lifetime: TimeDelta,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO one_time_tokens (token_hash, user_id, purpose, expires_at) VALUES ($1, $2, $3, $4)",
        hash_token(token),
        user_id,
        purpose as TokenPurpose,
        Utc::now() + lifetime,
    )
    .execute(executor)
    .await?;
    Ok(())
}

/// Returns the user of a valid `token`, and deletes all of that user's tokens for `purpose`.
pub async fn redeem_token(
    executor: impl PgExecutor<'_>,
    purpose: TokenPurpose,
    token: &str,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!(
        "WITH deleted AS (
             DELETE FROM one_time_tokens
             WHERE purpose = $2 AND user_id = (
                 SELECT user_id FROM one_time_tokens
                 WHERE token_hash = $1 AND purpose = $2 AND expires_at > now())
             RETURNING user_id, token_hash)
         SELECT user_id FROM deleted WHERE token_hash = $1",
        hash_token(token),
        purpose as TokenPurpose,
    )
    .fetch_optional(executor)
    .await
}

pub async fn delete_expired_tokens(pool: &PgPool) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH requests AS (DELETE FROM federated_requests WHERE expires_at < now())
         DELETE FROM one_time_tokens WHERE expires_at < now()"
    )
    .execute(pool)
    .await?;
    Ok(())
}
