use std::f32::consts::PI;

use serde::Deserialize;

use super::{LoopLength, ScheduleOptions};
use crate::signal::{Random, interpolate, smoothstep};

const CYCLE_LENGTH_DEVIATION: f32 = 0.05;
const DEPTH_DEVIATION_DB: f32 = 1.0;
const TACHYPNEA_RATE: f32 = 30.0;

#[derive(Clone, Copy, Debug, PartialEq)]
pub struct Breath {
    pub inspiration_start_s: f32,
    pub expiration_start_s: f32,
    pub expiration_end_s: f32,
    /// The loudness of this breath relative to an average one.
    pub gain_db: f32,
}

/// Cheyne-Stokes breathing: breaths that wax and wane for `active_s`, then an apnea.
#[derive(Clone, Copy, Debug, Deserialize)]
#[serde(deny_unknown_fields)]
pub struct PeriodicBreathing {
    pub active_s: f32,
    pub apnea_s: f32,
    floor_db: f32,
    peak_db: f32,
}

impl PeriodicBreathing {
    fn apply_to(self, breaths: &mut Vec<Breath>) {
        let active_share = self.active_s / (self.active_s + self.apnea_s);
        let active_count = (breaths.len() as f32 * active_share).round();
        breaths.truncate(active_count as usize);
        for (index, breath) in breaths.iter_mut().enumerate() {
            let depth = (PI * (index as f32 + 0.5) / active_count).sin();
            breath.gain_db += interpolate(self.floor_db, self.peak_db, depth);
        }
    }
}

pub fn draw_breaths(
    options: &ScheduleOptions,
    length: &LoopLength,
    random: &mut Random,
) -> Vec<Breath> {
    if options.held_lung_inflation.is_some() {
        return Vec::new();
    }
    let (inspiration_share, expiration_share) = get_phase_shares(options);
    let weights: Vec<f32> = (0..length.breath_count)
        .map(|_| random.draw_ratio(CYCLE_LENGTH_DEVIATION))
        .collect();
    let seconds_per_weight = length.duration_s / weights.iter().sum::<f32>();
    let mut breaths = Vec::new();
    let mut start_s = 0.0;
    for weight in weights {
        let cycle_s = weight * seconds_per_weight;
        breaths.push(Breath {
            inspiration_start_s: start_s,
            expiration_start_s: start_s + inspiration_share * cycle_s,
            expiration_end_s: start_s + (inspiration_share + expiration_share) * cycle_s,
            gain_db: random.draw_offset(DEPTH_DEVIATION_DB),
        });
        start_s += cycle_s;
    }
    if let Some(periodic_breathing) = options.periodic_breathing {
        periodic_breathing.apply_to(&mut breaths);
    }
    breaths
}

/// Returns the shares of a cycle that inspiration and expiration take; the rest is a pause.
fn get_phase_shares(options: &ScheduleOptions) -> (f32, f32) {
    match (
        options.is_obstructed,
        options.respiratory_rate > TACHYPNEA_RATE,
    ) {
        (false, false) => (0.35, 0.55),
        (false, true) => (0.42, 0.55),
        (true, false) => (0.25, 0.70),
        (true, true) => (0.33, 0.64),
    }
}

/// Reaches 1 late in inspiration and is back at 0 halfway through expiration.
pub fn get_lung_inflation(breaths: &[Breath], time_s: f32) -> f32 {
    let Some(breath) = breaths
        .iter()
        .rfind(|breath| breath.inspiration_start_s <= time_s)
    else {
        return 0.0;
    };
    let inspiration_s = breath.expiration_start_s - breath.inspiration_start_s;
    let expiration_s = breath.expiration_end_s - breath.expiration_start_s;
    let inflation = smoothstep((time_s - breath.inspiration_start_s) / (0.7 * inspiration_s));
    let deflation = smoothstep((time_s - breath.expiration_start_s) / (0.5 * expiration_s));
    inflation - deflation
}
