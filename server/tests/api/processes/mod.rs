//! Tests that run the production binary.

mod instances;
mod logs;
mod recovery;
mod shutdown;
mod timeouts;
