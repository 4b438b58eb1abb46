use axum::RequestPartsExt;
use axum::extract::FromRequestParts;
use axum::http::request::Parts;
use url::form_urlencoded;
use uuid::Uuid;

use crate::auth::sessions::authenticate_session;
use crate::auth::tokens::TokenScope;
use crate::auth::{CurrentUser, UncheckedSessionId};
use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

const TOKEN_PARAMETER: &str = "mediaToken";

/// Like `UncheckedSessionId`, from the `mediaToken` query parameter or else the bearer header.
pub struct UncheckedMediaSessionId(pub Uuid);

impl FromRequestParts<AppState> for UncheckedMediaSessionId {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let query = parts.uri.query().unwrap_or_default().as_bytes();
        let media_token = form_urlencoded::parse(query).find(|(name, _)| name == TOKEN_PARAMETER);
        let session_id = match media_token {
            Some((_, token)) => state
                .token_keys
                .decode_session_id(&token, TokenScope::Media)?,
            None => {
                UncheckedSessionId::from_request_parts(parts, state)
                    .await?
                    .0
            }
        };
        Ok(Self(session_id))
    }
}

/// The user of a media route. A media token grants nothing itself: the route still checks this
/// user's access.
#[derive(Clone, Copy)]
pub struct MediaUser(pub CurrentUser);

impl FromRequestParts<AppState> for MediaUser {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let UncheckedMediaSessionId(session_id) = parts.extract_with_state(state).await?;
        Ok(Self(authenticate_session(&state.pool, session_id).await?))
    }
}
