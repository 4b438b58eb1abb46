use axum::extract::State;
use axum::http::HeaderMap;
use axum::response::Response;
use garde::Validate;
use serde::Deserialize;
use synthesis::{Chestpiece, Maneuver, Site};
use utoipa::IntoParams;
use utoipa_axum::routes;

use super::access::authorize_sound;
use super::clip_reference::ClipReference;
use super::encoded_clip::{EncodedClip, Waveform};
use crate::error::ApiResult;
use crate::http::ApiRouter;
use crate::http::extract::{Path, Query};
use crate::media_access::MediaUser;
use crate::state::AppState;

pub fn build_router() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(get_sound_audio))
        .routes(routes!(get_sound_waveform))
}

#[derive(Deserialize, Validate, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
#[garde(allow_unvalidated)]
struct ClipQuery {
    /// Any site for a simulated sound; the site of one of its clips for a recording.
    #[param(value_type = Option<String>)]
    site_id: Option<Site>,
    chestpiece: Option<Chestpiece>,
    maneuver: Option<Maneuver>,
    heart_rate: Option<u16>,
    resp_rate: Option<u16>,
    /// Below 1,000,000. Each seed is another patient with the same finding.
    seed: Option<u32>,
}

/// A mono 16-bit WAV file that loops without a gap. Honors `Range`.
#[utoipa::path(
    get, path = "/sounds/{soundId}/audio.wav", tag = "sounds",
    params(("soundId" = String, Path), ClipQuery),
    responses((status = 200, content_type = "audio/wav"), (status = 206, content_type = "audio/wav"))
)]
async fn get_sound_audio(
    State(state): State<AppState>,
    user: MediaUser,
    Path(sound_id): Path<String>,
    Query(query): Query<ClipQuery>,
    headers: HeaderMap,
) -> ApiResult<Response> {
    Ok(load_authorized_clip(&state, user, sound_id, query)
        .await?
        .to_audio_response(&headers))
}

/// The peaks and annotations of the audio that the same parameters give.
#[utoipa::path(
    get, path = "/sounds/{soundId}/waveform.json", tag = "sounds",
    params(("soundId" = String, Path), ClipQuery),
    responses((status = 200, body = Waveform))
)]
async fn get_sound_waveform(
    State(state): State<AppState>,
    user: MediaUser,
    Path(sound_id): Path<String>,
    Query(query): Query<ClipQuery>,
) -> ApiResult<Response> {
    Ok(load_authorized_clip(&state, user, sound_id, query)
        .await?
        .to_waveform_response())
}

async fn load_authorized_clip(
    state: &AppState,
    MediaUser(user): MediaUser,
    sound_id: String,
    query: ClipQuery,
) -> ApiResult<EncodedClip> {
    authorize_sound(state, user.id, &sound_id).await?;
    let ClipQuery {
        site_id,
        chestpiece,
        maneuver,
        heart_rate,
        resp_rate,
        seed,
    } = query;
    let reference = ClipReference {
        sound_id,
        site_id,
        chestpiece,
        maneuver,
        heart_rate,
        resp_rate,
        seed,
    };
    state.catalog.validate_clip(&reference)?;
    state.clips.load_clip(&reference).await
}
