//! One practice question: an unheard patient, and the choices.

use std::cmp::Reverse;

use rand::seq::{IndexedRandom, SliceRandom};
use rand::{Rng, RngExt};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::rounds::Learner;
use crate::sounds::{CatalogSound, ClipReference, PUBLIC_SEEDS};

const DISTRACTOR_COUNT: usize = 3;
const REAL_RECORDING_PROBABILITY: f64 = 0.5;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PracticeItem {
    id: Uuid,
    /// The correct answer.
    sound_id: String,
    pub(super) clip: ClipReference,
    /// In the order in which they are shown.
    choice_sound_ids: Vec<String>,
}

impl PracticeItem {
    pub(super) fn new(
        sound: &CatalogSound,
        clip: ClipReference,
        distractors: &[&CatalogSound],
        rng: &mut impl Rng,
    ) -> Self {
        let mut choice_sound_ids: Vec<String> = distractors
            .iter()
            .chain([&sound])
            .map(|choice| choice.id.clone())
            .collect();
        choice_sound_ids.shuffle(rng);
        Self {
            id: Uuid::new_v4(),
            sound_id: sound.id.clone(),
            clip,
            choice_sound_ids,
        }
    }
}

/// A simulated patient that the Library does not play, at a rate of their own.
pub fn generate_simulated_clip(sound: &CatalogSound, rng: &mut impl Rng) -> ClipReference {
    let clip = ClipReference {
        seed: Some(rng.random_range(1..PUBLIC_SEEDS.end)),
        ..ClipReference::new(&sound.id)
    };
    clip.scale_default_rates(sound, rng.random_range(90..=110))
}

impl<'a> Learner<'a> {
    /// Sometimes plays a real recording of the finding, if one is unheard and not in `earlier_items`.
    pub fn build_review_item(
        &self,
        sound: &CatalogSound,
        earlier_items: &[PracticeItem],
        rng: &mut impl Rng,
    ) -> PracticeItem {
        let recordings: Vec<&CatalogSound> = self
            .iter_playable_sounds()
            .filter(|real| list_recorded_findings(real).contains(&sound.id))
            .filter(|real| {
                !self.has_heard(real)
                    && earlier_items
                        .iter()
                        .all(|item| item.clip.sound_id != real.id)
            })
            .collect();
        match recordings.choose(rng) {
            Some(real) if rng.random_bool(REAL_RECORDING_PROBABILITY) => {
                // Clinicians agree poorly on subtypes, so a real patient is not graded within a group.
                let is_allowed_distractor = |other: &CatalogSound| {
                    other.entry.group != sound.entry.group
                        && !list_recorded_findings(real).contains(&other.id)
                };
                let distractors = self.choose_distractors(sound, is_allowed_distractor, rng);
                PracticeItem::new(sound, ClipReference::new(&real.id), &distractors, rng)
            }
            _ => self.build_simulated_item(sound, rng),
        }
    }

    pub fn build_simulated_item(&self, sound: &CatalogSound, rng: &mut impl Rng) -> PracticeItem {
        let distractors = self.choose_distractors(sound, |_| true, rng);
        PracticeItem::new(
            sound,
            generate_simulated_clip(sound, rng),
            &distractors,
            rng,
        )
    }

    /// Prefers what this learner confuses, then `confused_with`, then the nearest sounds.
    fn choose_distractors(
        &self,
        sound: &CatalogSound,
        is_allowed_distractor: impl Fn(&CatalogSound) -> bool,
        rng: &mut impl Rng,
    ) -> Vec<&'a CatalogSound> {
        let mut candidates = self.list_playable_findings();
        candidates.retain(|other| {
            other.id != sound.id
                && !self.catalog.share_exclusion_group(&sound.id, &other.id)
                && is_allowed_distractor(other)
        });
        candidates.shuffle(rng);
        let confused_ids: Vec<&str> = self
            .recent_answers
            .iter()
            .filter_map(|answer| answer.get_confused_id(&sound.id))
            .collect();
        candidates.sort_by_cached_key(|other| {
            Reverse((
                confused_ids.iter().filter(|id| **id == other.id).count(),
                sound.entry.confused_with.contains(&other.id),
                other.entry.category == sound.entry.category,
                self.reviews.contains_key(&other.id),
            ))
        });
        candidates.truncate(DISTRACTOR_COUNT);
        candidates
    }
}

fn list_recorded_findings(sound: &CatalogSound) -> &[String] {
    sound
        .get_recording()
        .map_or(&[], |recording| &recording.manifest.finding_ids)
}
