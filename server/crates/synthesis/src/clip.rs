use std::io::Cursor;

use hound::{SampleFormat, WavSpec, WavWriter};

use crate::Annotation;
use crate::signal::measure_peak;

/// Mono audio that loops without a discontinuity.
#[derive(Clone, Debug, PartialEq)]
pub struct Clip {
    /// Amplitudes from -1 to 1.
    pub samples: Vec<f32>,
    pub sample_rate_hz: u32,
    /// The sounds that are audible at the rendered site, ordered by start time.
    pub annotations: Vec<Annotation>,
}

impl Clip {
    pub fn get_duration_ms(&self) -> u32 {
        (self.samples.len() as u64 * 1_000 / u64::from(self.sample_rate_hz)) as u32
    }
}

/// Encodes mono `samples` as a 16-bit PCM WAV file. Amplitudes beyond ±1 saturate.
pub fn encode_wav(samples: &[f32], sample_rate_hz: u32) -> Vec<u8> {
    let spec = WavSpec {
        channels: 1,
        sample_rate: sample_rate_hz,
        bits_per_sample: 16,
        sample_format: SampleFormat::Int,
    };
    let mut file = Cursor::new(Vec::new());
    WavWriter::new(&mut file, spec)
        .and_then(|mut writer| {
            for sample in samples {
                writer.write_sample((sample * f32::from(i16::MAX)).round() as i16)?;
            }
            writer.finalize()
        })
        .expect("writing 16-bit samples to memory cannot fail");
    file.into_inner()
}

/// Returns the largest absolute amplitude in each of `bucket_count` equal spans of `samples`.
/// The peaks are not normalized, so a faint sound has a low waveform.
pub fn compute_waveform_peaks(samples: &[f32], bucket_count: usize) -> Vec<f32> {
    let get_boundary = |bucket_index: usize| bucket_index * samples.len() / bucket_count;
    (0..bucket_count)
        .map(|bucket_index| {
            measure_peak(&samples[get_boundary(bucket_index)..get_boundary(bucket_index + 1)])
        })
        .collect()
}
