use std::f32::consts::TAU;

use super::{
    Random, SAMPLE_PERIOD_S, generate_drift, iterate_progress, to_amplitude, to_sample_count,
};

const PITCH_DRIFT: f32 = 0.02;
const PITCH_DRIFT_RATE_HZ: f32 = 4.0;
/// Fast pitch variation widens each spectral line, which keeps a tone from sounding electronic.
const PITCH_JITTER: f32 = 0.015;
const PITCH_JITTER_RATE_HZ: f32 = 45.0;
const SHIMMER: f32 = 0.3;
const SHIMMER_RATE_HZ: f32 = 7.0;

pub struct TonePoint {
    pub frequency_hz: f32,
    pub gain: f32,
}

/// Generates an unsteady harmonic tone, with an RMS of about 1 where the gain is 1.
/// `get_point` maps progress, from 0 to 1, to pitch and gain. `harmonics_db` starts with the
/// fundamental.
pub fn generate_tone(
    duration_s: f32,
    harmonics_db: &[f32],
    random: &mut Random,
    get_point: impl Fn(f32) -> TonePoint,
) -> Vec<f32> {
    let amplitudes: Vec<f32> = harmonics_db.iter().copied().map(to_amplitude).collect();
    let rms = (amplitudes
        .iter()
        .map(|amplitude| amplitude.powi(2))
        .sum::<f32>()
        / 2.0)
        .sqrt();
    let [drift, jitter, shimmer] = [PITCH_DRIFT_RATE_HZ, PITCH_JITTER_RATE_HZ, SHIMMER_RATE_HZ]
        .map(|rate_hz| generate_drift(to_sample_count(duration_s), rate_hz, random));
    let mut phase = 0.0_f32;
    iterate_progress(duration_s)
        .enumerate()
        .map(|(index, progress)| {
            let point = get_point(progress);
            let pitch_ratio = 1.0 + PITCH_DRIFT * drift[index] + PITCH_JITTER * jitter[index];
            phase = (phase + point.frequency_hz * pitch_ratio * SAMPLE_PERIOD_S).fract();
            let gain = point.gain * (1.0 + SHIMMER * shimmer[index]) / rms;
            gain * sum_harmonics(TAU * phase, &amplitudes)
        })
        .collect()
}

/// Uses sin((n + 1)x) = 2 cos(x) sin(nx) - sin((n - 1)x), which needs one sine and one cosine.
pub fn sum_harmonics(angle: f32, amplitudes: &[f32]) -> f32 {
    let (mut current, cosine) = angle.sin_cos();
    let mut previous = 0.0;
    let mut sum = 0.0;
    for amplitude in amplitudes {
        sum += amplitude * current;
        (previous, current) = (current, 2.0 * cosine * current - previous);
    }
    sum
}
