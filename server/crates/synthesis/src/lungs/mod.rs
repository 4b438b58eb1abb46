//! Breath sounds and the sounds added to them.

mod added_sound;
mod breath_sound;
mod crackles;
mod pulse_trains;
mod tones;

use serde::Deserialize;

use crate::patient::{Finding, Patient, Transmission};
use crate::schedule::PeriodicBreathing;
use crate::signal::Random;
use crate::track::Track;
use crate::{Category, Site};
use added_sound::AddedSound;
use breath_sound::{BreathKind, BreathSound};
pub use crackles::CrackleSize;

/// The level of a normal vesicular inspiration: 0 dB in a pulmonary recipe.
const REFERENCE_LEVEL_DBFS: f32 = -25.0;
/// Quiet breathing over the heart, enough to tell inspiration from expiration.
const PRECORDIAL_BREATH_GAIN_DB: f32 = -19.0;
const HALF_POWER_DB: f32 = -3.0;
const NECK_TO_CHEST_GAIN_DB: f32 = -13.0;
/// Long enough to hear crackles clear and stay away.
const CLEARING_DURATION_S: f32 = 30.0;

#[derive(Clone, Debug, Default, Deserialize)]
#[serde(default, deny_unknown_fields)]
pub struct Lungs {
    /// Replaces the normal breath sound at the finding's sites.
    breath_sound: Option<BreathSound>,
    added_sounds: Vec<AddedSound>,
    pub periodic_breathing: Option<PeriodicBreathing>,
}

impl Lungs {
    pub fn is_obstructed(&self) -> bool {
        self.breath_sound
            .is_some_and(|sound| sound.kind == BreathKind::Obstructed)
    }

    pub fn get_min_duration_s(&self) -> f32 {
        match self.periodic_breathing {
            Some(cycle) => cycle.active_s + cycle.apnea_s,
            None if self.added_sounds.iter().any(AddedSound::is_clearing) => CLEARING_DURATION_S,
            None => 0.0,
        }
    }
}

pub fn render_lungs(
    track: &mut Track,
    patient: &Patient,
    site: Site,
    body_system: Category,
    random: &mut Random,
) {
    match body_system {
        Category::Pulmonary => {
            render_breath_sound(track, patient, site, &mut random.fork());
            render_added_sounds(track, patient, site, random);
        }
        Category::Cardiac => render_precordial_breathing(track, patient, random),
        Category::Bowel | Category::Bruit => {}
    }
}

/// Every cardiac clip has it, so that its presence gives no finding away.
fn render_precordial_breathing(track: &mut Track, patient: &Patient, random: &mut Random) {
    let sound = BreathSound::new(BreathKind::Vesicular);
    let samples = sound.synthesize(patient, random);
    track.add_samples(
        0.0,
        &samples,
        REFERENCE_LEVEL_DBFS + PRECORDIAL_BREATH_GAIN_DB,
    );
    if patient
        .findings
        .iter()
        .any(|finding| finding.recipe.heart.annotates_breathing)
    {
        breath_sound::annotate_airflow(track, &patient.schedule.breaths);
    }
}

fn render_breath_sound(track: &mut Track, patient: &Patient, site: Site, random: &mut Random) {
    let normal_sound = BreathSound::new(get_normal_breath_kind(patient, site));
    // A chest finding does not change the breath sound in the neck, nor the reverse.
    let altered_sound = patient
        .iterate_findings_at(site)
        .filter(|(finding, _)| finding.is_in_upper_airway() == (site == Site::Trachea))
        .find_map(|(finding, transmission)| {
            Some((finding.recipe.lungs.breath_sound?, transmission))
        });
    match altered_sound {
        None => normal_sound.render(track, patient, 0.0, random),
        Some((sound, Transmission::Direct)) => sound.render(track, patient, 0.0, random),
        Some((sound, Transmission::Radiated)) => {
            sound.render(track, patient, HALF_POWER_DB, random);
            normal_sound.render(track, patient, HALF_POWER_DB, random);
        }
    }
}

fn get_normal_breath_kind(patient: &Patient, site: Site) -> BreathKind {
    match site {
        Site::Trachea => BreathKind::Tracheal,
        _ if site.is_interscapular() => BreathKind::Bronchovesicular,
        _ if patient.is_pediatric => BreathKind::Puerile,
        _ => BreathKind::Vesicular,
    }
}

fn render_added_sounds(track: &mut Track, patient: &Patient, site: Site, random: &mut Random) {
    for finding in patient.findings {
        let mut finding_random = random.fork();
        let Some(gain_db) = find_site_gain_db(finding, site) else {
            continue;
        };
        let recurring_random = finding_random.fork();
        for sound in &finding.recipe.lungs.added_sounds {
            sound.render(
                track,
                patient,
                gain_db,
                &recurring_random,
                &mut finding_random.fork(),
            );
        }
    }
}

fn find_site_gain_db(finding: &Finding, site: Site) -> Option<f32> {
    let transmission = finding.get_transmission(site)?;
    Some(match transmission {
        Transmission::Radiated if finding.is_in_upper_airway() => NECK_TO_CHEST_GAIN_DB,
        // The airways carry a wheeze to the neck without loss.
        Transmission::Radiated if site == Site::Trachea => 0.0,
        _ => transmission.get_gain_db(),
    })
}
