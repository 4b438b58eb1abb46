use serde::Deserialize;

use super::added_sound::{Occurrence, Phase};
use crate::signal::{Pulse, Random};

const PITCH_DEVIATION: f32 = 0.2;
/// A crackle's deflections widen as it decays.
const GLIDE: f32 = -0.55;
/// A recurring crackle moves by this share of the span from breath to breath.
const POSITION_JITTER: f32 = 0.015;

#[derive(Clone, Debug, Deserialize)]
#[serde(deny_unknown_fields)]
pub struct Crackles {
    size: CrackleSize,
    /// The least and the most in one breath.
    event_count: [usize; 2],
    /// The count halves with each breath, and is zero after this many.
    pub clears_after_breaths: Option<usize>,
}

#[derive(Clone, Copy, Debug, PartialEq, Deserialize)]
#[serde(rename_all = "snake_case")]
pub enum CrackleSize {
    Fine,
    Medium,
    Coarse,
}

impl CrackleSize {
    pub fn draw_pulse(self, pitch_ratio: f32, random: &mut Random) -> Pulse {
        let (onset_frequency_hz, duration_s) = match self {
            Self::Fine => (780.0, 0.005),
            Self::Medium => (560.0, 0.009),
            Self::Coarse => (385.0, 0.015),
        };
        let size_ratio = random.draw_ratio(PITCH_DEVIATION);
        Pulse {
            frequency_hz: onset_frequency_hz * pitch_ratio / size_ratio,
            duration_s: duration_s * size_ratio,
            glide: GLIDE,
        }
    }

    /// Small airways reopen in the same order on each breath; secretions move.
    fn get_recurring_share(self) -> f32 {
        if self == Self::Coarse { 0.3 } else { 0.7 }
    }
}

impl Crackles {
    pub fn synthesize(&self, mut occurrence: Occurrence, random: &mut Random) -> Vec<f32> {
        let polarity = if occurrence.phase == Phase::Inspiration {
            1.0
        } else {
            -1.0
        };
        let mut samples = Vec::new();
        for _ in 0..self.draw_count(occurrence.breath_index, random) {
            let recurring_position = occurrence.recurring_random.draw_between(0.0, 1.0);
            let position = if random.draw_bool(self.size.get_recurring_share()) {
                (recurring_position + random.draw_offset(POSITION_JITTER)).clamp(0.0, 1.0)
            } else {
                random.draw_between(0.0, 1.0)
            };
            let amplitude = polarity * random.draw_amplitude(-8.0, 2.0);
            let pulse = self.size.draw_pulse(occurrence.pitch_ratio, random);
            pulse.add_to(&mut samples, position * occurrence.duration_s, amplitude);
        }
        samples
    }

    fn draw_count(&self, breath_index: usize, random: &mut Random) -> usize {
        let count = random.draw_count(self.event_count);
        match self.clears_after_breaths {
            None => count,
            Some(breath_count) if breath_index < breath_count => count >> breath_index,
            Some(_) => 0,
        }
    }
}
