use std::f32::consts::TAU;

use crate::signal::{
    Random, add_extending, get_fade_gain, iterate_progress, normalize_short_term_rms,
    scale_samples, to_amplitude,
};

use super::BEAT_DEVIATION_DB;

/// A partial's rendered length and the time of its peak, relative to its duration.
const LENGTH_RATIO: f32 = 1.7;
const PEAK_RATIO: f32 = 1.0 / 3.4;
const PATIENT_OVERTONE_DEVIATION: f32 = 0.08;
const BEAT_PITCH_DEVIATION: f32 = 0.03;
const BEAT_PARTIAL_DEVIATION_DB: f32 = 1.5;
const BEAT_PHASE_DEVIATION_RAD: f32 = 0.5;

/// The partials of a sound, each as (frequency ratio, gain in dB, duration ratio).
pub type Timbre = &'static [(f32, f32, f32)];

/// Higher partials die sooner, so the sound is a broadband knock with a low tail, as in
/// recordings, and not a tone.
pub const VALVE_TIMBRE: Timbre = &[
    (1.0, 0.0, 1.0),
    (0.55, -8.0, 1.35),
    (1.7, -4.0, 0.75),
    (2.6, -9.0, 0.55),
    (4.1, -16.0, 0.4),
    (6.3, -24.0, 0.28),
];
pub const CLICK_TIMBRE: Timbre = &[
    (1.0, 0.0, 1.0),
    (1.7, -4.0, 0.8),
    (2.6, -9.0, 0.6),
    (4.1, -17.0, 0.45),
];
pub const THUD_TIMBRE: Timbre = &[(1.0, 0.0, 1.0), (1.6, -10.0, 0.9)];
pub const METAL_TIMBRE: Timbre = &[
    (1.0, 0.0, 1.0),
    (1.4, -3.0, 1.2),
    (1.85, -6.0, 0.9),
    (2.25, -11.0, 0.7),
];

struct Partial {
    frequency_hz: f32,
    amplitude: f32,
    duration_s: f32,
    phase_rad: f32,
}

/// A short heart sound. Its partials belong to the patient and vary slightly with each beat.
pub struct Transient {
    partials: Vec<Partial>,
}

impl Transient {
    /// `duration_ms` is the time until the fundamental has fallen by 20 dB.
    pub fn draw(timbre: Timbre, frequency_hz: f32, duration_ms: f32, random: &mut Random) -> Self {
        let partials =
            timbre
                .iter()
                .enumerate()
                .map(|(index, &(ratio, gain_db, duration_ratio))| {
                    let deviation = if index == 0 {
                        0.0
                    } else {
                        PATIENT_OVERTONE_DEVIATION
                    };
                    Partial {
                        frequency_hz: frequency_hz * ratio * random.draw_ratio(deviation),
                        amplitude: to_amplitude(gain_db),
                        duration_s: duration_ratio * duration_ms / 1_000.0,
                        phase_rad: random.draw_between(0.0, TAU),
                    }
                });
        Self {
            partials: partials.collect(),
        }
    }

    /// Synthesizes one beat's sound, whose loudest 20 ms have an RMS of about 1.
    pub fn synthesize(&self, random: &mut Random) -> Vec<f32> {
        let pitch_ratio = random.draw_ratio(BEAT_PITCH_DEVIATION);
        let mut samples = Vec::new();
        for partial in &self.partials {
            let length_s = LENGTH_RATIO * partial.duration_s;
            let cycle_count = partial.frequency_hz * pitch_ratio * length_s;
            let phase_rad = partial.phase_rad + random.draw_offset(BEAT_PHASE_DEVIATION_RAD);
            let wave: Vec<f32> = iterate_progress(length_s)
                .map(|progress| {
                    get_envelope(progress) * (TAU * cycle_count * progress + phase_rad).sin()
                })
                .collect();
            let variation =
                random.draw_amplitude(-BEAT_PARTIAL_DEVIATION_DB, BEAT_PARTIAL_DEVIATION_DB);
            add_extending(&mut samples, 0.0, &wave, partial.amplitude * variation);
        }
        normalize_short_term_rms(&mut samples);
        scale_samples(
            &mut samples,
            random.draw_amplitude(-BEAT_DEVIATION_DB, BEAT_DEVIATION_DB),
        );
        samples
    }
}

fn get_envelope(progress: f32) -> f32 {
    let time = progress * LENGTH_RATIO / PEAK_RATIO;
    time * time * (2.0 - 2.0 * time).exp() * get_fade_gain(progress, 0.001, 0.2)
}
