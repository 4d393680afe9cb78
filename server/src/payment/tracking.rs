//! The job that follows a gateway payment from its start to its expiry.

use chrono::TimeDelta;
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use super::{
    collection::{create_collection, look_up_collection},
    model::{PaymentFailureReason, PaymentStatus},
    queries::load_payment,
    settlement::fail_payment,
};
use crate::{
    AppState,
    borrower::BorrowerTransaction,
    jobs::{Job, JobOutcome},
};

/// The request's handler calls the gateway first.
const FIRST_RUN_DELAY: TimeDelta = TimeDelta::seconds(5);

#[derive(Serialize, Deserialize)]
pub(super) struct TrackPayment {
    user_id: Uuid,
    payment_id: Uuid,
}

pub(super) async fn enqueue_tracking(
    transaction: &mut BorrowerTransaction,
    payment_id: Uuid,
) -> sqlx::Result<()> {
    let job = TrackPayment {
        user_id: transaction.user_id,
        payment_id,
    };
    transaction
        .enqueue_job(job, transaction.now + FIRST_RUN_DELAY)
        .await
}

impl Job for TrackPayment {
    const KIND: &'static str = "track_payment";

    async fn run(self, state: &AppState) -> anyhow::Result<JobOutcome> {
        let payment = load_payment(&state.pool, self.user_id, self.payment_id).await?;
        if payment.status == PaymentStatus::Succeeded {
            return Ok(JobOutcome::Done);
        }
        if state.now() < payment.expires_at {
            create_collection(state, self.user_id, &payment).await?;
            return Ok(JobOutcome::RunAgainAt(payment.expires_at));
        }
        // An unreachable gateway does not delay the expiry. The lookup is retried afterwards.
        let lookup_result = look_up_collection(state, payment.id).await;
        fail_payment(
            state,
            self.user_id,
            payment.id,
            PaymentFailureReason::Expired,
        )
        .await?;
        lookup_result?;
        Ok(JobOutcome::Done)
    }
}
