//! Attempts at lessons: starting, saving answers, submitting, scoring and deadlines.

mod answer_writer;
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

pub use answer_writer::AnswerWriter;
pub use answers::Answer;
pub use queries::{Attempt, AttemptStatus};
