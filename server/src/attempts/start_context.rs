//! Reads what decides each start of a batch.

use sqlx::PgTransaction;
use sqlx::types::Json;
use uuid::Uuid;

use super::Attempt;
use super::assignments::{StudentAssignment, list_assignments_of_students};
use super::queries::list_attempts_by_id;
use super::start::{AttemptStart, StartAttemptRequest};
use crate::lessons::queries::LessonAccess;

pub(super) struct StartContext<'a> {
    pub request: &'a StartAttemptRequest,
    /// `None` if the session has ended.
    pub user_id: Option<Uuid>,
    pub access: LessonAccess,
    /// The user's open attempts at the lesson, and any attempt that has the requested ID.
    pub attempts: Vec<Attempt>,
    /// The user's assignments of the lesson.
    pub assignments: Vec<StudentAssignment>,
}

/// Returns one context for each of `starts`, in that order.
pub(super) async fn load_start_contexts<'a>(
    transaction: &mut PgTransaction<'_>,
    starts: &'a [AttemptStart],
) -> sqlx::Result<Vec<StartContext<'a>>> {
    let rows = sqlx::query!(
        r#"SELECT session.user_id AS "user_id?", version_id, is_locked,
                  ARRAY(SELECT id FROM attempts
                        WHERE user_id = session.user_id AND lesson_id = "lessonId" AND status = 'in_progress'
                        UNION ALL SELECT id FROM attempts WHERE id = start.id) AS "attempt_ids!"
           FROM ROWS FROM (jsonb_to_recordset($1) AS (session_id uuid, id uuid, "lessonId" text))
                WITH ORDINALITY AS start
           LEFT JOIN LATERAL (SELECT user_id FROM live_sessions WHERE id = session_id LIMIT 1) AS session ON true
           LEFT JOIN LATERAL get_lesson_access(session.user_id, "lessonId") ON true
           ORDER BY ordinality"#,
        Json(starts) as _,
    )
    .fetch_all(&mut **transaction)
    .await?;
    let attempt_ids: Vec<Uuid> = rows
        .iter()
        .flat_map(|row| row.attempt_ids.clone())
        .collect();
    let attempts = list_attempts_by_id(&mut **transaction, &attempt_ids).await?;
    let user_ids: Vec<Uuid> = rows.iter().filter_map(|row| row.user_id).collect();
    let lesson_ids: Vec<String> = starts
        .iter()
        .map(|start| start.request.lesson_id.clone())
        .collect();
    let assignments =
        list_assignments_of_students(&mut **transaction, &user_ids, Some(&lesson_ids)).await?;

    let contexts = starts.iter().zip(rows).map(|(start, row)| StartContext {
        request: &start.request,
        user_id: row.user_id,
        access: LessonAccess {
            version_id: row.version_id,
            is_locked: row.is_locked,
        },
        attempts: attempts
            .iter()
            .filter(|attempt| row.attempt_ids.contains(&attempt.id))
            .cloned()
            .collect(),
        assignments: assignments
            .iter()
            .filter(|assignment| {
                Some(assignment.user_id) == row.user_id
                    && assignment.lesson_id == start.request.lesson_id
            })
            .cloned()
            .collect(),
    });
    Ok(contexts.collect())
}
