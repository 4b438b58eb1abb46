//! The workers that run jobs, one for each queue.

use std::time::Duration;

use apalis::layers::retry::backoff::{ExponentialBackoffMaker, MakeBackoff};
use apalis::layers::retry::{HasherRng, RetryPolicy};
use apalis::prelude::*;
use apalis_postgres::{Config, PostgresStorage};
use futures_util::future::join_all;
use tokio_util::sync::CancellationToken;
use uuid::Uuid;

use super::cleanup::run_cleanup_loop;
use super::queue::{QUEUES, Queue};
use super::{Job, MAX_ATTEMPTS};
use crate::state::AppState;

const CONCURRENCY: usize = 4;
const POLL_INTERVAL: Duration = Duration::from_secs(1);
const HEARTBEAT_INTERVAL: Duration = Duration::from_secs(5);
const MISSED_HEARTBEATS: usize = 6;
const MIN_BACKOFF: Duration = Duration::from_secs(1);
const MAX_BACKOFF: Duration = Duration::from_secs(300);
const BACKOFF_JITTER: f64 = 0.5;
const RESTART_DELAY: Duration = Duration::from_secs(1);
const SHUTDOWN_TIMEOUT: Duration = Duration::from_secs(10);

/// Runs jobs and the cleanup until `shutdown` is cancelled.
pub async fn run_worker(state: AppState, shutdown: CancellationToken) {
    tokio::join!(
        shutdown.run_until_cancelled(run_cleanup_loop(state.clone())),
        join_all(QUEUES.map(|queue| supervise_queue(&state, queue, &shutdown))),
    );
}

/// A worker ends on any database error, such as a lost connection. `Monitor::should_restart` has
/// no delay, so a lasting error would occupy a core and fill the log.
async fn supervise_queue(state: &AppState, queue: Queue, shutdown: &CancellationToken) {
    while !shutdown.is_cancelled() {
        if let Err(error) = run_queue(state.clone(), queue, shutdown).await {
            tracing::warn!(
                queue = queue.name,
                error = error.to_string(),
                "restarting the job worker"
            );
            tokio::time::sleep(RESTART_DELAY).await;
        }
    }
}

async fn run_queue(
    state: AppState,
    queue: Queue,
    shutdown: &CancellationToken,
) -> anyhow::Result<()> {
    let backoff = ExponentialBackoffMaker::new(
        MIN_BACKOFF,
        MAX_BACKOFF,
        BACKOFF_JITTER,
        HasherRng::default(),
    )?
    .make_backoff();
    Monitor::new()
        .register(move |_| {
            let config = Config::default()
                .queue(queue.name)
                .batch_size(queue.batch_size)
                // By default, the jobs of a killed worker are recovered only after 5 minutes.
                .heartbeat_interval(HEARTBEAT_INTERVAL)
                .missed_heartbeats(MISSED_HEARTBEATS);
            // Without a poll interval, a scheduled job never runs.
            let storage = PostgresStorage::<Job>::new(&state.pool)
                .with_config(config)
                .poll_with_interval(POLL_INTERVAL);
            // A worker that reuses a killed worker's name leaves that worker's jobs running forever.
            WorkerBuilder::new(format!("worker-{}", Uuid::new_v4()))
                .backend(storage)
                // The default retries at once, which spends every attempt in a short outage. In
                // this order, a job that waits for its retry does not count toward the concurrency.
                .retry(RetryPolicy::retries(MAX_ATTEMPTS).with_backoff(backoff.clone()))
                .concurrency(CONCURRENCY)
                .data(state.clone())
                .build(run_job)
        })
        .shutdown_timeout(SHUTDOWN_TIMEOUT)
        .run_with_signal(async {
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
