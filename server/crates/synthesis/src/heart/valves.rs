use serde::Deserialize;

use super::radiation::Radiation;
use super::transient::{Transient, VALVE_TIMBRE};
use super::{Context, Heart};
use crate::AnnotationKind;
use crate::signal::Random;
use crate::track::{Label, Track, is_audible};

const PEDIATRIC_PITCH_RATIO: f32 = 1.15;
/// Two components are heard as two only this far apart and this close in level.
const MIN_AUDIBLE_SPLIT_S: f32 = 0.03;
const MAX_SPLIT_LEVEL_DIFFERENCE_DB: f32 = 10.0;

const S1_LABELS: [Label; 2] = [
    Label(AnnotationKind::S1, "S1"),
    Label(AnnotationKind::S1, "Split S1"),
];
const S2_LABELS: [Label; 2] = [
    Label(AnnotationKind::S2, "S2"),
    Label(AnnotationKind::S2, "Split S2"),
];

/// How a valve's closure differs from normal.
#[derive(Clone, Copy, Debug, Default, Deserialize)]
#[serde(default, deny_unknown_fields)]
pub struct ValveSound {
    gain_db: f32,
    frequency_hz: Option<f32>,
    duration_ms: Option<f32>,
    /// From the nominal time of S1, A2 or P2.
    delay_ms: Option<f32>,
    radiation: Option<Radiation>,
}

struct NormalSound {
    gain_db: f32,
    frequency_hz: f32,
    duration_ms: f32,
    delay_ms: f32,
    radiation: Radiation,
}

const MITRAL_CLOSURE: NormalSound = NormalSound {
    gain_db: 0.0,
    frequency_hz: 68.0,
    duration_ms: 78.0,
    delay_ms: 0.0,
    radiation: Radiation::MitralClosure,
};
const TRICUSPID_CLOSURE: NormalSound = NormalSound {
    gain_db: -6.0,
    frequency_hz: 75.0,
    duration_ms: 55.0,
    delay_ms: 22.0,
    radiation: Radiation::TricuspidClosure,
};
const AORTIC_CLOSURE: NormalSound = NormalSound {
    gain_db: 0.0,
    frequency_hz: 98.0,
    duration_ms: 40.0,
    delay_ms: 0.0,
    radiation: Radiation::AorticClosure,
};
const PULMONIC_CLOSURE: NormalSound = NormalSound {
    gain_db: -7.0,
    frequency_hz: 88.0,
    duration_ms: 38.0,
    delay_ms: 0.0,
    radiation: Radiation::PulmonicClosure,
};

struct Valve {
    transient: Transient,
    level_dbfs: f32,
    delay_s: f32,
    duration_s: f32,
}

/// One component of S1 or S2 in one beat.
struct Closure {
    start_s: f32,
    end_s: f32,
    level_dbfs: f32,
}

impl Valve {
    fn draw(
        normal: &NormalSound,
        change: Option<ValveSound>,
        context: &Context,
        random: &mut Random,
    ) -> Self {
        let change = change.unwrap_or_default();
        let age_ratio = if context.patient.is_pediatric {
            PEDIATRIC_PITCH_RATIO
        } else {
            1.0
        };
        let pitch_ratio = age_ratio * context.patient.pitch_ratio;
        let frequency_hz = pitch_ratio * change.frequency_hz.unwrap_or(normal.frequency_hz);
        let duration_ms = change.duration_ms.unwrap_or(normal.duration_ms) / age_ratio;
        let radiation = change.radiation.unwrap_or(normal.radiation);
        Self {
            transient: Transient::draw(VALVE_TIMBRE, frequency_hz, duration_ms, random),
            level_dbfs: context.get_level_dbfs(radiation, normal.gain_db + change.gain_db),
            delay_s: change.delay_ms.unwrap_or(normal.delay_ms) / 1_000.0,
            duration_s: duration_ms / 1_000.0,
        }
    }

    fn render(&self, track: &mut Track, time_s: f32, gain_db: f32, random: &mut Random) -> Closure {
        let start_s = time_s + self.delay_s;
        let level_dbfs = self.level_dbfs + gain_db;
        track.add_samples(start_s, &self.transient.synthesize(random), level_dbfs);
        Closure {
            start_s,
            end_s: start_s + self.duration_s,
            level_dbfs,
        }
    }
}

/// Renders S1 and S2. Where several findings change one valve, the first decides.
pub fn render_valve_sounds(
    track: &mut Track,
    context: &Context,
    hearts: &[&Heart],
    random: &mut Random,
) {
    let mut draw_valve = |normal: &NormalSound, get_change: fn(&Heart) -> Option<ValveSound>| {
        Valve::draw(
            normal,
            hearts.iter().copied().find_map(get_change),
            context,
            random,
        )
    };
    let mitral = draw_valve(&MITRAL_CLOSURE, |heart| heart.mitral_closure);
    let tricuspid = draw_valve(&TRICUSPID_CLOSURE, |heart| heart.tricuspid_closure);
    let aortic = draw_valve(&AORTIC_CLOSURE, |heart| heart.aortic_closure);
    let pulmonic = draw_valve(&PULMONIC_CLOSURE, |heart| heart.pulmonic_closure);

    for beat in &context.patient.schedule.beats {
        let m1 = mitral.render(track, beat.s1_s, beat.s1_gain_db, random);
        let t1 = tricuspid.render(track, beat.s1_s, beat.s1_gain_db, random);
        annotate_closures(track, S1_LABELS, [m1, t1]);
        let a2 = aortic.render(track, beat.a2_s, beat.s2_gain_db, random);
        let p2 = pulmonic.render(track, beat.p2_s, beat.s2_gain_db, random);
        annotate_closures(track, S2_LABELS, [a2, p2]);
    }
}

/// Gives two closures one annotation, which leaves out the softer if the louder masks it.
fn annotate_closures(
    track: &mut Track,
    [single_label, split_label]: [Label; 2],
    mut closures: [Closure; 2],
) {
    closures.sort_by(|first, second| first.level_dbfs.total_cmp(&second.level_dbfs));
    let [softer, louder] = closures;
    let is_masked = louder.level_dbfs - softer.level_dbfs > MAX_SPLIT_LEVEL_DIFFERENCE_DB;
    if is_masked || !is_audible(softer.level_dbfs) {
        track.annotate(
            single_label,
            louder.start_s..louder.end_s,
            louder.level_dbfs,
        );
    } else {
        let is_split = (louder.start_s - softer.start_s).abs() >= MIN_AUDIBLE_SPLIT_S;
        let span_s = louder.start_s.min(softer.start_s)..louder.end_s.max(softer.end_s);
        track.annotate(
            if is_split { split_label } else { single_label },
            span_s,
            louder.level_dbfs,
        );
    }
}
