use std::time::Duration;

use bellside_server::jobs::run_worker;
use tokio_util::sync::{CancellationToken, DropGuard};

use super::TestApp;

const WAIT_TIMEOUT: Duration = Duration::from_secs(60);
const POLL_INTERVAL: Duration = Duration::from_millis(50);

impl TestApp {
    /// Runs the production job worker until the guard is dropped.
    pub fn start_worker(&self) -> DropGuard {
        let shutdown = CancellationToken::new();
        tokio::spawn(run_worker(self.state.clone(), shutdown.clone()));
        shutdown.drop_guard()
    }

    /// Returns once every queued job has succeeded.
    pub async fn wait_for_jobs(&self) {
        wait_until(async || self.count_rows("apalis.jobs WHERE status <> 'Done'").await == 0).await;
    }

    /// Returns once a statement in this test's database waits for a lock.
    pub async fn wait_for_blocked_statement(&self) {
        let blocked_statements =
            "pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'";
        wait_until(async || self.count_rows(blocked_statements).await > 0).await;
    }
}

pub async fn wait_until(condition: impl AsyncFn() -> bool) {
    let poll = async {
        while !condition().await {
            tokio::time::sleep(POLL_INTERVAL).await;
        }
    };
    let result = tokio::time::timeout(WAIT_TIMEOUT, poll).await;
    result.expect("condition did not become true");
}
