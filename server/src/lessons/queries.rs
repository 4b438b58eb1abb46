use serde::Serialize;
use sqlx::PgExecutor;
use synthesis::Category;
use utoipa::ToSchema;
use uuid::Uuid;

use super::LessonType;
use crate::error::{ApiError, ApiResult};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LessonSummary {
    id: String,
    version_id: Uuid,
    #[serde(rename = "type")]
    lesson_type: LessonType,
    title: String,
    summary: String,
    #[schema(required, value_type = Option<Category>)]
    category: Option<String>,
    premium: bool,
    /// False for an educator's lesson.
    curated: bool,
    duration_min: i32,
    nursing_track: bool,
    pass_mark: i32,
    #[schema(required)]
    time_limit_min: Option<i32>,
    step_count: i32,
    question_count: i32,
    completed: bool,
    #[schema(required)]
    best_score: Option<i32>,
    /// The user's attempt that is in progress, on any device.
    #[schema(required)]
    open_attempt_id: Option<Uuid>,
}

pub async fn list_visible_lessons(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
) -> sqlx::Result<Vec<LessonSummary>> {
    // With `ORDER BY id LIMIT 1` for the open attempt, the planner can read the whole primary key.
    sqlx::query_as!(
        LessonSummary,
        r#"SELECT lessons.id, version.id AS version_id, version.type AS "lesson_type: LessonType",
                  title, summary, category, premium, institution_id IS NULL AS "curated!",
                  duration_min, nursing_track, pass_mark, time_limit_min, step_count,
                  cardinality(question_ids) AS "question_count!",
                  EXISTS (SELECT FROM progress
                          WHERE user_id = $1 AND item_type = 'lesson' AND item_id = lessons.id) AS "completed!",
                  (SELECT max(score) FROM attempts
                   WHERE user_id = $1 AND lesson_id = lessons.id) AS best_score,
                  (SELECT (array_agg(id ORDER BY id))[1] FROM attempts
                   WHERE user_id = $1 AND lesson_id = lessons.id AND status = 'in_progress') AS open_attempt_id
           FROM lessons JOIN lesson_versions AS version ON version.id = published_version_id
           WHERE lessons.id IN (SELECT id FROM visible_lesson_ids($1))
           ORDER BY institution_id NULLS FIRST, version.type, position, title, lessons.id"#,
        user_id,
    )
    .fetch_all(executor)
    .await
}

/// A row of the SQL function `get_lesson_access`. Without a row, the user cannot see the lesson.
#[derive(Default)]
pub struct LessonAccess {
    pub version_id: Option<Uuid>,
    pub is_locked: Option<bool>,
}

impl LessonAccess {
    pub fn require_version_id(&self) -> ApiResult<Uuid> {
        if self.is_locked == Some(true) {
            return Err(ApiError::PremiumRequired);
        }
        self.version_id.ok_or(ApiError::NotFound)
    }
}

/// Returns the ID of the lesson's published version, if the user can open the lesson now.
pub async fn require_lesson_access(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    lesson_id: &str,
) -> ApiResult<Uuid> {
    let access = sqlx::query_as!(
        LessonAccess,
        "SELECT version_id, is_locked FROM get_lesson_access($1, $2)",
        user_id,
        lesson_id,
    )
    .fetch_optional(executor)
    .await?;
    access.unwrap_or_default().require_version_id()
}
