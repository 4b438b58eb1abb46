//! Turns a window of a publisher's WAV file into a clip that loops without a click.

use std::f32::consts::PI;
use std::io::Cursor;

use anyhow::{Context, Result, ensure};
use symphonia::core::formats::TrackType;
use symphonia::core::formats::probe::Hint;
use symphonia::core::io::MediaSourceStream;
use synthesis::Clip;

/// -3 dBFS.
const TARGET_PEAK: f32 = 0.708;
/// Input samples on each side of an interpolated sample.
const KERNEL_RADIUS: usize = 8;

/// Mono samples in the range -1 to 1.
pub struct Signal {
    pub samples: Vec<f32>,
    pub sample_rate_hz: u32,
}

/// Uses symphonia because SPRSound's headers declare a `block_align` of 4 for 16-bit mono, which
/// stricter WAV readers reject.
pub fn decode_wav(bytes: Vec<u8>) -> Result<Signal> {
    let stream = MediaSourceStream::new(Box::new(Cursor::new(bytes)), Default::default());
    let mut reader = symphonia::default::get_probe().probe(
        &Hint::new(),
        stream,
        Default::default(),
        Default::default(),
    )?;
    let parameters = reader
        .default_track(TrackType::Audio)
        .and_then(|track| track.codec_params.as_ref()?.audio())
        .context("file has no audio track")?;
    let sample_rate_hz = parameters.sample_rate.context("file has no sample rate")?;
    let mut decoder =
        symphonia::default::get_codecs().make_audio_decoder(parameters, &Default::default())?;

    let mut samples = Vec::new();
    while let Some(packet) = reader.next_packet()? {
        let buffer = decoder.decode(&packet)?;
        let channel_count = buffer.spec().channels().count();
        ensure!(
            channel_count == 1,
            "expected 1 channel, found {channel_count}"
        );
        let offset = samples.len();
        samples.resize(offset + buffer.samples_interleaved(), 0.0);
        buffer.copy_to_slice_interleaved(&mut samples[offset..]);
    }
    Ok(Signal {
        samples,
        sample_rate_hz,
    })
}

impl Signal {
    /// Cuts `start_sec..end_sec`, removes its DC offset, and fades its end into the samples that
    /// precede `start_sec`. The length is unchanged, so a looped clip keeps its rhythm.
    pub fn cut_loop(&self, start_sec: f64, end_sec: f64, crossfade_ms: u32) -> Result<Signal> {
        let to_index = |seconds: f64| (seconds * f64::from(self.sample_rate_hz)).round() as usize;
        let (start, end) = (to_index(start_sec), to_index(end_sec));
        let fade_length = to_index(f64::from(crossfade_ms) / 1000.0);
        ensure!(
            fade_length <= start && start + fade_length < end && end <= self.samples.len(),
            "window {start_sec}-{end_sec} s and its {crossfade_ms} ms crossfade exceed the file"
        );

        let mut samples = self.samples[start..end].to_vec();
        let tail = &mut samples[end - start - fade_length..];
        let lead_in = &self.samples[start - fade_length..start];
        for (index, (sample, lead_in_sample)) in tail.iter_mut().zip(lead_in).enumerate() {
            let weight = (index + 1) as f32 / fade_length as f32;
            *sample += (lead_in_sample - *sample) * weight;
        }

        let mean = samples.iter().sum::<f32>() / samples.len() as f32;
        samples.iter_mut().for_each(|sample| *sample -= mean);
        Ok(Signal {
            samples,
            sample_rate_hz: self.sample_rate_hz,
        })
    }

