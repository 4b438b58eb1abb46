//! The workers that run jobs, one for each queue, and the periodic deletion of expired rows.

use std::time::Duration;

use apalis::layers::retry::backoff::{ExponentialBackoffMaker, MakeBackoff};
use apalis::layers::retry::{HasherRng, RetryPolicy};
use apalis::prelude::*;
use apalis_postgres::{Config, PostgresStorage};
use sqlx::PgPool;
use tokio_util::sync::CancellationToken;
use uuid::Uuid;

use super::{DEFAULT_QUEUE, Job, MAIL_QUEUE, MAX_ATTEMPTS};
use crate::auth::one_time_tokens::delete_expired_tokens;
use crate::auth::sessions::delete_expired_sessions;
use crate::classes::changes::publish_pending_changes;
use crate::mail::delete_expired_mails;
use crate::state::AppState;
use crate::throttle::delete_expired_throttles;

const QUEUES: [&str; 2] = [DEFAULT_QUEUE, MAIL_QUEUE];
const BATCH_SIZE: usize = 200;
const CONCURRENCY: usize = 4;
const POLL_INTERVAL: Duration = Duration::from_secs(1);
const HEARTBEAT_INTERVAL: Duration = Duration::from_secs(5);
const MISSED_HEARTBEATS: usize = 6;
const MIN_BACKOFF: Duration = Duration::from_secs(1);
const MAX_BACKOFF: Duration = Duration::from_secs(300);
const BACKOFF_JITTER: f64 = 0.5;
const SHUTDOWN_TIMEOUT: Duration = Duration::from_secs(10);
const CLEANUP_INTERVAL: Duration = Duration::from_secs(60);

/// Runs jobs until `shutdown` is cancelled.
pub async fn run_worker(state: AppState, shutdown: CancellationToken) -> anyhow::Result<()> {
    tokio::spawn(
        shutdown
            .clone()
            .run_until_cancelled_owned(run_cleanup_loop(state.pool.clone())),
    );

    let backoff = ExponentialBackoffMaker::new(
        MIN_BACKOFF,
        MAX_BACKOFF,
        BACKOFF_JITTER,
        HasherRng::default(),
    )?
    .make_backoff();
    Monitor::new()
        .register_n(QUEUES.len(), move |queue_index, _| {
            // By default, the jobs of a killed worker are recovered only after 5 minutes.
            let config = Config::default()
                .queue(QUEUES[queue_index])
                .batch_size(BATCH_SIZE)
                .heartbeat_interval(HEARTBEAT_INTERVAL)
                .missed_heartbeats(MISSED_HEARTBEATS);
            // Without a poll interval, a scheduled job never runs.
            let storage = PostgresStorage::<Job>::new(&state.pool)
                .with_config(config)
                .poll_with_interval(POLL_INTERVAL);
            // A worker that reuses a killed worker's name leaves that worker's jobs running forever.
            WorkerBuilder::new(format!("worker-{}", Uuid::new_v4()))
                .backend(storage)
                // The default retries at once, which spends every attempt in a short outage.
                .retry(RetryPolicy::retries(MAX_ATTEMPTS).with_backoff(backoff.clone()))
                .concurrency(CONCURRENCY)
                .data(state.clone())
                .build(run_job)
        })
        // A worker ends when it loses its database connection.
        .should_restart(|_, error| {
            tracing::warn!(%error, "restarting the job worker");
            true
        })
        .shutdown_timeout(SHUTDOWN_TIMEOUT)
        .run_with_signal(async move {
            shutdown.cancelled().await;
            Ok(())
        })
        .await?;
    Ok(())
}

async fn run_job(job: Job, state: Data<AppState>) -> Result<(), BoxDynError> {
    job.run(&state).await.map_err(|error| {
        tracing::warn!("job failed and will be retried: {error:#}");
        error.into()
    })
}

async fn run_cleanup_loop(pool: PgPool) {
    let mut interval = tokio::time::interval(CLEANUP_INTERVAL);
    loop {
        interval.tick().await;
        if let Err(error) = delete_expired_rows(&pool).await {
            tracing::warn!(%error, "cannot delete expired rows");
        }
    }
}

async fn delete_expired_rows(pool: &PgPool) -> sqlx::Result<()> {
    // A finished job keeps its payload. The table is apalis's, so `query!` cannot check this one.
    sqlx::query("DELETE FROM apalis.jobs WHERE status = 'Done'")
        .execute(pool)
        .await?;
    publish_pending_changes(pool).await?;
    delete_expired_mails(pool).await?;
    delete_expired_sessions(pool).await?;
    delete_expired_tokens(pool).await?;
    delete_expired_throttles(pool).await
}
