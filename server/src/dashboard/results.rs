//! How one student's attempts at one assignment become one result.

use std::ops::Not;

use chrono::{DateTime, Utc};
use serde::Serialize;
use utoipa::ToSchema;

use crate::attempts::AttemptStatus;
use crate::attempts::deadlines::GRACE_PERIOD;

/// In ascending order of precedence among a student's attempts.
#[derive(Clone, Copy, Debug, Default, PartialEq, PartialOrd, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ResultStatus {
    #[default]
    NotStarted,
    Expired,
    InProgress,
    Submitted,
}

/// False and null fields are omitted, because a large class has 40,000 results.
#[derive(Clone, Debug, Default, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AssignmentResult {
    status: ResultStatus,
    /// The best submitted score.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    score: Option<i32>,
    /// Every score is below the pass mark of the lesson version that its attempt began on.
    #[serde(default, skip_serializing_if = "Not::not")]
    below_pass_mark: bool,
    /// The attempt that counts reached the server after the student's due time.
    #[serde(default, skip_serializing_if = "Not::not")]
    arrived_late: bool,
    /// Answers arrived after their attempt had ended, and the educator can accept them.
    #[serde(default, skip_serializing_if = "Not::not")]
    pub has_late_answers: bool,
    #[serde(default, skip_serializing_if = "Not::not")]
    has_open_attempt: bool,
    /// The student's own due time, if they have an accommodation.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub due_at: Option<DateTime<Utc>>,
}

pub struct AttemptOutcome {
    pub status: AttemptStatus,
    pub score: Option<i32>,
    pub pass_mark: i32,
    pub arrived_late: bool,
}

pub fn is_late_arrival(received_at: Option<DateTime<Utc>>, due_at: DateTime<Utc>) -> bool {
    received_at.is_some_and(|received_at| received_at > due_at + GRACE_PERIOD)
}

impl AssignmentResult {
    /// The best submitted score counts. Of two equal scores, one that arrived in time counts.
    pub fn add_attempt(&mut self, attempt: AttemptOutcome) {
        let AttemptOutcome {
            score,
            arrived_late,
            ..
        } = attempt;
        let status = match attempt.status {
            AttemptStatus::Expired => ResultStatus::Expired,
            AttemptStatus::InProgress => ResultStatus::InProgress,
            AttemptStatus::Submitted => ResultStatus::Submitted,
        };
        self.has_open_attempt |= status == ResultStatus::InProgress;
        if let Some(score) = score {
            let has_passed = self.score.is_some() && !self.below_pass_mark;
            self.below_pass_mark = !has_passed && score < attempt.pass_mark;
        }
        if (status, score, !arrived_late) > (self.status, self.score, !self.arrived_late) {
            (self.status, self.score, self.arrived_late) = (status, score, arrived_late);
        }
    }
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::attempts::AttemptStatus::{Expired, InProgress, Submitted};

    fn combine_attempts(attempts: &[(AttemptStatus, Option<i32>, bool)]) -> AssignmentResult {
        let mut result = AssignmentResult::default();
        for &(status, score, arrived_late) in attempts {
            result.add_attempt(AttemptOutcome {
                status,
                score,
                pass_mark: 70,
                arrived_late,
            });
        }
        result
    }

    #[test]
    fn best_submitted_score_counts() {
        let result = combine_attempts(&[
            (Submitted, Some(40), false),
            (Submitted, Some(80), false),
            (Submitted, Some(60), false),
        ]);

        assert_eq!(result.score, Some(80));
    }

    #[test]
    fn score_stays_during_a_second_attempt() {
        let result = combine_attempts(&[(Submitted, Some(0), false), (InProgress, None, false)]);

        assert_eq!(
            (result.status, result.score, result.has_open_attempt),
            (ResultStatus::Submitted, Some(0), true)
        );
    }

    #[test]
    fn open_attempt_takes_precedence_over_an_expired_one() {
        let result = combine_attempts(&[(InProgress, None, false), (Expired, None, false)]);

        assert_eq!(result.status, ResultStatus::InProgress);
    }

    #[test]
    fn equal_score_in_time_clears_the_late_mark() {
        let result = combine_attempts(&[(Submitted, Some(80), true), (Submitted, Some(80), false)]);

        assert!(!result.arrived_late);
    }
}
