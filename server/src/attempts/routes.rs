use axum::extract::State;
use axum::http::StatusCode;
use chrono::Utc;
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::routes;
use uuid::Uuid;

use super::answer_writer::write_answer;
use super::assessment::{AssessmentBlock, build_assessment_blocks};
use super::assignments::{StudentAssignment, list_student_assignments};
use super::deadlines::enforce_deadline;
use super::start::{StartAttemptRequest, start_or_resume};
use super::submission::{SubmitAttemptRequest, submit};
use super::{Answer, Attempt, AttemptStatus, answers, media, queries};
use crate::auth::{CurrentUser, UncheckedSessionId};
use crate::error::{ApiError, ApiResult};
use crate::http::ApiRouter;
use crate::http::extract::{Json, Path, Query};
use crate::lessons::queries::require_lesson_access;
use crate::lessons::routes::Lesson;
use crate::state::AppState;

const PAGE_SIZE: usize = 20;

pub fn build_router() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(list_attempts, submit_attempt))
        .routes(routes!(start_attempt))
        .routes(routes!(get_attempt))
        .routes(routes!(save_answer))
        .routes(routes!(list_my_assignments))
        .merge(media::build_router())
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct AttemptDetail {
    attempt: Attempt,
    /// The version that the attempt began on. Null when the user can no longer open the lesson.
    #[schema(required)]
    lesson: Option<Lesson>,
    answers: Vec<Answer>,
    /// Empty unless the attempt is an assessment in progress.
    assessment_blocks: Vec<AssessmentBlock>,
    /// The time left when the response was written. Null unless `assessmentBlocks` are sent.
    #[schema(required)]
    remaining_ms: Option<i64>,
}

async fn build_attempt_detail(
    state: &AppState,
    mut attempt: Attempt,
    answers: Vec<Answer>,
    can_open_lesson: bool,
) -> ApiResult<AttemptDetail> {
    // The job ends it too, but a learner who reopens the app must not wait for the job.
    if attempt.is_overdue() {
        enforce_deadline(state, attempt.id).await?;
        attempt = queries::get_attempt(&state.pool, attempt.id).await?;
    }
    let version = state
        .lesson_versions
        .load_version(&state.pool, attempt.lesson_version_id)
        .await?;
    let is_open_assessment = version.is_assessment() && attempt.status == AttemptStatus::InProgress;
    let deadline = attempt.get_deadline().filter(|_| is_open_assessment);
    Ok(AttemptDetail {
        lesson: (can_open_lesson || is_open_assessment)
            .then(|| Lesson::for_learner(&version, &state.catalog)),
        answers,
        assessment_blocks: if is_open_assessment {
            build_assessment_blocks(attempt.id, &version.content)
        } else {
            Vec::new()
        },
        remaining_ms: deadline.map(|deadline| (deadline - Utc::now()).num_milliseconds().max(0)),
        attempt,
    })
}

/// Starts an attempt. If one is already open, on any device, returns that one with its own ID.
#[utoipa::path(post, path = "/attempts/start", tag = "attempts", responses((status = 200, body = AttemptDetail)))]
async fn start_attempt(
    State(state): State<AppState>,
    UncheckedSessionId(session_id): UncheckedSessionId,
    Json(request): Json<StartAttemptRequest>,
) -> ApiResult<Json<AttemptDetail>> {
    let (attempt, answers) = start_or_resume(&state, session_id, request).await?;
    Ok(Json(
        build_attempt_detail(&state, attempt, answers, true).await?,
    ))
}

#[utoipa::path(get, path = "/attempts/{attemptId}", tag = "attempts", params(("attemptId" = Uuid, Path)), responses((status = 200, body = AttemptDetail)))]
async fn get_attempt(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(attempt_id): Path<Uuid>,
) -> ApiResult<Json<AttemptDetail>> {
    let attempt = queries::find_attempt(&state.pool, attempt_id).await?;
    let attempt = attempt
        .filter(|attempt| attempt.user_id == user.id)
        .ok_or(ApiError::NotFound)?;
    let can_open_lesson =
        match require_lesson_access(&state.pool, user.id, &attempt.lesson_id).await {
            Ok(_) => true,
            Err(ApiError::NotFound | ApiError::PremiumRequired) => false,
            Err(error) => return Err(error),
        };
    let answers = answers::list_answers(&state.pool, attempt.id).await?;
    Ok(Json(
        build_attempt_detail(&state, attempt, answers, can_open_lesson).await?,
    ))
}

/// Saves one answer of a started attempt.
#[utoipa::path(put, path = "/attempts/{attemptId}/answers", tag = "answers", params(("attemptId" = Uuid, Path)), responses((status = 204)))]
async fn save_answer(
    State(state): State<AppState>,
    UncheckedSessionId(session_id): UncheckedSessionId,
    Path(attempt_id): Path<Uuid>,
    Json(answer): Json<Answer>,
) -> ApiResult<StatusCode> {
    write_answer(&state, session_id, attempt_id, answer).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Submits and scores an attempt. Only an assessment needs a start first. A replay is harmless.
#[utoipa::path(post, path = "/attempts", tag = "attempts", responses((status = 200, body = Attempt)))]
async fn submit_attempt(
    State(state): State<AppState>,
    UncheckedSessionId(session_id): UncheckedSessionId,
    Json(request): Json<SubmitAttemptRequest>,
) -> ApiResult<Json<Attempt>> {
    Ok(Json(submit(&state, session_id, request).await?))
}

#[derive(Deserialize, Validate, IntoParams)]
#[into_params(parameter_in = Query)]
#[garde(allow_unvalidated)]
struct PageQuery {
    /// The `nextCursor` of the previous page.
    cursor: Option<Uuid>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct AttemptPage {
    items: Vec<Attempt>,
    #[schema(required)]
    next_cursor: Option<Uuid>,
}

/// Lists the user's attempts, the latest first.
#[utoipa::path(get, path = "/attempts", tag = "attempts", params(PageQuery), responses((status = 200, body = AttemptPage)))]
async fn list_attempts(
    State(state): State<AppState>,
    user: CurrentUser,
    Query(query): Query<PageQuery>,
) -> ApiResult<Json<AttemptPage>> {
    let mut ids =
        queries::list_attempt_ids(&state.pool, user.id, query.cursor, PAGE_SIZE as i64 + 1).await?;
    let has_next_page = ids.len() > PAGE_SIZE;
    ids.truncate(PAGE_SIZE);
    Ok(Json(AttemptPage {
        items: queries::list_attempts_by_id(&state.pool, &ids).await?,
        next_cursor: ids.last().copied().filter(|_| has_next_page),
    }))
}

/// Lists the user's assignments that have opened, the earliest due first.
#[utoipa::path(get, path = "/me/assignments", tag = "attempts", responses((status = 200, body = [StudentAssignment])))]
async fn list_my_assignments(
    State(state): State<AppState>,
    user: CurrentUser,
) -> ApiResult<Json<Vec<StudentAssignment>>> {
    let mut assignments = list_student_assignments(&state.pool, user.id, None).await?;
    assignments.retain(StudentAssignment::is_listed);
    Ok(Json(assignments))
}
