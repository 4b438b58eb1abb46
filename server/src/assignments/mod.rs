//! The educator's side of assignments. The student's side is in `attempts`.

mod accommodations;
pub mod queries;
pub mod routes;
