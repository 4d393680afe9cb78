//! A month's credit line bill: a `credit` loan with one installment.

#[cfg(test)]
mod tests;

use chrono::{DateTime, NaiveDate, Utc};
use uuid::Uuid;

use super::{
    calendar::{add_days, add_months, to_business_date, to_month_start},
    loan::{
        Components, Installment, Loan, LoanState, Product, ServicingContext, calculate_cashback,
    },
    money::Money,
    policy::CREDIT_BILL_DUE_DAY,
    rate::Rate,
};

/// Where a merchant's refund went. The first three amounts sum to the refund.
#[derive(Debug, PartialEq, Eq)]
pub struct RefundOutcome {
    pub bill_reduction: Money,
    pub wallet_amount: Money,
    pub cashback_reversed: Money,
    /// An unpaid Flexi fee on a bill that was refunded to zero.
    pub fee_waived: Money,
}

/// The first day after the month of a purchase that posts on `date`.
pub fn calculate_closing_date(date: NaiveDate) -> NaiveDate {
    add_months(to_month_start(date), 1)
}

pub fn calculate_bill_due_date(date: NaiveDate) -> NaiveDate {
    add_days(
        calculate_closing_date(date),
        i64::from(CREDIT_BILL_DUE_DAY) - 1,
    )
}

/// The bill of the month that contains `now`, with nothing on it yet.
pub fn create_empty_bill(id: Uuid, now: DateTime<Utc>) -> Loan {
    let today = to_business_date(now);
    let installment = Installment {
        earliest_step_date: calculate_closing_date(today),
        ..Installment::new(1, calculate_bill_due_date(today), Components::default())
    };
    Loan {
        id,
        product: Product::Credit,
        state: LoanState::Active,
        store_id: None,
        item_name: None,
        bill_month: Some(to_month_start(today)),
        principal: Money::ZERO,
        down_payment: Money::ZERO,
        processing_fee: Money::ZERO,
        monthly_rate: Rate::ZERO,
        is_cooled_off: false,
        created_at: now,
        disbursed_at: Some(now),
        last_paid_at: None,
        ended_at: None,
        installments: vec![installment],
    }
}

/// Raises this month's bill, which reopens it if it was fully paid or refunded to zero.
pub fn add_bill_charge(bill: &mut Loan, amount: Money) {
    bill.state = LoanState::Active;
    bill.ended_at = None;
    bill.principal += amount;
    let installment = &mut bill.installments[0];
    installment.due.principal += amount;
    installment.paid_at = None;
}

/// `amount` is at most the bill's principal. Call `Loan::settle` afterwards.
pub fn apply_bill_refund(
    bill: &mut Loan,
    amount: Money,
    refunded_at: DateTime<Utc>,
    context: &ServicingContext,
) -> RefundOutcome {
    bill.principal -= amount;
    let installment = &mut bill.installments[0];
    let mut remainder = amount;
    let unpaid = installment.get_unpaid();
    remainder.take_up_to(unpaid.principal);
    installment.due.principal -= amount;
    installment.paid.principal -= remainder;
    installment.paid.fee += remainder.take_up_to(unpaid.fee);

    let retained_cashback = calculate_cashback(installment.paid.total().min(context.credit_limit));
    let bill_reduction = amount - remainder;
    let cashback_reversed =
        remainder.take_up_to((installment.cashback - retained_cashback).max(Money::ZERO));
    installment.cashback -= cashback_reversed;

    let mut fee_waived = Money::ZERO;
    if bill.principal.is_zero() {
        fee_waived = installment.get_unpaid().fee;
        bill.state = LoanState::Cancelled;
        bill.ended_at = Some(context.now);
    } else if !installment.is_paid() && installment.paid == installment.due {
        installment.paid_at = bill.last_paid_at.max(Some(refunded_at));
    }
    RefundOutcome {
        bill_reduction,
        wallet_amount: remainder,
        cashback_reversed,
        fee_waived,
    }
}
