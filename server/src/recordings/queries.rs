use std::collections::HashSet;

use sqlx::PgExecutor;

pub async fn list_imported_versions(
    executor: impl PgExecutor<'_>,
) -> sqlx::Result<HashSet<String>> {
    let versions = sqlx::query_scalar!("SELECT version FROM imported_recordings")
        .fetch_all(executor)
        .await?;
    Ok(versions.into_iter().collect())
}

pub async fn count_imported_versions(executor: impl PgExecutor<'_>) -> sqlx::Result<usize> {
    let count = sqlx::query_scalar!(r#"SELECT count(*) AS "count!" FROM imported_recordings"#)
        .fetch_one(executor)
        .await?;
    Ok(count as usize)
}

pub(super) async fn insert_imported_version(
    executor: impl PgExecutor<'_>,
    version: &str,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO imported_recordings (version) VALUES ($1) ON CONFLICT DO NOTHING",
        version
    )
    .execute(executor)
    .await?;
    Ok(())
}
