//! Session rows. Deleting one revokes its tokens at once.

use serde::Serialize;
use sqlx::{PgConnection, PgExecutor, PgPool};
use utoipa::ToSchema;
use uuid::Uuid;

use super::tokens::{TokenKeys, TokenScope};
use super::users::get_user;
use super::{CurrentUser, Role, User};
use crate::error::{ApiError, ApiResult};

#[derive(Serialize, ToSchema)]
pub struct Session {
    pub token: String,
    pub user: User,
}

/// Call in the transaction that checks the credential, so that its revocation cannot miss the session.
pub async fn create_session(
    token_keys: &TokenKeys,
    connection: &mut PgConnection,
    user_id: Uuid,
) -> ApiResult<Session> {
    let session_id = sqlx::query_scalar!(
        "INSERT INTO sessions (user_id) VALUES ($1) RETURNING id",
        user_id
    )
    .fetch_one(&mut *connection)
    .await?;
    Ok(Session {
        token: token_keys.encode_token(session_id, TokenScope::Session, None)?,
        user: get_user(connection, user_id).await?,
    })
}

/// Finds the user of a live session, and extends the session.
pub async fn authenticate_session(pool: &PgPool, session_id: Uuid) -> ApiResult<CurrentUser> {
    let session = sqlx::query!(
        r#"SELECT user_id AS "user_id!", role AS "role!: Role", institution_id,
                  last_used_at < now() - interval '1 hour' AS "is_stale!"
           FROM live_sessions WHERE id = $1"#,
        session_id,
    )
    .fetch_optional(pool)
    .await?
    .ok_or(ApiError::Unauthorized)?;

    // One write an hour, instead of one on each request.
    if session.is_stale {
        sqlx::query!(
            "UPDATE sessions SET last_used_at = now() WHERE id = $1",
            session_id
        )
        .execute(pool)
        .await?;
    }
    Ok(CurrentUser {
        id: session.user_id,
        session_id,
        role: session.role,
        institution_id: session.institution_id,
    })
}

/// The error for a statement that joined `live_sessions` and found no row: 401 if the session has
/// ended, and otherwise 404.
pub async fn diagnose_missing_row(pool: &PgPool, session_id: Uuid) -> ApiError {
    let session = authenticate_session(pool, session_id).await;
    session.err().unwrap_or(ApiError::NotFound)
}

pub async fn delete_session(executor: impl PgExecutor<'_>, session_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM sessions WHERE id = $1", session_id)
        .execute(executor)
        .await?;
    Ok(())
}

pub async fn delete_expired_sessions(pool: &PgPool) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM sessions WHERE is_session_expired(last_used_at)")
        .execute(pool)
        .await?;
    Ok(())
}
