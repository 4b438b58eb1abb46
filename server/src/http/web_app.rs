//! The exported web app.

use std::path::Path;

use axum::Router;
use axum::http::{HeaderValue, header};
use axum::middleware::map_response;
use axum::response::Response;
use tower_http::services::{ServeDir, ServeFile};

use crate::state::AppState;

/// Expo puts a content hash in the name of each file in these directories.
const HASHED_DIRECTORIES: [&str; 2] = ["_expo/static", "assets"];

pub fn build_router(web_directory: &Path) -> Router<AppState> {
    let mut router = Router::new();
    for directory in HASHED_DIRECTORIES {
        let files = ServeDir::new(web_directory.join(directory)).precompressed_br();
        router = router.nest_service(&format!("/{directory}"), files);
    }
    // The web app routes on the client, so every other path gets its one page.
    let page = ServeFile::new(web_directory.join("index.html"));
    router
        .layer(map_response(mark_immutable))
        .fallback_service(ServeDir::new(web_directory).fallback(page))
}

async fn mark_immutable(mut response: Response) -> Response {
    if response.status().is_success() {
        let policy = HeaderValue::from_static("public, max-age=31536000, immutable");
        response.headers_mut().insert(header::CACHE_CONTROL, policy);
    }
    response
}
