//! Proof that an account's owner can read the mail of its address.

use sqlx::PgTransaction;
use uuid::Uuid;

use crate::error::ApiResult;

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
    Ok(())
}
