//! The connection pool and migrations.

use std::time::Duration;

use anyhow::Context;
use apalis_postgres::PostgresStorage;
use sqlx::postgres::PgPoolOptions;
use sqlx::{Connection, Executor, PgPool};

use crate::config::DatabaseConfig;

const ACQUIRE_TIMEOUT: Duration = Duration::from_secs(10);
/// A connection that has been idle for longer may have been closed, and is pinged before use.
pub const MAX_UNTESTED_IDLE_TIME: Duration = Duration::from_secs(5);

/// Requests read a few cached rows by index, and planning costs more than running them. So each
/// statement is planned once, and by index wherever one applies: a table scan suits an empty
/// table, and stays cached while an exam fills it.
const PLANNER_SETTINGS: &str = include_str!("planner_settings.sql");

/// Connects and applies pending migrations.
pub async fn open_pool(config: &DatabaseConfig) -> anyhow::Result<PgPool> {
    let pool = PgPoolOptions::new()
        .max_connections(config.database_pool_size)
        .acquire_timeout(ACQUIRE_TIMEOUT)
        // By default every use begins with a ping. A connection that dies between two close uses
        // instead fails one request with a 503, which the app retries.
        .test_before_acquire(false)
        .before_acquire(|connection, metadata| {
            Box::pin(async move {
                if metadata.idle_for > MAX_UNTESTED_IDLE_TIME {
                    connection.ping().await?;
                }
                Ok(true)
            })
        })
        .after_connect(|connection, _| {
            Box::pin(async { connection.execute(PLANNER_SETTINGS).await.map(drop) })
        })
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
