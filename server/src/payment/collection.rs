//! The gateway calls for a payment. None of them runs inside a transaction.

use uuid::Uuid;

use super::{
    errors::PAYMENT_CHECK_FAILED,
    model::{Payment, PaymentFailureReason, PaymentStatus},
    queries::{load_payment, store_instruction},
    settlement::fail_payment,
};
use crate::{
    AppState,
    domain::payment_method::PaymentMethodGroup,
    gateway::apply_gateway_update,
    http::ApiResult,
    live::{Audience, Topic},
    providers::{CollectionMode, CollectionRequest, GatewayError},
};

/// Returns the current state of a committed `payment`, with its link, reference or QR payload if
/// the gateway answers. If it does not, `TrackPayment` asks again.
pub async fn attach_instruction(
    state: &AppState,
    user_id: Uuid,
    payment: Payment,
) -> ApiResult<Payment> {
    if payment.status != PaymentStatus::Pending {
        return Ok(payment);
    }
    // A replayed `payment` is as it was first stored.
    let payment = load_payment(&state.pool, user_id, payment.id).await?;
    if let Err(error) = create_collection(state, user_id, &payment).await {
        tracing::warn!(payment_id = %payment.id, %error, "collection was not created");
    }
    load_payment(&state.pool, user_id, payment.id).await
}

/// Does nothing unless `payment` is pending with no instruction.
pub(super) async fn create_collection(
    state: &AppState,
    user_id: Uuid,
    payment: &Payment,
) -> anyhow::Result<()> {
    if payment.status != PaymentStatus::Pending || payment.instruction.is_some() {
        return Ok(());
    }
    let request = CollectionRequest {
        reference: payment.id,
        channel: <&str>::from(payment.method).to_owned(),
        mode: match payment.method_group {
            PaymentMethodGroup::Counter => CollectionMode::Counter,
            PaymentMethodGroup::Qr => CollectionMode::Qr,
            _ => CollectionMode::Link,
        },
        amount: payment.amount,
        expires_at: payment.expires_at,
    };
    match state.providers.gateway.create_collection(&request).await {
        Ok(collection) => {
            store_instruction(&state.pool, payment.id, &collection.instruction).await?;
            state
                .live
                .publish_event(Audience::Borrower(user_id), Topic::Account, None);
        }
        Err(GatewayError::Refused(_)) => {
            fail_payment(state, user_id, payment.id, PaymentFailureReason::Declined).await?;
        }
        Err(error @ GatewayError::Unknown(_)) => return Err(error.into()),
    }
    Ok(())
}

/// Asks the gateway about the payment and applies its answer, as for a callback.
pub(super) async fn look_up_collection(state: &AppState, payment_id: Uuid) -> ApiResult<()> {
    match state.providers.gateway.find_transaction(payment_id).await {
        Ok(Some(update)) => apply_gateway_update(state, &update).await,
        Ok(None) => Ok(()),
        Err(error) => {
            tracing::warn!(%payment_id, %error, "collection lookup failed");
            Err(PAYMENT_CHECK_FAILED
                .with_detail(format!("gateway did not answer for payment {payment_id}")))
        }
    }
}
