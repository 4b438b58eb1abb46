use axum::extract::State;
use chrono::{DateTime, Utc};
use garde::Validate;
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_axum::routes;
use uuid::Uuid;

use super::accommodations;
use super::queries::{Assignment, get_assignment, list_class_assignments};
use crate::attempts::deadlines::reschedule_deadlines;
use crate::auth::Educator;
use crate::classes::access::{begin_class_change, require_own_class};
use crate::error::{ApiError, ApiResult, violates_constraint};
use crate::http::ApiRouter;
use crate::http::extract::{Json, Path};
use crate::http::validation::validate_timestamp;
use crate::state::AppState;

pub fn build_router() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(list_assignments, create_assignment))
        .routes(routes!(update_assignment))
        .merge(accommodations::build_router())
}

fn convert_schedule_error(error: sqlx::Error) -> ApiError {
    if violates_constraint(&error, "assignments_due_after_open") {
        ApiError::invalid_field("dueAt", "Choose a due time after the opening time.")
    } else {
        error.into()
    }
}

#[utoipa::path(get, path = "/classes/{classId}/assignments", tag = "classes", params(("classId" = Uuid, Path)), responses((status = 200, body = [Assignment])))]
async fn list_assignments(
    State(state): State<AppState>,
    educator: Educator,
    Path(class_id): Path<Uuid>,
) -> ApiResult<Json<Vec<Assignment>>> {
    require_own_class(&state.pool, educator, class_id).await?;
    Ok(Json(list_class_assignments(&state.pool, class_id).await?))
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
struct CreateAssignmentRequest {
    /// A curated lesson, or a published one of the educator's own.
    #[garde(length(max = 100))]
    lesson_id: String,
    #[garde(custom(validate_timestamp))]
    opens_at: DateTime<Utc>,
    #[garde(custom(validate_timestamp))]
    due_at: DateTime<Utc>,
    #[garde(range(min = 1, max = 10))]
    max_attempts: i32,
}

#[utoipa::path(post, path = "/classes/{classId}/assignments", tag = "classes", params(("classId" = Uuid, Path)), responses((status = 200, body = Assignment)))]
async fn create_assignment(
    State(state): State<AppState>,
    educator: Educator,
    Path(class_id): Path<Uuid>,
    Json(request): Json<CreateAssignmentRequest>,
) -> ApiResult<Json<Assignment>> {
    let mut transaction = begin_class_change(&state.pool, educator, class_id).await?;
    let assignment_id = sqlx::query_scalar!(
        "INSERT INTO assignments (class_id, lesson_id, opens_at, due_at, max_attempts)
         SELECT $1, id, $4, $5, $6 FROM lessons
         WHERE id = $2 AND (institution_id IS NULL OR owner_id = $3)
           AND published_version_id IS NOT NULL AND archived_at IS NULL
         RETURNING id",
        class_id,
        request.lesson_id,
        educator.id,
        request.opens_at,
        request.due_at,
        request.max_attempts,
    )
    .fetch_optional(&mut *transaction)
    .await
    .map_err(convert_schedule_error)?
    .ok_or_else(|| {
        ApiError::invalid_field(
            "lessonId",
            "Choose an item from the library, or one that you have published.",
        )
    })?;
    transaction.commit().await?;
    Ok(Json(
        get_assignment(&state.pool, class_id, assignment_id).await?,
    ))
}

/// An absent field keeps its value.
#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
struct UpdateAssignmentRequest {
    #[garde(inner(custom(validate_timestamp)))]
    opens_at: Option<DateTime<Utc>>,
    #[garde(inner(custom(validate_timestamp)))]
    due_at: Option<DateTime<Utc>>,
    #[garde(range(min = 1, max = 10))]
    max_attempts: Option<i32>,
    #[garde(skip)]
    archived: Option<bool>,
}

/// Reschedules, archives or restores an assignment. An assignment is never deleted.
#[utoipa::path(
    patch,
    path = "/classes/{classId}/assignments/{assignmentId}",
    tag = "classes",
    params(("classId" = Uuid, Path), ("assignmentId" = Uuid, Path)),
    responses((status = 200, body = Assignment))
)]
async fn update_assignment(
    State(state): State<AppState>,
    educator: Educator,
    Path((class_id, assignment_id)): Path<(Uuid, Uuid)>,
    Json(request): Json<UpdateAssignmentRequest>,
) -> ApiResult<Json<Assignment>> {
    let mut transaction = begin_class_change(&state.pool, educator, class_id).await?;
    let previous = get_assignment(&mut *transaction, class_id, assignment_id).await?;
    sqlx::query!(
        "UPDATE assignments
         SET opens_at = coalesce($2, opens_at), due_at = coalesce($3, due_at),
             max_attempts = coalesce($4, max_attempts),
             archived_at = CASE WHEN $5 THEN coalesce(archived_at, now()) END
         WHERE id = $1",
        assignment_id,
        request.opens_at,
        request.due_at,
        request.max_attempts,
        request.archived.unwrap_or(previous.archived),
    )
    .execute(&mut *transaction)
    .await
    .map_err(convert_schedule_error)?;
    if request
        .due_at
        .is_some_and(|due_at| due_at != previous.due_at)
    {
        reschedule_deadlines(&mut transaction, assignment_id, None).await?;
    }
    transaction.commit().await?;
    Ok(Json(
        get_assignment(&state.pool, class_id, assignment_id).await?,
    ))
}
