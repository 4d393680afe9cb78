use serde::{Deserialize, Serialize};
use uuid::Uuid;

use super::{CancellationReason, cancel_purchase};
use crate::{
    AppState,
    borrower::BorrowerTransaction,
    domain::loan::LoanState,
    jobs::{Job, JobOutcome},
    loan::load_locked_loan,
};

/// Cancels a purchase that was not handed over by its deadline.
#[derive(Serialize, Deserialize)]
pub(super) struct ExpirePurchase {
    pub user_id: Uuid,
    pub loan_id: Uuid,
}

impl Job for ExpirePurchase {
    const KIND: &'static str = "expire_purchase";

    async fn run(self, state: &AppState) -> anyhow::Result<JobOutcome> {
        let mut transaction = BorrowerTransaction::begin(state, self.user_id).await?;
        let loan = load_locked_loan(&mut transaction, self.loan_id).await?;
        if loan.state == LoanState::Active && loan.disbursed_at.is_none() {
            cancel_purchase(&mut transaction, loan.id, CancellationReason::Expired).await?;
            transaction.commit().await?;
        }
        Ok(JobOutcome::Done)
    }
}
