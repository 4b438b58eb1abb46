//! The patient of a case study.

use serde::{Deserialize, Serialize};
use synthesis::RenderParameters;
use utoipa::ToSchema;

use crate::sounds::{ManikinSex, PatientFinding};

#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase", deny_unknown_fields)]
pub struct Patient {
    /// With its unit, such as "7 weeks".
    pub age: String,
    pub sex: ManikinSex,
    pub pediatric: bool,
    /// The history in one line.
    pub presentation: String,
    pub history: String,
    pub vitals: Vitals,
    pub findings: Vec<PatientFinding>,
    pub diagnosis: String,
    pub debrief: String,
    #[serde(alias = "teaching_point")]
    pub teaching_point: String,
    #[serde(alias = "video_id")]
    pub video_id: String,
    #[serde(alias = "echo_video_id")]
    #[schema(required)]
    pub echo_video_id: Option<String>,
}

#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase", deny_unknown_fields)]
pub struct Vitals {
    #[serde(alias = "heart_rate")]
    pub heart_rate: u16,
    pub irregular: bool,
    /// In mmHg.
    pub systolic: u16,
    /// In mmHg.
    pub diastolic: u16,
    #[serde(alias = "resp_rate")]
    pub resp_rate: u16,
    /// In percent, on room air.
    #[serde(alias = "oxygen_saturation")]
    pub oxygen_saturation: u16,
    /// In degrees Celsius.
    pub temperature: f64,
}

impl Patient {
    pub fn to_render_parameters(&self) -> RenderParameters {
        RenderParameters {
            heart_rate: Some(self.vitals.heart_rate),
            respiratory_rate: Some(self.vitals.resp_rate),
            is_pediatric: self.pediatric,
            ..RenderParameters::default()
        }
    }
}
