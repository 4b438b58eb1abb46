//! The two signals that a class changed: its revision, and a notification. Triggers write both.

use std::time::Duration;

use axum::http::StatusCode;
use axum::response::Response;
use serde::Serialize;
use sqlx::PgPool;
use sqlx::postgres::PgListener;
use tokio::sync::{OnceCell, broadcast};
use uuid::Uuid;

use super::access::require_own_class;
use crate::auth::Educator;
use crate::error::ApiResult;
use crate::http::etag::{IfNoneMatch, attach_etag};
use crate::http::extract::Json;

const CHANNEL: &str = "class_changes";
const BUFFERED_CHANGE_COUNT: usize = 1024;
const RECONNECT_DELAY: Duration = Duration::from_secs(1);

/// Responds with 304 if the client holds the class's revision, and only otherwise awaits `body`.
pub async fn respond_if_changed(
    pool: &PgPool,
    educator: Educator,
    class_id: Uuid,
    if_none_match: IfNoneMatch,
    body: impl Future<Output = sqlx::Result<impl Serialize>>,
) -> ApiResult<Response> {
    // The revision is read first, so that a change during `body` causes one more download.
    let revision = require_own_class(pool, educator, class_id).await?;
    let etag = format!("W/\"{revision}\"");
    if if_none_match.matches(&etag) {
        return Ok(attach_etag(etag, StatusCode::NOT_MODIFIED));
    }
    Ok(attach_etag(etag, Json(body.await?)))
}

/// Shares one `LISTEN` connection among an instance's sockets. The first subscriber opens it.
#[derive(Default)]
pub struct ClassChanges {
    sender: OnceCell<broadcast::Sender<Uuid>>,
}

impl ClassChanges {
    /// The receiver yields the ID of each class that changes from now on.
    pub async fn subscribe(&self, pool: &PgPool) -> sqlx::Result<broadcast::Receiver<Uuid>> {
        let sender = self.sender.get_or_try_init(|| start_listener(pool)).await?;
        Ok(sender.subscribe())
    }
}

async fn start_listener(pool: &PgPool) -> sqlx::Result<broadcast::Sender<Uuid>> {
    let mut listener = PgListener::connect_with(pool).await?;
    listener.listen(CHANNEL).await?;
    let sender = broadcast::Sender::new(BUFFERED_CHANGE_COUNT);
    tokio::spawn(forward_notifications(listener, sender.clone()));
    Ok(sender)
}

/// Notifications during a lost connection are dropped; the app's poll picks those changes up.
async fn forward_notifications(mut listener: PgListener, sender: broadcast::Sender<Uuid>) {
    loop {
        match listener.recv().await {
            Ok(notification) => {
                if let Ok(class_id) = notification.payload().parse() {
                    // An error only means that no socket is open.
                    sender.send(class_id).ok();
                }
            }
            Err(sqlx::Error::PoolClosed) => return,
            Err(error) => {
                tracing::warn!(%error, "cannot listen on {CHANNEL}");
                tokio::time::sleep(RECONNECT_DELAY).await;
            }
        }
    }
}
