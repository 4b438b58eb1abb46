use std::f32::consts::{FRAC_PI_2, PI};
use std::ops::Range;

use serde::Deserialize;

use super::REFERENCE_LEVEL_DBFS;
use crate::AnnotationKind;
use crate::patient::Patient;
use crate::schedule::Breath;
use crate::signal::{
    Band, Filter, Random, add_wrapped, generate_drift, generate_flow_noise, iterate_progress,
    smoothstep, to_amplitude,
};
use crate::track::{Label, Track};

const INSPIRATION_LABEL: Label = Label(AnnotationKind::Inspiration, "Inspiration");
const EXPIRATION_LABEL: Label = Label(AnnotationKind::Expiration, "Expiration");
/// The silence between the phases of a tubular sound, and its limit as a share of inspiration.
const GAP_S: f32 = 0.17;
const MAX_GAP_SHARE: f32 = 0.2;
/// Without a gap, inspiration runs on into expiration by this share of its length.
const OVERLAP_SHARE: f32 = 0.06;
const EXPIRATION_PEAK_PROGRESS: f32 = 0.2;
/// Airflow is never perfectly even.
const FLOW_UNEVENNESS: f32 = 0.15;
const FLOW_UNEVENNESS_RATE_HZ: f32 = 4.0;

#[derive(Clone, Copy, Debug, Deserialize)]
#[serde(deny_unknown_fields)]
pub struct BreathSound {
    pub kind: BreathKind,
    #[serde(default)]
    gain_db: f32,
    band_hz: Option<Band>,
}

#[derive(Clone, Copy, Debug, PartialEq, Deserialize)]
#[serde(rename_all = "snake_case")]
pub enum BreathKind {
    Vesicular,
    Puerile,
    Bronchovesicular,
    Bronchial,
    Tracheal,
    Amphoric,
    Obstructed,
}

struct Character {
    band: Band,
    inspiration_gain_db: f32,
    expiration_gain_db: f32,
    /// The length of audible expiration relative to inspiration. Airflow lasts longer.
    expiration_ratio: f32,
}

impl BreathKind {
    fn get_character(self) -> Character {
        let (band_hz, inspiration_gain_db, expiration_gain_db, expiration_ratio) = match self {
            Self::Vesicular => ([90.0, 235.0], 0.0, -9.0, 0.4),
            Self::Puerile => ([90.0, 300.0], 3.0, -3.0, 0.55),
            Self::Bronchovesicular => ([100.0, 420.0], 2.0, 0.0, 1.0),
            Self::Bronchial => ([190.0, 700.0], 3.0, 5.0, 1.4),
            Self::Tracheal => ([110.0, 1_100.0], 5.0, 6.0, 1.15),
            Self::Amphoric => ([150.0, 750.0], 3.0, 5.0, 1.4),
            Self::Obstructed => ([90.0, 240.0], 0.0, -3.0, 2.5),
        };
        Character {
            band: band_hz.into(),
            inspiration_gain_db,
            expiration_gain_db,
            expiration_ratio,
        }
    }

    fn create_resonances(self, pitch_ratio: f32) -> Vec<Filter> {
        let (frequencies_hz, gain_db, q_factor): (&[f32], f32, f32) = match self {
            Self::Bronchial => (&[380.0, 650.0], 5.0, 3.0),
            Self::Tracheal => (&[600.0, 1_350.0], 4.0, 3.0),
            Self::Amphoric => (&[280.0, 560.0, 900.0], 18.0, 6.0),
            _ => return Vec::new(),
        };
        let frequencies_hz = frequencies_hz
            .iter()
            .map(|frequency_hz| frequency_hz * pitch_ratio);
        frequencies_hz
            .map(|frequency_hz| Filter::resonance(frequency_hz, gain_db, q_factor))
            .collect()
    }

    /// Returns when inspiration and expiration are audible.
    fn get_spans_s(self, breath: &Breath) -> [Range<f32>; 2] {
        let inspiration_s = breath.expiration_start_s - breath.inspiration_start_s;
        let gap_s = match self {
            Self::Bronchial | Self::Tracheal | Self::Amphoric => {
                GAP_S.min(MAX_GAP_SHARE * inspiration_s)
            }
            _ => -OVERLAP_SHARE * inspiration_s,
        };
        let audible_s = self.get_character().expiration_ratio * (inspiration_s - gap_s);
        let end_s = (breath.expiration_start_s + audible_s).min(breath.expiration_end_s);
        [
            breath.inspiration_start_s..breath.expiration_start_s - gap_s,
            breath.expiration_start_s..end_s,
        ]
    }
}

