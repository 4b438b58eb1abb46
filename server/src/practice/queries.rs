use std::collections::{HashMap, HashSet};

use chrono::{DateTime, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use sqlx::types::Json;
use sqlx::{PgExecutor, PgTransaction};
use utoipa::ToSchema;
use uuid::Uuid;

use super::confusions::Guess;
use super::schedule::{Outcome, Review, compute_review};
use crate::attempts::Answer;
use crate::attempts::queries::lock_user_results;
use crate::http::validation::validate_timestamp;
use crate::lessons::LessonContent;

const RECENT_GUESS_COUNT: i64 = 300;

#[derive(Serialize, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct Identification {
    /// The practice item's ID, so that a replay records nothing new.
    id: Uuid,
    #[garde(length(max = 100))]
    pub sound_id: String,
    /// The `soundId` of the item's clip, which differs for a real recording.
    #[garde(length(max = 100))]
    pub clip_sound_id: String,
    #[garde(length(max = 100))]
    pub chosen_sound_id: String,
    #[garde(custom(validate_timestamp))]
    answered_at: DateTime<Utc>,
}

/// Returns what a lesson's `answers` to its identify-sound questions say about the learner's ear.
pub fn extract_identifications(
    content: &LessonContent,
    answers: &[Answer],
    answered_at: DateTime<Utc>,
) -> Vec<Identification> {
    let extract = |answer: &Answer| {
        let (_, question) = content
            .iter_questions()
            .find(|(block_id, _)| *block_id == answer.block_id)?;
        let get_sound_id = |indexes: &[i32]| {
            question
                .choice_sound_ids
                .get(*indexes.first()? as usize)
                .cloned()
        };
        Some(Identification {
            id: Uuid::new_v4(),
            sound_id: get_sound_id(&question.correct_indexes)?,
            clip_sound_id: question.clip.as_ref()?.sound_id.clone(),
            chosen_sound_id: get_sound_id(&answer.selected_indexes)?,
            answered_at,
        })
    };
    answers.iter().filter_map(extract).collect()
}

/// Stores the identifications and reschedules their findings.
pub async fn record_identifications(
    transaction: &mut PgTransaction<'_>,
    user_id: Uuid,
    identifications: &[Identification],
) -> sqlx::Result<()> {
    lock_user_results(transaction, user_id).await?;
    let sound_ids = sqlx::query_scalar!(
        r#"INSERT INTO identifications (id, user_id, sound_id, clip_sound_id, chosen_sound_id, answered_at)
           SELECT id, $1, "soundId", "clipSoundId", "chosenSoundId", least("answeredAt", now())
           FROM jsonb_to_recordset($2) AS identification(
               id uuid, "soundId" text, "clipSoundId" text, "chosenSoundId" text, "answeredAt" timestamptz)
           WHERE ARRAY["soundId", "clipSoundId", "chosenSoundId"] <@ ARRAY(SELECT id FROM sounds)
           ON CONFLICT DO NOTHING RETURNING sound_id"#,
        user_id,
        Json(identifications) as _,
    )
    .fetch_all(&mut **transaction)
    .await?;

    for sound_id in HashSet::<String>::from_iter(sound_ids) {
        let outcomes = sqlx::query_as!(
            Outcome,
            r#"SELECT chosen_sound_id = sound_id AS "correct!", answered_at FROM identifications
               WHERE user_id = $1 AND sound_id = $2 ORDER BY answered_at"#,
            user_id,
            sound_id,
        )
        .fetch_all(&mut **transaction)
        .await?;
        let review = compute_review(&outcomes);
        sqlx::query!(
            "INSERT INTO reviews (user_id, sound_id, learned, due_at) VALUES ($1, $2, $3, $4)
             ON CONFLICT (user_id, sound_id) DO UPDATE SET learned = $3, due_at = $4",
            user_id,
            sound_id,
            review.learned,
            review.due_at,
        )
        .execute(&mut **transaction)
        .await?;
    }
    Ok(())
}

/// Lists the user's latest guesses, the latest first.
pub async fn list_recent_guesses(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
) -> sqlx::Result<Vec<Guess>> {
    sqlx::query_as!(
        Guess,
        "SELECT sound_id, chosen_sound_id FROM identifications WHERE user_id = $1
         ORDER BY answered_at DESC LIMIT $2",
        user_id,
        RECENT_GUESS_COUNT,
    )
    .fetch_all(executor)
    .await
}

pub(super) async fn list_reviews(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
) -> sqlx::Result<HashMap<String, Review>> {
    let rows = sqlx::query!(
        "SELECT sound_id, learned, due_at FROM reviews WHERE user_id = $1",
        user_id
    )
    .fetch_all(executor)
    .await?;
    Ok(rows
        .into_iter()
        .map(|row| {
            (
                row.sound_id,
                Review {
                    learned: row.learned,
                    due_at: row.due_at,
                },
            )
        })
        .collect())
}

/// Returns each sound that the user can play now, with whether they have heard it in the Library
/// or, for a real recording, in a question.
pub(super) async fn list_playable_sounds(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
) -> sqlx::Result<HashMap<String, bool>> {
    let rows = sqlx::query!(
        r#"SELECT id, id IN (
               SELECT item_id FROM progress WHERE user_id = $1 AND item_type = 'sound'
               UNION ALL
               SELECT clip_sound_id FROM identifications WHERE user_id = $1 AND clip_sound_id <> sound_id
           ) AS "heard!"
           FROM sounds
           WHERE available AND (NOT premium OR EXISTS (SELECT FROM premium_users WHERE user_id = $1))"#,
        user_id,
    )
    .fetch_all(executor)
    .await?;
    Ok(rows.into_iter().map(|row| (row.id, row.heard)).collect())
}
