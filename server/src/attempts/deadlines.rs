//! Ends attempts at their time limit or due time, whether or not the app is open.

use chrono::{DateTime, TimeDelta, Utc};
use sqlx::{PgConnection, PgTransaction};
use uuid::Uuid;

use super::completion::{complete_attempt, expire_attempt};
use super::queries::{get_attempt, lock_attempt};
use super::{Attempt, AttemptStatus};
use crate::error::ApiResult;
use crate::jobs::{Job, enqueue_jobs, schedule_jobs};
use crate::lessons::LessonType;
use crate::state::AppState;

/// How long after the deadline answers in flight still count.
pub const GRACE_PERIOD: TimeDelta = TimeDelta::seconds(10);
/// The job queue stores whole seconds, and rounds down.
const JOB_MARGIN: TimeDelta = TimeDelta::seconds(1);

impl Attempt {
    /// The earlier of the time limit and the due time.
    pub fn get_deadline(&self) -> Option<DateTime<Utc>> {
        self.time_limit_at.into_iter().chain(self.due_at).min()
    }

    pub fn is_overdue(&self) -> bool {
        self.status == AttemptStatus::InProgress
            && self
                .get_deadline()
                .is_some_and(|deadline| Utc::now() > deadline + GRACE_PERIOD)
    }
}

/// Submits a locked attempt that has passed its time limit, and expires one that has passed its
/// due time first. Returns the attempt as it then is.
pub(super) async fn end_if_overdue(
    state: &AppState,
    transaction: &mut PgTransaction<'_>,
    attempt: Attempt,
) -> ApiResult<Attempt> {
    if !attempt.is_overdue() {
        return Ok(attempt);
    }
    match attempt.time_limit_at {
        Some(time_limit_at) if attempt.get_deadline() == Some(time_limit_at) => {
            // The answers were received in time, however long the job was delayed.
            complete_attempt(state, transaction, &attempt, time_limit_at, time_limit_at).await?;
        }
        _ => expire_attempt(transaction, &attempt).await?,
    }
    Ok(get_attempt(&mut **transaction, attempt.id).await?)
}

pub(super) async fn schedule_deadline_jobs(
    connection: &mut PgConnection,
    attempts: &[Attempt],
) -> anyhow::Result<()> {
    let jobs = attempts.iter().filter_map(|attempt| {
        let job = Job::EnforceDeadline {
            attempt_id: attempt.id,
        };
        Some((job, attempt.get_deadline()? + GRACE_PERIOD + JOB_MARGIN))
    });
    schedule_jobs(connection, jobs.collect()).await
}

/// Call when an assignment's due time may have moved. `user_id` limits it to one student's attempts.
pub async fn reschedule_deadlines(
    connection: &mut PgConnection,
    assignment_id: Uuid,
    user_id: Option<Uuid>,
) -> anyhow::Result<()> {
    let attempt_ids = sqlx::query_scalar!(
        "SELECT id FROM attempts
         WHERE assignment_id = $1 AND status <> 'submitted' AND ($2::uuid IS NULL OR user_id = $2)",
        assignment_id,
        user_id,
    )
    .fetch_all(&mut *connection)
    .await?;
    let jobs = attempt_ids
        .into_iter()
        .map(|attempt_id| Job::EnforceDeadline { attempt_id });
    enqueue_jobs(connection, jobs).await
}

/// Reopens a locked, expired attempt whose due time has moved into the future. An assessment stays
/// expired, because its timer has run. Returns the attempt as it then is.
async fn reopen_if_extended(
    transaction: &mut PgTransaction<'_>,
    mut attempt: Attempt,
) -> sqlx::Result<Attempt> {
    let can_reopen = attempt.status == AttemptStatus::Expired
        && attempt.lesson_type != LessonType::Assessment
        && attempt.due_at.is_some_and(|due_at| due_at > Utc::now());
    if can_reopen {
        sqlx::query!(
            "UPDATE attempts SET status = 'in_progress' WHERE id = $1",
            attempt.id
        )
        .execute(&mut **transaction)
        .await?;
        attempt.status = AttemptStatus::InProgress;
    }
    Ok(attempt)
}

/// Ends the attempt if it is overdue. If its deadline has moved later, schedules another check.
pub async fn enforce_deadline(state: &AppState, attempt_id: Uuid) -> ApiResult<()> {
    let mut transaction = state.pool.begin().await?;
    if let Some(attempt) = lock_attempt(&mut transaction, attempt_id).await? {
        let attempt = reopen_if_extended(&mut transaction, attempt).await?;
        let attempt = end_if_overdue(state, &mut transaction, attempt).await?;
        if attempt.status == AttemptStatus::InProgress {
            schedule_deadline_jobs(&mut transaction, &[attempt]).await?;
        }
    }
    Ok(transaction.commit().await?)
}
