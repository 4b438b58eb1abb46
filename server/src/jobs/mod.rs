//! Background jobs, on apalis. A job can run more than once, so each is idempotent.

mod cleanup;
mod queue;
mod worker;

use std::collections::HashMap;

use anyhow::Context;
use apalis::prelude::TaskBuilder;
use apalis_postgres::queries::push_tasks;
use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use uuid::Uuid;

pub use self::cleanup::delete_expired_data;
use self::queue::{BULK_MAIL_QUEUE, DEFAULT_QUEUE, MAIL_QUEUE, Queue};
pub use self::worker::run_worker;
use crate::state::AppState;

/// With the worker's backoff, this covers an outage of several days.
const MAX_ATTEMPTS: usize = 1000;

/// Payloads hold only IDs: a row of `apalis.jobs` can outlive the account that it concerns.
#[derive(Clone, Debug, Serialize, Deserialize)]
#[serde(tag = "kind", rename_all = "snake_case")]
pub enum Job {
    EnforceDeadline { attempt_id: Uuid },
    EraseDeletedAccounts,
    SendMail { mail_id: Uuid },
    SendBulkMail { mail_id: Uuid },
}

impl Job {
    pub async fn run(self, state: &AppState) -> anyhow::Result<()> {
        match self {
            Self::EnforceDeadline { attempt_id } => {
                Ok(crate::attempts::deadlines::enforce_deadline(state, attempt_id).await?)
            }
            Self::EraseDeletedAccounts => {
                crate::account::deletion::erase_deleted_accounts(state).await
            }
            Self::SendMail { mail_id } | Self::SendBulkMail { mail_id } => {
                crate::mail::send_queued_mail(state, mail_id).await
            }
        }
    }

    fn get_queue(&self) -> Queue {
        match self {
            Self::EnforceDeadline { .. } | Self::EraseDeletedAccounts => DEFAULT_QUEUE,
            Self::SendMail { .. } => MAIL_QUEUE,
            Self::SendBulkMail { .. } => BULK_MAIL_QUEUE,
        }
    }
}

/// Call inside the transaction that causes the jobs, so that a rollback leaves none.
pub async fn enqueue_jobs(
    connection: &mut PgConnection,
    jobs: impl IntoIterator<Item = Job>,
) -> anyhow::Result<()> {
    let now = Utc::now();
    schedule_jobs(connection, jobs.into_iter().map(|job| (job, now)).collect()).await
}

/// Like `enqueue_jobs`, with the time at which each job runs.
pub async fn schedule_jobs(
    connection: &mut PgConnection,
    jobs: Vec<(Job, DateTime<Utc>)>,
) -> anyhow::Result<()> {
    let mut tasks_by_queue: HashMap<Queue, Vec<_>> = HashMap::new();
    for (job, run_at) in jobs {
        let task = TaskBuilder::new(serde_json::to_vec(&job)?)
            .run_at_time(run_at.into())
            .max_attempts(MAX_ATTEMPTS);
        tasks_by_queue
            .entry(job.get_queue())
            .or_default()
            .push(task.build());
    }
    for (queue, tasks) in tasks_by_queue {
        push_tasks(&mut *connection, queue.name, tasks)
            .await
            .context("cannot enqueue jobs")?;
    }
    Ok(())
}
