use axum::extract::State;
use axum::http::StatusCode;
use utoipa_axum::routes;
use uuid::Uuid;

use super::queries::{
    count_own_scenarios, delete_own_scenario, insert_scenario, list_own_scenarios,
    update_own_scenario,
};
use super::scenario::{Scenario, ScenarioRequest};
use crate::auth::Educator;
use crate::error::{ApiError, ApiResult};
use crate::http::ApiRouter;
use crate::http::extract::{Json, Path};
use crate::state::AppState;

/// Bounds the list, which the app stores whole for use without internet.
const MAX_SCENARIO_COUNT: i64 = 300;
const TOO_MANY_SCENARIOS: ApiError = ApiError::refused(
    StatusCode::CONFLICT,
    "too_many_scenarios",
    "You can save up to 300 scenarios. Delete one to make room.",
);

pub fn build_router() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(list_scenarios, create_scenario))
        .routes(routes!(update_scenario, delete_scenario))
}

/// Lists the educator's own scenarios for every model, by name.
#[utoipa::path(get, path = "/scenarios", tag = "scenarios", responses((status = 200, body = [Scenario])))]
async fn list_scenarios(
    State(state): State<AppState>,
    educator: Educator,
) -> ApiResult<Json<Vec<Scenario>>> {
    Ok(Json(list_own_scenarios(&state.pool, educator.id).await?))
}

#[utoipa::path(post, path = "/scenarios", tag = "scenarios", responses((status = 200, body = Scenario)))]
async fn create_scenario(
    State(state): State<AppState>,
    educator: Educator,
    Json(request): Json<ScenarioRequest>,
) -> ApiResult<Json<Scenario>> {
    request.validate_settings(&state.catalog)?;
    let mut transaction = state.pool.begin().await?;
    if count_own_scenarios(&mut transaction, educator.id).await? >= MAX_SCENARIO_COUNT {
        return Err(TOO_MANY_SCENARIOS);
    }
    let scenario = insert_scenario(&mut transaction, educator.id, &request).await?;
    transaction.commit().await?;
    Ok(Json(scenario))
}

#[utoipa::path(put, path = "/scenarios/{scenarioId}", tag = "scenarios", params(("scenarioId" = Uuid, Path)), responses((status = 200, body = Scenario)))]
async fn update_scenario(
    State(state): State<AppState>,
    educator: Educator,
    Path(scenario_id): Path<Uuid>,
    Json(request): Json<ScenarioRequest>,
) -> ApiResult<Json<Scenario>> {
    request.validate_settings(&state.catalog)?;
    let scenario = update_own_scenario(&state.pool, educator.id, scenario_id, &request).await?;
    scenario.map(Json).ok_or(ApiError::NotFound)
}

#[utoipa::path(delete, path = "/scenarios/{scenarioId}", tag = "scenarios", params(("scenarioId" = Uuid, Path)), responses((status = 204)))]
async fn delete_scenario(
    State(state): State<AppState>,
    educator: Educator,
    Path(scenario_id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    if !delete_own_scenario(&state.pool, educator.id, scenario_id).await? {
        return Err(ApiError::NotFound);
    }
    Ok(StatusCode::NO_CONTENT)
}
