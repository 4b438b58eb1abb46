use axum::extract::State;
use axum::http::StatusCode;
use utoipa_axum::routes;

use super::ApiRouter;
use crate::error::ApiResult;
use crate::state::AppState;

pub fn build_router() -> ApiRouter {
    ApiRouter::new().routes(routes!(get_health))
}

/// Succeeds when the instance can reach PostgreSQL.
#[utoipa::path(get, path = "/health", tag = "health", security(()), responses((status = 204)))]
async fn get_health(State(state): State<AppState>) -> ApiResult<StatusCode> {
    sqlx::query("SELECT 1").execute(&state.pool).await?;
    Ok(StatusCode::NO_CONTENT)
}
