//! Loads the sounds, recipes, recording manifests and sites from the content directory.

use std::collections::{BTreeMap, HashMap, HashSet};
use std::fs;
use std::path::Path;
use std::sync::Arc;

use anyhow::{Context, Result, ensure};
use serde::Deserialize;
use sha2::{Digest, Sha256};
use synthesis::{RENDERER_VERSION, Recipe, RenderParameters, build_schedule};

use super::sites::{AuscultationSite, load_sites};
use super::sound::{CatalogSound, Simulation, SoundEntry, SoundLevel, SoundOrigin};
use crate::content::{read_toml, read_toml_directory};
use crate::recordings::{
    Dataset, EchoLoopManifest, IMPORTER_VERSION, Recording, RecordingManifest,
};

const VERSION_BYTE_COUNT: usize = 6;

/// Everything that the content files say about sounds. It includes the recordings that have not
/// been imported; the `sounds` table holds only the sounds that can be played.
#[derive(Debug)]
pub struct Catalog {
    pub sounds: BTreeMap<String, CatalogSound>,
    pub sites: Vec<AuscultationSite>,
    pub echo_loops: BTreeMap<String, EchoLoopManifest>,
    /// Sets of sound IDs that cannot be told apart from audio alone.
    pub exclusion_groups: Vec<Vec<String>>,
}

#[derive(Deserialize)]
#[serde(deny_unknown_fields)]
struct SimulatedSoundFile {
    #[serde(flatten)]
    entry: SoundEntry,
    level: SoundLevel,
    placement_eligible: bool,
    echo_video_id: Option<String>,
}

#[derive(Deserialize)]
#[serde(deny_unknown_fields)]
struct RecordingFile {
    #[serde(flatten)]
    entry: SoundEntry,
    #[serde(flatten)]
    manifest: RecordingManifest,
}

#[derive(Deserialize)]
struct ExclusionGroupsFile {
    groups: Vec<Vec<String>>,
}

impl Catalog {
    pub fn load(content_directory: &Path) -> Result<Self> {
        let recordings_directory = content_directory.join("recordings");
        let mut sounds = BTreeMap::new();
        let simulated_sounds = load_simulated_sounds(content_directory)?;
        for sound in simulated_sounds
            .into_iter()
            .chain(load_recordings(&recordings_directory)?)
        {
            ensure!(
                !sounds.contains_key(&sound.id),
                "duplicate sound ID {}",
                sound.id
            );
            sounds.insert(sound.id.clone(), sound);
        }
        let exclusions: ExclusionGroupsFile =
            read_toml(&content_directory.join("exclusion_groups.toml"))?;
        Ok(Self {
            sounds,
            sites: load_sites(content_directory)?,
            echo_loops: read_toml(&recordings_directory.join("echo_loops.toml"))?,
            exclusion_groups: exclusions.groups,
        })
    }

    pub fn get_sound(&self, sound_id: &str) -> Option<&CatalogSound> {
        self.sounds.get(sound_id)
    }

    /// Returns the simulated sounds and the imported recordings in the Library's order: by group,
    /// with each group's recordings after its simulated sounds.
    pub fn list_playable_sounds(&self, imported_versions: &HashSet<String>) -> Vec<&CatalogSound> {
        let mut sounds: Vec<&CatalogSound> = self.sounds.values().collect();
        sounds.retain(|sound| {
            sound.get_recording().is_none() || imported_versions.contains(&sound.version)
        });
        sounds.sort_by_key(|sound| (sound.get_recording().is_some(), sound.entry.position));

        let mut group_indexes = HashMap::new();
        for (index, sound) in sounds.iter().enumerate() {
            group_indexes
                .entry((sound.entry.category, &sound.entry.group))
                .or_insert(index);
        }
        sounds.sort_by_key(|sound| group_indexes[&(sound.entry.category, &sound.entry.group)]);
        sounds
    }

    /// Whether one sound would be an unfair distractor for the other in an audio-only question.
    pub fn share_exclusion_group(&self, first_id: &str, second_id: &str) -> bool {
        self.exclusion_groups.iter().any(|group| {
            group.iter().any(|id| id == first_id) && group.iter().any(|id| id == second_id)
        })
    }
}

fn load_simulated_sounds(content_directory: &Path) -> Result<Vec<CatalogSound>> {
    let load_sound = |(id, file): (String, SimulatedSoundFile)| {
        let recipe_path = content_directory.join(format!("recipes/{id}.toml"));
        let recipe: Recipe = read_toml(&recipe_path)?;
        let schedule = build_schedule(&recipe, &RenderParameters::default())
            .with_context(|| format!("recipe {id} rejects its own defaults"))?;
        Ok(CatalogSound {
            id,
            version: compute_version(RENDERER_VERSION, &fs::read(recipe_path)?),
            entry: file.entry,
            origin: SoundOrigin::Simulated(Box::new(Simulation {
                recipe,
                level: file.level,
                placement_eligible: file.placement_eligible,
                echo_video_id: file.echo_video_id,
                duration_sec: schedule.duration_s.into(),
            })),
        })
    };
    read_toml_directory(&content_directory.join("sounds"))?
        .into_iter()
        .map(load_sound)
        .collect()
}

fn load_recordings(directory: &Path) -> Result<Vec<CatalogSound>> {
    let datasets: BTreeMap<String, Arc<Dataset>> = read_toml(&directory.join("datasets.toml"))?;
    let load_sound = |(id, RecordingFile { entry, manifest }): (String, RecordingFile)| {
        let dataset = datasets
            .get(&manifest.dataset_id)
            .cloned()
            .with_context(|| {
                format!(
                    "recording {id} names the unknown dataset {}",
                    manifest.dataset_id
                )
            })?;
        ensure!(!manifest.clips.is_empty(), "recording {id} has no clips");
        let audio_inputs = serde_json::to_vec(&(
            &id,
            &manifest.clips,
            manifest.holosystolic,
            dataset.crossfade_ms,
        ))?;
        Ok(CatalogSound {
            id,
            version: compute_version(IMPORTER_VERSION, &audio_inputs),
            entry,
            origin: SoundOrigin::Real(Recording { manifest, dataset }),
        })
    };
    read_toml_directory(&directory.join("sounds"))?
        .into_iter()
        .map(load_sound)
        .collect()
}

fn compute_version(code_version: u32, inputs: &[u8]) -> String {
    let digest = Sha256::new()
        .chain_update(code_version.to_be_bytes())
        .chain_update(inputs);
    hex::encode(&digest.finalize()[..VERSION_BYTE_COUNT])
}
