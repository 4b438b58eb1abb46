//! What every media route shares: who is asking, and how a file is sent.

mod extract;
mod response;
pub mod routes;

pub use extract::{MediaUser, UncheckedMediaSessionId};
pub use response::{MEDIA_HEADERS, serve_file};
