//! What the encoder needs from an echo or case video.

use serde::Serialize;
use synthesis::Category;

use crate::canvas::Canvas;

pub trait Video {
    fn get_manifest(&self) -> Manifest;
    fn get_encoding(&self) -> Encoding;
    /// Mono samples at `synthesis::SAMPLE_RATE_HZ`, as long as the video.
    fn get_audio(&self) -> Vec<f32>;
    fn get_poster_time_sec(&self) -> f32;
    fn draw_frame(&self, time_sec: f32) -> Canvas;
}

/// The content of `content/videos/<id>.toml`, which the server reads.
#[derive(Serialize)]
pub struct Manifest {
    pub kind: &'static str,
    pub category: Category,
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

pub struct Encoding {
    pub frames_per_sec: u32,
    /// x264's constant rate factor: higher is smaller and blurrier.
    pub rate_factor: u32,
}
