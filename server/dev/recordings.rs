//! Imports the real recordings while the server runs.

use std::path::PathBuf;

use bellside_server::recordings::Importer;
use bellside_server::state::AppState;
use indicatif::ProgressBar;

pub fn spawn_import(state: AppState, recordings_directory: PathBuf) -> anyhow::Result<()> {
    let importer = Importer::new(
        state.pool.clone(),
        &state.config.media_directory,
        Some(recordings_directory),
    )?;
    tokio::spawn(async move {
        tracing::info!("importing real recordings in the background");
        let report = importer
            .import_all(&state.catalog, &ProgressBar::hidden())
            .await;
        tracing::info!("real recordings: {report}");
        if let Some(failure) = report.failures.first() {
            tracing::warn!("{failure} (`bellside-server import-recordings` lists every failure)");
        }
    });
    Ok(())
}
