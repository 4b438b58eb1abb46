//! Erases the files that nothing needs any more.

use std::io;
use std::time::Duration;

use tokio::fs::{self, DirEntry};

use super::storage::{get_file_path, get_partial_directory, ignore_not_found};
use crate::config::Config;
use crate::state::AppState;

/// Long enough for an upload that is only in a device's unsaved lesson.
const UNUSED_RETENTION_DAYS: i32 = 30;
/// Far above the idle timeout, within which an upload in progress writes to its file.
const PARTIAL_RETENTION: Duration = Duration::from_secs(3600);

/// Frees the quota of uploads that no draft or published version has used for a long time.
pub async fn erase_unused_uploads(state: &AppState) -> anyhow::Result<()> {
    // Commits last, so that an interrupted run leaves no file without its row.
    let mut transaction = state.pool.begin().await?;
    // A locked row is being added to a lesson.
    let assets = sqlx::query!(
        "DELETE FROM media_assets WHERE id IN (
             SELECT id FROM media_assets
             WHERE last_used_at < now() - make_interval(days => $1)
               AND NOT EXISTS (SELECT FROM lesson_media WHERE media_id = media_assets.id)
             FOR UPDATE SKIP LOCKED)
         RETURNING id, owner_id",
        UNUSED_RETENTION_DAYS,
    )
    .fetch_all(&mut *transaction)
    .await?;
    for asset in assets {
        let path = get_file_path(&state.config, asset.owner_id, asset.id);
        if let Err(error) = ignore_not_found(fs::remove_file(path).await) {
            tracing::warn!(%error, media_id = %asset.id, "cannot erase an unused upload");
        }
    }
    Ok(transaction.commit().await?)
}

/// Erases the partial files that a killed server left.
pub async fn erase_abandoned_files(config: &Config) -> io::Result<()> {
    let mut entries = match fs::read_dir(get_partial_directory(config)).await {
        Ok(entries) => entries,
        Err(error) => return ignore_not_found(Err(error)),
    };
    while let Some(entry) = entries.next_entry().await? {
        // The upload can end, or another instance can erase the file, at any time.
        ignore_not_found(erase_if_abandoned(&entry).await)?;
    }
    Ok(())
}

async fn erase_if_abandoned(entry: &DirEntry) -> io::Result<()> {
    let modified_at = entry.metadata().await?.modified()?;
    if modified_at
        .elapsed()
        .is_ok_and(|age| age > PARTIAL_RETENTION)
    {
        fs::remove_file(entry.path()).await?;
    }
    Ok(())
}
