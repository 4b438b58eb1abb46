//! Attempts at lessons: starting, saving answers, submitting, scoring and deadlines.

pub mod answers;
mod assessment;
mod assignments;
pub mod completion;
pub mod deadlines;
mod media;
pub mod queries;
pub mod routes;
pub mod scoring;
mod start;
mod submission;

pub use answers::Answer;
pub use queries::{Attempt, AttemptStatus};
