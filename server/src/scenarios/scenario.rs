//! A scenario and its limits.

use std::collections::HashSet;

use garde::Validate;
use serde::{Deserialize, Serialize};
use sqlx::types::Json;
use synthesis::Site;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};
use crate::http::validation::deserialize_trimmed;
use crate::sounds::{Catalog, CatalogSound};

#[derive(Clone, Copy, Debug, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "simulator_model", rename_all = "snake_case")]
pub enum SimulatorModel {
    AdultBasic,
    AdultPlus,
    AdultPat,
    PediatricPat,
}

#[derive(Debug, Serialize, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SiteSetting {
    #[garde(skip)]
    #[schema(value_type = String)]
    site_id: Site,
    #[garde(length(min = 1, max = 100))]
    sound_id: String,
    #[garde(range(min = 0, max = 10))]
    volume: i32,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Scenario {
    pub id: Uuid,
    pub owner_id: Uuid,
    pub name: String,
    pub model: SimulatorModel,
    #[schema(value_type = Vec<SiteSetting>)]
    pub settings: Json<Vec<SiteSetting>>,
    pub heart_rate: i32,
    pub resp_rate: i32,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ScenarioRequest {
    #[serde(deserialize_with = "deserialize_trimmed")]
    #[garde(length(chars, min = 1, max = 100))]
    pub name: String,
    #[garde(skip)]
    pub model: SimulatorModel,
    /// At most one for each site. A site that is not listed is silent.
    #[garde(dive)]
    pub settings: Vec<SiteSetting>,
    #[garde(range(min = 30, max = 200))]
    pub heart_rate: i32,
    #[garde(range(min = 6, max = 60))]
    pub resp_rate: i32,
}

impl ScenarioRequest {
    /// Requires distinct sites, and simulated sounds: a recording cannot follow the scenario's rates.
    pub fn validate_settings(&self, catalog: &Catalog) -> ApiResult<()> {
        let mut seen_sites = HashSet::new();
        for (index, setting) in self.settings.iter().enumerate() {
            if !seen_sites.insert(setting.site_id) {
                return Err(ApiError::invalid_field(
                    format!("settings[{index}].siteId"),
                    "This site already has a sound.",
                ));
            }
            let sound = catalog.get_sound(&setting.sound_id);
            if sound.and_then(CatalogSound::get_simulation).is_none() {
                return Err(ApiError::invalid_field(
                    format!("settings[{index}].soundId"),
                    "Choose a simulated sound from the Library.",
                ));
            }
        }
        Ok(())
    }
}