    /// Interpolates a loop with a Lanczos kernel. Phones and browsers refuse the publishers' rates,
    /// which go down to 2000 Hz.
    pub fn upsample_loop(&self, output_rate_hz: u32) -> Result<Vec<f32>> {
        ensure!(
            output_rate_hz.is_multiple_of(self.sample_rate_hz),
            "sample rate {} Hz does not divide {output_rate_hz} Hz",
            self.sample_rate_hz
        );
        let factor = output_rate_hz / self.sample_rate_hz;
        let kernels: Vec<Vec<f32>> = (0..factor)
            .map(|phase| build_kernel(phase as f32 / factor as f32))
            .collect();

        let length = self.samples.len();
        let wrapped_start = (length * KERNEL_RADIUS - (KERNEL_RADIUS - 1)) % length;
        let wrapped = self.samples.iter().cycle().skip(wrapped_start);
        let padded: Vec<f32> = wrapped
            .take(length + 2 * KERNEL_RADIUS - 1)
            .copied()
            .collect();

        let mut output = Vec::with_capacity(length * kernels.len());
        for window in padded.windows(2 * KERNEL_RADIUS) {
            for kernel in &kernels {
                output.push(
                    window
                        .iter()
                        .zip(kernel)
                        .map(|(sample, tap)| sample * tap)
                        .sum(),
                );
            }
        }
        Ok(output)
    }
}

/// Taps for a point `fraction` of a sample after the window's sample `KERNEL_RADIUS - 1`.
fn build_kernel(fraction: f32) -> Vec<f32> {
    let sinc = |x: f32| {
        if x == 0.0 {
            1.0
        } else {
            (PI * x).sin() / (PI * x)
        }
    };
    let radius = KERNEL_RADIUS as f32;
    (0..2 * KERNEL_RADIUS)
        .map(|index| index as f32 - (radius - 1.0) - fraction)
        .map(|distance| sinc(distance) * sinc(distance / radius))
        .collect()
}

/// Applies one gain to all clips of a patient, which keeps the level differences between sites.
pub fn normalize_together(clips: &mut [Clip]) -> Result<()> {
    let samples = clips.iter().flat_map(|clip| &clip.samples);
    let peak = samples.fold(0.0, |peak, sample| sample.abs().max(peak));
    ensure!(peak > 0.0, "window is silent");
    for sample in clips.iter_mut().flat_map(|clip| &mut clip.samples) {
        *sample *= TARGET_PEAK / peak;
    }
    Ok(())
}

#[cfg(test)]
mod tests {
    use super::*;

    fn create_sine(frequency_hz: f32, sample_rate_hz: u32) -> Signal {
        let samples = (0..sample_rate_hz)
            .map(|index| (2.0 * PI * frequency_hz * index as f32 / sample_rate_hz as f32).sin())
            .collect();
        Signal {
            samples,
            sample_rate_hz,
        }
    }

    #[test]
    fn cut_loop_joins_the_end_to_the_start() {
        let ramp = Signal {
            samples: (0..1000).map(|index| index as f32 / 1000.0).collect(),
            sample_rate_hz: 1000,
        };

        let samples = ramp.cut_loop(0.2, 0.7, 10).unwrap().samples;

        assert_eq!(samples.len(), 500);
        assert!((samples[0] - samples[499] - 0.001).abs() < 1e-5);
    }

    #[test]
    fn cut_loop_rejects_a_window_past_the_end() {
        assert!(create_sine(50.0, 2000).cut_loop(0.5, 1.5, 10).is_err());
    }

    #[test]
    fn upsample_loop_keeps_pitch_and_timing() {
        let upsampled = create_sine(300.0, 2000).upsample_loop(8000).unwrap();

        let expected = create_sine(300.0, 8000).samples;
        assert_eq!(upsampled.len(), expected.len());
        assert!(
            upsampled
                .iter()
                .zip(expected)
                .all(|(a, b)| (a - b).abs() < 0.005)
        );
    }

    #[test]
    fn normalize_together_keeps_the_ratio_between_sites() {
        let mut clips = [vec![0.25, -0.125], vec![-0.5]].map(|samples| Clip {
            samples,
            sample_rate_hz: 8000,
            annotations: Vec::new(),
        });

        normalize_together(&mut clips).unwrap();

        assert_eq!(
            clips.map(|clip| clip.samples),
            [vec![0.354, -0.177], vec![-0.708]]
        );
    }
}
