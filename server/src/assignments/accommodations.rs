//! One student's later due date, extra time or extra attempts for one assignment.

use axum::extract::State;
use axum::http::StatusCode;
use chrono::{DateTime, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use utoipa_axum::routes;
use uuid::Uuid;

use super::queries::get_assignment;
use crate::attempts::deadlines::reschedule_deadlines;
use crate::auth::Educator;
use crate::classes::access::{begin_class_change, require_own_class};
use crate::error::{ApiError, ApiResult};
use crate::http::ApiRouter;
use crate::http::extract::{Json, Path};
use crate::http::validation::validate_timestamp;
use crate::state::AppState;

pub fn build_router() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(list_accommodations))
        .routes(routes!(set_accommodation, remove_accommodation))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Accommodation {
    user_id: Uuid,
    student_name: String,
    #[schema(required)]
    due_at: Option<DateTime<Utc>>,
    extra_time_min: i32,
    extra_attempts: i32,
}

#[utoipa::path(
    get,
    path = "/classes/{classId}/assignments/{assignmentId}/accommodations",
    tag = "classes",
    params(("classId" = Uuid, Path), ("assignmentId" = Uuid, Path)),
    responses((status = 200, body = [Accommodation]))
)]
async fn list_accommodations(
    State(state): State<AppState>,
    educator: Educator,
    Path((class_id, assignment_id)): Path<(Uuid, Uuid)>,
) -> ApiResult<Json<Vec<Accommodation>>> {
    require_own_class(&state.pool, educator, class_id).await?;
    get_assignment(&state.pool, class_id, assignment_id).await?;
    let accommodations = sqlx::query_as!(
        Accommodation,
        "SELECT user_id, display_name AS student_name, due_at, extra_time_min, extra_attempts
         FROM accommodations CROSS JOIN LATERAL (
             SELECT display_name FROM memberships JOIN users ON users.id = user_id
             WHERE class_id = $1 AND user_id = accommodations.user_id
               AND status = 'active' AND deleted_at IS NULL LIMIT 1) AS student
         WHERE assignment_id = $2
         ORDER BY lower(display_name), user_id",
        class_id,
        assignment_id,
    );
    Ok(Json(accommodations.fetch_all(&state.pool).await?))
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
struct AccommodationRequest {
    /// Later than the assignment's due time, or null to keep that.
    #[garde(inner(custom(validate_timestamp)))]
    due_at: Option<DateTime<Utc>>,
    /// Extends both the time limit and the due time.
    #[garde(range(min = 0, max = 600))]
    extra_time_min: i32,
    #[garde(range(min = 0, max = 10))]
    extra_attempts: i32,
}

/// Replaces the student's accommodation. It reaches an attempt that is already open.
#[utoipa::path(
    put,
    path = "/classes/{classId}/assignments/{assignmentId}/accommodations/{userId}",
    tag = "classes",
    params(("classId" = Uuid, Path), ("assignmentId" = Uuid, Path), ("userId" = Uuid, Path)),
    responses((status = 204))
)]
async fn set_accommodation(
    State(state): State<AppState>,
    educator: Educator,
    Path((class_id, assignment_id, user_id)): Path<(Uuid, Uuid, Uuid)>,
    Json(request): Json<AccommodationRequest>,
) -> ApiResult<StatusCode> {
    let mut transaction = begin_class_change(&state.pool, educator, class_id).await?;
    let assignment = get_assignment(&mut *transaction, class_id, assignment_id).await?;
    if request
        .due_at
        .is_some_and(|due_at| due_at <= assignment.due_at)
    {
        return Err(ApiError::invalid_field(
            "dueAt",
            "Choose a time after the class's due time.",
        ));
    }
    sqlx::query!(
        "INSERT INTO accommodations (assignment_id, user_id, due_at, extra_time_min, extra_attempts)
         SELECT $2, user_id, $4, $5, $6 FROM memberships
         WHERE class_id = $1 AND user_id = $3 AND status = 'active'
         ON CONFLICT (assignment_id, user_id)
         DO UPDATE SET due_at = $4, extra_time_min = $5, extra_attempts = $6
         RETURNING user_id",
        class_id,
        assignment_id,
        user_id,
        request.due_at,
        request.extra_time_min,
        request.extra_attempts,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or(ApiError::NotFound)?;
    reschedule_deadlines(&mut transaction, assignment_id, Some(user_id)).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

#[utoipa::path(
    delete,
    path = "/classes/{classId}/assignments/{assignmentId}/accommodations/{userId}",
    tag = "classes",
    params(("classId" = Uuid, Path), ("assignmentId" = Uuid, Path), ("userId" = Uuid, Path)),
    responses((status = 204))
)]
async fn remove_accommodation(
    State(state): State<AppState>,
    educator: Educator,
    Path((class_id, assignment_id, user_id)): Path<(Uuid, Uuid, Uuid)>,
) -> ApiResult<StatusCode> {
    let mut transaction = begin_class_change(&state.pool, educator, class_id).await?;
    get_assignment(&mut *transaction, class_id, assignment_id).await?;
    sqlx::query!(
        "DELETE FROM accommodations WHERE assignment_id = $1 AND user_id = $2",
        assignment_id,
        user_id
    )
    .execute(&mut *transaction)
    .await?;
    reschedule_deadlines(&mut transaction, assignment_id, Some(user_id)).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}
