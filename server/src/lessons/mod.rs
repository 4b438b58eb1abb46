//! Lessons, quizzes, cases and assessments, and their frozen versions.

pub mod content;
pub mod curated;
pub mod patient;
mod patient_routes;
pub mod problems;
pub mod queries;
pub mod routes;
pub mod versions;

pub use content::{Block, BlockKind, LessonContent, LessonType, Question, QuestionType};
pub use versions::{LessonVersion, VersionStore};
