//! A whole class starts an exam at once, so starts share one transaction.

use chrono::Utc;
use sqlx::PgPool;
use uuid::Uuid;

use super::assignments::choose_assignment;
use super::deadlines::schedule_deadline_jobs;
use super::queries::{
    NewAttempt, insert_attempts, list_attempts_by_id, lock_user_results_by_session,
};
use super::start::AttemptStart;
use super::start_context::{StartContext, load_start_contexts};
use super::{Attempt, AttemptStatus};
use crate::batcher::BatchInput;
use crate::error::{ApiError, ApiResult};

pub enum StartOutcome {
    Created(Attempt),
    Resumed(Attempt),
    /// This open attempt has passed its deadline. End it, then start again.
    Overdue(Uuid),
}

enum Decision {
    /// Uses the attempt with this ID, which the batch inserts.
    UseNew(Uuid),
    UseExisting(Uuid),
    EndOverdue(Uuid),
}

impl BatchInput for AttemptStart {
    type Output = ApiResult<StartOutcome>;

    async fn run_batch(pool: &PgPool, starts: &[Self]) -> anyhow::Result<Vec<Self::Output>> {
        let mut transaction = pool.begin().await?;
        let session_ids: Vec<Uuid> = starts.iter().map(|start| start.session_id).collect();
        lock_user_results_by_session(&mut transaction, &session_ids).await?;
        let contexts = load_start_contexts(&mut transaction, starts).await?;

        let mut new_attempts = Vec::new();
        let decisions: Vec<ApiResult<Decision>> = contexts
            .iter()
            .map(|context| decide_start(context, &mut new_attempts))
            .collect();
        let inserted_ids = insert_attempts(&mut transaction, &new_attempts).await?;
        let inserted = list_attempts_by_id(&mut *transaction, &inserted_ids).await?;
        schedule_deadline_jobs(&mut transaction, &inserted).await?;
        transaction.commit().await?;

        let outcomes = contexts.iter().zip(decisions).map(|(context, decision)| {
            Ok(match decision? {
                Decision::UseNew(id) => {
                    StartOutcome::Created(find_own_attempt(context, &inserted, id)?)
                }
                Decision::UseExisting(id) => {
                    StartOutcome::Resumed(find_own_attempt(context, &context.attempts, id)?)
                }
                Decision::EndOverdue(id) => StartOutcome::Overdue(id),
            })
        });
        Ok(outcomes.collect())
    }
}

/// Adds to `new_attempts` if the start needs an attempt that no earlier start of the batch added.
fn decide_start(context: &StartContext, new_attempts: &mut Vec<NewAttempt>) -> ApiResult<Decision> {
    let StartContext {
        request, attempts, ..
    } = context;
    let user_id = context.user_id.ok_or(ApiError::Unauthorized)?;
    // A replay needs access too, because the response holds the lesson.
    let lesson_version_id = context.access.require_version_id()?;
    if attempts.iter().any(|attempt| attempt.id == request.id) {
        return Ok(Decision::UseExisting(request.id));
    }
    if let Some(overdue) = attempts.iter().find(|open| open.is_overdue()) {
        return Ok(Decision::EndOverdue(overdue.id));
    }

    let now = Utc::now();
    let assignment_id = choose_assignment(&context.assignments, request.assignment_id, now)?
        .map(|chosen| chosen.id);
    // A deadline job takes no user lock, so it can have ended an attempt since its ID was read.
    let is_resumable = |attempt: &&Attempt| {
        attempt.status == AttemptStatus::InProgress && attempt.assignment_id == assignment_id
    };
    if let Some(open) = attempts.iter().find(is_resumable) {
        return Ok(Decision::UseExisting(open.id));
    }
    let is_same_start = |new: &&NewAttempt| {
        new.user_id == user_id
            && new.lesson_id == request.lesson_id
            && new.assignment_id == assignment_id
    };
    if let Some(new) = new_attempts.iter().find(is_same_start) {
        return Ok(Decision::UseNew(new.id));
    }
    new_attempts.push(NewAttempt {
        id: request.id,
        user_id,
        lesson_id: request.lesson_id.clone(),
        lesson_version_id,
        assignment_id,
        started_at: now,
    });
    Ok(Decision::UseNew(request.id))
}

/// The app chooses the ID, so it can belong to another user or another lesson.
fn find_own_attempt(context: &StartContext, attempts: &[Attempt], id: Uuid) -> ApiResult<Attempt> {
    let attempt = attempts.iter().find(|attempt| {
        attempt.id == id
            && Some(attempt.user_id) == context.user_id
            && attempt.lesson_id == context.request.lesson_id
    });
    attempt.cloned().ok_or(ApiError::NotFound)
}
