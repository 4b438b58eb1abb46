//! The rules of saving, copying and publishing a draft.

use axum::http::StatusCode;
use serde_json::json;
use sqlx::PgConnection;
use uuid::Uuid;

use super::queries::{
    insert_lesson, link_draft_media, lock_own_lesson, mark_draft_published, update_draft,
};
use super::references::{find_draft_problems, resolve_media};
use crate::auth::Educator;
use crate::error::{ApiError, ApiResult};
use crate::lessons::content::MAX_TITLE_LENGTH;
use crate::lessons::queries::require_lesson_access;
use crate::lessons::versions::publish_version;
use crate::lessons::{LessonContent, LessonType};
use crate::state::AppState;

const COPY_SUFFIX: &str = " (copy)";

const DRAFT_CONFLICT: ApiError = ApiError::refused(
    StatusCode::CONFLICT,
    "draft_conflict",
    "This lesson was changed on another device.",
);
const NOT_COPYABLE: ApiError = ApiError::refused(
    StatusCode::CONFLICT,
    "not_copyable",
    "Bellside's cases and assessments can't be copied.",
);

/// Creates the lesson if `lesson_id` is new.
pub async fn save_draft(
    connection: &mut PgConnection,
    educator: Educator,
    lesson_id: &str,
    base_revision: i32,
    mut content: LessonContent,
) -> ApiResult<()> {
    if content.patient.is_some() || content.lesson_type == LessonType::Case {
        let message = "Choose a lesson, a quiz or an assessment. Cases can't be built here.";
        return Err(ApiError::invalid_field("type", message));
    }
    let stored = lock_own_lesson(connection, educator, lesson_id).await?;
    let stored_content = stored.as_ref().map(|stored| &stored.content.0);
    resolve_media(connection, educator.id, stored_content, &mut content).await?;

    match stored {
        None => {
            if !insert_lesson(connection, educator, lesson_id, &content).await? {
                return Err(ApiError::NotFound);
            }
        }
        // A retry of a save whose response was lost is no conflict.
        Some(stored) if json!(stored.content.0) == json!(content) => {}
        Some(stored) if stored.revision != base_revision => return Err(DRAFT_CONFLICT),
        Some(stored) => {
            if stored
                .published_type
                .is_some_and(|published_type| published_type != content.lesson_type)
            {
                let message = "The type can't change after publishing. Make a copy instead.";
                return Err(ApiError::invalid_field("type", message));
            }
            update_draft(connection, lesson_id, &content).await?;
        }
    }
    Ok(link_draft_media(connection, lesson_id, &content).await?)
}

/// Copies an own lesson's latest content, or a curated lesson or quiz. Returns the copy's ID.
pub async fn copy_to_draft(
    state: &AppState,
    connection: &mut PgConnection,
    educator: Educator,
    source_id: &str,
) -> ApiResult<String> {
    let mut content = match lock_own_lesson(connection, educator, source_id).await? {
        Some(stored) => stored.content.0,
        None => load_curated_content(state, connection, educator, source_id).await?,
    };
    let title_start = content.title.chars();
    content.title = title_start
        .take(MAX_TITLE_LENGTH - COPY_SUFFIX.len())
        .chain(COPY_SUFFIX.chars())
        .collect();

    let lesson_id = Uuid::new_v4().to_string();
    insert_lesson(connection, educator, &lesson_id, &content).await?;
    link_draft_media(connection, &lesson_id, &content).await?;
    Ok(lesson_id)
}

async fn load_curated_content(
    state: &AppState,
    connection: &mut PgConnection,
    educator: Educator,
    lesson_id: &str,
) -> ApiResult<LessonContent> {
    // An educator who is a student in a colleague's class can open that lesson, but not copy it.
    sqlx::query_scalar!(
        "SELECT id FROM lessons WHERE id = $1 AND institution_id IS NULL",
        lesson_id,
    )
    .fetch_optional(&mut *connection)
    .await?
    .ok_or(ApiError::NotFound)?;
    let version_id = require_lesson_access(&mut *connection, educator.id, lesson_id).await?;
    let version = state
        .lesson_versions
        .load_version(&mut *connection, version_id)
        .await?;
    match version.content.lesson_type {
        LessonType::Lesson | LessonType::Quiz => Ok(version.content.clone()),
        LessonType::Case | LessonType::Assessment => Err(NOT_COPYABLE),
    }
}

pub async fn publish_draft(
    state: &AppState,
    connection: &mut PgConnection,
    educator: Educator,
    lesson_id: &str,
    revision: i32,
) -> ApiResult<()> {
    let stored = lock_own_lesson(connection, educator, lesson_id)
        .await?
        .ok_or(ApiError::NotFound)?;
    if stored.revision != revision {
        return Err(DRAFT_CONFLICT);
    }
    let problems = find_draft_problems(connection, &stored.content, &state.catalog).await?;
    if !problems.is_empty() {
        return Err(ApiError::Validation(problems));
    }
    publish_version(connection, lesson_id, &stored.content).await?;
    Ok(mark_draft_published(connection, lesson_id).await?)
}
