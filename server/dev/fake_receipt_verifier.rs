//! Stands in for a store. It accepts the receipts of the app's fake `BillingService`.

use bellside_server::subscriptions::{Purchase, ReceiptVerifier};
use chrono::{Months, Utc};
use futures_util::future::BoxFuture;

pub struct FakeReceiptVerifier;

impl ReceiptVerifier for FakeReceiptVerifier {
    fn verify_receipt<'a>(
        &'a self,
        receipt: &'a str,
    ) -> BoxFuture<'a, anyhow::Result<Option<Purchase>>> {
        Box::pin(async { Ok(parse_receipt(receipt)) })
    }
}

/// Parses `fake:<plan ID>:<transaction ID>`. Each use of a receipt starts a new period.
fn parse_receipt(receipt: &str) -> Option<Purchase> {
    let fields: Vec<&str> = receipt.split(':').collect();
    let ["fake", plan_id, transaction_id] = fields[..] else {
        return None;
    };
    let period = match plan_id {
        "monthly" => Months::new(1),
        "annual" => Months::new(12),
        _ => return None,
    };
    Some(Purchase {
        transaction_id: transaction_id.to_owned(),
        plan_id: plan_id.to_owned(),
        expires_at: Utc::now() + period,
    })
}
