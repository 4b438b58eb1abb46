use axum::http::StatusCode;
use serde_json::json;
use sqlx::PgPool;

use crate::support::lessons::build_lesson_content;
use crate::support::{ResponseExt, TestApp};

const CURATED_QUIZ: &str = "/lessons/sites-and-normal-sounds-quiz";

#[sqlx::test]
async fn copy_of_a_curated_quiz_is_a_publishable_draft(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let educator = app.create_author().await;
    let source = educator.get(CURATED_QUIZ).await.expect_json();

    let response = educator.post(&format!("{CURATED_QUIZ}/copies")).await;

    let copy = response.expect_json();
    assert_eq!(copy["content"]["blocks"], source["blocks"]);
    assert_eq!(copy["published"], false);
    assert_eq!(copy["problems"], json!({}));
}

#[sqlx::test]
async fn copy_of_an_own_lesson_keeps_its_title_within_the_limit(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let educator = app.create_author().await;
    let mut content = build_lesson_content("assessment", 0);
    content["title"] = json!("é".repeat(120));
    let id = educator.create_draft(&content).await;

    let response = educator.post(&format!("/lessons/{id}/copies")).await;

    let title = &response.expect_json()["content"]["title"];
    assert_eq!(title, &json!("é".repeat(113) + " (copy)"));
}

#[sqlx::test]
async fn curated_assessment_cannot_be_copied(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let educator = app.create_author().await;

    let response = educator
        .post("/lessons/bedside-essentials-assessment/copies")
        .await;

    response.assert_error(StatusCode::CONFLICT, "not_copyable");
}

#[sqlx::test]
async fn educator_cannot_copy_a_lesson_that_is_assigned_to_them(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let lesson = app.create_assigned_lesson("quiz").await;
    let educator = app.create_author().await;
    app.execute_sql(&format!(
        "INSERT INTO memberships (class_id, user_id, status) SELECT id, '{}', 'active' FROM classes",
        educator.id,
    ))
    .await;

    let path = format!("/lessons/{}/copies", lesson.lesson_id);

    educator.post(&path).await.assert_status_not_found();
}
