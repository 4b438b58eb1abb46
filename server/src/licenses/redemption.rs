//! Taking a seat with a license code.

use axum::extract::State;
use axum::http::StatusCode;
use garde::Validate;
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_axum::routes;

use super::seats::{SeatClaim, SeatSource, claim_seat};
use crate::auth::CurrentUser;
use crate::codes::normalize_code;
use crate::error::{ApiError, ApiResult};
use crate::http::ApiRouter;
use crate::http::extract::Json;
use crate::state::AppState;
use crate::subscriptions::queries::{Entitlement, get_entitlement};
use crate::throttle::Throttle;

const UNKNOWN_CODE: ApiError = ApiError::refused(
    StatusCode::NOT_FOUND,
    "license_not_found",
    "No license has that code. Check it and try again.",
);
const LICENSE_FULL: ApiError = ApiError::refused(
    StatusCode::CONFLICT,
    "license_full",
    "Every seat on this license is taken. Contact your institution.",
);
const LICENSE_ENDED: ApiError = ApiError::refused(
    StatusCode::CONFLICT,
    "license_ended",
    "This license has ended. Contact your institution.",
);

pub fn build_router() -> ApiRouter {
    ApiRouter::new().routes(routes!(redeem_license_code))
}

pub fn require_seat(claim: SeatClaim) -> ApiResult<()> {
    match claim {
        SeatClaim::Granted => Ok(()),
        SeatClaim::LicenseFull => Err(LICENSE_FULL),
        SeatClaim::LicenseEnded => Err(LICENSE_ENDED),
    }
}

#[derive(Deserialize, Validate, ToSchema)]
struct RedeemLicenseCodeRequest {
    #[garde(length(max = 100))]
    code: String,
}

/// Gives a learner's seat, never a role.
#[utoipa::path(post, path = "/seats", tag = "entitlement", responses((status = 200, body = Entitlement)))]
async fn redeem_license_code(
    State(state): State<AppState>,
    user: CurrentUser,
    Json(request): Json<RedeemLicenseCodeRequest>,
) -> ApiResult<Json<Entitlement>> {
    let throttle = Throttle::new("license_code", user.id);
    throttle.count_attempt(&state.pool).await?;
    let institution_id = sqlx::query_scalar!(
        "SELECT institution_id FROM licenses WHERE code = $1",
        normalize_code(&request.code),
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or(UNKNOWN_CODE)?;
    throttle.refund_attempt(&state.pool).await?;

    let mut transaction = state.pool.begin().await?;
    require_seat(
        claim_seat(
            &mut transaction,
            institution_id,
            user.id,
            SeatSource::LicenseCode,
        )
        .await?,
    )?;
    transaction.commit().await?;

    Ok(Json(get_entitlement(&state.pool, user.id).await?))
}
