//! axum's extractors, with problem documents as rejections.

use std::error::Error;

use axum::{
    extract::{
        FromRequest, FromRequestParts, Request,
        rejection::{JsonRejection, PathRejection, QueryRejection},
    },
    http::StatusCode,
    response::{IntoResponse, Response},
};
use serde::{Serialize, de::DeserializeOwned};
use validator::{Validate, ValidationErrors};

use super::{
    ApiError, FieldError,
    errors::{
        FIELD_INVALID, FIELD_LENGTH_INVALID, FIELD_REQUIRED, NOT_FOUND, REQUEST_MALFORMED,
        REQUEST_TOO_LARGE,
    },
};

#[derive(FromRequest)]
#[from_request(via(axum::Json), rejection(ApiError))]
pub struct Json<T>(pub T);

impl<T: Serialize> IntoResponse for Json<T> {
    fn into_response(self) -> Response {
        axum::Json(self.0).into_response()
    }
}

/// A JSON body that has passed its `#[validate]` rules.
pub struct ValidJson<T>(pub T);

impl<T: DeserializeOwned + Validate, S: Send + Sync> FromRequest<S> for ValidJson<T> {
    type Rejection = ApiError;

    async fn from_request(request: Request, state: &S) -> Result<Self, ApiError> {
        let Json(body) = Json::<T>::from_request(request, state).await?;
        body.validate()?;
        Ok(Self(body))
    }
}

#[derive(FromRequestParts)]
#[from_request(via(axum::extract::Path), rejection(ApiError))]
pub struct Path<T>(pub T);

#[derive(FromRequestParts)]
#[from_request(via(axum::extract::Query), rejection(ApiError))]
pub struct Query<T>(pub T);

/// Converts the status and text of a rejection that occurred while reading the body.
pub fn convert_body_rejection(status: StatusCode, detail: String) -> ApiError {
    let is_too_large = status == StatusCode::PAYLOAD_TOO_LARGE;
    if is_too_large {
        REQUEST_TOO_LARGE
    } else {
        REQUEST_MALFORMED
    }
    .with_detail(detail)
}

impl From<JsonRejection> for ApiError {
    fn from(rejection: JsonRejection) -> Self {
        let mut causes = std::iter::successors(rejection.source(), |&cause| cause.source());
        match causes.find_map(|cause| cause.downcast_ref::<JsonPathError>()) {
            Some(error) if error.inner().is_data() => convert_json_error(error),
            _ => convert_body_rejection(rejection.status(), rejection.body_text()),
        }
    }
}

pub type JsonPathError = serde_path_to_error::Error<serde_json::Error>;

pub fn convert_json_error(error: &JsonPathError) -> ApiError {
    let message = error.inner().to_string();
    if let Some((field, _)) = message
        .strip_prefix("missing field `")
        .and_then(|rest| rest.split_once('`'))
    {
        return FIELD_REQUIRED.for_field(field, format!("{field} is missing"));
    }
    // serde quotes the rejected value, which can be a PIN, before the word "expected".
    let cause = message
        .rfind("expected ")
        .map_or(message.as_str(), |index| &message[index..]);
    let field = error.path().to_string();
    FIELD_INVALID.for_field(&field, format!("{field}: {cause}"))
}

impl From<PathRejection> for ApiError {
    fn from(rejection: PathRejection) -> Self {
        NOT_FOUND.with_detail(rejection.body_text())
    }
}

impl From<QueryRejection> for ApiError {
    fn from(rejection: QueryRejection) -> Self {
        REQUEST_MALFORMED.with_detail(rejection.body_text())
    }
}

/// Keeps field names only, because the errors also hold the rejected values.
impl From<ValidationErrors> for ApiError {
    fn from(errors: ValidationErrors) -> Self {
        let mut field_errors = Vec::new();
        for (field, failures) in errors.field_errors() {
            let is_length_failure = failures.iter().any(|failure| failure.code == "length");
            let code = if is_length_failure {
                FIELD_LENGTH_INVALID
            } else {
                FIELD_INVALID
            };
            field_errors.push(FieldError::new(&convert_to_camel_case(&field), code));
        }
        Self::from_field_errors(field_errors)
    }
}

impl ApiError {
    /// Reports several invalid fields at once.
    pub fn from_field_errors(field_errors: Vec<FieldError>) -> Self {
        let causes: Vec<_> = field_errors
            .iter()
            .map(|error| format!("{}: {}", error.field, error.code))
            .collect();
        Self {
            field_errors,
            ..FIELD_INVALID.with_detail(causes.join(", "))
        }
    }
}

fn convert_to_camel_case(snake_case: &str) -> String {
    heck::AsLowerCamelCase(snake_case).to_string()
}
