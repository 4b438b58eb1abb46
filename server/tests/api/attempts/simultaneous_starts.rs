//! Starts that share a batch. An idle server can run the first alone, so each test sends three or more.

use futures_util::future::join_all;
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::lessons::AssignedLesson;
use crate::support::{ResponseExt, TestApp, TestUser};

async fn create_assessments(app: &TestApp) -> [AssignedLesson; 3] {
    [
        app.create_assigned_lesson("assessment").await,
        app.create_assigned_lesson("assessment").await,
        app.create_assigned_lesson("assessment").await,
    ]
}

async fn send_start_request(user: &TestUser, lesson_id: &str, attempt_id: Uuid) -> u16 {
    let body = json!({ "id": attempt_id, "lessonId": lesson_id });
    let response = user.post("/attempts/start").json(&body).await;
    response.status_code().as_u16()
}

#[sqlx::test]
async fn each_student_gets_their_own_assignment(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let assessments = create_assessments(&app).await;

    let responses = join_all(assessments.iter().map(AssignedLesson::send_start)).await;

    let assignment_ids: Vec<Value> = responses
        .iter()
        .map(|response| response.expect_json()["attempt"]["assignmentId"].take())
        .collect();
    assert_eq!(
        assignment_ids,
        assessments.map(|assessment| json!(assessment.assignment_id))
    );
}

#[sqlx::test]
async fn each_attempt_gets_a_deadline_job(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let assessments = create_assessments(&app).await;

    join_all(assessments.iter().map(AssignedLesson::start_attempt)).await;

    assert_eq!(
        app.count_rows("apalis.jobs WHERE run_at > now() + interval '29 minutes'")
            .await,
        3
    );
}

#[sqlx::test]
async fn refused_start_does_not_affect_the_others(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let assessment = app.create_assigned_lesson("assessment").await;
    let outsider = app.create_learner().await;
    let signed_out_user = app.create_learner().await;
    signed_out_user.post("/auth/signout").await;

    let statuses = join_all(
        [&outsider, &signed_out_user, &assessment.student, &outsider]
            .map(|user| send_start_request(user, &assessment.lesson_id, Uuid::new_v4())),
    )
    .await;

    assert_eq!(statuses, [404, 401, 200, 404]);
}

#[sqlx::test]
async fn devices_of_one_student_in_one_batch_share_an_attempt(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let [first, assessment, _] = create_assessments(&app).await;

    let ids = join_all([&first, &assessment, &assessment].map(AssignedLesson::start_attempt)).await;

    assert_eq!(ids[1], ids[2]);
}

#[sqlx::test]
async fn only_one_student_gets_an_id_that_several_request(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let assessments = create_assessments(&app).await;
    let shared_id = Uuid::new_v4();

    let mut statuses = join_all(
        assessments
            .iter()
            .zip([Uuid::new_v4(), shared_id, shared_id])
            .map(|(assessment, id)| {
                send_start_request(&assessment.student, &assessment.lesson_id, id)
            }),
    )
    .await;

    statuses.sort();
    assert_eq!(statuses, [200, 200, 404]);
}
