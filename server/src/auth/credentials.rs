//! Changes to the ways into an account.

use sqlx::{PgConnection, PgTransaction};
use uuid::Uuid;

use super::verification::mark_email_verified;
use crate::error::ApiResult;

/// Also revokes every session and reset code, which the old password's holder could still use.
pub async fn replace_password(
    connection: &mut PgConnection,
    user_id: Uuid,
    password_hash: Option<&str>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH sessions AS (DELETE FROM sessions WHERE user_id = $1),
              tokens AS (DELETE FROM one_time_tokens WHERE user_id = $1 AND purpose <> 'email_verification')
         UPDATE users SET password_hash = $2 WHERE id = $1",
        user_id,
        password_hash,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Removes the password, the sessions and the federated identities.
pub async fn revoke_credentials(connection: &mut PgConnection, user_id: Uuid) -> sqlx::Result<()> {
    replace_password(connection, user_id, None).await?;
    sqlx::query!(
        "DELETE FROM federated_identities WHERE user_id = $1",
        user_id
    )
    .execute(connection)
    .await?;
    Ok(())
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
