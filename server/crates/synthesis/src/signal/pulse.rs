use std::f32::consts::TAU;

use super::{add_extending, get_fade_gain, iterate_progress};

/// The rendered length and the envelope's time constant, relative to `duration_s`.
const LENGTH_RATIO: f32 = 1.6;
const TIME_CONSTANT_RATIO: f32 = 0.2;

/// A damped sinusoid: a crackle, a bursting bubble, one slip of a rub.
#[derive(Clone, Copy)]
pub struct Pulse {
    /// The frequency at the onset.
    pub frequency_hz: f32,
    /// The time until the envelope has fallen by 20 dB.
    pub duration_s: f32,
    /// The relative change in frequency over `duration_s`.
    pub glide: f32,
}

impl Pulse {
    /// Adds the pulse to `target` at `start_s`, with an envelope that peaks at `amplitude`.
    pub fn add_to(self, target: &mut Vec<f32>, start_s: f32, amplitude: f32) {
        let cycle_count = self.frequency_hz * self.duration_s;
        let samples: Vec<f32> = iterate_progress(LENGTH_RATIO * self.duration_s)
            .map(|progress| {
                let time = progress * LENGTH_RATIO;
                let decay_time = time / TIME_CONSTANT_RATIO;
                let envelope = decay_time * (1.0 - decay_time).exp();
                let phase = cycle_count * time * (1.0 + 0.5 * self.glide * time);
                envelope * get_fade_gain(progress, 0.001, 0.2) * (TAU * phase).sin()
            })
            .collect();
        add_extending(target, start_s, &samples, amplitude);
    }
}
