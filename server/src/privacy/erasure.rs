//! Follows one deletion request until it is withdrawn or the borrower is erased.

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use super::deletion::load_deletion_status;
use crate::{
    AppState,
    borrower::BorrowerTransaction,
    disbursement::start_withdrawal,
    domain::{
        calendar::{add_days, to_instant},
        privacy::ErasureBlocker,
    },
    http::ApiResult,
    jobs::{Job, JobOutcome},
    payout_account::erase_payout_accounts,
    photo::delete_user_photos,
};

#[derive(Serialize, Deserialize)]
pub struct EraseBorrower {
    pub user_id: Uuid,
    /// Tells this request from a later one, which has its own job.
    pub requested_at: DateTime<Utc>,
}

impl Job for EraseBorrower {
    const KIND: &'static str = "erase_borrower";

    async fn run(self, state: &AppState) -> anyhow::Result<JobOutcome> {
        let Self {
            user_id,
            requested_at,
        } = self;
        let mut transaction = state.pool.begin().await?;
        sqlx::query!(
            "SELECT id FROM users WHERE id = $1 FOR NO KEY UPDATE",
            user_id
        )
        .fetch_one(&mut *transaction)
        .await?;
        let status = load_deletion_status(&mut *transaction, user_id, state.now()).await?;
        if status.requested_at != Some(requested_at) {
            return Ok(JobOutcome::Done);
        }

        if status
            .erasure_date
            .is_some_and(|date| date <= state.today())
        {
            sqlx::query_file!("src/privacy/erase.sql", user_id, state.now())
                .execute(&mut *transaction)
                .await?;
            erase_payout_accounts(&mut *transaction, user_id, state.now()).await?;
            transaction.commit().await?;
            // If this fails, the retry repeats the erasure above, which changes nothing.
            delete_user_photos(state, user_id).await?;
            return Ok(JobOutcome::Done);
        }

        transaction.rollback().await?;
        if status.waits_for == Some(ErasureBlocker::WalletBalance) {
            return_wallet_balance(state, user_id).await?;
        }
        // Daily even with a known date, because a refund can still reach the wallet.
        Ok(JobOutcome::RunAgainAt(to_instant(
            add_days(state.today(), 1),
            0,
        )))
    }
}

async fn return_wallet_balance(state: &AppState, user_id: Uuid) -> ApiResult<()> {
    let mut transaction = BorrowerTransaction::begin(state, user_id).await?;
    let summary = transaction.load_summary().await?;
    let is_allowed = summary.deletion_requested_at.is_some()
        && summary.check_security_hold(transaction.now).is_ok();
    if is_allowed && summary.wallet_balance.is_positive() {
        start_withdrawal(&mut transaction, None, summary.wallet_balance).await?;
    }
    transaction.commit().await
}
