use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::types::Json;
use sqlx::{PgExecutor, PgTransaction};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::lessons::LessonType;

#[derive(Clone, Copy, Debug, PartialEq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "attempt_status", rename_all = "snake_case")]
pub enum AttemptStatus {
    InProgress,
    Submitted,
    Expired,
}

#[derive(Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Attempt {
    pub id: Uuid,
    pub user_id: Uuid,
    pub lesson_id: String,
    pub lesson_version_id: Uuid,
    pub lesson_title: String,
    pub lesson_type: LessonType,
    pub pass_mark: i32,
    #[schema(required)]
    pub assignment_id: Option<Uuid>,
    pub status: AttemptStatus,
    pub started_at: DateTime<Utc>,
    #[schema(required)]
    pub submitted_at: Option<DateTime<Utc>>,
    /// When the submission reached the server.
    #[schema(required)]
    pub received_at: Option<DateTime<Utc>>,
    #[schema(required)]
    pub score: Option<i32>,
    /// Answers arrived after the attempt had ended. They count only if the educator accepts them.
    pub has_late_answers: bool,
    #[serde(skip)]
    pub time_limit_at: Option<DateTime<Utc>>,
    /// The assignment's due time for this student.
    #[schema(required)]
    pub due_at: Option<DateTime<Utc>>,
}

/// Lists attempts by ID, the latest start first.
pub async fn list_attempts_by_id(
    executor: impl PgExecutor<'_>,
    ids: &[Uuid],
) -> sqlx::Result<Vec<Attempt>> {
    sqlx::query_as!(
        Attempt,
        r#"SELECT id, user_id, lesson_id, lesson_version_id, lesson_title AS "lesson_title!",
                  lesson_type AS "lesson_type!: LessonType", pass_mark AS "pass_mark!", assignment_id,
                  status AS "status: AttemptStatus", started_at, submitted_at, received_at, score,
                  time_limit_at, due_at,
                  status <> 'in_progress'
                      AND (SELECT count(*) FROM late_answers WHERE attempt_id = id) > 0 AS "has_late_answers!"
           FROM attempts, get_attempt_terms(attempts) WHERE id = ANY($1)
           ORDER BY started_at DESC, id DESC"#,
        ids,
    )
    .fetch_all(executor)
    .await
}

pub async fn find_attempt(
    executor: impl PgExecutor<'_>,
    id: Uuid,
) -> sqlx::Result<Option<Attempt>> {
    Ok(list_attempts_by_id(executor, &[id]).await?.pop())
}

pub async fn get_attempt(executor: impl PgExecutor<'_>, id: Uuid) -> sqlx::Result<Attempt> {
    find_attempt(executor, id)
        .await?
        .ok_or(sqlx::Error::RowNotFound)
}

/// Reads an attempt and locks it against answers and other submissions until `transaction` ends.
pub async fn lock_attempt(
    transaction: &mut PgTransaction<'_>,
    id: Uuid,
) -> sqlx::Result<Option<Attempt>> {
    sqlx::query!("SELECT id FROM attempts WHERE id = $1 FOR UPDATE", id)
        .fetch_optional(&mut **transaction)
        .await?;
    find_attempt(&mut **transaction, id).await
}

/// Serializes one user's writes of results, so that two devices cannot pass an attempts limit or
/// schedule a review from half of its history. A transaction that needs both takes it before
/// `lock_attempt`, because the other order can deadlock.
pub async fn lock_user_results(
    transaction: &mut PgTransaction<'_>,
    user_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!("SELECT FROM lock_user_results($1)", user_id)
        .execute(&mut **transaction)
        .await?;
    Ok(())
}

/// Like `lock_user_results`, for the user of each live session. Returns the user IDs.
pub(super) async fn lock_user_results_by_session(
    transaction: &mut PgTransaction<'_>,
    session_ids: &[Uuid],
) -> sqlx::Result<Vec<Uuid>> {
    // In the order of the IDs, so that two batches cannot deadlock.
    sqlx::query_scalar!(
        r#"SELECT user_id AS "user_id!"
           FROM (SELECT user_id FROM live_sessions WHERE id = ANY($1) ORDER BY user_id) AS session,
                lock_user_results(user_id)"#,
        session_ids,
    )
    .fetch_all(&mut **transaction)
    .await
}

/// Lists the IDs of a user's attempts that started before the attempt `before_id`, the latest first.
pub(super) async fn list_attempt_ids(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    before_id: Option<Uuid>,
    limit: i64,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "SELECT id FROM attempts
         WHERE user_id = $1 AND (started_at, id) < (
             coalesce((SELECT started_at FROM attempts WHERE id = $2 AND user_id = $1), 'infinity'), $2)
         ORDER BY started_at DESC, id DESC LIMIT $3",
        user_id,
        before_id.unwrap_or_default(),
        limit,
    )
    .fetch_all(executor)
    .await
}

#[derive(Serialize)]
pub(super) struct NewAttempt {
    pub id: Uuid,
    pub user_id: Uuid,
    pub lesson_id: String,
    pub lesson_version_id: Uuid,
    pub assignment_id: Option<Uuid>,
    pub started_at: DateTime<Utc>,
}

/// Skips an attempt whose ID is taken. Returns the IDs of the others.
pub(super) async fn insert_attempts(
    transaction: &mut PgTransaction<'_>,
    attempts: &[NewAttempt],
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "INSERT INTO attempts (id, user_id, lesson_id, lesson_version_id, assignment_id, started_at)
         SELECT id, user_id, lesson_id, lesson_version_id, assignment_id, started_at
         FROM jsonb_populate_recordset(NULL::attempts, $1) ORDER BY id
         ON CONFLICT (id) DO NOTHING RETURNING id",
        Json(attempts) as _,
    )
    .fetch_all(&mut **transaction)
    .await
}
