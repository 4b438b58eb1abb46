use serde::Deserialize;

use super::rhythm::{BeatKind, Rhythm};
use super::{LoopLength, ScheduleOptions};
use crate::signal::{Random, interpolate};

/// The clip starts this long before the first S1, ahead of any presystolic sound.
const LEAD_IN_S: f32 = 0.2;
const MIN_DIASTOLE_S: f32 = 0.12;
/// Recorded patients at 45 to 60 beats per minute have a systole of at most 380 ms.
const MAX_SYSTOLE_S: f32 = 0.375;
const PREMATURE_SYSTOLE_RATIO: f32 = 0.85;
const PREMATURE_S2_GAIN_DB: f32 = -6.0;
/// Above this rate, offsets in milliseconds shrink with the cycle.
const OFFSET_SCALING_RATE: f32 = 130.0;

#[derive(Clone, Copy, Debug, PartialEq)]
pub struct Beat {
    pub s1_s: f32,
    pub a2_s: f32,
    pub p2_s: f32,
    /// For the last beat, the first beat's S1 plus the clip's duration.
    pub next_s1_s: f32,
    /// From 0 at the end of expiration to 1 at the end of inspiration.
    pub lung_inflation: f32,
    pub(crate) s1_gain_db: f32,
    pub(crate) s2_gain_db: f32,
    pub(crate) offset_scale: f32,
    pub(crate) follows_pause: bool,
    /// Whether the atria contract just before the next S1.
    pub(crate) has_atrial_contraction: bool,
}

/// The delay from A2 to P2. It is negative where P2 comes first.
#[derive(Clone, Copy, Debug, Deserialize)]
#[serde(deny_unknown_fields)]
pub struct S2Split {
    expiration_ms: f32,
    inspiration_ms: f32,
}

impl Default for S2Split {
    fn default() -> Self {
        Self {
            expiration_ms: 10.0,
            inspiration_ms: 45.0,
        }
    }
}

pub fn draw_beats(
    options: &ScheduleOptions,
    length: &LoopLength,
    get_lung_inflation: impl Fn(f32) -> f32,
    random: &mut Random,
) -> Vec<Beat> {
    let systole_offset_s = random.draw_between(-0.008, 0.002);
    let cycles = options
        .rhythm
        .draw_cycles(length, &get_lung_inflation, random);
    let offset_scale = (OFFSET_SCALING_RATE / options.heart_rate).min(1.0);
    let preceding_cycles = cycles.iter().cycle().skip(cycles.len() - 1);
    let last_interval_s = cycles[cycles.len() - 1].interval_s;
    let mut s1_s = LEAD_IN_S.min(0.3 * last_interval_s);
    let mut beats = Vec::new();
    for (cycle, preceding_cycle) in cycles.iter().zip(preceding_cycles) {
        let is_premature = cycle.kind == BeatKind::Premature;
        let typical_systole_s = if is_premature {
            PREMATURE_SYSTOLE_RATIO * get_systole_s(options.heart_rate)
        } else {
            get_systole_s((options.heart_rate + 60.0 / preceding_cycle.interval_s) / 2.0)
        };
        let systole_s =
            (typical_systole_s + systole_offset_s).min(cycle.interval_s - MIN_DIASTOLE_S);
        let a2_s = s1_s + systole_s;
        let lung_inflation = get_lung_inflation(a2_s);
        let split = options.s2_split;
        let split_ms = interpolate(split.expiration_ms, split.inspiration_ms, lung_inflation);
        beats.push(Beat {
            s1_s,
            a2_s,
            p2_s: a2_s + offset_scale * split_ms / 1_000.0,
            next_s1_s: s1_s + cycle.interval_s,
            lung_inflation,
            s1_gain_db: cycle.s1_gain_db,
            s2_gain_db: if is_premature {
                PREMATURE_S2_GAIN_DB
            } else {
                0.0
            },
            offset_scale,
            follows_pause: preceding_cycle.kind == BeatKind::Premature,
            has_atrial_contraction: !matches!(options.rhythm, Rhythm::AtrialFibrillation),
        });
        s1_s += cycle.interval_s;
    }
    beats
}

/// S1 to A2. A faster rate shortens diastole far more than systole.
fn get_systole_s(heart_rate: f32) -> f32 {
    if heart_rate <= 110.0 {
        (0.485 - 0.0021 * heart_rate).min(MAX_SYSTOLE_S)
    } else {
        0.254 * (110.0 / heart_rate).powf(0.8)
    }
}
