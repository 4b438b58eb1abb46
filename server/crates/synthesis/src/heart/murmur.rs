use serde::Deserialize;

use super::maneuver_response::{ManeuverResponse, Response};
use super::radiation::Radiation;
use super::{BEAT_DEVIATION_DB, Context};
use crate::schedule::Beat;
use crate::signal::{Band, Random};
use crate::track::{Label, Track};
use crate::turbulence::{Envelope, Quality};
use crate::{AnnotationKind, Maneuver};

/// The level of grades 1 to 6, relative to grade 3.
const GRADE_GAINS_DB: [f32; 6] = [-10.0, -5.0, 0.0, 3.0, 6.0, 9.0];
/// A pause lets the ventricle fill, and the next ejection is stronger.
const EJECTION_GAIN_AFTER_PAUSE_DB: f32 = 4.0;

#[derive(Clone, Debug, Deserialize)]
#[serde(deny_unknown_fields)]
pub struct Murmur {
    quality: Quality,
    grade: Grade,
    band_hz: Band,
    /// Relative to the usual level of this grade and quality.
    #[serde(default)]
    gain_db: f32,
    inspiration_gain_db: Option<f32>,
    radiation: Radiation,
    #[serde(default)]
    maneuver_response: ManeuverResponse,
    envelope: Envelope,
}

#[derive(Clone, Copy, Debug, Deserialize)]
#[serde(try_from = "usize")]
struct Grade {
    gain_db: f32,
}

impl TryFrom<usize> for Grade {
    type Error = String;

    fn try_from(grade: usize) -> Result<Self, String> {
        let gain_db = grade
            .checked_sub(1)
            .and_then(|index| GRADE_GAINS_DB.get(index));
        gain_db
            .map(|&gain_db| Self { gain_db })
            .ok_or_else(|| format!("grade {grade} is outside the range 1 to 6"))
    }
}

impl Murmur {
    pub fn get_response(&self) -> Response {
        self.maneuver_response
            .with_inspiration_gain(self.inspiration_gain_db)
    }

    pub fn render(&self, track: &mut Track, context: &Context, random: &mut Random) {
        let patient = context.patient;
        let gain_db = get_grade_3_gain_db(self.quality) + self.grade.gain_db + self.gain_db;
        let level_dbfs = context.get_level_dbfs(self.radiation, gain_db);
        if level_dbfs == f32::NEG_INFINITY {
            return;
        }
        let delay_s = context.path.murmur_delay_s;
        let shift_percent = self
            .maneuver_response
            .get_systole_shift_percent(patient.maneuver);
        let mut curve = vec![0.0; track.samples.len()];
        for beat in &patient.schedule.beats {
            let Some(span_s) = self.envelope.find_span_s(beat, shift_percent) else {
                continue;
            };
            let beat_gain_db = self.get_beat_gain_db(beat, patient.maneuver);
            let variation_db = random.draw_offset(BEAT_DEVIATION_DB);
            self.envelope
                .add_to(&mut curve, beat, &span_s, beat_gain_db + variation_db);
            let delayed_span_s = span_s.start + delay_s..span_s.end + delay_s;
            track.annotate(self.get_label(), delayed_span_s, level_dbfs + beat_gain_db);
        }
        let band = self.band_hz.transpose(patient.pitch_ratio);
        track.add_samples(
            delay_s,
            &self.quality.synthesize(&curve, band, random),
            level_dbfs,
        );
    }

    fn get_beat_gain_db(&self, beat: &Beat, maneuver: Option<Maneuver>) -> f32 {
        let is_ejection = matches!(
            self.envelope,
            Envelope::Diamond { start, .. } if start.get_time_s(beat) < beat.a2_s
        );
        let pause_gain_db = if is_ejection && beat.follows_pause {
            EJECTION_GAIN_AFTER_PAUSE_DB
        } else {
            0.0
        };
        pause_gain_db + self.get_response().get_gain_db(beat, maneuver)
    }

    fn get_label(&self) -> Label {
        let text = if self.quality == Quality::Rumbling {
            "Rumble"
        } else {
            "Murmur"
        };
        Label(AnnotationKind::Murmur, text)
    }
}

/// The ear is less sensitive to low frequencies, so a low murmur needs more power for its grade.
fn get_grade_3_gain_db(quality: Quality) -> f32 {
    match quality {
        Quality::Blowing => -12.0,
        Quality::Harsh => -8.0,
        Quality::Flow => -7.0,
        Quality::Rumbling | Quality::Musical => -4.0,
    }
}
