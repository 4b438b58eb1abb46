//! An educator's saved settings for a physical simulator manikin. The app sends them to the
//! manikin itself; the server only stores them.

mod queries;
pub mod routes;
mod scenario;
