use anyhow::anyhow;
use sqlx::Postgres;
use sqlx::migrate::MigrateDatabase;

pub async fn create_database_if_absent(database_url: &str) -> anyhow::Result<()> {
    let exists = Postgres::database_exists(database_url).await.map_err(|error| {
        anyhow!("Cannot reach PostgreSQL at DATABASE_URL. Start it or correct the address ({error}).")
    })?;
    if !exists {
        Postgres::create_database(database_url).await?;
    }
    Ok(())
}
