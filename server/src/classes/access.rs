//! An educator reaches only the classes that they own. Any other class answers 404.

use axum::http::StatusCode;
use sqlx::{PgExecutor, PgPool, PgTransaction};
use uuid::Uuid;

use crate::auth::Educator;
use crate::error::{ApiError, ApiResult};

const CLASS_ARCHIVED: ApiError = ApiError::refused(
    StatusCode::CONFLICT,
    "class_archived",
    "This class is archived. Restore it to make changes.",
);

pub async fn require_own_class(
    executor: impl PgExecutor<'_>,
    educator: Educator,
    class_id: Uuid,
) -> ApiResult<()> {
    sqlx::query!(
        "SELECT id FROM classes WHERE id = $1 AND educator_id = $2",
        class_id,
        educator.id,
    )
    .fetch_optional(executor)
    .await?
    .ok_or(ApiError::NotFound)?;
    Ok(())
}

/// Locks the educator's class against joins and other changes. Returns whether it is archived.
pub(super) async fn lock_own_class(
    transaction: &mut PgTransaction<'_>,
    educator: Educator,
    class_id: Uuid,
) -> ApiResult<bool> {
    sqlx::query_scalar!(
        r#"SELECT archived_at IS NOT NULL AS "archived!" FROM classes
           WHERE id = $1 AND educator_id = $2 FOR NO KEY UPDATE"#,
        class_id,
        educator.id,
    )
    .fetch_optional(&mut **transaction)
    .await?
    .ok_or(ApiError::NotFound)
}

/// Begins a transaction that changes the educator's class, which must not be archived.
pub async fn begin_class_change(
    pool: &PgPool,
    educator: Educator,
    class_id: Uuid,
) -> ApiResult<PgTransaction<'static>> {
    let mut transaction = pool.begin().await?;
    if lock_own_class(&mut transaction, educator, class_id).await? {
        return Err(CLASS_ARCHIVED);
    }
    Ok(transaction)
}
