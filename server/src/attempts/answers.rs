//! Stored answers. An answer that misses its attempt's end is kept, marked as late.

use garde::Validate;
use serde::{Deserialize, Serialize};
use sqlx::PgExecutor;
use sqlx::types::Json;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::lessons::content::{MAX_BLOCK_ID_LENGTH, MAX_CHOICE_COUNT};

pub(super) const UNKNOWN_QUESTION_MESSAGE: &str = "This is not a question of the attempt.";

#[derive(Clone, Debug, Serialize, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Answer {
    #[garde(length(max = MAX_BLOCK_ID_LENGTH))]
    pub block_id: String,
    /// Grows with each change, so that a retried old answer never replaces a newer one.
    #[garde(range(min = 0))]
    pub sequence: i32,
    #[garde(length(max = MAX_CHOICE_COUNT), inner(range(min = 0, max = MAX_CHOICE_COUNT as i32 - 1)))]
    pub selected_indexes: Vec<i32>,
}

/// Saves the answers of a submission, whose attempt the caller has locked.
pub(super) async fn save_answers(
    executor: impl PgExecutor<'_>,
    attempt_id: Uuid,
    answers: &[Answer],
    late: bool,
) -> sqlx::Result<()> {
    sqlx::query!(
        r#"INSERT INTO answers (attempt_id, block_id, late, sequence, selected_indexes)
           SELECT DISTINCT ON ("blockId") $1::uuid, "blockId", $3::boolean, sequence, "selectedIndexes"
           FROM jsonb_to_recordset($2) AS answer("blockId" text, sequence integer, "selectedIndexes" integer[])
           WHERE NOT EXISTS (
               SELECT FROM answers
               WHERE attempt_id = $1 AND block_id = "blockId" AND late = $3 AND sequence >= answer.sequence)
           ORDER BY "blockId", sequence DESC
           ON CONFLICT (attempt_id, block_id, late) DO UPDATE
           SET sequence = excluded.sequence, selected_indexes = excluded.selected_indexes"#,
        attempt_id,
        Json(answers) as _,
        late,
    )
    .execute(executor)
    .await?;
    Ok(())
}

/// Lists the answers that count toward the score.
pub async fn list_answers(
    executor: impl PgExecutor<'_>,
    attempt_id: Uuid,
) -> sqlx::Result<Vec<Answer>> {
    sqlx::query_as!(
        Answer,
        "SELECT block_id, sequence, selected_indexes FROM answers
         WHERE attempt_id = $1 AND NOT late ORDER BY sequence, block_id",
        attempt_id,
    )
    .fetch_all(executor)
    .await
}

/// Lists the late answers that are newer than the counted ones. The rest are replays.
pub async fn list_late_answers(
    executor: impl PgExecutor<'_>,
    attempt_id: Uuid,
) -> sqlx::Result<Vec<Answer>> {
    sqlx::query_as!(
        Answer,
        r#"SELECT block_id AS "block_id!", sequence AS "sequence!", selected_indexes AS "selected_indexes!"
           FROM late_answers WHERE attempt_id = $1 ORDER BY sequence, block_id"#,
        attempt_id,
    )
    .fetch_all(executor)
    .await
}
