use std::f32::consts::PI;

use serde::Deserialize;

use super::Context;
use super::maneuver_response::{ManeuverResponse, Response};
use super::radiation::Radiation;
use crate::AnnotationKind;
use crate::lungs::CrackleSize;
use crate::schedule::CycleTime;
use crate::signal::{
    Band, Random, add_extending, generate_noise, get_fade_gain, iterate_progress,
    normalize_short_term_rms,
};
use crate::track::{Label, Track};

const RUB_BAND: Band = Band::new(150.0, 900.0);
const RUB_GAIN_DB: f32 = -8.0;
const RUB_BEAT_DEVIATION_DB: f32 = 2.5;

/// One phase of a pericardial friction rub.
#[derive(Clone, Debug, Deserialize)]
#[serde(deny_unknown_fields)]
pub struct Rub {
    start: CycleTime,
    end: CycleTime,
    #[serde(default)]
    gain_db: f32,
}

/// Crackles of mediastinal air, in time with the heartbeat.
#[derive(Clone, Debug, Deserialize)]
#[serde(deny_unknown_fields)]
pub struct Crunch {
    start: CycleTime,
    end: CycleTime,
    event_count: [usize; 2],
    /// The level of the crackles' peaks.
    gain_db: f32,
}

impl Rub {
    pub fn get_response(&self) -> Response {
        ManeuverResponse::PericardialRub.with_inspiration_gain(None)
    }

    pub fn render(&self, track: &mut Track, context: &Context, random: &mut Random) {
        let patient = context.patient;
        let base_level_dbfs =
            context.get_level_dbfs(Radiation::Pericardium, RUB_GAIN_DB + self.gain_db);
        for beat in &patient.schedule.beats {
            let Some(span_s) = self.start.find_span_s(self.end, beat) else {
                continue;
            };
            let band = RUB_BAND.transpose(patient.pitch_ratio);
            let samples = synthesize_scratch(span_s.end - span_s.start, band, random);
            let level_dbfs =
                base_level_dbfs + self.get_response().get_gain_db(beat, patient.maneuver);
            let variation_db = random.draw_offset(RUB_BEAT_DEVIATION_DB);
            track.add_samples(span_s.start, &samples, level_dbfs + variation_db);
            track.annotate(Label(AnnotationKind::Rub, "Rub"), span_s, level_dbfs);
        }
    }
}

impl Crunch {
    pub fn render(&self, track: &mut Track, context: &Context, random: &mut Random) {
        let level_dbfs = context.get_level_dbfs(Radiation::Pericardium, self.gain_db);
        for beat in &context.patient.schedule.beats {
            let Some(span_s) = self.start.find_span_s(self.end, beat) else {
                continue;
            };
            let mut samples = Vec::new();
            for _ in 0..random.draw_count(self.event_count) {
                let pulse = CrackleSize::Medium.draw_pulse(context.patient.pitch_ratio, random);
                let start_s = random.draw_between(0.0, span_s.end - span_s.start);
                pulse.add_to(&mut samples, start_s, random.draw_amplitude(-9.0, 2.0));
            }
            let label = Label(AnnotationKind::Crackles, "Crunch");
            track.add_event(label, span_s.start, &samples, level_dbfs);
        }
    }
}

/// Surfaces that stick and slip: noise gated into irregular grains of 3 to 10 ms.
fn synthesize_scratch(duration_s: f32, band: Band, random: &mut Random) -> Vec<f32> {
    let mut gate = Vec::new();
    let mut time_s = 0.0;
    while time_s < duration_s {
        let grain: Vec<f32> = iterate_progress(random.draw_between(0.003, 0.01))
            .map(|progress| (PI * progress).sin())
            .collect();
        let swell = 0.3 + 0.7 * get_fade_gain(time_s / duration_s, 0.25, 0.35);
        add_extending(
            &mut gate,
            time_s,
            &grain,
            swell * random.draw_amplitude(-8.0, 0.0),
        );
        time_s += random.draw_between(0.004, 0.014);
    }
    let noise = generate_noise(gate.len(), &band.create_filters(), random);
    let mut samples: Vec<f32> = noise
        .iter()
        .zip(gate)
        .map(|(noise, gain)| noise * gain)
        .collect();
    normalize_short_term_rms(&mut samples);
    samples
}
