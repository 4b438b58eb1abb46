//! Timeouts, CORS, compression, security headers and request logs.

use std::time::Duration;

use axum::Router;
use axum::extract::{MatchedPath, Request};
use axum::http::{Extensions, HeaderMap, HeaderName, HeaderValue, StatusCode, Version, header};
use axum::middleware::{Next, map_response};
use axum::response::Response;
use tower_http::CompressionLevel;
use tower_http::catch_panic::CatchPanicLayer;
use tower_http::compression::CompressionLayer;
use tower_http::compression::predicate::{Predicate, SizeAbove};
use tower_http::cors::{AllowHeaders, CorsLayer};
use tower_http::set_header::SetResponseHeaderLayer;
use tower_http::trace::TraceLayer;

use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

const REQUEST_TIMEOUT: Duration = Duration::from_secs(30);
const PREFLIGHT_MAX_AGE: Duration = Duration::from_secs(7200);
const MIN_COMPRESSED_BYTES: u16 = 1400;
const COMPRESSIBLE_TYPES: [&str; 3] = ["application/json", "text/", "font/"];

/// `connect-src ws:` is for manikins on the local network, `wasm-unsafe-eval` for the QR decoder.
const CONTENT_SECURITY_POLICY: &str = "default-src 'self'; script-src 'self' 'wasm-unsafe-eval'; \
    style-src 'self' 'unsafe-inline'; img-src 'self' data: blob:; media-src 'self' blob:; \
    connect-src 'self' blob: data: ws:; worker-src 'self' blob:; frame-ancestors 'none'";

const DEFAULT_HEADERS: [(HeaderName, &str); 5] = [
    (header::CACHE_CONTROL, "no-cache"),
    (header::CONTENT_SECURITY_POLICY, CONTENT_SECURITY_POLICY),
    (header::REFERRER_POLICY, "no-referrer"),
    (header::STRICT_TRANSPORT_SECURITY, "max-age=31536000"),
    (header::X_CONTENT_TYPE_OPTIONS, "nosniff"),
];

pub async fn enforce_timeout(request: Request, next: Next) -> ApiResult<Response> {
    tokio::time::timeout(REQUEST_TIMEOUT, next.run(request))
        .await
        .map_err(|elapsed| ApiError::Unavailable(elapsed.into()))
}

pub fn apply_api_layers(router: Router<AppState>) -> Router<AppState> {
    // The API uses no cookie, so a page on another origin gains nothing without a token.
    let cors = CorsLayer::permissive()
        .allow_headers(AllowHeaders::mirror_request())
        .max_age(PREFLIGHT_MAX_AGE);
    // The span names the route, not the URL, which can hold a media token.
    let trace = TraceLayer::new_for_http().make_span_with(|request: &Request| {
        let route = request
            .extensions()
            .get::<MatchedPath>()
            .map(MatchedPath::as_str);
        tracing::info_span!("request", method = %request.method(), route)
    });
    let no_store = SetResponseHeaderLayer::if_not_present(
        header::CACHE_CONTROL,
        HeaderValue::from_static("no-store"),
    );
    router.layer((trace, cors, no_store, CatchPanicLayer::new()))
}

pub fn apply_common_layers(router: Router) -> Router {
    // The default predicate also compresses WAV and MP4, which drops `Content-Length` and ranges.
    let compression = CompressionLayer::new()
        .quality(CompressionLevel::Precise(3))
        .compress_when(SizeAbove::new(MIN_COMPRESSED_BYTES.into()).and(is_compressible));
    router.layer((compression, map_response(add_default_headers)))
}

fn is_compressible(_: StatusCode, _: Version, headers: &HeaderMap, _: &Extensions) -> bool {
    let content_type = headers
        .get(header::CONTENT_TYPE)
        .map_or(&[][..], HeaderValue::as_bytes);
    COMPRESSIBLE_TYPES
        .iter()
        .any(|prefix| content_type.starts_with(prefix.as_bytes()))
}

async fn add_default_headers(mut response: Response) -> Response {
    for (name, value) in DEFAULT_HEADERS {
        response
            .headers_mut()
            .entry(name)
            .or_insert_with(|| HeaderValue::from_static(value));
    }
    response
}
