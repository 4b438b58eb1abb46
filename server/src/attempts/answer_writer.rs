//! Saves the answers of open attempts. This is an exam's busiest write, so answers that arrive close
//! together share one statement and one commit. A request returns only after that commit.

use std::sync::Arc;
use std::time::Duration;

use anyhow::Context;
use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::PgPool;
use sqlx::types::Json;
use tokio::sync::{mpsc, oneshot};
use tokio::time::{Instant, timeout_at};
use uuid::Uuid;

use super::Answer;
use super::answers::UNKNOWN_QUESTION_MESSAGE;
use super::deadlines::GRACE_PERIOD;
use crate::auth::sessions::diagnose_missing_row;
use crate::error::{ApiError, ApiResult};

/// A batch is written once it is full, or this long after the previous one.
const BATCH_INTERVAL: Duration = Duration::from_millis(25);
const BATCH_SIZE: usize = 8;

#[derive(Clone, Copy)]
enum SaveOutcome {
    Saved,
    UnknownQuestion,
    /// The session has ended, or its user has no such attempt.
    NoAttempt,
}

#[derive(Serialize)]
struct PendingAnswer {
    session_id: Uuid,
    attempt_id: Uuid,
    /// Decides lateness, so that a wait for a connection does not count against the student.
    received_at: DateTime<Utc>,
    #[serde(flatten)]
    answer: Answer,
    #[serde(skip)]
    reply: oneshot::Sender<Result<SaveOutcome, Arc<sqlx::Error>>>,
}

pub struct AnswerWriter {
    pool: PgPool,
    sender: mpsc::UnboundedSender<PendingAnswer>,
}

impl AnswerWriter {
    /// Spawns the task that forms the batches. It ends when the writer is dropped.
    pub fn spawn(pool: PgPool) -> Self {
        let (sender, receiver) = mpsc::unbounded_channel();
        tokio::spawn(run_batch_loop(pool.clone(), receiver));
        Self { pool, sender }
    }

    /// Checks the session too.
    pub async fn save_answer(
        &self,
        session_id: Uuid,
        attempt_id: Uuid,
        answer: Answer,
    ) -> ApiResult<()> {
        let (reply, result) = oneshot::channel();
        // If this fails, `reply` is dropped and the next line reports it.
        self.sender
            .send(PendingAnswer {
                session_id,
                attempt_id,
                received_at: Utc::now(),
                answer,
                reply,
            })
            .ok();
        match result.await.context("the answer writer has stopped")? {
            Ok(SaveOutcome::Saved) => Ok(()),
            Ok(SaveOutcome::UnknownQuestion) => {
                Err(ApiError::invalid_field("blockId", UNKNOWN_QUESTION_MESSAGE))
            }
            Ok(SaveOutcome::NoAttempt) => Err(diagnose_missing_row(&self.pool, session_id).await),
            Err(error) => Err(ApiError::Unavailable(error.into())),
        }
    }
}

async fn run_batch_loop(pool: PgPool, mut receiver: mpsc::UnboundedReceiver<PendingAnswer>) {
    let mut write_deadline = Instant::now();
    while let Some(first) = receiver.recv().await {
        let mut batch = vec![first];
        while batch.len() < BATCH_SIZE
            && let Ok(Some(pending)) = timeout_at(write_deadline, receiver.recv()).await
        {
            batch.push(pending);
        }
        write_deadline = Instant::now() + BATCH_INTERVAL;
        tokio::spawn(write_batch(pool.clone(), batch));
    }
}

async fn write_batch(pool: PgPool, mut batch: Vec<PendingAnswer>) {
    // Attempts are locked in the order of their IDs, as in a start, so that the two cannot deadlock.
    batch.sort_by_key(|pending| pending.attempt_id);
    let outcomes = upsert_answers(&pool, &batch).await.map_err(Arc::new);
    for (index, pending) in batch.into_iter().enumerate() {
        let result = outcomes
            .as_ref()
            .map(|outcomes| outcomes[index])
            .map_err(Arc::clone);
        // An error only means that the client has disconnected.
        pending.reply.send(result).ok();
    }
}

/// Returns the outcome of each answer, in the order of `batch`.
async fn upsert_answers(pool: &PgPool, batch: &[PendingAnswer]) -> sqlx::Result<Vec<SaveOutcome>> {
    // The share lock makes a concurrent submission either score an answer or make it late.
    sqlx::query!(
        r#"WITH request AS (
               SELECT *
               FROM ROWS FROM (jsonb_to_recordset($1) AS (
                        session_id uuid, attempt_id uuid, received_at timestamptz,
                        "blockId" text, sequence integer, "selectedIndexes" integer[]))
                    WITH ORDINALITY AS answer
               LEFT JOIN LATERAL (
                   SELECT "blockId" = ANY(question_ids) AS is_known_question,
                          status <> 'in_progress' OR coalesce(
                              lesson_type = 'assessment' AND answer.received_at - make_interval(secs => $2) > least(time_limit_at, due_at),
                              false) AS late
                   FROM attempts, get_attempt_terms(attempts)
                   WHERE id = attempt_id AND user_id = (SELECT user_id FROM live_sessions WHERE id = session_id)
                   FOR SHARE OF attempts
               ) AS attempt ON true),
           saved AS (
               INSERT INTO answers (attempt_id, block_id, late, sequence, selected_indexes)
               SELECT DISTINCT ON (attempt_id, "blockId", late) attempt_id, "blockId", late, sequence, "selectedIndexes"
               FROM request WHERE is_known_question
               ORDER BY attempt_id, "blockId", late, sequence DESC
               ON CONFLICT (attempt_id, block_id, late) DO UPDATE
               SET sequence = excluded.sequence, selected_indexes = excluded.selected_indexes
               WHERE answers.sequence < excluded.sequence)
           SELECT is_known_question FROM request ORDER BY ordinality"#,
        Json(batch) as _,
        GRACE_PERIOD.as_seconds_f64(),
    )
    .map(|row| match row.is_known_question {
        Some(true) => SaveOutcome::Saved,
        Some(false) => SaveOutcome::UnknownQuestion,
        None => SaveOutcome::NoAttempt,
    })
    .fetch_all(pool)
    .await
}
