use axum::http::StatusCode;
use axum_test::TestResponse;
use chrono::TimeDelta;
use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::lessons::{AssignedLesson, build_answer};
use crate::support::{ResponseExt, TestApp};

async fn accept_attempt(assigned: &AssignedLesson, attempt_id: Uuid) -> TestResponse {
    assigned
        .educator
        .post(&assigned.build_class_path(&format!("attempts/{attempt_id}/accept")))
        .await
}

/// Answers the first question correctly, and then lets `duration` pass.
async fn abandon_attempt(app: &TestApp, assigned: &AssignedLesson, duration: TimeDelta) -> Uuid {
    let attempt_id = assigned.start_attempt().await;
    assigned
        .save_answer(attempt_id, build_answer(0, 1, 0))
        .await;
    app.advance_time(duration).await;
    app.run_queued_jobs().await;
    attempt_id
}

#[sqlx::test]
async fn educator_sees_an_assessments_answers(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let assigned = app.create_assigned_lesson("assessment").await;
    let attempt_id = assigned.start_attempt().await;
    assigned.submit_now(attempt_id, 1).await;

    let review = assigned
        .get_class_json(&format!("attempts/{attempt_id}"))
        .await;

    assert_eq!(
        review["questions"][0]["answer"],
        json!({ "selectedIndexes": [0], "correct": true })
    );
    assert_eq!(review["questions"][1]["answer"], json!(null));
    assert_eq!(review["canAccept"], false);
}

#[sqlx::test]
async fn student_attempts_omit_work_outside_the_class(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let assigned = app.create_assigned_lesson("quiz").await;
    assigned.submit_now(Uuid::new_v4(), 4).await;
    let path = format!("students/{}/attempts", assigned.student.id);
    assert_eq!(assigned.get_class_json(&path).await[0]["score"], 80);

    app.execute_sql("UPDATE attempts SET assignment_id = NULL")
        .await;

    assert_eq!(assigned.get_class_json(&path).await, json!([]));
}

#[sqlx::test]
async fn expired_attempt_shows_the_score_that_it_would_give(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let assigned = app.create_assigned_lesson("quiz").await;
    let attempt_id = abandon_attempt(&app, &assigned, TimeDelta::days(2)).await;

    let review = assigned
        .get_class_json(&format!("attempts/{attempt_id}"))
        .await;

    assert_eq!(
        json!([
            review["attempt"]["status"],
            review["canAccept"],
            review["scoreIfAccepted"]
        ]),
        json!(["expired", true, 20])
    );
}

#[sqlx::test]
async fn accepted_expired_attempt_counts_as_late(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let assigned = app.create_assigned_lesson("quiz").await;
    let attempt_id = abandon_attempt(&app, &assigned, TimeDelta::days(2)).await;

    accept_attempt(&assigned, attempt_id)
        .await
        .assert_status_success();

    assert_eq!(
        assigned.get_result().await,
        json!({ "status": "submitted", "score": 20, "belowPassMark": true, "arrivedLate": true })
    );
}

#[sqlx::test]
async fn late_answers_count_only_once_accepted(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let assigned = app.create_assigned_lesson("assessment").await;
    let attempt_id = abandon_attempt(&app, &assigned, TimeDelta::hours(1)).await;
    assigned.submit_now(attempt_id, 4).await;

    assert_eq!(
        assigned.get_result().await,
        json!({ "status": "submitted", "score": 20, "belowPassMark": true, "hasLateAnswers": true })
    );
    assert_eq!(
        assigned
            .get_class_json(&format!("attempts/{attempt_id}"))
            .await["scoreIfAccepted"],
        80
    );

    accept_attempt(&assigned, attempt_id).await;
    assert_eq!(
        assigned.get_result().await,
        json!({ "status": "submitted", "score": 80 })
    );
}

#[sqlx::test]
async fn open_attempt_cannot_be_accepted(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let assigned = app.create_assigned_lesson("quiz").await;

    let response = accept_attempt(&assigned, assigned.start_attempt().await).await;

    response.assert_error(StatusCode::CONFLICT, "attempt_open");
}

#[sqlx::test]
async fn attempt_cannot_be_reached_through_another_class(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let attempt_id = app
        .create_assigned_lesson("quiz")
        .await
        .start_attempt()
        .await;
    let other = app.create_assigned_lesson("quiz").await;

    other
        .educator
        .get(&other.build_class_path(&format!("attempts/{attempt_id}")))
        .await
        .assert_status_not_found();
    accept_attempt(&other, attempt_id)
        .await
        .assert_error(StatusCode::NOT_FOUND, "not_found");
}
