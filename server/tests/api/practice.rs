use std::collections::BTreeSet;

use axum::http::StatusCode;
use chrono::{TimeDelta, Utc};
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::lessons::build_answer;
use crate::support::{ResponseExt, TestApp, TestUser};

fn build_practice_answer(sound_id: &str, chosen_sound_id: &str, age: TimeDelta) -> Value {
    json!({
        "id": Uuid::new_v4(), "soundId": sound_id, "clipSoundId": sound_id,
        "chosenSoundId": chosen_sound_id, "answeredAt": Utc::now() - age,
    })
}

async fn send_answer(user: &TestUser, sound_id: &str, chosen_sound_id: &str, age_days: i64) {
    let answer = build_practice_answer(sound_id, chosen_sound_id, TimeDelta::days(age_days));
    user.post("/practice/answers")
        .json(&answer)
        .await
        .assert_status_success();
}

async fn get_items(user: &TestUser, path: &str) -> Vec<Value> {
    user.get(path).await.expect_json()["items"]
        .as_array()
        .unwrap()
        .clone()
}

fn list_choices(item: &Value) -> Vec<&str> {
    item["choiceSoundIds"]
        .as_array()
        .unwrap()
        .iter()
        .map(|id| id.as_str().unwrap())
        .collect()
}

#[sqlx::test]
async fn first_round_teaches_three_findings_of_one_category(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let round = app
        .create_subscriber()
        .await
        .get("/practice/round")
        .await
        .expect_json();

    assert_eq!(
        round["newSoundIds"],
        json!(["normal-heart", "atrial-fibrillation", "aortic-stenosis"])
    );
    assert_eq!(round["items"].as_array().unwrap().len(), 12);
}

#[sqlx::test]
async fn round_starts_with_the_due_findings_of_any_category(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_subscriber().await;
    send_answer(&user, "s3-gallop", "s3-gallop", 2).await;
    send_answer(&user, "rhonchi", "rhonchi", 2).await;

    let items = get_items(&user, "/practice/round").await;

    let first_ids: BTreeSet<_> = items[..2]
        .iter()
        .map(|item| item["soundId"].as_str().unwrap())
        .collect();
    assert_eq!(first_ids, BTreeSet::from(["rhonchi", "s3-gallop"]));
}

#[sqlx::test]
async fn finding_answered_today_is_not_due(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_subscriber().await;
    send_answer(&user, "s3-gallop", "s3-gallop", 0).await;

    assert_eq!(
        user.get("/practice/round").await.expect_json()["dueCount"],
        0
    );
}

#[sqlx::test]
async fn missed_finding_is_taught_again(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_subscriber().await;
    send_answer(&user, "rhonchi", "stertor", 0).await;

    assert_eq!(
        user.get("/practice/round").await.expect_json()["newSoundIds"][0],
        "rhonchi"
    );
}

#[sqlx::test]
async fn distractors_include_what_the_learner_confuses(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_subscriber().await;
    send_answer(&user, "s3-gallop", "s3-gallop", 3).await;
    send_answer(&user, "s3-gallop", "pulmonic-stenosis", 2).await;

    let items = get_items(&user, "/practice/round").await;

    assert!(list_choices(&items[0]).contains(&"pulmonic-stenosis"));
}

#[sqlx::test]
async fn distractors_never_share_an_exclusion_group_with_the_answer(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_subscriber().await;
    send_answer(&user, "s3-gallop", "s3-gallop", 3).await;
    send_answer(&user, "s3-gallop", "pericardial-knock", 2).await;

    let items = get_items(&user, "/practice/round").await;

    assert!(!list_choices(&items[0]).contains(&"pericardial-knock"));
}

#[sqlx::test]
async fn free_round_uses_only_free_sounds(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let items = get_items(&app.create_learner().await, "/practice/round").await;

    let is_premium = |id: &str| app.state.catalog.get_sound(id).unwrap().entry.premium;
    assert!(!items.iter().flat_map(list_choices).any(is_premium));
}

#[sqlx::test]
async fn each_item_is_another_playable_patient(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let items = get_items(&app.create_subscriber().await, "/practice/round").await;

    let clips: BTreeSet<String> = items.iter().map(|item| item["clip"].to_string()).collect();
    assert_eq!(clips.len(), 12);
    for clip in clips {
        assert!(
            app.state
                .catalog
                .validate_clip(&serde_json::from_str(&clip).unwrap())
                .is_ok()
        );
    }
}

#[sqlx::test]
async fn replayed_answer_is_recorded_once(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_learner().await;
    let answer = build_practice_answer("vesicular", "vesicular", TimeDelta::zero());
    user.post("/practice/answers").json(&answer).await;

    user.post("/practice/answers")
        .json(&answer)
        .await
        .assert_status_success();

    assert_eq!(app.count_rows("identifications").await, 1);
}

#[sqlx::test]
async fn drill_offers_only_its_pair(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let items = get_items(
        &app.create_subscriber().await,
        "/practice/drill?soundId=s3-gallop&otherSoundId=s4-gallop",
    )
    .await;

    let choices: BTreeSet<&str> = items.iter().flat_map(list_choices).collect();
    assert_eq!(choices, BTreeSet::from(["s3-gallop", "s4-gallop"]));
}

#[sqlx::test]
async fn drill_of_premium_sounds_needs_an_entitlement(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let response = app
        .create_learner()
        .await
        .get("/practice/drill?soundId=s3-gallop&otherSoundId=s4-gallop")
        .await;

    response.assert_error(StatusCode::FORBIDDEN, "premium_required");
}

/// Misses two questions of a new assignment, and returns the student's confusions.
async fn list_confusions_after_misses(app: &TestApp, lesson_type: &str) -> Value {
    let lesson = app.create_assigned_lesson(lesson_type).await;
    let mut submission = lesson.build_submission(lesson.start_attempt().await, 0, Utc::now());
    submission["answers"] = json!([build_answer(0, 1, 1), build_answer(1, 2, 1)]);
    lesson
        .student
        .post("/attempts")
        .json(&submission)
        .await
        .assert_status_ok();
    lesson.student.get("/progress").await.expect_json()["confusions"].take()
}

#[sqlx::test]
async fn quiz_misses_show_as_a_confusion(pool: PgPool) {
    let confusions = list_confusions_after_misses(&TestApp::new(pool).await, "quiz").await;

    let expected = json!({ "soundId": "aortic-stenosis", "otherSoundId": "mitral-regurgitation", "missCount": 2, "tryCount": 2 });
    assert_eq!(confusions, json!([expected]));
}

#[sqlx::test]
async fn assessment_misses_give_no_hint(pool: PgPool) {
    let confusions = list_confusions_after_misses(&TestApp::new(pool).await, "assessment").await;

    assert_eq!(confusions, json!([]));
}
