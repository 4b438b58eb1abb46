//! The manifests that `video_renderer` writes to `content/videos/`.

use std::collections::BTreeMap;
use std::path::{Path, PathBuf};

use anyhow::{Result, ensure};
use video_manifest::VideoManifest;

use crate::content::read_toml_directory;

#[derive(Debug)]
pub struct VideoCatalog {
    directory: PathBuf,
    pub videos: BTreeMap<String, VideoManifest>,
}

impl VideoCatalog {
    pub fn load(content_directory: &Path) -> Result<Self> {
        let directory = content_directory.join("videos");
        let catalog = Self {
            videos: read_toml_directory(&directory)?,
            directory,
        };
        for video_id in catalog.videos.keys() {
            for path in [
                catalog.get_video_path(video_id),
                catalog.get_poster_path(video_id),
            ] {
                ensure!(
                    path.is_file(),
                    "video {video_id} has no file {}",
                    path.display()
                );
            }
        }
        Ok(catalog)
    }

    /// `video_id` must be a key of `videos`.
    pub(super) fn get_video_path(&self, video_id: &str) -> PathBuf {
        self.directory.join(format!("{video_id}.mp4"))
    }

    /// `video_id` must be a key of `videos`.
    pub(super) fn get_poster_path(&self, video_id: &str) -> PathBuf {
        self.directory.join(format!("{video_id}.jpg"))
    }
}
