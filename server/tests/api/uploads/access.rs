use axum::http::StatusCode;
use sqlx::PgPool;

use crate::support::authoring::{PDF, build_upload_lesson};
use crate::support::lessons::AssignedLesson;
use crate::support::{ResponseExt, TestApp};

/// Saves a draft of an assigned lesson that shows a new upload. Returns the upload's URL.
async fn add_upload_to_draft(lesson: &AssignedLesson) -> String {
    let asset = lesson.educator.upload(PDF).await.expect_json();
    let content = build_upload_lesson("file", &asset);
    let response = lesson.educator.save_lesson(&lesson.lesson_id, 0, &content);
    response.await.assert_status_ok();
    asset["url"].as_str().unwrap().to_owned()
}

async fn publish_upload(app: &TestApp) -> (AssignedLesson, String) {
    let lesson = app.create_assigned_lesson("lesson").await;
    let url = add_upload_to_draft(&lesson).await;
    let response = lesson.educator.publish_lesson(&lesson.lesson_id, 1).await;
    response.assert_status_ok();
    (lesson, url)
}

#[sqlx::test]
async fn assigned_student_gets_the_bytes(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (lesson, url) = publish_upload(&app).await;

    let response = lesson.student.get(&url).await;

    response.assert_header("content-type", "application/pdf");
    assert_eq!(response.as_bytes().as_ref(), PDF);
}

#[sqlx::test]
async fn upload_in_a_draft_is_hidden_from_students(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let lesson = app.create_assigned_lesson("lesson").await;

    let url = add_upload_to_draft(&lesson).await;

    lesson.student.get(&url).await.assert_status_not_found();
    lesson.educator.get(&url).await.assert_status_ok();
}

#[sqlx::test]
async fn upload_is_hidden_until_the_assignment_opens(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (lesson, url) = publish_upload(&app).await;

    app.execute_sql("UPDATE assignments SET opens_at = now() + interval '1 hour'")
        .await;

    lesson.student.get(&url).await.assert_status_not_found();
}

#[sqlx::test]
async fn upload_is_hidden_from_other_users(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (_, url) = publish_upload(&app).await;

    for user in [app.create_subscriber().await, app.create_author().await] {
        user.get(&url).await.assert_status_not_found();
    }
}

#[sqlx::test]
async fn student_needs_a_current_license(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (lesson, url) = publish_upload(&app).await;

    app.execute_sql("UPDATE licenses SET state = 'expired'")
        .await;

    let response = lesson.student.get(&url).await;
    response.assert_error(StatusCode::FORBIDDEN, "premium_required");
}

#[sqlx::test]
async fn svg_and_pdf_are_sandboxed_attachments(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let educator = app.create_author().await;

    for bytes in [b"<svg><script>alert(1)</script></svg>".as_slice(), PDF] {
        let asset = educator.upload(bytes).await.expect_json();

        let response = educator.get(asset["url"].as_str().unwrap()).await;

        response.assert_header("content-disposition", "attachment");
        response.assert_header("x-content-type-options", "nosniff");
        response.assert_header(
            "content-security-policy",
            "sandbox; default-src 'none'; style-src 'unsafe-inline'",
        );
    }
}

#[sqlx::test]
async fn account_deletion_erases_uploads_and_keeps_the_lesson(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (lesson, url) = publish_upload(&app).await;

    lesson.educator.delete("/me").await;
    app.run_queued_jobs().await;

    assert_eq!(app.count_stored_files(), 0);
    lesson.student.get(&url).await.assert_status_not_found();
    let lesson_path = format!("/lessons/{}", lesson.lesson_id);
    lesson.student.get(&lesson_path).await.assert_status_ok();
}
