use serde::Deserialize;

use crate::patient::Patient;
use crate::signal::{Band, Random, smoothstep, to_seconds};
use crate::track::{Label, Track};
use crate::turbulence::{Envelope, Quality};
use crate::{AnnotationKind, Site};

const REFERENCE_LEVEL_DBFS: f32 = -13.0;
const BEAT_DEVIATION_DB: f32 = 1.0;
const COMPRESSION_FADE_S: f32 = 0.1;

#[derive(Clone, Debug, Deserialize)]
#[serde(deny_unknown_fields)]
pub struct Bruit {
    #[serde(default)]
    is_venous: bool,
    quality: Quality,
    band_hz: Band,
    gain_db: f32,
    envelope: Envelope,
    compression: Option<Compression>,
}

/// The span of the clip in which the examiner presses on the vessel and stops its flow.
#[derive(Clone, Copy, Debug, Deserialize)]
#[serde(deny_unknown_fields)]
struct Compression {
    start_s: f32,
    end_s: f32,
}

pub fn render_bruits(track: &mut Track, patient: &Patient, site: Site, random: &mut Random) {
    for (finding, transmission) in patient.iterate_findings_at(site) {
        if let Some(bruit) = &finding.recipe.bruit {
            bruit.render(
                track,
                patient,
                transmission.get_gain_db(),
                &mut random.fork(),
            );
        }
    }
}

impl Bruit {
    fn render(&self, track: &mut Track, patient: &Patient, site_gain_db: f32, random: &mut Random) {
        let level_dbfs = REFERENCE_LEVEL_DBFS + self.gain_db + site_gain_db;
        let mut curve = vec![0.0; track.samples.len()];
        let mut spans_s = Vec::new();
        for beat in &patient.schedule.beats {
            if let Some(span_s) = self.envelope.find_span_s(beat, 0.0) {
                self.envelope.add_to(
                    &mut curve,
                    beat,
                    &span_s,
                    random.draw_offset(BEAT_DEVIATION_DB),
                );
                spans_s.push(span_s);
            }
        }
        if let Some(compression) = self.compression {
            compression.apply_to(&mut curve);
            spans_s = vec![
                0.0..compression.start_s,
                compression.end_s..patient.schedule.duration_s,
            ];
        }
        for span_s in spans_s {
            track.annotate(self.get_label(), span_s, level_dbfs);
        }
        let band = self.band_hz.transpose(patient.pitch_ratio);
        track.add_samples(
            0.0,
            &self.quality.synthesize(&curve, band, random),
            level_dbfs,
        );
    }

    fn get_label(&self) -> Label {
        if self.is_venous {
            Label(AnnotationKind::Hum, "Venous hum")
        } else {
            Label(AnnotationKind::Bruit, "Bruit")
        }
    }
}

impl Compression {
    fn apply_to(self, curve: &mut [f32]) {
        for (index, gain) in curve.iter_mut().enumerate() {
            let time_s = to_seconds(index);
            let depth_s = (time_s - self.start_s).min(self.end_s - time_s);
            *gain *= 1.0 - smoothstep(depth_s / COMPRESSION_FADE_S);
        }
    }
}
