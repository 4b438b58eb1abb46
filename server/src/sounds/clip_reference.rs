//! Names one clip of one sound, and checks that the catalog can play it.

use std::ops::Range;

use serde::{Deserialize, Serialize};
use synthesis::{
    Chestpiece, Maneuver, RateRange, RenderError, RenderParameters, Site, build_schedule,
};
use thiserror::Error;
use utoipa::ToSchema;

use super::catalog::Catalog;
use super::sound::{CatalogSound, Simulation, SoundOrigin};
use crate::error::ApiError;
use crate::recordings::Recording;

/// The seeds that anyone may request.
pub const PUBLIC_SEEDS: Range<u32> = 0..1_000_000;

/// The seeds of assessment audio. The Library's routes refuse them, so a learner cannot identify a
/// question's clip by comparing its bytes with the Library's.
pub const ASSESSMENT_SEEDS: Range<u32> = PUBLIC_SEEDS.end..PUBLIC_SEEDS.end + 8;

/// A sound and how to listen to it. An omitted field takes the sound's default. A real recording
/// accepts only `siteId`, and is the same for every `seed`.
#[derive(
    Clone, Debug, Default, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema, garde::Validate,
)]
#[serde(rename_all = "camelCase", deny_unknown_fields)]
#[garde(allow_unvalidated)]
pub struct ClipReference {
    #[serde(alias = "sound_id")]
    #[garde(length(min = 1, max = 100))]
    pub sound_id: String,
    #[serde(alias = "site_id", skip_serializing_if = "Option::is_none")]
    #[schema(value_type = Option<String>, nullable = false)]
    pub site_id: Option<Site>,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub chestpiece: Option<Chestpiece>,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub maneuver: Option<Maneuver>,
    #[serde(alias = "heart_rate", skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub heart_rate: Option<u16>,
    #[serde(alias = "resp_rate", skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub resp_rate: Option<u16>,
    /// Each seed is another patient with the same finding.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub seed: Option<u32>,
}

/// Names the invalid field as the API spells it.
#[derive(Clone, Debug, PartialEq, Eq, Error)]
#[error("{field}: {message}")]
pub struct InvalidClip {
    pub field: &'static str,
    pub message: String,
}

impl InvalidClip {
    pub(super) fn new(field: &'static str, message: impl Into<String>) -> Self {
        Self {
            field,
            message: message.into(),
        }
    }
}

impl From<InvalidClip> for ApiError {
    fn from(error: InvalidClip) -> Self {
        Self::invalid_field(error.field, error.message)
    }
}

impl From<RenderError> for InvalidClip {
    fn from(error: RenderError) -> Self {
        match error {
            RenderError::HeartRateOutOfRange { range, .. } => Self::new(
                "heartRate",
                format!("Choose a heart rate from {} to {}.", range.min, range.max),
            ),
            RenderError::RespiratoryRateOutOfRange { range, .. } => Self::new(
                "respRate",
                format!(
                    "Choose a respiratory rate from {} to {}.",
                    range.min, range.max
                ),
            ),
            RenderError::ManeuverNotApplicable(_) => {
                Self::new("maneuver", "That maneuver doesn't apply to this sound.")
            }
        }
    }
}

impl ClipReference {
    pub fn new(sound_id: impl Into<String>) -> Self {
        Self {
            sound_id: sound_id.into(),
            ..Self::default()
        }
    }

    /// Sets each omitted rate to `percent` of the default of `sound`. A recording has no rates.
    pub fn scale_default_rates(self, sound: &CatalogSound, percent: u16) -> Self {
        let Some(Simulation { recipe, .. }) = sound.get_simulation() else {
            return self;
        };
        let scale =
            |rate: u16, range: RateRange| Some((rate * percent / 100).clamp(range.min, range.max));
        Self {
            heart_rate: self
                .heart_rate
                .or(scale(recipe.heart_rate, recipe.heart_rate_range)),
            resp_rate: self.resp_rate.or(scale(
                recipe.respiratory_rate,
                recipe.respiratory_rate_range,
            )),
            ..self
        }
    }

    pub fn to_render_parameters(&self) -> RenderParameters {
        RenderParameters {
            site: self.site_id,
            chestpiece: self.chestpiece,
            maneuver: self.maneuver,
            heart_rate: self.heart_rate,
            respiratory_rate: self.resp_rate,
            seed: self.seed.unwrap_or_default().into(),
            ..RenderParameters::default()
        }
    }

    /// Returns the index in `recording` of the clip that this reference names.
    pub(super) fn find_clip_index(&self, recording: &Recording) -> Result<usize, InvalidClip> {
        let simulation_fields = [
            ("chestpiece", self.chestpiece.is_some()),
            ("maneuver", self.maneuver.is_some()),
            ("heartRate", self.heart_rate.is_some()),
            ("respRate", self.resp_rate.is_some()),
        ];
        if let Some((field, _)) = simulation_fields.into_iter().find(|(_, is_set)| *is_set) {
            return Err(InvalidClip::new(
                field,
                "This can't be changed in a real recording.",
            ));
        }
        let mut clips = recording.manifest.clips.iter();
        clips
            .position(|clip| self.site_id.is_none() || clip.site_id == self.site_id)
            .ok_or_else(|| InvalidClip::new("siteId", "This patient wasn't recorded at that site."))
    }
}

impl Catalog {
    /// Checks a reference from a request or a content file, and returns its sound.
    pub fn validate_clip(&self, reference: &ClipReference) -> Result<&CatalogSound, InvalidClip> {
        let sound = self.require_sound(&reference.sound_id)?;
        if reference
            .seed
            .is_some_and(|seed| !PUBLIC_SEEDS.contains(&seed))
        {
            return Err(InvalidClip::new(
                "seed",
                format!("Choose a seed below {}.", PUBLIC_SEEDS.end),
            ));
        }
        match &sound.origin {
            SoundOrigin::Simulated(simulation) => {
                build_schedule(&simulation.recipe, &reference.to_render_parameters())?;
            }
            SoundOrigin::Real(recording) => {
                reference.find_clip_index(recording)?;
            }
        }
        Ok(sound)
    }

    pub(super) fn require_sound(&self, sound_id: &str) -> Result<&CatalogSound, InvalidClip> {
        self.get_sound(sound_id)
            .ok_or_else(|| InvalidClip::new("soundId", "That sound isn't in the Library."))
    }
}
