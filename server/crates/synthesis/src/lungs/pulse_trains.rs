//! Sounds made of rapid pulses. The loudest 20 ms of each have an RMS of 1.

use super::added_sound::{Occurrence, Phase};
use crate::signal::{Band, Pulse, Random, get_fade_gain, normalize_short_term_rms};

/// The pharynx's resonances, as (frequency in Hz, amplitude).
const SNORE_RESONANCES: [(f32, f32); 3] = [(130.0, 1.0), (290.0, 0.7), (540.0, 0.4)];
const RUB_BAND: Band = Band::new(130.0, 340.0);

/// The soft palate flaps at `frequency_hz` and excites the pharynx.
pub fn synthesize_snore(
    occurrence: &Occurrence,
    frequency_hz: f32,
    random: &mut Random,
) -> Vec<f32> {
    let breath_frequency_hz = frequency_hz * random.draw_ratio(0.12);
    let mut samples = Vec::new();
    let mut time_s = 0.0;
    while time_s < occurrence.duration_s {
        let flow = get_fade_gain(time_s / occurrence.duration_s, 0.35, 0.3);
        for (resonance_hz, amplitude) in SNORE_RESONANCES {
            let pulse = Pulse {
                frequency_hz: resonance_hz * occurrence.pitch_ratio * random.draw_ratio(0.08),
                duration_s: 2.5 / resonance_hz,
                glide: 0.0,
            };
            pulse.add_to(
                &mut samples,
                time_s,
                flow * amplitude * random.draw_amplitude(-5.0, 0.0),
            );
        }
        time_s += random.draw_ratio(0.08) / (breath_frequency_hz * (0.8 + 0.25 * flow));
    }
    normalize_short_term_rms(&mut samples);
    samples
}

/// Inflamed pleura sticks and slips in clusters. Expiration passes the same rough patches in
/// reverse order.
pub fn synthesize_pleural_rub(mut occurrence: Occurrence, random: &mut Random) -> Vec<f32> {
    let patches = &mut occurrence.recurring_random;
    let cluster_count = patches.draw_count([2, 4]);
    let slot_s = occurrence.duration_s / cluster_count as f32;
    let mut samples = Vec::new();
    for cluster_index in 0..cluster_count {
        let slot_index = match occurrence.phase {
            Phase::Inspiration => cluster_index,
            Phase::Expiration => cluster_count - 1 - cluster_index,
        };
        let frequency_hz = RUB_BAND.draw_frequency_hz(patches) * occurrence.pitch_ratio;
        let amplitude = patches.draw_amplitude(-5.0, 0.0);
        let cluster_s = slot_s * patches.draw_between(0.55, 0.85);
        let mut time_s = random.draw_between(0.0, 0.02);
        while time_s < cluster_s {
            let pulse = Pulse {
                frequency_hz: frequency_hz * random.draw_ratio(0.25),
                duration_s: random.draw_between(0.015, 0.03),
                glide: -0.3,
            };
            let start_s = slot_index as f32 * slot_s + time_s;
            pulse.add_to(
                &mut samples,
                start_s,
                amplitude * random.draw_amplitude(-7.0, 0.0),
            );
            time_s += random.draw_between(0.014, 0.042);
        }
    }
    normalize_short_term_rms(&mut samples);
    samples
}
