//! Educators' own audio, images, PDFs and videos.

pub mod asset;
mod file_type;
pub mod receiving;
pub mod serving;
pub mod storage;
