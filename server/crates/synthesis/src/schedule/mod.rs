//! When the heart beats and the patient breathes.

mod beat;
mod breath;
mod cycle_time;
mod rhythm;

pub use beat::{Beat, S2Split};
pub use breath::{Breath, PeriodicBreathing};
pub use cycle_time::CycleTime;
pub use rhythm::Rhythm;

use crate::signal::{Random, to_sample_count, to_seconds};

const MIN_BREATH_COUNT: f32 = 3.0;
/// How far breaths may be stretched to end together with the last beat.
const RESPIRATORY_RATE_TOLERANCE: f32 = 0.04;

/// The whole beats and breaths of one clip. Times are in seconds from its start.
#[derive(Clone, Debug, PartialEq)]
pub struct Schedule {
    pub duration_s: f32,
    pub beats: Vec<Beat>,
    /// Empty while a maneuver holds the breath.
    pub breaths: Vec<Breath>,
}

pub struct ScheduleOptions {
    pub heart_rate: f32,
    pub respiratory_rate: f32,
    pub min_duration_s: f32,
    pub rhythm: Rhythm,
    pub s2_split: S2Split,
    pub is_obstructed: bool,
    pub periodic_breathing: Option<PeriodicBreathing>,
    pub held_lung_inflation: Option<f32>,
}

/// A clip's length, which depends on the rates but not on the seed.
struct LoopLength {
    duration_s: f32,
    beat_count: usize,
    breath_count: usize,
}

impl Schedule {
    pub(crate) fn draw(options: &ScheduleOptions, random: &mut Random) -> Self {
        let length = find_loop_length(options);
        let breaths = breath::draw_breaths(options, &length, &mut random.fork());
        let get_lung_inflation = |time_s: f32| {
            let held_inflation = options.held_lung_inflation;
            held_inflation.unwrap_or_else(|| breath::get_lung_inflation(&breaths, time_s))
        };
        let beats = beat::draw_beats(options, &length, get_lung_inflation, random);
        Self {
            duration_s: length.duration_s,
            beats,
            breaths,
        }
    }

    pub(crate) fn get_sample_count(&self) -> usize {
        to_sample_count(self.duration_s)
    }
}

/// Finds the shortest run of whole rhythm patterns that also holds a whole number of breaths.
fn find_loop_length(options: &ScheduleOptions) -> LoopLength {
    let mut beat_count = 0;
    loop {
        beat_count += options.rhythm.get_pattern_beat_count();
        let duration_s = beat_count as f32 * 60.0 / options.heart_rate;
        let exact_breath_count = duration_s * options.respiratory_rate / 60.0;
        let breath_count = exact_breath_count.round().max(MIN_BREATH_COUNT);
        let rate_error = (breath_count / exact_breath_count - 1.0).abs();
        if duration_s >= options.min_duration_s && rate_error <= RESPIRATORY_RATE_TOLERANCE {
            return LoopLength {
                duration_s: to_seconds(to_sample_count(duration_s)),
                beat_count,
                breath_count: breath_count as usize,
            };
        }
    }
}
