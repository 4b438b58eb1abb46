use axum::http::StatusCode;
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::lessons::build_lesson_content;
use crate::support::{ResponseExt, TestApp};

fn build_quiz(title: &str) -> Value {
    let mut content = build_lesson_content("quiz", 0);
    content["title"] = json!(title);
    content
}

#[sqlx::test]
async fn incomplete_draft_is_saved_with_its_problems(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let educator = app.create_author().await;
    let id = Uuid::new_v4().to_string();

    let response = educator.save_lesson(&id, 0, &build_quiz("")).await;

    let problems = &response.expect_json()["problems"];
    assert_eq!(problems, &json!({ "title": "Add a title." }));
}

#[sqlx::test]
async fn problem_stops_publication_and_names_its_block(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let educator = app.create_author().await;
    let mut content = build_quiz("Murmurs");
    content["blocks"][3]["question"]["correctIndexes"] = json!([]);
    let id = educator.create_draft(&content).await;

    let response = educator.publish_lesson(&id, 1).await;

    response.assert_field_error("blocks[3]");
}

#[sqlx::test]
async fn published_lesson_is_listed_without_a_draft(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let educator = app.create_author().await;
    let id = educator.create_draft(&build_quiz("Murmurs")).await;

    educator.publish_lesson(&id, 1).await.assert_status_ok();

    let lessons = educator.get("/me/lessons").await.expect_json();
    let fields = ["title", "blockCount", "published", "hasDraft"].map(|name| &lessons[0][name]);
    assert_eq!(json!(fields), json!(["Murmurs", 5, true, false]));
}

#[sqlx::test]
async fn students_see_an_edit_only_once_it_is_published(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let lesson = app.create_assigned_lesson("quiz").await;
    let id = &lesson.lesson_id;
    let path = format!("/lessons/{id}");

    lesson.educator.save_lesson(id, 0, &build_quiz("New")).await;
    let before = lesson.student.get(&path).await.expect_json();
    lesson.educator.publish_lesson(id, 1).await;
    let after = lesson.student.get(&path).await.expect_json();

    assert_eq!([&before["title"], &after["title"]], ["Murmurs", "New"]);
}

#[sqlx::test]
async fn stale_save_and_publish_keep_the_newer_draft(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let educator = app.create_author().await;
    let id = educator.create_draft(&build_quiz("First")).await;
    educator.save_lesson(&id, 1, &build_quiz("Tablet")).await;

    let save = educator.save_lesson(&id, 1, &build_quiz("Phone")).await;
    let publish = educator.publish_lesson(&id, 1).await;

    save.assert_error(StatusCode::CONFLICT, "draft_conflict");
    publish.assert_error(StatusCode::CONFLICT, "draft_conflict");
    let lessons = educator.get("/me/lessons").await.expect_json();
    assert_eq!(lessons[0]["title"], "Tablet");
}

#[sqlx::test]
async fn retried_save_is_no_conflict(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let educator = app.create_author().await;
    let id = educator.create_draft(&build_quiz("First")).await;

    let response = educator.save_lesson(&id, 0, &build_quiz("First")).await;

    assert_eq!(response.expect_json()["revision"], 1);
}

#[sqlx::test]
async fn type_is_fixed_once_published(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let lesson = app.create_assigned_lesson("assessment").await;
    let content = build_quiz("Murmurs");

    let response = lesson.educator.save_lesson(&lesson.lesson_id, 0, &content);

    response.await.assert_field_error("type");
}

#[sqlx::test]
async fn patient_is_refused(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let educator = app.create_author().await;
    let case = educator.get("/lessons/fainting-on-the-stairs").await;
    let mut content = build_quiz("Murmurs");
    content["patient"] = case.expect_json()["patient"].clone();
    let id = Uuid::new_v4().to_string();

    let response = educator.save_lesson(&id, 0, &content).await;

    response.assert_field_error("type");
}

#[sqlx::test]
async fn oversized_caption_names_its_field(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let educator = app.create_author().await;
    let mut content = build_quiz("Murmurs");
    content["blocks"][0]["anatomy"] =
        json!({ "diagram": "bowel", "structureIds": [], "caption": "x".repeat(501) });
    let id = Uuid::new_v4().to_string();

    let response = educator.save_lesson(&id, 0, &content).await;

    response.assert_field_error("content.blocks[0].anatomy.caption");
}

#[sqlx::test]
async fn colleague_cannot_reach_a_lesson(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let institution_id = app.create_institution(5).await;
    let owner = app.create_educator(institution_id).await;
    let colleague = app.create_admin(institution_id).await;
    let id = owner.create_draft(&build_quiz("Mine")).await;
    let path = format!("/me/lessons/{id}");

    for response in [
        colleague.get(&path).await,
        colleague.save_lesson(&id, 1, &build_quiz("Theirs")).await,
        colleague.publish_lesson(&id, 1).await,
        colleague.post(&format!("{path}/restore")).await,
        colleague.post(&format!("/lessons/{id}/copies")).await,
        colleague.delete(&path).await,
    ] {
        response.assert_status_not_found();
    }
    assert_eq!(colleague.get("/me/lessons").await.expect_json(), json!([]));
}

#[sqlx::test]
async fn removal_deletes_a_lesson_that_was_never_published(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let educator = app.create_author().await;
    let id = educator.create_draft(&build_quiz("Murmurs")).await;

    educator.delete(&format!("/me/lessons/{id}")).await;

    assert_eq!(educator.get("/me/lessons").await.expect_json(), json!([]));
}

#[sqlx::test]
async fn removal_archives_a_published_lesson_and_keeps_its_assignment(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let lesson = app.create_assigned_lesson("quiz").await;

    let path = format!("/me/lessons/{}", lesson.lesson_id);
    lesson.educator.delete(&path).await;

    let lessons = lesson.educator.get("/me/lessons").await.expect_json();
    assert_eq!(lessons[0]["archived"], true);
    lesson.send_start().await.assert_status_success();
}

#[sqlx::test]
async fn archived_lesson_can_be_restored(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let lesson = app.create_assigned_lesson("quiz").await;
    let path = format!("/me/lessons/{}", lesson.lesson_id);
    lesson.educator.delete(&path).await;

    lesson.educator.post(&format!("{path}/restore")).await;

    let lessons = lesson.educator.get("/me/lessons").await.expect_json();
    assert_eq!(lessons[0]["archived"], false);
}

#[sqlx::test]
async fn account_deletion_erases_unpublished_content(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let lesson = app.create_assigned_lesson("quiz").await;
    let educator = &lesson.educator;
    let content = build_quiz("Private notes");
    educator.create_draft(&content).await;
    let response = educator.save_lesson(&lesson.lesson_id, 0, &content).await;
    response.assert_status_ok();

    educator.delete("/me").await;
    app.run_queued_jobs().await;

    let tables = app.list_tables_containing("Private notes").await;
    assert_eq!(tables, Vec::<String>::new());
}

#[sqlx::test]
async fn invalid_clip_names_its_field(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let educator = app.create_author().await;
    let mut content = build_quiz("Murmurs");
    content["blocks"][0]["clips"] = json!([{ "soundId": "" }]);
    content["blocks"][1]["question"]["clip"] = json!({ "soundId": "" });

    let response = educator
        .save_lesson(&Uuid::new_v4().to_string(), 0, &content)
        .await;

    response.assert_field_error("content.blocks[0].clips[0].soundId");
    response.assert_field_error("content.blocks[1].question.clip.soundId");
}
