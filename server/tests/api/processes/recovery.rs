//! Jobs after a crash or a lost database connection.

use sqlx::PgPool;

use crate::support::process::APPLICATION_NAME;
use crate::support::{TestApp, wait_until};

#[sqlx::test]
async fn job_of_a_killed_server_runs_after_a_restart(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let process = app.start_process().await;
    app.smtp_server.set_stalled_prefix(Some("ana"));
    app.queue_mail("ana@example.edu", "Hello").await;
    wait_until(async || app.smtp_server.list_recipients().len() == 1).await;

    drop(process);
    app.smtp_server.set_stalled_prefix(None);
    let _restarted_process = app.start_process().await;

    app.wait_for_jobs().await;
    assert_eq!(app.smtp_server.list_messages().len(), 1);
}

#[sqlx::test]
async fn worker_restarts_after_a_lost_database_connection(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let process = app.start_process().await;
    let terminate_connections = format!(
        "SELECT pg_terminate_backend(pid) FROM pg_stat_activity
         WHERE datname = current_database() AND application_name = '{APPLICATION_NAME}'"
    );
    wait_until(async || {
        app.execute_sql(&terminate_connections).await;
        process.read_log().contains("queue=\"bellside-mail\"")
    })
    .await;

    app.queue_mail("ana@example.edu", "Hello").await;

    wait_until(async || app.smtp_server.list_messages().len() == 1).await;
}
