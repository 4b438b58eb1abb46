//! Verifies, trims, levels and stores each recording and echo loop of the catalog.

use std::fmt;
use std::path::{Path, PathBuf};

use anyhow::{Context, Result, bail};
use futures_util::future::join_all;
use futures_util::{FutureExt, StreamExt, stream};
use indicatif::ProgressBar;
use sqlx::PgPool;
use synthesis::{Clip, SAMPLE_RATE_HZ};

use super::annotations::{crop_annotations, parse_annotations};
use super::manifest::{ClipManifest, ECHO_DATASET_ID, EchoLoopManifest, Recording, SourceFile};
use super::queries::insert_imported_version;
use super::signal::{decode_wav, normalize_together};
use super::source_files::SourceFiles;
use super::storage::RecordingStorage;
use crate::sounds::queries::upsert_sounds;
use crate::sounds::{Catalog, CatalogSound, EncodedClip};
use crate::videos::queries::insert_echo_loop;

/// Increase it whenever the same manifest would be stored differently.
pub const IMPORTER_VERSION: u32 = 1;

const CONCURRENT_IMPORT_COUNT: usize = 4;

#[derive(Debug, Default, PartialEq, Eq)]
pub struct ImportReport {
    pub imported_count: usize,
    /// Items whose files an earlier run had stored.
    pub unchanged_count: usize,
    /// One message for each item that failed, naming its files.
    pub failures: Vec<String>,
}

impl fmt::Display for ImportReport {
    fn fmt(&self, formatter: &mut fmt::Formatter) -> fmt::Result {
        let Self {
            imported_count,
            unchanged_count,
            failures,
        } = self;
        let failed_count = failures.len();
        write!(
            formatter,
            "{imported_count} imported, {unchanged_count} unchanged, {failed_count} failed"
        )
    }
}

enum Outcome {
    Imported,
    Unchanged,
}

pub struct Importer {
    pool: PgPool,
    storage: RecordingStorage,
    source_files: SourceFiles,
}

impl Importer {
    pub fn new(
        pool: PgPool,
        media_directory: &Path,
        recordings_directory: Option<PathBuf>,
    ) -> Result<Self> {
        Ok(Self {
            pool,
            storage: RecordingStorage::new(media_directory),
            source_files: SourceFiles::new(recordings_directory)?,
        })
    }

    /// Each item appears in the Library as soon as it is stored, and a failure stops no other.
    pub async fn import_all(&self, catalog: &Catalog, progress: &ProgressBar) -> ImportReport {
        let mut imports = Vec::new();
        for sound in catalog.sounds.values() {
            if let Some(recording) = sound.get_recording() {
                let import = self.import_recording(sound, recording);
                imports.push(
                    import
                        .map(|result| result.context(sound.id.clone()))
                        .boxed(),
                );
            }
        }
        for (id, manifest) in &catalog.echo_loops {
            let import = self.import_echo_loop(id, manifest);
            imports.push(import.map(|result| result.context(id.clone())).boxed());
        }

        progress.set_length(imports.len() as u64);
        let mut results = stream::iter(imports)
            .buffered(CONCURRENT_IMPORT_COUNT)
            .boxed();
        let mut report = ImportReport::default();
        while let Some(result) = results.next().await {
            match result {
                Ok(Outcome::Imported) => report.imported_count += 1,
                Ok(Outcome::Unchanged) => report.unchanged_count += 1,
                Err(error) => report.failures.push(format!("{error:#}")),
            }
            progress.inc(1);
        }
        progress.finish_and_clear();
        report
    }

    async fn import_recording(
        &self,
        sound: &CatalogSound,
        recording: &Recording,
    ) -> Result<Outcome> {
        let mut clip_indexes = 0..recording.manifest.clips.len();
        let outcome = if clip_indexes.all(|index| self.storage.has_clip(sound, index)) {
            Outcome::Unchanged
        } else {
            for (index, clip) in self.build_clips(recording).await?.iter().enumerate() {
                self.storage.write_clip(sound, index, clip).await?;
            }
            Outcome::Imported
        };
        let mut transaction = self.pool.begin().await?;
        upsert_sounds(&mut *transaction, &[sound]).await?;
        insert_imported_version(&mut *transaction, &sound.version).await?;
        transaction.commit().await?;
        Ok(outcome)
    }

    async fn import_echo_loop(
        &self,
        loop_id: &str,
        manifest: &EchoLoopManifest,
    ) -> Result<Outcome> {
        let path = self.storage.get_echo_loop_path(manifest);
        let outcome = if path.exists() {
            Outcome::Unchanged
        } else {
            let bytes = self
                .source_files
                .fetch_verified(ECHO_DATASET_ID, &manifest.file, &manifest.url)
                .await?;
            self.storage.write_atomically(&path, &bytes).await?;
            Outcome::Imported
        };
        let mut transaction = self.pool.begin().await?;
        insert_echo_loop(&mut *transaction, loop_id).await?;
        insert_imported_version(&mut *transaction, manifest.get_version()).await?;
        transaction.commit().await?;
        Ok(outcome)
    }

    async fn build_clips(&self, recording: &Recording) -> Result<Vec<EncodedClip>> {
        let builds = recording
            .manifest
            .clips
            .iter()
            .map(|clip| self.build_clip(recording, clip));
        let (mut clips, mut failures) = (Vec::new(), Vec::new());
        for result in join_all(builds).await {
            match result {
                Ok(clip) => clips.push(clip),
                Err(error) => failures.push(format!("{error:#}")),
            }
        }
        if !failures.is_empty() {
            bail!(failures.join("; "));
        }
        tokio::task::spawn_blocking(move || {
            normalize_together(&mut clips)?;
            Ok(clips.into_iter().map(EncodedClip::encode).collect())
        })
        .await?
    }

    async fn build_clip(&self, recording: &Recording, clip: &ClipManifest) -> Result<Clip> {
        let wav = self.fetch_file(recording, &clip.audio).await?;
        let mut annotations = Vec::new();
        if let Some(file) = &clip.annotations {
            let bytes = self.fetch_file(recording, file).await?;
            annotations = parse_annotations(&file.path, &bytes, recording.manifest.holosystolic)?;
        }

        let (start_sec, end_sec) = (clip.start_sec, clip.end_sec);
        let crossfade_ms = recording.dataset.crossfade_ms;
        let task = tokio::task::spawn_blocking(move || {
            decode_wav(wav)?
                .cut_loop(start_sec, end_sec, crossfade_ms)?
                .upsample_loop(SAMPLE_RATE_HZ)
        });
        Ok(Clip {
            samples: task
                .await?
                .with_context(|| format!("cannot convert {}", clip.audio.path))?,
            sample_rate_hz: SAMPLE_RATE_HZ,
            annotations: crop_annotations(annotations, start_sec, end_sec),
        })
    }

    async fn fetch_file(&self, recording: &Recording, file: &SourceFile) -> Result<Vec<u8>> {
        let url = recording.dataset.base_url.join(&file.path)?;
        self.source_files
            .fetch_verified(&recording.manifest.dataset_id, file, &url)
            .await
    }
}
