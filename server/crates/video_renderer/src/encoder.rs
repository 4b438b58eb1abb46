//! Writes a video's MP4, poster and metadata, through the ffmpeg on PATH.

use std::io::Write;
use std::path::Path;
use std::process::{Command, Stdio};

use anyhow::{Context, Result, ensure};
use sha2::{Digest, Sha256};
use synthesis::{SAMPLE_RATE_HZ, encode_wav};
use video_manifest::{VideoManifest, VideoMetadata};

use crate::canvas::Canvas;
use crate::video::{Encoding, Video};

const KEYFRAME_INTERVAL_SEC: u32 = 10;
const VIDEO_OPTIONS: &str = "-vf scale=out_color_matrix=bt709:flags=fast_bilinear,format=yuv420p -colorspace bt709 \
    -color_primaries bt709 -color_trc bt709 -c:v libx264 -preset veryfast -threads 1 -movflags +faststart";
const AUDIO_OPTIONS: &str = "-c:a aac -ar 16000 -b:a 28k";
const POSTER_OPTIONS: &str = "-vf scale=640:-2 -q:v 6 -update 1";

/// Writes `output_stem` with the extensions `mp4`, `jpg` and `toml`.
pub fn write_video(video: &dyn Video, output_stem: &Path) -> Result<()> {
    let metadata = video.get_metadata();
    let Encoding {
        frames_per_sec,
        rate_factor,
    } = video.get_encoding();
    let mut audio_file = tempfile::NamedTempFile::new()?;
    audio_file.write_all(&encode_wav(&video.get_audio(), SAMPLE_RATE_HZ))?;

    let mut command = build_command(&metadata, frames_per_sec);
    command
        .arg("-i")
        .arg(audio_file.path())
        .args(VIDEO_OPTIONS.split_whitespace())
        .args(AUDIO_OPTIONS.split_whitespace())
        .args([
            "-crf",
            &rate_factor.to_string(),
            "-g",
            &(KEYFRAME_INTERVAL_SEC * frames_per_sec).to_string(),
        ])
        .arg(output_stem.with_extension("mp4"));
    let frame_count = (metadata.duration_ms * frames_per_sec + 500) / 1000;
    pipe_frames(
        command,
        (0..frame_count).map(|index| video.draw_frame(index as f32 / frames_per_sec as f32)),
    )?;

    let mut command = build_command(&metadata, 1);
    command
        .args(POSTER_OPTIONS.split_whitespace())
        .arg(output_stem.with_extension("jpg"));
    pipe_frames(command, [video.draw_frame(video.get_poster_time_sec())])?;

    let checksum = Sha256::digest(std::fs::read(output_stem.with_extension("mp4"))?);
    let manifest = VideoManifest {
        version: format!("{checksum:.12x}"),
        metadata,
    };
    let manifest_text = format!(
        "# Written by video_renderer.\n{}",
        toml::to_string_pretty(&manifest)?
    );
    Ok(std::fs::write(
        output_stem.with_extension("toml"),
        manifest_text,
    )?)
}

fn build_command(metadata: &VideoMetadata, frames_per_sec: u32) -> Command {
    let VideoMetadata { width, height, .. } = metadata;
    let options = format!(
        "-v error -y -filter_threads 1 -f rawvideo -pix_fmt rgba -s {width}x{height} -r {frames_per_sec} -i -"
    );
    let mut command = Command::new("ffmpeg");
    command
        .args(options.split_whitespace())
        .stdin(Stdio::piped());
    command
}

fn pipe_frames(mut command: Command, frames: impl IntoIterator<Item = Canvas>) -> Result<()> {
    let mut process = command
        .spawn()
        .context("cannot start ffmpeg; it must be on PATH")?;
    let mut input = process.stdin.take().context("ffmpeg has no stdin pipe")?;
    for frame in frames {
        input.write_all(frame.pixmap.data())?;
    }
    drop(input);
    let status = process.wait()?;
    ensure!(status.success(), "ffmpeg failed with {status}");
    Ok(())
}
