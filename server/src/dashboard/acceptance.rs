//! The educator's acceptance of expired or late work.

use axum::extract::State;
use axum::http::StatusCode;
use utoipa_axum::routes;
use uuid::Uuid;

use super::queries::find_attempt_user_id;
use crate::attempts::AttemptStatus;
use crate::attempts::completion::accept_late_work;
use crate::attempts::queries::{lock_attempt, lock_user_results};
use crate::auth::Educator;
use crate::classes::access::begin_class_change;
use crate::error::{ApiError, ApiResult};
use crate::http::ApiRouter;
use crate::http::extract::Path;
use crate::state::AppState;

const ATTEMPT_OPEN: ApiError = ApiError::refused(
    StatusCode::CONFLICT,
    "attempt_open",
    "The student is still working on this attempt.",
);

pub fn build_router() -> ApiRouter {
    ApiRouter::new().routes(routes!(accept_attempt))
}

/// Scores an expired attempt, and counts an ended attempt's late answers.
#[utoipa::path(
    post,
    path = "/classes/{classId}/attempts/{attemptId}/accept",
    tag = "classes",
    params(("classId" = Uuid, Path), ("attemptId" = Uuid, Path)),
    responses((status = 204))
)]
async fn accept_attempt(
    State(state): State<AppState>,
    educator: Educator,
    Path((class_id, attempt_id)): Path<(Uuid, Uuid)>,
) -> ApiResult<StatusCode> {
    let mut transaction = begin_class_change(&state.pool, educator, class_id).await?;
    let user_id = find_attempt_user_id(&mut *transaction, class_id, attempt_id)
        .await?
        .ok_or(ApiError::NotFound)?;
    lock_user_results(&mut transaction, user_id).await?;
    let attempt = lock_attempt(&mut transaction, attempt_id)
        .await?
        .ok_or(ApiError::NotFound)?;
    if attempt.status == AttemptStatus::InProgress {
        return Err(ATTEMPT_OPEN);
    }
    accept_late_work(&state, &mut transaction, &attempt).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}
