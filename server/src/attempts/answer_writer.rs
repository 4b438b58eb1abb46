//! Saves the answers of open attempts. This is an exam's busiest write, so it runs in batches.

use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::PgPool;
use sqlx::types::Json;
use uuid::Uuid;

use super::Answer;
use super::answers::UNKNOWN_QUESTION_MESSAGE;
use super::deadlines::GRACE_PERIOD;
use crate::auth::sessions::diagnose_missing_row;
use crate::batcher::BatchInput;
use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

pub enum SaveOutcome {
    Saved,
    UnknownQuestion,
    /// The session has ended, or its user has no such attempt.
    NoAttempt,
}

#[derive(Serialize)]
pub struct AnswerWrite {
    session_id: Uuid,
    attempt_id: Uuid,
    /// Decides lateness, so that a wait for a connection does not count against the student.
    received_at: DateTime<Utc>,
    #[serde(flatten)]
    answer: Answer,
}

/// Checks the session too.
pub(super) async fn write_answer(
    state: &AppState,
    session_id: Uuid,
    attempt_id: Uuid,
    answer: Answer,
) -> ApiResult<()> {
    let write = AnswerWrite {
        session_id,
        attempt_id,
        received_at: Utc::now(),
        answer,
    };
    match state.answer_writes.run_input(write).await? {
        SaveOutcome::Saved => Ok(()),
        SaveOutcome::UnknownQuestion => {
            Err(ApiError::invalid_field("blockId", UNKNOWN_QUESTION_MESSAGE))
        }
        SaveOutcome::NoAttempt => Err(diagnose_missing_row(&state.pool, session_id).await),
    }
}

impl BatchInput for AnswerWrite {
    type Output = SaveOutcome;

    async fn run_batch(pool: &PgPool, writes: &[Self]) -> anyhow::Result<Vec<SaveOutcome>> {
        // The share lock makes a concurrent submission either score an answer or make it late.
        let outcomes = sqlx::query!(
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
            Json(writes) as _,
            GRACE_PERIOD.as_seconds_f64(),
        )
        .map(|row| match row.is_known_question {
            Some(true) => SaveOutcome::Saved,
            Some(false) => SaveOutcome::UnknownQuestion,
            None => SaveOutcome::NoAttempt,
        })
        .fetch_all(pool)
        .await?;
        Ok(outcomes)
    }
}
