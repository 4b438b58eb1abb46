use sqlx::{PgExecutor, PgPool};

use super::catalog::Catalog;
use super::sound::CatalogSound;
use crate::recordings::queries::list_imported_versions;

/// Makes the `sounds` table match the sounds that can be played. It deletes no row, because user
/// data points at them.
pub async fn sync_sounds(pool: &PgPool, catalog: &Catalog) -> sqlx::Result<()> {
    let mut transaction = pool.begin().await?;
    // Waits for other instances that are starting, and for a recording that is being imported.
    sqlx::query!("LOCK TABLE sounds IN SHARE ROW EXCLUSIVE MODE")
        .execute(&mut *transaction)
        .await?;
    let imported_versions = list_imported_versions(&mut *transaction).await?;
    sqlx::query!("UPDATE sounds SET available = false")
        .execute(&mut *transaction)
        .await?;
    upsert_sounds(
        &mut *transaction,
        &catalog.list_playable_sounds(&imported_versions),
    )
    .await?;
    transaction.commit().await
}

pub async fn upsert_sounds(
    executor: impl PgExecutor<'_>,
    sounds: &[&CatalogSound],
) -> sqlx::Result<()> {
    let ids: Vec<String> = sounds.iter().map(|sound| sound.id.clone()).collect();
    let categories: Vec<String> = sounds
        .iter()
        .map(|sound| sound.entry.category.to_string())
        .collect();
    let premium_flags: Vec<bool> = sounds.iter().map(|sound| sound.entry.premium).collect();
    sqlx::query!(
        "INSERT INTO sounds (id, category, premium)
         SELECT * FROM unnest($1::text[], $2::text[], $3::boolean[])
         ON CONFLICT (id) DO UPDATE
         SET category = excluded.category, premium = excluded.premium, available = true",
        &ids,
        &categories,
        &premium_flags,
    )
    .execute(executor)
    .await?;
    Ok(())
}
