//! The ways in which an attempt ends. Each function expects the attempt to be locked.

use chrono::{DateTime, Utc};
use sqlx::PgTransaction;

use super::answers::{list_answers, list_late_answers, save_answers};
use super::scoring::{completes_item, compute_score};
use super::{Attempt, AttemptStatus};
use crate::error::ApiResult;
use crate::practice::identifications::{extract_identifications, record_identifications};
use crate::progress::items::{ItemType, insert_completion};
use crate::state::AppState;

/// Scores the stored answers, marks the attempt submitted and records the user's progress.
pub(super) async fn complete_attempt(
    state: &AppState,
    transaction: &mut PgTransaction<'_>,
    attempt: &Attempt,
    submitted_at: DateTime<Utc>,
    received_at: DateTime<Utc>,
) -> ApiResult<()> {
    let version = state
        .lesson_versions
        .load_version(&mut **transaction, attempt.lesson_version_id)
        .await?;
    let answers = list_answers(&mut **transaction, attempt.id).await?;
    let score = compute_score(&version.content, &answers);
    sqlx::query!(
        "UPDATE attempts
         SET status = 'submitted', submitted_at = $2, received_at = coalesce(received_at, $3), score = $4
         WHERE id = $1",
        attempt.id,
        submitted_at,
        received_at,
        score,
    )
    .execute(&mut **transaction)
    .await?;
    if completes_item(&version.content, score) {
        insert_completion(
            &mut **transaction,
            attempt.user_id,
            ItemType::Lesson,
            &attempt.lesson_id,
        )
        .await?;
    }

    // Practice hints from an assessment would reveal its answers.
    if !version.is_assessment() && attempt.status != AttemptStatus::Submitted {
        let identifications = extract_identifications(&version.content, &answers, submitted_at);
        record_identifications(transaction, attempt.user_id, &identifications).await?;
    }
    Ok(())
}

pub(super) async fn expire_attempt(
    transaction: &mut PgTransaction<'_>,
    attempt: &Attempt,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE attempts SET status = 'expired' WHERE id = $1",
        attempt.id
    )
    .execute(&mut **transaction)
    .await?;
    Ok(())
}

/// An educator's decision: counts an ended attempt's late answers, and scores it even if it expired.
pub async fn accept_late_work(
    state: &AppState,
    transaction: &mut PgTransaction<'_>,
    attempt: &Attempt,
) -> ApiResult<()> {
    let late_answers = list_late_answers(&mut **transaction, attempt.id).await?;
    save_answers(&mut **transaction, attempt.id, &late_answers, false).await?;
    let now = Utc::now();
    let submitted_at = attempt.submitted_at.unwrap_or(now);
    complete_attempt(state, transaction, attempt, submitted_at, now).await
}
