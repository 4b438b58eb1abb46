//! Limits on guessing and on mail. A throttle never counts by IP address, because a whole lecture
//! hall shares one. Counts live in PostgreSQL, so that all instances share them.

use sqlx::{PgExecutor, PgPool};

use crate::codes::hash_token;
use crate::error::{ApiError, ApiResult};

const DEFAULT_MAX_ATTEMPTS: i32 = 10;
const WINDOW_MIN: i32 = 15;

pub struct Throttle {
    key_hash: Vec<u8>,
    max_attempts: i32,
}

impl Throttle {
    /// Attempts at `action` are counted for each `subject`, such as an email address or a user ID.
    pub fn new(action: &str, subject: impl std::fmt::Display) -> Self {
        Self {
            key_hash: hash_token(&format!("{action}:{subject}")),
            max_attempts: DEFAULT_MAX_ATTEMPTS,
        }
    }

    pub fn with_max_attempts(self, max_attempts: i32) -> Self {
        Self {
            max_attempts,
            ..self
        }
    }

    /// Counts an attempt before its outcome is known, so that parallel guesses cannot pass the limit.
    pub async fn count_attempt(&self, executor: impl PgExecutor<'_>) -> ApiResult<()> {
        let row = sqlx::query!(
            r#"INSERT INTO throttles (key_hash, attempt_count, expires_at)
               VALUES ($1, 1, now() + make_interval(mins => $2))
               ON CONFLICT (key_hash) DO UPDATE SET
                   attempt_count = CASE WHEN throttles.expires_at > now()
                                        THEN throttles.attempt_count + 1 ELSE 1 END,
                   expires_at = CASE WHEN throttles.expires_at > now()
                                     THEN throttles.expires_at ELSE excluded.expires_at END
               RETURNING attempt_count,
                   ceil(extract(epoch FROM expires_at - now()))::bigint AS "retry_after_sec!""#,
            self.key_hash,
            WINDOW_MIN,
        )
        .fetch_one(executor)
        .await?;
        if row.attempt_count > self.max_attempts {
            return Err(ApiError::Throttled {
                retry_after_sec: row.retry_after_sec,
            });
        }
        Ok(())
    }

    pub async fn clear_attempts(&self, pool: &PgPool) -> ApiResult<()> {
        sqlx::query!("DELETE FROM throttles WHERE key_hash = $1", self.key_hash)
            .execute(pool)
            .await?;
        Ok(())
    }

    /// Takes back the count of an attempt that succeeded.
    pub async fn refund_attempt(&self, pool: &PgPool) -> ApiResult<()> {
        sqlx::query!(
            "UPDATE throttles SET attempt_count = attempt_count - 1 WHERE key_hash = $1",
            self.key_hash,
        )
        .execute(pool)
        .await?;
        Ok(())
    }
}

pub async fn delete_expired_throttles(pool: &PgPool) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM throttles WHERE expires_at < now()")
        .execute(pool)
        .await?;
    Ok(())
}
