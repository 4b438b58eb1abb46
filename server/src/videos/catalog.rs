//! The manifests that `video_renderer` writes to `content/videos/`.

use std::collections::BTreeMap;
use std::path::{Path, PathBuf};

use anyhow::{Result, ensure};
use serde::{Deserialize, Serialize};
use synthesis::Category;
use utoipa::ToSchema;

use crate::content::read_toml_directory;

#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum VideoKind {
    Echo,
    Case,
}

#[derive(Debug, Deserialize)]
#[serde(deny_unknown_fields)]
pub struct VideoManifest {
    /// Changes with the content of the MP4 file.
    pub version: String,
    pub kind: VideoKind,
    pub category: Category,
    /// The order within `kind`.
    pub position: u32,
    pub title: String,
    pub summary: String,
    pub premium: bool,
    pub duration_ms: u32,
    pub width: u32,
    pub height: u32,
    pub sound_ids: Vec<String>,
    pub transcript: Vec<String>,
}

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
