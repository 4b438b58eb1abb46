//! The items that a user has completed.

pub mod items;
pub mod summary;
