//! Receives the gateway's transaction updates and passes each to the feature that owns it.

mod errors;
mod routes;
mod signature;

use std::collections::HashMap;

use futures_util::future::BoxFuture;
pub use routes::GatewayEvent;
pub use signature::{SIGNATURE_HEADER, TIMESTAMP_HEADER, sign_callback};
use utoipa_axum::routes;

use crate::{
    AppState,
    feature::Feature,
    http::{ApiError, ApiResult, errors::FIELD_INVALID},
    providers::{GatewayTransaction, TransactionKind, TransactionStatus},
};

/// Must be idempotent: updates repeat and arrive in any order.
pub type GatewayHandler =
    for<'a> fn(&'a AppState, &'a GatewayTransaction) -> BoxFuture<'a, ApiResult<()>>;
pub(crate) type GatewayHandlers = HashMap<TransactionKind, GatewayHandler>;

const MAX_PROVIDER_REF_LENGTH: usize = 128;

pub fn describe_feature() -> Feature {
    Feature::default()
        .with_error_codes(errors::ERROR_CODES)
        .with_routes(routes!(routes::receive_gateway_callback))
}

/// Applies an update from a callback, a lookup or a response. Handlers can rely on a success
/// having a positive `amount` and a `paid_at`.
pub async fn apply_gateway_update(state: &AppState, update: &GatewayTransaction) -> ApiResult<()> {
    if !(1..=MAX_PROVIDER_REF_LENGTH).contains(&update.provider_ref.len()) {
        let detail = format!("providerRef must have 1 to {MAX_PROVIDER_REF_LENGTH} bytes");
        return Err(FIELD_INVALID.for_field("providerRef", detail));
    }
    if update.status == TransactionStatus::Succeeded {
        if !update.amount.is_positive() {
            return Err(FIELD_INVALID.for_field(
                "amount",
                format!("amount {} is not positive", update.amount),
            ));
        }
        if update.paid_at.is_none() {
            return Err(FIELD_INVALID.for_field("paidAt", "paidAt is missing from a success"));
        }
    }
    let handler = state.gateway_handlers.get(&update.kind);
    let handler =
        handler.ok_or_else(|| ApiError::internal(format!("no handler for {:?}", update.kind)))?;
    handler(state, update).await
}
