//! Plans a round: reviews of learned findings across categories, then new findings of one category.

use std::collections::HashMap;

use chrono::{DateTime, Utc};
use rand::Rng;
use rand::seq::SliceRandom;
use serde::Serialize;
use synthesis::Category;
use utoipa::ToSchema;

use super::confusions::SoundAnswer;
use super::items::{PracticeItem, generate_simulated_clip};
use super::schedule::Review;
use crate::sounds::{Catalog, CatalogSound, SoundLevel};

/// About five minutes.
const ROUND_ITEM_COUNT: usize = 12;
const DRILL_ITEM_COUNT: usize = 8;
const MAX_NEW_FINDING_COUNT: usize = 3;
const ITEMS_PER_NEW_FINDING: usize = 2;

pub struct Learner<'a> {
    pub catalog: &'a Catalog,
    /// The sounds that the learner can play, with whether they have heard each.
    pub playable_sounds: HashMap<String, bool>,
    pub reviews: HashMap<String, Review>,
    pub recent_answers: Vec<SoundAnswer>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PracticeRound {
    /// How many findings are due for review, in this round or beyond it.
    due_count: usize,
    /// The findings that the app teaches, one by one, before it asks about them.
    new_sound_ids: Vec<String>,
    items: Vec<PracticeItem>,
}

impl<'a> Learner<'a> {
    pub fn iter_playable_sounds(&self) -> impl Iterator<Item = &'a CatalogSound> {
        self.catalog
            .sounds
            .values()
            .filter(|sound| self.playable_sounds.contains_key(&sound.id))
    }

    pub fn has_heard(&self, sound: &CatalogSound) -> bool {
        self.playable_sounds.get(&sound.id) == Some(&true)
    }

    pub fn list_playable_findings(&self) -> Vec<&'a CatalogSound> {
        self.iter_playable_sounds()
            .filter(|sound| sound.get_simulation().is_some())
            .collect()
    }

    pub fn plan_round(&self, now: DateTime<Utc>, rng: &mut impl Rng) -> PracticeRound {
        let is_learned = |sound: &&CatalogSound| {
            self.reviews
                .get(&sound.id)
                .is_some_and(|review| review.learned)
        };
        let (mut learned, unlearned): (Vec<_>, Vec<_>) = self
            .list_playable_findings()
            .into_iter()
            .partition(is_learned);
        learned.sort_by_key(|sound| self.reviews[&sound.id].due_at);
        let due_count = learned
            .iter()
            .filter(|sound| self.reviews[&sound.id].due_at <= now)
            .count();

        // Due reviews come before new findings, and early reviews fill what is left.
        let free_item_count = ROUND_ITEM_COUNT.saturating_sub(due_count);
        let new_findings =
            self.choose_new_findings(unlearned, free_item_count / ITEMS_PER_NEW_FINDING);
        learned.truncate(ROUND_ITEM_COUNT - new_findings.len() * ITEMS_PER_NEW_FINDING);
        let filler_candidates = if new_findings.is_empty() {
            &learned
        } else {
            &new_findings
        };
        let filler_count = ROUND_ITEM_COUNT - learned.len();
        let mut filler_findings: Vec<&CatalogSound> = filler_candidates
            .iter()
            .copied()
            .cycle()
            .take(filler_count)
            .collect();
        learned.shuffle(rng);
        filler_findings.shuffle(rng);

        let mut items = Vec::new();
        for sound in learned {
            items.push(self.build_review_item(sound, &items, rng));
        }
        items.extend(
            filler_findings
                .into_iter()
                .map(|sound| self.build_simulated_item(sound, rng)),
        );
        PracticeRound {
            due_count,
            new_sound_ids: new_findings.iter().map(|sound| sound.id.clone()).collect(),
            items,
        }
    }

    /// Prefers findings that the learner has missed, then those heard in the Library, then core
    /// ones. Ties go to the category with the fewest reviews, so that the categories take turns.
    fn choose_new_findings(
        &self,
        mut unlearned: Vec<&'a CatalogSound>,
        max_count: usize,
    ) -> Vec<&'a CatalogSound> {
        let mut review_counts: HashMap<Category, usize> = HashMap::new();
        for sound in self
            .reviews
            .keys()
            .filter_map(|id| self.catalog.get_sound(id))
        {
            *review_counts.entry(sound.entry.category).or_default() += 1;
        }
        unlearned.sort_by_cached_key(|sound| {
            let is_advanced = sound
                .get_simulation()
                .is_some_and(|simulation| simulation.level != SoundLevel::Core);
            let is_untried = !self.reviews.contains_key(&sound.id);
            // The free sounds are the commonest findings.
            (
                is_untried,
                !self.has_heard(sound),
                is_advanced,
                sound.entry.premium,
                review_counts.get(&sound.entry.category).copied(),
                sound.entry.position,
            )
        });
        let category = unlearned.first().map(|sound| sound.entry.category);
        unlearned.retain(|sound| Some(sound.entry.category) == category);
        unlearned.truncate(max_count.min(MAX_NEW_FINDING_COUNT));
        unlearned
    }
}

/// Asks for each of two sounds equally often, with only those two as choices.
pub fn plan_drill(pair: [&CatalogSound; 2], rng: &mut impl Rng) -> PracticeRound {
    let mut items: Vec<PracticeItem> = (0..DRILL_ITEM_COUNT)
        .map(|index| {
            let (sound, other) = (pair[index % 2], pair[1 - index % 2]);
            PracticeItem::new(sound, generate_simulated_clip(sound, rng), &[other], rng)
        })
        .collect();
    items.shuffle(rng);
    PracticeRound {
        due_count: 0,
        new_sound_ids: Vec::new(),
        items,
    }
}
