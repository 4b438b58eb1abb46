//! The WebSocket that tells an educator's app to read a class again. It carries no class data.

use std::time::Duration;

use axum::extract::State;
use axum::extract::ws::rejection::WebSocketUpgradeRejection;
use axum::extract::ws::{Message, WebSocket, WebSocketUpgrade};
use axum::http::{HeaderMap, StatusCode, header};
use axum::response::Response;
use tokio::sync::broadcast::Receiver;
use tokio::time::{Instant, interval_at, sleep};
use utoipa_axum::routes;
use uuid::Uuid;

use super::access::require_own_class;
use crate::auth::Educator;
use crate::auth::sessions::authenticate_session;
use crate::auth::tokens::TokenScope;
use crate::error::{ApiError, ApiResult};
use crate::http::ApiRouter;
use crate::http::extract::Path;
use crate::state::AppState;

const PROTOCOL: &str = "bellside.changes";
const TOKEN_PROTOCOL_PREFIX: &str = "bearer.";
const CHANGE_MESSAGE: &str = "changed";
/// Merges the submissions of an exam into few downloads, and still shows each within a second.
const MIN_MESSAGE_INTERVAL: Duration = Duration::from_millis(700);
const PING_INTERVAL: Duration = Duration::from_secs(30);
const MAX_INCOMING_MESSAGE_BYTES: usize = 1024;

const UPGRADE_REQUIRED: ApiError = ApiError::refused(
    StatusCode::UPGRADE_REQUIRED,
    "upgrade_required",
    "This address takes only a WebSocket.",
);

pub fn build_router() -> ApiRouter {
    ApiRouter::new().routes(routes!(watch_class))
}

struct Subscription {
    state: AppState,
    session_id: Uuid,
    class_id: Uuid,
}

impl Subscription {
    async fn authorize(&self) -> ApiResult<()> {
        let user = authenticate_session(&self.state.pool, self.session_id).await?;
        require_own_class(&self.state.pool, Educator::try_from(user)?, self.class_id).await
    }

    /// Runs until the client leaves or loses access to the class.
    async fn send_changes(
        &self,
        mut socket: WebSocket,
        mut changes: Receiver<Uuid>,
    ) -> anyhow::Result<()> {
        let mut ping_timer = interval_at(Instant::now() + PING_INTERVAL, PING_INTERVAL);
        loop {
            tokio::select! {
                change = changes.recv() => {
                    // An error means that the receiver lagged, and may have missed this class.
                    if change.ok().is_none_or(|class_id| class_id == self.class_id) {
                        changes = changes.resubscribe();
                        socket.send(Message::text(CHANGE_MESSAGE)).await?;
                        sleep(MIN_MESSAGE_INTERVAL).await;
                    }
                }
                _ = ping_timer.tick() => {
                    self.authorize().await?;
                    socket.send(Message::Ping(Default::default())).await?;
                }
                message = socket.recv() => {
                    if message.transpose()?.is_none() {
                        return Ok(());
                    }
                }
            }
        }
    }
}

fn find_session_token(headers: &HeaderMap) -> Option<&str> {
    let protocols = headers.get(header::SEC_WEBSOCKET_PROTOCOL)?.to_str().ok()?;
    protocols
        .split(',')
        .find_map(|protocol| protocol.trim().strip_prefix(TOKEN_PROTOCOL_PREFIX))
}

/// A WebSocket that sends `changed` when the class's roster or results change. A browser sets no
/// header on a WebSocket, so offer the subprotocols `bellside.changes` and `bearer.<session token>`.
#[utoipa::path(get, path = "/classes/{classId}/changes", tag = "classChanges", params(("classId" = Uuid, Path)), responses((status = 101)))]
async fn watch_class(
    State(state): State<AppState>,
    Path(class_id): Path<Uuid>,
    headers: HeaderMap,
    upgrade: Result<WebSocketUpgrade, WebSocketUpgradeRejection>,
) -> ApiResult<Response> {
    let token = find_session_token(&headers).ok_or(ApiError::Unauthorized)?;
    let session_id = state
        .token_keys
        .decode_session_id(token, TokenScope::Session)?;
    let subscription = Subscription {
        state: state.clone(),
        session_id,
        class_id,
    };
    subscription.authorize().await?;

    let upgrade = upgrade.map_err(|_| UPGRADE_REQUIRED)?.protocols([PROTOCOL]);
    let changes = state.class_changes.subscribe(&state.pool).await?;
    Ok(upgrade
        .max_message_size(MAX_INCOMING_MESSAGE_BYTES)
        .max_frame_size(MAX_INCOMING_MESSAGE_BYTES)
        .on_upgrade(async move |socket| {
            if let Err(error) = subscription.send_changes(socket, changes).await {
                tracing::debug!(%error, "class socket closed");
            }
        }))
}
