//! The two signals that a class changed: its revision, and a notification. Triggers record the
//! changes in `pending_class_changes`.

use std::time::Duration;

use sqlx::PgPool;
use sqlx::postgres::PgListener;
use tokio::sync::{OnceCell, broadcast};
use uuid::Uuid;

const CHANNEL: &str = "class_changes";
const BUFFERED_CHANGE_COUNT: usize = 1024;
const PUBLISH_INTERVAL: Duration = Duration::from_millis(200);
const RECONNECT_DELAY: Duration = Duration::from_secs(1);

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

/// Moves the pending changes into their classes' revisions, and notifies every instance once for
/// each class. Does nothing while another instance is doing the same.
pub async fn publish_pending_changes(pool: &PgPool) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH changes AS (
             DELETE FROM pending_class_changes
             WHERE (SELECT pg_try_advisory_xact_lock(hashtext($1))) RETURNING *),
         revisions AS (
             INSERT INTO class_revisions (class_id, revision)
             SELECT class_id, count(*) FROM changes JOIN classes ON id = class_id GROUP BY class_id
             ON CONFLICT (class_id) DO UPDATE SET revision = class_revisions.revision + excluded.revision)
         SELECT FROM (SELECT DISTINCT class_id FROM changes WHERE notifies) AS notified,
                     pg_notify($1, class_id::text)",
        CHANNEL,
    )
    .execute(pool)
    .await?;
    Ok(())
}

async fn start_listener(pool: &PgPool) -> sqlx::Result<broadcast::Sender<Uuid>> {
    // Changes from before the first subscriber concern no socket.
    publish_pending_changes(pool).await?;
    let mut listener = PgListener::connect_with(pool).await?;
    listener.listen(CHANNEL).await?;
    let sender = broadcast::Sender::new(BUFFERED_CHANGE_COUNT);
    tokio::spawn(forward_notifications(listener, sender.clone()));
    tokio::spawn(run_publish_loop(pool.clone(), sender.clone()));
    Ok(sender)
}

/// While no instance has a socket open, the job worker's periodic cleanup publishes instead.
async fn run_publish_loop(pool: PgPool, sender: broadcast::Sender<Uuid>) {
    while !pool.is_closed() {
        tokio::time::sleep(PUBLISH_INTERVAL).await;
        if sender.receiver_count() > 0
            && let Err(error) = publish_pending_changes(&pool).await
        {
            tracing::warn!(%error, "cannot publish class changes");
            tokio::time::sleep(RECONNECT_DELAY).await;
        }
    }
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
