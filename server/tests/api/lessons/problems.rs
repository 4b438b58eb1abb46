use bellside_server::lessons::problems::find_problems;
use serde_json::{Value, json};

use super::curriculum::CATALOG;
use crate::support::lessons::build_lesson_content;

/// Returns the problems of a valid quiz after one value is replaced.
fn find_problems_after_edit(pointer: &str, value: Value) -> Value {
    let mut content = build_lesson_content("quiz", 0);
    *content.pointer_mut(pointer).unwrap() = value;
    json!(find_problems(
        &serde_json::from_value(content).unwrap(),
        &CATALOG
    ))
}

#[test]
fn blank_title_is_a_problem() {
    assert_eq!(
        find_problems_after_edit("/title", json!(" ")),
        json!({ "title": "Add a title." })
    );
}

#[test]
fn assessment_needs_a_time_limit() {
    assert!(find_problems_after_edit("/type", json!("assessment"))["timeLimitMin"].is_string());
}

#[test]
fn quiz_needs_a_question() {
    let problems = find_problems_after_edit(
        "/blocks",
        json!([{ "id": "a", "kind": "text", "body": "Hello" }]),
    );

    assert_eq!(problems, json!({ "blocks": "Add at least one question." }));
}

#[test]
fn answer_key_outside_the_choices_is_reported_at_its_block() {
    let problems = find_problems_after_edit("/blocks/2/question/correctIndexes", json!([2]));

    assert_eq!(problems, json!({ "blocks[2]": "Mark the correct answer." }));
}

#[test]
fn single_answer_question_takes_one_correct_choice() {
    let problems = find_problems_after_edit("/blocks/0/question/correctIndexes", json!([0, 1]));

    assert_eq!(
        problems,
        json!({ "blocks[0]": "Mark only one answer as correct." })
    );
}

#[test]
fn unknown_sound_is_a_problem() {
    let problems = find_problems_after_edit("/blocks/1/question/clip/soundId", json!("unknown"));

    assert_eq!(
        problems,
        json!({ "blocks[1]": "This sound can't be played. Choose it again." })
    );
}

#[test]
fn repeated_block_id_is_a_problem() {
    let problems = find_problems_after_edit("/blocks/1/id", json!("q0"));

    assert_eq!(
        problems,
        json!({ "blocks[1]": "This block is in the lesson twice." })
    );
}
