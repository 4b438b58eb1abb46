//! The manikin's auscultation sites: the artwork's coordinates, joined with their landmarks.

use std::collections::HashMap;
use std::fs;
use std::path::Path;

use anyhow::{Context, Result};
use serde::{Deserialize, Serialize};
use synthesis::{Category, Site};
use utoipa::ToSchema;

use crate::content::read_toml;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum ManikinSex {
    Male,
    Female,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ManikinView {
    Anterior,
    Posterior,
}

#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AuscultationSite {
    /// Unique within one `manikinSex`; both manikins have the same IDs.
    #[serde(alias = "key")]
    #[schema(value_type = String)]
    pub id: Site,
    pub name: String,
    pub manikin_sex: ManikinSex,
    pub view: ManikinView,
    /// From 0 at the image's left edge to 1 at its right edge.
    pub x: f64,
    /// From 0 at the image's top edge to 1 at its bottom edge.
    pub y: f64,
    /// A fraction of the image's width.
    pub radius: f64,
    pub categories: Vec<Category>,
    #[serde(default)]
    #[schema(required)]
    pub short_name: String,
    /// How to find the site on a patient.
    #[serde(default)]
    #[schema(required)]
    pub landmark: String,
}

#[derive(Deserialize)]
#[serde(deny_unknown_fields)]
struct SiteLandmark {
    short_name: String,
    landmark: String,
}

pub fn load_sites(content_directory: &Path) -> Result<Vec<AuscultationSite>> {
    let landmarks: HashMap<Site, SiteLandmark> =
        read_toml(&content_directory.join("site_landmarks.toml"))?;
    let json = fs::read(content_directory.join("sites.json")).context("cannot read sites.json")?;
    let mut sites: Vec<AuscultationSite> =
        serde_json::from_slice(&json).context("cannot parse sites.json")?;
    for site in &mut sites {
        let landmark = landmarks
            .get(&site.id)
            .with_context(|| format!("site_landmarks.toml has no table for site {}", site.id))?;
        site.short_name.clone_from(&landmark.short_name);
        site.landmark.clone_from(&landmark.landmark);
    }
    Ok(sites)
}
