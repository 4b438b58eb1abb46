//! Sign-in through the operator's OpenID Connect provider.
//!
//! 1. The app starts a login, keeps its `loginSecret` and opens the provider's page.
//! 2. The provider redirects to the callback, which redirects to the app with a one-time code.
//! 3. The app exchanges the code and the secret for a session. Without the secret, a code that
//!    leaks from the URL, or that someone plants in a link, is useless.

mod callback;
mod identities;
mod provider;
pub mod routes;

pub use provider::{OAuthConfig, Provider};
