//! Records and lists completed items.

use axum::extract::State;
use axum::http::StatusCode;
use garde::Validate;
use serde::{Deserialize, Serialize};
use sqlx::{PgExecutor, PgPool};
use utoipa::ToSchema;
use utoipa_axum::routes;
use uuid::Uuid;

use crate::auth::CurrentUser;
use crate::entitlement::require_premium;
use crate::error::{ApiError, ApiResult};
use crate::http::ApiRouter;
use crate::http::extract::Json;
use crate::state::AppState;

pub fn build_router() -> ApiRouter {
    ApiRouter::new()
        .routes(routes!(complete_item))
        .routes(routes!(list_completed_items))
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "item_type", rename_all = "snake_case")]
pub enum ItemType {
    Sound,
    Lesson,
    Video,
}

#[derive(Serialize, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ProgressItem {
    #[garde(length(min = 1, max = 100))]
    item_id: String,
    #[garde(skip)]
    item_type: ItemType,
}

/// Marks a sound or a video as completed. Repeating the request changes nothing.
#[utoipa::path(put, path = "/progress", tag = "progress", responses((status = 204)))]
async fn complete_item(
    State(state): State<AppState>,
    user: CurrentUser,
    Json(item): Json<ProgressItem>,
) -> ApiResult<StatusCode> {
    if is_premium_item(&state.pool, &item).await? {
        require_premium(&state.pool, user.id).await?;
    }
    insert_completion(&state.pool, user.id, item.item_type, &item.item_id).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Every item that the user has completed, those that are now locked included.
#[utoipa::path(get, path = "/progress/items", tag = "progress", responses((status = 200, body = Vec<ProgressItem>)))]
async fn list_completed_items(
    State(state): State<AppState>,
    user: CurrentUser,
) -> ApiResult<Json<Vec<ProgressItem>>> {
    let items = sqlx::query_as!(
        ProgressItem,
        r#"SELECT item_id, item_type AS "item_type: ItemType"
           FROM progress WHERE user_id = $1 ORDER BY progress.item_type, item_id"#,
        user.id,
    )
    .fetch_all(&state.pool)
    .await?;
    Ok(Json(items))
}

async fn is_premium_item(pool: &PgPool, item: &ProgressItem) -> ApiResult<bool> {
    let premium = match item.item_type {
        ItemType::Sound => {
            sqlx::query_scalar!(
                "SELECT premium FROM sounds WHERE id = $1 AND available",
                item.item_id
            )
            .fetch_optional(pool)
            .await?
        }
        ItemType::Video => {
            sqlx::query_scalar!("SELECT premium FROM videos WHERE id = $1", item.item_id)
                .fetch_optional(pool)
                .await?
        }
        ItemType::Lesson => {
            return Err(ApiError::invalid_field(
                "itemType",
                "A lesson is completed by submitting it.",
            ));
        }
    };
    premium.ok_or(ApiError::NotFound)
}

/// Keeps the time of the first completion.
pub async fn insert_completion(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    item_type: ItemType,
    item_id: &str,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO progress (user_id, item_type, item_id) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING",
        user_id,
        item_type as ItemType,
        item_id,
    )
    .execute(executor)
    .await?;
    Ok(())
}
