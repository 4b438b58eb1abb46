//! The periodic deletion of expired rows and files. Every instance runs it.

use std::time::Duration;

use sqlx::PgPool;

use crate::auth::one_time_tokens::delete_expired_tokens;
use crate::auth::sessions::delete_expired_sessions;
use crate::classes::changes::publish_pending_changes;
use crate::mail::delete_expired_mails;
use crate::state::AppState;
use crate::throttle::delete_expired_throttles;
use crate::uploads::expiry::{erase_abandoned_files, erase_unused_uploads};

const CLEANUP_INTERVAL: Duration = Duration::from_secs(60);

pub(super) async fn run_cleanup_loop(state: AppState) {
    let mut interval = tokio::time::interval(CLEANUP_INTERVAL);
    loop {
        interval.tick().await;
        if let Err(error) = publish_pending_changes(&state.pool).await {
            tracing::warn!(%error, "cannot publish class changes");
        }
        if let Err(error) = delete_expired_data(&state).await {
            tracing::warn!("cannot delete expired data: {error:#}");
        }
    }
}

pub async fn delete_expired_data(state: &AppState) -> anyhow::Result<()> {
    delete_finished_jobs(&state.pool).await?;
    delete_expired_mails(&state.pool).await?;
    delete_expired_sessions(&state.pool).await?;
    delete_expired_tokens(&state.pool).await?;
    delete_expired_throttles(&state.pool).await?;
    erase_unused_uploads(state).await?;
    Ok(erase_abandoned_files(&state.config).await?)
}

/// apalis keeps each finished job with its payload, and a row for each worker that ever started.
/// The tables are apalis's, so `query!` cannot check these statements.
async fn delete_finished_jobs(pool: &PgPool) -> sqlx::Result<()> {
    sqlx::query("DELETE FROM apalis.jobs WHERE status = 'Done'")
        .execute(pool)
        .await?;
    sqlx::query(
        "DELETE FROM apalis.workers
         WHERE last_seen < now() - interval '1 day'
           AND NOT EXISTS (SELECT FROM apalis.jobs WHERE lock_by = workers.id)",
    )
    .execute(pool)
    .await?;
    Ok(())
}
