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
mod start_batch;
mod start_context;
mod submission;

pub use answer_writer::AnswerWrite;
pub use answers::Answer;
pub use media::OpenAttemptLookup;
pub use queries::{Attempt, AttemptStatus};
pub use start::AttemptStart;