impl BreathSound {
    pub fn new(kind: BreathKind) -> Self {
        Self {
            kind,
            gain_db: 0.0,
            band_hz: None,
        }
    }

    pub fn render(self, track: &mut Track, patient: &Patient, gain_db: f32, random: &mut Random) {
        let character = self.kind.get_character();
        let level_dbfs = REFERENCE_LEVEL_DBFS + self.gain_db + gain_db;
        let inspiration_dbfs = level_dbfs + character.inspiration_gain_db;
        track.add_samples(0.0, &self.synthesize(patient, random), inspiration_dbfs);
        for breath in &patient.schedule.breaths {
            let [mut inspiration_s, expiration_s] = self.kind.get_spans_s(breath);
            inspiration_s.end = inspiration_s.end.min(expiration_s.start);
            // Truncation drops the variation of under 1 dB, which would make labels come and go.
            let depth_db = breath.gain_db.trunc();
            track.annotate(
                INSPIRATION_LABEL,
                inspiration_s,
                inspiration_dbfs + depth_db,
            );
            let expiration_dbfs = level_dbfs + character.expiration_gain_db;
            track.annotate(EXPIRATION_LABEL, expiration_s, expiration_dbfs + depth_db);
        }
    }

    /// Synthesizes all breaths of the clip, with an RMS of 1 at the peak of inspiration.
    pub fn synthesize(self, patient: &Patient, random: &mut Random) -> Vec<f32> {
        let character = self.kind.get_character();
        let expiration_gain_db = character.expiration_gain_db - character.inspiration_gain_db;
        let mut curve = vec![0.0; patient.schedule.get_sample_count()];
        for breath in &patient.schedule.breaths {
            let [inspiration_s, expiration_s] = self.kind.get_spans_s(breath);
            add_phase(
                &mut curve,
                inspiration_s,
                breath.gain_db,
                get_inspiratory_flow,
            );
            add_phase(
                &mut curve,
                expiration_s,
                breath.gain_db + expiration_gain_db,
                get_expiratory_flow,
            );
        }
        let unevenness = generate_drift(curve.len(), FLOW_UNEVENNESS_RATE_HZ, random);
        for (gain, unevenness) in curve.iter_mut().zip(unevenness) {
            *gain *= 1.0 + FLOW_UNEVENNESS * unevenness;
        }
        let band = self
            .band_hz
            .unwrap_or(character.band)
            .transpose(patient.pitch_ratio);
        generate_flow_noise(
            &curve,
            band,
            &self.kind.create_resonances(patient.pitch_ratio),
            random,
        )
    }
}

/// Annotates both phases of every breath in full, however quiet they are.
pub fn annotate_airflow(track: &mut Track, breaths: &[Breath]) {
    for breath in breaths {
        let inspiration_s = breath.inspiration_start_s..breath.expiration_start_s;
        track.annotate(INSPIRATION_LABEL, inspiration_s, REFERENCE_LEVEL_DBFS);
        let expiration_s = breath.expiration_start_s..breath.expiration_end_s;
        track.annotate(EXPIRATION_LABEL, expiration_s, REFERENCE_LEVEL_DBFS);
    }
}

fn add_phase(curve: &mut [f32], span_s: Range<f32>, gain_db: f32, get_flow: fn(f32) -> f32) {
    let amplitude = to_amplitude(gain_db);
    let flows = iterate_progress(span_s.end - span_s.start).map(get_flow);
    add_wrapped(curve, span_s.start, flows.map(|flow| amplitude * flow));
}

/// A flattened half sine.
fn get_inspiratory_flow(progress: f32) -> f32 {
    let sine = (PI * progress).sin();
    sine * (1.4 - 0.4 * sine)
}

fn get_expiratory_flow(progress: f32) -> f32 {
    let decay = ((progress - EXPIRATION_PEAK_PROGRESS) / (1.0 - EXPIRATION_PEAK_PROGRESS)).max(0.0);
    smoothstep(2.0 * progress / EXPIRATION_PEAK_PROGRESS) * (FRAC_PI_2 * decay).cos()
}
