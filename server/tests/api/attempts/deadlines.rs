use axum::http::StatusCode;
use bellside_server::attempts::completion::accept_late_work;
use bellside_server::attempts::queries::{get_attempt, lock_attempt};
use bellside_server::attempts::{Attempt, AttemptStatus};
use chrono::{TimeDelta, Utc};
use serde_json::Value;
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::lessons::{AssignedLesson, build_answer};
use crate::support::{ResponseExt, TestApp};

const TIME_LIMIT: TimeDelta = TimeDelta::minutes(30);

/// Starts an assessment and answers one of its five questions correctly.
async fn start_with_one_answer(app: &TestApp) -> (AssignedLesson, Uuid) {
    let assessment = app.create_assigned_lesson("assessment").await;
    let attempt_id = assessment.start_attempt().await;
    assessment
        .save_answer(attempt_id, build_answer(0, 1, 0))
        .await;
    (assessment, attempt_id)
}

async fn read_attempt(app: &TestApp, attempt_id: Uuid) -> Attempt {
    get_attempt(&app.pool, attempt_id).await.unwrap()
}

fn get_remaining_minutes(detail: &Value) -> f64 {
    (detail["remainingMs"].as_f64().unwrap() / 60_000.0).round()
}

async fn grant_extra_time(app: &TestApp, minutes: i32) {
    app.execute_sql(&format!(
        "INSERT INTO accommodations (assignment_id, user_id, extra_time_min)
         SELECT assignment_id, user_id, {minutes} FROM student_assignments"
    ))
    .await;
}

#[sqlx::test]
async fn due_time_shortens_the_time_limit(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let assessment = app.create_assigned_lesson("assessment").await;
    app.set_due_in(TimeDelta::minutes(5)).await;

    let detail = assessment.send_start().await.expect_json();

    assert_eq!(get_remaining_minutes(&detail), 5.0);
}

#[sqlx::test]
async fn removed_student_keeps_the_due_time(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (assessment, attempt_id) = start_with_one_answer(&app).await;
    app.set_due_in(TimeDelta::minutes(5)).await;

    app.execute_sql("UPDATE memberships SET status = 'removed'")
        .await;

    let detail = assessment.get_detail(attempt_id).await;
    assert_eq!(get_remaining_minutes(&detail), 5.0);
}

#[sqlx::test]
async fn extra_time_extends_the_time_limit(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let assessment = app.create_assigned_lesson("assessment").await;
    grant_extra_time(&app, 15).await;

    let detail = assessment.send_start().await.expect_json();

    assert_eq!(get_remaining_minutes(&detail), 45.0);
}

#[sqlx::test]
async fn extra_time_extends_the_due_time(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let assessment = app.create_assigned_lesson("assessment").await;
    app.set_due_in(TimeDelta::minutes(5)).await;
    grant_extra_time(&app, 15).await;

    let detail = assessment.send_start().await.expect_json();

    assert_eq!(get_remaining_minutes(&detail), 20.0);
}

#[sqlx::test]
async fn job_submits_at_the_time_limit_while_the_app_is_closed(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (_, attempt_id) = start_with_one_answer(&app).await;
    app.advance_time(TIME_LIMIT + TimeDelta::seconds(11)).await;

    app.run_queued_jobs().await;

    let attempt = read_attempt(&app, attempt_id).await;
    assert_eq!(
        (attempt.score, attempt.submitted_at),
        (Some(20), Some(attempt.started_at + TIME_LIMIT))
    );
}

#[sqlx::test]
async fn reopened_app_gets_a_score_before_the_job_runs(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (assessment, attempt_id) = start_with_one_answer(&app).await;
    app.advance_time(TimeDelta::hours(1)).await;

    assert_eq!(
        assessment.get_detail(attempt_id).await["attempt"]["score"],
        20
    );
}

#[sqlx::test]
async fn start_ends_an_overdue_attempt_before_counting_attempts(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (assessment, _) = start_with_one_answer(&app).await;
    app.advance_time(TimeDelta::hours(1)).await;

    let response = assessment.send_start().await;

    response.assert_error(StatusCode::CONFLICT, "attempts_exhausted");
}

#[sqlx::test]
async fn job_runs_again_after_extra_time_granted_mid_attempt(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (_, attempt_id) = start_with_one_answer(&app).await;
    grant_extra_time(&app, 15).await;
    app.advance_time(TimeDelta::minutes(31)).await;
    app.run_queued_jobs().await;
    assert_eq!(
        read_attempt(&app, attempt_id).await.status,
        AttemptStatus::InProgress
    );

    app.advance_time(TimeDelta::minutes(15)).await;
    app.run_queued_jobs().await;

    assert_eq!(
        read_attempt(&app, attempt_id).await.status,
        AttemptStatus::Submitted
    );
}

#[sqlx::test]
async fn attempt_abandoned_past_the_due_time_expires(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (_, attempt_id) = start_with_one_answer(&app).await;
    app.set_due_in(TimeDelta::minutes(5)).await;
    app.advance_time(TimeDelta::hours(1)).await;

    app.run_queued_jobs().await;

    assert_eq!(
        read_attempt(&app, attempt_id).await.status,
        AttemptStatus::Expired
    );
}

#[sqlx::test]
async fn submission_in_the_grace_period_counts(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (assessment, attempt_id) = start_with_one_answer(&app).await;
    app.advance_time(TIME_LIMIT + TimeDelta::seconds(1)).await;

    let attempt = assessment.submit_now(attempt_id, 3).await.expect_json();

    assert_eq!(attempt["score"], 60);
}

#[sqlx::test]
async fn device_clock_cannot_extend_an_assessment(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (assessment, attempt_id) = start_with_one_answer(&app).await;
    app.advance_time(TimeDelta::minutes(35)).await;

    let response = assessment
        .submit_at(attempt_id, 5, Utc::now() - TimeDelta::minutes(10))
        .await;

    assert_eq!(response.expect_json()["score"], 20);
}

#[sqlx::test]
async fn answer_after_the_grace_period_is_kept_but_not_scored(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (assessment, attempt_id) = start_with_one_answer(&app).await;
    app.advance_time(TIME_LIMIT + TimeDelta::seconds(11)).await;

    assessment
        .save_answer(attempt_id, build_answer(1, 2, 0))
        .await
        .assert_status_success();

    assert_eq!(
        assessment.get_detail(attempt_id).await["attempt"]["score"],
        20
    );
    assert_eq!(app.count_rows("late_answers").await, 1);
}

#[sqlx::test]
async fn accepted_late_answers_are_scored(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (assessment, attempt_id) = start_with_one_answer(&app).await;
    app.advance_time(TimeDelta::hours(1)).await;
    assessment.submit_now(attempt_id, 4).await;

    let mut transaction = app.pool.begin().await.unwrap();
    let attempt = lock_attempt(&mut transaction, attempt_id)
        .await
        .unwrap()
        .unwrap();
    accept_late_work(&app.state, &mut transaction, &attempt)
        .await
        .unwrap();
    transaction.commit().await.unwrap();

    assert_eq!(read_attempt(&app, attempt_id).await.score, Some(80));
}
