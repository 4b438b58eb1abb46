use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::PgExecutor;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};
use crate::lessons::LessonType;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Assignment {
    pub id: Uuid,
    class_id: Uuid,
    lesson_id: String,
    /// The lesson's published version, which the next three fields and `timeLimitMin` describe.
    pub lesson_version_id: Uuid,
    lesson_title: String,
    lesson_type: LessonType,
    pass_mark: i32,
    #[schema(required)]
    time_limit_min: Option<i32>,
    opens_at: DateTime<Utc>,
    pub due_at: DateTime<Utc>,
    max_attempts: i32,
    pub archived: bool,
}

/// Lists a class's assignments, archived ones included, the earliest due first.
pub async fn list_class_assignments(
    executor: impl PgExecutor<'_>,
    class_id: Uuid,
) -> sqlx::Result<Vec<Assignment>> {
    sqlx::query_as!(
        Assignment,
        r#"SELECT assignments.id, class_id, assignments.lesson_id, lesson_versions.id AS lesson_version_id,
                  title AS lesson_title, type AS "lesson_type: LessonType", pass_mark, time_limit_min,
                  opens_at, due_at, max_attempts, assignments.archived_at IS NOT NULL AS "archived!"
           FROM assignments
           JOIN lessons ON lessons.id = assignments.lesson_id
           JOIN lesson_versions ON lesson_versions.id = published_version_id
           WHERE class_id = $1 ORDER BY due_at, assignments.created_at, assignments.id"#,
        class_id,
    )
    .fetch_all(executor)
    .await
}

pub async fn get_assignment(
    executor: impl PgExecutor<'_>,
    class_id: Uuid,
    assignment_id: Uuid,
) -> ApiResult<Assignment> {
    let mut assignments = list_class_assignments(executor, class_id)
        .await?
        .into_iter();
    assignments
        .find(|assignment| assignment.id == assignment_id)
        .ok_or(ApiError::NotFound)
}
