use anyhow::anyhow;
use sqlx::Postgres;
use sqlx::migrate::MigrateDatabase;

/// Creates the database if it is absent, or with `should_reset`, replaces it with an empty one.
pub async fn prepare_database(database_url: &str, should_reset: bool) -> anyhow::Result<()> {
    let exists = Postgres::database_exists(database_url).await.map_err(|error| {
        anyhow!("Cannot reach PostgreSQL at DATABASE_URL. Start it or correct the address ({error}).")
    })?;
    if should_reset {
        Postgres::force_drop_database(database_url).await?;
    }
    if should_reset || !exists {
        Postgres::create_database(database_url).await?;
    }
    Ok(())
}
