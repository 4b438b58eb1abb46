use serde::{Deserialize, Serialize};
use strum::{Display, VariantArray};
use thiserror::Error;
use utoipa::ToSchema;

use crate::{Category, Site};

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

impl Maneuver {
    /// Beats per minute that the maneuver adds.
    pub(crate) fn get_heart_rate_increase(self) -> u16 {
        match self {
            Self::Valsalva => 15,
            Self::Standing | Self::Handgrip => 10,
            _ => 0,
        }
    }

    /// The constant lung inflation of a maneuver that is done with the breath held.
    pub(crate) fn get_held_lung_inflation(self) -> Option<f32> {
        match self {
            Self::Inspiration => Some(1.0),
            Self::Valsalva | Self::SittingForward => Some(0.0),
            _ => None,
        }
    }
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

    pub(crate) fn intersect(self, other: Self) -> Self {
        Self {
            min: self.min.max(other.min),
            max: self.max.min(other.max),
        }
    }
}

/// How to listen. A field that is `None` takes the default of the (first) recipe.
#[derive(Clone, Copy, Debug, Default, PartialEq, Eq, Hash)]
pub struct RenderParameters {
    pub site: Option<Site>,
    /// What is being examined at a site that serves two systems: the heart or the lungs between
    /// the scapulae, the heart or the artery at a carotid. Other sites ignore it.
    pub body_system: Option<Category>,
    pub chestpiece: Option<Chestpiece>,
    pub maneuver: Option<Maneuver>,
    /// Beats per minute, at rest. Some maneuvers raise it.
    pub heart_rate: Option<u16>,
    /// Breaths per minute.
    pub respiratory_rate: Option<u16>,
    /// Gives the patient a child's normal breath sounds and higher heart sounds.
    pub is_pediatric: bool,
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
