//! Frozen lesson versions.

use std::sync::Arc;

use moka::future::Cache;
use sqlx::types::Json;
use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::{LessonContent, LessonType};
use crate::error::{ApiError, ApiResult};

const CACHED_VERSION_COUNT: u64 = 500;

#[derive(Debug)]
pub struct LessonVersion {
    pub id: Uuid,
    pub lesson_id: String,
    pub content: LessonContent,
}

impl LessonVersion {
    pub fn is_assessment(&self) -> bool {
        self.content.lesson_type == LessonType::Assessment
    }
}

/// A version never changes, so its cached copy is valid on every instance. It checks no access.
pub struct VersionStore {
    cache: Cache<Uuid, Arc<LessonVersion>>,
}

impl Default for VersionStore {
    fn default() -> Self {
        Self {
            cache: Cache::new(CACHED_VERSION_COUNT),
        }
    }
}

impl VersionStore {
    pub async fn load_version(
        &self,
        executor: impl PgExecutor<'_>,
        id: Uuid,
    ) -> ApiResult<Arc<LessonVersion>> {
        if let Some(version) = self.cache.get(&id).await {
            return Ok(version);
        }
        let row = sqlx::query!(
            r#"SELECT lesson_id, content AS "content: Json<LessonContent>" FROM lesson_versions WHERE id = $1"#,
            id,
        )
        .fetch_optional(executor)
        .await?
        .ok_or(ApiError::NotFound)?;
        let version = Arc::new(LessonVersion {
            id,
            lesson_id: row.lesson_id,
            content: row.content.0,
        });
        self.cache.insert(id, version.clone()).await;
        Ok(version)
    }
}

/// Freezes `content` as the lesson's published version, unless that version already equals it.
pub async fn publish_version(
    connection: &mut PgConnection,
    lesson_id: &str,
    content: &LessonContent,
) -> sqlx::Result<()> {
    let question_ids: Vec<String> = content
        .iter_questions()
        .map(|(id, _)| id.to_owned())
        .collect();
    sqlx::query!(
        "WITH version AS (
             INSERT INTO lesson_versions (
                 lesson_id, content, type, title, summary, category, duration_min, nursing_track,
                 pass_mark, time_limit_min, step_count, question_ids)
             SELECT $1, $2, $3, $4, $5, $2::jsonb ->> 'category', $6, $7, $8, $9, $10, $11
             WHERE NOT EXISTS (
                 SELECT FROM lessons JOIN lesson_versions ON lesson_versions.id = published_version_id
                 WHERE lessons.id = $1 AND content = $2)
             RETURNING id)
         UPDATE lessons SET published_version_id = version.id FROM version WHERE lessons.id = $1",
        lesson_id,
        Json(content) as _,
        content.lesson_type as LessonType,
        content.title,
        content.summary,
        content.duration_min,
        content.nursing_track,
        content.pass_mark,
        content.time_limit_min,
        content.blocks.len() as i32,
        &question_ids,
    )
    .execute(connection)
    .await?;
    Ok(())
}
