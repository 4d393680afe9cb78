//! Adds charges to the current month's bill, and closes each bill when its month ends.

use serde::{Deserialize, Serialize};
use uuid::Uuid;

use super::queries::find_bill_id;
use crate::{
    AppState,
    borrower::BorrowerTransaction,
    domain::{
        calendar::{to_instant, to_month_start},
        credit_bill::{add_bill_charge, calculate_closing_date, create_empty_bill},
        loan::Loan,
        money::Money,
    },
    http::ApiResult,
    jobs::{Job, JobOutcome},
    ledger::{Account, EntryKind, JournalEntry},
    loan::{load_locked_loan, open_loan, save_loan, settle_loan},
};

/// Debits the bill and credits `Payables`, even over the limit. Returns the bill's loan id.
pub async fn add_to_current_bill(
    transaction: &mut BorrowerTransaction,
    amount: Money,
    entry_kind: EntryKind,
    reference_id: Uuid,
) -> ApiResult<Uuid> {
    let stored = load_or_open_current_bill(transaction).await?;
    let mut bill = stored.clone();
    add_bill_charge(&mut bill, amount);
    let entry = JournalEntry::new(entry_kind)
        .for_loan(bill.id)
        .with_reference(reference_id)
        .post(Account::LoanPrincipal, Account::Payables, amount);
    transaction.record_entry(&entry);
    save_loan(transaction, &stored, &bill).await?;
    Ok(bill.id)
}

async fn load_or_open_current_bill(transaction: &mut BorrowerTransaction) -> ApiResult<Loan> {
    let (user_id, today) = (transaction.user_id, transaction.today());
    let loan_id = find_bill_id(transaction.connection(), user_id, to_month_start(today)).await?;
    if let Some(loan_id) = loan_id {
        return load_locked_loan(transaction, loan_id).await;
    }

    let bill = create_empty_bill(Uuid::now_v7(), transaction.now);
    open_loan(transaction, &bill).await?;
    let job = CloseCreditBill {
        user_id,
        loan_id: bill.id,
    };
    transaction
        .enqueue_job(job, to_instant(calculate_closing_date(today), 0))
        .await?;
    Ok(bill)
}

/// Closes a bill that was fully paid during its month, and credits its cashback. Any other bill
/// closes with its last payment.
#[derive(Serialize, Deserialize)]
pub struct CloseCreditBill {
    user_id: Uuid,
    loan_id: Uuid,
}

impl Job for CloseCreditBill {
    const KIND: &'static str = "close_credit_bill";

    async fn run(self, state: &AppState) -> anyhow::Result<JobOutcome> {
        let mut transaction = BorrowerTransaction::begin(state, self.user_id).await?;
        let stored = load_locked_loan(&mut transaction, self.loan_id).await?;
        settle_loan(&mut transaction, &stored, &mut stored.clone()).await?;
        transaction.commit().await?;
        Ok(JobOutcome::Done)
    }
}
