use chrono::{TimeDelta, Utc};
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::lessons::{AssignedLesson, build_answer, build_lesson_content};
use crate::support::{ResponseExt, TestApp};

async fn get_statistics(assigned: &AssignedLesson, query: &str) -> Value {
    let path = assigned.build_assignment_path(&format!("/questions{query}"));
    assigned.educator.get(&path).await.expect_json()
}

#[sqlx::test]
async fn result_follows_the_attempt(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let assigned = app.create_assigned_lesson("quiz").await;
    assert_eq!(
        assigned.get_result().await,
        json!({ "status": "not_started" })
    );

    let attempt_id = assigned.start_attempt().await;
    assert_eq!(
        assigned.get_result().await,
        json!({ "status": "in_progress", "hasOpenAttempt": true })
    );

    assigned.submit_now(attempt_id, 4).await;
    assert_eq!(
        assigned.get_result().await,
        json!({ "status": "submitted", "score": 80 })
    );
}

#[sqlx::test]
async fn best_submitted_score_counts(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let assigned = app.create_assigned_lesson("quiz").await;
    app.execute_sql("UPDATE assignments SET max_attempts = 3")
        .await;

    for correct_count in [2, 5, 3] {
        assigned.submit_now(Uuid::new_v4(), correct_count).await;
    }

    assert_eq!(assigned.get_result().await["score"], 100);
}

#[sqlx::test]
async fn offline_result_that_arrives_after_the_due_time_is_marked(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let assigned = app.create_assigned_lesson("quiz").await;
    app.set_due_in(TimeDelta::hours(-1)).await;

    assigned
        .submit_at(Uuid::new_v4(), 4, Utc::now() - TimeDelta::hours(2))
        .await;

    assert_eq!(
        assigned.get_result().await,
        json!({ "status": "submitted", "score": 80, "arrivedLate": true })
    );
}

#[sqlx::test]
async fn result_within_a_students_later_due_time_is_not_marked(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let assigned = app.create_assigned_lesson("quiz").await;
    app.set_due_in(TimeDelta::hours(-1)).await;
    assigned
        .set_accommodation(
            json!({ "dueAt": "2999-01-01T00:00:00Z", "extraTimeMin": 0, "extraAttempts": 0 }),
        )
        .await;

    assigned.submit_now(Uuid::new_v4(), 4).await;

    assert_eq!(
        assigned.get_result().await,
        json!({ "status": "submitted", "score": 80, "dueAt": "2999-01-01T00:00:00Z" })
    );
}

#[sqlx::test]
async fn results_stay_readable_after_the_license_ends(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let assigned = app.create_assigned_lesson("quiz").await;
    assigned.submit_now(Uuid::new_v4(), 4).await;

    app.execute_sql("UPDATE licenses SET ends_at = now()").await;

    assert_eq!(assigned.get_result().await["score"], 80);
}

#[sqlx::test]
async fn student_cannot_read_the_class_results(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let assigned = app.create_assigned_lesson("quiz").await;

    assigned
        .student
        .get(&assigned.build_class_path("progress"))
        .await
        .assert_status_forbidden();
}

#[sqlx::test]
async fn statistics_tell_correct_wrong_and_unanswered_apart(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let assigned = app.create_assigned_lesson("quiz").await;
    let attempt_id = assigned.start_attempt().await;
    assigned
        .save_answer(attempt_id, build_answer(1, 1, 1))
        .await;
    assigned.submit_now(attempt_id, 1).await;

    let statistics = get_statistics(&assigned, "").await;

    let summarize = |index: usize| {
        json!(
            ["studentCount", "correctCount", "commonestWrongAnswer"]
                .map(|field| &statistics[index][field])
        )
    };
    assert_eq!(summarize(0), json!([1, 1, null]));
    assert_eq!(
        summarize(1),
        json!([1, 0, { "selectedIndexes": [1], "studentCount": 1 }])
    );
    assert_eq!(summarize(2), json!([1, 0, null]));
}

#[sqlx::test]
async fn statistics_cover_only_first_attempts(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let assigned = app.create_assigned_lesson("quiz").await;
    app.execute_sql("UPDATE assignments SET max_attempts = 2")
        .await;
    assigned.submit_now(Uuid::new_v4(), 0).await;
    assigned.submit_now(Uuid::new_v4(), 5).await;

    let first_question = &get_statistics(&assigned, "").await[0];

    assert_eq!(
        [
            &first_question["studentCount"],
            &first_question["correctCount"]
        ],
        [1, 0]
    );
}

#[sqlx::test]
async fn statistics_filter_by_group(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let assigned = app.create_assigned_lesson("quiz").await;
    assigned.submit_now(Uuid::new_v4(), 5).await;
    app.execute_sql("UPDATE memberships SET group_name = 'A'")
        .await;

    assert_eq!(
        get_statistics(&assigned, "?groupName=A").await[0]["studentCount"],
        1
    );
    assert_eq!(
        get_statistics(&assigned, "?groupName=B").await[0]["studentCount"],
        0
    );
}

#[sqlx::test]
async fn statistics_keep_an_edited_question_apart_from_its_earlier_version(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let assigned = app.create_assigned_lesson("quiz").await;
    assigned.submit_now(Uuid::new_v4(), 5).await;
    let mut content = build_lesson_content("quiz", 0);
    content["blocks"][0]["question"]["correctIndexes"] = json!([1]);
    app.publish_content(&assigned.lesson_id, content).await;

    let statistics = get_statistics(&assigned, "").await;

    let summary: Value = statistics
        .as_array()
        .unwrap()
        .iter()
        .map(|entry| json!([entry["number"], entry["correctCount"]]))
        .collect();
    assert_eq!(
        summary,
        json!([[1, 0], [2, 1], [3, 1], [4, 1], [5, 1], [null, 1]])
    );
}

#[sqlx::test]
async fn raised_pass_mark_does_not_fail_an_earlier_result(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let assigned = app.create_assigned_lesson("quiz").await;
    assigned.submit_now(Uuid::new_v4(), 4).await;
    let mut content = build_lesson_content("quiz", 0);
    content["passMark"] = json!(90);

    app.publish_content(&assigned.lesson_id, content).await;

    assert_eq!(
        assigned.get_result().await,
        json!({ "status": "submitted", "score": 80 })
    );
}

#[sqlx::test]
async fn delayed_deadline_job_does_not_mark_the_result_late(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let assigned = app.create_assigned_lesson("assessment").await;
    assigned.start_attempt().await;
    app.advance_time(TimeDelta::days(2)).await;

    app.run_queued_jobs().await;

    assert_eq!(
        assigned.get_result().await,
        json!({ "status": "submitted", "score": 0, "belowPassMark": true })
    );
}

#[sqlx::test]
async fn better_score_under_a_raised_pass_mark_keeps_the_pass(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let mut assigned = app.create_assigned_lesson("quiz").await;
    app.execute_sql(
        "UPDATE assignments SET max_attempts = 2; UPDATE lesson_versions SET pass_mark = 60",
    )
    .await;
    assigned.submit_now(Uuid::new_v4(), 3).await;
    let mut content = build_lesson_content("quiz", 0);
    content["passMark"] = json!(90);
    assigned.version_id = app.publish_content(&assigned.lesson_id, content).await;

    assigned.submit_now(Uuid::new_v4(), 4).await;

    assert_eq!(
        assigned.get_result().await,
        json!({ "status": "submitted", "score": 80 })
    );
    let assignments = assigned.student.get("/me/assignments").await.expect_json();
    assert_eq!(assignments[0]["passMark"], 60);
}
