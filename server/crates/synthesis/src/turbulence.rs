//! The noise of disturbed blood flow, which murmurs and bruits share.

use std::f32::consts::TAU;
use std::ops::Range;

use serde::Deserialize;

use crate::schedule::{Beat, CycleTime};
use crate::signal::{
    Band, Filter, Random, TonePoint, add_wrapped, generate_drift, generate_flow_noise,
    generate_tone, get_fade_gain, iterate_progress, smoothstep, to_amplitude, to_seconds,
};

const RAMP_S: f32 = 0.008;
const DECRESCENDO_ATTACK_S: f32 = 0.02;
/// Below 1, a diamond's sides bulge as those of recorded ejection murmurs do.
const DIAMOND_EXPONENT: f32 = 0.8;
const MUSICAL_HARMONICS_DB: [f32; 3] = [0.0, -12.0, -22.0];
const MUSICAL_NOISE_GAIN_DB: f32 = -12.0;

/// When in the cardiac cycle the flow sounds, and how its loudness changes.
#[derive(Clone, Copy, Debug, Deserialize)]
#[serde(tag = "shape", rename_all = "snake_case", deny_unknown_fields)]
pub enum Envelope {
    Diamond {
        start: CycleTime,
        end: CycleTime,
        peak_percent: f32,
    },
    Plateau {
        start: CycleTime,
        end: CycleTime,
    },
    Decrescendo {
        start: CycleTime,
        end: CycleTime,
        floor_db: f32,
    },
    Crescendo {
        start: CycleTime,
        end: CycleTime,
        floor_db: f32,
    },
    Continuous {
        peak: CycleTime,
        floor_db: f32,
    },
}

impl Envelope {
    /// Returns when the flow sounds in `beat`, if it does. `shift_percent` moves a start that is
    /// a percentage of systole.
    pub fn find_span_s(self, beat: &Beat, shift_percent: f32) -> Option<Range<f32>> {
        match self {
            Self::Continuous { .. } => Some(beat.s1_s..beat.next_s1_s),
            Self::Diamond { start, end, .. }
            | Self::Plateau { start, end }
            | Self::Decrescendo { start, end, .. }
            | Self::Crescendo { start, end, .. } => {
                start.shift_in_systole(shift_percent).find_span_s(end, beat)
            }
        }
    }

    /// Adds the envelope of one beat, which peaks at `gain_db`, to the clip-long `curve`.
    pub fn add_to(self, curve: &mut [f32], beat: &Beat, span_s: &Range<f32>, gain_db: f32) {
        // The release follows the span, so that adjacent spans cross-fade without a gap.
        let duration_s = span_s.end - span_s.start + RAMP_S;
        let ramp = RAMP_S / duration_s;
        let amplitude = to_amplitude(gain_db);
        let gains = iterate_progress(duration_s).map(|progress| {
            let shape = self.get_gain(beat, progress, duration_s);
            amplitude * shape * get_fade_gain(progress, ramp, ramp)
        });
        add_wrapped(curve, span_s.start, gains);
    }

    fn get_gain(self, beat: &Beat, progress: f32, duration_s: f32) -> f32 {
        match self {
            Self::Diamond { peak_percent, .. } => {
                let peak = peak_percent / 100.0;
                (progress / peak)
                    .min((1.0 - progress) / (1.0 - peak))
                    .powf(DIAMOND_EXPONENT)
            }
            Self::Plateau { .. } => 1.0,
            Self::Decrescendo { floor_db, .. } => {
                let attack = DECRESCENDO_ATTACK_S / duration_s;
                to_amplitude(floor_db * progress) * smoothstep(progress / attack)
            }
            Self::Crescendo { floor_db, .. } => to_amplitude(floor_db * (1.0 - progress)),
            Self::Continuous { peak, floor_db } => {
                let peak_progress = (peak.get_time_s(beat) - beat.s1_s) / duration_s;
                to_amplitude(floor_db * (0.5 - 0.5 * (TAU * (progress - peak_progress)).cos()))
            }
        }
    }
}

#[derive(Clone, Copy, Debug, PartialEq, Deserialize)]
#[serde(rename_all = "snake_case")]
pub enum Quality {
    Blowing,
    Harsh,
    Flow,
    Rumbling,
    /// A buzz at the center of the band.
    Musical,
}

impl Quality {
    /// Generates a loop whose RMS follows `curve`.
    pub fn synthesize(self, curve: &[f32], band: Band, random: &mut Random) -> Vec<f32> {
        // Recorded murmurs have most of their power in the lower half of their band.
        let tilt = Filter::first_order_low_pass(band.get_frequency_hz(0.4));
        let noise = generate_flow_noise(curve, band, &[tilt], random);
        match self {
            Self::Blowing | Self::Flow => noise,
            Self::Harsh => modulate_amplitude(noise, 0.6, 45.0, random),
            Self::Rumbling => modulate_amplitude(noise, 0.6, 20.0, random),
            Self::Musical => add_buzz(noise, curve, band.get_frequency_hz(0.5), random),
        }
    }
}

fn modulate_amplitude(noise: Vec<f32>, depth: f32, rate_hz: f32, random: &mut Random) -> Vec<f32> {
    let drift = generate_drift(noise.len(), rate_hz, random);
    noise
        .iter()
        .zip(drift)
        .map(|(sample, drift)| sample * (1.0 + depth * drift))
        .collect()
}

fn add_buzz(noise: Vec<f32>, curve: &[f32], frequency_hz: f32, random: &mut Random) -> Vec<f32> {
    let tone = generate_tone(
        to_seconds(curve.len()),
        &MUSICAL_HARMONICS_DB,
        random,
        |progress| {
            let gain = curve[(progress * (curve.len() - 1) as f32) as usize];
            // The pitch rises and falls with the flow.
            TonePoint {
                frequency_hz: frequency_hz * (0.9 + 0.14 * gain.min(1.0)),
                gain,
            }
        },
    );
    let noise_amplitude = to_amplitude(MUSICAL_NOISE_GAIN_DB);
    tone.iter()
        .zip(noise)
        .map(|(tone, noise)| tone + noise_amplitude * noise)
        .collect()
}
