use std::ops::Range;

use serde::Deserialize;

use super::Beat;
use crate::signal::interpolate;

const MIN_SPAN_S: f32 = 0.04;

/// An instant in the cardiac cycle, such as `{ after_a2_ms = 150 }`.
#[derive(Clone, Copy, Debug, Deserialize)]
#[serde(rename_all = "snake_case")]
pub enum CycleTime {
    AfterS1Ms(f32),
    /// From S1 to A2.
    SystolePercent(f32),
    BeforeA2Ms(f32),
    AfterA2Ms(f32),
    AfterP2Ms(f32),
    /// From A2 to the next S1.
    DiastolePercent(f32),
    BeforeNextS1Ms(f32),
}

impl CycleTime {
    pub fn get_time_s(self, beat: &Beat) -> f32 {
        let scale_offset = |offset_ms: f32| beat.offset_scale * offset_ms / 1_000.0;
        match self {
            Self::AfterS1Ms(offset_ms) => beat.s1_s + scale_offset(offset_ms),
            Self::SystolePercent(percent) => interpolate(beat.s1_s, beat.a2_s, percent / 100.0),
            Self::BeforeA2Ms(offset_ms) => beat.a2_s - scale_offset(offset_ms),
            Self::AfterA2Ms(offset_ms) => beat.a2_s + scale_offset(offset_ms),
            Self::AfterP2Ms(offset_ms) => beat.p2_s + scale_offset(offset_ms),
            Self::DiastolePercent(percent) => {
                interpolate(beat.a2_s, beat.next_s1_s, percent / 100.0)
            }
            Self::BeforeNextS1Ms(offset_ms) => beat.next_s1_s - scale_offset(offset_ms),
        }
    }

    /// Returns when a sound that starts at this instant does so, or `None` if `beat` lacks it:
    /// the next beat comes first, or the sound is presystolic and the atria do not contract.
    pub fn find_onset_s(self, beat: &Beat) -> Option<f32> {
        let time_s = self.get_time_s(beat);
        let is_present = match self {
            Self::BeforeNextS1Ms(_) => beat.has_atrial_contraction && time_s > beat.a2_s,
            _ => time_s < beat.next_s1_s,
        };
        is_present.then_some(time_s)
    }

    /// Returns the span from this instant to `end`, cut at the next S1, if enough of it remains.
    pub fn find_span_s(self, end: Self, beat: &Beat) -> Option<Range<f32>> {
        let span_s = self.find_onset_s(beat)?..end.get_time_s(beat).min(beat.next_s1_s);
        (span_s.end - span_s.start >= MIN_SPAN_S).then_some(span_s)
    }

    /// Moves an instant that is a percentage of systole, and leaves any other.
    pub fn shift_in_systole(self, shift_percent: f32) -> Self {
        match self {
            Self::SystolePercent(percent) => Self::SystolePercent(percent + shift_percent),
            _ => self,
        }
    }
}
