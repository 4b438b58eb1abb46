use serde::{Deserialize, Serialize};
use strum::{Display, VariantArray};
use utoipa::ToSchema;

use crate::{Chestpiece, Maneuver, RateRange, Site};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema, Display)]
#[serde(rename_all = "snake_case")]
#[strum(serialize_all = "snake_case")]
pub enum Category {
    Cardiac,
    Pulmonary,
    Bowel,
    Bruit,
}

#[derive(Clone, Debug, Deserialize)]
pub struct Recipe {
    pub category: Category,
    pub primary_sites: Vec<Site>,
    #[serde(default)]
    pub radiation_sites: Vec<Site>,
    pub chestpiece: Chestpiece,
    pub heart_rate: u16,
    pub respiratory_rate: u16,
    #[serde(default = "get_full_heart_rate_range")]
    pub heart_rate_range: RateRange,
    #[serde(default = "get_full_respiratory_rate_range")]
    pub respiratory_rate_range: RateRange,
}

impl Recipe {
    /// Returns the maneuvers that change this sound audibly.
    pub fn list_maneuvers(&self) -> Vec<Maneuver> {
        match self.category {
            Category::Cardiac => Maneuver::VARIANTS.to_vec(),
            _ => Vec::new(),
        }
    }
}

fn get_full_heart_rate_range() -> RateRange {
    RateRange::HEART
}
fn get_full_respiratory_rate_range() -> RateRange {
    RateRange::RESPIRATORY
}
