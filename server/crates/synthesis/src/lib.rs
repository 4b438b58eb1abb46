//! Renders auscultation sounds and their annotations from recipes.

mod annotation;
mod clip;
mod parameters;
mod recipe;
mod render;
mod schedule;
mod site;

pub use annotation::{Annotation, AnnotationKind};
pub use clip::{Clip, compute_waveform_peaks, encode_wav};
pub use parameters::{Chestpiece, Maneuver, RateRange, RenderError, RenderParameters};
pub use recipe::{Category, Recipe};
pub use render::{Finding, build_patient_schedule, build_schedule, render_patient, render_sound};
pub use schedule::{Beat, Breath, Schedule};
pub use site::Site;

/// Holds the highest sound, a mechanical valve's click, and plays on iOS, Android and the web.
pub const SAMPLE_RATE_HZ: u32 = 8_000;

/// Increases whenever the same recipe and parameters render differently. Part of cache keys.
pub const RENDERER_VERSION: u32 = 1;
