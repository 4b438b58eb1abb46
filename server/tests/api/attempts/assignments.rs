use axum::http::StatusCode;
use chrono::{TimeDelta, Utc};
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::lessons::build_lesson_content;
use crate::support::{ResponseExt, TestApp};

const OPEN_TOMORROW: &str = "UPDATE assignments SET opens_at = now() + interval '1 day', due_at = now() + interval '2 days'";

#[sqlx::test]
async fn item_starts_through_its_open_assignment(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let quiz = app.create_assigned_lesson("quiz").await;

    let detail = quiz.send_start().await.expect_json();

    assert_eq!(detail["attempt"]["assignmentId"], json!(quiz.assignment_id));
}

#[sqlx::test]
async fn offline_result_goes_to_the_open_assignment(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let quiz = app.create_assigned_lesson("quiz").await;
    let mut body = quiz.build_submission(Uuid::new_v4(), 4, Utc::now());
    body["assignmentId"] = Value::Null;

    let attempt = quiz
        .student
        .post("/attempts")
        .json(&body)
        .await
        .expect_json();

    assert_eq!(attempt["assignmentId"], json!(quiz.assignment_id));
}

#[sqlx::test]
async fn two_devices_starting_the_last_attempt_share_it(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let assessment = app.create_assigned_lesson("assessment").await;

    let (first_id, second_id) =
        tokio::join!(assessment.start_attempt(), assessment.start_attempt());

    assert_eq!(first_id, second_id);
    assert_eq!(app.count_rows("attempts").await, 1);
}

#[sqlx::test]
async fn start_waits_for_a_start_on_another_instance(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let assessment = app.create_assigned_lesson("assessment").await;
    let mut other_start = app.pool.begin().await.unwrap();
    let other_id: Uuid = sqlx::query_scalar(
        "INSERT INTO attempts (id, user_id, lesson_id, lesson_version_id, assignment_id, started_at)
         SELECT gen_random_uuid(), $1, $2, $3, $4, now() FROM lock_user_results($1) RETURNING id",
    )
    .bind(assessment.student.id)
    .bind(&assessment.lesson_id)
    .bind(assessment.version_id)
    .bind(assessment.assignment_id)
    .fetch_one(&mut *other_start)
    .await
    .unwrap();

    let (attempt_id, ()) = tokio::join!(assessment.start_attempt(), async {
        app.wait_for_blocked_statement().await;
        other_start.commit().await.unwrap();
    });

    assert_eq!(attempt_id, other_id);
}

#[sqlx::test]
async fn no_attempt_starts_after_the_limit(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let quiz = app.create_assigned_lesson("quiz").await;
    quiz.submit_now(Uuid::new_v4(), 1).await;

    quiz.send_start()
        .await
        .assert_error(StatusCode::CONFLICT, "attempts_exhausted");
}

#[sqlx::test]
async fn offline_result_over_the_limit_is_refused(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let quiz = app.create_assigned_lesson("quiz").await;
    quiz.submit_now(Uuid::new_v4(), 1).await;

    let response = quiz.submit_now(Uuid::new_v4(), 5).await;

    response.assert_error(StatusCode::CONFLICT, "attempts_exhausted");
}

#[sqlx::test]
async fn accommodation_allows_another_attempt(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let quiz = app.create_assigned_lesson("quiz").await;
    quiz.submit_now(Uuid::new_v4(), 1).await;

    app.execute_sql(
        "INSERT INTO accommodations (assignment_id, user_id, extra_attempts)
         SELECT assignment_id, user_id, 1 FROM student_assignments",
    )
    .await;

    quiz.send_start().await.assert_status_ok();
}

#[sqlx::test]
async fn assignment_takes_no_attempt_after_its_due_time(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let quiz = app.create_assigned_lesson("quiz").await;
    app.set_due_in(TimeDelta::minutes(-1)).await;
    let body = json!({ "id": Uuid::new_v4(), "lessonId": quiz.lesson_id, "assignmentId": quiz.assignment_id });

    let response = quiz.student.post("/attempts/start").json(&body).await;

    response.assert_error(StatusCode::CONFLICT, "assignment_closed");
}

#[sqlx::test]
async fn practice_after_the_due_time_is_outside_the_assignment(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let quiz = app.create_assigned_lesson("quiz").await;
    app.set_due_in(TimeDelta::minutes(-1)).await;

    let detail = quiz.send_start().await.expect_json();

    assert_eq!(detail["attempt"]["assignmentId"], Value::Null);
}

#[sqlx::test]
async fn curated_assessment_assigned_for_later_cannot_be_taken(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let assessment = app.create_assigned_lesson("assessment").await;
    app.execute_sql("UPDATE lessons SET institution_id = NULL, owner_id = NULL")
        .await;
    app.execute_sql(OPEN_TOMORROW).await;

    assessment
        .send_start()
        .await
        .assert_error(StatusCode::CONFLICT, "assignment_not_open");
}

#[sqlx::test]
async fn educator_lesson_is_hidden_until_its_assignment_opens(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let quiz = app.create_assigned_lesson("quiz").await;
    app.execute_sql(OPEN_TOMORROW).await;

    let response = quiz
        .student
        .get(&format!("/lessons/{}", quiz.lesson_id))
        .await;

    response.assert_error(StatusCode::NOT_FOUND, "not_found");
    assert_eq!(
        quiz.student.get("/me/assignments").await.expect_json(),
        json!([])
    );
}

#[sqlx::test]
async fn best_submitted_score_counts(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let quiz = app.create_assigned_lesson("quiz").await;
    app.execute_sql("UPDATE assignments SET max_attempts = 2")
        .await;
    quiz.submit_now(Uuid::new_v4(), 4).await;
    quiz.submit_now(Uuid::new_v4(), 2).await;

    let assignments = quiz.student.get("/me/assignments").await.expect_json();

    assert_eq!(assignments[0]["bestScore"], 80);
}

#[sqlx::test]
async fn ended_license_keeps_the_result_and_hides_the_lesson(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let quiz = app.create_assigned_lesson("quiz").await;
    let attempt_id = Uuid::new_v4();
    quiz.submit_now(attempt_id, 4).await;

    app.execute_sql("UPDATE licenses SET state = 'expired'")
        .await;

    let detail = quiz.get_detail(attempt_id).await;
    assert_eq!(
        (&detail["attempt"]["score"], &detail["lesson"]),
        (&json!(80), &Value::Null)
    );
}

#[sqlx::test]
async fn best_score_keeps_the_pass_mark_of_its_version(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let quiz = app.create_assigned_lesson("quiz").await;
    quiz.submit_now(Uuid::new_v4(), 4).await;
    let mut content = build_lesson_content("quiz", 0);
    content["passMark"] = json!(90);

    app.publish_content(&quiz.lesson_id, content).await;

    let assignments = quiz.student.get("/me/assignments").await.expect_json();
    assert_eq!(assignments[0]["passMark"], 70);
}
