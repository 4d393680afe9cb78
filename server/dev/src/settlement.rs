//! Completes the fake gateway's transactions with signed callbacks.

use std::{sync::atomic::Ordering, time::Duration};

use axum::{body::Body, http::Request, response::Response};
use gaan_server::{
    gateway::{GatewayEvent, SIGNATURE_HEADER, TIMESTAMP_HEADER, sign_callback},
    providers::{GatewayTransaction, TransactionKind, TransactionStatus},
};
use tower::ServiceExt;
use uuid::Uuid;

use crate::DevState;

const POLL_INTERVAL: Duration = Duration::from_millis(200);
/// Long enough to see each pending screen.
const COLLECTION_DELAY: Duration = Duration::from_secs(3);
const DISBURSEMENT_DELAY: Duration = Duration::from_secs(1);

/// Sends `transaction` through the real callback handler.
pub async fn send_callback(
    state: &DevState,
    transaction: GatewayTransaction,
) -> anyhow::Result<Response> {
    let body = serde_json::to_vec(&GatewayEvent {
        event_id: Uuid::new_v4().to_string(),
        transaction,
    })?;
    let timestamp = state.app.now().timestamp().to_string();
    let request = Request::post("/gateway/callbacks")
        .header(
            SIGNATURE_HEADER,
            sign_callback(&state.app.secrets.gateway_callback_key, &timestamp, &body),
        )
        .header(TIMESTAMP_HEADER, timestamp)
        .body(Body::from(body))?;
    Ok(state.api_router.clone().oneshot(request).await?)
}

pub async fn run_automatic_settlement(state: DevState) {
    loop {
        tokio::time::sleep(POLL_INTERVAL).await;
        if let Err(error) = settle_pending_transactions(&state, true).await {
            tracing::warn!(%error, "automatic settlement failed");
        }
    }
}

/// Completes the pending transactions that the dev settings leave to the fake.
pub async fn settle_pending_transactions(
    state: &DevState,
    waits_for_delay: bool,
) -> anyhow::Result<()> {
    let records = state.fakes.gateway.list_records(|record| {
        let (setting, delay) = match record.transaction.kind {
            TransactionKind::Collection => (&state.auto_settle, COLLECTION_DELAY),
            _ => (&state.auto_disburse, DISBURSEMENT_DELAY),
        };
        record.transaction.status == TransactionStatus::Pending
            && setting.load(Ordering::SeqCst)
            && (!waits_for_delay || record.created_at.elapsed() >= delay)
    });
    for record in records {
        let reference = record.transaction.reference;
        let update = state.fakes.gateway.settle_transaction(
            reference,
            TransactionStatus::Succeeded,
            None,
            state.app.now(),
        );
        if let Some(update) = update {
            send_callback(state, update).await?;
        }
    }
    Ok(())
}
