use chrono::{DateTime, Utc};
use futures_util::future::BoxFuture;

pub struct Purchase {
    /// The store's ID of the subscription, which its renewals keep.
    pub transaction_id: String,
    pub plan_id: String,
    pub expires_at: DateTime<Utc>,
}

/// Asks a store whether a receipt is genuine. The entry point hands one to `AppState`; without
/// one, the server refuses every receipt.
pub trait ReceiptVerifier: Send + Sync {
    /// Returns `None` for a receipt that the store rejects, and an error if it cannot be reached.
    fn verify_receipt<'a>(
        &'a self,
        receipt: &'a str,
    ) -> BoxFuture<'a, anyhow::Result<Option<Purchase>>>;
}
