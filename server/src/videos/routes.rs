use axum::extract::{Request, State};
use axum::response::Response;
use utoipa_axum::routes;
use video_manifest::VideoManifest;

use super::responses::Video;
use crate::auth::CurrentUser;
use crate::entitlement::{has_premium, require_premium};
use crate::error::{ApiError, ApiResult};
use crate::http::ApiRouter;
use crate::http::etag::IfNoneMatch;
use crate::http::extract::Path;
use crate::media_access::{MediaUser, serve_file};
use crate::recordings::queries::list_imported_versions;
use crate::state::AppState;

pub fn build_router() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(list_videos))
        .routes(routes!(get_video_file))
        .routes(routes!(get_video_poster))
}

/// Every video, locked ones included: simulated echoes, cases, then the imported real loops.
#[utoipa::path(get, path = "/videos", tag = "videos", responses((status = 200, body = Vec<Video>), (status = 304)))]
async fn list_videos(
    State(state): State<AppState>,
    user: CurrentUser,
    if_none_match: IfNoneMatch,
) -> ApiResult<Response> {
    let has_premium = has_premium(&state.pool, user.id).await?;
    let imported_versions = list_imported_versions(&state.pool).await?;
    let mut manifests: Vec<_> = state.video_catalog.videos.iter().collect();
    manifests.sort_by_key(|(_, manifest)| (manifest.metadata.kind, manifest.metadata.position));
    let rendered_videos = manifests
        .into_iter()
        .map(|(id, manifest)| Video::from_manifest(id, manifest, has_premium));
    let echo_loops = state
        .catalog
        .echo_loops
        .iter()
        .filter(|(_, manifest)| imported_versions.contains(manifest.get_version()))
        .map(|(loop_id, manifest)| Video::from_echo_loop(loop_id, manifest));
    if_none_match.respond_with_json(&rendered_videos.chain(echo_loops).collect::<Vec<_>>())
}

#[utoipa::path(
    get, path = "/videos/{videoId}/video.mp4", tag = "videos",
    params(("videoId" = String, Path)),
    responses((status = 200, content_type = "video/mp4"), (status = 206, content_type = "video/mp4"))
)]
async fn get_video_file(
    State(state): State<AppState>,
    MediaUser(user): MediaUser,
    Path(video_id): Path<String>,
    request: Request,
) -> ApiResult<Response> {
    if find_video(&state, &video_id)?.metadata.premium {
        require_premium(&state.pool, user.id).await?;
    }
    serve_file(
        &state.video_catalog.get_video_path(&video_id),
        "video/mp4",
        request,
    )
    .await
}

/// Needs no entitlement, so that a locked video has a picture in lists.
#[utoipa::path(
    get, path = "/videos/{videoId}/poster.jpg", tag = "videos",
    params(("videoId" = String, Path)),
    responses((status = 200, content_type = "image/jpeg"))
)]
async fn get_video_poster(
    State(state): State<AppState>,
    _: MediaUser,
    Path(video_id): Path<String>,
    request: Request,
) -> ApiResult<Response> {
    find_video(&state, &video_id)?;
    serve_file(
        &state.video_catalog.get_poster_path(&video_id),
        "image/jpeg",
        request,
    )
    .await
}

fn find_video<'a>(state: &'a AppState, video_id: &str) -> ApiResult<&'a VideoManifest> {
    state
        .video_catalog
        .videos
        .get(video_id)
        .ok_or(ApiError::NotFound)
}
