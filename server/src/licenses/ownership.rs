//! Classes and published lessons outlive their educator: they pass to the institution, and its
//! admin hands them to another educator.

use axum::extract::State;
use axum::http::StatusCode;
use garde::Validate;
use serde::{Deserialize, Serialize};
use sqlx::{PgConnection, PgPool};
use utoipa::ToSchema;
use utoipa_axum::routes;
use uuid::Uuid;

use crate::auth::Admin;
use crate::error::{ApiError, ApiResult};
use crate::http::ApiRouter;
use crate::http::extract::Json;
use crate::state::AppState;

pub fn build_router() -> ApiRouter {
    ApiRouter::new().routes(routes!(transfer_work))
}

#[derive(Serialize, ToSchema)]
struct UnownedClass {
    id: Uuid,
    name: String,
}

#[derive(Serialize, ToSchema)]
struct UnownedLesson {
    id: String,
    title: String,
}

#[derive(Serialize, ToSchema)]
pub struct UnownedWork {
    classes: Vec<UnownedClass>,
    lessons: Vec<UnownedLesson>,
}

pub async fn pass_work_to_institution(
    connection: &mut PgConnection,
    user_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH classes AS (UPDATE classes SET educator_id = NULL WHERE educator_id = $1)
         UPDATE lessons SET owner_id = NULL WHERE owner_id = $1 AND published_version_id IS NOT NULL",
        user_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn list_unowned_work(pool: &PgPool, institution_id: Uuid) -> sqlx::Result<UnownedWork> {
    let classes = sqlx::query_as!(
        UnownedClass,
        "SELECT id, name FROM classes WHERE institution_id = $1 AND educator_id IS NULL ORDER BY name",
        institution_id,
    )
    .fetch_all(pool)
    .await?;
    let lessons = sqlx::query_as!(
        UnownedLesson,
        "SELECT lessons.id, lesson_versions.title
         FROM lessons JOIN lesson_versions ON lesson_versions.id = lessons.published_version_id
         WHERE institution_id = $1 AND owner_id IS NULL ORDER BY title",
        institution_id,
    )
    .fetch_all(pool)
    .await?;
    Ok(UnownedWork { classes, lessons })
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
struct TransferWorkRequest {
    #[garde(skip)]
    educator_id: Uuid,
    #[garde(length(max = 1000))]
    class_ids: Vec<Uuid>,
    #[garde(length(max = 1000), inner(length(max = 100)))]
    lesson_ids: Vec<String>,
}

/// Hands classes and lessons to an educator. Changes nothing unless all of them have no owner.
#[utoipa::path(post, path = "/license/transfers", tag = "license", responses((status = 204)))]
async fn transfer_work(
    State(state): State<AppState>,
    admin: Admin,
    Json(request): Json<TransferWorkRequest>,
) -> ApiResult<StatusCode> {
    let mut transaction = state.pool.begin().await?;
    let transferred_count = sqlx::query_scalar!(
        r#"WITH educator AS (SELECT id FROM users WHERE id = $2 AND institution_id = $1 FOR SHARE),
                classes AS (
                    UPDATE classes SET educator_id = educator.id FROM educator
                    WHERE classes.id = ANY($3) AND institution_id = $1 AND educator_id IS NULL
                    RETURNING 1),
                lessons AS (
                    UPDATE lessons SET owner_id = educator.id FROM educator
                    WHERE lessons.id = ANY($4) AND institution_id = $1 AND owner_id IS NULL
                    RETURNING 1)
           SELECT (SELECT count(*) FROM classes) + (SELECT count(*) FROM lessons) AS "count!""#,
        admin.institution_id,
        request.educator_id,
        &request.class_ids,
        &request.lesson_ids,
    )
    .fetch_one(&mut *transaction)
    .await?;
    if transferred_count as usize != request.class_ids.len() + request.lesson_ids.len() {
        return Err(ApiError::NotFound);
    }
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}
