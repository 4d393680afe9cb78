//! Records a disbursement and enqueues the job that sends it. Its amount waits in `Payables`.

use chrono::TimeDelta;
use uuid::Uuid;

use super::{
    queries::{Disbursement, DisbursementKind, DisbursementStatus, insert_disbursement},
    response::{DisbursementResponse, load_withdrawal_response},
    send::SendDisbursement,
};
use crate::{
    borrower::BorrowerTransaction,
    domain::{loan::Loan, money::Money},
    http::ApiResult,
    ledger::{Account, EntryKind, JournalEntry},
    payout_account::load_payout_account,
};

const FIRST_STORE_RETRY_DELAY: TimeDelta = TimeDelta::minutes(15);
const MAX_STORE_RETRY_DOUBLINGS: i32 = 6;

/// With no `payout_account_id`, the money goes to the borrower's oldest account.
pub async fn start_cash_disbursement(
    transaction: &mut BorrowerTransaction,
    loan: &Loan,
    payout_account_id: Option<Uuid>,
) -> ApiResult<()> {
    let disbursement = Disbursement {
        loan_id: Some(loan.id),
        payout_account_id: Some(resolve_account_id(transaction, payout_account_id).await?),
        ..build_disbursement(
            transaction,
            DisbursementKind::CashLoan,
            loan.get_net_proceeds(),
        )
    };
    Ok(enqueue_disbursement(transaction, &disbursement, TimeDelta::zero()).await?)
}

pub async fn start_store_disbursement(
    transaction: &mut BorrowerTransaction,
    loan: &Loan,
) -> sqlx::Result<()> {
    let disbursement = Disbursement {
        loan_id: Some(loan.id),
        ..build_disbursement(
            transaction,
            DisbursementKind::Store,
            loan.get_net_proceeds(),
        )
    };
    enqueue_disbursement(transaction, &disbursement, TimeDelta::zero()).await
}

/// Checks neither the PIN nor the security hold.
pub async fn start_withdrawal(
    transaction: &mut BorrowerTransaction,
    payout_account_id: Option<Uuid>,
    amount: Money,
) -> ApiResult<DisbursementResponse> {
    transaction.account().check_wallet_covers(amount)?;
    let disbursement = Disbursement {
        payout_account_id: Some(resolve_account_id(transaction, payout_account_id).await?),
        ..build_disbursement(transaction, DisbursementKind::Withdrawal, amount)
    };
    let entry = JournalEntry::new(EntryKind::Withdrawal).with_reference(disbursement.id);
    transaction.record_entry(&entry.post(Account::Wallet, Account::Payables, amount));
    enqueue_disbursement(transaction, &disbursement, TimeDelta::zero()).await?;
    load_withdrawal_response(
        transaction.connection(),
        disbursement.user_id,
        disbursement.id,
    )
    .await
}

/// The retry has a new reference, because the gateway replays the failure for the old one.
pub(super) async fn retry_store_disbursement(
    transaction: &mut BorrowerTransaction,
    failed: &Disbursement,
) -> sqlx::Result<()> {
    let retry = Disbursement {
        loan_id: failed.loan_id,
        attempt_number: failed.attempt_number + 1,
        ..build_disbursement(transaction, DisbursementKind::Store, failed.amount)
    };
    let doubling_count = (failed.attempt_number - 1).min(MAX_STORE_RETRY_DOUBLINGS);
    enqueue_disbursement(
        transaction,
        &retry,
        FIRST_STORE_RETRY_DELAY * (1 << doubling_count),
    )
    .await
}

async fn resolve_account_id(
    transaction: &mut BorrowerTransaction,
    payout_account_id: Option<Uuid>,
) -> ApiResult<Uuid> {
    let user_id = transaction.user_id;
    let account = load_payout_account(transaction.connection(), user_id, payout_account_id).await?;
    Ok(account.id)
}

fn build_disbursement(
    transaction: &BorrowerTransaction,
    kind: DisbursementKind,
    amount: Money,
) -> Disbursement {
    Disbursement {
        id: Uuid::now_v7(),
        user_id: transaction.user_id,
        kind,
        loan_id: None,
        payout_account_id: None,
        amount,
        status: DisbursementStatus::Sending,
        attempt_number: 1,
        is_submitted: false,
        created_at: transaction.now,
    }
}

async fn enqueue_disbursement(
    transaction: &mut BorrowerTransaction,
    disbursement: &Disbursement,
    delay: TimeDelta,
) -> sqlx::Result<()> {
    insert_disbursement(transaction.connection(), disbursement).await?;
    let job = SendDisbursement {
        disbursement_id: disbursement.id,
    };
    transaction.enqueue_job(job, transaction.now + delay).await
}
