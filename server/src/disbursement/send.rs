//! Sends a disbursement, then asks the gateway about it until the outcome is known.

use chrono::TimeDelta;
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use super::{
    outcome::record_failure,
    queries::{
        Disbursement, DisbursementStatus, find_disbursement, list_failed_attempts, mark_submitted,
    },
};
use crate::{
    AppState,
    gateway::apply_gateway_update,
    jobs::{Job, JobOutcome},
    payout_account::load_payout_destination,
    providers::{DisbursementRequest, GatewayError, GatewayTransaction},
};

const MIN_LOOKUP_INTERVAL: TimeDelta = TimeDelta::seconds(15);
const MAX_LOOKUP_INTERVAL: TimeDelta = TimeDelta::hours(1);

#[derive(Serialize, Deserialize)]
pub(super) struct SendDisbursement {
    pub disbursement_id: Uuid,
}

impl Job for SendDisbursement {
    const KIND: &'static str = "send_disbursement";

    /// An unknown outcome is an error, so the queue runs the job again with backoff.
    async fn run(self, state: &AppState) -> anyhow::Result<JobOutcome> {
        let id = self.disbursement_id;
        let Some(disbursement) = find_sending_disbursement(state, id).await? else {
            return Ok(JobOutcome::Done);
        };
        if !disbursement.is_submitted {
            look_up_failed_attempts(state, &disbursement).await?;
            if !mark_submitted(&state.pool, id).await? {
                return Ok(JobOutcome::Done);
            }
        }
        match find_or_create_transaction(state, &disbursement).await? {
            Some(update) => apply_gateway_update(state, &update).await?,
            None => record_failure(state, &disbursement, None).await?,
        }
        if find_sending_disbursement(state, id).await?.is_none() {
            return Ok(JobOutcome::Done);
        }
        let age = state.now() - disbursement.created_at;
        let interval = age.clamp(MIN_LOOKUP_INTERVAL, MAX_LOOKUP_INTERVAL);
        Ok(JobOutcome::RunAgainAt(state.now() + interval))
    }
}

async fn find_sending_disbursement(
    state: &AppState,
    id: Uuid,
) -> sqlx::Result<Option<Disbursement>> {
    let disbursement = find_disbursement(&state.pool, id).await?;
    Ok(disbursement.filter(|disbursement| disbursement.status == DisbursementStatus::Sending))
}

/// An earlier attempt can succeed after all and lose its callback. Applying that success deletes
/// `retry`, so the store is not paid twice.
async fn look_up_failed_attempts(state: &AppState, retry: &Disbursement) -> anyhow::Result<()> {
    for reference in list_failed_attempts(&state.pool, retry.loan_id).await? {
        if let Some(update) = state.providers.gateway.find_transaction(reference).await? {
            apply_gateway_update(state, &update).await?;
        }
    }
    Ok(())
}

/// Returns `None` if the gateway refuses the disbursement and a lookup confirms that it has none.
async fn find_or_create_transaction(
    state: &AppState,
    disbursement: &Disbursement,
) -> anyhow::Result<Option<GatewayTransaction>> {
    let gateway = &state.providers.gateway;
    if disbursement.is_submitted
        && let Some(transaction) = gateway.find_transaction(disbursement.id).await?
    {
        return Ok(Some(transaction));
    }
    let request = build_request(state, disbursement).await?;
    match gateway.create_disbursement(&request).await {
        Ok(transaction) => Ok(Some(transaction)),
        Err(GatewayError::Refused(reason)) => {
            tracing::warn!(disbursement_id = %disbursement.id, reason, "gateway refused a disbursement");
            Ok(gateway.find_transaction(disbursement.id).await?)
        }
        Err(error) => Err(error.into()),
    }
}

/// Reads the destination at each attempt, so a retry uses a store's corrected account.
async fn build_request(
    state: &AppState,
    disbursement: &Disbursement,
) -> anyhow::Result<DisbursementRequest> {
    let (reference, amount) = (disbursement.id, disbursement.amount);
    if let Some(account_id) = disbursement.payout_account_id {
        let destination = load_payout_destination(&state.pool, &state.secrets, account_id).await?;
        return Ok(DisbursementRequest {
            reference,
            institution: destination.institution.as_str().to_owned(),
            account_number: destination.account_number,
            account_name: destination.account_name,
            amount,
        });
    }
    let store = sqlx::query!(
        "SELECT payout_institution, payout_account_name, payout_account_number_encrypted
         FROM loans JOIN stores ON stores.id = store_id WHERE loans.id = $1",
        disbursement.loan_id,
    )
    .fetch_one(&state.pool)
    .await?;
    Ok(DisbursementRequest {
        reference,
        institution: store.payout_institution,
        account_number: state
            .secrets
            .decrypt_text(&store.payout_account_number_encrypted)?,
        account_name: store.payout_account_name,
        amount,
    })
}
