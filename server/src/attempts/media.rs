//! The media of an assessment in progress, under URLs that identify no sound or file.

use std::sync::Arc;

use axum::extract::{Request, State};
use axum::http::HeaderMap;
use axum::response::Response;
use utoipa_axum::routes;
use uuid::Uuid;

use super::assessment::choose_clip_variant;
use super::queries::find_open_version_id;
use crate::auth::sessions::diagnose_missing_row;
use crate::error::{ApiError, ApiResult};
use crate::http::ApiRouter;
use crate::http::extract::Path;
use crate::lessons::LessonVersion;
use crate::media_access::UncheckedMediaSessionId;
use crate::state::AppState;
use crate::uploads::serving::serve_upload;

pub fn build_router() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(get_attempt_audio))
        .routes(routes!(get_attempt_upload))
}

/// Loads the assessment of an attempt that the session's user has in progress.
async fn load_open_assessment(
    state: &AppState,
    session_id: Uuid,
    attempt_id: Uuid,
) -> ApiResult<Arc<LessonVersion>> {
    let Some(version_id) = find_open_version_id(&state.pool, session_id, attempt_id).await? else {
        return Err(diagnose_missing_row(&state.pool, session_id).await);
    };
    let version = state
        .lesson_versions
        .load_version(&state.pool, version_id)
        .await?;
    if !version.is_assessment() {
        return Err(ApiError::NotFound);
    }
    Ok(version)
}

/// Serves a library sound of an assessment in progress.
#[utoipa::path(
    get,
    path = "/attempts/{attemptId}/blocks/{blockIndex}/clips/{clipIndex}/audio.wav",
    tag = "media",
    params(("attemptId" = Uuid, Path), ("blockIndex" = usize, Path), ("clipIndex" = usize, Path)),
    responses((status = 200, content_type = "audio/wav"))
)]
async fn get_attempt_audio(
    State(state): State<AppState>,
    UncheckedMediaSessionId(session_id): UncheckedMediaSessionId,
    Path((attempt_id, block_index, clip_index)): Path<(Uuid, usize, usize)>,
    headers: HeaderMap,
) -> ApiResult<Response> {
    let version = load_open_assessment(&state, session_id, attempt_id).await?;
    let block = version.content.blocks.get(block_index);
    let clip = block
        .and_then(|block| block.iter_clips().nth(clip_index))
        .ok_or(ApiError::NotFound)?;
    let variant = choose_clip_variant(clip, attempt_id, block_index, &state.catalog);
    Ok(state
        .clips
        .load_clip(&variant)
        .await?
        .to_audio_response(&headers))
}

/// Serves an educator's upload in an assessment in progress.
#[utoipa::path(
    get,
    path = "/attempts/{attemptId}/blocks/{blockIndex}/upload/{fileName}",
    tag = "media",
    params(
        ("attemptId" = Uuid, Path),
        ("blockIndex" = usize, Path),
        ("fileName" = String, Path, description = "Ignored. It gives players the file's extension"),
    ),
    responses((status = 200, content_type = "application/octet-stream"))
)]
async fn get_attempt_upload(
    State(state): State<AppState>,
    UncheckedMediaSessionId(session_id): UncheckedMediaSessionId,
    Path((attempt_id, block_index, _file_name)): Path<(Uuid, usize, String)>,
    request: Request,
) -> ApiResult<Response> {
    let version = load_open_assessment(&state, session_id, attempt_id).await?;
    let block = version.content.blocks.get(block_index);
    let media = block
        .and_then(|block| block.media.as_ref())
        .ok_or(ApiError::NotFound)?;
    serve_upload(&state, media.id, request).await
}
