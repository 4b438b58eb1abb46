//! Uploads on disk: one directory for each owner, one file for each asset.

use std::io::{self, ErrorKind};
use std::path::PathBuf;

use tempfile::NamedTempFile;
use tokio::fs;
use uuid::Uuid;

use crate::config::Config;
use crate::state::AppState;

/// Long enough for an upload that so far is only in a device's unsaved lesson.
const UNUSED_RETENTION_DAYS: i32 = 30;

fn get_owner_directory(config: &Config, owner_id: Uuid) -> PathBuf {
    config
        .media_directory
        .join("uploads")
        .join(owner_id.to_string())
}

pub fn get_file_path(config: &Config, owner_id: Uuid, id: Uuid) -> PathBuf {
    get_owner_directory(config, owner_id).join(id.to_string())
}

/// Creates the asset's file, which is deleted on drop unless the caller keeps it.
pub async fn create_file(config: &Config, owner_id: Uuid, id: Uuid) -> io::Result<NamedTempFile> {
    let directory = get_owner_directory(config, owner_id);
    fs::create_dir_all(&directory).await?;
    tempfile::Builder::new()
        .prefix(&id.to_string())
        .rand_bytes(0)
        .tempfile_in(directory)
}

pub async fn erase_owner_files(config: &Config, owner_id: Uuid) -> io::Result<()> {
    ignore_not_found(fs::remove_dir_all(get_owner_directory(config, owner_id)).await)
}

/// Frees the quota held by old uploads that no draft or version uses.
pub async fn erase_unused_uploads(state: &AppState, owner_id: Uuid) -> anyhow::Result<()> {
    let ids = sqlx::query_scalar!(
        "DELETE FROM media_assets
         WHERE owner_id = $1 AND created_at < now() - make_interval(days => $2)
           AND NOT EXISTS (SELECT FROM lesson_media WHERE media_id = media_assets.id)
         RETURNING id",
        owner_id,
        UNUSED_RETENTION_DAYS,
    )
    .fetch_all(&state.pool)
    .await?;
    for id in ids {
        ignore_not_found(fs::remove_file(get_file_path(&state.config, owner_id, id)).await)?;
    }
    Ok(())
}

fn ignore_not_found(result: io::Result<()>) -> io::Result<()> {
    match result {
        Err(error) if error.kind() == ErrorKind::NotFound => Ok(()),
        other => other,
    }
}
