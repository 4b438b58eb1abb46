//! Signal generators and filters that know nothing of the body.

mod filter;
mod noise;
mod pulse;
mod random;
mod tone;

pub use filter::{Filter, apply_filters};
pub use noise::{Band, generate_drift, generate_flow_noise, generate_noise};
pub use pulse::Pulse;
pub use random::Random;
pub use tone::{TonePoint, generate_tone, sum_harmonics};

use crate::SAMPLE_RATE_HZ;

pub const SAMPLE_PERIOD_S: f32 = 1.0 / SAMPLE_RATE_HZ as f32;
const SHORT_TERM_WINDOW_S: f32 = 0.02;

pub fn to_amplitude(gain_db: f32) -> f32 {
    10_f32.powf(gain_db / 20.0)
}

pub fn to_sample_count(duration_s: f32) -> usize {
    (duration_s * SAMPLE_RATE_HZ as f32).round() as usize
}

pub fn to_seconds(sample_count: usize) -> f32 {
    sample_count as f32 * SAMPLE_PERIOD_S
}

pub fn interpolate(from: f32, to: f32, fraction: f32) -> f32 {
    from + (to - from) * fraction
}

/// Rises smoothly from 0 to 1 as `fraction` does, and is constant outside that range.
pub fn smoothstep(fraction: f32) -> f32 {
    let fraction = fraction.clamp(0.0, 1.0);
    fraction * fraction * (3.0 - 2.0 * fraction)
}

/// The gain at `progress` of an envelope whose attack and release are fractions of its length.
pub fn get_fade_gain(progress: f32, attack: f32, release: f32) -> f32 {
    smoothstep(progress / attack) * smoothstep((1.0 - progress) / release)
}

/// Yields the progress, from 0 to 1, of each sample in `duration_s`.
pub fn iterate_progress(duration_s: f32) -> impl Iterator<Item = f32> {
    let sample_count = to_sample_count(duration_s);
    (0..sample_count).map(move |index| index as f32 / sample_count as f32)
}

/// Adds `source` to `target` from `start_s` on, continuing at the start of `target` past its end.
pub fn add_wrapped(target: &mut [f32], start_s: f32, source: impl IntoIterator<Item = f32>) {
    let start_index = to_sample_count(start_s.rem_euclid(to_seconds(target.len())));
    let indexes = (start_index..target.len()).chain((0..target.len()).cycle());
    for (index, sample) in indexes.zip(source) {
        target[index] += sample;
    }
}

/// Adds `source` to `target` from `start_s` on, and extends `target` to hold it.
pub fn add_extending(target: &mut Vec<f32>, start_s: f32, source: &[f32], amplitude: f32) {
    let start_index = to_sample_count(start_s);
    target.resize(target.len().max(start_index + source.len()), 0.0);
    for (sum, sample) in target[start_index..].iter_mut().zip(source) {
        *sum += amplitude * sample;
    }
}

pub fn scale_samples(samples: &mut [f32], amplitude: f32) {
    samples.iter_mut().for_each(|sample| *sample *= amplitude);
}

pub fn measure_peak(samples: &[f32]) -> f32 {
    samples
        .iter()
        .fold(0.0, |peak, sample| sample.abs().max(peak))
}

/// Scales `samples` so that their loudest 20 ms have an RMS of 1.
pub fn normalize_short_term_rms(samples: &mut [f32]) {
    let window_length = to_sample_count(SHORT_TERM_WINDOW_S);
    let mut energy = 0.0;
    let mut max_energy = f32::MIN_POSITIVE;
    for (index, sample) in samples.iter().enumerate() {
        energy += sample.powi(2);
        if index >= window_length {
            energy -= samples[index - window_length].powi(2);
        }
        max_energy = max_energy.max(energy);
    }
    scale_samples(samples, (max_energy / window_length as f32).sqrt().recip());
}
