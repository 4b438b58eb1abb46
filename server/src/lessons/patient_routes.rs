//! The sounds of a case's patient at each site.

use axum::extract::State;
use axum::http::HeaderMap;
use axum::response::Response;
use garde::Validate;
use serde::{Deserialize, Serialize};
use synthesis::{Category, Chestpiece, RENDERER_VERSION, RenderParameters, Site};
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::routes;
use uuid::Uuid;

use super::LessonVersion;
use super::queries::require_lesson_access;
use crate::error::{ApiError, ApiResult};
use crate::http::ApiRouter;
use crate::http::extract::{Path, Query};
use crate::media_access::MediaUser;
use crate::sounds::{Catalog, EncodedClip, Waveform};
use crate::state::AppState;

pub fn build_router() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(get_patient_audio))
        .routes(routes!(get_patient_waveform))
}

/// Append `&siteId=`, `&category=` and `&chestpiece=` to either URL.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PatientClip {
    audio_url: String,
    waveform_url: String,
}

impl PatientClip {
    pub fn for_version(version: &LessonVersion, catalog: &Catalog) -> Option<Self> {
        let findings = &version.content.patient.as_ref()?.findings;
        // The query changes with the audio, so that devices replace their cached copies.
        let sounds = findings
            .iter()
            .filter_map(|finding| catalog.get_sound(&finding.sound_id));
        let sound_versions: String = sounds.map(|sound| sound.version.as_str()).collect();
        let build_url = |file_name: &str| {
            format!(
                "/lesson-versions/{}/patient/{file_name}?v={RENDERER_VERSION}{sound_versions}",
                version.id
            )
        };
        Some(Self {
            audio_url: build_url("audio.wav"),
            waveform_url: build_url("waveform.json"),
        })
    }
}

#[derive(Deserialize, Validate, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
#[garde(allow_unvalidated)]
struct PatientClipQuery {
    #[param(value_type = String)]
    site_id: Site,
    /// The body system that is examined, for a site that serves two.
    category: Option<Category>,
    chestpiece: Option<Chestpiece>,
}

async fn load_patient_clip(
    state: &AppState,
    user_id: Uuid,
    version_id: Uuid,
    query: PatientClipQuery,
) -> ApiResult<EncodedClip> {
    let version = state
        .lesson_versions
        .load_version(&state.pool, version_id)
        .await?;
    require_lesson_access(&state.pool, user_id, &version.lesson_id).await?;
    let patient = version.content.patient.as_ref().ok_or(ApiError::NotFound)?;
    let parameters = RenderParameters {
        site: Some(query.site_id),
        body_system: query.category,
        chestpiece: query.chestpiece,
        ..patient.to_render_parameters()
    };
    state
        .clips
        .load_patient_clip(&patient.findings, parameters)
        .await
}

#[utoipa::path(
    get,
    path = "/lesson-versions/{versionId}/patient/audio.wav",
    tag = "media",
    params(("versionId" = Uuid, Path), PatientClipQuery),
    responses((status = 200, content_type = "audio/wav"))
)]
async fn get_patient_audio(
    State(state): State<AppState>,
    MediaUser(user): MediaUser,
    Path(version_id): Path<Uuid>,
    Query(query): Query<PatientClipQuery>,
    headers: HeaderMap,
) -> ApiResult<Response> {
    let clip = load_patient_clip(&state, user.id, version_id, query).await?;
    Ok(clip.to_audio_response(&headers))
}

#[utoipa::path(
    get,
    path = "/lesson-versions/{versionId}/patient/waveform.json",
    tag = "media",
    params(("versionId" = Uuid, Path), PatientClipQuery),
    responses((status = 200, body = Waveform))
)]
async fn get_patient_waveform(
    State(state): State<AppState>,
    MediaUser(user): MediaUser,
    Path(version_id): Path<Uuid>,
    Query(query): Query<PatientClipQuery>,
) -> ApiResult<Response> {
    Ok(load_patient_clip(&state, user.id, version_id, query)
        .await?
        .to_waveform_response())
}
