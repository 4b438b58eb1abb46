//! An archived class keeps its roster and results, and holds no seats.

use axum::extract::State;
use axum::http::StatusCode;
use sqlx::PgTransaction;
use utoipa_axum::routes;
use uuid::Uuid;

use super::access::lock_own_class;
use super::invitation_mail::LICENSE_ENDED;
use crate::auth::Educator;
use crate::error::{ApiError, ApiResult};
use crate::http::ApiRouter;
use crate::http::extract::Path;
use crate::licenses::seats::{SeatClaim, SeatSource, claim_seats, release_class_seats};
use crate::state::AppState;

const NOT_ENOUGH_SEATS: ApiError = ApiError::refused(
    StatusCode::CONFLICT,
    "not_enough_seats",
    "Your license doesn't have a free seat for every student of this class. Ask your admin for more.",
);

pub fn build_router() -> ApiRouter {
    ApiRouter::new().routes(routes!(archive_class, restore_class))
}

/// Archives or restores the educator's class, and returns the IDs of its students.
async fn set_archived(
    transaction: &mut PgTransaction<'_>,
    educator: Educator,
    class_id: Uuid,
    archived: bool,
) -> ApiResult<Vec<Uuid>> {
    lock_own_class(transaction, educator, class_id).await?;
    let student_ids = sqlx::query_scalar!(
        "WITH class AS (UPDATE classes SET archived_at = CASE WHEN $2 THEN now() END WHERE id = $1)
         SELECT user_id FROM memberships WHERE class_id = $1 AND status = 'active'",
        class_id,
        archived,
    );
    Ok(student_ids.fetch_all(&mut **transaction).await?)
}

/// Archives the class, and frees the seats of students who are in no other class.
#[utoipa::path(put, path = "/classes/{classId}/archive", tag = "classes", params(("classId" = Uuid, Path)), responses((status = 204)))]
async fn archive_class(
    State(state): State<AppState>,
    educator: Educator,
    Path(class_id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    let mut transaction = state.pool.begin().await?;
    let student_ids = set_archived(&mut transaction, educator, class_id, true).await?;
    release_class_seats(&mut transaction, educator.institution_id, &student_ids).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Restores the class, if the license has a seat for each of its students.
#[utoipa::path(delete, path = "/classes/{classId}/archive", tag = "classes", params(("classId" = Uuid, Path)), responses((status = 204)))]
async fn restore_class(
    State(state): State<AppState>,
    educator: Educator,
    Path(class_id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    let mut transaction = state.pool.begin().await?;
    let student_ids = set_archived(&mut transaction, educator, class_id, false).await?;
    let claim = claim_seats(
        &mut transaction,
        educator.institution_id,
        &student_ids,
        SeatSource::Class,
    )
    .await?;
    match claim {
        SeatClaim::Granted => {}
        SeatClaim::LicenseFull => return Err(NOT_ENOUGH_SEATS),
        SeatClaim::LicenseEnded => return Err(LICENSE_ENDED),
    }
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}
