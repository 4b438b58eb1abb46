use axum::extract::State;
use axum::response::Response;
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_axum::routes;
use uuid::Uuid;

use super::patient_routes::{self, PatientClip};
use super::queries::{LessonSummary, list_visible_lessons, require_lesson_access};
use super::{LessonContent, LessonVersion};
use crate::auth::CurrentUser;
use crate::error::ApiResult;
use crate::http::ApiRouter;
use crate::http::etag::IfNoneMatch;
use crate::http::extract::{Json, Path};
use crate::sounds::Catalog;
use crate::state::AppState;

pub fn build_router() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(list_lessons))
        .routes(routes!(get_lesson))
        .merge(patient_routes::build_router())
}

/// A lesson as a learner receives it. An assessment has no blocks here: its attempt delivers them.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Lesson {
    id: String,
    version_id: Uuid,
    #[serde(flatten)]
    content: LessonContent,
    /// Null unless the lesson has a `patient`.
    #[schema(required)]
    patient_clip: Option<PatientClip>,
}

impl Lesson {
    pub fn for_learner(version: &LessonVersion, catalog: &Catalog) -> Self {
        let mut content = version.content.clone();
        if version.is_assessment() {
            content.blocks.clear();
        }
        Self {
            id: version.lesson_id.clone(),
            version_id: version.id,
            patient_clip: PatientClip::for_version(version, catalog),
            content,
        }
    }
}

/// Lists the curated lessons, the user's own and those assigned to the user, locked ones included.
#[utoipa::path(get, path = "/lessons", tag = "lessons", responses((status = 200, body = [LessonSummary])))]
async fn list_lessons(
    State(state): State<AppState>,
    user: CurrentUser,
    if_none_match: IfNoneMatch,
) -> ApiResult<Response> {
    if_none_match.respond_with_json(&list_visible_lessons(&state.pool, user.id).await?)
}

#[utoipa::path(get, path = "/lessons/{lessonId}", tag = "lessons", params(("lessonId" = String, Path)), responses((status = 200, body = Lesson)))]
async fn get_lesson(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(lesson_id): Path<String>,
) -> ApiResult<Json<Lesson>> {
    let version_id = require_lesson_access(&state.pool, user.id, &lesson_id).await?;
    let version = state
        .lesson_versions
        .load_version(&state.pool, version_id)
        .await?;
    Ok(Json(Lesson::for_learner(&version, &state.catalog)))
}
