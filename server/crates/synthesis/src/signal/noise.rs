use serde::Deserialize;

use super::{Filter, Random, apply_filters, interpolate, scale_samples, smoothstep, to_seconds};

/// The upper band edge of slow flow, relative to that of peak flow.
const SLOW_FLOW_EDGE_RATIO: f32 = 0.7;

/// A frequency band, written `[low, high]` in a recipe.
#[derive(Clone, Copy, Debug, Deserialize)]
#[serde(from = "[f32; 2]")]
pub struct Band {
    pub low_hz: f32,
    pub high_hz: f32,
}

impl From<[f32; 2]> for Band {
    fn from([low_hz, high_hz]: [f32; 2]) -> Self {
        Self::new(low_hz, high_hz)
    }
}

impl Band {
    pub const fn new(low_hz: f32, high_hz: f32) -> Self {
        Self { low_hz, high_hz }
    }

    pub fn transpose(self, pitch_ratio: f32) -> Self {
        Self::new(self.low_hz * pitch_ratio, self.high_hz * pitch_ratio)
    }

    /// Returns the frequency at `fraction` of the band, on a logarithmic scale.
    pub fn get_frequency_hz(self, fraction: f32) -> f32 {
        self.low_hz * (self.high_hz / self.low_hz).powf(fraction)
    }

    pub fn draw_frequency_hz(self, random: &mut Random) -> f32 {
        self.get_frequency_hz(random.draw_between(0.0, 1.0))
    }

    /// 24 dB per octave below the band. Above it the slope starts at 18 and steepens, as tissue
    /// absorbs more of each octave.
    pub fn create_filters(self) -> [Filter; 5] {
        [
            Filter::high_pass(self.low_hz),
            Filter::high_pass(self.low_hz * 0.7),
            Filter::low_pass(self.high_hz),
            Filter::first_order_low_pass(self.high_hz),
            Filter::low_pass(self.high_hz * 2.0),
        ]
    }
}

/// Generates a loop of filtered noise with an RMS of 1.
pub fn generate_noise(sample_count: usize, filters: &[Filter], random: &mut Random) -> Vec<f32> {
    let mut samples: Vec<f32> = (0..sample_count).map(|_| random.draw_offset(1.0)).collect();
    apply_filters(&mut samples, filters);
    let energy: f32 = samples.iter().map(|sample| sample * sample).sum();
    scale_samples(&mut samples, (energy / sample_count as f32).sqrt().recip());
    samples
}

/// Generates turbulence whose RMS follows `envelope`. It fills `band` where the envelope is 1 and
/// loses its highest frequencies as the flow slows.
pub fn generate_flow_noise(
    envelope: &[f32],
    band: Band,
    extra_filters: &[Filter],
    random: &mut Random,
) -> Vec<f32> {
    let slow_band = Band::new(band.low_hz, band.high_hz * SLOW_FLOW_EDGE_RATIO);
    let [fast_noise, slow_noise] = [band, slow_band].map(|band| {
        let filters = [&band.create_filters(), extra_filters].concat();
        generate_noise(envelope.len(), &filters, random)
    });
    let noises = fast_noise.iter().zip(slow_noise);
    envelope
        .iter()
        .zip(noises)
        .map(|(gain, (fast, slow))| {
            let fast_share = gain.clamp(0.0, 1.0);
            gain * (fast_share.sqrt() * fast + (1.0 - fast_share).sqrt() * slow)
        })
        .collect()
}

/// Generates a smooth random loop between -1 and 1 that fluctuates at about `rate_hz`.
pub fn generate_drift(sample_count: usize, rate_hz: f32, random: &mut Random) -> Vec<f32> {
    let knot_count = (2.0 * rate_hz * to_seconds(sample_count)) as usize + 2;
    let mut knots: Vec<f32> = (0..knot_count).map(|_| random.draw_offset(1.0)).collect();
    knots.push(knots[0]);
    let knots_per_sample = knot_count as f32 / sample_count as f32;
    (0..sample_count)
        .map(|index| {
            let position = index as f32 * knots_per_sample;
            let knot_index = (position as usize).min(knot_count - 1);
            let fraction = smoothstep(position - knot_index as f32);
            interpolate(knots[knot_index], knots[knot_index + 1], fraction)
        })
        .collect()
}
