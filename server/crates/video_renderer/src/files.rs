//! Locates and reads the project's content files.

use std::path::{Path, PathBuf};

use anyhow::{Context, Result};
use serde::de::DeserializeOwned;
use synthesis::Recipe;

pub fn get_scripts_directory() -> PathBuf {
    Path::new(env!("CARGO_MANIFEST_DIR")).join("scripts")
}

pub fn get_project_directory() -> PathBuf {
    Path::new(env!("CARGO_MANIFEST_DIR")).join("../../..")
}

pub fn get_content_directory() -> PathBuf {
    get_project_directory().join("server/content")
}

pub fn read_text(path: &Path) -> Result<String> {
    std::fs::read_to_string(path).with_context(|| format!("cannot read {}", path.display()))
}

pub fn read_toml<T: DeserializeOwned>(path: &Path) -> Result<T> {
    toml::from_str(&read_text(path)?).with_context(|| format!("cannot parse {}", path.display()))
}

pub fn read_recipe(sound_id: &str) -> Result<Recipe> {
    read_toml(&get_content_directory().join(format!("recipes/{sound_id}.toml")))
}

/// The sorted names, without extension, of the files in `directory`.
pub fn list_file_stems(directory: &Path) -> Result<Vec<String>> {
    let mut stems = Vec::new();
    for entry in std::fs::read_dir(directory)
        .with_context(|| format!("cannot list {}", directory.display()))?
    {
        stems.extend(
            entry?
                .path()
                .file_stem()
                .map(|stem| stem.to_string_lossy().into_owned()),
        );
    }
    stems.sort();
    Ok(stems)
}
