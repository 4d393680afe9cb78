use axum::extract::State;
use serde::Serialize;
use utoipa::ToSchema;

use super::key::{MAX_KEY_LENGTH, find_stored_request, withdraw_key};
use crate::{
    AppState,
    http::{ApiError, ApiResult, Json, Path, Session, errors::FIELD_LENGTH_INVALID},
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct KeyResolution {
    is_applied: bool,
    /// The original response, if the request applied.
    response: Option<serde_json::Value>,
}

/// Reports whether the request with this key applied. If it did not, it never will.
#[utoipa::path(post, path = "/idempotency-keys/{key}/resolve", tag = "idempotency",
    security(("borrower" = []), ("cashier" = []), ("agent" = [])),
    params(("key" = String, Path)),
    responses((status = OK, body = KeyResolution)))]
pub async fn resolve_idempotency_key(
    session: Session,
    State(state): State<AppState>,
    Path(key): Path<String>,
) -> ApiResult<Json<KeyResolution>> {
    if key.len() > MAX_KEY_LENGTH {
        return Err(
            FIELD_LENGTH_INVALID.for_field("key", format!("key exceeds {MAX_KEY_LENGTH} bytes"))
        );
    }
    withdraw_key(&state.pool, session.user_id, &key).await?;
    let stored = find_stored_request(&state.pool, session.user_id, &key).await?;
    let response = stored.and_then(|stored| stored.response);
    let response = response
        .map(|text| serde_json::from_str(&text))
        .transpose()
        .map_err(ApiError::internal)?;
    Ok(Json(KeyResolution {
        is_applied: response.is_some(),
        response,
    }))
}
