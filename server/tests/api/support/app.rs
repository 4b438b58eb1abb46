use std::sync::Arc;

use axum_test::TestServer;
use bellside_server::config::Config;
use bellside_server::jobs::Job;
use bellside_server::state::AppState;
use bellside_server::{database, http};
use clap::Parser;
use sqlx::{AssertSqlSafe, PgPool};
use tempfile::TempDir;

use super::receipts::TestReceiptVerifier;
use super::smtp::TestSmtpServer;

pub struct TestApp {
    pub state: AppState,
    pub pool: PgPool,
    /// Sends requests with no session. Paths include the `/api` prefix.
    pub server: Arc<TestServer>,
    pub media_directory: TempDir,
    pub smtp_server: TestSmtpServer,
}

impl TestApp {
    pub async fn new(pool: PgPool) -> Self {
        Self::with_config(pool, |_| {}).await
    }

    pub async fn with_config(pool: PgPool, configure: impl FnOnce(&mut Config)) -> Self {
        database::run_migrations(&pool).await.unwrap();
        let media_directory = TempDir::new().unwrap();
        let smtp_server = TestSmtpServer::start().await;
        let mut config = Config::parse_from([
            "test",
            "--database-url=unused",
            "--public-url=https://bellside.example",
            "--token-secret=test-secret-with-at-least-32-characters",
            "--mail-sender=no-reply@bellside.example",
            "--smtp-url",
            &smtp_server.url,
            "--media-directory",
            media_directory.path().to_str().unwrap(),
        ]);
        configure(&mut config);
        let state = AppState::new(config, pool.clone(), Some(Box::new(TestReceiptVerifier)))
            .await
            .unwrap();
        let server = Arc::new(TestServer::new(http::build_router(state.clone())));
        Self {
            state,
            pool,
            server,
            media_directory,
            smtp_server,
        }
    }

    /// Runs SQL that sets up a state which no request can reach, such as a time in the past.
    pub async fn execute_sql(&self, sql: &str) {
        sqlx::raw_sql(AssertSqlSafe(sql))
            .execute(&self.pool)
            .await
            .unwrap();
    }

    pub async fn count_rows(&self, table: &str) -> i64 {
        let sql = AssertSqlSafe(format!("SELECT count(*) FROM {table}"));
        sqlx::query_scalar(sql).fetch_one(&self.pool).await.unwrap()
    }

    /// Runs each job that is queued now, once, whatever its scheduled time.
    pub async fn run_queued_jobs(&self) {
        let payloads: Vec<Vec<u8>> = sqlx::query_scalar("DELETE FROM apalis.jobs RETURNING job")
            .fetch_all(&self.pool)
            .await
            .unwrap();
        for payload in payloads {
            let job: Job = serde_json::from_slice(&payload).unwrap();
            job.run(&self.state).await.unwrap();
        }
    }
}
