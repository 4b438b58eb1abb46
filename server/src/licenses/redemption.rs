//! The licenses that a user holds a seat on, and taking a seat with a license code.

use axum::extract::State;
use axum::http::StatusCode;
use chrono::{DateTime, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use utoipa_axum::routes;
use uuid::Uuid;

use super::license::{LicenseState, get_license};
use super::seats::{SeatClaim, SeatSource, claim_seat};
use crate::auth::CurrentUser;
use crate::codes::normalize_code;
use crate::error::{ApiError, ApiResult};
use crate::http::ApiRouter;
use crate::http::extract::Json;
use crate::state::AppState;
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
    ApiRouter::new().routes(routes!(list_my_licenses, redeem_license_code))
}

pub fn require_seat(claim: SeatClaim) -> ApiResult<()> {
    match claim {
        SeatClaim::Granted => Ok(()),
        SeatClaim::LicenseFull => Err(LICENSE_FULL),
        SeatClaim::LicenseEnded => Err(LICENSE_ENDED),
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct HeldLicense {
    id: Uuid,
    institution_name: String,
    state: LicenseState,
    ends_at: DateTime<Utc>,
}

/// Includes licenses that have ended.
#[utoipa::path(get, path = "/me/licenses", tag = "account", responses((status = 200, body = Vec<HeldLicense>)))]
async fn list_my_licenses(
    State(state): State<AppState>,
    user: CurrentUser,
) -> ApiResult<Json<Vec<HeldLicense>>> {
    let licenses = sqlx::query_as!(
        HeldLicense,
        r#"SELECT id AS "id!", institution_name AS "institution_name!",
                  state AS "state!: LicenseState", ends_at AS "ends_at!"
           FROM license_summaries JOIN seats USING (institution_id)
           WHERE user_id = $1 ORDER BY ends_at DESC"#,
        user.id,
    )
    .fetch_all(&state.pool)
    .await?;
    Ok(Json(licenses))
}

#[derive(Deserialize, Validate, ToSchema)]
struct RedeemLicenseCodeRequest {
    #[garde(length(max = 100))]
    code: String,
}

/// Gives a learner's seat, never a role.
#[utoipa::path(post, path = "/me/licenses", tag = "account", responses((status = 200, body = HeldLicense)))]
async fn redeem_license_code(
    State(state): State<AppState>,
    user: CurrentUser,
    Json(request): Json<RedeemLicenseCodeRequest>,
) -> ApiResult<Json<HeldLicense>> {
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

    let license = get_license(&state.pool, institution_id).await?;
    Ok(Json(HeldLicense {
        id: license.id,
        institution_name: license.institution_name,
        state: license.state,
        ends_at: license.ends_at,
    }))
}
