//! Two instances on one database.

use axum::http::{Method, StatusCode, header};
use chrono::Utc;
use serde_json::Value;
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::lessons::AssignedLesson;
use crate::support::process::ServerProcess;
use crate::support::{TestApp, wait_until};

async fn submit_attempt(process: &ServerProcess, assigned: &AssignedLesson) {
    let submission = assigned.build_submission(Uuid::new_v4(), 4, Utc::now());
    let request = process
        .build_request(Method::POST, "/attempts")
        .bearer_auth(&assigned.student.token)
        .json(&submission);
    request.send().await.unwrap().error_for_status().unwrap();
}

#[sqlx::test]
async fn submission_reaches_a_socket_on_the_other_instance(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let assigned = app.create_assigned_lesson("quiz").await;
    let (first, second) = tokio::join!(app.start_process(), app.start_process());
    let path = assigned.build_class_path("changes");
    let mut socket = second.open_websocket(&assigned.educator, &path).await;

    submit_attempt(&first, &assigned).await;

    socket.expect_text("changed").await;
}

#[sqlx::test]
async fn submission_reaches_a_poll_on_the_other_instance(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let assigned = app.create_assigned_lesson("quiz").await;
    let (first, second) = tokio::join!(app.start_process(), app.start_process());
    let build_poll = || {
        second
            .build_request(Method::GET, &assigned.build_class_path("progress"))
            .bearer_auth(&assigned.educator.token)
    };
    let etag = build_poll().send().await.unwrap().headers()[header::ETAG].clone();

    submit_attempt(&first, &assigned).await;

    let poll = build_poll().header(header::IF_NONE_MATCH, etag);
    let response = poll.send().await.unwrap();
    assert_eq!(response.status(), StatusCode::OK);
    let progress: Value = response.json().await.unwrap();
    assert_eq!(progress["students"][0]["results"][0]["score"], 80);
}

#[sqlx::test]
async fn each_job_runs_once(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let _processes = tokio::join!(app.start_process(), app.start_process());
    app.smtp_server.set_stalled_prefix(Some("student"));
    app.create_class().await.import_students(100).await;
    // One instance sends four mails at a time, so this shows that both take part.
    wait_until(async || app.smtp_server.list_recipients().len() == 8).await;

    app.smtp_server.set_stalled_prefix(None);

    app.wait_for_jobs().await;
    assert_eq!(app.count_rows("mails").await, 0);
    assert_eq!(app.smtp_server.list_messages().len(), 100);
}
