//! Pays due installments from the wallet, each in full, oldest first.

use chrono::{DateTime, NaiveDate, Utc};

use super::queries::{find_funds_held_since, list_unpaid_installments};
use crate::{
    borrower::BorrowerTransaction,
    domain::{
        calendar::{add_days, to_end_of_day, to_instant},
        money::Money,
        policy::AUTO_PAY_HOUR,
    },
    http::ApiResult,
    payment::{has_pending_payment, pay_automatically},
};

#[derive(Clone, Copy)]
pub enum AutoPayRun {
    /// At 08:00 on this business date. It skips a loan that has a pending payment.
    Morning(NaiveDate),
    /// At the end of this business date, before anything is marked overdue.
    DayEnd(NaiveDate),
    /// After a cash-in that was paid at this time.
    CashIn(DateTime<Utc>),
}

impl AutoPayRun {
    fn get_last_due_date(self, transaction: &BorrowerTransaction) -> NaiveDate {
        let today = transaction.today();
        match self {
            Self::Morning(date) | Self::DayEnd(date) => date,
            Self::CashIn(_) if transaction.now >= to_instant(today, AUTO_PAY_HOUR) => today,
            Self::CashIn(_) => add_days(today, -1),
        }
    }

    fn get_effective_time(self, now: DateTime<Utc>) -> DateTime<Utc> {
        match self {
            Self::Morning(date) | Self::DayEnd(date) => now.min(to_end_of_day(date)),
            Self::CashIn(paid_at) => paid_at,
        }
    }
}

/// Idempotent. It saves the loans that it pays, so load a loan after it.
pub async fn run_auto_pay(transaction: &mut BorrowerTransaction, run: AutoPayRun) -> ApiResult<()> {
    if !transaction.account().is_auto_pay_enabled {
        return Ok(());
    }
    let last_due_date = run.get_last_due_date(transaction);
    let run_time = run.get_effective_time(transaction.now);
    let mut skipped_loan_ids = Vec::new();
    let mut total_paid = Money::ZERO;

    // The list is read again after each payment, which can lower the loan's later installments.
    while let Some(installment) = list_unpaid_installments(transaction, last_due_date)
        .await?
        .into_iter()
        .find(|installment| !skipped_loan_ids.contains(&installment.loan_id))
    {
        let (loan_id, amount) = (installment.loan_id, installment.amount_unpaid);
        if amount > transaction.account().wallet_balance
            || (matches!(run, AutoPayRun::Morning(_))
                && has_pending_payment(transaction, loan_id).await?)
        {
            // A payment goes to a loan's oldest installment, so its later ones wait too.
            skipped_loan_ids.push(loan_id);
            continue;
        }
        // If the funds have been there since the due date, its run was missed during downtime.
        let deadline = to_end_of_day(installment.due_date);
        let is_missed_run = deadline < run_time
            && find_funds_held_since(transaction, deadline).await? >= total_paid + amount;
        let paid_at = if is_missed_run { deadline } else { run_time };
        pay_automatically(transaction, loan_id, amount, paid_at).await?;
        total_paid += amount;
    }
    Ok(())
}

/// Returns what the wallet lacks for auto-pay on `due_date`. It is zero if auto-pay is off or no
/// installment is due on that date.
pub async fn calculate_auto_pay_shortfall(
    transaction: &mut BorrowerTransaction,
    due_date: NaiveDate,
) -> ApiResult<Money> {
    if !transaction.account().is_auto_pay_enabled {
        return Ok(Money::ZERO);
    }
    let installments = list_unpaid_installments(transaction, due_date).await?;
    if !installments
        .iter()
        .any(|installment| installment.due_date == due_date)
    {
        return Ok(Money::ZERO);
    }
    let total_unpaid: Money = installments
        .iter()
        .map(|installment| installment.amount_unpaid)
        .sum();
    Ok((total_unpaid - transaction.account().wallet_balance).max(Money::ZERO))
}
