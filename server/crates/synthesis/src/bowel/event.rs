use std::f32::consts::PI;

use serde::Deserialize;

use crate::AnnotationKind;
use crate::signal::{
    Band, Pulse, Random, TonePoint, add_extending, generate_drift, generate_flow_noise,
    generate_tone, get_fade_gain, iterate_progress, normalize_short_term_rms, to_sample_count,
};
use crate::track::Label;

const SQUEAK_HARMONICS_DB: [f32; 4] = [0.0, -7.0, -14.0, -22.0];
const SLOSH_INTERVAL_S: f32 = 0.5;

#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Deserialize)]
#[serde(rename_all = "snake_case")]
pub enum EventKind {
    Single,
    Multiple,
    Gurgle,
    Harmonic,
    Growl,
    Rush,
    Tinkle,
    Splash,
}

/// A stream of bursting bubbles, whose level, density and pitch swell together.
struct Bubbling {
    duration_s: f32,
    pulses_per_second: f32,
    /// The relative rise in pitch at the height of the swell.
    pitch_swell: f32,
}

impl EventKind {
    pub fn get_label(self) -> Label {
        let text = match self {
            Self::Single | Self::Multiple => "Click",
            Self::Gurgle | Self::Harmonic => "Gurgle",
            Self::Growl => "Growl",
            Self::Rush => "Rush",
            Self::Tinkle => "Tinkle",
            Self::Splash => "Splash",
        };
        Label(AnnotationKind::BowelSound, text)
    }

    /// The least silence after an event.
    pub fn get_min_gap_s(self) -> f32 {
        if self == Self::Rush { 8.0 } else { 0.2 }
    }

    /// Synthesizes one event, whose loudest 20 ms have an RMS of 1.
    pub fn synthesize(self, band: Band, random: &mut Random) -> Vec<f32> {
        let frequency_hz = band.draw_frequency_hz(random);
        let mut samples = match self {
            Self::Single => synthesize_clicks(1, frequency_hz, random),
            Self::Multiple => synthesize_clicks(random.draw_count([3, 10]), frequency_hz, random),
            Self::Gurgle => Bubbling::draw([0.3, 1.5], [30.0, 80.0], 0.0, random)
                .synthesize(frequency_hz, random),
            Self::Growl => Bubbling::draw([1.5, 4.0], [30.0, 60.0], 0.15, random)
                .synthesize(frequency_hz, random),
            Self::Rush => Bubbling::draw([3.0, 6.0], [70.0, 110.0], 0.5, random)
                .synthesize(frequency_hz, random),
            Self::Harmonic => synthesize_squeak(frequency_hz, random),
            Self::Tinkle => synthesize_tinkle(band, random),
            Self::Splash => synthesize_splash(band, random),
        };
        normalize_short_term_rms(&mut samples);
        samples
    }
}

impl Bubbling {
    fn draw(
        duration_s: [f32; 2],
        pulses_per_second: [f32; 2],
        pitch_swell: f32,
        random: &mut Random,
    ) -> Self {
        let [duration_s, pulses_per_second] =
            [duration_s, pulses_per_second].map(|[min, max]| random.draw_between(min, max));
        Self {
            duration_s,
            pulses_per_second,
            pitch_swell,
        }
    }

    fn synthesize(&self, frequency_hz: f32, random: &mut Random) -> Vec<f32> {
        let sample_count = to_sample_count(self.duration_s) + 1;
        let pitch_drift = generate_drift(sample_count, 2.5, random);
        let level_drift = generate_drift(sample_count, 2.0, random);
        let mut samples = Vec::new();
        let mut time_s = 0.0;
        while time_s < self.duration_s {
            let index = to_sample_count(time_s);
            let swell = (PI * time_s / self.duration_s).sin();
            let pitch_ratio =
                (1.0 + 0.3 * pitch_drift[index]) * (1.0 + self.pitch_swell * (swell - 0.6));
            let amplitude = (0.2 + 0.8 * swell) * (1.0 + 0.6 * level_drift[index]);
            let bubble = draw_bubble(frequency_hz * pitch_ratio * random.draw_ratio(0.12), random);
            bubble.add_to(
                &mut samples,
                time_s,
                amplitude * random.draw_amplitude(-10.0, 0.0),
            );
            time_s += random.draw_ratio(0.7) / (self.pulses_per_second * (0.5 + 0.5 * swell));
        }
        samples
    }
}

