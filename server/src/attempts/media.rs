//! The media of an assessment in progress, under URLs that identify no sound or file.

use std::sync::Arc;

use axum::extract::{Request, State};
use axum::http::HeaderMap;
use axum::response::Response;
use sqlx::PgPool;
use utoipa_axum::routes;
use uuid::Uuid;

use super::assessment::choose_clip_variant;
use crate::auth::sessions::diagnose_missing_row;
use crate::batcher::BatchInput;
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

/// Finds the lesson version of an attempt that is in progress and belongs to a live session's user.
pub struct OpenAttemptLookup {
    session_id: Uuid,
    attempt_id: Uuid,
}

impl BatchInput for OpenAttemptLookup {
    type Output = Option<Uuid>;

    async fn run_batch(pool: &PgPool, lookups: &[Self]) -> anyhow::Result<Vec<Option<Uuid>>> {
        let (session_ids, attempt_ids): (Vec<Uuid>, Vec<Uuid>) = lookups
            .iter()
            .map(|lookup| (lookup.session_id, lookup.attempt_id))
            .unzip();
        let version_ids = sqlx::query_scalar!(
            "SELECT (SELECT lesson_version_id FROM attempts
                     WHERE id = attempt_id AND status = 'in_progress'
                       AND user_id = (SELECT user_id FROM live_sessions WHERE id = session_id))
             FROM unnest($1::uuid[], $2::uuid[]) WITH ORDINALITY AS lookup (session_id, attempt_id)
             ORDER BY ordinality",
            &session_ids,
            &attempt_ids,
        )
        .fetch_all(pool)
        .await?;
        Ok(version_ids)
    }
}

/// Loads the assessment of an attempt that the session's user has in progress.
async fn load_open_assessment(
    state: &AppState,
    session_id: Uuid,
    attempt_id: Uuid,
) -> ApiResult<Arc<LessonVersion>> {
    let lookup = OpenAttemptLookup {
        session_id,
        attempt_id,
    };
    let Some(version_id) = state.open_attempt_lookups.run_input(lookup).await? else {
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
