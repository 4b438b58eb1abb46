//! A sound of the catalog, as the content files describe it.

use std::path::{Path, PathBuf};

use serde::{Deserialize, Serialize};
use synthesis::{Category, Recipe, Site};
use utoipa::ToSchema;

use crate::recordings::Recording;

#[derive(Debug)]
pub struct CatalogSound {
    pub id: String,
    /// Changes whenever the sound's audio does. Part of its URLs.
    pub version: String,
    pub entry: SoundEntry,
    pub origin: SoundOrigin,
}

#[derive(Debug)]
pub enum SoundOrigin {
    Simulated(Box<Simulation>),
    Real(Recording),
}

#[derive(Debug)]
pub struct Simulation {
    pub recipe: Recipe,
    pub level: SoundLevel,
    pub placement_eligible: bool,
    pub echo_video_id: Option<String>,
    /// With the default parameters.
    pub duration_sec: f64,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum SoundSource {
    Simulated,
    Real,
}

/// The keys that simulated sounds and recordings share.
#[derive(Debug, Deserialize)]
pub struct SoundEntry {
    pub title: String,
    pub category: Category,
    pub group: String,
    pub position: u32,
    pub premium: bool,
    pub listen_for: String,
    pub synonyms: Vec<String>,
    pub confused_with: Vec<String>,
    pub anatomy: Anatomy,
    pub description: SoundDetails,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum SoundLevel {
    Core,
    Advanced,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "kebab-case")]
pub enum Diagram {
    HeartSection,
    Airways,
    Bowel,
    ArteryStenosis,
}

/// A diagram with some of its structures highlighted.
#[derive(Clone, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, garde::Validate)]
#[serde(rename_all = "camelCase", deny_unknown_fields)]
pub struct Anatomy {
    #[garde(skip)]
    pub diagram: Diagram,
    #[serde(alias = "structure_ids")]
    #[garde(length(max = 40), inner(length(max = 100)))]
    pub structure_ids: Vec<String>,
    #[garde(length(chars, max = 500))]
    pub caption: String,
}

#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
#[serde(deny_unknown_fields)]
pub struct SoundDetails {
    /// What you hear.
    pub character: String,
    pub mechanism: String,
    pub significance: String,
    /// How to tell it from its look-alikes.
    pub differentiation: String,
}

impl Diagram {
    pub fn get_path(self, content_directory: &Path) -> PathBuf {
        content_directory.join(format!("diagrams/{}.svg", self.get_id()))
    }

    pub fn get_id(self) -> &'static str {
        match self {
            Self::HeartSection => "heart-section",
            Self::Airways => "airways",
            Self::Bowel => "bowel",
            Self::ArteryStenosis => "artery-stenosis",
        }
    }
}

impl CatalogSound {
    pub fn get_source(&self) -> SoundSource {
        match self.origin {
            SoundOrigin::Simulated(_) => SoundSource::Simulated,
            SoundOrigin::Real(_) => SoundSource::Real,
        }
    }

    /// Returns the duration of the default clip.
    pub fn get_duration_sec(&self) -> f64 {
        match &self.origin {
            SoundOrigin::Simulated(simulation) => simulation.duration_sec,
            SoundOrigin::Real(recording) => recording.manifest.clips[0].get_duration_sec(),
        }
    }

    pub fn get_simulation(&self) -> Option<&Simulation> {
        match &self.origin {
            SoundOrigin::Simulated(simulation) => Some(simulation),
            SoundOrigin::Real(_) => None,
        }
    }

    pub fn get_recording(&self) -> Option<&Recording> {
        match &self.origin {
            SoundOrigin::Simulated(_) => None,
            SoundOrigin::Real(recording) => Some(recording),
        }
    }

    /// Returns where a simulated sound is loudest, or where a recording was made.
    pub fn list_sites(&self) -> Vec<Site> {
        match &self.origin {
            SoundOrigin::Simulated(simulation) => simulation.recipe.primary_sites.clone(),
            SoundOrigin::Real(recording) => recording
                .manifest
                .clips
                .iter()
                .filter_map(|clip| clip.site_id)
                .collect(),
        }
    }
}
