//! Renders simulated clips and reads imported ones, behind one bounded cache.

use std::io::ErrorKind;
use std::num::NonZero;
use std::sync::Arc;
use std::thread::available_parallelism;

use moka::future::Cache;
use serde::{Deserialize, Serialize};
use synthesis::{
    Clip, Finding, RenderParameters, Site, build_patient_schedule, render_patient, render_sound,
};
use thiserror::Error;
use tokio::sync::Semaphore;

use super::catalog::Catalog;
use super::clip_reference::{ClipReference, InvalidClip};
use super::encoded_clip::EncodedClip;
use super::sound::SoundOrigin;
use crate::error::{ApiError, ApiResult};
use crate::recordings::RecordingStorage;

/// About 1,000 clips of 15 s.
const CACHE_CAPACITY_BYTES: u64 = 256 * 1024 * 1024;

/// A simulated sound and the sites where one patient has it.
#[derive(Clone, Debug, PartialEq, Eq, Hash, Serialize, Deserialize, utoipa::ToSchema)]
#[serde(rename_all = "camelCase", deny_unknown_fields)]
pub struct PatientFinding {
    #[serde(alias = "sound_id")]
    pub sound_id: String,
    #[serde(alias = "site_ids")]
    #[schema(value_type = Vec<String>)]
    pub site_ids: Vec<Site>,
}

/// Unlike `ApiError`, it can be cloned for each request that waited on the same load.
#[derive(Clone, Debug, Error)]
enum ClipError {
    #[error(transparent)]
    Invalid(#[from] InvalidClip),
    #[error("recording has not been imported")]
    NotImported,
    #[error("cannot load clip: {0}")]
    Internal(String),
}

impl From<Arc<ClipError>> for ApiError {
    fn from(error: Arc<ClipError>) -> Self {
        match Arc::unwrap_or_clone(error) {
            ClipError::Invalid(error) => error.into(),
            ClipError::NotImported => Self::NotFound,
            error @ ClipError::Internal(_) => Self::Internal(error.into()),
        }
    }
}

#[derive(Clone, PartialEq, Eq, Hash)]
enum CacheKey {
    Sound(ClipReference),
    Patient(Vec<PatientFinding>, RenderParameters),
}

/// Concurrent requests for one clip share a single render. It checks no entitlement: callers do.
pub struct ClipStore {
    catalog: Arc<Catalog>,
    storage: RecordingStorage,
    cache: Cache<CacheKey, EncodedClip>,
    render_permits: Arc<Semaphore>,
}

impl ClipStore {
    pub fn new(catalog: Arc<Catalog>, storage: RecordingStorage) -> Self {
        let cache = Cache::builder()
            .max_capacity(CACHE_CAPACITY_BYTES)
            .weigher(|_, clip: &EncodedClip| (clip.wav.len() + clip.waveform_json.len()) as u32)
            .build();
        let core_count = available_parallelism().map_or(1, NonZero::get);
        Self {
            catalog,
            storage,
            cache,
            render_permits: Arc::new(Semaphore::new(core_count)),
        }
    }

    /// Accepts any seed, `ASSESSMENT_SEEDS` included. Pass a reference from a request through
    /// `Catalog::validate_clip` first.
    pub async fn load_clip(&self, reference: &ClipReference) -> ApiResult<EncodedClip> {
        let sound = self.catalog.require_sound(&reference.sound_id)?;
        let load = async {
            match &sound.origin {
                SoundOrigin::Simulated(simulation) => {
                    let recipe = simulation.recipe.clone();
                    let parameters = reference.to_render_parameters();
                    self.run_render(move || Ok(render_sound(&recipe, &parameters)?))
                        .await
                }
                SoundOrigin::Real(recording) => {
                    let clip_index = reference.find_clip_index(recording)?;
                    let result = self.storage.read_clip(sound, clip_index).await;
                    result.map_err(|error| match error.kind() {
                        ErrorKind::NotFound => ClipError::NotImported,
                        _ => ClipError::Internal(error.to_string()),
                    })
                }
            }
        };
        let key = CacheKey::Sound(reference.clone());
        Ok(self.cache.try_get_with(key, load).await?)
    }

    /// Renders a whole patient at `parameters.site`, with normal sounds where there is no finding.
    pub async fn load_patient_clip(
        &self,
        findings: &[PatientFinding],
        parameters: RenderParameters,
    ) -> ApiResult<EncodedClip> {
        let key = CacheKey::Patient(findings.to_vec(), parameters);
        let (catalog, findings) = (self.catalog.clone(), findings.to_vec());
        let render = self.run_render(move || {
            Ok(render_patient(
                &catalog.resolve_findings(&findings)?,
                &parameters,
            )?)
        });
        Ok(self.cache.try_get_with(key, render).await?)
    }

    async fn run_render(
        &self,
        render: impl FnOnce() -> Result<Clip, InvalidClip> + Send + 'static,
    ) -> Result<EncodedClip, ClipError> {
        let permit = self.render_permits.clone().acquire_owned().await;
        let task = tokio::task::spawn_blocking(move || {
            // Held by the task, because a render goes on after its client disconnects.
            let _permit = permit;
            render().map(EncodedClip::encode)
        });
        Ok(task
            .await
            .map_err(|error| ClipError::Internal(error.to_string()))??)
    }
}

impl Catalog {
    /// Checks that `ClipStore::load_patient_clip` can render `findings` with `parameters`.
    pub fn validate_patient(
        &self,
        findings: &[PatientFinding],
        parameters: &RenderParameters,
    ) -> Result<(), InvalidClip> {
        build_patient_schedule(&self.resolve_findings(findings)?, parameters)?;
        Ok(())
    }

    fn resolve_findings<'a>(
        &'a self,
        findings: &'a [PatientFinding],
    ) -> Result<Vec<Finding<'a>>, InvalidClip> {
        let resolve = |finding: &'a PatientFinding| {
            let simulation = self
                .require_sound(&finding.sound_id)?
                .get_simulation()
                .ok_or_else(|| InvalidClip::new("soundId", "Choose a simulated sound."))?;
            Ok(Finding {
                recipe: &simulation.recipe,
                sites: &finding.site_ids,
            })
        };
        findings.iter().map(resolve).collect()
    }
}
