//! An educator's own lessons: drafts, copies and publication.

mod drafts;
pub mod queries;
mod references;
pub mod routes;
