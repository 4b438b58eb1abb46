use axum::extract::State;
use chrono::{TimeDelta, Utc};
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_axum::routes;

use crate::auth::CurrentUser;
use crate::auth::tokens::TokenScope;
use crate::error::ApiResult;
use crate::http::ApiRouter;
use crate::http::extract::Json;
use crate::state::AppState;

const TOKEN_LIFETIME: TimeDelta = TimeDelta::minutes(30);

pub fn build_router() -> ApiRouter {
    ApiRouter::new().routes(routes!(create_media_token))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct MediaToken {
    token: String,
    expires_in_sec: i64,
}

/// Returns a token to append to a media URL as `mediaToken`, for players that send no header. It
/// opens only media routes, and ends with its session.
#[utoipa::path(post, path = "/media-tokens", tag = "mediaTokens", responses((status = 200, body = MediaToken)))]
async fn create_media_token(
    State(state): State<AppState>,
    user: CurrentUser,
) -> ApiResult<Json<MediaToken>> {
    let expires_at = Utc::now() + TOKEN_LIFETIME;
    Ok(Json(MediaToken {
        token: state.token_keys.encode_token(
            user.session_id,
            TokenScope::Media,
            Some(expires_at),
        )?,
        expires_in_sec: TOKEN_LIFETIME.num_seconds(),
    }))
}
