use axum::extract::{Request, State};
use axum::http::HeaderMap;
use axum::response::Response;
use utoipa_axum::routes;

use super::responses::Sound;
use super::sites::AuscultationSite;
use super::sound::Diagram;
use crate::auth::CurrentUser;
use crate::error::{ApiError, ApiResult};
use crate::http::ApiRouter;
use crate::http::etag::IfNoneMatch;
use crate::http::extract::Path;
use crate::media_access::{MediaUser, serve_file};
use crate::state::AppState;

pub fn build_router() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(list_sounds))
        .routes(routes!(list_sites))
        .routes(routes!(get_diagram_image))
        .routes(routes!(get_echo_loop_video))
        .merge(super::clip_routes::build_router())
}

/// Every sound that can be played, locked ones included, in the Library's order.
#[utoipa::path(get, path = "/sounds", tag = "sounds", responses((status = 200, body = Vec<Sound>), (status = 304)))]
async fn list_sounds(
    State(state): State<AppState>,
    _: CurrentUser,
    if_none_match: IfNoneMatch,
    headers: HeaderMap,
) -> ApiResult<Response> {
    let body = state
        .sound_listing
        .load_body(&state.pool, &state.catalog)
        .await?;
    Ok(body.to_response(&if_none_match, &headers))
}

/// The auscultation sites of both manikins.
#[utoipa::path(get, path = "/sites", tag = "sounds", responses((status = 200, body = Vec<AuscultationSite>), (status = 304)))]
async fn list_sites(
    State(state): State<AppState>,
    _: CurrentUser,
    if_none_match: IfNoneMatch,
) -> ApiResult<Response> {
    if_none_match.respond_with_json(&state.catalog.sites)
}

#[utoipa::path(
    get, path = "/diagrams/{diagram}/image.svg", tag = "sounds", security(()),
    params(("diagram" = Diagram, Path)),
    responses((status = 200, content_type = "image/svg+xml"))
)]
async fn get_diagram_image(
    State(state): State<AppState>,
    Path(diagram): Path<Diagram>,
    request: Request,
) -> ApiResult<Response> {
    serve_file(
        &diagram.get_path(&state.config.content_directory),
        "image/svg+xml",
        request,
    )
    .await
}

/// Needs no entitlement: the loops' license forbids restricting them.
#[utoipa::path(
    get, path = "/echo-loops/{loopId}/video.mp4", tag = "sounds",
    params(("loopId" = String, Path)),
    responses((status = 200, content_type = "video/mp4"), (status = 206, content_type = "video/mp4"))
)]
async fn get_echo_loop_video(
    State(state): State<AppState>,
    _: MediaUser,
    Path(loop_id): Path<String>,
    request: Request,
) -> ApiResult<Response> {
    let manifest = state
        .catalog
        .echo_loops
        .get(&loop_id)
        .ok_or(ApiError::NotFound)?;
    serve_file(
        &state.recording_storage.get_echo_loop_path(manifest),
        "video/mp4",
        request,
    )
    .await
}
