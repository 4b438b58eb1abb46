use serde::Deserialize;

use super::Context;
use super::maneuver_response::{ManeuverResponse, Response};
use super::radiation::Radiation;
use super::transient::{CLICK_TIMBRE, METAL_TIMBRE, THUD_TIMBRE, Timbre, Transient, VALVE_TIMBRE};
use crate::AnnotationKind;
use crate::schedule::CycleTime;
use crate::signal::Random;
use crate::track::{Label, Track};

/// A mobile tumor strikes at a different time and with a different force on each beat.
const PLOP_ONSET_DEVIATION_S: f32 = 0.015;
const PLOP_LEVEL_DEVIATION_DB: f32 = 3.0;

#[derive(Clone, Debug, Deserialize)]
#[serde(deny_unknown_fields)]
pub struct ExtraSound {
    kind: Kind,
    onset: CycleTime,
    /// Relative to the usual level of this kind of sound.
    #[serde(default)]
    gain_db: f32,
    inspiration_gain_db: Option<f32>,
    radiation: Radiation,
    #[serde(default)]
    maneuver_response: ManeuverResponse,
}

#[derive(Clone, Copy, Debug, PartialEq, Deserialize)]
#[serde(rename_all = "snake_case")]
enum Kind {
    S3,
    S4,
    /// S3 and S4 fused. Rendered apart, their waves would cancel in some patients.
    SummationGallop,
    EjectionClick,
    ProlapseClick,
    OpeningSnap,
    PericardialKnock,
    TumorPlop,
    MechanicalClick,
}

struct Character {
    label: &'static str,
    timbre: Timbre,
    frequency_hz: f32,
    duration_ms: f32,
    gain_db: f32,
}

impl Kind {
    fn get_character(self) -> Character {
        let (label, timbre, frequency_hz, duration_ms, gain_db) = match self {
            Self::S3 => ("S3", THUD_TIMBRE, 48.0, 75.0, -4.0),
            Self::S4 => ("S4", THUD_TIMBRE, 45.0, 65.0, -5.0),
            Self::SummationGallop => ("S3 + S4", THUD_TIMBRE, 50.0, 85.0, -1.0),
            Self::EjectionClick => ("Ejection click", CLICK_TIMBRE, 180.0, 18.0, -6.0),
            Self::ProlapseClick => ("Click", CLICK_TIMBRE, 220.0, 15.0, -8.0),
            Self::OpeningSnap => ("Opening snap", CLICK_TIMBRE, 160.0, 20.0, -8.0),
            Self::PericardialKnock => ("Knock", VALVE_TIMBRE, 75.0, 45.0, -3.0),
            Self::TumorPlop => ("Tumor plop", THUD_TIMBRE, 58.0, 70.0, -3.0),
            Self::MechanicalClick => ("Valve click", METAL_TIMBRE, 1_400.0, 8.0, -10.0),
        };
        Character {
            label,
            timbre,
            frequency_hz,
            duration_ms,
            gain_db,
        }
    }
}

impl ExtraSound {
    pub fn get_response(&self) -> Response {
        self.maneuver_response
            .with_inspiration_gain(self.inspiration_gain_db)
    }

    pub fn render(&self, track: &mut Track, context: &Context, random: &mut Random) {
        let patient = context.patient;
        let character = self.kind.get_character();
        let label = Label(AnnotationKind::ExtraSound, character.label);
        let frequency_hz = character.frequency_hz * patient.pitch_ratio;
        let transient = Transient::draw(
            character.timbre,
            frequency_hz,
            character.duration_ms,
            random,
        );
        let base_level_dbfs =
            context.get_level_dbfs(self.radiation, character.gain_db + self.gain_db);
        let shift_percent = self
            .maneuver_response
            .get_systole_shift_percent(patient.maneuver);
        let onset = self.onset.shift_in_systole(shift_percent);

        for beat in &patient.schedule.beats {
            let Some(mut onset_s) = onset.find_onset_s(beat) else {
                continue;
            };
            let mut level_dbfs =
                base_level_dbfs + self.get_response().get_gain_db(beat, patient.maneuver);
            if self.kind == Kind::TumorPlop {
                onset_s += random.draw_offset(PLOP_ONSET_DEVIATION_S);
                level_dbfs += random.draw_offset(PLOP_LEVEL_DEVIATION_DB);
            }
            track.add_event(label, onset_s, &transient.synthesize(random), level_dbfs);
        }
    }
}
