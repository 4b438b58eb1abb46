use std::collections::HashMap;

use sqlx::PgExecutor;
use uuid::Uuid;

use super::confusions::SoundAnswer;
use super::schedule::Review;

const RECENT_ANSWER_COUNT: i64 = 300;

/// Lists the user's latest answers, the latest first.
pub async fn list_recent_answers(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
) -> sqlx::Result<Vec<SoundAnswer>> {
    sqlx::query_as!(
        SoundAnswer,
        "SELECT sound_id, chosen_sound_id FROM identifications WHERE user_id = $1
         ORDER BY answered_at DESC LIMIT $2",
        user_id,
        RECENT_ANSWER_COUNT,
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
