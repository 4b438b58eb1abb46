use axum::http::StatusCode;
use futures_util::future::join_all;
use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::lessons::build_answer;
use crate::support::{ResponseExt, TestApp};

#[sqlx::test]
async fn saved_answers_resume_on_another_device(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let assessment = app.create_assigned_lesson("assessment").await;
    let attempt_id = assessment.start_attempt().await;
    assessment
        .save_answer(attempt_id, build_answer(0, 1, 1))
        .await;

    let resumed = assessment.send_start().await.expect_json();

    assert_eq!(resumed["attempt"]["id"], json!(attempt_id));
    assert_eq!(resumed["answers"], json!([build_answer(0, 1, 1)]));
}

#[sqlx::test]
async fn retried_old_answer_does_not_replace_a_newer_one(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let assessment = app.create_assigned_lesson("assessment").await;
    let attempt_id = assessment.start_attempt().await;
    assessment
        .save_answer(attempt_id, build_answer(0, 2, 0))
        .await;

    assessment
        .save_answer(attempt_id, build_answer(0, 1, 1))
        .await
        .assert_status_success();

    assert_eq!(
        assessment.get_detail(attempt_id).await["answers"],
        json!([build_answer(0, 2, 0)])
    );
}

#[sqlx::test]
async fn submission_scores_saved_answers_that_it_does_not_repeat(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let assessment = app.create_assigned_lesson("assessment").await;
    let attempt_id = assessment.start_attempt().await;
    assessment
        .save_answer(attempt_id, build_answer(4, 9, 0))
        .await;

    let attempt = assessment.submit_now(attempt_id, 2).await.expect_json();

    assert_eq!(attempt["score"], 60);
}

#[sqlx::test]
async fn replay_after_submission_is_not_a_late_answer(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let assessment = app.create_assigned_lesson("assessment").await;
    let attempt_id = assessment.start_attempt().await;
    assessment.submit_now(attempt_id, 1).await;

    assessment
        .save_answer(attempt_id, build_answer(0, 1, 0))
        .await
        .assert_status_success();

    assert_eq!(app.count_rows("late_answers").await, 0);
}

#[sqlx::test]
async fn answer_to_an_unknown_question_is_refused(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let assessment = app.create_assigned_lesson("assessment").await;
    let attempt_id = assessment.start_attempt().await;

    assessment
        .save_answer(attempt_id, build_answer(9, 1, 0))
        .await
        .assert_field_error("blockId");
}

#[sqlx::test]
async fn another_learner_cannot_answer(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let attempt_id = app
        .create_assigned_lesson("assessment")
        .await
        .start_attempt()
        .await;
    let stranger = app.create_subscriber().await;

    let response = stranger
        .put(&format!("/attempts/{attempt_id}/answers"))
        .json(&build_answer(0, 1, 0))
        .await;

    response.assert_error(StatusCode::NOT_FOUND, "not_found");
}

#[sqlx::test]
async fn signed_out_session_saves_no_answer(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let assessment = app.create_assigned_lesson("assessment").await;
    let attempt_id = assessment.start_attempt().await;
    assessment.student.post("/auth/signout").await;

    let response = assessment
        .save_answer(attempt_id, build_answer(0, 1, 0))
        .await;

    response.assert_status_unauthorized();
    assert_eq!(app.count_rows("answers").await, 0);
}

#[sqlx::test]
async fn newer_of_two_simultaneous_answers_is_kept(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let assessment = app.create_assigned_lesson("assessment").await;
    let attempt_id = assessment.start_attempt().await;

    let (newer, older) = tokio::join!(
        assessment.save_answer(attempt_id, build_answer(0, 2, 0)),
        assessment.save_answer(attempt_id, build_answer(0, 1, 1)),
    );

    newer.assert_status_success();
    older.assert_status_success();
    assert_eq!(
        assessment.get_detail(attempt_id).await["answers"],
        json!([build_answer(0, 2, 0)])
    );
}

#[sqlx::test]
async fn each_of_several_simultaneous_answers_gets_its_own_status(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let assessment = app.create_assigned_lesson("assessment").await;
    let attempt_id = assessment.start_attempt().await;

    let responses = join_all([
        assessment.save_answer(Uuid::new_v4(), build_answer(0, 1, 0)),
        assessment.save_answer(attempt_id, build_answer(0, 1, 0)),
        assessment.save_answer(attempt_id, build_answer(99, 2, 0)),
    ])
    .await;

    let statuses: Vec<u16> = responses
        .iter()
        .map(|response| response.status_code().as_u16())
        .collect();
    assert_eq!(statuses, [404, 204, 422]);
}

#[sqlx::test]
async fn answer_that_waits_for_a_submission_is_late(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let assessment = app.create_assigned_lesson("assessment").await;
    let attempt_id = assessment.start_attempt().await;
    let mut submission = app.pool.begin().await.unwrap();
    sqlx::query("UPDATE attempts SET status = 'submitted', submitted_at = now()")
        .execute(&mut *submission)
        .await
        .unwrap();

    tokio::join!(
        assessment.save_answer(attempt_id, build_answer(0, 1, 0)),
        async {
            app.wait_for_blocked_statement().await;
            submission.commit().await.unwrap();
        }
    );

    assert_eq!(app.count_rows("answers WHERE late").await, 1);
}
