//! When a finding is next reviewed.

use chrono::{DateTime, TimeDelta, Utc};

const INTERVAL_DAYS: [i64; 5] = [1, 3, 7, 21, 60];
/// A review falls due this much early, so that yesterday evening's sounds are due in the morning.
const DUE_MARGIN: TimeDelta = TimeDelta::hours(12);

pub struct AnswerOutcome {
    pub correct: bool,
    pub answered_at: DateTime<Utc>,
}

#[derive(Clone, Copy, Debug, PartialEq)]
pub struct Review {
    /// Whether the learner has ever named the finding correctly.
    pub learned: bool,
    pub due_at: DateTime<Utc>,
}

/// Replays a finding's `outcomes`, oldest first, so that the order in which offline answers arrive
/// does not matter. A correct answer advances the interval only when the review was due.
pub fn compute_review(outcomes: &[AnswerOutcome]) -> Review {
    let mut interval_index = 0;
    let mut due_at = DateTime::<Utc>::UNIX_EPOCH;
    for (index, outcome) in outcomes.iter().enumerate() {
        if index == 0 || !outcome.correct {
            interval_index = 0;
        } else if outcome.answered_at >= due_at {
            interval_index = (interval_index + 1).min(INTERVAL_DAYS.len() - 1);
        } else {
            continue;
        }
        due_at = outcome.answered_at + TimeDelta::days(INTERVAL_DAYS[interval_index]) - DUE_MARGIN;
    }
    Review {
        learned: outcomes.iter().any(|outcome| outcome.correct),
        due_at,
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    /// Takes each answer's day and whether it was correct, and returns the day of the next review.
    fn compute_due_day(answers: &[(i64, bool)]) -> i64 {
        let build_outcome = |&(day, correct)| AnswerOutcome {
            correct,
            answered_at: DateTime::UNIX_EPOCH + TimeDelta::days(day),
        };
        let outcomes: Vec<AnswerOutcome> = answers.iter().map(build_outcome).collect();
        (compute_review(&outcomes).due_at + DUE_MARGIN - DateTime::UNIX_EPOCH).num_days()
    }

    #[test]
    fn intervals_grow_to_60_days() {
        let answers = [0, 1, 4, 11, 32, 92].map(|day| (day, true));

        let due_days: Vec<i64> = (1..=answers.len())
            .map(|count| compute_due_day(&answers[..count]))
            .collect();

        assert_eq!(due_days, [1, 4, 11, 32, 92, 152]);
    }

    #[test]
    fn miss_restarts_the_intervals() {
        assert_eq!(
            compute_due_day(&[(0, true), (1, true), (4, true), (11, false)]),
            12
        );
    }

    #[test]
    fn early_correct_answer_keeps_the_due_day() {
        assert_eq!(compute_due_day(&[(0, true), (1, true), (2, true)]), 4);
    }
}
