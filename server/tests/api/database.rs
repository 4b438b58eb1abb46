//! The production connection pool.

use std::time::Duration;

use bellside_server::config::DatabaseConfig;
use bellside_server::database::{MAX_UNTESTED_IDLE_TIME, open_pool};
use sqlx::{ConnectOptions, PgPool};

async fn open_single_connection_pool(pool: &PgPool) -> PgPool {
    let config = DatabaseConfig {
        database_url: pool.connect_options().to_url_lossy().into(),
        database_pool_size: 1,
    };
    open_pool(&config).await.unwrap()
}

async fn get_backend_id(pool: &PgPool) -> i32 {
    let query = sqlx::query_scalar("SELECT pg_backend_pid()");
    query.fetch_one(pool).await.unwrap()
}

#[sqlx::test]
async fn connection_that_closed_while_idle_is_replaced(pool: PgPool) {
    let server_pool = open_single_connection_pool(&pool).await;
    let closed_backend_id = get_backend_id(&server_pool).await;
    tokio::time::sleep(MAX_UNTESTED_IDLE_TIME + Duration::from_secs(1)).await;
    sqlx::query("SELECT pg_terminate_backend($1, 10000)")
        .bind(closed_backend_id)
        .execute(&pool)
        .await
        .unwrap();

    let backend_id = get_backend_id(&server_pool).await;

    assert_ne!(backend_id, closed_backend_id);
    server_pool.close().await;
}
