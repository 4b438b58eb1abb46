//! Deletion in two steps: the request disables the account, and a job erases its data.

use anyhow::ensure;
use chrono::{DateTime, Utc};
use sqlx::{PgPool, PgTransaction};
use uuid::Uuid;

use crate::auth::credentials::revoke_credentials;
use crate::authoring::queries::discard_unpublished_changes;
use crate::jobs::{Job, enqueue_jobs};
use crate::licenses::ownership::pass_work_to_institution;
use crate::state::AppState;
use crate::uploads::storage::erase_owner_files;

struct DeletedUser {
    id: Uuid,
    email: String,
    email_verified: bool,
    deleted_at: DateTime<Utc>,
}

/// Ends all access, leaves every class, and frees the email address and the seats.
pub async fn disable_account(
    transaction: &mut PgTransaction<'_>,
    user_id: Uuid,
) -> anyhow::Result<()> {
    sqlx::query!(
        "WITH seats AS (DELETE FROM seats WHERE user_id = $1),
              memberships AS (DELETE FROM memberships WHERE user_id = $1),
              tokens AS (DELETE FROM one_time_tokens WHERE user_id = $1)
         UPDATE users SET deleted_at = now(), role = 'learner', institution_id = NULL WHERE id = $1",
        user_id,
    )
    .execute(&mut **transaction)
    .await?;
    revoke_credentials(transaction, user_id).await?;
    discard_unpublished_changes(transaction, user_id).await?;
    pass_work_to_institution(transaction, user_id).await?;
    enqueue_jobs(transaction, [Job::EraseDeletedAccounts]).await
}

/// The job names no account, so that its own row holds no user ID afterwards.
pub async fn erase_deleted_accounts(state: &AppState) -> anyhow::Result<()> {
    let users = sqlx::query_as!(
        DeletedUser,
        r#"SELECT id, email, email_verified_at IS NOT NULL AS "email_verified!", deleted_at AS "deleted_at!"
           FROM users WHERE deleted_at IS NOT NULL ORDER BY deleted_at"#,
    )
    .fetch_all(&state.pool)
    .await?;
    let mut failure_count = 0;
    for user in users {
        if let Err(error) = erase_account(state, &user).await {
            tracing::warn!("cannot erase an account: {error:#}");
            failure_count += 1;
        }
    }
    ensure!(
        failure_count == 0,
        "{failure_count} deleted accounts are not erased yet"
    );
    Ok(())
}

/// Deletes the user's row last, so that a retry finds an interrupted erasure. Every other table
/// that names the user cascades from that row.
async fn erase_account(state: &AppState, user: &DeletedUser) -> anyhow::Result<()> {
    // Anyone can sign up with another person's address, so an unverified one erases nothing.
    if user.email_verified {
        erase_address(&state.pool, user).await?;
    }
    erase_owner_files(&state.config, user.id).await?;
    sqlx::query!(
        "WITH drafts AS (DELETE FROM lessons WHERE owner_id = $1 AND published_version_id IS NULL)
         DELETE FROM users WHERE id = $1",
        user.id,
    )
    .execute(&state.pool)
    .await?;
    Ok(())
}

/// Erases the invitations to the address, and their mail.
async fn erase_address(pool: &PgPool, user: &DeletedUser) -> sqlx::Result<()> {
    // The address is free again, so rows newer than the deletion belong to its next account.
    sqlx::query!(
        "WITH invitations AS (DELETE FROM staff_invitations WHERE email = $1 AND created_at <= $2),
              class_invitations AS (DELETE FROM class_invitations WHERE email = $1 AND created_at <= $2),
              memberships AS (
                  UPDATE memberships SET invited_email = NULL WHERE invited_email = $1 AND joined_at <= $2)
         DELETE FROM mails WHERE recipient = $1 AND created_at <= $2",
        user.email,
        user.deleted_at,
    )
    .execute(pool)
    .await?;
    Ok(())
}
