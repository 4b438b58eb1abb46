use axum::http::StatusCode;
use bellside_server::attempts::queries::{lock_attempt, lock_user_results};
use chrono::{DateTime, SubsecRound, TimeDelta, Utc};
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::lessons::{build_answer, build_lesson_content};
use crate::support::{ResponseExt, TestApp};

fn parse_time(value: &Value) -> DateTime<Utc> {
    value.as_str().unwrap().parse().unwrap()
}

#[sqlx::test]
async fn quiz_with_four_of_five_scores_80_and_completes(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let quiz = app.create_assigned_lesson("quiz").await;

    let attempt = quiz.submit_now(Uuid::new_v4(), 4).await.expect_json();

    assert_eq!(attempt["score"], 80);
    assert_eq!(app.count_rows("progress").await, 1);
}

#[sqlx::test]
async fn quiz_below_the_pass_mark_does_not_complete(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let quiz = app.create_assigned_lesson("quiz").await;

    quiz.submit_now(Uuid::new_v4(), 3).await.assert_status_ok();

    assert_eq!(app.count_rows("progress").await, 0);
}

#[sqlx::test]
async fn replayed_submission_makes_one_attempt(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let quiz = app.create_assigned_lesson("quiz").await;
    let attempt_id = Uuid::new_v4();
    quiz.submit_now(attempt_id, 4).await;

    quiz.submit_now(attempt_id, 4).await.assert_status_ok();

    assert_eq!(app.count_rows("attempts").await, 1);
}

#[sqlx::test]
async fn replay_cannot_change_the_score(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let quiz = app.create_assigned_lesson("quiz").await;
    let attempt_id = Uuid::new_v4();
    quiz.submit_now(attempt_id, 1).await;

    let attempt = quiz.submit_now(attempt_id, 5).await.expect_json();

    assert_eq!(attempt["score"], 20);
}

#[sqlx::test]
async fn earliest_submission_time_wins(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let quiz = app.create_assigned_lesson("quiz").await;
    let attempt_id = Uuid::new_v4();
    let earliest_time = Utc::now().trunc_subsecs(0) - TimeDelta::hours(2);
    quiz.submit_now(attempt_id, 4).await;
    quiz.submit_at(attempt_id, 4, earliest_time).await;

    let attempt = quiz.submit_now(attempt_id, 4).await.expect_json();

    assert_eq!(parse_time(&attempt["submittedAt"]), earliest_time);
}

#[sqlx::test]
async fn future_submission_time_is_clamped_to_now(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let quiz = app.create_assigned_lesson("quiz").await;

    let attempt = quiz
        .submit_at(Uuid::new_v4(), 4, Utc::now() + TimeDelta::days(3))
        .await
        .expect_json();

    assert!(parse_time(&attempt["submittedAt"]) <= Utc::now());
}

#[sqlx::test]
async fn submission_time_is_clamped_to_the_open_time(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let quiz = app.create_assigned_lesson("quiz").await;

    let attempt = quiz
        .submit_at(Uuid::new_v4(), 4, Utc::now() - TimeDelta::days(3))
        .await
        .expect_json();

    let assignments = quiz.student.get("/me/assignments").await.expect_json();
    assert_eq!(attempt["submittedAt"], assignments[0]["opensAt"]);
}

#[sqlx::test]
async fn quiz_finished_offline_in_time_counts_after_it_expired(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let quiz = app.create_assigned_lesson("quiz").await;
    let attempt_id = quiz.start_attempt().await;
    app.advance_time(TimeDelta::hours(25)).await;
    app.run_queued_jobs().await;

    let attempt = quiz
        .submit_at(attempt_id, 4, Utc::now() - TimeDelta::hours(2))
        .await
        .expect_json();

    assert_eq!(
        (&attempt["status"], &attempt["score"]),
        (&json!("submitted"), &json!(80))
    );
}

