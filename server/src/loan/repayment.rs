//! Applies received money to a loan and records it in the ledger.

use chrono::{DateTime, Utc};
use uuid::Uuid;

use super::save::save_loan;
use crate::{
    borrower::BorrowerTransaction,
    domain::{
        loan::{Components, Loan, LoanPayment, PaymentOutcome, Product},
        money::Money,
    },
    ledger::{Account, EntryKind, JournalEntry},
};

#[derive(Clone, Copy, PartialEq, Eq)]
pub enum PaymentSource {
    /// The caller has checked that the wallet covers the amount.
    Wallet,
    Gateway,
}

pub struct Repayment {
    pub outcome: PaymentOutcome,
    pub cashback: Money,
}

/// Accepts a loan in any state: what the loan cannot take goes to the wallet, or stays there.
///
/// It reads earlier payments from the ledger, so a payment dated before another one in the same
/// transaction does not see that one.
pub async fn repay_loan(
    transaction: &mut BorrowerTransaction,
    loan: &mut Loan,
    payment_id: Uuid,
    source: PaymentSource,
    payment: &LoanPayment,
) -> sqlx::Result<Repayment> {
    let stored = loan.clone();
    let outcome = loan.apply_payment(payment, &transaction.get_servicing_context());
    if stored
        .last_paid_at
        .is_some_and(|last_paid_at| payment.paid_at < last_paid_at)
    {
        let mut payments = load_payment_history(transaction, loan).await?;
        payments.push((payment.paid_at, payment.amount));
        loan.backdate_installments(payments);
    }

    let create_entry = |kind| {
        JournalEntry::new(kind)
            .for_loan(stored.id)
            .with_reference(payment_id)
            .with_effective_at(payment.paid_at)
    };
    let source_account = match source {
        PaymentSource::Wallet => Account::Wallet,
        PaymentSource::Gateway => Account::Gateway,
    };
    let repaid = Components::default() - outcome.applied;
    transaction.record_entry(
        &create_entry(EntryKind::Repayment).post_unpaid_change(source_account, repaid),
    );
    if source == PaymentSource::Gateway {
        transaction.record_entry(&create_entry(EntryKind::Overpayment).post(
            Account::Gateway,
            Account::Wallet,
            outcome.excess,
        ));
    }

    let mut waiver = create_entry(EntryKind::PayoffWaiver)
        .post_unpaid_change(
            Account::FinanceIncome,
            loan.get_unpaid() - stored.get_unpaid() - repaid,
        )
        .post(Account::FinanceIncome, Account::Wallet, outcome.returned);
    if loan.is_cooled_off && !stored.is_cooled_off {
        // The cooling-off figure includes the cashback already given.
        waiver = waiver.post(
            Account::FinanceIncome,
            Account::CashbackExpense,
            loan.get_total_cashback(),
        );
        transaction.record_cooling_off();
    }
    transaction.record_entry(&waiver);

    let cashback = settle_loan(transaction, &stored, loan).await?;
    Ok(Repayment { outcome, cashback })
}

/// Credits any cashback that is due, closes the loan if it is fully paid, and saves it.
/// Returns the cashback.
pub async fn settle_loan(
    transaction: &mut BorrowerTransaction,
    stored: &Loan,
    loan: &mut Loan,
) -> sqlx::Result<Money> {
    let cashback = loan.settle(&transaction.get_servicing_context());
    let entry = JournalEntry::new(EntryKind::Cashback).for_loan(loan.id);
    transaction.record_entry(&entry.post(Account::CashbackExpense, Account::Wallet, cashback));
    save_loan(transaction, stored, loan).await?;
    Ok(cashback)
}

/// Money that arrived after the loan closed counts too, except on a credit bill, where it may
/// have gone to the wallet before later purchases raised the bill.
async fn load_payment_history(
    transaction: &mut BorrowerTransaction,
    loan: &Loan,
) -> sqlx::Result<Vec<(DateTime<Utc>, Money)>> {
    sqlx::query!(
        r#"SELECT effective_at, amount AS "amount: Money" FROM postings
           WHERE user_id = $1 AND loan_id = $2 AND (kind = 'repayment' OR (kind = 'overpayment' AND $3))"#,
        transaction.user_id,
        loan.id,
        loan.product != Product::Credit,
    )
    .map(|row| (row.effective_at, row.amount))
    .fetch_all(transaction.connection())
    .await
}
