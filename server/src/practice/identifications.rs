//! Records each time that a learner named a sound, in daily practice or in a lesson.

use std::collections::HashSet;

use chrono::{DateTime, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use sqlx::PgTransaction;
use sqlx::types::Json;
use utoipa::ToSchema;
use uuid::Uuid;

use super::schedule::{AnswerOutcome, compute_review};
use crate::attempts::Answer;
use crate::attempts::queries::lock_user_results;
use crate::http::validation::validate_timestamp;
use crate::lessons::LessonContent;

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

/// Returns an identification for each of `answers` to an identify-sound question of `content`.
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
            AnswerOutcome,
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
