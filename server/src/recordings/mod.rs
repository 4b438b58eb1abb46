//! Real patients' recordings and echo loops: their manifests, import and storage.

mod annotations;
pub mod command;
mod importer;
mod manifest;
pub mod queries;
mod signal;
mod source_files;
mod storage;

pub use importer::{IMPORTER_VERSION, ImportReport, Importer};
pub use manifest::{
    BroadTerm, ClipManifest, Credit, Dataset, EchoLoopManifest, Recording, RecordingManifest,
};
pub use storage::RecordingStorage;
