//! Case videos: the presentation, an examination on the manikin, and the teaching point.

mod manikin;
mod monitor;
mod script;
mod slides;
mod timeline;

use std::f32::consts::PI;

use anyhow::Result;
use glam::Vec2;
use synthesis::{Category, SAMPLE_RATE_HZ};
use video_manifest::{VideoKind, VideoMetadata};

use self::manikin::{Framing, PANEL_WIDTH, RESTING_POSITION, draw_stethoscope, get_palette};
use self::script::{CaseInputs, CaseStudy};
use self::slides::{WAVEFORM_AREA, draw_slides, find_key_stop};
use self::timeline::{Stop, TRAVEL_SEC, Timeline};
use crate::canvas::{Canvas, Ink};
use crate::curves::ease_between;
use crate::text::Fonts;
use crate::video::{Encoding, Video};
use crate::waveform::{WaveformView, cut_excerpt, find_page, measure_peak};

const WIDTH: u32 = 1280;
const HEIGHT: u32 = 720;
const COLUMN_LEFT: f32 = 492.0;
const COLUMN_WIDTH: f32 = 760.0;
const NOTE_CENTER: Vec2 = Vec2::new(PANEL_WIDTH as f32 / 2.0, 686.0);
const CROSSFADE_SEC: f32 = 0.2;
/// Keeps the noise floor of a silent site from filling the waveform.
const MIN_FULL_SCALE: f32 = 0.12;
const BEATS_PER_PAGE: f32 = 2.5;
const BREATHS_PER_PAGE: f32 = 2.2;

pub struct CaseVideo<'a> {
    fonts: &'a Fonts,
    study: CaseStudy,
    timeline: Timeline,
    slides: Vec<Canvas>,
}

impl<'a> CaseVideo<'a> {
    pub fn load(case_id: &str, fonts: &'a Fonts) -> Result<Self> {
        let inputs = CaseInputs::load(case_id)?;
        let timeline = Timeline::build(&inputs)?;
        let slides = draw_slides(fonts, &inputs.study, &timeline.stops)?;
        Ok(Self {
            fonts,
            study: inputs.study,
            timeline,
            slides,
        })
    }

    /// Draws the stop's live waveform and returns its loudness at `time_sec`, from 0 to 1.
    fn draw_waveform(&self, canvas: &mut Canvas, stop: &Stop, time_sec: f32) -> f32 {
        let vitals = &self.study.patient.vitals;
        let span_sec = &stop.audible_span_sec;
        let duration_min = (span_sec.end - span_sec.start) / 60.0;
        let page_count = match stop.category {
            Category::Cardiac | Category::Bruit => {
                duration_min * f32::from(vitals.heart_rate) / BEATS_PER_PAGE
            }
            Category::Pulmonary => duration_min * f32::from(vitals.resp_rate) / BREATHS_PER_PAGE,
            Category::Bowel => 1.0,
        };
        // Stops of one category share a scale, so that a quiet site looks quiet.
        let comparable_stops = self
            .timeline
            .stops
            .iter()
            .filter(|other| other.category == stop.category);
        let full_scale = comparable_stops
            .map(|other| measure_peak(&other.clip, &other.audible_span_sec))
            .fold(MIN_FULL_SCALE, f32::max);
        let clip_time_sec = stop.to_clip_time_sec(time_sec);
        let waveform = WaveformView {
            fonts: self.fonts,
            clip: &stop.clip,
            window_sec: find_page(span_sec, (page_count.round() as u32).max(1), clip_time_sec),
            area: WAVEFORM_AREA,
            full_scale,
            label_size: 28.0,
            background: get_palette(stop.category).solid,
        };
        waveform.draw(canvas, clip_time_sec);
        if !span_sec.contains(&clip_time_sec) {
            return 0.0;
        }
        (measure_peak(&stop.clip, &(clip_time_sec - 0.1..clip_time_sec)) / full_scale).min(1.0)
    }

