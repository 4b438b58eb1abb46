//! Accounts, passwords and sessions.

pub mod credentials;
pub mod extract;
pub mod federated;
pub mod one_time_tokens;
mod password_reset;
pub mod passwords;
pub mod routes;
pub mod sessions;
pub mod tokens;
pub mod users;
pub mod verification;

pub use extract::{Admin, CurrentUser, Educator, UncheckedSessionId};
pub use users::{Role, User};
