use axum::extract::State;
use axum::http::StatusCode;
use chrono::Utc;
use garde::Validate;
use serde::Deserialize;
use utoipa::IntoParams;
use utoipa_axum::routes;

use super::identifications::{Identification, record_identifications};
use super::queries;
use super::rounds::{Learner, PracticeRound, plan_drill};
use crate::auth::CurrentUser;
use crate::error::{ApiError, ApiResult};
use crate::http::ApiRouter;
use crate::http::extract::{Json, Query};
use crate::sounds::authorize_sound;
use crate::state::AppState;

pub fn build_router() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(get_practice_round))
        .routes(routes!(get_practice_drill))
        .routes(routes!(create_practice_answer))
}

/// Plans the user's next round. Each call draws new patients.
#[utoipa::path(get, path = "/practice/round", tag = "practice", responses((status = 200, body = PracticeRound)))]
async fn get_practice_round(
    State(state): State<AppState>,
    user: CurrentUser,
) -> ApiResult<Json<PracticeRound>> {
    let learner = Learner {
        catalog: &state.catalog,
        playable_sounds: queries::list_playable_sounds(&state.pool, user.id).await?,
        reviews: queries::list_reviews(&state.pool, user.id).await?,
        recent_answers: queries::list_recent_answers(&state.pool, user.id).await?,
    };
    Ok(Json(learner.plan_round(Utc::now(), &mut rand::rng())))
}

#[derive(Deserialize, Validate, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
struct DrillQuery {
    #[garde(length(max = 100))]
    sound_id: String,
    #[garde(length(max = 100))]
    other_sound_id: String,
}

/// Plans a drill of two sounds.
#[utoipa::path(get, path = "/practice/drill", tag = "practice", params(DrillQuery), responses((status = 200, body = PracticeRound)))]
async fn get_practice_drill(
    State(state): State<AppState>,
    user: CurrentUser,
    Query(query): Query<DrillQuery>,
) -> ApiResult<Json<PracticeRound>> {
    if query.sound_id == query.other_sound_id {
        return Err(ApiError::invalid_field(
            "otherSoundId",
            "Choose two different sounds.",
        ));
    }
    let pair = [
        authorize_sound(&state, user.id, &query.sound_id).await?,
        authorize_sound(&state, user.id, &query.other_sound_id).await?,
    ];
    Ok(Json(plan_drill(pair, &mut rand::rng())))
}

/// Records an answer and reschedules its finding. A replay is harmless.
#[utoipa::path(post, path = "/practice/answers", tag = "progress", responses((status = 204)))]
async fn create_practice_answer(
    State(state): State<AppState>,
    user: CurrentUser,
    Json(answer): Json<Identification>,
) -> ApiResult<StatusCode> {
    let fields = [
        ("soundId", &answer.sound_id),
        ("clipSoundId", &answer.clip_sound_id),
        ("chosenSoundId", &answer.chosen_sound_id),
    ];
    if let Some((field, _)) = fields
        .into_iter()
        .find(|(_, id)| state.catalog.get_sound(id).is_none())
    {
        return Err(ApiError::invalid_field(
            field,
            "This sound is not in the library.",
        ));
    }
    let mut transaction = state.pool.begin().await?;
    record_identifications(&mut transaction, user.id, &[answer]).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}
