use serde::{Deserialize, Serialize};
use strum::{Display, VariantArray};
use utoipa::ToSchema;

use crate::bowel::Bowel;
use crate::bruit::Bruit;
use crate::heart::Heart;
use crate::lungs::Lungs;
use crate::{Chestpiece, Maneuver, RateRange, Site};

pub const DEFAULT_HEART_RATE: u16 = 72;
pub const DEFAULT_RESPIRATORY_RATE: u16 = 14;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema, Display)]
#[serde(rename_all = "snake_case")]
#[strum(serialize_all = "snake_case")]
pub enum Category {
    Cardiac,
    Pulmonary,
    Bowel,
    Bruit,
}

/// How one finding differs from a normal patient.
#[derive(Clone, Debug, Deserialize)]
#[serde(deny_unknown_fields)]
pub struct Recipe {
    pub category: Category,
    /// Where the sound is heard best. The first is the default site.
    pub primary_sites: Vec<Site>,
    #[serde(default)]
    pub radiation_sites: Vec<Site>,
    pub chestpiece: Chestpiece,
    #[serde(default = "get_default_heart_rate")]
    pub heart_rate: u16,
    #[serde(default = "get_default_respiratory_rate")]
    pub respiratory_rate: u16,
    /// The heart rates at which the finding occurs and can be told apart.
    #[serde(default = "get_full_heart_rate_range")]
    pub heart_rate_range: RateRange,
    #[serde(default = "get_full_respiratory_rate_range")]
    pub respiratory_rate_range: RateRange,
    #[serde(default)]
    pub(crate) is_pediatric: bool,
    #[serde(default)]
    pub(crate) heart: Heart,
    #[serde(default)]
    pub(crate) lungs: Lungs,
    pub(crate) bowel: Option<Bowel>,
    pub(crate) bruit: Option<Bruit>,
}

impl Recipe {
    /// Returns the maneuvers that change this sound.
    pub fn list_maneuvers(&self) -> Vec<Maneuver> {
        let maneuvers = Maneuver::VARIANTS.iter().copied();
        maneuvers
            .filter(|&maneuver| self.heart.responds_to(maneuver))
            .collect()
    }

    /// Returns the primary sites followed by the radiation sites.
    pub fn list_sites(&self) -> Vec<Site> {
        [self.primary_sites.as_slice(), &self.radiation_sites].concat()
    }
}

fn get_default_heart_rate() -> u16 {
    DEFAULT_HEART_RATE
}

fn get_default_respiratory_rate() -> u16 {
    DEFAULT_RESPIRATORY_RATE
}

fn get_full_heart_rate_range() -> RateRange {
    RateRange::HEART
}

fn get_full_respiratory_rate_range() -> RateRange {
    RateRange::RESPIRATORY
}
