//! The router, its middleware and the extractors that every domain uses.

pub mod etag;
pub mod extract;
mod health;
mod middleware;
mod openapi;
pub mod validation;
mod web_app;

use axum::Router;
use utoipa_axum::router::OpenApiRouter;

use crate::error::ApiError;
use crate::state::AppState;

pub type ApiRouter = OpenApiRouter<AppState>;

fn build_api_router() -> ApiRouter {
    ApiRouter::new()
        .merge(crate::account::routes::build_router())
        .merge(crate::attempts::routes::build_router())
        .merge(crate::auth::routes::build_router())
        .merge(crate::assignments::routes::build_router())
        .merge(crate::authoring::routes::build_router())
        .merge(crate::classes::routes::build_router())
        .merge(crate::dashboard::build_router())
        .merge(crate::lessons::routes::build_router())
        .merge(crate::licenses::build_router())
        .merge(crate::media_access::routes::build_router())
        .merge(crate::placements::routes::build_router())
        .merge(crate::practice::routes::build_router())
        .merge(crate::progress::items::build_router())
        .merge(crate::progress::summary::build_router())
        .merge(crate::scenarios::routes::build_router())
        .merge(crate::sounds::routes::build_router())
        .merge(crate::subscriptions::routes::build_router())
        .merge(crate::uploads::serving::build_router())
        .merge(crate::videos::routes::build_router())
        .merge(health::build_router())
        // Routes merged below this layer have no deadline, for requests with a long body.
        .layer(axum::middleware::from_fn(middleware::enforce_timeout))
        .merge(crate::uploads::receiving::build_router())
}

pub fn build_openapi() -> utoipa::openapi::OpenApi {
    openapi::complete_document(build_api_router().into_openapi())
}

pub fn build_router(state: AppState) -> Router {
    let api = Router::from(build_api_router()).fallback(async || ApiError::NotFound);
    let mut router = Router::new().nest("/api", middleware::apply_api_layers(api));
    if let Some(directory) = &state.config.web_directory {
        router = router.merge(web_app::build_router(directory));
    }
    middleware::apply_common_layers(router.with_state(state))
}
