//! Store subscriptions, and the entitlement that a user sees.

mod queries;
pub mod routes;
mod verifier;

pub use verifier::{Purchase, ReceiptVerifier};
