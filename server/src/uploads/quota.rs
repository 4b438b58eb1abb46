//! The limit on each educator's uploads.

use axum::http::StatusCode;
use chrono::{DateTime, Utc};
use sqlx::PgTransaction;
use uuid::Uuid;

use super::file_type::FileType;
use crate::error::{ApiError, ApiResult};

const QUOTA_BYTES: i64 = 5 << 30;
const QUOTA_EXCEEDED: ApiError = ApiError::refused(
    StatusCode::CONFLICT,
    "quota_exceeded",
    "This file would take your uploads past 5 GB.",
);

/// Inserts the asset's row, and returns its creation time.
pub(super) async fn insert_asset_within_quota(
    transaction: &mut PgTransaction<'_>,
    id: Uuid,
    owner_id: Uuid,
    file_type: &FileType,
    size_bytes: i64,
) -> ApiResult<DateTime<Utc>> {
    // The lock serializes one owner's concurrent uploads, and an account deletion during an upload.
    sqlx::query_scalar!(
        "SELECT id FROM users WHERE id = $1 AND deleted_at IS NULL FOR NO KEY UPDATE",
        owner_id,
    )
    .fetch_optional(&mut **transaction)
    .await?
    .ok_or(ApiError::Unauthorized)?;
    let created_at = sqlx::query_scalar!(
        "INSERT INTO media_assets (id, owner_id, mime, extension, size_bytes)
         SELECT $1, $2, $3, $4, $5::bigint
         WHERE (SELECT coalesce(sum(size_bytes), 0) FROM media_assets WHERE owner_id = $2)
               + $5::bigint <= $6::bigint
         RETURNING created_at",
        id,
        owner_id,
        file_type.mime,
        file_type.extension,
        size_bytes,
        QUOTA_BYTES,
    )
    .fetch_optional(&mut **transaction)
    .await?
    .ok_or(QUOTA_EXCEEDED)?;
    Ok(created_at)
}
