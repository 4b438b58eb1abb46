//! The imported files, under `<MEDIA_DIRECTORY>/recordings/`.

use std::io;
use std::path::{Path, PathBuf};

use tokio::fs;
use uuid::Uuid;

use super::manifest::EchoLoopManifest;
use crate::sounds::{CatalogSound, EncodedClip};

/// A file's name includes its content's version, so a stored file never changes.
#[derive(Clone)]
pub struct RecordingStorage {
    directory: PathBuf,
}

impl RecordingStorage {
    pub fn new(media_directory: &Path) -> Self {
        Self {
            directory: media_directory.join("recordings"),
        }
    }

    pub async fn read_clip(&self, sound: &CatalogSound, index: usize) -> io::Result<EncodedClip> {
        let [wav_path, waveform_path] = self.get_clip_paths(sound, index);
        Ok(EncodedClip {
            wav: fs::read(wav_path).await?.into(),
            waveform_json: fs::read(waveform_path).await?.into(),
        })
    }

    pub(super) async fn write_clip(
        &self,
        sound: &CatalogSound,
        index: usize,
        clip: &EncodedClip,
    ) -> io::Result<()> {
        let [wav_path, waveform_path] = self.get_clip_paths(sound, index);
        self.write_atomically(&wav_path, &clip.wav).await?;
        self.write_atomically(&waveform_path, &clip.waveform_json)
            .await
    }

    pub(super) fn has_clip(&self, sound: &CatalogSound, index: usize) -> bool {
        self.get_clip_paths(sound, index)
            .iter()
            .all(|path| path.exists())
    }

    pub fn get_echo_loop_path(&self, echo_loop: &EchoLoopManifest) -> PathBuf {
        self.directory
            .join(format!("{}.mp4", echo_loop.get_version()))
    }

    /// Leaves no partial file at `path` if the import is interrupted.
    pub(super) async fn write_atomically(&self, path: &Path, bytes: &[u8]) -> io::Result<()> {
        let temporary_path = self.directory.join(format!("{}.tmp", Uuid::new_v4()));
        fs::create_dir_all(&self.directory).await?;
        fs::write(&temporary_path, bytes).await?;
        fs::rename(temporary_path, path).await
    }

    fn get_clip_paths(&self, sound: &CatalogSound, index: usize) -> [PathBuf; 2] {
        ["wav", "json"].map(|extension| {
            self.directory.join(format!(
                "{}-{}-{index}.{extension}",
                sound.id, sound.version
            ))
        })
    }
}
