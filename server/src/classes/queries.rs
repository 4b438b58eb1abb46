use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::PgExecutor;
use url::Url;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::auth::Educator;
use crate::codes::generate_code;
use crate::error::{ApiError, ApiResult};
use crate::mail::build_link;

const JOIN_CODE_LENGTH: usize = 8;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Class {
    pub id: Uuid,
    pub name: String,
    educator_id: Uuid,
    institution_id: Uuid,
    pub join_code: String,
    /// The link that the QR code holds.
    join_url: String,
    pub join_open: bool,
    archived: bool,
    /// Joining and premium content stop when the license ends. Results stay readable.
    pub license_ended: bool,
    student_count: i64,
    open_assignment_count: i64,
    #[schema(required)]
    next_due_at: Option<DateTime<Utc>>,
}

/// Lists the educator's classes, or only `class_id` if it is given, the newest first.
pub async fn list_own_classes(
    executor: impl PgExecutor<'_>,
    public_url: &Url,
    educator: Educator,
    class_id: Option<Uuid>,
) -> sqlx::Result<Vec<Class>> {
    sqlx::query!(
        r#"SELECT id, name, join_code, join_open, archived_at IS NOT NULL AS "archived!",
                  NOT EXISTS (SELECT FROM current_licenses
                              WHERE institution_id = classes.institution_id) AS "license_ended!",
                  (SELECT count(*) FROM memberships
                   WHERE class_id = classes.id AND status = 'active') AS "student_count!",
                  open_assignment_count AS "open_assignment_count!", next_due_at
           FROM classes CROSS JOIN LATERAL (
               SELECT count(*) AS open_assignment_count, min(due_at) AS next_due_at FROM assignments
               WHERE class_id = classes.id AND assignments.archived_at IS NULL
                 AND now() BETWEEN opens_at AND due_at
           ) AS open_assignments
           WHERE educator_id = $1 AND ($2::uuid IS NULL OR id = $2)
           ORDER BY created_at DESC, id"#,
        educator.id,
        class_id,
    )
    .map(|row| Class {
        id: row.id,
        name: row.name,
        educator_id: educator.id,
        institution_id: educator.institution_id,
        join_url: build_link(public_url, "/join", &[("code", &row.join_code)]).into(),
        join_code: row.join_code,
        join_open: row.join_open,
        archived: row.archived,
        license_ended: row.license_ended,
        student_count: row.student_count,
        open_assignment_count: row.open_assignment_count,
        next_due_at: row.next_due_at,
    })
    .fetch_all(executor)
    .await
}

pub async fn get_own_class(
    executor: impl PgExecutor<'_>,
    public_url: &Url,
    educator: Educator,
    class_id: Uuid,
) -> ApiResult<Class> {
    let mut classes = list_own_classes(executor, public_url, educator, Some(class_id)).await?;
    classes.pop().ok_or(ApiError::NotFound)
}

/// There are 31^8 codes, so a collision is left to the unique constraint.
pub fn generate_join_code() -> String {
    generate_code(JOIN_CODE_LENGTH)
}

pub async fn insert_class(
    executor: impl PgExecutor<'_>,
    educator: Educator,
    name: &str,
    join_code: &str,
) -> sqlx::Result<Uuid> {
    sqlx::query_scalar!(
        "INSERT INTO classes (name, institution_id, educator_id, join_code)
         VALUES ($1, $2, $3, $4) RETURNING id",
        name,
        educator.institution_id,
        educator.id,
        join_code,
    )
    .fetch_one(executor)
    .await
}
