//! Renders the echo and case videos from their scripts and the content files.

mod canvas;
mod curves;
mod ecg;
mod echo;
mod encoder;
mod files;
mod patient_case;
mod text;
mod video;
mod waveform;

use std::path::PathBuf;

use anyhow::{Context, Result};
use clap::Parser;

use crate::echo::EchoVideo;
use crate::files::{
    get_content_directory, get_project_directory, get_scripts_directory, list_file_stems,
};
use crate::patient_case::CaseVideo;
use crate::text::Fonts;
use crate::video::Video;

#[derive(Parser)]
#[command(about)]
struct Arguments {
    /// Renders the videos whose ID starts with one of these. Default: all.
    id_prefixes: Vec<String>,
    /// Default: content/videos.
    #[arg(long)]
    output_directory: Option<PathBuf>,
    /// Writes PNG frames at these times, in seconds, instead of the videos.
    #[arg(long, value_delimiter = ',', requires = "output_directory")]
    frames: Vec<f32>,
}

fn main() -> Result<()> {
    let arguments = Arguments::parse();
    let output_directory = arguments
        .output_directory
        .unwrap_or_else(|| get_content_directory().join("videos"));
    std::fs::create_dir_all(&output_directory)?;
    let fonts = Fonts::load(&get_project_directory())?;

    for video_id in list_video_ids(&arguments.id_prefixes)? {
        let video =
            load_video(&video_id, &fonts).with_context(|| format!("cannot prepare {video_id}"))?;
        if arguments.frames.is_empty() {
            encoder::write_video(video.as_ref(), &output_directory.join(&video_id))?;
        }
        for &time_sec in &arguments.frames {
            let path = output_directory.join(format!("{video_id}-{time_sec:05.2}.png"));
            video.draw_frame(time_sec).pixmap.save_png(path)?;
        }
        println!("{video_id}");
    }
    Ok(())
}

fn list_video_ids(id_prefixes: &[String]) -> Result<Vec<String>> {
    let mut video_ids = list_file_stems(&get_scripts_directory().join("echoes"))?;
    video_ids.extend(list_file_stems(&get_scripts_directory().join("cases"))?);
    video_ids.retain(|id| {
        id_prefixes.is_empty() || id_prefixes.iter().any(|prefix| id.starts_with(prefix))
    });
    anyhow::ensure!(
        !video_ids.is_empty(),
        "no video ID starts with one of {id_prefixes:?}"
    );
    Ok(video_ids)
}

fn load_video<'a>(video_id: &str, fonts: &'a Fonts) -> Result<Box<dyn Video + 'a>> {
    Ok(match video_id.strip_prefix("case-") {
        Some(case_id) => Box::new(CaseVideo::load(case_id, fonts)?),
        None => Box::new(EchoVideo::load(video_id, fonts)?),
    })
}
