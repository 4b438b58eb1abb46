//! The one error type of the API and its JSON shape.

use std::borrow::Cow;
use std::collections::BTreeMap;

use axum::Json;
use axum::http::{StatusCode, header};
use axum::response::{IntoResponse, Response};
use serde::Serialize;
use utoipa::ToSchema;

pub type ApiResult<T> = Result<T, ApiError>;

/// The `Display` text of each variant is the `message` that users read.
#[derive(Debug, thiserror::Error)]
pub enum ApiError {
    #[error("Sign in to continue.")]
    Unauthorized,
    #[error("Your account can't do this.")]
    Forbidden,
    #[error("This needs a subscription or a class license.")]
    PremiumRequired,
    /// Also the answer for a resource that belongs to someone else.
    #[error("We couldn't find that.")]
    NotFound,
    /// Messages by camelCase field path, such as `rows[2].email`.
    #[error("Some entries need fixing.")]
    Validation(BTreeMap<String, String>),
    #[error("Too many tries. Wait a few minutes and try again.")]
    Throttled { retry_after_sec: i64 },
    /// A domain rule refused the request. The domain declares the code and message.
    #[error("{message}")]
    Refused {
        status: StatusCode,
        code: &'static str,
        message: Cow<'static, str>,
    },
    #[error("Bellside is unavailable right now. Try again in a moment.")]
    Unavailable(#[source] anyhow::Error),
    #[error("Something went wrong on our side. Try again.")]
    Internal(#[from] anyhow::Error),
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ErrorBody {
    code: &'static str,
    message: String,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    field_errors: Option<BTreeMap<String, String>>,
}

impl ApiError {
    pub const fn refused(status: StatusCode, code: &'static str, message: &'static str) -> Self {
        Self::Refused {
            status,
            code,
            message: Cow::Borrowed(message),
        }
    }

    pub fn invalid_field(field: impl Into<String>, message: impl Into<String>) -> Self {
        Self::Validation(BTreeMap::from([(field.into(), message.into())]))
    }

    fn get_status_and_code(&self) -> (StatusCode, &'static str) {
        match self {
            Self::Unauthorized => (StatusCode::UNAUTHORIZED, "unauthorized"),
            Self::Forbidden => (StatusCode::FORBIDDEN, "forbidden"),
            Self::PremiumRequired => (StatusCode::FORBIDDEN, "premium_required"),
            Self::NotFound => (StatusCode::NOT_FOUND, "not_found"),
            Self::Validation(_) => (StatusCode::UNPROCESSABLE_ENTITY, "validation_failed"),
            Self::Throttled { .. } => (StatusCode::TOO_MANY_REQUESTS, "throttled"),
            Self::Refused { status, code, .. } => (*status, code),
            Self::Unavailable(_) => (StatusCode::SERVICE_UNAVAILABLE, "unavailable"),
            Self::Internal(_) => (StatusCode::INTERNAL_SERVER_ERROR, "internal"),
        }
    }
}

impl IntoResponse for ApiError {
    fn into_response(self) -> Response {
        let (status, code) = self.get_status_and_code();
        let mut body = ErrorBody {
            code,
            message: self.to_string(),
            field_errors: None,
        };
        match self {
            Self::Validation(field_errors) => body.field_errors = Some(field_errors),
            Self::Throttled { retry_after_sec } => {
                let headers = [(header::RETRY_AFTER, retry_after_sec)];
                return (status, headers, Json(body)).into_response();
            }
            Self::Unavailable(cause) | Self::Internal(cause) => tracing::error!("{cause:#}"),
            _ => {}
        }
        (status, Json(body)).into_response()
    }
}

impl From<sqlx::Error> for ApiError {
    fn from(error: sqlx::Error) -> Self {
        // SQLSTATE class 57 is operator intervention, such as a shutdown.
        let is_outage = match &error {
            sqlx::Error::Io(_) | sqlx::Error::PoolTimedOut | sqlx::Error::PoolClosed => true,
            sqlx::Error::Database(cause) => cause.code().is_some_and(|code| code.starts_with("57")),
            _ => false,
        };
        if is_outage {
            Self::Unavailable(error.into())
        } else {
            Self::Internal(error.into())
        }
    }
}

/// Whether `error` is a violation of the constraint or unique index named `constraint`.
pub fn violates_constraint(error: &sqlx::Error, constraint: &str) -> bool {
    error
        .as_database_error()
        .and_then(|cause| cause.constraint())
        == Some(constraint)
}
