use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::authoring::{PDF, build_upload_lesson};
use crate::support::lessons::build_lesson_content;
use crate::support::{ResponseExt, TestApp, TestUser};

/// Returns a lesson's first and second owner, and its ID. It shows an upload of the first.
async fn hand_over_upload_lesson(app: &TestApp) -> (TestUser, TestUser, String) {
    let institution_id = app.create_institution(5).await;
    let uploader = app.create_educator(institution_id).await;
    let successor = app.create_educator(institution_id).await;
    let asset = uploader.upload(PDF).await.expect_json();
    let content = build_upload_lesson("file", &asset);
    let id = uploader.create_draft(&content).await;
    uploader.publish_lesson(&id, 1).await.assert_status_ok();
    let sql = format!(
        "UPDATE lessons SET owner_id = '{}' WHERE id = '{id}'",
        successor.id
    );
    app.execute_sql(&sql).await;
    (uploader, successor, id)
}

#[sqlx::test]
async fn server_sets_the_url_and_type_of_an_upload(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let educator = app.create_author().await;
    let asset = educator.upload(PDF).await.expect_json();
    let claimed = json!({ "id": asset["id"], "url": "/me", "mime": "text/html" });
    let content = build_upload_lesson("file", &claimed);
    let id = Uuid::new_v4().to_string();

    let lesson = educator.save_lesson(&id, 0, &content).await.expect_json();

    assert_eq!(
        lesson["content"]["blocks"][0]["media"],
        json!({ "id": asset["id"], "url": asset["url"], "mime": "application/pdf" })
    );
}

#[sqlx::test]
async fn upload_of_another_educator_is_refused(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let asset = app.create_author().await.upload(PDF).await.expect_json();
    let educator = app.create_author().await;
    let content = build_upload_lesson("file", &asset);
    let id = Uuid::new_v4().to_string();

    let response = educator.save_lesson(&id, 0, &content).await;

    response.assert_field_error("blocks[0]");
}

#[sqlx::test]
async fn upload_must_fit_the_kind_of_its_block(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let educator = app.create_author().await;
    let asset = educator.upload(PDF).await.expect_json();
    let content = build_upload_lesson("sound", &asset);
    let id = educator.create_draft(&content).await;

    let response = educator.publish_lesson(&id, 1).await;

    response.assert_field_error("blocks[0]");
}

#[sqlx::test]
async fn image_as_a_questions_audio_is_a_problem_at_its_block(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let educator = app.create_author().await;
    let image = include_bytes!("../../fixtures/uploads/image.png");
    let asset = educator.upload(image).await.expect_json();
    let content = build_upload_lesson("question", &asset);
    let id = Uuid::new_v4().to_string();

    let lesson = educator.save_lesson(&id, 0, &content).await.expect_json();

    assert_eq!(
        lesson["problems"],
        json!({ "blocks[0]": "This file isn't audio. Upload a sound file." })
    );
}

#[sqlx::test]
async fn next_owner_keeps_the_uploads_of_a_lesson(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (_, successor, id) = hand_over_upload_lesson(&app).await;
    let path = format!("/me/lessons/{id}");
    let mut content = successor.get(&path).await.expect_json()["content"].take();
    content["title"] = json!("Edited");

    let response = successor.save_lesson(&id, 1, &content).await;

    response.assert_status_ok();
    let url = content["blocks"][0]["media"]["url"].as_str().unwrap();
    successor.get(url).await.assert_status_ok();
}

#[sqlx::test]
async fn erased_upload_is_a_problem_at_its_block(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let (uploader, successor, id) = hand_over_upload_lesson(&app).await;

    uploader.delete("/me").await;
    app.run_queued_jobs().await;

    let response = successor.get(&format!("/me/lessons/{id}")).await;
    assert_eq!(
        response.expect_json()["problems"],
        json!({ "blocks[0]": "This file is no longer available. Upload it again." })
    );
}

#[sqlx::test]
async fn library_video_must_exist(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let educator = app.create_author().await;
    app.execute_sql("INSERT INTO videos (id, category, premium) VALUES ('known', 'cardiac', true)")
        .await;
    let mut content = build_lesson_content("lesson", 0);
    content["blocks"] = json!([
        { "id": "a", "kind": "video", "refId": "known" },
        { "id": "b", "kind": "video", "refId": "unknown" },
    ]);
    let id = Uuid::new_v4().to_string();

    let lesson = educator.save_lesson(&id, 0, &content).await.expect_json();

    assert_eq!(
        lesson["problems"],
        json!({ "blocks[1]": "This video isn't in the library. Choose another." })
    );
}

#[sqlx::test]
async fn tiff_image_is_a_problem_at_its_block(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let educator = app.create_author().await;
    let asset = educator
        .upload(b"II*\0\x08\0\0\0\0\0\0\0")
        .await
        .expect_json();
    let content = build_upload_lesson("image", &asset);
    let id = Uuid::new_v4().to_string();

    let lesson = educator.save_lesson(&id, 0, &content).await.expect_json();

    assert_eq!(
        lesson["problems"]["blocks[0]"],
        "Some devices can't show this file. Upload it as JPEG or PNG."
    );
}

#[sqlx::test]
async fn aiff_audio_is_a_problem_at_its_block(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let educator = app.create_author().await;
    let asset = educator
        .upload(b"FORM\0\0\0\x08AIFFCOMM")
        .await
        .expect_json();
    let content = build_upload_lesson("sound", &asset);
    let id = Uuid::new_v4().to_string();

    let lesson = educator.save_lesson(&id, 0, &content).await.expect_json();

    assert_eq!(
        lesson["problems"]["blocks[0]"],
        "Some devices can't play this file. Upload it as MP3, M4A or WAV."
    );
}
