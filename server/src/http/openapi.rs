//! The parts of the OpenAPI document that all routes share.

use utoipa::OpenApi;
use utoipa::openapi::security::{Http, HttpAuthScheme, SecurityScheme};
use utoipa::openapi::{ContentBuilder, Ref, ResponseBuilder};

use crate::error::ErrorBody;

#[derive(OpenApi)]
#[openapi(
    info(title = "Bellside API"),
    servers((url = "/api")),
    security(("session" = [])),
    components(schemas(ErrorBody))
)]
struct BaseDocument;

/// Adds the bearer scheme and the error response to the document that `routes` describes.
pub fn complete_document(routes: utoipa::openapi::OpenApi) -> utoipa::openapi::OpenApi {
    let mut document = BaseDocument::openapi().merge_from(routes);
    document.info.license = None;
    document
        .components
        .get_or_insert_default()
        .add_security_scheme(
            "session",
            SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer)),
        );

    let error_content = ContentBuilder::new().schema(Some(Ref::from_schema_name("ErrorBody")));
    let error_response = ResponseBuilder::new()
        .description("The request was refused or failed")
        .content("application/json", error_content.build())
        .build();
    for path in document.paths.paths.values_mut() {
        let operations = [
            &mut path.get,
            &mut path.post,
            &mut path.put,
            &mut path.patch,
            &mut path.delete,
        ];
        for operation in operations.into_iter().flatten() {
            let responses = &mut operation.responses.responses;
            responses.insert("default".to_owned(), error_response.clone().into());
        }
    }
    document
}