    fn build_transcript(&self) -> Vec<String> {
        let patient = &self.study.patient;
        let vitals = &patient.vitals;
        let mut paragraphs = vec![
            patient.presentation.clone(),
            format!(
                "Heart rate {}{}, blood pressure {}/{}, {} breaths a minute, oxygen saturation {}%, temperature {:.1} °C.",
                vitals.heart_rate,
                if vitals.irregular {
                    " and irregular"
                } else {
                    ""
                },
                vitals.systolic,
                vitals.diastolic,
                vitals.resp_rate,
                vitals.oxygen_saturation,
                vitals.temperature,
            ),
        ];
        paragraphs.extend(self.timeline.stops.iter().map(|stop| {
            format!(
                "**{}.** {}. {}",
                stop.site_name, stop.technique, stop.caption
            )
        }));
        paragraphs.push(format!(
            "**{}.** {}",
            patient.diagnosis, patient.teaching_point
        ));
        paragraphs
    }
}

impl Video for CaseVideo<'_> {
    fn get_metadata(&self) -> VideoMetadata {
        VideoMetadata {
            kind: VideoKind::Case,
            category: find_key_stop(&self.timeline.stops).category,
            position: self.study.position,
            title: self.study.title.clone(),
            summary: self.study.patient.presentation.clone(),
            premium: true,
            duration_ms: (self.timeline.duration_sec * 1000.0) as u32,
            width: WIDTH,
            height: HEIGHT,
            sound_ids: self
                .study
                .patient
                .findings
                .iter()
                .map(|finding| finding.sound_id.clone())
                .collect(),
            transcript: self.build_transcript(),
        }
    }

    fn get_encoding(&self) -> Encoding {
        Encoding {
            frames_per_sec: 20,
            rate_factor: 30,
        }
    }

    fn get_audio(&self) -> Vec<f32> {
        let to_index = |time_sec: f32| (time_sec * SAMPLE_RATE_HZ as f32) as usize;
        let mut samples = vec![0.0; to_index(self.timeline.duration_sec)];
        for stop in &self.timeline.stops {
            let excerpt = cut_excerpt(&stop.clip, &stop.audible_span_sec);
            samples[to_index(stop.start_sec + TRAVEL_SEC)..][..excerpt.len()]
                .copy_from_slice(&excerpt);
        }
        samples
    }

    /// The presentation's last moment: the poster must not give the finding away.
    fn get_poster_time_sec(&self) -> f32 {
        self.timeline.stops[0].start_sec - 0.1
    }

    fn draw_frame(&self, time_sec: f32) -> Canvas {
        let stops = &self.timeline.stops;
        let slide_starts_sec: Vec<f32> = [0.0]
            .into_iter()
            .chain(stops.iter().map(|stop| stop.start_sec))
            .chain([self.timeline.teaching_point_start_sec])
            .collect();
        let slide_index = slide_starts_sec.partition_point(|&start_sec| start_sec <= time_sec) - 1;
        let elapsed_sec = time_sec - slide_starts_sec[slide_index];
        let get_stop = |slide_index: usize| {
            slide_index
                .checked_sub(1)
                .and_then(|stop_index| stops.get(stop_index))
        };
        let previous_slide_index = slide_index.saturating_sub(1);

        let mut canvas = self.slides[slide_index].clone();
        let loudness = get_stop(slide_index)
            .map_or(0.0, |stop| self.draw_waveform(&mut canvas, stop, time_sec));
        if elapsed_sec < CROSSFADE_SEC {
            canvas.draw_canvas(
                &self.slides[previous_slide_index],
                1.0 - elapsed_sec / CROSSFADE_SEC,
            );
        }
        monitor::draw_ecg_sweep(
            &mut canvas,
            &self.timeline.beats,
            time_sec,
            self.study.patient.vitals.irregular,
        );

        let [origin, destination] = [previous_slide_index, slide_index]
            .map(|index| get_stop(index).map_or(RESTING_POSITION, Framing::locate_stop));
        let progress = ease_between(0.0, TRAVEL_SEC, elapsed_sec);
        let halo =
            get_stop(slide_index).map_or(Ink::BRAND, |stop| get_palette(stop.category).solid);
        draw_stethoscope(
            &mut canvas,
            origin.lerp(destination, progress),
            (progress * PI).sin(),
            loudness,
            halo,
        );
        let note = if self.study.patient.pediatric {
            "Shown on an adult manikin"
        } else {
            "Simulated patient"
        };
        self.fonts.semibold(26.0, Ink::TEXT_SECONDARY).draw_pill(
            &mut canvas,
            note,
            NOTE_CENTER,
            Ink::WHITE,
        );
        canvas
    }
}
