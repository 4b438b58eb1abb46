use biquad::{Biquad, Coefficients, DirectForm2Transposed, Q_BUTTERWORTH_F32, Type};

use super::to_sample_count;
use crate::SAMPLE_RATE_HZ;

/// Longer than the impulse response of any filter here.
const SETTLING_TIME_S: f32 = 0.25;
const MAX_NORMALIZED_FREQUENCY: f32 = 0.95;
/// Keeps filter states out of the subnormal range during silence, where arithmetic is slow.
const DENORMAL_OFFSET: f32 = 1e-12;

#[derive(Clone, Copy)]
pub struct Filter(DirectForm2Transposed<f32>);

impl Filter {
    /// 6 dB per octave.
    pub fn first_order_low_pass(cutoff_hz: f32) -> Self {
        Self::new(Type::SinglePoleLowPass, cutoff_hz, Q_BUTTERWORTH_F32)
    }

    /// 12 dB per octave.
    pub fn low_pass(cutoff_hz: f32) -> Self {
        Self::new(Type::LowPass, cutoff_hz, Q_BUTTERWORTH_F32)
    }

    /// 12 dB per octave.
    pub fn high_pass(cutoff_hz: f32) -> Self {
        Self::new(Type::HighPass, cutoff_hz, Q_BUTTERWORTH_F32)
    }

    pub fn resonance(frequency_hz: f32, gain_db: f32, q_factor: f32) -> Self {
        Self::new(Type::PeakingEQ(gain_db), frequency_hz, q_factor)
    }

    fn new(filter_type: Type<f32>, frequency_hz: f32, q_factor: f32) -> Self {
        let nyquist_hz = SAMPLE_RATE_HZ as f32 / 2.0;
        let frequency = (frequency_hz / nyquist_hz).clamp(0.0, MAX_NORMALIZED_FREQUENCY);
        let coefficients = Coefficients::from_normalized_params(filter_type, frequency, q_factor)
            .expect("frequency is clamped below Nyquist and q_factor is a positive constant");
        Self(DirectForm2Transposed::new(coefficients))
    }
}

/// Applies `filters` in series to a loop. They settle on the end of `samples` first, so that the
/// output is continuous across the loop point.
pub fn apply_filters(samples: &mut [f32], filters: &[Filter]) {
    let mut filters = filters.to_vec();
    let mut filter_sample = |sample: f32| {
        filters
            .iter_mut()
            .fold(sample, |input, filter| filter.0.run(input))
    };
    let tail_index = samples
        .len()
        .saturating_sub(to_sample_count(SETTLING_TIME_S));
    for &sample in &samples[tail_index..] {
        filter_sample(sample);
    }
    for sample in samples {
        *sample = filter_sample(*sample + DENORMAL_OFFSET);
    }
}
