//! Clients that stop sending. Each test waits for the production timeout.

use sqlx::PgPool;

use crate::support::TestApp;

#[sqlx::test]
async fn request_with_a_stalled_body_times_out(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let process = app.start_process().await;

    let request = "POST /api/auth/signin HTTP/1.1\r\nHost: test\r\nContent-Length: 100\r\n\r\n{";
    let mut connection = process.open_connection(request).await;

    connection.expect_text("503 Service Unavailable").await;
}

#[sqlx::test]
async fn stalled_upload_times_out_and_leaves_no_file(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let process = app.start_process().await;

    let mut upload = process.begin_upload(&app.create_author().await).await;

    upload.expect_text("upload_interrupted").await;
    assert_eq!(app.count_stored_files(), 0);
}
