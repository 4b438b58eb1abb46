//! Accounts, passwords and sessions.

pub mod extract;
pub mod passwords;
pub mod routes;
pub mod sessions;
pub mod tokens;
pub mod users;
pub mod verification;

pub use extract::{CurrentUser, Educator};
pub use users::{Role, User};
