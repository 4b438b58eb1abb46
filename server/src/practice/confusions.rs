//! The pairs of sounds that a learner mixes up.

use std::cmp::Reverse;
use std::collections::BTreeSet;

use serde::Serialize;
use utoipa::ToSchema;

/// Only the latest tries count, so that a drill clears its pair.
const TRY_WINDOW: usize = 8;
const MIN_MISS_COUNT: usize = 2;

/// What a learner was asked and what they answered.
pub struct Guess {
    pub sound_id: String,
    pub chosen_sound_id: String,
}

#[derive(Debug, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Confusion {
    pub sound_id: String,
    pub other_sound_id: String,
    /// How many of the last `tryCount` tries at either sound named the other.
    pub miss_count: usize,
    pub try_count: usize,
}

impl Guess {
    pub fn confuses(&self, first_id: &str, second_id: &str) -> bool {
        let pair = (self.sound_id.as_str(), self.chosen_sound_id.as_str());
        pair == (first_id, second_id) || pair == (second_id, first_id)
    }
}

/// Takes `guesses` with the latest first. Returns the most often missed pair first.
pub fn find_confusions(guesses: &[Guess]) -> Vec<Confusion> {
    let pairs: BTreeSet<(&String, &String)> = guesses
        .iter()
        .map(|guess| (&guess.sound_id, &guess.chosen_sound_id))
        .filter(|(sound_id, chosen_id)| sound_id != chosen_id)
        .map(|(sound_id, chosen_id)| (sound_id.min(chosen_id), sound_id.max(chosen_id)))
        .collect();
    let count_misses = |(first_id, second_id): (&String, &String)| {
        let is_try = |guess: &&Guess| [first_id, second_id].contains(&&guess.sound_id);
        let tries: Vec<&Guess> = guesses.iter().filter(is_try).take(TRY_WINDOW).collect();
        Confusion {
            sound_id: first_id.clone(),
            other_sound_id: second_id.clone(),
            miss_count: tries
                .iter()
                .filter(|guess| guess.confuses(first_id, second_id))
                .count(),
            try_count: tries.len(),
        }
    };
    let mut confusions: Vec<Confusion> = pairs.into_iter().map(count_misses).collect();
    confusions.retain(|confusion| confusion.miss_count >= MIN_MISS_COUNT);
    confusions.sort_by_key(|confusion| Reverse(confusion.miss_count));
    confusions
}

#[cfg(test)]
mod tests {
    use super::*;

    fn find_in(pairs: &[(&str, &str)]) -> Vec<Confusion> {
        let build_guess = |&(sound_id, chosen_id): &(&str, &str)| Guess {
            sound_id: sound_id.into(),
            chosen_sound_id: chosen_id.into(),
        };
        find_confusions(&pairs.iter().map(build_guess).collect::<Vec<_>>())
    }

    #[test]
    fn misses_in_both_directions_make_one_pair() {
        let confusions = find_in(&[("s3", "s4"), ("s4", "s3"), ("s3", "s3"), ("rub", "rub")]);

        let expected = Confusion {
            sound_id: "s3".into(),
            other_sound_id: "s4".into(),
            miss_count: 2,
            try_count: 3,
        };
        assert_eq!(confusions, [expected]);
    }

    #[test]
    fn one_miss_is_no_confusion() {
        assert_eq!(find_in(&[("s3", "s4")]), []);
    }

    #[test]
    fn eight_correct_answers_clear_a_pair() {
        let guesses = [vec![("s3", "s3"); 8], vec![("s3", "s4"); 5]].concat();

        assert_eq!(find_in(&guesses), []);
    }
}
