//! The inputs of a case video: the case study's own file and its script in `scripts/cases/`.

use std::collections::HashMap;

use anyhow::Result;
use serde::Deserialize;
use synthesis::{Category, Chestpiece, Maneuver, Site};

use crate::files::{get_content_directory, get_scripts_directory, read_text, read_toml};

#[derive(Deserialize)]
pub struct CaseStudy {
    pub title: String,
    pub position: u32,
    pub patient: Patient,
}

#[derive(Deserialize)]
pub struct Patient {
    pub sex: String,
    pub pediatric: bool,
    pub presentation: String,
    pub vitals: Vitals,
    pub findings: Vec<CaseFinding>,
    pub diagnosis: String,
    pub teaching_point: String,
}

#[derive(Deserialize)]
pub struct Vitals {
    pub heart_rate: u16,
    pub irregular: bool,
    pub systolic: u16,
    pub diastolic: u16,
    pub resp_rate: u16,
    pub oxygen_saturation: u16,
    pub temperature: f32,
}

#[derive(Clone, Deserialize)]
pub struct CaseFinding {
    pub sound_id: String,
    pub site_ids: Vec<Site>,
}

#[derive(Deserialize)]
#[serde(deny_unknown_fields)]
pub struct CaseScript {
    pub stops: Vec<StopScript>,
}

/// One position of the stethoscope.
#[derive(Deserialize)]
#[serde(deny_unknown_fields)]
pub struct StopScript {
    pub site: Site,
    pub caption: String,
    /// Default: the diaphragm.
    pub chestpiece: Option<Chestpiece>,
    pub maneuver: Option<Maneuver>,
    /// Replaces the case's findings, for a sign that appears later.
    pub sound_id: Option<String>,
    /// Picks another stretch of random events, such as bowel sounds.
    #[serde(default)]
    pub seed: u64,
}

#[derive(Clone, Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct ManikinSite {
    pub key: Site,
    pub manikin_sex: String,
    pub view: String,
    pub x: f32,
    pub y: f32,
    pub categories: Vec<Category>,
}

#[derive(Deserialize)]
pub struct SiteLandmark {
    pub short_name: String,
}

pub struct CaseInputs {
    pub study: CaseStudy,
    pub script: CaseScript,
    /// The sites on the patient's manikin.
    pub sites: HashMap<Site, ManikinSite>,
    pub landmarks: HashMap<Site, SiteLandmark>,
}

impl CaseInputs {
    pub fn load(case_id: &str) -> Result<Self> {
        let content_directory = get_content_directory();
        let study: CaseStudy =
            read_toml(&content_directory.join(format!("lessons/cases/{case_id}.toml")))?;
        let sites: Vec<ManikinSite> =
            serde_json::from_str(&read_text(&content_directory.join("sites.json"))?)?;
        Ok(Self {
            script: read_toml(&get_scripts_directory().join(format!("cases/case-{case_id}.toml")))?,
            sites: sites
                .into_iter()
                .filter(|site| site.manikin_sex == study.patient.get_manikin_sex())
                .map(|site| (site.key, site))
                .collect(),
            landmarks: read_toml(&content_directory.join("site_landmarks.toml"))?,
            study,
        })
    }
}

impl Patient {
    /// A child of either sex is shown on the male manikin, whose chest is flat.
    pub fn get_manikin_sex(&self) -> &str {
        if self.pediatric { "male" } else { &self.sex }
    }
}
