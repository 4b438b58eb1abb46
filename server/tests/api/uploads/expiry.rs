use std::fs::File;
use std::time::{Duration, SystemTime};

use bellside_server::jobs::delete_expired_data;
use serde_json::json;
use sqlx::PgPool;

use crate::support::authoring::{PDF, build_upload_lesson};
use crate::support::{ResponseExt, TestApp, TestUser, wait_until};

async fn run_cleanup_after_days(app: &TestApp, day_count: u32) {
    app.execute_sql(&format!(
        "UPDATE media_assets SET last_used_at = last_used_at - interval '{day_count} days'"
    ))
    .await;
    delete_expired_data(&app.state).await.unwrap();
}

/// Returns the ID of a draft that shows a new upload.
async fn create_upload_draft(educator: &TestUser) -> String {
    let asset = educator.upload(PDF).await.expect_json();
    educator
        .create_draft(&build_upload_lesson("file", &asset))
        .await
}

async fn replace_blocks_with_text(educator: &TestUser, lesson_id: &str) {
    let mut content = build_upload_lesson("file", &json!({}));
    content["blocks"] = json!([{ "id": "a", "kind": "text", "body": "Text" }]);
    educator
        .save_lesson(lesson_id, 1, &content)
        .await
        .assert_status_ok();
}

#[sqlx::test]
async fn unused_upload_is_erased_after_30_days(pool: PgPool) {
    let app = TestApp::new(pool).await;
    app.create_author().await.upload(PDF).await;

    run_cleanup_after_days(&app, 31).await;

    assert_eq!(app.count_rows("media_assets").await, 0);
    assert_eq!(app.count_stored_files(), 0);
}

#[sqlx::test]
async fn upload_in_a_draft_is_kept(pool: PgPool) {
    let app = TestApp::new(pool).await;
    create_upload_draft(&app.create_author().await).await;

    run_cleanup_after_days(&app, 31).await;

    assert_eq!(app.count_stored_files(), 1);
}

#[sqlx::test]
async fn upload_in_an_earlier_version_is_kept(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let educator = app.create_author().await;
    let lesson_id = create_upload_draft(&educator).await;
    educator
        .publish_lesson(&lesson_id, 1)
        .await
        .assert_status_ok();
    replace_blocks_with_text(&educator, &lesson_id).await;
    educator
        .publish_lesson(&lesson_id, 2)
        .await
        .assert_status_ok();

    run_cleanup_after_days(&app, 31).await;

    assert_eq!(app.count_stored_files(), 1);
}

#[sqlx::test]
async fn the_30_days_begin_when_an_upload_leaves_a_draft(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let educator = app.create_author().await;
    let lesson_id = create_upload_draft(&educator).await;
    run_cleanup_after_days(&app, 31).await;

    replace_blocks_with_text(&educator, &lesson_id).await;

    run_cleanup_after_days(&app, 29).await;
    assert_eq!(app.count_stored_files(), 1);
    run_cleanup_after_days(&app, 2).await;
    assert_eq!(app.count_stored_files(), 0);
}

#[sqlx::test]
async fn partial_file_of_a_killed_server_is_erased_after_an_hour(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let process = app.start_process().await;
    let _upload = process.begin_upload(&app.create_author().await).await;
    wait_until(async || app.count_stored_files() == 1).await;
    drop(process);

    delete_expired_data(&app.state).await.unwrap();
    let file = File::open(&app.list_stored_files()[0]).unwrap();
    file.set_modified(SystemTime::now() - Duration::from_secs(3700))
        .unwrap();
    delete_expired_data(&app.state).await.unwrap();

    assert_eq!(app.count_stored_files(), 0);
}
