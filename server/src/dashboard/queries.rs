//! A class is a small part of each table. Lateral and scalar subqueries look its rows up by index
//! whatever the statistics say, where a plain join can read a whole table.

use chrono::{DateTime, Utc};
use sqlx::PgExecutor;
use uuid::Uuid;

use crate::attempts::AttemptStatus;

/// The attempts at one assignment and lesson version, as parallel arrays. A large class has 40,000
/// attempts, which take several times as long to send and decode as rows.
pub struct AttemptArrays {
    pub assignment_id: Uuid,
    pub pass_mark: i32,
    pub user_ids: Vec<Uuid>,
    pub statuses: Vec<AttemptStatus>,
    pub scores: Vec<Option<i32>>,
    pub received_times: Vec<Option<DateTime<Utc>>>,
}

pub async fn list_attempt_arrays(
    executor: impl PgExecutor<'_>,
    assignment_ids: &[Uuid],
) -> sqlx::Result<Vec<AttemptArrays>> {
    sqlx::query_as!(
        AttemptArrays,
        r#"SELECT assignment_id AS "assignment_id!", array_agg(user_id) AS "user_ids!",
                  array_agg(status) AS "statuses!: _", array_agg(score) AS "scores!: _",
                  array_agg(received_at) AS "received_times!: _",
                  (SELECT pass_mark FROM lesson_versions WHERE id = lesson_version_id) AS "pass_mark!"
           FROM attempts WHERE assignment_id = ANY($1) GROUP BY assignment_id, lesson_version_id"#,
        assignment_ids,
    )
    .fetch_all(executor)
    .await
}

/// Returns the user ID and assignment ID of each attempt that has late answers.
pub async fn list_late_answer_keys(
    executor: impl PgExecutor<'_>,
    assignment_ids: &[Uuid],
) -> sqlx::Result<Vec<(Uuid, Uuid)>> {
    sqlx::query!(
        r#"SELECT (SELECT user_id FROM attempts WHERE id = attempt_id) AS "user_id!", assignment_id
           FROM late_attempts CROSS JOIN LATERAL (
               SELECT FROM late_answers WHERE attempt_id = late_attempts.attempt_id LIMIT 1) AS late_answer
           WHERE assignment_id = ANY($1)"#,
        assignment_ids,
    )
    .map(|row| (row.user_id, row.assignment_id))
    .fetch_all(executor)
    .await
}

pub struct AccommodatedDueTime {
    pub user_id: Uuid,
    pub assignment_id: Uuid,
    pub due_at: DateTime<Utc>,
}

pub async fn list_accommodated_due_times(
    executor: impl PgExecutor<'_>,
    assignment_ids: &[Uuid],
) -> sqlx::Result<Vec<AccommodatedDueTime>> {
    sqlx::query_as!(
        AccommodatedDueTime,
        r#"SELECT user_id, assignment_id,
                  (SELECT get_student_due_at(due_at, accommodations.due_at, extra_time_min)
                   FROM assignments WHERE id = assignment_id) AS "due_at!"
           FROM accommodations WHERE assignment_id = ANY($1)"#,
        assignment_ids,
    )
    .fetch_all(executor)
    .await
}

pub struct VersionAttempts {
    pub lesson_version_id: Uuid,
    pub attempt_ids: Vec<Uuid>,
}

/// Groups the first submitted attempt of each of `user_ids` by its lesson version.
pub async fn list_first_attempts(
    executor: impl PgExecutor<'_>,
    assignment_id: Uuid,
    user_ids: &[Uuid],
) -> sqlx::Result<Vec<VersionAttempts>> {
    sqlx::query_as!(
        VersionAttempts,
        r#"SELECT lesson_version_id, array_agg(first_attempt.id) AS "attempt_ids!"
           FROM unnest($2::uuid[]) AS student (id)
           CROSS JOIN LATERAL (
               SELECT id, lesson_version_id FROM attempts
               WHERE assignment_id = $1 AND user_id = student.id AND status = 'submitted'
               ORDER BY submitted_at, id LIMIT 1) AS first_attempt
           GROUP BY 1 ORDER BY 1"#,
        assignment_id,
        user_ids,
    )
    .fetch_all(executor)
    .await
}

pub struct SelectionCount {
    pub block_id: String,
    pub selected_indexes: Vec<i32>,
    pub student_count: i64,
}

pub async fn count_selections(
    executor: impl PgExecutor<'_>,
    attempt_ids: &[Uuid],
) -> sqlx::Result<Vec<SelectionCount>> {
    sqlx::query_as!(
        SelectionCount,
        r#"SELECT block_id, selected_indexes, count(*) AS "student_count!"
           FROM answers WHERE attempt_id = ANY($1) AND NOT late GROUP BY 1, 2"#,
        attempt_ids,
    )
    .fetch_all(executor)
    .await
}

pub async fn list_student_attempt_ids(
    executor: impl PgExecutor<'_>,
    class_id: Uuid,
    user_id: Uuid,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        r#"SELECT unnest(ARRAY(SELECT id FROM attempts WHERE assignment_id = assignments.id AND user_id = $2)) AS "id!"
           FROM assignments WHERE class_id = $1"#,
        class_id,
        user_id,
    )
    .fetch_all(executor)
    .await
}

/// Returns `None` unless the attempt is at one of the class's assignments.
pub async fn find_attempt_user_id(
    executor: impl PgExecutor<'_>,
    class_id: Uuid,
    attempt_id: Uuid,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!(
        "SELECT user_id FROM attempts
         WHERE id = $2 AND $1 = (SELECT class_id FROM assignments WHERE id = assignment_id)",
        class_id,
        attempt_id,
    )
    .fetch_optional(executor)
    .await
}
