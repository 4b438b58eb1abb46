//! The JSON form of a video.

use serde::Serialize;
use synthesis::Category;
use utoipa::ToSchema;
use video_manifest::{VideoKind, VideoManifest};

use super::get_echo_loop_video_id;
use crate::recordings::{Credit, EchoLoopManifest};
use crate::sounds::SoundSource;

/// Every real loop is about 640 by 480 pixels.
const ECHO_LOOP_ASPECT_RATIO: f64 = 4.0 / 3.0;

/// URLs are relative to the API's base URL, and change whenever their content does.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Video {
    id: String,
    kind: VideoKind,
    source: SoundSource,
    category: Category,
    title: String,
    summary: String,
    premium: bool,
    url: String,
    /// `null` for a real loop, which is stored unchanged.
    #[schema(required)]
    poster_url: Option<String>,
    duration_sec: f64,
    /// Width divided by height.
    aspect_ratio: f64,
    sound_ids: Vec<String>,
    /// Paragraphs with `**bold**` markup. Empty for a real loop, and while the video is locked.
    transcript: Vec<String>,
    #[schema(required)]
    credit: Option<Credit>,
}

impl Video {
    pub fn from_manifest(id: &str, manifest: &VideoManifest, has_premium: bool) -> Self {
        let VideoManifest { version, metadata } = manifest;
        let is_locked = metadata.premium && !has_premium;
        Self {
            id: id.to_owned(),
            kind: metadata.kind,
            source: SoundSource::Simulated,
            category: metadata.category,
            title: metadata.title.clone(),
            summary: metadata.summary.clone(),
            premium: metadata.premium,
            url: format!("/videos/{id}/video.mp4?v={version}"),
            poster_url: Some(format!("/videos/{id}/poster.jpg?v={version}")),
            duration_sec: f64::from(metadata.duration_ms) / 1000.0,
            aspect_ratio: f64::from(metadata.width) / f64::from(metadata.height),
            sound_ids: metadata.sound_ids.clone(),
            transcript: if is_locked {
                Vec::new()
            } else {
                metadata.transcript.clone()
            },
            credit: None,
        }
    }

    pub fn from_echo_loop(loop_id: &str, manifest: &EchoLoopManifest) -> Self {
        Self {
            id: get_echo_loop_video_id(loop_id),
            kind: VideoKind::Echo,
            source: SoundSource::Real,
            category: Category::Cardiac,
            title: manifest.title.clone(),
            summary: format!(
                "{} view, without sound. It shows the condition, but is not the patient of any recording in the Library.",
                manifest.view
            ),
            premium: false,
            url: manifest.build_video_url(loop_id),
            poster_url: None,
            duration_sec: manifest.duration_sec,
            aspect_ratio: ECHO_LOOP_ASPECT_RATIO,
            sound_ids: manifest.sound_ids.clone(),
            transcript: Vec::new(),
            credit: Some(manifest.credit.clone()),
        }
    }
}
