//! Extractors that require a signed-in user.

use axum::RequestPartsExt;
use axum::extract::FromRequestParts;
use axum::http::request::Parts;
use axum_extra::headers::authorization::Bearer;
use axum_extra::headers::{Authorization, HeaderMapExt};
use uuid::Uuid;

use super::Role;
use super::sessions::authenticate_session;
use super::tokens::TokenScope;
use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

/// The session that a signed bearer token names, which may have ended. An exam's busiest routes
/// take it and join `live_sessions` in their first statement. Every other route takes `CurrentUser`,
/// which also extends the session.
pub struct UncheckedSessionId(pub Uuid);

impl FromRequestParts<AppState> for UncheckedSessionId {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let bearer: Authorization<Bearer> =
            parts.headers.typed_get().ok_or(ApiError::Unauthorized)?;
        let session_id = state
            .token_keys
            .decode_session_id(bearer.token(), TokenScope::Session)?;
        Ok(Self(session_id))
    }
}

#[derive(Clone, Copy)]
pub struct CurrentUser {
    pub id: Uuid,
    pub session_id: Uuid,
    pub role: Role,
    pub institution_id: Option<Uuid>,
}

impl FromRequestParts<AppState> for CurrentUser {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let UncheckedSessionId(session_id) = parts.extract_with_state(state).await?;
        authenticate_session(&state.pool, session_id).await
    }
}

/// An educator or an admin, who has the educator's rights too.
#[derive(Clone, Copy)]
pub struct Educator {
    pub id: Uuid,
    pub institution_id: Uuid,
}

impl FromRequestParts<AppState> for Educator {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        Self::try_from(CurrentUser::from_request_parts(parts, state).await?)
    }
}

impl TryFrom<CurrentUser> for Educator {
    type Error = ApiError;

    fn try_from(user: CurrentUser) -> ApiResult<Self> {
        match (user.role, user.institution_id) {
            (Role::Educator | Role::Admin, Some(institution_id)) => Ok(Self {
                id: user.id,
                institution_id,
            }),
            _ => Err(ApiError::Forbidden),
        }
    }
}

/// The admin of an institution.
#[derive(Clone, Copy)]
pub struct Admin {
    pub institution_id: Uuid,
}

impl FromRequestParts<AppState> for Admin {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let user = CurrentUser::from_request_parts(parts, state).await?;
        match (user.role, user.institution_id) {
            (Role::Admin, Some(institution_id)) => Ok(Self { institution_id }),
            _ => Err(ApiError::Forbidden),
        }
    }
}
