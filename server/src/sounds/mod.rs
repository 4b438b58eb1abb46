//! The sound catalog, its clips and the manikin's sites.

mod access;
mod catalog;
mod clip_reference;
mod clip_routes;
mod clip_store;
mod encoded_clip;
mod listing;
pub mod queries;
mod responses;
pub mod routes;
mod sites;
mod sound;

pub use access::authorize_sound;
pub use catalog::Catalog;
pub use clip_reference::{ASSESSMENT_SEEDS, ClipReference, InvalidClip, PUBLIC_SEEDS};
pub use clip_store::{ClipStore, PatientFinding};
pub use encoded_clip::{EncodedClip, Waveform};
pub use listing::SoundListing;
pub use sites::{AuscultationSite, ManikinSex, ManikinView};
pub use sound::{Anatomy, CatalogSound, Diagram, Simulation, SoundLevel, SoundOrigin, SoundSource};
