//! Store subscriptions, and the entitlement that a user sees.

pub mod queries;
pub mod routes;
mod verifier;

pub use verifier::{Purchase, ReceiptVerifier};
