//! The types of `content/recordings/`.

use std::sync::Arc;

use serde::{Deserialize, Serialize};
use synthesis::Site;
use url::Url;
use utoipa::ToSchema;

/// The directory of the echo loops inside `RECORDINGS_DIRECTORY`.
pub const ECHO_DATASET_ID: &str = "echopedia";

/// The attribution that a publisher's license requires, with both of its links.
#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase", deny_unknown_fields)]
pub struct Credit {
    pub text: String,
    pub source: String,
    #[serde(alias = "source_url")]
    pub source_url: String,
    pub license: String,
    #[serde(alias = "license_url")]
    pub license_url: String,
}

#[derive(Debug, Deserialize)]
#[serde(deny_unknown_fields)]
pub struct Dataset {
    pub base_url: Url,
    pub crossfade_ms: u32,
    pub credit: Credit,
}

#[derive(Debug, Serialize, Deserialize)]
#[serde(deny_unknown_fields)]
pub struct SourceFile {
    pub path: String,
    pub sha256: String,
}

/// The term on which a recording can be graded. Clinicians agree on these, but not on subtypes.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum BroadTerm {
    Normal,
    Murmur,
    Crackles,
    Wheeze,
    Rhonchi,
    CracklesAndWheeze,
}

#[derive(Debug, Serialize, Deserialize)]
#[serde(deny_unknown_fields)]
pub struct ClipManifest {
    /// `None` where the publisher's location is not one of the manikin's sites.
    pub site_id: Option<Site>,
    pub location: String,
    pub start_sec: f64,
    pub end_sec: f64,
    pub audio: SourceFile,
    pub annotations: Option<SourceFile>,
}

#[derive(Debug, Deserialize)]
pub struct RecordingManifest {
    #[serde(rename = "dataset")]
    pub dataset_id: String,
    pub patient: String,
    /// The publisher's labels, verbatim: the evidence for the texts, `broad_term` and `finding_ids`.
    pub publisher_labels: String,
    /// `None` for a recording that cannot be graded fairly.
    pub broad_term: Option<BroadTerm>,
    /// The murmur is labeled holosystolic, so every annotated systole is also a murmur's span.
    #[serde(default)]
    pub holosystolic: bool,
    /// The simulated sounds whose finding the publisher's labels support.
    pub finding_ids: Vec<String>,
    /// One per site. The first is the default.
    pub clips: Vec<ClipManifest>,
}

#[derive(Debug)]
pub struct Recording {
    pub manifest: RecordingManifest,
    pub dataset: Arc<Dataset>,
}

#[derive(Debug, Deserialize)]
#[serde(deny_unknown_fields)]
pub struct EchoLoopManifest {
    pub title: String,
    pub view: String,
    pub sound_ids: Vec<String>,
    pub duration_sec: f64,
    pub url: Url,
    pub file: SourceFile,
    pub credit: Credit,
}

impl ClipManifest {
    pub fn get_duration_sec(&self) -> f64 {
        ((self.end_sec - self.start_sec) * 1000.0).round() / 1000.0
    }
}

impl EchoLoopManifest {
    /// A loop is stored unchanged, so its checksum identifies its content.
    pub fn get_version(&self) -> &str {
        &self.file.sha256
    }

    pub fn build_video_url(&self, loop_id: &str) -> String {
        format!("/echo-loops/{loop_id}/video.mp4?v={}", self.get_version())
    }
}
