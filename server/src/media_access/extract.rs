use axum::extract::FromRequestParts;
use axum::http::request::Parts;
use url::form_urlencoded;

use crate::auth::CurrentUser;
use crate::auth::sessions::authenticate_session;
use crate::auth::tokens::TokenScope;
use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

const TOKEN_PARAMETER: &str = "mediaToken";

/// The user of a media route, from the `mediaToken` query parameter or else the bearer header.
/// The token grants nothing itself: the route still checks this user's access.
#[derive(Clone, Copy)]
pub struct MediaUser(pub CurrentUser);

impl FromRequestParts<AppState> for MediaUser {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let query = parts.uri.query().unwrap_or_default().as_bytes();
        let session_id = form_urlencoded::parse(query)
            .find(|(name, _)| name == TOKEN_PARAMETER)
            .map(|(_, token)| {
                state
                    .token_keys
                    .decode_session_id(&token, TokenScope::Media)
            });
        let user = match session_id {
            Some(session_id) => authenticate_session(&state.pool, session_id?).await?,
            None => CurrentUser::from_request_parts(parts, state).await?,
        };
        Ok(Self(user))
    }
}
