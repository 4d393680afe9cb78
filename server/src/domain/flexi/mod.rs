//! Flexi: moving the next due date, or extending the term to lower the installments.

mod extension;
#[cfg(test)]
mod tests;

use chrono::NaiveDate;
use rust_decimal::Decimal;

use super::{
    calendar::{add_days, add_months, subtract_months},
    loan::{Loan, LoanStatus},
    money::Money,
    policy,
    pricing::is_small_loan,
};

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum FlexiChange {
    MoveDate { day_count: u32 },
    ExtendTerm { term_months: u32 },
}

/// The loan after a change, and what the change adds to it.
#[derive(Debug)]
pub struct FlexiPlan {
    pub loan: Loan,
    pub fee: Money,
    pub added_interest: Money,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum FlexiBlock {
    Ended,
    NotDisbursed,
    Overdue,
    BillOpen { available_date: NaiveDate },
    UsedRecently { available_date: NaiveDate },
}

pub fn calculate_next_flexi_date(change_date: NaiveDate) -> NaiveDate {
    add_months(change_date, policy::FLEXI_INTERVAL_MONTHS)
}

pub fn check_flexi_allowed(
    loan: &Loan,
    last_change_date: Option<NaiveDate>,
    today: NaiveDate,
) -> Result<(), FlexiBlock> {
    match loan.get_status(today) {
        LoanStatus::Closed | LoanStatus::Cancelled => return Err(FlexiBlock::Ended),
        LoanStatus::Overdue => return Err(FlexiBlock::Overdue),
        LoanStatus::Active => {}
    }
    if !loan.is_in_repayment() {
        return Err(FlexiBlock::NotDisbursed);
    }
    if let Some(month) = loan.bill_month.filter(|_| loan.is_open_bill(today)) {
        let available_date = add_months(month, 1);
        return Err(FlexiBlock::BillOpen { available_date });
    }
    match last_change_date.map(calculate_next_flexi_date) {
        Some(available_date) if today < available_date => {
            Err(FlexiBlock::UsedRecently { available_date })
        }
        _ => Ok(()),
    }
}

/// Returns `None` if `loan` does not offer `change`.
pub fn plan_change(loan: &Loan, change: FlexiChange) -> Option<FlexiPlan> {
    let next_index = loan.installments.iter().position(|item| !item.is_paid())?;
    match change {
        FlexiChange::MoveDate { day_count } => plan_date_move(loan, next_index, day_count),
        FlexiChange::ExtendTerm { term_months } => {
            extension::plan_extension(loan, next_index, term_months)
        }
    }
}

/// Every change that `loan` offers: the date moves, then the extensions, each in ascending order.
pub fn list_plans(loan: &Loan) -> impl Iterator<Item = (FlexiChange, FlexiPlan)> {
    let moves =
        (1..=policy::FLEXI_MAX_MOVE_DAYS).map(|day_count| FlexiChange::MoveDate { day_count });
    let extensions =
        (1..=policy::MAX_TERM_MONTHS).map(|term_months| FlexiChange::ExtendTerm { term_months });
    moves
        .chain(extensions)
        .filter_map(|change| Some((change, plan_change(loan, change)?)))
}

fn plan_date_move(loan: &Loan, next_index: usize, day_count: u32) -> Option<FlexiPlan> {
    if !(1..=policy::FLEXI_MAX_MOVE_DAYS).contains(&day_count) {
        return None;
    }
    let next = &loan.installments[next_index];
    let due_date = add_days(next.due_date, day_count.into());
    // Unpaid installments must stay in due date order.
    let following = loan.installments.get(next_index + 1);
    if following.is_some_and(|following| following.due_date < due_date) {
        return None;
    }
    let fee_share = policy::FLEXI_MOVE_FEE_PER_DAY * Decimal::from(day_count);
    let fee = calculate_fee(
        loan,
        count_term_months(loan),
        next.get_unpaid().total() * fee_share,
    );

    let mut loan = loan.clone();
    let moved = &mut loan.installments[next_index];
    moved.due_date = due_date;
    moved.earliest_step_date = moved.earliest_step_date.max(subtract_months(due_date, 1));
    moved.due.fee += fee;
    Some(FlexiPlan {
        loan,
        fee,
        added_interest: Money::ZERO,
    })
}

fn count_term_months(loan: &Loan) -> u32 {
    loan.installments
        .last()
        .map_or(0, |last| last.seq.unsigned_abs())
}

/// A fee would take a small loan past its legal ceiling.
fn calculate_fee(loan: &Loan, new_term_months: u32, unrounded_fee: Decimal) -> Money {
    if is_small_loan(loan.get_amount_financed(), new_term_months) {
        Money::ZERO
    } else {
        Money::round_half_up(unrounded_fee)
    }
}
