//! The connection pool and migrations.

use std::time::Duration;

use anyhow::Context;
use apalis_postgres::PostgresStorage;
use sqlx::PgPool;
use sqlx::postgres::PgPoolOptions;

use crate::config::DatabaseConfig;

const ACQUIRE_TIMEOUT: Duration = Duration::from_secs(10);

/// Connects and applies pending migrations.
pub async fn open_pool(config: &DatabaseConfig) -> anyhow::Result<PgPool> {
    let pool = PgPoolOptions::new()
        .max_connections(config.database_pool_size)
        .acquire_timeout(ACQUIRE_TIMEOUT)
        // The default ping adds a round trip to each query. A dead connection instead fails one
        // request with a 503, which the app retries.
        .test_before_acquire(false)
        .connect(&config.database_url)
        .await
        .context("cannot connect to PostgreSQL at DATABASE_URL")?;
    run_migrations(&pool).await?;
    Ok(pool)
}

pub async fn run_migrations(pool: &PgPool) -> anyhow::Result<()> {
    sqlx::migrate!().run(pool).await?;
    PostgresStorage::setup(pool).await?;
    Ok(())
}
