use axum::extract::State;
use garde::Validate;
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_axum::routes;
use uuid::Uuid;

use super::access::begin_class_change;
use super::queries::{Class, generate_join_code, get_own_class, insert_class, list_own_classes};
use super::{archive, change_socket, invitation_routes, joining, roster, roster_import};
use crate::auth::Educator;
use crate::error::ApiResult;
use crate::http::ApiRouter;
use crate::http::extract::{Json, Path};
use crate::http::validation::deserialize_trimmed;
use crate::state::AppState;

pub fn build_router() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(list_classes, create_class))
        .routes(routes!(get_class, rename_class))
        .routes(routes!(set_class_joining))
        .routes(routes!(regenerate_join_code))
        .merge(archive::build_router())
        .merge(change_socket::build_router())
        .merge(invitation_routes::build_router())
        .merge(joining::build_router())
        .merge(roster::build_router())
        .merge(roster_import::build_router())
}

async fn respond_with_class(
    state: &AppState,
    educator: Educator,
    class_id: Uuid,
) -> ApiResult<Json<Class>> {
    Ok(Json(
        get_own_class(&state.pool, &state.config.public_url, educator, class_id).await?,
    ))
}

/// Lists the educator's own classes, archived ones included.
#[utoipa::path(get, path = "/classes", tag = "classes", responses((status = 200, body = [Class])))]
async fn list_classes(
    State(state): State<AppState>,
    educator: Educator,
) -> ApiResult<Json<Vec<Class>>> {
    Ok(Json(
        list_own_classes(&state.pool, &state.config.public_url, educator, None).await?,
    ))
}

#[derive(Deserialize, Validate, ToSchema)]
struct ClassNameRequest {
    #[serde(deserialize_with = "deserialize_trimmed")]
    #[garde(length(chars, min = 1, max = 100))]
    name: String,
}

#[utoipa::path(post, path = "/classes", tag = "classes", responses((status = 200, body = Class)))]
async fn create_class(
    State(state): State<AppState>,
    educator: Educator,
    Json(request): Json<ClassNameRequest>,
) -> ApiResult<Json<Class>> {
    let class_id =
        insert_class(&state.pool, educator, &request.name, &generate_join_code()).await?;
    respond_with_class(&state, educator, class_id).await
}

#[utoipa::path(get, path = "/classes/{classId}", tag = "classes", params(("classId" = Uuid, Path)), responses((status = 200, body = Class)))]
async fn get_class(
    State(state): State<AppState>,
    educator: Educator,
    Path(class_id): Path<Uuid>,
) -> ApiResult<Json<Class>> {
    respond_with_class(&state, educator, class_id).await
}

#[utoipa::path(patch, path = "/classes/{classId}", tag = "classes", params(("classId" = Uuid, Path)), responses((status = 200, body = Class)))]
async fn rename_class(
    State(state): State<AppState>,
    educator: Educator,
    Path(class_id): Path<Uuid>,
    Json(request): Json<ClassNameRequest>,
) -> ApiResult<Json<Class>> {
    let mut transaction = begin_class_change(&state.pool, educator, class_id).await?;
    sqlx::query!(
        "UPDATE classes SET name = $2 WHERE id = $1",
        class_id,
        request.name
    )
    .execute(&mut *transaction)
    .await?;
    transaction.commit().await?;
    respond_with_class(&state, educator, class_id).await
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
struct JoiningRequest {
    join_open: bool,
}

/// Opens or closes joining by code. A mailed invitation works either way.
#[utoipa::path(put, path = "/classes/{classId}/joining", tag = "classes", params(("classId" = Uuid, Path)), responses((status = 200, body = Class)))]
async fn set_class_joining(
    State(state): State<AppState>,
    educator: Educator,
    Path(class_id): Path<Uuid>,
    Json(request): Json<JoiningRequest>,
) -> ApiResult<Json<Class>> {
    let mut transaction = begin_class_change(&state.pool, educator, class_id).await?;
    sqlx::query!(
        "UPDATE classes SET join_open = $2 WHERE id = $1",
        class_id,
        request.join_open
    )
    .execute(&mut *transaction)
    .await?;
    transaction.commit().await?;
    respond_with_class(&state, educator, class_id).await
}

/// Replaces the join code. The old code, link and QR code stop working.
#[utoipa::path(post, path = "/classes/{classId}/join-code", tag = "classes", params(("classId" = Uuid, Path)), responses((status = 200, body = Class)))]
async fn regenerate_join_code(
    State(state): State<AppState>,
    educator: Educator,
    Path(class_id): Path<Uuid>,
) -> ApiResult<Json<Class>> {
    let mut transaction = begin_class_change(&state.pool, educator, class_id).await?;
    sqlx::query!(
        "UPDATE classes SET join_code = $2 WHERE id = $1",
        class_id,
        generate_join_code()
    )
    .execute(&mut *transaction)
    .await?;
    transaction.commit().await?;
    respond_with_class(&state, educator, class_id).await
}
