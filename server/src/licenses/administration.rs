//! The admin's view of the license, its code and its educators.

use axum::extract::State;
use axum::http::StatusCode;
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_axum::routes;
use uuid::Uuid;

use super::invitations::{PendingInvitation, list_pending_invitations};
use super::license::{License, generate_license_code, get_license};
use super::ownership::{UnownedWork, list_unowned_work};
use super::staff::remove_staff_member;
use crate::auth::{Admin, Role};
use crate::error::{ApiError, ApiResult};
use crate::http::ApiRouter;
use crate::http::extract::{Json, Path};
use crate::state::AppState;

pub fn build_router() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(get_license_overview))
        .routes(routes!(regenerate_license_code))
        .routes(routes!(remove_educator))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct StaffMember {
    id: Uuid,
    display_name: String,
    email: String,
    role: Role,
    class_count: i64,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct LicenseOverview {
    #[serde(flatten)]
    license: License,
    /// Admins first, then educators.
    educators: Vec<StaffMember>,
    invitations: Vec<PendingInvitation>,
    unowned_work: UnownedWork,
}

#[utoipa::path(get, path = "/license", tag = "license", responses((status = 200, body = LicenseOverview)))]
async fn get_license_overview(
    State(state): State<AppState>,
    admin: Admin,
) -> ApiResult<Json<LicenseOverview>> {
    let educators = sqlx::query_as!(
        StaffMember,
        r#"SELECT id, display_name, email, role AS "role: Role",
                  (SELECT count(*) FROM classes
                   WHERE educator_id = users.id AND archived_at IS NULL) AS "class_count!"
           FROM users WHERE institution_id = $1 ORDER BY role DESC, lower(display_name), id"#,
        admin.institution_id,
    )
    .fetch_all(&state.pool)
    .await?;
    Ok(Json(LicenseOverview {
        license: get_license(&state.pool, admin.institution_id).await?,
        educators,
        invitations: list_pending_invitations(&state.pool, admin.institution_id).await?,
        unowned_work: list_unowned_work(&state.pool, admin.institution_id).await?,
    }))
}

/// The old code stops working. Seats that it gave stay.
#[utoipa::path(post, path = "/license/code", tag = "license", responses((status = 204)))]
async fn regenerate_license_code(
    State(state): State<AppState>,
    admin: Admin,
) -> ApiResult<StatusCode> {
    sqlx::query!(
        "UPDATE licenses SET code = $2 WHERE institution_id = $1",
        admin.institution_id,
        generate_license_code(),
    )
    .execute(&state.pool)
    .await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Makes the educator a learner. Their classes and published lessons pass to the institution.
#[utoipa::path(delete, path = "/license/educators/{userId}", tag = "license", params(("userId" = Uuid, Path)), responses((status = 204)))]
async fn remove_educator(
    State(state): State<AppState>,
    admin: Admin,
    Path(user_id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    if !remove_staff_member(&state.pool, admin.institution_id, user_id, Role::Educator).await? {
        return Err(ApiError::NotFound);
    }
    Ok(StatusCode::NO_CONTENT)
}
