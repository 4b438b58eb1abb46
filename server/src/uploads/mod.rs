//! Educators' own audio, images, PDFs and videos.

pub mod asset;
pub mod expiry;
mod file_type;
mod quota;
pub mod receiving;
pub mod serving;
pub mod storage;
