//! Conditional reads of a class: an unchanged class answers 304 from its revision alone.

use axum::RequestPartsExt;
use axum::extract::FromRequestParts;
use axum::http::StatusCode;
use axum::http::request::Parts;
use axum::response::Response;
use serde::Serialize;
use uuid::Uuid;

use super::access::require_own_class;
use crate::error::{ApiError, ApiResult};
use crate::http::etag::{IfNoneMatch, attach_etag};
use crate::http::extract::{Json, Path};
use crate::state::AppState;

/// An educator's request for their own class, whose ID is the route's only parameter. It reads the
/// revision before the handler reads the data, so that a change in between causes one more download.
pub struct ClassPoll {
    pub class_id: Uuid,
    revision: i64,
    if_none_match: IfNoneMatch,
}

impl FromRequestParts<AppState> for ClassPoll {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let educator = parts.extract_with_state(state).await?;
        let Path(class_id) = parts.extract().await?;
        let Ok(if_none_match) = parts.extract().await;
        Ok(Self {
            class_id,
            revision: require_own_class(&state.pool, educator, class_id).await?,
            if_none_match,
        })
    }
}

impl ClassPoll {
    /// Responds with 304 if the client holds the class's revision, and only otherwise awaits `body`.
    pub async fn respond_if_changed(
        &self,
        body: impl Future<Output = sqlx::Result<impl Serialize>>,
    ) -> ApiResult<Response> {
        let etag = format!("W/\"{}\"", self.revision);
        if self.if_none_match.matches(&etag) {
            return Ok(attach_etag(etag, StatusCode::NOT_MODIFIED));
        }
        Ok(attach_etag(etag, Json(body.await?)))
    }
}
