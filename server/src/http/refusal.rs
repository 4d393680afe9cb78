use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::{ApiError, error::ErrorCodeName};

/// The error that an action would get, so that the app can explain it beforehand.
#[derive(Clone, Serialize, Deserialize, ToSchema)]
pub struct Refusal {
    #[schema(value_type = ErrorCodeName)]
    pub code: String,
    /// When the refusal ends, if it ends by itself.
    pub until: Option<DateTime<Utc>>,
}

impl From<ApiError> for Refusal {
    fn from(error: ApiError) -> Self {
        Self {
            code: error.code.code.to_owned(),
            until: error.retry_at,
        }
    }
}
