//! Replacements for axum's `Json`, `Path` and `Query` that validate, and reject with `ApiError`.

use axum::body::Bytes;
use axum::extract::{FromRequest, FromRequestParts, Request};
use axum::http::StatusCode;
use axum::http::request::Parts;
use axum::response::{IntoResponse, Response};
use garde::Validate;
use serde::Serialize;
use serde::de::DeserializeOwned;
use serde_json::Value;

use super::validation::{validate, validate_body};
use crate::error::{ApiError, ApiResult};

const BODY_TOO_LARGE: ApiError = ApiError::refused(
    StatusCode::PAYLOAD_TOO_LARGE,
    "body_too_large",
    "That is more than Bellside can take at once.",
);
const MALFORMED_REQUEST: ApiError = ApiError::refused(
    StatusCode::BAD_REQUEST,
    "malformed_request",
    "Bellside couldn't read that request.",
);
/// PostgreSQL cannot store a NUL character in text.
const NUL_MESSAGE: &str = "Remove the null character.";

pub struct Json<T>(pub T);

impl<S: Send + Sync, T: DeserializeOwned + Validate<Context = ()>> FromRequest<S> for Json<T> {
    type Rejection = ApiError;

    async fn from_request(request: Request, state: &S) -> ApiResult<Self> {
        let bytes =
            Bytes::from_request(request, state)
                .await
                .map_err(|rejection| match rejection.status() {
                    StatusCode::PAYLOAD_TOO_LARGE => BODY_TOO_LARGE,
                    _ => MALFORMED_REQUEST,
                })?;
        let value: Value = serde_json::from_slice(&bytes).map_err(|_| MALFORMED_REQUEST)?;
        if let Some(path) = find_nul_path(&value) {
            return Err(ApiError::invalid_field(
                path.trim_start_matches('.'),
                NUL_MESSAGE,
            ));
        }
        let body: T = serde_path_to_error::deserialize(&value).map_err(|error| {
            ApiError::invalid_field(error.path().to_string(), error.inner().to_string())
        })?;
        validate_body(&body, &value)?;
        Ok(Self(body))
    }
}

impl<T: Serialize> IntoResponse for Json<T> {
    fn into_response(self) -> Response {
        axum::Json(self.0).into_response()
    }
}

fn find_nul_path(value: &Value) -> Option<String> {
    match value {
        Value::String(text) => text.contains('\0').then(String::new),
        Value::Array(items) => items
            .iter()
            .enumerate()
            .find_map(|(index, item)| Some(format!("[{index}]{}", find_nul_path(item)?))),
        Value::Object(fields) => fields
            .iter()
            .find_map(|(name, field)| Some(format!(".{name}{}", find_nul_path(field)?))),
        _ => None,
    }
}

/// A path parameter that does not parse names no resource, so it answers 404.
pub struct Path<T>(pub T);

impl<S: Send + Sync, T: DeserializeOwned + Send> FromRequestParts<S> for Path<T> {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &S) -> ApiResult<Self> {
        if parts.uri.path().contains("%00") {
            return Err(ApiError::NotFound);
        }
        let path = axum::extract::Path::from_request_parts(parts, state).await;
        Ok(Self(path.map_err(|_| ApiError::NotFound)?.0))
    }
}

pub struct Query<T>(pub T);

impl<S: Sync, T: DeserializeOwned + Validate<Context = ()>> FromRequestParts<S> for Query<T> {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, _: &S) -> ApiResult<Self> {
        let query = parts.uri.query().unwrap_or_default();
        let pairs = url::form_urlencoded::parse(query.as_bytes());
        if let Some((name, _)) = pairs.into_iter().find(|(_, value)| value.contains('\0')) {
            return Err(ApiError::invalid_field(name, NUL_MESSAGE));
        }
        let deserializer = serde_urlencoded::Deserializer::new(pairs);
        let parameters: T = serde_path_to_error::deserialize(deserializer).map_err(|error| {
            ApiError::invalid_field(error.path().to_string(), error.inner().to_string())
        })?;
        validate(&parameters)?;
        Ok(Self(parameters))
    }
}
