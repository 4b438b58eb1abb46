//! What a signed-in user can do to their own account.

pub mod deletion;
pub mod routes;
