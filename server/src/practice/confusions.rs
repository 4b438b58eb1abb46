//! The pairs of sounds that a learner confuses.

use std::cmp::Reverse;
use std::collections::BTreeSet;

use serde::Serialize;
use utoipa::ToSchema;

/// Only the latest tries count, so that a drill clears its pair.
const MAX_TRY_COUNT: usize = 8;
const MIN_MISS_COUNT: usize = 2;

/// What a learner was asked and what they answered.
pub struct SoundAnswer {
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

impl SoundAnswer {
    /// For a wrong answer that has `sound_id` on either side, returns the other side.
    pub fn get_confused_id(&self, sound_id: &str) -> Option<&str> {
        match (self.sound_id == sound_id, self.chosen_sound_id == sound_id) {
            (true, false) => Some(&self.chosen_sound_id),
            (false, true) => Some(&self.sound_id),
            _ => None,
        }
    }
}

/// Takes `answers` with the latest first. Returns the most often missed pair first.
pub fn find_confusions(answers: &[SoundAnswer]) -> Vec<Confusion> {
    let pairs: BTreeSet<(&String, &String)> = answers
        .iter()
        .map(|answer| (&answer.sound_id, &answer.chosen_sound_id))
        .filter(|(sound_id, chosen_id)| sound_id != chosen_id)
        .map(|(sound_id, chosen_id)| (sound_id.min(chosen_id), sound_id.max(chosen_id)))
        .collect();
    let count_misses = |(first_id, second_id): (&String, &String)| {
        let is_try = |answer: &&SoundAnswer| [first_id, second_id].contains(&&answer.sound_id);
        let tries: Vec<&SoundAnswer> = answers.iter().filter(is_try).take(MAX_TRY_COUNT).collect();
        Confusion {
            sound_id: first_id.clone(),
            other_sound_id: second_id.clone(),
            miss_count: tries
                .iter()
                .filter(|answer| answer.get_confused_id(first_id) == Some(second_id))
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

    fn find_confusions_in_pairs(pairs: &[(&str, &str)]) -> Vec<Confusion> {
        let build_answer = |&(sound_id, chosen_id): &(&str, &str)| SoundAnswer {
            sound_id: sound_id.into(),
            chosen_sound_id: chosen_id.into(),
        };
        find_confusions(&pairs.iter().map(build_answer).collect::<Vec<_>>())
    }

    #[test]
    fn misses_in_both_directions_make_one_pair() {
        let confusions =
            find_confusions_in_pairs(&[("s3", "s4"), ("s4", "s3"), ("s3", "s3"), ("rub", "rub")]);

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
        assert_eq!(find_confusions_in_pairs(&[("s3", "s4")]), []);
    }

    #[test]
    fn eight_correct_answers_clear_a_pair() {
        let answers = [vec![("s3", "s3"); 8], vec![("s3", "s4"); 5]].concat();

        assert_eq!(find_confusions_in_pairs(&answers), []);
    }
}
