use std::collections::BTreeMap;

use axum::extract::State;
use axum::http::StatusCode;
use garde::Validate;
use serde::{Deserialize, Serialize};
use sqlx::PgTransaction;
use utoipa::ToSchema;
use utoipa_axum::routes;
use uuid::Uuid;

use super::drafts::{copy_to_draft, publish_draft, save_draft};
use super::queries::{OwnLessonSummary, list_summaries, lock_own_lesson};
use super::references::find_draft_problems;
use crate::auth::Educator;
use crate::error::{ApiError, ApiResult};
use crate::http::ApiRouter;
use crate::http::extract::{Json, Path};
use crate::lessons::LessonContent;
use crate::state::AppState;

pub fn build_router() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(list_own_lessons))
        .routes(routes!(get_own_lesson, save_own_lesson, remove_own_lesson))
        .routes(routes!(publish_own_lesson))
        .routes(routes!(restore_own_lesson))
        .routes(routes!(copy_lesson))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct OwnLesson {
    id: String,
    revision: i32,
    /// The draft, or else the published content.
    content: LessonContent,
    published: bool,
    has_draft: bool,
    /// What stops publication, by path, such as `title` or `blocks[2]`.
    problems: BTreeMap<String, String>,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
struct SaveLessonRequest {
    /// The revision that was edited; 0 for a new lesson.
    #[garde(range(min = 0))]
    base_revision: i32,
    #[garde(dive)]
    content: LessonContent,
}

#[derive(Deserialize, Validate, ToSchema)]
struct PublishLessonRequest {
    /// The revision that the educator saw.
    #[garde(range(min = 0))]
    revision: i32,
}

async fn commit_and_respond(
    state: &AppState,
    mut transaction: PgTransaction<'_>,
    educator: Educator,
    id: String,
) -> ApiResult<Json<OwnLesson>> {
    let stored = lock_own_lesson(&mut transaction, educator, &id)
        .await?
        .ok_or(ApiError::NotFound)?;
    let problems = find_draft_problems(&mut transaction, &stored.content, &state.catalog).await?;
    transaction.commit().await?;
    Ok(Json(OwnLesson {
        id,
        revision: stored.revision,
        content: stored.content.0,
        published: stored.published_type.is_some(),
        has_draft: stored.has_draft,
        problems,
    }))
}

/// Lists the educator's lessons, archived ones included, the last edited first.
#[utoipa::path(get, path = "/me/lessons", tag = "lessons", responses((status = 200, body = [OwnLessonSummary])))]
async fn list_own_lessons(
    State(state): State<AppState>,
    educator: Educator,
) -> ApiResult<Json<Vec<OwnLessonSummary>>> {
    Ok(Json(list_summaries(&state.pool, educator).await?))
}

#[utoipa::path(get, path = "/me/lessons/{lessonId}", tag = "lessons", params(("lessonId" = Uuid, Path)), responses((status = 200, body = OwnLesson)))]
async fn get_own_lesson(
    State(state): State<AppState>,
    educator: Educator,
    Path(lesson_id): Path<Uuid>,
) -> ApiResult<Json<OwnLesson>> {
    let transaction = state.pool.begin().await?;
    commit_and_respond(&state, transaction, educator, lesson_id.to_string()).await
}

/// Saves a draft, and creates the lesson if the app-generated ID is new. Refuses with
/// `draft_conflict` when `baseRevision` is not the latest.
#[utoipa::path(put, path = "/me/lessons/{lessonId}", tag = "lessons", params(("lessonId" = Uuid, Path)), responses((status = 200, body = OwnLesson)))]
async fn save_own_lesson(
    State(state): State<AppState>,
    educator: Educator,
    Path(lesson_id): Path<Uuid>,
    Json(request): Json<SaveLessonRequest>,
) -> ApiResult<Json<OwnLesson>> {
    let id = lesson_id.to_string();
    let SaveLessonRequest {
        base_revision,
        content,
    } = request;
    let mut transaction = state.pool.begin().await?;
    save_draft(&mut transaction, educator, &id, base_revision, content).await?;
    commit_and_respond(&state, transaction, educator, id).await
}

/// Freezes the saved draft as the version that students get. Its problems are the field errors.
#[utoipa::path(post, path = "/me/lessons/{lessonId}/publish", tag = "lessons", params(("lessonId" = Uuid, Path)), responses((status = 200, body = OwnLesson)))]
async fn publish_own_lesson(
    State(state): State<AppState>,
    educator: Educator,
    Path(lesson_id): Path<Uuid>,
    Json(request): Json<PublishLessonRequest>,
) -> ApiResult<Json<OwnLesson>> {
    let id = lesson_id.to_string();
    let mut transaction = state.pool.begin().await?;
    publish_draft(&state, &mut transaction, educator, &id, request.revision).await?;
    commit_and_respond(&state, transaction, educator, id).await
}

/// Starts a draft from a curated lesson or quiz, or from an own lesson.
#[utoipa::path(post, path = "/lessons/{lessonId}/copies", tag = "lessons", params(("lessonId" = String, Path)), responses((status = 200, body = OwnLesson)))]
async fn copy_lesson(
    State(state): State<AppState>,
    educator: Educator,
    Path(source_id): Path<String>,
) -> ApiResult<Json<OwnLesson>> {
    let mut transaction = state.pool.begin().await?;
    let id = copy_to_draft(&state, &mut transaction, educator, &source_id).await?;
    commit_and_respond(&state, transaction, educator, id).await
}

/// Deletes a lesson that was never published. Archives any other, whose assignments and results stay.
#[utoipa::path(delete, path = "/me/lessons/{lessonId}", tag = "lessons", params(("lessonId" = Uuid, Path)), responses((status = 204)))]
async fn remove_own_lesson(
    State(state): State<AppState>,
    educator: Educator,
    Path(lesson_id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    sqlx::query_scalar!(
        "WITH deleted AS (
             DELETE FROM lessons WHERE id = $1 AND owner_id = $2 AND published_version_id IS NULL
             RETURNING id),
         archived AS (
             UPDATE lessons SET archived_at = now()
             WHERE id = $1 AND owner_id = $2 AND published_version_id IS NOT NULL RETURNING id)
         SELECT id FROM deleted UNION ALL SELECT id FROM archived",
        lesson_id.to_string(),
        educator.id,
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or(ApiError::NotFound)?;
    Ok(StatusCode::NO_CONTENT)
}

#[utoipa::path(post, path = "/me/lessons/{lessonId}/restore", tag = "lessons", params(("lessonId" = Uuid, Path)), responses((status = 204)))]
async fn restore_own_lesson(
    State(state): State<AppState>,
    educator: Educator,
    Path(lesson_id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    sqlx::query_scalar!(
        "UPDATE lessons SET archived_at = NULL WHERE id = $1 AND owner_id = $2 RETURNING id",
        lesson_id.to_string(),
        educator.id,
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or(ApiError::NotFound)?;
    Ok(StatusCode::NO_CONTENT)
}
