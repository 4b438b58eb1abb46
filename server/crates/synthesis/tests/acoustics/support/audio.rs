use std::f32::consts::TAU;
use std::ops::{Range, RangeInclusive};

use synthesis::{SAMPLE_RATE_HZ, Schedule};

use super::spectrum::Spectrum;
use super::{find_max_index, find_quantile_index, get_max, get_mean};

const SAMPLES_PER_MS: usize = SAMPLE_RATE_HZ as usize / 1_000;

pub struct Audio {
    pub samples: Vec<f32>,
}

impl Audio {
    pub fn new(samples: Vec<f32>) -> Self {
        Self { samples }
    }

    pub fn get_duration_s(&self) -> f32 {
        self.samples.len() as f32 / SAMPLE_RATE_HZ as f32
    }

    /// Treats the audio as a loop, so `span_s` may reach past either end.
    pub fn slice(&self, span_s: Range<f32>) -> Self {
        let [start, end] = [span_s.start, span_s.end]
            .map(|time_s| (time_s * SAMPLE_RATE_HZ as f32).round() as isize);
        let length = self.samples.len() as isize;
        Self::new(
            (start..end)
                .map(|index| self.samples[index.rem_euclid(length) as usize])
                .collect(),
        )
    }

    /// Joins `spans_s`, to measure one phase of the cycle over all cycles.
    pub fn join(&self, spans_s: impl IntoIterator<Item = Range<f32>>) -> Self {
        Self::new(
            spans_s
                .into_iter()
                .flat_map(|span_s| self.slice(span_s).samples)
                .collect(),
        )
    }

    pub fn split_beats(&self, schedule: &Schedule) -> Vec<Self> {
        schedule
            .beats
            .iter()
            .map(|beat| self.slice(beat.s1_s..beat.next_s1_s))
            .collect()
    }

    pub fn measure_peak(&self) -> f32 {
        get_max(self.samples.iter().map(|sample| sample.abs()))
    }

    pub fn measure_rms_db(&self) -> f32 {
        10.0 * get_mean(self.samples.iter().map(|sample| sample * sample)).log10()
    }

    /// Returns the RMS in dB of a window of `window_ms` that starts at each millisecond.
    pub fn measure_envelope_db(&self, window_ms: usize) -> Vec<f32> {
        let powers: Vec<f32> = self
            .samples
            .chunks_exact(SAMPLES_PER_MS)
            .map(|chunk| {
                chunk.iter().map(|sample| sample * sample).sum::<f32>() / SAMPLES_PER_MS as f32
            })
            .collect();
        let windows = powers.windows(window_ms);
        windows
            .map(|window| 10.0 * (window.iter().sum::<f32>() / window_ms as f32).log10())
            .collect()
    }

    /// The level of a transient: the RMS of its loudest 20 ms.
    pub fn measure_level_db(&self) -> f32 {
        get_max(self.measure_envelope_db(20))
    }

    /// From the first to the last sample within 20 dB of the peak.
    pub fn measure_span_ms(&self) -> Range<f32> {
        let threshold = 0.1 * self.measure_peak();
        let is_sounding = |sample: &f32| sample.abs() > threshold;
        let first_index = self.samples.iter().position(is_sounding).unwrap();
        to_ms(first_index)..to_ms(self.samples.iter().rposition(is_sounding).unwrap())
    }

    /// The time in which the cumulative energy rises from `shares.start` to `shares.end`.
    pub fn measure_energy_duration_ms(&self, shares: Range<f32>) -> f32 {
        let energies: Vec<f32> = self.samples.iter().map(|sample| sample * sample).collect();
        to_ms(
            find_quantile_index(&energies, shares.end)
                - find_quantile_index(&energies, shares.start),
        )
    }

    /// Finds the runs of samples above `threshold_dbfs` that `min_gap_ms` of quiet separate.
    pub fn find_events_s(&self, threshold_dbfs: f32, min_gap_ms: f32) -> Vec<Range<f32>> {
        let threshold = 10_f32.powf(threshold_dbfs / 20.0);
        let mut events: Vec<Range<f32>> = Vec::new();
        for (index, _) in self
            .samples
            .iter()
            .enumerate()
            .filter(|(_, sample)| sample.abs() > threshold)
        {
            let time_s = to_ms(index) / 1_000.0;
            match events.last_mut() {
                Some(event) if time_s - event.end < min_gap_ms / 1_000.0 => event.end = time_s,
                _ => events.push(time_s..time_s),
            }
        }
        events
    }

    /// Divides each of `spans_s` into `bin_count` equal bins, and returns the RMS in dB of each
    /// bin over all spans.
    pub fn measure_mean_envelope_db(&self, spans_s: &[Range<f32>], bin_count: usize) -> Vec<f32> {
        (0..bin_count)
            .map(|bin_index| {
                let bins_s = spans_s.iter().map(|span_s| {
                    let bin_s = (span_s.end - span_s.start) / bin_count as f32;
                    let start_s = span_s.start + bin_index as f32 * bin_s;
                    start_s..start_s + bin_s
                });
                self.join(bins_s).measure_rms_db()
            })
            .collect()
    }

    /// Returns the rate per minute, among `rates`, at which the loudness repeats most strongly.
    pub fn measure_repetition_rate(&self, rates: RangeInclusive<f32>) -> f32 {
        let chunks = self.samples.chunks_exact(10 * SAMPLES_PER_MS);
        let envelope: Vec<f32> = chunks
            .map(|chunk| chunk.iter().map(|sample| sample.abs()).sum())
            .collect();
        let duration_min = self.get_duration_s() / 60.0;
        let min_count = (rates.start() * duration_min).ceil() as usize;
        let strengths: Vec<f32> = (min_count..=(rates.end() * duration_min) as usize)
            .map(|cycle_count| {
                let step_rad = TAU * cycle_count as f32 / envelope.len() as f32;
                let correlate = |wave: fn(f32) -> f32| -> f32 {
                    envelope
                        .iter()
                        .enumerate()
                        .map(|(index, level)| level * wave(step_rad * index as f32))
                        .sum()
                };
                correlate(f32::sin).hypot(correlate(f32::cos))
            })
            .collect();
        (min_count + find_max_index(&strengths)) as f32 / duration_min
    }

    pub fn measure_spectrum(&self) -> Spectrum {
        Spectrum::new(&self.samples)
    }
}

fn to_ms(sample_count: usize) -> f32 {
    sample_count as f32 / SAMPLES_PER_MS as f32
}
