//! The body of `GET /sounds`, which is the same for every user and changes only with an import.

use std::collections::HashSet;
use std::io::Write;
use std::sync::Arc;

use axum::http::header::{ACCEPT_ENCODING, CONTENT_ENCODING, CONTENT_TYPE, VARY};
use axum::http::{HeaderMap, StatusCode};
use axum::response::Response;
use bytes::Bytes;
use flate2::Compression;
use flate2::write::GzEncoder;
use sqlx::PgPool;
use tokio::sync::Mutex;

use super::catalog::Catalog;
use super::responses::{EchoLoop, Sound};
use super::sound::CatalogSound;
use crate::error::ApiResult;
use crate::http::etag::{IfNoneMatch, attach_etag, compute_etag};
use crate::recordings::queries::{count_imported_versions, list_imported_versions};

#[derive(Default)]
pub struct SoundListing {
    cached_body: Mutex<Option<Arc<ListingBody>>>,
}

pub(super) struct ListingBody {
    import_count: usize,
    etag: String,
    json: Bytes,
    gzipped_json: Bytes,
}

impl SoundListing {
    /// Imports only add rows, so their count tells whether the cached body is current.
    pub(super) async fn load_body(
        &self,
        pool: &PgPool,
        catalog: &Arc<Catalog>,
    ) -> ApiResult<Arc<ListingBody>> {
        let import_count = count_imported_versions(pool).await?;
        let mut cached_body = self.cached_body.lock().await;
        if let Some(body) = cached_body
            .as_ref()
            .filter(|body| body.import_count == import_count)
        {
            return Ok(body.clone());
        }
        let imported_versions = list_imported_versions(pool).await?;
        let catalog = catalog.clone();
        let task = tokio::task::spawn_blocking(move || build_body(&catalog, &imported_versions));
        let body = task.await.map_err(anyhow::Error::from)??;
        Ok(cached_body.insert(Arc::new(body)).clone())
    }
}

impl ListingBody {
    pub(super) fn to_response(&self, if_none_match: &IfNoneMatch, headers: &HeaderMap) -> Response {
        let etag = self.etag.clone();
        let json_headers = [
            (CONTENT_TYPE, "application/json"),
            (VARY, "accept-encoding"),
        ];
        if if_none_match.matches(&etag) {
            attach_etag(etag, StatusCode::NOT_MODIFIED)
        } else if accepts_gzip(headers) {
            let encoding = [(CONTENT_ENCODING, "gzip")];
            attach_etag(etag, (json_headers, encoding, self.gzipped_json.clone()))
        } else {
            attach_etag(etag, (json_headers, self.json.clone()))
        }
    }
}

/// A header with weights, such as `gzip;q=0.5`, is left to the compression layer.
fn accepts_gzip(headers: &HeaderMap) -> bool {
    let header = headers
        .get(ACCEPT_ENCODING)
        .and_then(|value| value.to_str().ok());
    header.is_some_and(|encodings| {
        encodings
            .split(',')
            .any(|encoding| encoding.trim() == "gzip")
    })
}

fn build_body(
    catalog: &Catalog,
    imported_versions: &HashSet<String>,
) -> anyhow::Result<ListingBody> {
    let to_response = |sound| Sound::new(sound, list_echo_loops(catalog, imported_versions, sound));
    let sounds = catalog.list_playable_sounds(imported_versions);
    let json = serde_json::to_vec(&sounds.into_iter().map(to_response).collect::<Vec<_>>())?;
    let mut encoder = GzEncoder::new(Vec::new(), Compression::default());
    encoder.write_all(&json)?;
    Ok(ListingBody {
        import_count: imported_versions.len(),
        etag: compute_etag(&json),
        gzipped_json: encoder.finish()?.into(),
        json: json.into(),
    })
}

fn list_echo_loops(
    catalog: &Catalog,
    imported_versions: &HashSet<String>,
    sound: &CatalogSound,
) -> Vec<EchoLoop> {
    catalog
        .echo_loops
        .iter()
        .filter(|(_, manifest)| manifest.sound_ids.contains(&sound.id))
        .filter(|(_, manifest)| imported_versions.contains(manifest.get_version()))
        .map(|(id, manifest)| EchoLoop::new(id, manifest))
        .collect()
}
