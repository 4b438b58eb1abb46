//! Conditional responses.

use std::convert::Infallible;

use anyhow::Context;
use axum::extract::FromRequestParts;
use axum::http::request::Parts;
use axum::http::{HeaderValue, StatusCode, header};
use axum::response::{IntoResponse, Response};
use serde::Serialize;
use sha2::{Digest, Sha256};

use crate::error::ApiResult;

const ETAG_HASH_BYTES: usize = 12;

/// The request's `If-None-Match` header.
pub struct IfNoneMatch(Option<HeaderValue>);

impl<S: Sync> FromRequestParts<S> for IfNoneMatch {
    type Rejection = Infallible;

    async fn from_request_parts(parts: &mut Parts, _: &S) -> Result<Self, Infallible> {
        Ok(Self(parts.headers.get(header::IF_NONE_MATCH).cloned()))
    }
}

impl IfNoneMatch {
    pub fn matches(&self, etag: &str) -> bool {
        let header = self.0.as_ref().and_then(|value| value.to_str().ok());
        header.is_some_and(|etags| etags.split(',').any(|candidate| candidate.trim() == etag))
    }

    /// Responds with `body` as JSON, or with 304 when the client holds the same bytes.
    pub fn respond_with_json(&self, body: &impl Serialize) -> ApiResult<Response> {
        let json = serde_json::to_vec(body).context("cannot serialize the response body")?;
        let etag = compute_etag(&json);
        if self.matches(&etag) {
            return Ok(attach_etag(etag, StatusCode::NOT_MODIFIED));
        }
        Ok(attach_etag(
            etag,
            ([(header::CONTENT_TYPE, "application/json")], json),
        ))
    }
}

/// A weak ETag, because compression changes the bytes on the wire.
pub fn compute_etag(content: &[u8]) -> String {
    format!(
        "W/\"{}\"",
        hex::encode(&Sha256::digest(content)[..ETAG_HASH_BYTES])
    )
}

/// Lets the client store `response` and makes it revalidate on each use.
pub fn attach_etag(etag: String, response: impl IntoResponse) -> Response {
    let cache_control = [(header::CACHE_CONTROL, "private, no-cache")];
    ([(header::ETAG, etag)], cache_control, response).into_response()
}
