//! `POST /media`: streams a file to disk, and keeps it only if every check passes.

use std::time::Duration;

use anyhow::Context;
use axum::extract::multipart::{Field, MultipartError, MultipartRejection};
use axum::extract::{DefaultBodyLimit, Multipart, State};
use axum::http::StatusCode;
use tempfile::NamedTempFile;
use tokio::io::AsyncWriteExt;
use tower_http::timeout::RequestBodyTimeoutLayer;
use utoipa::ToSchema;
use utoipa_axum::routes;
use uuid::Uuid;

use super::asset::{MediaAsset, build_media_url};
use super::file_type::detect_allowed_type;
use super::quota::insert_asset_within_quota;
use super::storage::{create_partial_file, persist_file};
use crate::auth::Educator;
use crate::error::{ApiError, ApiResult};
use crate::http::ApiRouter;
use crate::http::extract::Json;
use crate::state::AppState;

const MAX_FILE_SIZE_BYTES: usize = 100 << 20;
const MAX_MULTIPART_OVERHEAD_BYTES: usize = 64 << 10;
/// The longest pause between two chunks. The request as a whole has no deadline.
const IDLE_TIMEOUT: Duration = Duration::from_secs(60);

const FILE_TOO_LARGE: ApiError = ApiError::refused(
    StatusCode::PAYLOAD_TOO_LARGE,
    "file_too_large",
    "This file is larger than 100 MB.",
);
const UNSUPPORTED_FILE_TYPE: ApiError = ApiError::refused(
    StatusCode::UNSUPPORTED_MEDIA_TYPE,
    "unsupported_file_type",
    "This file isn't audio, an image, an MP4 video or a PDF.",
);
const UPLOAD_INTERRUPTED: ApiError = ApiError::refused(
    StatusCode::BAD_REQUEST,
    "upload_interrupted",
    "The upload stopped before the end. Try again.",
);

pub fn build_router() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(upload_media))
        .layer(DefaultBodyLimit::max(
            MAX_FILE_SIZE_BYTES + MAX_MULTIPART_OVERHEAD_BYTES,
        ))
        .layer(RequestBodyTimeoutLayer::new(IDLE_TIMEOUT))
}

/// Only describes the request in the OpenAPI document.
#[derive(ToSchema)]
pub struct UploadForm {
    #[schema(value_type = String, format = Binary)]
    pub file: Vec<u8>,
}

/// Stores audio, an image, an MP4 video or a PDF of up to 100 MB. The type comes from the bytes.
#[utoipa::path(
    post,
    path = "/media",
    tag = "media",
    request_body(content = UploadForm, content_type = "multipart/form-data"),
    responses((status = 201, body = MediaAsset))
)]
async fn upload_media(
    State(state): State<AppState>,
    educator: Educator,
    multipart: Result<Multipart, MultipartRejection>,
) -> ApiResult<(StatusCode, Json<MediaAsset>)> {
    let create_missing_file_error = || ApiError::invalid_field("file", "Choose a file.");
    let mut multipart = multipart.map_err(|_| create_missing_file_error())?;
    let field = multipart
        .next_field()
        .await
        .map_err(convert_multipart_error)?
        .filter(|field| field.name() == Some("file"))
        .ok_or_else(create_missing_file_error)?;

    let file = create_partial_file(&state.config)
        .await
        .context("cannot create the upload's file")?;
    let size_bytes = write_field(field, &file).await?;
    let path = file.path().to_owned();
    let file_type = tokio::task::spawn_blocking(move || detect_allowed_type(&path))
        .await
        .context("file type detection panicked")?
        .context("cannot read the upload's file")?
        .ok_or(UNSUPPORTED_FILE_TYPE)?;

    let id = Uuid::new_v4();
    let mut transaction = state.pool.begin().await?;
    let created_at =
        insert_asset_within_quota(&mut transaction, id, educator.id, &file_type, size_bytes)
            .await?;
    // Before the commit, so that no row lacks its file.
    persist_file(&state.config, file, educator.id, id)
        .await
        .context("cannot persist the upload's file")?;
    transaction.commit().await?;
    let asset = MediaAsset {
        id,
        owner_id: educator.id,
        mime: file_type.mime.to_owned(),
        url: build_media_url(id, file_type.extension),
        size_bytes,
        created_at,
    };
    Ok((StatusCode::CREATED, Json(asset)))
}

/// Returns the number of bytes written.
async fn write_field(mut field: Field<'_>, file: &NamedTempFile) -> ApiResult<i64> {
    const WRITE_ERROR: &str = "cannot write the upload's file";
    let mut writer = tokio::fs::File::from_std(file.reopen().context(WRITE_ERROR)?);
    let mut size_bytes = 0;
    while let Some(chunk) = field.chunk().await.map_err(convert_multipart_error)? {
        size_bytes += chunk.len();
        if size_bytes > MAX_FILE_SIZE_BYTES {
            return Err(FILE_TOO_LARGE);
        }
        writer.write_all(&chunk).await.context(WRITE_ERROR)?;
    }
    writer.flush().await.context(WRITE_ERROR)?;
    writer.sync_all().await.context(WRITE_ERROR)?;
    Ok(size_bytes as i64)
}

fn convert_multipart_error(error: MultipartError) -> ApiError {
    match error.status() {
        StatusCode::PAYLOAD_TOO_LARGE => FILE_TOO_LARGE,
        _ => UPLOAD_INTERRUPTED,
    }
}
