use std::f32::consts::{PI, TAU};

use serde::Deserialize;

use super::Context;
use super::radiation::Radiation;
use crate::AnnotationKind;
use crate::signal::{
    Band, Random, add_wrapped, generate_noise, iterate_progress, sum_harmonics, to_amplitude,
};
use crate::track::{Label, Track};

/// The fourth harmonic is the blade-passing frequency. Their RMS together is about 1.
const HARMONIC_AMPLITUDES: [f32; 4] = [1.07, 0.54, 0.34, 0.68];
const FLOW_BAND: Band = Band::new(100.0, 600.0);
const FLOW_GAIN_DB: f32 = -14.0;
const SYSTOLIC_SWELL: f32 = 0.26;

/// The rotor of a continuous-flow ventricular assist device.
#[derive(Clone, Debug, Deserialize)]
#[serde(deny_unknown_fields)]
pub struct Pump {
    frequency_hz: f32,
    gain_db: f32,
}

impl Pump {
    pub fn render(&self, track: &mut Track, context: &Context, random: &mut Random) {
        let schedule = &context.patient.schedule;
        let sample_count = track.samples.len();
        let mut curve = vec![1.0; sample_count];
        for beat in &schedule.beats {
            let swell = iterate_progress(beat.a2_s - beat.s1_s)
                .map(|progress| SYSTOLIC_SWELL * (PI * progress).sin());
            add_wrapped(&mut curve, beat.s1_s, swell);
        }
        // A whole number of revolutions keeps the phase continuous across the loop point.
        let frequency_hz = self.frequency_hz * context.patient.pitch_ratio;
        let revolution_count = (frequency_hz * schedule.duration_s).round() as usize;
        let noise = generate_noise(sample_count, &FLOW_BAND.create_filters(), random);
        let noise_amplitude = to_amplitude(FLOW_GAIN_DB);
        let samples: Vec<f32> = (0..sample_count)
            .map(|index| {
                let phase = (index * revolution_count % sample_count) as f32 / sample_count as f32;
                let hum = sum_harmonics(TAU * phase, &HARMONIC_AMPLITUDES);
                curve[index] * (hum + noise_amplitude * noise[index])
            })
            .collect();
        let level_dbfs = context.get_level_dbfs(Radiation::MitralClosure, self.gain_db);
        track.add_samples(0.0, &samples, level_dbfs);
        track.annotate(
            Label(AnnotationKind::Hum, "Pump hum"),
            0.0..schedule.duration_s,
            level_dbfs,
        );
    }
}
