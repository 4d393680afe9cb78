//! Sends a pending purchase to the gateway, and follows it until the outcome is known.

use chrono::TimeDelta;
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use super::settlement::reverse_unsent_purchase;
use crate::{
    AppState,
    domain::money::Money,
    gateway::apply_gateway_update,
    jobs::{Job, JobOutcome},
    providers::{GatewayError, MerchantPaymentRequest, TransactionStatus},
};

/// After this the borrower has left the counter, so the payment is looked up but not sent.
const SEND_PERIOD: TimeDelta = TimeDelta::minutes(5);
const MIN_LOOKUP_INTERVAL: TimeDelta = TimeDelta::seconds(10);
const MAX_LOOKUP_INTERVAL: TimeDelta = TimeDelta::minutes(15);

#[derive(Serialize, Deserialize)]
pub struct SendMerchantPayment {
    pub purchase_id: Uuid,
}

impl Job for SendMerchantPayment {
    const KIND: &'static str = "send_merchant_payment";

    async fn run(self, state: &AppState) -> anyhow::Result<JobOutcome> {
        let purchase = sqlx::query!(
            r#"SELECT qr_payload, amount AS "amount: Money", created_at
               FROM credit_purchases WHERE id = $1 AND status = 'pending'"#,
            self.purchase_id,
        )
        .fetch_optional(&state.pool)
        .await?;
        let Some(purchase) = purchase else {
            return Ok(JobOutcome::Done);
        };

        let gateway = &state.providers.gateway;
        let age = state.now() - purchase.created_at;
        let request = MerchantPaymentRequest {
            reference: self.purchase_id,
            payload: purchase.qr_payload,
            amount: purchase.amount,
        };
        let update = if age < SEND_PERIOD {
            match gateway.pay_merchant(&request).await {
                Ok(update) => Some(update),
                // An earlier attempt that timed out may still have moved money.
                Err(GatewayError::Refused(_)) => {
                    gateway.find_transaction(request.reference).await?
                }
                Err(error @ GatewayError::Unknown(_)) => Some(
                    gateway
                        .find_transaction(request.reference)
                        .await?
                        .ok_or(error)?,
                ),
            }
        } else {
            gateway.find_transaction(request.reference).await?
        };

        let Some(update) = update else {
            reverse_unsent_purchase(state, self.purchase_id).await?;
            return Ok(JobOutcome::Done);
        };
        apply_gateway_update(state, &update).await?;
        Ok(match update.status {
            TransactionStatus::Pending => JobOutcome::RunAgainAt(
                state.now() + age.clamp(MIN_LOOKUP_INTERVAL, MAX_LOOKUP_INTERVAL),
            ),
            _ => JobOutcome::Done,
        })
    }
}