#[sqlx::test]
async fn quiz_finished_after_the_due_time_expires_with_its_answers(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let quiz = app.create_assigned_lesson("quiz").await;
    app.set_due_in(TimeDelta::hours(-1)).await;

    let attempt = quiz.submit_now(Uuid::new_v4(), 4).await.expect_json();

    assert_eq!(attempt["status"], "expired");
    assert_eq!(app.count_rows("answers").await, 4);
}

#[sqlx::test]
async fn removed_students_quiz_expires_after_the_due_time(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let quiz = app.create_assigned_lesson("quiz").await;
    let attempt_id = quiz.start_attempt().await;
    app.execute_sql("UPDATE memberships SET status = 'removed'")
        .await;
    app.set_due_in(TimeDelta::hours(-1)).await;

    let attempt = quiz.submit_now(attempt_id, 4).await.expect_json();

    assert_eq!(attempt["status"], "expired");
}

#[sqlx::test]
async fn offline_attempt_is_scored_on_the_version_that_it_began_on(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let quiz = app.create_assigned_lesson("quiz").await;
    app.publish_content(&quiz.lesson_id, build_lesson_content("quiz", 1))
        .await;

    let attempt = quiz.submit_now(Uuid::new_v4(), 5).await.expect_json();

    assert_eq!(attempt["score"], 100);
}

#[sqlx::test]
async fn assessment_cannot_be_submitted_without_a_start(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let assessment = app.create_assigned_lesson("assessment").await;

    let response = assessment.submit_now(Uuid::new_v4(), 5).await;

    response.assert_error(StatusCode::NOT_FOUND, "not_found");
}

#[sqlx::test]
async fn answer_to_an_unknown_question_names_its_field(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let quiz = app.create_assigned_lesson("quiz").await;
    let mut body = quiz.build_submission(Uuid::new_v4(), 2, Utc::now());
    body["answers"][1] = build_answer(9, 2, 0);

    quiz.student
        .post("/attempts")
        .json(&body)
        .await
        .assert_field_error("answers[1].blockId");
}

#[sqlx::test]
async fn another_learner_cannot_submit_an_unassigned_lesson(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let quiz = app.create_assigned_lesson("quiz").await;
    let stranger = app.create_subscriber().await;

    let response = stranger
        .post("/attempts")
        .json(&quiz.build_submission(Uuid::new_v4(), 5, Utc::now()))
        .await;

    response.assert_error(StatusCode::NOT_FOUND, "not_found");
}

#[sqlx::test]
async fn attempts_are_listed_in_pages_of_20(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let quiz = app.create_assigned_lesson("quiz").await;
    app.execute_sql(&format!(
        "INSERT INTO attempts (id, user_id, lesson_id, lesson_version_id, started_at)
         SELECT gen_random_uuid(), '{}', '{}', '{}', now() FROM generate_series(1, 23)",
        quiz.student.id, quiz.lesson_id, quiz.version_id,
    ))
    .await;
    let first_page = quiz.student.get("/attempts").await.expect_json();

    let path = format!(
        "/attempts?cursor={}",
        first_page["nextCursor"].as_str().unwrap()
    );
    let second_page = quiz.student.get(&path).await.expect_json();

    assert_eq!(second_page["items"].as_array().unwrap().len(), 3);
    assert_eq!(second_page["nextCursor"], Value::Null);
}

#[sqlx::test]
async fn start_with_a_submitted_id_does_not_open_a_locked_lesson(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let quiz = app.create_assigned_lesson("quiz").await;
    app.execute_sql("UPDATE licenses SET ends_at = now()").await;
    let attempt_id = Uuid::new_v4();
    quiz.submit_now(attempt_id, 0).await.assert_status_ok();

    let body = json!({ "id": attempt_id, "lessonId": quiz.lesson_id });
    let response = quiz.student.post("/attempts/start").json(&body).await;

    response.assert_error(StatusCode::FORBIDDEN, "premium_required");
}

