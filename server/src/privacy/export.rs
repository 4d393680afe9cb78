//! The copy of a borrower's data that the Data Privacy Act entitles them to.

use chrono::{DateTime, TimeDelta, Utc};
use serde::Serialize;
use serde_json::value::RawValue;
use sqlx::types::Json;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    AppState,
    http::{ApiResult, errors::RATE_LIMITED},
    rate_limit::RateLimit,
};

const EXPORT_LIMIT: RateLimit = RateLimit {
    action: "export_data",
    max_attempts: 5,
    window: TimeDelta::hours(1),
    error: RATE_LIMITED,
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DataExport {
    exported_at: DateTime<Utc>,
    /// One property per kind of record.
    #[schema(value_type = HashMap<String, Value>)]
    records: Box<RawValue>,
}

/// The ID number is masked and the photos are only listed: both can be used to take over an account.
pub(super) async fn build_data_export(state: &AppState, user_id: Uuid) -> ApiResult<DataExport> {
    EXPORT_LIMIT
        .consume_attempt(state, &user_id.to_string())
        .await?;
    let Json(records) = sqlx::query_file_scalar!("src/privacy/export.sql", user_id)
        .fetch_one(&state.pool)
        .await?;
    Ok(DataExport {
        exported_at: state.now(),
        records,
    })
}
