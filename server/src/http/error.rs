//! Errors as RFC 9457 problem documents.

use axum::{
    http::{StatusCode, header},
    response::{IntoResponse, Response},
};
use chrono::{DateTime, Utc};
use serde::Serialize;
use utoipa::ToSchema;

use super::errors::{INTERNAL_ERROR, SERVICE_UNAVAILABLE, TEXT_INVALID};

/// One kind of failure. Declare these with [`crate::error_codes!`].
#[derive(Debug, PartialEq, Eq)]
pub struct ErrorCode {
    pub status: StatusCode,
    pub code: &'static str,
    pub title: &'static str,
}

/// Declares a feature's error codes, and the `ERROR_CODES` list that publishes them in OpenAPI.
#[macro_export]
macro_rules! error_codes {
    ($($name:ident = ($status:ident, $code:literal, $title:literal);)*) => {
        $(pub const $name: &$crate::http::ErrorCode = &$crate::http::ErrorCode {
            status: axum::http::StatusCode::$status,
            code: $code,
            title: $title,
        };)*
        pub const ERROR_CODES: &[&$crate::http::ErrorCode] = &[$($name),*];
    };
}

impl ErrorCode {
    /// `detail` names parameters and values, and never a secret or personal data.
    pub fn with_detail(&'static self, detail: impl Into<String>) -> ApiError {
        ApiError {
            code: self,
            detail: detail.into(),
            field_errors: Vec::new(),
            retry_at: None,
        }
    }

    /// An error that the app shows beside the request field named `field`.
    pub fn for_field(&'static self, field: &str, detail: impl Into<String>) -> ApiError {
        let field_errors = vec![FieldError::new(field, self)];
        ApiError {
            field_errors,
            ..self.with_detail(detail)
        }
    }
}

#[derive(Clone, Debug, thiserror::Error)]
#[error("{}: {detail}", code.code)]
pub struct ApiError {
    pub code: &'static ErrorCode,
    pub detail: String,
    pub field_errors: Vec<FieldError>,
    pub retry_at: Option<DateTime<Utc>>,
}

pub type ApiResult<T> = Result<T, ApiError>;

impl ApiError {
    /// Logs `cause`. The client receives no detail.
    pub fn internal(cause: impl std::fmt::Display) -> Self {
        INTERNAL_ERROR.with_detail(format!("{cause:#}"))
    }

    pub fn with_retry_at(self, retry_at: DateTime<Utc>) -> Self {
        Self {
            retry_at: Some(retry_at),
            ..self
        }
    }
}

impl From<sqlx::Error> for ApiError {
    fn from(error: sqlx::Error) -> Self {
        let sql_state = error.as_database_error().and_then(|error| error.code());
        match (&error, sql_state.as_deref()) {
            // PostgreSQL stores U+0000 in neither text nor jsonb.
            (_, Some("22021" | "22P05")) => TEXT_INVALID.with_detail("text contains U+0000"),
            (sqlx::Error::PoolTimedOut | sqlx::Error::Io(_), _) | (_, Some("57P01")) => {
                SERVICE_UNAVAILABLE.with_detail(error.to_string())
            }
            _ => Self::internal(error),
        }
    }
}

impl From<anyhow::Error> for ApiError {
    fn from(error: anyhow::Error) -> Self {
        Self::internal(error)
    }
}

#[derive(Clone, Debug, Serialize, ToSchema)]
pub struct FieldError {
    /// The field's name in the request.
    pub field: String,
    #[schema(value_type = ErrorCodeName)]
    pub code: &'static str,
}

impl FieldError {
    pub fn new(field: &str, code: &ErrorCode) -> Self {
        Self {
            field: field.to_owned(),
            code: code.code,
        }
    }
}

/// The schema of `code`. The router fills in its values from every feature.
#[derive(ToSchema)]
#[schema(as = ErrorCode)]
pub(super) enum ErrorCodeName {}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub(super) struct Problem {
    status: u16,
    #[schema(value_type = ErrorCodeName)]
    code: &'static str,
    /// English text for the user.
    title: &'static str,
    /// Technical text for the developer.
    detail: String,
    field_errors: Vec<FieldError>,
    /// When a lock, limit or waiting period ends.
    retry_at: Option<DateTime<Utc>>,
}

impl IntoResponse for ApiError {
    fn into_response(self) -> Response {
        let ErrorCode {
            status,
            code,
            title,
        } = *self.code;
        let detail = if status.is_server_error() {
            tracing::error!(code, detail = self.detail, "request failed");
            "the cause is logged under the x-request-id of this response".to_owned()
        } else {
            self.detail
        };
        let problem = Problem {
            status: status.as_u16(),
            code,
            title,
            detail,
            field_errors: self.field_errors,
            retry_at: self.retry_at,
        };
        let headers = [(header::CONTENT_TYPE, "application/problem+json")];
        (status, headers, axum::Json(problem)).into_response()
    }
}
