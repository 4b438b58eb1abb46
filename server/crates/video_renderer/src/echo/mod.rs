//! Simulated echocardiograms, timed by the beat schedule of their own audio.

mod cycle;
mod doppler;
mod overlay;
mod pose;
mod script;
mod sector;
mod tissue;

use std::f32::consts::PI;
use std::ops::Range;

use anyhow::{Context, Result};
use glam::Vec3;
use synthesis::{Beat, Category, Clip, RenderParameters, build_schedule, render_sound};
use video_manifest::{VideoKind, VideoMetadata};

use self::cycle::Cycle;
use self::pose::Pose;
use self::script::EchoScript;
use self::sector::{CellWeights, Sector};
use crate::canvas::{Canvas, Ink};
use crate::files::{get_scripts_directory, read_recipe};
use crate::text::Fonts;
use crate::video::{Encoding, Video};
use crate::waveform::{cut_excerpt, is_breath_phase};

const WIDTH: u32 = 960;
const HEIGHT: u32 = 720;
const FRAMES_PER_SEC: u32 = 30;
/// Even, because the swing of a heart in an effusion takes two beats.
const BEAT_COUNT: usize = 12;
/// The loop starts and ends this long before an S1, when the walls are nearly still.
const LOOP_LEAD_SEC: f32 = 0.17;

pub struct EchoVideo<'a> {
    fonts: &'a Fonts,
    script: EchoScript,
    clip: Clip,
    beats: Vec<Beat>,
    /// The part of the clip that the video shows.
    span_sec: Range<f32>,
    sector: Sector,
    scan_table: Vec<(usize, CellWeights)>,
    backdrop: Vec<f32>,
    static_layer: Canvas,
}

impl<'a> EchoVideo<'a> {
    pub fn load(video_id: &str, fonts: &'a Fonts) -> Result<Self> {
        let scripts_directory = get_scripts_directory();
        let script = EchoScript::load(
            &scripts_directory,
            &scripts_directory.join(format!("echoes/{video_id}.toml")),
        )?;
        let recipe = read_recipe(script.sound_ids.first().context("sound_ids is empty")?)?;
        let parameters = RenderParameters::default();
        let mut clip = render_sound(&recipe, &parameters)?;
        clip.annotations
            .retain(|annotation| !is_breath_phase(annotation.kind));
        let beats = build_schedule(&recipe, &parameters)?.beats;
        let last_beat = beats
            .get(BEAT_COUNT)
            .with_context(|| format!("the clip has only {} beats", beats.len()))?;
        let sector = Sector {
            depth: script.depth,
        };
        let mut static_layer = Canvas::new(WIDTH, HEIGHT, Ink::BLACK);
        overlay::draw_legend(&mut static_layer, fonts, &script, sector);
        Ok(Self {
            fonts,
            span_sec: beats[1].s1_s - LOOP_LEAD_SEC..last_beat.next_s1_s - LOOP_LEAD_SEC,
            scan_table: sector.build_scan_table(WIDTH),
            backdrop: tissue::build_backdrop(&script.backdrop, sector),
            script,
            clip,
            beats,
            sector,
            static_layer,
        })
    }

    fn get_pose(&self, clip_time_sec: f32) -> Pose<'_> {
        let beat_index = self
            .beats
            .partition_point(|beat| beat.s1_s <= clip_time_sec)
            - 1;
        let beat = self.beats[beat_index];
        let beat_time_sec = clip_time_sec - beat.s1_s;
        let cycle = Cycle {
            a2_sec: beat.a2_s - beat.s1_s,
            next_s1_sec: beat.next_s1_s - beat.s1_s,
            click_sec: self.find_onset_sec("click", beat),
            snap_sec: self.find_onset_sec("snap", beat),
        };
        Pose {
            script: &self.script,
            cycle,
            beat_time_sec,
            swing_level: ((beat_index as f32 + beat_time_sec / cycle.next_s1_sec) * PI).sin(),
            inspiration_level: beat.lung_inflation,
        }
    }

    /// The time after the beat's S1 of the annotation whose label contains `keyword`.
    fn find_onset_sec(&self, keyword: &str, beat: Beat) -> Option<f32> {
        self.clip
            .annotations
            .iter()
            .filter(|annotation| annotation.label.to_lowercase().contains(keyword))
            .map(|annotation| annotation.start_ms as f32 / 1000.0)
            .find(|onset_sec| (beat.s1_s..beat.next_s1_s).contains(onset_sec))
            .map(|onset_sec| onset_sec - beat.s1_s)
    }

    fn draw_sector(&self, canvas: &mut Canvas, pose: &Pose, frame_seed: u32) {
        let tissue = tissue::form_tissue_image(pose, self.sector, &self.backdrop, frame_seed);
        let colors = doppler::colorize_image(pose, self.sector, &tissue, frame_seed);
        let bytes = canvas.pixmap.data_mut();
        for (pixel_index, weights) in &self.scan_table {
            let color: Vec3 = weights
                .iter()
                .map(|&(cell_index, weight)| colors[cell_index] * weight)
                .sum();
            bytes[pixel_index * 4..][..3].copy_from_slice(&(color * 255.0).as_u8vec3().to_array());
        }
    }
}

impl Video for EchoVideo<'_> {
    fn get_metadata(&self) -> VideoMetadata {
        VideoMetadata {
            kind: VideoKind::Echo,
            category: Category::Cardiac,
            position: self.script.position,
            title: self.script.title.clone(),
            summary: self.script.summary.clone(),
            premium: !self.script.is_free,
            duration_ms: ((self.span_sec.end - self.span_sec.start) * 1000.0) as u32,
            width: WIDTH,
            height: HEIGHT,
            sound_ids: self.script.sound_ids.clone(),
            transcript: self.script.transcript.clone(),
        }
    }

    fn get_encoding(&self) -> Encoding {
        Encoding {
            frames_per_sec: FRAMES_PER_SEC,
            rate_factor: 27,
        }
    }

    fn get_audio(&self) -> Vec<f32> {
        cut_excerpt(&self.clip, &self.span_sec)
    }

    fn get_poster_time_sec(&self) -> f32 {
        let beat = self.beats[2];
        beat.s1_s + self.script.poster_phase * (beat.next_s1_s - beat.s1_s) - self.span_sec.start
    }

    fn draw_frame(&self, time_sec: f32) -> Canvas {
        let clip_time_sec = self.span_sec.start + time_sec;
        let pose = self.get_pose(clip_time_sec);
        let mut canvas = self.static_layer.clone();
        self.draw_sector(
            &mut canvas,
            &pose,
            1 + (time_sec * FRAMES_PER_SEC as f32).round() as u32,
        );
        self.draw_sector_marks(&mut canvas, &pose);
        self.draw_traces(&mut canvas, clip_time_sec);
        canvas
    }
}
