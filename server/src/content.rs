//! Reads the TOML files of the content directory.

use std::collections::BTreeMap;
use std::fs;
use std::path::Path;

use anyhow::{Context, Result};
use serde::de::DeserializeOwned;

pub fn read_toml<T: DeserializeOwned>(path: &Path) -> Result<T> {
    let text =
        fs::read_to_string(path).with_context(|| format!("cannot read {}", path.display()))?;
    toml::from_str(&text).with_context(|| format!("cannot parse {}", path.display()))
}

/// Returns each `.toml` file of `directory` by its ID, which is its name without the extension.
pub fn read_toml_directory<T: DeserializeOwned>(directory: &Path) -> Result<BTreeMap<String, T>> {
    let entries =
        fs::read_dir(directory).with_context(|| format!("cannot read {}", directory.display()))?;
    let mut files = BTreeMap::new();
    for entry in entries {
        let entry = entry?;
        if let Some(id) = entry.file_name().to_string_lossy().strip_suffix(".toml") {
            files.insert(id.to_owned(), read_toml(&entry.path())?);
        }
    }
    Ok(files)
}
