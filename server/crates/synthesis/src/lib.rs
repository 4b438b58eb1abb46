//! Renders auscultation sounds and their annotations from recipes.
//!
//! A render resolves its findings into one patient, draws that patient's beat and breath
//! [`Schedule`], and mixes what the heart, lungs, bowel and arteries contribute at one [`Site`].
//! The same inputs always give the same samples. `docs/sounds.md` describes the recipe format.

mod annotation;
mod bowel;
mod bruit;
mod clip;
mod heart;
mod lungs;
mod parameters;
mod patient;
mod recipe;
mod render;
mod schedule;
mod signal;
mod site;
mod track;
mod turbulence;

pub use annotation::{Annotation, AnnotationKind};
pub use clip::{Clip, compute_waveform_peaks, encode_wav};
pub use parameters::{Chestpiece, Maneuver, RateRange, RenderError, RenderParameters};
pub use patient::Finding;
pub use recipe::{Category, Recipe};
pub use render::{build_patient_schedule, build_schedule, render_patient, render_sound};
pub use schedule::{Beat, Breath, Schedule};
pub use site::Site;

/// Holds the highest sound, a mechanical valve's click, and is the lowest standard PCM rate.
pub const SAMPLE_RATE_HZ: u32 = 8_000;

/// Increases whenever the same recipe and parameters render differently. Part of cache keys.
pub const RENDERER_VERSION: u32 = 3;
