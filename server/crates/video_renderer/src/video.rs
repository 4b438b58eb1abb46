//! What the encoder needs from an echo or case video.

use video_manifest::VideoMetadata;

use crate::canvas::Canvas;

pub trait Video {
    fn get_metadata(&self) -> VideoMetadata;
    fn get_encoding(&self) -> Encoding;
    /// Mono samples at `synthesis::SAMPLE_RATE_HZ`, as long as the video.
    fn get_audio(&self) -> Vec<f32>;
    fn get_poster_time_sec(&self) -> f32;
    fn draw_frame(&self, time_sec: f32) -> Canvas;
}

pub struct Encoding {
    pub frames_per_sec: u32,
    /// x264's constant rate factor: higher is smaller and blurrier.
    pub rate_factor: u32,
}
