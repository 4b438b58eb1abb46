//! The musical sounds of a narrowed airway. Each has an RMS of about 1 at its loudest.

use std::f32::consts::PI;

use super::added_sound::Occurrence;
use crate::signal::{
    Band, Random, TonePoint, add_extending, generate_drift, generate_flow_noise, generate_tone,
    get_fade_gain, iterate_progress, to_amplitude,
};

const WHEEZE_HARMONICS_DB: [f32; 3] = [0.0, -17.0, -32.0];
const RHONCHUS_HARMONICS_DB: [f32; 5] = [0.0, -8.0, -15.0, -23.0, -32.0];
const STRIDOR_HARMONICS_DB: [f32; 4] = [0.0, -7.0, -14.0, -22.0];
const SQUAWK_HARMONICS_DB: [f32; 3] = [0.0, -10.0, -20.0];
const GRUNT_HARMONICS_DB: [f32; 6] = [0.0, -4.0, -10.0, -16.0, -22.0, -28.0];
/// The chest wall passes each higher tone of a chord this much more weakly.
const CHORD_STEP_DB: f32 = -3.0;
const BREATH_PITCH_DEVIATION: f32 = 0.04;
const FLUTTER_DEPTH: f32 = 0.6;
const FLUTTER_RATE_HZ: f32 = 22.0;
const STRIDOR_NOISE_GAIN_DB: f32 = -9.0;
const GRUNT_RELEASE_S: f32 = 0.04;

pub fn synthesize_wheeze(
    occurrence: &Occurrence,
    frequencies_hz: &[f32],
    glide: f32,
    random: &mut Random,
) -> Vec<f32> {
    synthesize_chord(
        occurrence,
        frequencies_hz,
        &WHEEZE_HARMONICS_DB,
        glide,
        random,
    )
}

pub fn synthesize_rhonchus(
    occurrence: &Occurrence,
    frequencies_hz: &[f32],
    random: &mut Random,
) -> Vec<f32> {
    let glide = random.draw_between(-0.05, 0.2);
    let chord = synthesize_chord(
        occurrence,
        frequencies_hz,
        &RHONCHUS_HARMONICS_DB,
        glide,
        random,
    );
    let flutter = generate_drift(chord.len(), FLUTTER_RATE_HZ, random);
    chord
        .iter()
        .zip(flutter)
        .map(|(sample, flutter)| sample * (1.0 + FLUTTER_DEPTH * flutter))
        .collect()
}

/// Independent airways, each with its own start, end and pitch contour. The first is the loudest
/// and the longest.
fn synthesize_chord(
    occurrence: &Occurrence,
    frequencies_hz: &[f32],
    harmonics_db: &[f32],
    glide: f32,
    random: &mut Random,
) -> Vec<f32> {
    let amplitudes =
        (0..frequencies_hz.len()).map(|index| to_amplitude(CHORD_STEP_DB * index as f32));
    let total_amplitude = amplitudes
        .clone()
        .map(|amplitude| amplitude.powi(2))
        .sum::<f32>()
        .sqrt();
    let mut samples = Vec::new();
    for (index, (frequency_hz, amplitude)) in frequencies_hz.iter().zip(amplitudes).enumerate() {
        let max_trim = if index == 0 { 0.1 } else { 0.3 };
        let start_s = occurrence.duration_s * random.draw_between(0.0, 0.6 * max_trim);
        let end_s = occurrence.duration_s * (1.0 - random.draw_between(0.0, max_trim));
        let center_hz =
            frequency_hz * occurrence.pitch_ratio * random.draw_ratio(BREATH_PITCH_DEVIATION);
        let tone_glide = glide * random.draw_ratio(0.8);
        let arch = glide * random.draw_between(-0.3, 0.5);
        let tone = generate_tone(end_s - start_s, harmonics_db, random, |progress| {
            let contour =
                tone_glide * (0.5 - progress) + arch * (4.0 * progress * (1.0 - progress) - 0.5);
            TonePoint {
                frequency_hz: center_hz * (1.0 + contour),
                gain: get_fade_gain(progress, 0.2, 0.45),
            }
        });
        add_extending(&mut samples, start_s, &tone, amplitude / total_amplitude);
    }
    samples
}

/// A short wheeze that glides upward, somewhere within the occurrence.
pub fn synthesize_squawk(
    occurrence: &Occurrence,
    frequency_hz: f32,
    duration_s: f32,
    random: &mut Random,
) -> Vec<f32> {
    let start_hz =
        frequency_hz * occurrence.pitch_ratio * random.draw_ratio(BREATH_PITCH_DEVIATION);
    let duration_s = duration_s * random.draw_ratio(0.2);
    let tone = generate_tone(duration_s, &SQUAWK_HARMONICS_DB, random, |progress| {
        TonePoint {
            frequency_hz: start_hz * (1.0 + 0.1 * progress),
            gain: get_fade_gain(progress, 0.1, 0.5),
        }
    });
    let mut samples = Vec::new();
    add_extending(
        &mut samples,
        random.draw_between(0.0, occurrence.duration_s),
        &tone,
        1.0,
    );
    samples
}

/// One harsh tone whose pitch follows the flow.
pub fn synthesize_stridor(
    occurrence: &Occurrence,
    frequency_hz: f32,
    random: &mut Random,
) -> Vec<f32> {
    let center_hz =
        frequency_hz * occurrence.pitch_ratio * random.draw_ratio(BREATH_PITCH_DEVIATION);
    let get_gain = |progress: f32| get_fade_gain(progress, 0.25, 0.25);
    let mut samples = generate_tone(
        occurrence.duration_s,
        &STRIDOR_HARMONICS_DB,
        random,
        |progress| TonePoint {
            frequency_hz: center_hz * (0.88 + 0.16 * (PI * progress).sin()),
            gain: get_gain(progress),
        },
    );
    let curve: Vec<f32> = iterate_progress(occurrence.duration_s)
        .map(get_gain)
        .collect();
    let noise = generate_flow_noise(
        &curve,
        Band::new(0.7 * center_hz, 2.0 * center_hz),
        &[],
        random,
    );
    add_extending(
        &mut samples,
        0.0,
        &noise,
        to_amplitude(STRIDOR_NOISE_GAIN_DB),
    );
    samples
}

/// A voiced tone against a closed glottis, which ends abruptly in a puff of air.
pub fn synthesize_grunt(
    occurrence: &Occurrence,
    frequency_hz: f32,
    random: &mut Random,
) -> Vec<f32> {
    let start_hz =
        frequency_hz * occurrence.pitch_ratio * random.draw_ratio(2.0 * BREATH_PITCH_DEVIATION);
    let duration_s = occurrence.duration_s * random.draw_between(0.75, 1.0);
    let mut samples = generate_tone(duration_s, &GRUNT_HARMONICS_DB, random, |progress| {
        TonePoint {
            frequency_hz: start_hz * (1.0 - 0.12 * progress * progress),
            gain: get_fade_gain(progress, 0.3, 0.06),
        }
    });
    let curve: Vec<f32> = iterate_progress(GRUNT_RELEASE_S)
        .map(|progress| get_fade_gain(progress, 0.15, 0.8))
        .collect();
    let puff = generate_flow_noise(&curve, Band::new(200.0, 1_200.0), &[], random);
    add_extending(&mut samples, duration_s, &puff, 0.6);
    samples
}
