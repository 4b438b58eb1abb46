//! Daily practice: spaced review of findings, and drills of the pairs that a learner confuses.

pub mod confusions;
pub mod identifications;
mod items;
pub mod queries;
mod rounds;
pub mod routes;
mod schedule;
