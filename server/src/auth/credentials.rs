//! The ways into an account, and changes to them.

use sqlx::{PgExecutor, PgTransaction};
use uuid::Uuid;

use super::verification::mark_email_verified;
use crate::error::ApiResult;

#[derive(PartialEq)]
pub struct Credentials {
    pub user_id: Uuid,
    pub password_hash: Option<String>,
}

pub async fn find_credentials(
    executor: impl PgExecutor<'_>,
    email: &str,
) -> sqlx::Result<Option<Credentials>> {
    sqlx::query_as!(
        Credentials,
        "SELECT id AS user_id, password_hash FROM users WHERE email = $1 AND deleted_at IS NULL",
        email,
    )
    .fetch_optional(executor)
    .await
}

/// Keeps the credentials from changing until `transaction` ends.
pub async fn lock_credentials(
    transaction: &mut PgTransaction<'_>,
    email: &str,
) -> sqlx::Result<Option<Credentials>> {
    sqlx::query_as!(
        Credentials,
        "SELECT id AS user_id, password_hash FROM users WHERE email = $1 AND deleted_at IS NULL
         FOR NO KEY UPDATE",
        email,
    )
    .fetch_optional(&mut **transaction)
    .await
}

/// Also revokes every session and login code, which the old password's holder could still use.
pub async fn replace_password(
    transaction: &mut PgTransaction<'_>,
    user_id: Uuid,
    password_hash: Option<&str>,
) -> sqlx::Result<()> {
    // This waits for each sign-in that has locked the credentials or redeemed a code. Only a later
    // statement sees their sessions.
    sqlx::query!(
        "WITH tokens AS (DELETE FROM one_time_tokens WHERE user_id = $1 AND purpose <> 'email_verification')
         UPDATE users SET password_hash = $2 WHERE id = $1",
        user_id,
        password_hash,
    )
    .execute(&mut **transaction)
    .await?;
    sqlx::query!("DELETE FROM sessions WHERE user_id = $1", user_id)
        .execute(&mut **transaction)
        .await?;
    Ok(())
}

/// Removes the password, the sessions and the federated identities.
pub async fn revoke_credentials(
    transaction: &mut PgTransaction<'_>,
    user_id: Uuid,
) -> sqlx::Result<()> {
    // First, so that `replace_password` sees the code of a federated login that this waits for.
    sqlx::query!(
        "DELETE FROM federated_identities WHERE user_id = $1",
        user_id
    )
    .execute(&mut **transaction)
    .await?;
    replace_password(transaction, user_id, None).await
}

/// Gives the account to someone who has proved its address without signing in. Anyone can sign up
/// with another person's address, so a never-verified account loses its existing credentials.
pub async fn claim_account(transaction: &mut PgTransaction<'_>, user_id: Uuid) -> ApiResult<()> {
    let verified_at = sqlx::query_scalar!(
        "SELECT email_verified_at FROM users WHERE id = $1 FOR NO KEY UPDATE",
        user_id,
    )
    .fetch_one(&mut **transaction)
    .await?;
    if verified_at.is_none() {
        revoke_credentials(transaction, user_id).await?;
        mark_email_verified(transaction, user_id).await?;
    }
    Ok(())
}
