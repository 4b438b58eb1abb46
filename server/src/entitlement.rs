//! Whether a user can open premium content: by subscription, or by a seat on a current license.

use sqlx::PgExecutor;
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};

pub async fn has_premium(executor: impl PgExecutor<'_>, user_id: Uuid) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        r#"SELECT EXISTS (SELECT FROM premium_users WHERE user_id = $1) AS "exists!""#,
        user_id,
    )
    .fetch_one(executor)
    .await
}

pub async fn require_premium(executor: impl PgExecutor<'_>, user_id: Uuid) -> ApiResult<()> {
    if has_premium(executor, user_id).await? {
        Ok(())
    } else {
        Err(ApiError::PremiumRequired)
    }
}
