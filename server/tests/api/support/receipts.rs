use anyhow::bail;
use bellside_server::subscriptions::{Purchase, ReceiptVerifier};
use chrono::{TimeDelta, Utc};
use futures_util::future::BoxFuture;

/// A store with one subscription, whose state depends on the receipt.
pub struct TestReceiptVerifier;

impl ReceiptVerifier for TestReceiptVerifier {
    fn verify_receipt<'a>(
        &'a self,
        receipt: &'a str,
    ) -> BoxFuture<'a, anyhow::Result<Option<Purchase>>> {
        Box::pin(async move {
            let remaining_days = match receipt {
                "active" => 30,
                "expired" => -1,
                "unreachable" => bail!("store is unreachable"),
                _ => return Ok(None),
            };
            Ok(Some(Purchase {
                transaction_id: "transaction-1".to_owned(),
                plan_id: "monthly".to_owned(),
                expires_at: Utc::now() + TimeDelta::days(remaining_days),
            }))
        })
    }
}