#[sqlx::test]
async fn start_refuses_the_id_of_an_attempt_at_another_lesson(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let quiz = app.create_assigned_lesson("quiz").await;
    let attempt_id = quiz.start_attempt().await;
    let lessons = quiz.student.get("/lessons").await.expect_json();

    let body = json!({ "id": attempt_id, "lessonId": lessons[0]["id"] });
    let response = quiz.student.post("/attempts/start").json(&body).await;

    response.assert_error(StatusCode::NOT_FOUND, "not_found");
}

#[sqlx::test]
async fn acceptance_during_a_submission_does_not_deadlock(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let quiz = app.create_assigned_lesson("quiz").await;
    let attempt_id = quiz.start_attempt().await;
    app.execute_sql("UPDATE attempts SET status = 'expired'")
        .await;
    let mut transaction = app.pool.begin().await.unwrap();
    lock_user_results(&mut transaction, quiz.student.id)
        .await
        .unwrap();

    let path = format!("/classes/{}/attempts/{attempt_id}/accept", quiz.class_id);
    let finish_submission = async {
        app.wait_for_blocked_statement().await;
        lock_attempt(&mut transaction, attempt_id).await.unwrap();
        transaction.commit().await.unwrap();
    };
    let (response, ()) = tokio::join!(quiz.educator.post(&path).into_future(), finish_submission);

    response.assert_status(StatusCode::NO_CONTENT);
}

#[sqlx::test]
async fn start_whose_reply_was_lost_is_scored_on_the_played_version(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let quiz = app.create_assigned_lesson("quiz").await;
    app.publish_content(&quiz.lesson_id, build_lesson_content("quiz", 1))
        .await;
    let attempt_id = quiz.start_attempt().await;

    let attempt = quiz.submit_now(attempt_id, 5).await.expect_json();

    assert_eq!(attempt["score"], 100);
}

#[sqlx::test]
async fn attempt_with_saved_answers_keeps_its_version(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let quiz = app.create_assigned_lesson("quiz").await;
    let version_id = app
        .publish_content(&quiz.lesson_id, build_lesson_content("quiz", 1))
        .await;
    let attempt_id = quiz.start_attempt().await;
    quiz.save_answer(attempt_id, build_answer(0, 1, 1)).await;

    let attempt = quiz.submit_now(attempt_id, 5).await.expect_json();

    assert_eq!(attempt["lessonVersionId"], json!(version_id));
}

#[sqlx::test]
async fn assessment_cannot_be_submitted_against_an_older_version(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let assessment = app.create_assigned_lesson("assessment").await;
    app.publish_content(&assessment.lesson_id, build_lesson_content("assessment", 1))
        .await;
    let attempt_id = assessment.start_attempt().await;

    let attempt = assessment.submit_now(attempt_id, 5).await.expect_json();

    assert_eq!(attempt["score"], 0);
}

#[sqlx::test]
async fn newer_answers_of_a_second_device_are_kept_as_late(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let quiz = app.create_assigned_lesson("quiz").await;
    let attempt_id = quiz.start_attempt().await;
    quiz.submit_now(attempt_id, 2).await;

    let attempt = quiz.submit_now(attempt_id, 5).await.expect_json();

    assert_eq!(attempt["hasLateAnswers"], true);
}

#[sqlx::test]
async fn replay_has_no_late_answers(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let quiz = app.create_assigned_lesson("quiz").await;
    let attempt_id = quiz.start_attempt().await;
    quiz.submit_now(attempt_id, 2).await;

    let attempt = quiz.submit_now(attempt_id, 2).await.expect_json();

    assert_eq!(attempt["hasLateAnswers"], false);
}

#[sqlx::test]
async fn late_answer_that_equals_the_counted_one_is_not_reported(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let quiz = app.create_assigned_lesson("quiz").await;
    let attempt_id = quiz.start_attempt().await;
    quiz.submit_now(attempt_id, 1).await;

    quiz.save_answer(attempt_id, build_answer(0, 99, 0)).await;

    assert_eq!(
        quiz.get_detail(attempt_id).await["attempt"]["hasLateAnswers"],
        false
    );
}
