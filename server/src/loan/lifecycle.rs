//! Opening, disbursing, cancelling and reinstating a loan, with the journal entry of each.

use chrono::{DateTime, Utc};

use super::save::{insert_loan, save_loan};
use crate::{
    borrower::BorrowerTransaction,
    domain::{
        calendar::{add_months, to_business_date},
        loan::{Installment, Loan, LoanState},
        money::Money,
    },
    ledger::{Account, EntryKind, JournalEntry},
};

/// Stores a new loan, which uses the limit and leaves its net proceeds in `Payables`.
pub async fn open_loan(transaction: &mut BorrowerTransaction, loan: &Loan) -> sqlx::Result<()> {
    transaction.record_entry(&build_origination_entry(loan));
    insert_loan(transaction, loan).await
}

/// Opens repayment.
pub async fn mark_loan_disbursed(
    transaction: &mut BorrowerTransaction,
    loan: &mut Loan,
    disbursed_at: DateTime<Utc>,
) -> sqlx::Result<()> {
    let stored = loan.clone();
    loan.disbursed_at = Some(disbursed_at);
    save_loan(transaction, &stored, loan).await
}

/// Frees the limit and takes the net proceeds back out of `Payables`. Returns what goes to the
/// wallet: the payments so far, less cashback. The loan must not be cancelled already.
pub async fn cancel_loan(
    transaction: &mut BorrowerTransaction,
    loan: &mut Loan,
) -> sqlx::Result<Money> {
    let stored = loan.clone();
    loan.state = LoanState::Cancelled;
    loan.ended_at = Some(transaction.now);

    let cashback = stored.get_total_cashback();
    let refund = (stored.get_total_paid() - cashback).max(Money::ZERO);
    // Cooling-off has already reversed the expense.
    let cashback_expense = if stored.is_cooled_off {
        Money::ZERO
    } else {
        cashback
    };
    let entry = JournalEntry::new(EntryKind::Cancellation)
        .for_loan(loan.id)
        .post_unpaid_change(
            Account::FinanceIncome,
            loan.get_unpaid() - stored.get_unpaid(),
        )
        .post(
            Account::Payables,
            Account::FinanceIncome,
            stored.get_net_proceeds(),
        )
        .post(Account::FinanceIncome, Account::Wallet, refund)
        .post(
            Account::FinanceIncome,
            Account::CashbackExpense,
            cashback_expense,
        );
    transaction.record_entry(&entry);
    save_loan(transaction, &stored, loan).await?;
    Ok(refund)
}

/// Restores a loan that was cancelled before disbursement, with due dates counted from `disbursed_at`.
pub async fn reinstate_loan(
    transaction: &mut BorrowerTransaction,
    loan: &mut Loan,
    disbursed_at: DateTime<Utc>,
) -> sqlx::Result<()> {
    let stored = loan.clone();
    loan.state = LoanState::Active;
    loan.ended_at = None;
    loan.disbursed_at = Some(disbursed_at);
    for installment in &mut loan.installments {
        let due_date = add_months(
            to_business_date(disbursed_at),
            installment.seq.unsigned_abs(),
        );
        *installment = Installment::new(installment.seq, due_date, installment.due);
    }
    transaction.record_entry(&build_origination_entry(loan));
    save_loan(transaction, &stored, loan).await
}

fn build_origination_entry(loan: &Loan) -> JournalEntry {
    JournalEntry::new(EntryKind::Origination)
        .for_loan(loan.id)
        .post(
            Account::LoanPrincipal,
            Account::Payables,
            loan.get_net_proceeds(),
        )
        .post(
            Account::LoanPrincipal,
            Account::FinanceIncome,
            loan.processing_fee,
        )
        .post(
            Account::LoanCharges,
            Account::FinanceIncome,
            loan.get_unpaid().charges(),
        )
}
