use serde::{Deserialize, Serialize};
use strum::{Display, VariantArray};
use thiserror::Error;
use utoipa::ToSchema;

use crate::Site;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema, Display)]
#[serde(rename_all = "snake_case")]
#[strum(serialize_all = "snake_case")]
pub enum Chestpiece {
    Bell,
    Diaphragm,
}

#[derive(
    Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema, Display, VariantArray,
)]
#[serde(rename_all = "snake_case")]
#[strum(serialize_all = "snake_case")]
pub enum Maneuver {
    Inspiration,
    Valsalva,
    Standing,
    Squatting,
    Handgrip,
    LeftLateral,
    SittingForward,
}

/// Inclusive limits of a rate, per minute.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema)]
pub struct RateRange {
    pub min: u16,
    pub max: u16,
}

impl RateRange {
    pub const HEART: Self = Self { min: 30, max: 200 };
    pub const RESPIRATORY: Self = Self { min: 6, max: 60 };

    pub fn contains(self, rate: u16) -> bool {
        (self.min..=self.max).contains(&rate)
    }
}

/// How to listen. A field that is `None` takes the default of the (first) recipe.
#[derive(Clone, Copy, Debug, Default, PartialEq, Eq, Hash)]
pub struct RenderParameters {
    pub site: Option<Site>,
    pub chestpiece: Option<Chestpiece>,
    pub maneuver: Option<Maneuver>,
    /// Beats per minute, at rest. Some maneuvers raise it.
    pub heart_rate: Option<u16>,
    /// Breaths per minute.
    pub respiratory_rate: Option<u16>,
    /// Each seed is another patient with the same finding.
    pub seed: u64,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Error)]
pub enum RenderError {
    #[error("heart_rate {value} is outside the range {} to {}", range.min, range.max)]
    HeartRateOutOfRange { value: u16, range: RateRange },
    #[error("respiratory_rate {value} is outside the range {} to {}", range.min, range.max)]
    RespiratoryRateOutOfRange { value: u16, range: RateRange },
    #[error("maneuver {0} does not apply to this sound")]
    ManeuverNotApplicable(Maneuver),
}
