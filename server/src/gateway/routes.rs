use axum::{
    body::Bytes,
    extract::{State, rejection::BytesRejection},
    http::{HeaderMap, StatusCode},
};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::{apply_gateway_update, signature::verify_callback};
use crate::{
    AppState,
    http::{ApiResult, convert_body_rejection},
    providers::GatewayTransaction,
};

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct GatewayEvent {
    pub event_id: String,
    #[serde(flatten)]
    pub transaction: GatewayTransaction,
}

/// Receives a signed update from the payment gateway. A repeated event also gets 200.
#[utoipa::path(post, path = "/gateway/callbacks", tag = "gateway", request_body = GatewayEvent,
    params(("gateway-timestamp" = String, Header), ("gateway-signature" = String, Header)),
    responses((status = OK)))]
pub async fn receive_gateway_callback(
    State(state): State<AppState>,
    headers: HeaderMap,
    body: Result<Bytes, BytesRejection>,
) -> ApiResult<StatusCode> {
    let body = body
        .map_err(|rejection| convert_body_rejection(rejection.status(), rejection.body_text()))?;
    verify_callback(&state.secrets.gateway_callback_key, &headers, &body)?;
    let axum::Json(event) = axum::Json::<GatewayEvent>::from_bytes(&body)?;
    apply_gateway_update(&state, &event.transaction).await?;
    Ok(StatusCode::OK)
}
