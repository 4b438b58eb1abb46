//! The user record.

use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::PgExecutor;
use utoipa::ToSchema;
use uuid::Uuid;

pub const MAX_DISPLAY_NAME_LENGTH: usize = 100;
pub const MAX_EMAIL_LENGTH: usize = 254;

#[derive(Clone, Copy, Debug, PartialEq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "user_role", rename_all = "snake_case")]
pub enum Role {
    Learner,
    Educator,
    Admin,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct User {
    pub id: Uuid,
    pub email: String,
    pub display_name: String,
    pub role: Role,
    #[schema(required)]
    pub institution_id: Option<Uuid>,
    pub email_verified: bool,
    /// False for an account that has only a federated login.
    pub has_password: bool,
    pub created_at: DateTime<Utc>,
}

pub async fn get_user(executor: impl PgExecutor<'_>, user_id: Uuid) -> sqlx::Result<User> {
    sqlx::query_as!(
        User,
        r#"SELECT id, email, display_name, role AS "role: Role", institution_id, created_at,
                  email_verified_at IS NOT NULL AS "email_verified!",
                  password_hash IS NOT NULL AS "has_password!"
           FROM users WHERE id = $1"#,
        user_id,
    )
    .fetch_one(executor)
    .await
}

/// Inserts a learner. `email` must be normalized.
pub async fn insert_user(
    executor: impl PgExecutor<'_>,
    email: &str,
    display_name: &str,
    password_hash: Option<&str>,
) -> sqlx::Result<Uuid> {
    sqlx::query_scalar!(
        "INSERT INTO users (email, display_name, password_hash) VALUES ($1, $2, $3) RETURNING id",
        email,
        display_name,
        password_hash,
    )
    .fetch_one(executor)
    .await
}
