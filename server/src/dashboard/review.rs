//! A student's attempts and answers.

use axum::extract::State;
use serde::Serialize;
use sqlx::PgPool;
use utoipa::ToSchema;
use utoipa_axum::routes;
use uuid::Uuid;

use super::queries::{find_attempt_user_id, list_student_attempt_ids};
use super::results::is_late_arrival;
use crate::attempts::answers::{list_answers, list_late_answers};
use crate::attempts::queries::list_attempts_by_id;
use crate::attempts::scoring::{compute_score, is_correct};
use crate::attempts::{Answer, Attempt, AttemptStatus};
use crate::auth::Educator;
use crate::classes::access::require_own_class;
use crate::error::{ApiError, ApiResult};
use crate::http::ApiRouter;
use crate::http::extract::{Json, Path};
use crate::lessons::Question;
use crate::state::AppState;

pub fn build_router() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(list_student_attempts))
        .routes(routes!(get_attempt_review))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ClassAttempt {
    #[serde(flatten)]
    attempt: Attempt,
    arrived_late: bool,
}

async fn list_class_attempts(
    pool: &PgPool,
    attempt_ids: &[Uuid],
) -> sqlx::Result<Vec<ClassAttempt>> {
    let attempts = list_attempts_by_id(pool, attempt_ids)
        .await?
        .into_iter()
        .map(|attempt| ClassAttempt {
            arrived_late: attempt
                .due_at
                .is_some_and(|due_at| is_late_arrival(attempt.received_at, due_at)),
            attempt,
        });
    Ok(attempts.collect())
}

/// Lists a student's attempts at this class's assignments, the latest first. It omits their own practice.
#[utoipa::path(
    get,
    path = "/classes/{classId}/students/{userId}/attempts",
    tag = "classes",
    params(("classId" = Uuid, Path), ("userId" = Uuid, Path)),
    responses((status = 200, body = [ClassAttempt]))
)]
async fn list_student_attempts(
    State(state): State<AppState>,
    educator: Educator,
    Path((class_id, user_id)): Path<(Uuid, Uuid)>,
) -> ApiResult<Json<Vec<ClassAttempt>>> {
    require_own_class(&state.pool, educator, class_id).await?;
    let attempt_ids = list_student_attempt_ids(&state.pool, class_id, user_id).await?;
    Ok(Json(list_class_attempts(&state.pool, &attempt_ids).await?))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct AttemptReview {
    attempt: ClassAttempt,
    /// From the lesson version that the attempt began on.
    questions: Vec<ReviewedQuestion>,
    /// The attempt expired, or has late answers.
    can_accept: bool,
    /// The score with the late answers counted.
    #[schema(required)]
    score_if_accepted: Option<i32>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ReviewedQuestion {
    question: Question,
    #[schema(required)]
    answer: Option<ReviewedAnswer>,
    #[schema(required)]
    late_answer: Option<ReviewedAnswer>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ReviewedAnswer {
    selected_indexes: Vec<i32>,
    correct: bool,
}

fn review_answer(
    answers: &[Answer],
    block_id: &str,
    question: &Question,
) -> Option<ReviewedAnswer> {
    let answer = answers.iter().find(|answer| answer.block_id == block_id)?;
    Some(ReviewedAnswer {
        correct: is_correct(question, &answer.selected_indexes),
        selected_indexes: answer.selected_indexes.clone(),
    })
}

#[utoipa::path(
    get,
    path = "/classes/{classId}/attempts/{attemptId}",
    tag = "classes",
    params(("classId" = Uuid, Path), ("attemptId" = Uuid, Path)),
    responses((status = 200, body = AttemptReview))
)]
async fn get_attempt_review(
    State(state): State<AppState>,
    educator: Educator,
    Path((class_id, attempt_id)): Path<(Uuid, Uuid)>,
) -> ApiResult<Json<AttemptReview>> {
    let pool = &state.pool;
    require_own_class(pool, educator, class_id).await?;
    find_attempt_user_id(pool, class_id, attempt_id)
        .await?
        .ok_or(ApiError::NotFound)?;
    let attempt = list_class_attempts(pool, &[attempt_id])
        .await?
        .pop()
        .ok_or(ApiError::NotFound)?;
    let version = state
        .lesson_versions
        .load_version(pool, attempt.attempt.lesson_version_id)
        .await?;
    let answers = list_answers(pool, attempt_id).await?;
    let late_answers = list_late_answers(pool, attempt_id).await?;

    let questions = version
        .content
        .iter_questions()
        .map(|(block_id, question)| ReviewedQuestion {
            question: question.clone(),
            answer: review_answer(&answers, block_id, question),
            late_answer: review_answer(&late_answers, block_id, question),
        });
    Ok(Json(AttemptReview {
        questions: questions.collect(),
        can_accept: match attempt.attempt.status {
            AttemptStatus::InProgress => false,
            AttemptStatus::Submitted => attempt.attempt.has_late_answers,
            AttemptStatus::Expired => true,
        },
        // Scoring takes the first answer to each question, so the late ones go first.
        score_if_accepted: compute_score(&version.content, &[late_answers, answers].concat()),
        attempt,
    }))
}
