use sqlx::{PgExecutor, PgPool};
use synthesis::Category;

use super::catalog::VideoCatalog;
use crate::recordings::queries::list_imported_versions;
use crate::sounds::Catalog;

/// Makes the `videos` table match the videos that can be played. `progress` has no foreign key to
/// it, so a user's history outlives a removed video.
pub async fn sync_videos(
    pool: &PgPool,
    videos: &VideoCatalog,
    catalog: &Catalog,
) -> sqlx::Result<()> {
    let mut transaction = pool.begin().await?;
    // Waits for other instances that are starting, and for an echo loop that is being imported.
    sqlx::query!("LOCK TABLE videos IN SHARE ROW EXCLUSIVE MODE")
        .execute(&mut *transaction)
        .await?;
    sqlx::query!("DELETE FROM videos")
        .execute(&mut *transaction)
        .await?;
    let ids: Vec<String> = videos.videos.keys().cloned().collect();
    let (categories, premium_flags): (Vec<String>, Vec<bool>) = videos
        .videos
        .values()
        .map(|video| (video.metadata.category.to_string(), video.metadata.premium))
        .unzip();
    insert_videos(&mut *transaction, &ids, &categories, &premium_flags).await?;
    let imported_versions = list_imported_versions(&mut *transaction).await?;
    for (loop_id, manifest) in &catalog.echo_loops {
        if imported_versions.contains(manifest.get_version()) {
            insert_echo_loop(&mut *transaction, loop_id).await?;
        }
    }
    transaction.commit().await
}

pub async fn insert_echo_loop(executor: impl PgExecutor<'_>, loop_id: &str) -> sqlx::Result<()> {
    let ids = [super::get_echo_loop_video_id(loop_id)];
    insert_videos(executor, &ids, &[Category::Cardiac.to_string()], &[false]).await
}

async fn insert_videos(
    executor: impl PgExecutor<'_>,
    ids: &[String],
    categories: &[String],
    premium_flags: &[bool],
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO videos (id, category, premium)
         SELECT * FROM unnest($1::text[], $2::text[], $3::boolean[])
         ON CONFLICT DO NOTHING",
        ids,
        categories,
        premium_flags,
    )
    .execute(executor)
    .await?;
    Ok(())
}
