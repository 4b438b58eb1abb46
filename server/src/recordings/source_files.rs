//! Fetches the publishers' files and verifies their checksums.

use std::io::ErrorKind;
use std::path::PathBuf;
use std::time::Duration;

use anyhow::{Context, Result, ensure};
use sha2::{Digest, Sha256};
use url::Url;

use super::manifest::SourceFile;

const CONNECT_TIMEOUT: Duration = Duration::from_secs(10);
const DOWNLOAD_TIMEOUT: Duration = Duration::from_secs(120);

pub struct SourceFiles {
    recordings_directory: Option<PathBuf>,
    client: reqwest::Client,
}

impl SourceFiles {
    pub fn new(recordings_directory: Option<PathBuf>) -> Result<Self> {
        let client = reqwest::Client::builder()
            .user_agent(concat!("bellside-server/", env!("CARGO_PKG_VERSION")))
            .connect_timeout(CONNECT_TIMEOUT)
            .timeout(DOWNLOAD_TIMEOUT)
            .build()?;
        Ok(Self {
            recordings_directory,
            client,
        })
    }

    /// Reads `<recordings_directory>/<dataset_id>/<file.path>`, or downloads `url` if it is absent.
    pub async fn fetch_verified(
        &self,
        dataset_id: &str,
        file: &SourceFile,
        url: &Url,
    ) -> Result<Vec<u8>> {
        let path = format!("{dataset_id}/{}", file.path);
        let local_bytes = self.read_local(&path).await;
        let bytes = match local_bytes.with_context(|| format!("{path} is unreadable"))? {
            Some(bytes) => bytes,
            None => self
                .download(url)
                .await
                .with_context(|| format!("{path} is missing"))?,
        };
        let sha256 = hex::encode(Sha256::digest(&bytes));
        ensure!(
            sha256 == file.sha256,
            "{path} fails its checksum: expected SHA-256 {}, found {sha256}",
            file.sha256
        );
        Ok(bytes)
    }

    async fn read_local(&self, path: &str) -> std::io::Result<Option<Vec<u8>>> {
        let Some(directory) = &self.recordings_directory else {
            return Ok(None);
        };
        match tokio::fs::read(directory.join(path)).await {
            Err(error) if error.kind() == ErrorKind::NotFound => Ok(None),
            result => result.map(Some),
        }
    }

    async fn download(&self, url: &Url) -> reqwest::Result<Vec<u8>> {
        let response = self
            .client
            .get(url.clone())
            .send()
            .await?
            .error_for_status()?;
        Ok(response.bytes().await?.into())
    }
}
