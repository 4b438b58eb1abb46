//! The learners who hold an institution's seats, for its admin.

use axum::extract::State;
use axum::http::StatusCode;
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::routes;
use uuid::Uuid;

use super::staff::claim_admin_seats;
use crate::auth::Admin;
use crate::auth::users::MAX_EMAIL_LENGTH;
use crate::error::{ApiError, ApiResult};
use crate::http::ApiRouter;
use crate::http::extract::{Json, Path, Query};
use crate::state::AppState;

const PAGE_SIZE: i64 = 25;

pub fn build_router() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(list_seat_holders))
        .routes(routes!(free_seat))
}

#[derive(Deserialize, Validate, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
struct SeatHolderQuery {
    /// Part of a name or an email address.
    #[serde(default)]
    #[garde(length(max = MAX_EMAIL_LENGTH))]
    search: String,
    #[serde(default)]
    #[garde(skip)]
    page_index: u16,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct SeatHolder {
    id: Uuid,
    display_name: String,
    email: String,
    class_count: i64,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct SeatHolderPage {
    items: Vec<SeatHolder>,
    has_next_page: bool,
}

/// Lists the learners by name.
#[utoipa::path(get, path = "/license/seats", tag = "license", params(SeatHolderQuery), responses((status = 200, body = SeatHolderPage)))]
async fn list_seat_holders(
    State(state): State<AppState>,
    admin: Admin,
    Query(query): Query<SeatHolderQuery>,
) -> ApiResult<Json<SeatHolderPage>> {
    let mut items = sqlx::query_as!(
        SeatHolder,
        r#"SELECT users.id, display_name, email,
                  (SELECT count(*) FROM memberships JOIN classes ON classes.id = class_id
                   WHERE memberships.user_id = users.id AND status = 'active'
                     AND classes.institution_id = $1 AND archived_at IS NULL) AS "class_count!"
           FROM seats JOIN users ON users.id = seats.user_id
           WHERE seats.institution_id = $1 AND source <> 'staff'
             AND strpos(lower(display_name || ' ' || email), lower($2)) > 0
           ORDER BY lower(display_name), users.id LIMIT $3 OFFSET $4"#,
        admin.institution_id,
        query.search.trim(),
        PAGE_SIZE + 1,
        PAGE_SIZE * i64::from(query.page_index),
    )
    .fetch_all(&state.pool)
    .await?;
    let has_next_page = items.len() > PAGE_SIZE as usize;
    items.truncate(PAGE_SIZE as usize);
    Ok(Json(SeatHolderPage {
        items,
        has_next_page,
    }))
}

/// Takes a learner's seat back, which also removes them from the institution's current classes.
#[utoipa::path(delete, path = "/license/seats/{userId}", tag = "license", params(("userId" = Uuid, Path)), responses((status = 204)))]
async fn free_seat(
    State(state): State<AppState>,
    admin: Admin,
    Path(user_id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    sqlx::query!(
        "WITH seat AS (
             DELETE FROM seats WHERE institution_id = $1 AND user_id = $2 AND source <> 'staff'
             RETURNING user_id),
         memberships AS (
             UPDATE memberships SET status = 'removed' FROM seat, classes
             WHERE memberships.user_id = seat.user_id AND status = 'active' AND classes.id = class_id
               AND classes.institution_id = $1 AND classes.archived_at IS NULL)
         SELECT user_id FROM seat",
        admin.institution_id,
        user_id,
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or(ApiError::NotFound)?;
    claim_admin_seats(&state.pool, admin.institution_id).await?;
    Ok(StatusCode::NO_CONTENT)
}
