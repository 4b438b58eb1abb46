use serde::Deserialize;

use super::LoopLength;
use crate::signal::{Random, interpolate};

const INTERVAL_JITTER: f32 = 0.01;
const FIBRILLATION_VARIATION: f32 = 0.22;
/// The atrioventricular node conducts no faster than this.
const MIN_FIBRILLATION_INTERVAL_S: f32 = 0.33;
const PREMATURE_INTERVAL_RATIO: f32 = 0.62;
const PREMATURE_S1_GAIN_DB: f32 = 2.0;
const WENCKEBACH_PR_INTERVALS_S: [f32; 4] = [0.18, 0.26, 0.30, 0.32];
const DISSOCIATED_ATRIAL_RATE: f32 = 83.0;
/// The part of an atrial cycle by which dissociated P waves slide on each beat.
const DISSOCIATED_PHASE_STEP: f32 = 0.18;
/// (PR interval in seconds, S1 gain in dB). The later S1 follows the P wave, the further the
/// mitral leaflets have already drifted shut.
const S1_GAIN_BY_PR_INTERVAL: [(f32, f32); 7] = [
    (0.0, 0.0),
    (0.06, 0.0),
    (0.10, 9.0),
    (0.16, 0.0),
    (0.20, -4.0),
    (0.26, -8.0),
    (0.32, -11.0),
];

#[derive(Clone, Copy, Debug, Deserialize)]
#[serde(tag = "kind", rename_all = "snake_case", deny_unknown_fields)]
pub enum Rhythm {
    /// Intervals are `swing_percent` shorter in inspiration and as much longer in expiration.
    Sinus {
        swing_percent: f32,
    },
    AtrialFibrillation,
    PrematureBeats,
    Bigeminy,
    Wenckebach,
    AtrioventricularDissociation,
}

impl Default for Rhythm {
    fn default() -> Self {
        Self::Sinus { swing_percent: 3.0 }
    }
}

#[derive(Clone, Copy, PartialEq)]
pub enum BeatKind {
    Conducted,
    Premature,
}

/// One beat and the interval from its S1 to the next.
#[derive(Clone, Copy)]
pub struct Cycle {
    pub kind: BeatKind,
    pub interval_s: f32,
    pub s1_gain_db: f32,
}

impl Cycle {
    fn conducted(interval_s: f32, s1_gain_db: f32) -> Self {
        Self {
            kind: BeatKind::Conducted,
            interval_s,
            s1_gain_db,
        }
    }
}

impl Rhythm {
    /// A clip holds a multiple of this many beats.
    pub(super) fn get_pattern_beat_count(self) -> usize {
        match self {
            Self::Bigeminy => 2,
            Self::Wenckebach => WENCKEBACH_PR_INTERVALS_S.len(),
            _ => 1,
        }
    }

    /// Draws cycles whose intervals add up to the clip's duration.
    pub(super) fn draw_cycles(
        self,
        length: &LoopLength,
        get_lung_inflation: impl Fn(f32) -> f32,
        random: &mut Random,
    ) -> Vec<Cycle> {
        let count = length.beat_count;
        let mean_s = length.duration_s / count as f32;
        let mut cycles = match self {
            Self::Sinus { swing_percent } => (0..count)
                .map(|index| {
                    let inflation = get_lung_inflation((index as f32 + 0.5) * mean_s);
                    let swing = swing_percent / 100.0 * (1.0 - 2.0 * inflation);
                    Cycle::conducted(mean_s * (1.0 + swing), 0.0)
                })
                .collect(),
            Self::AtrialFibrillation => draw_fibrillation(count, mean_s, random),
            Self::PrematureBeats => draw_ectopy(count, mean_s, [5, 9], random),
            Self::Bigeminy => draw_ectopy(count, mean_s, [2, 2], random),
            Self::Wenckebach => create_wenckebach(count, mean_s),
            Self::AtrioventricularDissociation => draw_dissociation(count, mean_s, random),
        };
        for cycle in &mut cycles {
            cycle.interval_s *= random.draw_ratio(INTERVAL_JITTER);
        }
        let total_s: f32 = cycles.iter().map(|cycle| cycle.interval_s).sum();
        for cycle in &mut cycles {
            cycle.interval_s *= length.duration_s / total_s;
        }
        cycles
    }
}

