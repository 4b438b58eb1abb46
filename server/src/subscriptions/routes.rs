use axum::extract::State;
use axum::http::StatusCode;
use garde::Validate;
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_axum::routes;

use super::queries::{self, Entitlement};
use crate::auth::CurrentUser;
use crate::error::{ApiError, ApiResult};
use crate::http::ApiRouter;
use crate::http::extract::Json;
use crate::state::AppState;

const PLANS_UNAVAILABLE: ApiError = ApiError::refused(
    StatusCode::CONFLICT,
    "plans_unavailable",
    "Plans aren't available. Join a class or enter a license code.",
);
const RECEIPT_REJECTED: ApiError = ApiError::refused(
    StatusCode::UNPROCESSABLE_ENTITY,
    "receipt_rejected",
    "The store couldn't confirm that purchase.",
);
const RECEIPT_IN_USE: ApiError = ApiError::refused(
    StatusCode::CONFLICT,
    "receipt_in_use",
    "That purchase belongs to another Bellside account.",
);

pub fn build_router() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(get_entitlement))
        .routes(routes!(create_subscription))
}

/// Whether the user can open premium content, and why.
#[utoipa::path(get, path = "/me/entitlement", tag = "entitlement", responses((status = 200, body = Entitlement)))]
async fn get_entitlement(
    State(state): State<AppState>,
    user: CurrentUser,
) -> ApiResult<Json<Entitlement>> {
    Ok(Json(queries::get_entitlement(&state.pool, user.id).await?))
}

#[derive(Deserialize, Validate, ToSchema)]
struct SubscriptionRequest {
    #[garde(length(min = 1, max = 100_000))]
    receipt: String,
}

/// Records a purchase, a renewal or a restore from the store's receipt.
#[utoipa::path(post, path = "/subscriptions", tag = "entitlement", responses((status = 200, body = Entitlement)))]
async fn create_subscription(
    State(state): State<AppState>,
    user: CurrentUser,
    Json(request): Json<SubscriptionRequest>,
) -> ApiResult<Json<Entitlement>> {
    let verifier = state.receipt_verifier.as_ref().ok_or(PLANS_UNAVAILABLE)?;
    let purchase = verifier
        .verify_receipt(&request.receipt)
        .await
        .map_err(ApiError::Unavailable)?
        .ok_or(RECEIPT_REJECTED)?;
    if !queries::upsert_subscription(&state.pool, user.id, &purchase).await? {
        return Err(RECEIPT_IN_USE);
    }
    Ok(Json(queries::get_entitlement(&state.pool, user.id).await?))
}
