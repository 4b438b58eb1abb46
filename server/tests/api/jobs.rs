//! The production worker. `processes` covers crashes, shutdown and several instances.

use std::collections::HashSet;
use std::time::{Duration, Instant};

use bellside_server::jobs::{Job, delete_expired_data, schedule_jobs};
use chrono::{DateTime, TimeDelta, Utc};
use sqlx::PgPool;

use crate::support::{TestApp, wait_until};

async fn enqueue_job(app: &TestApp, run_at: DateTime<Utc>) {
    let mut connection = app.pool.acquire().await.unwrap();
    schedule_jobs(&mut connection, vec![(Job::EraseDeletedAccounts, run_at)])
        .await
        .unwrap();
}

#[sqlx::test]
async fn scheduled_job_runs_once_it_is_due(pool: PgPool) {
    let app = TestApp::new(pool).await;
    enqueue_job(&app, Utc::now() + TimeDelta::seconds(3)).await;

    let _worker = app.start_worker();

    app.wait_for_jobs().await;
    assert_eq!(
        app.count_rows("apalis.jobs WHERE done_at < run_at").await,
        0
    );
}

#[sqlx::test]
async fn failed_job_is_not_retried_at_once(pool: PgPool) {
    let app = TestApp::new(pool).await;
    app.smtp_server.set_refusal(Some("421 Not available"));
    app.queue_mail("ana@example.edu", "Hello").await;
    let started_at = Instant::now();

    let _worker = app.start_worker();

    wait_until(async || app.smtp_server.list_recipients().len() >= 3).await;
    assert!(started_at.elapsed() >= Duration::from_secs(3));
}

#[sqlx::test]
async fn jobs_that_wait_for_a_retry_block_no_others(pool: PgPool) {
    let app = TestApp::new(pool).await;
    app.smtp_server.set_refusal(Some("421 Not available"));
    app.create_class().await.import_students(20).await;

    let _worker = app.start_worker();

    let count_recipients = || HashSet::<_>::from_iter(app.smtp_server.list_recipients()).len();
    wait_until(async || count_recipients() == 20).await;
}

/// Without heartbeats, another instance would take over the mails and send them twice.
#[sqlx::test]
async fn worker_sends_heartbeats_while_its_mails_are_slow(pool: PgPool) {
    let app = TestApp::new(pool).await;
    app.smtp_server.set_stalled_prefix(Some("student"));
    app.create_class().await.import_students(20).await;

    let _worker = app.start_worker();

    let renewed_jobs =
        "apalis.jobs JOIN apalis.workers ON workers.id = lock_by WHERE last_seen > lock_at";
    wait_until(async || app.count_rows(renewed_jobs).await > 0).await;
}

#[sqlx::test]
async fn cleanup_deletes_only_finished_jobs(pool: PgPool) {
    let app = TestApp::new(pool).await;
    enqueue_job(&app, Utc::now()).await;
    app.execute_sql("UPDATE apalis.jobs SET status = 'Done'")
        .await;
    enqueue_job(&app, Utc::now()).await;

    delete_expired_data(&app.state).await.unwrap();

    assert_eq!(app.count_rows("apalis.jobs WHERE status = 'Done'").await, 0);
    assert_eq!(app.count_rows("apalis.jobs").await, 1);
}

#[sqlx::test]
async fn cleanup_deletes_only_workers_that_stopped_long_ago(pool: PgPool) {
    let app = TestApp::new(pool).await;
    app.execute_sql(
        "INSERT INTO apalis.workers (id, worker_type, storage_name, last_seen)
         VALUES ('stopped', '', '', now() - interval '2 days'), ('running', '', '', now())",
    )
    .await;

    delete_expired_data(&app.state).await.unwrap();

    assert_eq!(
        app.count_rows("apalis.workers WHERE id = 'stopped'").await,
        0
    );
    assert_eq!(app.count_rows("apalis.workers").await, 1);
}
