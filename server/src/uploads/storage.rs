//! Uploads on disk: one directory for each owner, and one for the files that are still arriving.

use std::io::{self, ErrorKind};
use std::path::PathBuf;

use tempfile::NamedTempFile;
use tokio::fs;
use uuid::Uuid;

use crate::config::Config;

fn get_uploads_directory(config: &Config) -> PathBuf {
    config.media_directory.join("uploads")
}

fn get_owner_directory(config: &Config, owner_id: Uuid) -> PathBuf {
    get_uploads_directory(config).join(owner_id.to_string())
}

pub(super) fn get_partial_directory(config: &Config) -> PathBuf {
    get_uploads_directory(config).join("partial")
}

pub(super) fn get_file_path(config: &Config, owner_id: Uuid, id: Uuid) -> PathBuf {
    get_owner_directory(config, owner_id).join(id.to_string())
}

/// The file is deleted on drop, unless it is passed to `persist_file`.
pub(super) async fn create_partial_file(config: &Config) -> io::Result<NamedTempFile> {
    let directory = get_partial_directory(config);
    fs::create_dir_all(&directory).await?;
    NamedTempFile::new_in(directory)
}

pub(super) async fn persist_file(
    config: &Config,
    file: NamedTempFile,
    owner_id: Uuid,
    id: Uuid,
) -> io::Result<()> {
    fs::create_dir_all(get_owner_directory(config, owner_id)).await?;
    file.persist(get_file_path(config, owner_id, id))?;
    Ok(())
}

pub async fn erase_owner_files(config: &Config, owner_id: Uuid) -> io::Result<()> {
    ignore_not_found(fs::remove_dir_all(get_owner_directory(config, owner_id)).await)
}

pub(super) fn ignore_not_found(result: io::Result<()>) -> io::Result<()> {
    match result {
        Err(error) if error.kind() == ErrorKind::NotFound => Ok(()),
        other => other,
    }
}
