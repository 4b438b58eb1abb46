//! The video library: rendered echoes and cases, and the real echo loops that have been imported.

mod catalog;
pub mod queries;
mod responses;
pub mod routes;

pub use catalog::VideoCatalog;

/// The ID under which a real echo loop appears among the videos.
fn get_echo_loop_video_id(loop_id: &str) -> String {
    format!("real-echo-{loop_id}")
}
