//! The record of an upload.

use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::PgExecutor;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::lessons::content::MediaReference;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MediaAsset {
    pub id: Uuid,
    pub owner_id: Uuid,
    pub mime: String,
    pub url: String,
    pub size_bytes: i64,
    pub created_at: DateTime<Utc>,
}

/// iOS players need the extension. The original file name is not kept: it could answer a question.
pub fn build_media_url(id: Uuid, extension: &str) -> String {
    format!("/media/{id}.{extension}")
}

/// Returns a reference to each of `ids` that `owner_id` uploaded.
pub async fn list_own_references(
    executor: impl PgExecutor<'_>,
    owner_id: Uuid,
    ids: &[Uuid],
) -> sqlx::Result<Vec<MediaReference>> {
    sqlx::query!(
        "SELECT id, mime, extension FROM media_assets WHERE owner_id = $1 AND id = ANY($2)",
        owner_id,
        ids,
    )
    .map(|row| MediaReference {
        id: row.id,
        url: build_media_url(row.id, &row.extension),
        mime: row.mime,
    })
    .fetch_all(executor)
    .await
}
