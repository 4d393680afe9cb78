use axum::{extract::State, response::Response};
use chrono::{DateTime, Utc};
use gaan_server::{
    domain::money::Money,
    http::{ApiResult, Json, errors::NOT_FOUND},
    jobs::run_due_jobs,
    providers::{GatewayTransaction, TransactionStatus},
};
use serde::Deserialize;
use uuid::Uuid;

use super::Items;
use crate::{DevState, settlement::send_callback};

const LISTED_TRANSACTION_COUNT: usize = 50;

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct EventRequest {
    /// The reference of any gateway transaction: a payment, a disbursement or a credit purchase.
    payment_id: Uuid,
    status: TransactionStatus,
    /// Defaults to the requested amount.
    amount: Option<Money>,
    /// Defaults to now.
    paid_at: Option<DateTime<Utc>>,
    /// Changes only what a lookup returns, as when a callback is lost.
    #[serde(default)]
    skip_callback: bool,
}

/// Returns the callback handler's response.
pub(super) async fn send_event(
    State(state): State<DevState>,
    Json(request): Json<EventRequest>,
) -> ApiResult<Response> {
    let EventRequest {
        payment_id,
        status,
        amount,
        paid_at,
        skip_callback,
    } = request;
    let gateway = &state.fakes.gateway;
    if gateway.find_record(payment_id).is_none() {
        // A job may still have to create the transaction.
        run_due_jobs(&state.app).await?;
    }
    let update = gateway
        .settle_transaction(
            payment_id,
            status,
            amount,
            paid_at.unwrap_or(state.app.now()),
        )
        .ok_or_else(|| {
            NOT_FOUND.with_detail(format!(
                "fake gateway has no transaction for paymentId {payment_id}"
            ))
        })?;
    if skip_callback {
        return Ok(Response::default());
    }
    Ok(send_callback(&state, update).await?)
}

/// Newest first.
pub(super) async fn list_transactions(
    State(state): State<DevState>,
) -> Json<Items<GatewayTransaction>> {
    let records = state.fakes.gateway.list_records(|_| true).into_iter().rev();
    Json(Items {
        items: records
            .take(LISTED_TRANSACTION_COUNT)
            .map(|record| record.transaction)
            .collect(),
    })
}