/// A bubble rings for a few cycles and rises in pitch as it collapses.
fn draw_bubble(frequency_hz: f32, random: &mut Random) -> Pulse {
    Pulse {
        frequency_hz,
        duration_s: random.draw_between(3.5, 8.0) / frequency_hz,
        glide: random.draw_between(0.0, 0.3),
    }
}

fn synthesize_clicks(count: usize, frequency_hz: f32, random: &mut Random) -> Vec<f32> {
    let mut samples = Vec::new();
    let mut time_s = 0.0;
    for _ in 0..count {
        let bubble = draw_bubble(frequency_hz * random.draw_ratio(0.25), random);
        bubble.add_to(&mut samples, time_s, random.draw_amplitude(-10.0, 0.0));
        time_s += random.draw_between(0.03, 0.12);
    }
    samples
}

fn synthesize_squeak(frequency_hz: f32, random: &mut Random) -> Vec<f32> {
    let glide = random.draw_offset(0.4);
    let duration_s = random.draw_between(0.1, 0.6);
    generate_tone(duration_s, &SQUEAK_HARMONICS_DB, random, |progress| {
        TonePoint {
            frequency_hz: frequency_hz
                * (0.7 + glide * (progress - 0.5) + 0.15 * (PI * progress).sin()),
            gain: get_fade_gain(progress, 0.25, 0.4),
        }
    })
}

/// Drops of fluid in a tense, gas-filled loop.
fn synthesize_tinkle(band: Band, random: &mut Random) -> Vec<f32> {
    let mut samples = Vec::new();
    let mut time_s = 0.0;
    for _ in 0..random.draw_count([3, 7]) {
        let frequency_hz = band.draw_frequency_hz(random);
        let amplitude = random.draw_amplitude(-9.0, 0.0);
        let ring = Pulse {
            frequency_hz,
            duration_s: random.draw_between(0.06, 0.15),
            glide: 0.1,
        };
        ring.add_to(&mut samples, time_s, amplitude);
        draw_bubble(frequency_hz, random).add_to(&mut samples, time_s, amplitude);
        time_s += random.draw_between(0.08, 0.26);
    }
    samples
}

/// Fluid that sloshes each time the patient is rocked.
fn synthesize_splash(band: Band, random: &mut Random) -> Vec<f32> {
    let mut samples = Vec::new();
    for slosh_index in 0..random.draw_count([4, 6]) {
        let start_s = (slosh_index as f32 + random.draw_between(0.0, 0.15)) * SLOSH_INTERVAL_S;
        let duration_s = random.draw_between(0.22, 0.34);
        let amplitude = random.draw_amplitude(-5.0, 0.0);
        let curve: Vec<f32> = iterate_progress(duration_s)
            .map(|progress| get_fade_gain(progress, 0.3, 0.7))
            .collect();
        add_extending(
            &mut samples,
            start_s,
            &generate_flow_noise(&curve, band, &[], random),
            amplitude,
        );
        for _ in 0..random.draw_count([8, 16]) {
            let frequency_hz = band.draw_frequency_hz(random);
            let bubble = Pulse {
                duration_s: random.draw_between(0.02, 0.05),
                ..draw_bubble(frequency_hz, random)
            };
            let bubble_start_s = start_s + random.draw_between(0.1, 1.1) * duration_s;
            bubble.add_to(
                &mut samples,
                bubble_start_s,
                amplitude * random.draw_amplitude(-3.0, 8.0),
            );
        }
    }
    samples
}
