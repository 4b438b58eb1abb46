use axum::http::StatusCode;
use serde_json::json;
use sqlx::PgPool;

use crate::support::authoring::PDF;
use crate::support::{ResponseExt, TestApp, wait_until};

const MAX_SIZE_BYTES: usize = 100 * 1024 * 1024;

fn read_fixture(name: &str) -> Vec<u8> {
    std::fs::read(format!("tests/fixtures/uploads/{name}")).unwrap()
}

fn build_pdf(size_bytes: usize) -> Vec<u8> {
    let mut bytes = vec![0; size_bytes];
    bytes[..PDF.len()].copy_from_slice(PDF);
    bytes
}

#[sqlx::test]
async fn file_of_100_mb_is_accepted(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let educator = app.create_author().await;

    let response = educator.upload(&build_pdf(MAX_SIZE_BYTES)).await;

    assert_eq!(response.expect_json()["sizeBytes"], 104_857_600);
    assert_eq!(app.count_stored_files(), 1);
}

#[sqlx::test]
async fn one_byte_more_is_refused_and_leaves_no_file(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let educator = app.create_author().await;

    let response = educator.upload(&build_pdf(MAX_SIZE_BYTES + 1)).await;

    response.assert_error(StatusCode::PAYLOAD_TOO_LARGE, "file_too_large");
    assert_eq!(app.count_stored_files(), 0);
}

#[sqlx::test]
async fn type_comes_from_the_bytes(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let educator = app.create_author().await;
    let svg = b"<?xml version=\"1.0\"?>\n<!-- Diagram -->\n<svg></svg>";

    for (bytes, expected_mime, expected_extension) in [
        (read_fixture("tone.wav"), "audio/x-wav", "wav"),
        (read_fixture("untagged-8khz.mp3"), "audio/mpeg", "mp3"),
        (read_fixture("audio-mp42.m4a"), "audio/mp4", "m4a"),
        (read_fixture("audio-3gp4.m4a"), "audio/mp4", "m4a"),
        (read_fixture("video.mp4"), "video/mp4", "mp4"),
        (read_fixture("image.png"), "image/png", "png"),
        (svg.to_vec(), "image/svg+xml", "svg"),
        (PDF.to_vec(), "application/pdf", "pdf"),
    ] {
        let asset = educator.upload(&bytes).await.expect_json();

        let id = asset["id"].as_str().unwrap();
        assert_eq!(asset["mime"], expected_mime);
        assert_eq!(asset["url"], format!("/media/{id}.{expected_extension}"));
    }
}

#[sqlx::test]
async fn renamed_file_of_another_type_is_refused_and_leaves_no_file(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let educator = app.create_author().await;
    let executable = std::fs::read("/bin/sh").unwrap();
    let page = b"<html><body><svg></svg></body></html>".to_vec();

    for bytes in [executable, page, read_fixture("video.mov"), Vec::new()] {
        let response = educator.upload(&bytes).await;

        response.assert_error(StatusCode::UNSUPPORTED_MEDIA_TYPE, "unsupported_file_type");
    }
    assert_eq!(app.count_stored_files(), 0);
}

#[sqlx::test]
async fn dropped_connection_leaves_no_file(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let process = app.start_process().await;
    let upload = process.begin_upload(&app.create_author().await).await;
    wait_until(async || app.count_stored_files() == 1).await;

    drop(upload);

    wait_until(async || app.count_stored_files() == 0).await;
    assert_eq!(app.count_rows("media_assets").await, 0);
}

#[sqlx::test]
async fn concurrent_uploads_stop_at_5_gb(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let educator = app.create_author().await;
    educator.upload(PDF).await;
    let used_bytes = (5 << 30) - PDF.len();
    app.execute_sql(&format!(
        "UPDATE media_assets SET size_bytes = {used_bytes}"
    ))
    .await;

    let (first, second) = tokio::join!(educator.upload(PDF), educator.upload(PDF));

    let mut statuses = [first.status_code(), second.status_code()];
    statuses.sort();
    assert_eq!(statuses, [StatusCode::CREATED, StatusCode::CONFLICT]);
    assert_eq!(app.count_stored_files(), 2);
}

#[sqlx::test]
async fn learner_cannot_upload(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let response = app.create_subscriber().await.upload(PDF).await;

    response.assert_error(StatusCode::FORBIDDEN, "forbidden");
}

#[sqlx::test]
async fn request_without_a_file_names_the_field(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let educator = app.create_author().await;

    let response = educator.post("/media").json(&json!({})).await;

    response.assert_field_error("file");
}
