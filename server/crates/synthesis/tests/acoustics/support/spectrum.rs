use std::f32::consts::PI;
use std::ops::Range;

use realfft::RealFftPlanner;
use synthesis::SAMPLE_RATE_HZ;

use super::{find_max_index, find_quantile_index, get_max, get_mean, get_median};

const FRAME_LENGTH: usize = 1_024;
const BIN_WIDTH_HZ: f32 = SAMPLE_RATE_HZ as f32 / FRAME_LENGTH as f32;

/// A power spectrum, summed over 128 ms Hann frames that overlap by three quarters.
pub struct Spectrum {
    powers: Vec<f32>,
}

impl Spectrum {
    pub fn new(samples: &[f32]) -> Self {
        let transform = RealFftPlanner::new().plan_fft_forward(FRAME_LENGTH);
        let window: Vec<f32> = (0..FRAME_LENGTH)
            .map(|index| (PI * index as f32 / FRAME_LENGTH as f32).sin().powi(2))
            .collect();
        let padded = [&[0.0; FRAME_LENGTH], samples, &[0.0; FRAME_LENGTH]].concat();
        let mut bins = transform.make_output_vec();
        let mut powers = vec![0.0; bins.len()];
        for frame in padded.windows(FRAME_LENGTH).step_by(FRAME_LENGTH / 4) {
            let mut frame: Vec<f32> = frame
                .iter()
                .zip(&window)
                .map(|(sample, gain)| sample * gain)
                .collect();
            transform.process(&mut frame, &mut bins).unwrap();
            for (power, bin) in powers.iter_mut().zip(&bins) {
                *power += bin.norm_sqr();
            }
        }
        Self { powers }
    }

    /// Drops the power outside `band_hz`.
    pub fn limit_to(mut self, band_hz: Range<f32>) -> Self {
        for (index, power) in self.powers.iter_mut().enumerate() {
            if !band_hz.contains(&to_hz(index)) {
                *power = 0.0;
            }
        }
        self
    }

    /// The frequency below which `share` of the power lies.
    pub fn get_quantile_hz(&self, share: f32) -> f32 {
        to_hz(find_quantile_index(&self.powers, share))
    }

    pub fn get_median_hz(&self) -> f32 {
        self.get_quantile_hz(0.5)
    }

    pub fn get_dominant_hz(&self) -> f32 {
        to_hz(find_max_index(&self.powers))
    }

    pub fn get_centroid_hz(&self) -> f32 {
        let moment: f32 = self
            .powers
            .iter()
            .enumerate()
            .map(|(index, power)| to_hz(index) * power)
            .sum();
        moment / self.powers.iter().sum::<f32>()
    }

    /// The mean power density within 10% of `frequency_hz`.
    pub fn get_density_db(&self, frequency_hz: f32) -> f32 {
        let [low, high] =
            [0.9, 1.1].map(|ratio| (ratio * frequency_hz / BIN_WIDTH_HZ).round() as usize);
        10.0 * get_mean(self.powers[low..=high].iter().copied()).log10()
    }

    /// Finds the peaks within 13 dB of the highest that stand 10 dB above the median of the
    /// 150 Hz on each side.
    pub fn find_tones_hz(&self) -> Vec<f32> {
        let min_power = 0.05 * get_max(self.powers.iter().copied());
        let get_neighbors = |index: usize, radius: usize| {
            self.powers
                .iter()
                .copied()
                .take(index + radius + 1)
                .skip(index.saturating_sub(radius))
        };
        let is_tone = |&index: &usize| {
            let power = self.powers[index];
            power >= min_power
                && power >= get_max(get_neighbors(index, 6))
                && power >= 10.0 * get_median(get_neighbors(index, 19))
        };
        (0..self.powers.len()).filter(is_tone).map(to_hz).collect()
    }
}

fn to_hz(bin_index: usize) -> f32 {
    bin_index as f32 * BIN_WIDTH_HZ
}