/// Intervals are independent and log-normal. S1 is louder after a short one.
fn draw_fibrillation(count: usize, mean_s: f32, random: &mut Random) -> Vec<Cycle> {
    let deviations: Vec<f32> = (0..count).map(|_| random.draw_normal()).collect();
    (0..count)
        .map(|index| {
            let interval_s = mean_s * (FIBRILLATION_VARIATION * deviations[index]).exp();
            let preceding_deviation = deviations[(index + count - 1) % count];
            let s1_gain_db = (-2.5 * preceding_deviation).clamp(-4.0, 4.0);
            Cycle::conducted(interval_s.max(MIN_FIBRILLATION_INTERVAL_S), s1_gain_db)
        })
        .collect()
}

/// One beat in every `spacing` comes early, and a full compensatory pause follows it.
fn draw_ectopy(count: usize, mean_s: f32, spacing: [usize; 2], random: &mut Random) -> Vec<Cycle> {
    let mut cycles = vec![Cycle::conducted(mean_s, 0.0); count];
    let mut index = spacing[0] - 1;
    while index < count {
        cycles[index - 1].interval_s = PREMATURE_INTERVAL_RATIO * mean_s;
        cycles[index] = Cycle {
            kind: BeatKind::Premature,
            interval_s: (2.0 - PREMATURE_INTERVAL_RATIO) * mean_s,
            s1_gain_db: PREMATURE_S1_GAIN_DB,
        };
        index += random.draw_count(spacing);
    }
    cycles
}

/// The PR interval lengthens over four beats, and the fifth P wave is not conducted.
fn create_wenckebach(count: usize, mean_s: f32) -> Vec<Cycle> {
    let group_size = WENCKEBACH_PR_INTERVALS_S.len();
    let atrial_interval_s = mean_s * group_size as f32 / (group_size + 1) as f32;
    (0..count)
        .map(|index| {
            let next_index = (index + 1) % group_size;
            let pr_interval_s = WENCKEBACH_PR_INTERVALS_S[index % group_size];
            let pr_change_s = WENCKEBACH_PR_INTERVALS_S[next_index] - pr_interval_s;
            let p_wave_count = if next_index == 0 { 2.0 } else { 1.0 };
            let interval_s = p_wave_count * atrial_interval_s + pr_change_s;
            Cycle::conducted(interval_s, get_s1_gain_db(pr_interval_s))
        })
        .collect()
}

/// The ventricles are regular, and the P waves slide through their cycle at any ventricular rate.
fn draw_dissociation(count: usize, mean_s: f32, random: &mut Random) -> Vec<Cycle> {
    let p_waves_per_beat =
        (mean_s * DISSOCIATED_ATRIAL_RATE / 60.0).round() + DISSOCIATED_PHASE_STEP;
    let first_phase = random.draw_between(0.0, 1.0);
    (0..count)
        .map(|index| {
            let phase = (first_phase + index as f32 * p_waves_per_beat).fract();
            Cycle::conducted(mean_s, get_s1_gain_db(phase * mean_s / p_waves_per_beat))
        })
        .collect()
}

fn get_s1_gain_db(pr_interval_s: f32) -> f32 {
    let [.., (_, min_gain_db)] = S1_GAIN_BY_PR_INTERVAL;
    let mut segments = S1_GAIN_BY_PR_INTERVAL.array_windows();
    segments
        .find(|[_, (end_s, _)]| pr_interval_s < *end_s)
        .map_or(min_gain_db, |&[(start_s, start_db), (end_s, end_db)]| {
            interpolate(
                start_db,
                end_db,
                (pr_interval_s - start_s) / (end_s - start_s),
            )
        })
}
