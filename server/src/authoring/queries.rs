use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::types::Json;
use sqlx::{PgConnection, PgExecutor};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::auth::Educator;
use crate::lessons::{LessonContent, LessonType};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct OwnLessonSummary {
    id: String,
    #[serde(rename = "type")]
    lesson_type: LessonType,
    title: String,
    block_count: i32,
    published: bool,
    /// Whether there is saved content that students do not see yet.
    has_draft: bool,
    archived: bool,
    updated_at: DateTime<Utc>,
}

pub struct StoredLesson {
    pub revision: i32,
    /// The draft, or else the published content.
    pub content: Json<LessonContent>,
    pub has_draft: bool,
    pub published_type: Option<LessonType>,
}

pub async fn list_summaries(
    executor: impl PgExecutor<'_>,
    educator: Educator,
) -> sqlx::Result<Vec<OwnLessonSummary>> {
    sqlx::query_as!(
        OwnLessonSummary,
        r#"SELECT lessons.id, updated_at,
                  coalesce((draft ->> 'type')::lesson_type, version.type) AS "lesson_type!: LessonType",
                  coalesce(draft ->> 'title', version.title) AS "title!",
                  coalesce(jsonb_array_length(draft -> 'blocks'), version.step_count) AS "block_count!",
                  published_version_id IS NOT NULL AS "published!",
                  draft IS NOT NULL AS "has_draft!", archived_at IS NOT NULL AS "archived!"
           FROM lessons LEFT JOIN lesson_versions AS version ON version.id = published_version_id
           WHERE owner_id = $1 AND institution_id = $2
           ORDER BY updated_at DESC, lessons.id"#,
        educator.id,
        educator.institution_id,
    )
    .fetch_all(executor)
    .await
}

/// Locks the row until the transaction ends.
pub async fn lock_own_lesson(
    connection: &mut PgConnection,
    educator: Educator,
    lesson_id: &str,
) -> sqlx::Result<Option<StoredLesson>> {
    // A join in the locking statement would miss a version that was published during the wait.
    sqlx::query!(
        "SELECT FROM lessons WHERE id = $1 AND owner_id = $2 FOR NO KEY UPDATE",
        lesson_id,
        educator.id,
    )
    .execute(&mut *connection)
    .await?;
    sqlx::query_as!(
        StoredLesson,
        r#"SELECT revision, coalesce(draft, content) AS "content!: Json<LessonContent>",
                  draft IS NOT NULL AS "has_draft!", version.type AS "published_type?: LessonType"
           FROM lessons LEFT JOIN lesson_versions AS version ON version.id = published_version_id
           WHERE lessons.id = $1 AND owner_id = $2 AND institution_id = $3"#,
        lesson_id,
        educator.id,
        educator.institution_id,
    )
    .fetch_optional(connection)
    .await
}

/// Returns false if `lesson_id` exists already.
pub async fn insert_lesson(
    connection: &mut PgConnection,
    educator: Educator,
    lesson_id: &str,
    content: &LessonContent,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "INSERT INTO lessons (id, institution_id, owner_id, premium, draft, revision)
         VALUES ($1, $2, $3, true, $4, 1) ON CONFLICT DO NOTHING",
        lesson_id,
        educator.institution_id,
        educator.id,
        Json(content) as _,
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() == 1)
}

/// Content that equals the published version leaves no draft.
pub async fn update_draft(
    connection: &mut PgConnection,
    lesson_id: &str,
    content: &LessonContent,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE lessons
         SET draft = nullif($2::jsonb, (SELECT content FROM lesson_versions WHERE id = published_version_id)),
             revision = revision + 1, updated_at = now()
         WHERE id = $1",
        lesson_id,
        Json(content) as _,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Makes `content`'s uploads those of the draft. Uploads of published versions stay linked.
pub async fn link_draft_media(
    connection: &mut PgConnection,
    lesson_id: &str,
    content: &LessonContent,
) -> sqlx::Result<()> {
    // The update keeps a concurrent expiry, which cannot see the new link, from erasing the upload.
    sqlx::query!(
        "WITH unlinked AS (
             DELETE FROM lesson_media WHERE lesson_id = $1 AND NOT published AND media_id <> ALL($2)),
         used AS (UPDATE media_assets SET last_used_at = now() WHERE id = ANY($2) RETURNING id)
         INSERT INTO lesson_media (lesson_id, media_id, published)
         SELECT $1, id, false FROM used ON CONFLICT DO NOTHING",
        lesson_id,
        &content.list_media_ids(),
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn mark_draft_published(
    connection: &mut PgConnection,
    lesson_id: &str,
) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH media AS (UPDATE lesson_media SET published = true WHERE lesson_id = $1)
         UPDATE lessons SET draft = NULL, updated_at = now() WHERE id = $1",
        lesson_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Leaves only the published content of the lessons that will outlive `owner_id`'s account.
pub async fn discard_unpublished_changes(
    connection: &mut PgConnection,
    owner_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH reverted AS (
             UPDATE lessons SET draft = NULL
             WHERE owner_id = $1 AND published_version_id IS NOT NULL RETURNING id)
         DELETE FROM lesson_media WHERE NOT published AND lesson_id IN (SELECT id FROM reverted)",
        owner_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}
