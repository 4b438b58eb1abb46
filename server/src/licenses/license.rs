//! The license record.

use chrono::{DateTime, Utc};
use clap::ValueEnum;
use serde::Serialize;
use sqlx::PgExecutor;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::codes::generate_code;

const CODE_LENGTH: usize = 12;

#[derive(Clone, Copy, Debug, Serialize, ToSchema, ValueEnum, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "license_state", rename_all = "snake_case")]
pub enum LicenseState {
    Trial,
    Active,
    Expired,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct License {
    pub id: Uuid,
    pub institution_id: Uuid,
    pub institution_name: String,
    pub seats: i32,
    pub used_seats: i64,
    /// `expired` once `endsAt` has passed.
    pub state: LicenseState,
    pub ends_at: DateTime<Utc>,
    pub code: String,
}

pub fn generate_license_code() -> String {
    generate_code(CODE_LENGTH)
}

/// Lists every license, or only that of `institution_id`.
pub async fn list_licenses(
    executor: impl PgExecutor<'_>,
    institution_id: Option<Uuid>,
) -> sqlx::Result<Vec<License>> {
    sqlx::query_as!(
        License,
        r#"SELECT id AS "id!", institution_id AS "institution_id!",
                  institution_name AS "institution_name!", seats AS "seats!",
                  used_seats AS "used_seats!", state AS "state!: LicenseState",
                  ends_at AS "ends_at!", code AS "code!"
           FROM license_summaries WHERE $1::uuid IS NULL OR institution_id = $1
           ORDER BY institution_name, id"#,
        institution_id,
    )
    .fetch_all(executor)
    .await
}

pub async fn get_license(
    executor: impl PgExecutor<'_>,
    institution_id: Uuid,
) -> sqlx::Result<License> {
    let mut licenses = list_licenses(executor, Some(institution_id)).await?;
    licenses.pop().ok_or(sqlx::Error::RowNotFound)
}
