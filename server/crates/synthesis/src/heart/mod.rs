//! Heart sounds, murmurs and rubs.

mod extra_sound;
mod maneuver_response;
mod murmur;
mod pericardium;
mod pump;
mod radiation;
mod transient;
mod valves;

use serde::Deserialize;

use crate::patient::Patient;
use crate::schedule::{Rhythm, S2Split};
use crate::signal::{Filter, Random, apply_filters};
use crate::track::Track;
use crate::{Category, Maneuver, Site};
use extra_sound::ExtraSound;
use murmur::Murmur;
use pericardium::{Crunch, Rub};
use pump::Pump;
use radiation::{Path, Radiation};
use valves::{ValveSound, render_valve_sounds};

/// The level of a normal mitral closure at the apex: 0 dB in a cardiac recipe.
const REFERENCE_LEVEL_DBFS: f32 = -14.0;
const BEAT_DEVIATION_DB: f32 = 1.0;

#[derive(Clone, Debug, Default, Deserialize)]
#[serde(default, deny_unknown_fields)]
pub struct Heart {
    pub rhythm: Option<Rhythm>,
    pub s2_split: Option<S2Split>,
    /// Annotates inspiration and expiration, for a finding that is judged against them.
    pub annotates_breathing: bool,
    mitral_closure: Option<ValveSound>,
    tricuspid_closure: Option<ValveSound>,
    aortic_closure: Option<ValveSound>,
    pulmonic_closure: Option<ValveSound>,
    extra_sounds: Vec<ExtraSound>,
    murmurs: Vec<Murmur>,
    rubs: Vec<Rub>,
    crunch: Option<Crunch>,
    pump: Option<Pump>,
    low_pass_filter: Option<LowPassFilter>,
}

/// Fluid or air between the heart and the chest wall.
#[derive(Clone, Copy, Debug, Deserialize)]
#[serde(deny_unknown_fields)]
struct LowPassFilter {
    cutoff_hz: f32,
    gain_db: f32,
}

impl Heart {
    pub fn responds_to(&self, maneuver: Maneuver) -> bool {
        let changes_split = maneuver == Maneuver::Inspiration && self.s2_split.is_some();
        // Where there is a murmur, it is the finding, and an extra sound only accompanies it.
        let mut responses: Vec<_> = self.murmurs.iter().map(Murmur::get_response).collect();
        if responses.is_empty() {
            responses.extend(self.extra_sounds.iter().map(ExtraSound::get_response));
        }
        responses.extend(self.rubs.iter().map(Rub::get_response));
        changes_split
            || responses
                .iter()
                .any(|response| response.is_changed_by(maneuver))
    }
}

/// A patient's heart as heard from one site.
struct Context<'a> {
    patient: &'a Patient<'a>,
    path: Path,
}

impl Context<'_> {
    fn get_level_dbfs(&self, radiation: Radiation, gain_db: f32) -> f32 {
        REFERENCE_LEVEL_DBFS + gain_db + self.path.get_gain_db(radiation)
    }
}

pub fn render_heart(
    track: &mut Track,
    patient: &Patient,
    site: Site,
    body_system: Category,
    random: &mut Random,
) {
    let Some(mut path) = Path::find(site, body_system) else {
        return;
    };
    let hearts: Vec<&Heart> = patient
        .findings
        .iter()
        .map(|finding| &finding.recipe.heart)
        .collect();
    let mut filters: Vec<Filter> = path.cutoff_hz.map(Filter::low_pass).into_iter().collect();
    if let Some(filter) = hearts.iter().find_map(|heart| heart.low_pass_filter) {
        path.gain_db += filter.gain_db;
        filters.push(Filter::low_pass(filter.cutoff_hz));
    }
    let context = Context { patient, path };

    let mut heart_track = Track::new(patient.schedule.duration_s);
    render_valve_sounds(&mut heart_track, &context, &hearts, &mut random.fork());
    for heart in hearts {
        for sound in &heart.extra_sounds {
            sound.render(&mut heart_track, &context, &mut random.fork());
        }
        for murmur in &heart.murmurs {
            murmur.render(&mut heart_track, &context, &mut random.fork());
        }
        for rub in &heart.rubs {
            rub.render(&mut heart_track, &context, &mut random.fork());
        }
        if let Some(crunch) = &heart.crunch {
            crunch.render(&mut heart_track, &context, &mut random.fork());
        }
        if let Some(pump) = &heart.pump {
            pump.render(&mut heart_track, &context, &mut random.fork());
        }
    }
    apply_filters(&mut heart_track.samples, &filters);
    track.add_track(heart_track);
}
