//! The content of `content/videos/<id>.toml`, which `video_renderer` writes and the server reads.

use serde::{Deserialize, Serialize};
use synthesis::Category;
use utoipa::ToSchema;

#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum VideoKind {
    Echo,
    Case,
}

#[derive(Debug, Serialize, Deserialize)]
#[serde(deny_unknown_fields)]
pub struct VideoManifest {
    /// Changes with the content of the MP4 file.
    pub version: String,
    #[serde(flatten)]
    pub metadata: VideoMetadata,
}

/// The part of a manifest that is known before the video is encoded.
#[derive(Debug, Serialize, Deserialize)]
pub struct VideoMetadata {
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
