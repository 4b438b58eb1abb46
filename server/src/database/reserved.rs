//! Connections kept out of the pool for an exam's answers and clips.

use std::sync::Mutex;
use std::time::Instant;

use sqlx::pool::PoolConnection;
use sqlx::{PgConnection, PgPool, Postgres};
use tokio::sync::Semaphore;

use super::MAX_UNTESTED_IDLE_TIME;

/// The pool pings each connection that it gets back, and hands out the least recently used one,
/// whose backend has left the CPU's cache. Here the most recently used one is reused, unpinged.
pub struct ReservedConnections {
    pool: PgPool,
    /// Leaves half of the pool to the other routes.
    permits: Semaphore,
    /// Each with the time of its last use, the latest last.
    idle_connections: Mutex<Vec<(PoolConnection<Postgres>, Instant)>>,
}

impl ReservedConnections {
    pub fn new(pool: PgPool) -> Self {
        Self {
            permits: Semaphore::new(pool.options().get_max_connections() as usize / 2),
            idle_connections: Mutex::default(),
            pool,
        }
    }

    /// If `query` fails or is cancelled, its connection goes back to the pool, which tests it.
    pub async fn run_query<T>(
        &self,
        query: impl AsyncFnOnce(&mut PgConnection) -> sqlx::Result<T>,
    ) -> sqlx::Result<T> {
        let _permit = self.permits.acquire().await;
        let mut connection = match self.take_recent_connection() {
            Some(connection) => connection,
            None => self.pool.acquire().await?,
        };
        let output = query(&mut connection).await?;
        let mut idle_connections = self.idle_connections.lock().expect("no holder panics");
        idle_connections.push((connection, Instant::now()));
        Ok(output)
    }

    fn take_recent_connection(&self) -> Option<PoolConnection<Postgres>> {
        let mut idle_connections = self.idle_connections.lock().expect("no holder panics");
        idle_connections.retain(|(_, last_use)| last_use.elapsed() < MAX_UNTESTED_IDLE_TIME);
        idle_connections.pop().map(|(connection, _)| connection)
    }
}
