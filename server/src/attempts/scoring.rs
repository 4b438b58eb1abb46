//! Scores and completion.

use std::collections::BTreeSet;

use super::Answer;
use crate::lessons::{LessonContent, LessonType, Question};

/// A question scores only if the selected set equals its answer key.
pub fn is_correct(question: &Question, selected_indexes: &[i32]) -> bool {
    BTreeSet::from_iter(selected_indexes) == BTreeSet::from_iter(&question.correct_indexes)
}

/// Returns `None` for a lesson with no questions.
pub fn compute_score(content: &LessonContent, answers: &[Answer]) -> Option<i32> {
    let is_answered_correctly = |(block_id, question): &(&str, &Question)| {
        let answer = answers.iter().find(|answer| answer.block_id == *block_id);
        answer.is_some_and(|answer| is_correct(question, &answer.selected_indexes))
    };
    let question_count = content.iter_questions().count();
    let correct_count = content
        .iter_questions()
        .filter(is_answered_correctly)
        .count();
    (question_count > 0)
        .then(|| (100.0 * correct_count as f64 / question_count as f64).round() as i32)
}

/// A lesson counts when it is finished. The other types count from their pass mark.
pub fn completes_item(content: &LessonContent, score: Option<i32>) -> bool {
    content.lesson_type == LessonType::Lesson
        || score.is_some_and(|score| score >= content.pass_mark)
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;
    use proptest::test_runner::RngSeed;
    use serde_json::json;

    use super::*;

    /// Every question's answer key is choices 0 and 2.
    fn build_content(lesson_type: &str, question_count: usize) -> LessonContent {
        let question = json!({
            "type": "multiple_choice", "prompt": "?", "choices": ["a", "b", "c"],
            "correctIndexes": [0, 2], "explanation": "",
        });
        let blocks: Vec<_> = (0..question_count)
            .map(|index| json!({ "id": index.to_string(), "kind": "question", "question": question }))
            .collect();
        let content = json!({ "type": lesson_type, "title": "", "summary": "", "durationMin": 1, "blocks": blocks });
        serde_json::from_value(content).unwrap()
    }

    fn build_answers(selections: &[Vec<i32>]) -> Vec<Answer> {
        let build_answer = |(index, selection): (usize, &Vec<i32>)| Answer {
            block_id: index.to_string(),
            sequence: 1,
            selected_indexes: selection.clone(),
        };
        selections.iter().enumerate().map(build_answer).collect()
    }

    fn score_selections(question_count: usize, selections: &[Vec<i32>]) -> Option<i32> {
        compute_score(
            &build_content("quiz", question_count),
            &build_answers(selections),
        )
    }

    #[test]
    fn four_of_five_scores_80() {
        assert_eq!(score_selections(5, &vec![vec![0, 2]; 4]), Some(80));
    }

    #[test]
    fn half_a_point_rounds_up() {
        assert_eq!(score_selections(8, &[vec![0, 2]]), Some(13));
    }

    #[test]
    fn selection_order_does_not_matter() {
        assert_eq!(score_selections(1, &[vec![2, 0]]), Some(100));
    }

    #[test]
    fn subset_and_superset_score_nothing() {
        assert_eq!(score_selections(2, &[vec![0], vec![0, 1, 2]]), Some(0));
    }

    #[test]
    fn lesson_without_questions_has_no_score() {
        assert_eq!(score_selections(0, &[]), None);
    }

    #[test]
    fn quiz_completes_from_its_pass_mark() {
        let quiz = build_content("quiz", 1);

        assert_eq!(
            [69, 70].map(|score| completes_item(&quiz, Some(score))),
            [false, true]
        );
    }

    #[test]
    fn lesson_completes_with_any_score() {
        assert!(completes_item(&build_content("lesson", 1), Some(0)));
    }

    fn generate_selections() -> impl Strategy<Value = Vec<Vec<i32>>> {
        prop::collection::vec(prop::sample::subsequence(vec![0, 1, 2], 0..=3), 1..40)
    }

    proptest! {
        #![proptest_config(ProptestConfig { rng_seed: RngSeed::Fixed(1), ..ProptestConfig::default() })]

        #[test]
        fn score_is_the_nearest_percentage(selections in generate_selections()) {
            let correct_count = selections.iter().filter(|selection| **selection == [0, 2]).count();
            let percentage = 100.0 * correct_count as f64 / selections.len() as f64;

            let score = score_selections(selections.len(), &selections).unwrap();

            prop_assert!((f64::from(score) - percentage).abs() <= 0.5);
        }

        #[test]
        fn correcting_an_answer_never_lowers_the_score(mut selections in generate_selections()) {
            let score = score_selections(selections.len(), &selections);

            selections[0] = vec![0, 2];

            prop_assert!(score_selections(selections.len(), &selections) >= score);
        }
    }
}
