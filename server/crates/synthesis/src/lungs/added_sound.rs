use std::ops::Range;

use serde::Deserialize;

use super::crackles::Crackles;
use super::{REFERENCE_LEVEL_DBFS, pulse_trains, tones};
use crate::AnnotationKind;
use crate::patient::Patient;
use crate::schedule::Breath;
use crate::signal::{Random, interpolate};
use crate::track::{Label, Track};

/// An adventitious sound in one phase of each breath.
#[derive(Clone, Debug, Deserialize)]
#[serde(deny_unknown_fields)]
pub struct AddedSound {
    phase: Phase,
    /// Its start and end within the phase.
    span_percent: [f32; 2],
    /// The level of the peaks for crackles, and the RMS for any other sound.
    gain_db: f32,
    source: Source,
}

#[derive(Clone, Copy, Debug, PartialEq, Deserialize)]
#[serde(rename_all = "snake_case")]
pub enum Phase {
    Inspiration,
    Expiration,
}

#[derive(Clone, Debug, Deserialize)]
#[serde(tag = "kind", rename_all = "snake_case", deny_unknown_fields)]
enum Source {
    Crackles(Crackles),
    /// The pitch falls by `glide_percent` as the flow slows.
    Wheeze {
        frequencies_hz: Vec<f32>,
        glide_percent: f32,
    },
    Rhonchus {
        frequencies_hz: Vec<f32>,
    },
    Squawk {
        frequency_hz: f32,
        duration_ms: f32,
    },
    Stridor {
        frequency_hz: f32,
    },
    Grunt {
        frequency_hz: f32,
    },
    Snore {
        frequency_hz: f32,
    },
    PleuralRub,
}

/// One breath's instance of an added sound.
pub struct Occurrence {
    pub phase: Phase,
    pub breath_index: usize,
    pub duration_s: f32,
    pub pitch_ratio: f32,
    /// Gives the same sequence on every breath, for what recurs from one to the next.
    pub recurring_random: Random,
}

impl AddedSound {
    pub fn is_clearing(&self) -> bool {
        matches!(&self.source, Source::Crackles(crackles) if crackles.clears_after_breaths.is_some())
    }

    pub fn render(
        &self,
        track: &mut Track,
        patient: &Patient,
        site_gain_db: f32,
        recurring_random: &Random,
        random: &mut Random,
    ) {
        for (breath_index, breath) in patient.schedule.breaths.iter().enumerate() {
            let span_s = self.get_span_s(breath);
            let occurrence = Occurrence {
                phase: self.phase,
                breath_index,
                duration_s: span_s.end - span_s.start,
                pitch_ratio: patient.pitch_ratio,
                recurring_random: recurring_random.clone(),
            };
            let samples = self.source.synthesize(occurrence, random);
            let level_dbfs = REFERENCE_LEVEL_DBFS + self.gain_db + site_gain_db + breath.gain_db;
            track.add_event(self.source.get_label(), span_s.start, &samples, level_dbfs);
        }
    }

    fn get_span_s(&self, breath: &Breath) -> Range<f32> {
        let (phase_start_s, phase_end_s) = match self.phase {
            Phase::Inspiration => (breath.inspiration_start_s, breath.expiration_start_s),
            Phase::Expiration => (breath.expiration_start_s, breath.expiration_end_s),
        };
        let [start_s, end_s] = self
            .span_percent
            .map(|percent| interpolate(phase_start_s, phase_end_s, percent / 100.0));
        start_s..end_s
    }
}

impl Source {
    fn synthesize(&self, occurrence: Occurrence, random: &mut Random) -> Vec<f32> {
        match self {
            Self::Crackles(crackles) => crackles.synthesize(occurrence, random),
            Self::Wheeze {
                frequencies_hz,
                glide_percent,
            } => {
                tones::synthesize_wheeze(&occurrence, frequencies_hz, glide_percent / 100.0, random)
            }
            Self::Rhonchus { frequencies_hz } => {
                tones::synthesize_rhonchus(&occurrence, frequencies_hz, random)
            }
            Self::Squawk {
                frequency_hz,
                duration_ms,
            } => {
                tones::synthesize_squawk(&occurrence, *frequency_hz, duration_ms / 1_000.0, random)
            }
            Self::Stridor { frequency_hz } => {
                tones::synthesize_stridor(&occurrence, *frequency_hz, random)
            }
            Self::Grunt { frequency_hz } => {
                tones::synthesize_grunt(&occurrence, *frequency_hz, random)
            }
            Self::Snore { frequency_hz } => {
                pulse_trains::synthesize_snore(&occurrence, *frequency_hz, random)
            }
            Self::PleuralRub => pulse_trains::synthesize_pleural_rub(occurrence, random),
        }
    }

    fn get_label(&self) -> Label {
        match self {
            Self::Crackles(_) => Label(AnnotationKind::Crackles, "Crackles"),
            Self::Wheeze { .. } => Label(AnnotationKind::Wheeze, "Wheeze"),
            Self::Rhonchus { .. } => Label(AnnotationKind::Rhonchi, "Rhonchi"),
            Self::Squawk { .. } => Label(AnnotationKind::Wheeze, "Squawk"),
            Self::Stridor { .. } => Label(AnnotationKind::Stridor, "Stridor"),
            Self::Grunt { .. } => Label(AnnotationKind::UpperAirway, "Grunt"),
            Self::Snore { .. } => Label(AnnotationKind::UpperAirway, "Stertor"),
            Self::PleuralRub => Label(AnnotationKind::Rub, "Rub"),
        }
    }
}
