//! A student's assignments, and which of them an attempt goes through.

use axum::http::StatusCode;
use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::PgExecutor;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};
use crate::lessons::LessonType;

pub const ATTEMPTS_EXHAUSTED: ApiError = ApiError::refused(
    StatusCode::CONFLICT,
    "attempts_exhausted",
    "You have used all your attempts for this assignment.",
);
const ASSIGNMENT_CLOSED: ApiError = ApiError::refused(
    StatusCode::CONFLICT,
    "assignment_closed",
    "This assignment has closed.",
);
const ASSIGNMENT_NOT_OPEN: ApiError = ApiError::refused(
    StatusCode::CONFLICT,
    "assignment_not_open",
    "Your educator has assigned this for later. You can take it once it opens.",
);

/// An assignment with one student's accommodation and results.
#[derive(Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StudentAssignment {
    pub id: Uuid,
    #[serde(skip)]
    pub user_id: Uuid,
    class_name: String,
    pub lesson_id: String,
    lesson_title: String,
    lesson_type: LessonType,
    /// Of a passed attempt's lesson version, or else the best attempt's, or else the published one.
    pass_mark: i32,
    /// Includes the student's extra time.
    #[schema(required)]
    time_limit_min: Option<i32>,
    pub opens_at: DateTime<Utc>,
    due_at: DateTime<Utc>,
    max_attempts: i32,
    submitted_count: i32,
    /// Submitted and expired attempts. Both count toward `maxAttempts`.
    ended_count: i32,
    #[schema(required)]
    best_score: Option<i32>,
    /// An archived assignment takes no new attempt, and its results stay.
    archived: bool,
}

impl StudentAssignment {
    fn is_open_at(&self, time: DateTime<Utc>) -> bool {
        !self.archived && (self.opens_at..=self.due_at).contains(&time)
    }

    fn can_start(&self) -> bool {
        self.ended_count < self.max_attempts
    }

    /// An expired attempt does not block a result that was finished offline in time.
    pub fn can_submit(&self) -> bool {
        self.submitted_count < self.max_attempts
    }

    pub fn is_listed(&self) -> bool {
        self.opens_at <= Utc::now() && (!self.archived || self.ended_count > 0)
    }
}

/// Lists a student's assignments, of one lesson if `lesson_id` is given, the earliest due first.
pub async fn list_student_assignments(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    lesson_id: Option<&str>,
) -> sqlx::Result<Vec<StudentAssignment>> {
    let lesson_ids = lesson_id.map(|id| vec![id.to_owned()]);
    list_assignments_of_students(executor, &[user_id], lesson_ids.as_deref()).await
}

pub(super) async fn list_assignments_of_students(
    executor: impl PgExecutor<'_>,
    user_ids: &[Uuid],
    lesson_ids: Option<&[String]>,
) -> sqlx::Result<Vec<StudentAssignment>> {
    sqlx::query_as!(
        StudentAssignment,
        r#"SELECT assignment_id AS "id!", user_id AS "user_id!", classes.name AS class_name,
                  lessons.id AS lesson_id, title AS lesson_title, type AS "lesson_type: LessonType",
                  coalesce(
                      (SELECT attempt_pass_mark FROM attempts,
                           LATERAL (SELECT pass_mark FROM lesson_versions WHERE id = lesson_version_id LIMIT 1)
                               AS version (attempt_pass_mark)
                       WHERE assignment_id = assignment.assignment_id AND user_id = assignment.user_id
                         AND score IS NOT NULL
                       ORDER BY score >= attempt_pass_mark DESC, score DESC LIMIT 1),
                      pass_mark) AS "pass_mark!",
                  time_limit_min + extra_time_min AS time_limit_min, opens_at AS "opens_at!",
                  due_at AS "due_at!", max_attempts AS "max_attempts!", archived AS "archived!",
                  submitted_count AS "submitted_count!", ended_count AS "ended_count!", best_score
           FROM student_assignments AS assignment
           JOIN classes ON classes.id = class_id
           JOIN lessons ON lessons.id = assignment.lesson_id
           JOIN lesson_versions ON lesson_versions.id = published_version_id
           CROSS JOIN LATERAL (
               SELECT count(submitted_at)::integer AS submitted_count,
                      count(*) FILTER (WHERE status <> 'in_progress')::integer AS ended_count,
                      max(score) AS best_score
               FROM attempts WHERE assignment_id = assignment.assignment_id AND user_id = assignment.user_id
           ) AS results
           WHERE user_id = ANY($1) AND ($2::text[] IS NULL OR assignment.lesson_id = ANY($2))
           ORDER BY due_at, assignment_id"#,
        user_ids,
        lesson_ids,
    )
    .fetch_all(executor)
    .await
}

/// Chooses the assignment of an attempt that begins at `time`, among those of its lesson.
/// An item with an open assignment goes through it, whether or not the app names it.
pub fn choose_assignment(
    assignments: &[StudentAssignment],
    requested_id: Option<Uuid>,
    time: DateTime<Utc>,
) -> ApiResult<Option<&StudentAssignment>> {
    let candidates: Vec<&StudentAssignment> = assignments
        .iter()
        .filter(|assignment| requested_id.is_none_or(|id| id == assignment.id))
        .collect();
    let is_open = |assignment: &&StudentAssignment| assignment.is_open_at(time);
    if let Some(assignment) = candidates
        .iter()
        .copied()
        .filter(is_open)
        .find(|open| open.can_start())
    {
        return Ok(Some(assignment));
    }
    if candidates.iter().any(is_open) {
        return Err(ATTEMPTS_EXHAUSTED);
    }

    let is_upcoming =
        |assignment: &&StudentAssignment| !assignment.archived && time < assignment.opens_at;
    let upcoming = candidates.iter().copied().find(is_upcoming);
    match (upcoming, requested_id) {
        (Some(_), Some(_)) => Err(ASSIGNMENT_NOT_OPEN),
        (Some(assignment), None) if assignment.lesson_type == LessonType::Assessment => {
            Err(ASSIGNMENT_NOT_OPEN)
        }
        (None, Some(_)) if candidates.is_empty() => Err(ApiError::NotFound),
        (None, Some(_)) => Err(ASSIGNMENT_CLOSED),
        (_, None) => Ok(None),
    }
}
