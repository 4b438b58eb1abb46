use std::path::Path;

use anyhow::Context;
use axum::extract::Request;
use axum::http::header::{CACHE_CONTROL, CONTENT_TYPE, VARY};
use axum::http::{HeaderName, StatusCode};
use axum::response::{IntoResponse, Response};
use tower_http::services::ServeFile;

use crate::error::{ApiError, ApiResult};

/// A browser may reuse a media response for an hour, and only with the same credentials.
pub const MEDIA_HEADERS: [(HeaderName, &str); 2] = [
    (CACHE_CONTROL, "private, max-age=3600"),
    (VARY, "authorization"),
];

/// Streams the file at `path`, honoring the range and conditional headers of `request`. The caller
/// checks access first.
pub async fn serve_file(path: &Path, content_type: &str, request: Request) -> ApiResult<Response> {
    let response = ServeFile::new(path)
        .try_call(request)
        .await
        .with_context(|| format!("cannot read {}", path.display()))?;
    if response.status() == StatusCode::NOT_FOUND {
        return Err(ApiError::NotFound);
    }
    Ok((MEDIA_HEADERS, [(CONTENT_TYPE, content_type)], response).into_response())
}
