//! Conditional reads of a class: an unchanged class answers 304 from its revision alone.

use axum::RequestPartsExt;
use axum::extract::FromRequestParts;
use axum::http::StatusCode;
use axum::http::request::Parts;
use axum::response::Response;
use serde::Serialize;
use sqlx::PgPool;
use uuid::Uuid;

use crate::auth::{Educator, UncheckedSessionId};
use crate::error::{ApiError, ApiResult};
use crate::http::etag::{IfNoneMatch, attach_etag};
use crate::http::extract::{Json, Path};
use crate::state::AppState;

/// An educator's request for their own class, whose ID is the route's only parameter. It reads the
/// revision before the handler reads the data, so that a change in between causes one more download.
pub struct ClassPoll {
    pub class_id: Uuid,
    revision: String,
    if_none_match: IfNoneMatch,
}

impl FromRequestParts<AppState> for ClassPoll {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let UncheckedSessionId(session_id) = parts.extract_with_state(state).await?;
        let Path(class_id) = parts.extract().await?;
        let Ok(if_none_match) = parts.extract().await;
        let Some(revision) = find_revision(&state.pool, session_id, class_id).await? else {
            // 401 and 403 come before 404.
            Educator::from_request_parts(parts, state).await?;
            return Err(ApiError::NotFound);
        };
        Ok(Self {
            class_id,
            revision,
            if_none_match,
        })
    }
}

/// Returns `None` unless the session is live and its user is the class's educator.
async fn find_revision(
    pool: &PgPool,
    session_id: Uuid,
    class_id: Uuid,
) -> sqlx::Result<Option<String>> {
    // Restoring a backup sets the count back. It also recreates the table or starts a new cluster,
    // so the first two parts keep a revision from repeating.
    sqlx::query_scalar!(
        r#"SELECT concat_ws('-', classes.tableoid, extract(epoch FROM pg_postmaster_start_time()),
                            coalesce(revision, 0) + pending_count) AS "revision!"
           FROM classes LEFT JOIN class_revisions ON class_id = id,
                (SELECT count(*) AS pending_count FROM pending_class_changes WHERE class_id = $1) AS pending
           WHERE id = $1
             AND educator_id = (SELECT user_id FROM live_sessions WHERE id = $2 AND role <> 'learner')"#,
        class_id,
        session_id,
    )
    .fetch_optional(pool)
    .await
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
