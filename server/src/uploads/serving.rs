//! `GET /media/{fileName}`: sends an upload to those who may see it.

use axum::extract::{Request, State};
use axum::http::HeaderValue;
use axum::http::header::{CONTENT_DISPOSITION, CONTENT_SECURITY_POLICY};
use axum::response::Response;
use utoipa_axum::routes;
use uuid::Uuid;

use super::storage::get_file_path;
use crate::entitlement::require_premium;
use crate::error::{ApiError, ApiResult};
use crate::http::ApiRouter;
use crate::http::extract::Path;
use crate::media_access::{MediaUser, serve_file};
use crate::state::AppState;

/// Gives a file that is opened as a page an opaque origin and no script.
const UPLOAD_POLICY: &str = "sandbox; default-src 'none'; style-src 'unsafe-inline'";
/// Types that can hold script. A browser saves them instead of opening them; `<img>` is unaffected.
const ATTACHMENT_EXTENSIONS: [&str; 2] = ["pdf", "svg"];

pub fn build_router() -> ApiRouter {
    ApiRouter::new().routes(routes!(get_upload))
}

/// Open to the uploader, to the owner of a lesson that uses the file, and to students who can open
/// a lesson that was published with it.
#[utoipa::path(
    get,
    path = "/media/{fileName}",
    tag = "media",
    params(("fileName" = String, Path, description = "The asset's ID and extension")),
    responses((status = 200, content_type = "application/octet-stream"))
)]
async fn get_upload(
    State(state): State<AppState>,
    MediaUser(user): MediaUser,
    Path(file_name): Path<String>,
    request: Request,
) -> ApiResult<Response> {
    let (id, extension) = file_name.split_once('.').ok_or(ApiError::NotFound)?;
    let id: Uuid = id.parse().map_err(|_| ApiError::NotFound)?;
    let access = sqlx::query!(
        r#"SELECT owner_id = $3 OR EXISTS (
                      SELECT FROM lesson_media JOIN lessons ON lessons.id = lesson_id
                      WHERE media_id = $1 AND lessons.owner_id = $3) AS "is_author!",
                  EXISTS (
                      SELECT FROM lesson_media
                      WHERE media_id = $1 AND published
                        AND lesson_id IN (SELECT id FROM visible_lesson_ids($3))) AS "is_assigned!"
           FROM media_assets WHERE id = $1 AND extension = $2"#,
        id,
        extension,
        user.id,
    )
    .fetch_optional(&state.pool)
    .await?
    .filter(|access| access.is_author || access.is_assigned)
    .ok_or(ApiError::NotFound)?;
    if !access.is_author {
        require_premium(&state.pool, user.id).await?;
    }
    serve_upload(&state, id, request).await
}

/// The caller checks access first.
pub async fn serve_upload(state: &AppState, id: Uuid, request: Request) -> ApiResult<Response> {
    let asset = sqlx::query!(
        "SELECT owner_id, mime, extension FROM media_assets WHERE id = $1",
        id
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or(ApiError::NotFound)?;
    let path = get_file_path(&state.config, asset.owner_id, id);
    let mut response = serve_file(&path, &asset.mime, request).await?;
    let headers = response.headers_mut();
    headers.insert(
        CONTENT_SECURITY_POLICY,
        HeaderValue::from_static(UPLOAD_POLICY),
    );
    if ATTACHMENT_EXTENSIONS.contains(&asset.extension.as_str()) {
        headers.insert(CONTENT_DISPOSITION, HeaderValue::from_static("attachment"));
    }
    Ok(response)
}
