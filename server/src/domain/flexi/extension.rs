//! Spreads a loan's unpaid balance over a longer term.

use chrono::NaiveDate;
use rust_decimal::Decimal;

use super::{FlexiPlan, calculate_fee, count_term_months};
use crate::domain::{
    amortization::{split_installments, split_interest},
    calendar::{add_days, add_months, to_business_date},
    loan::{Components, Installment, Loan, Product},
    money::Money,
    policy,
};

pub(super) fn plan_extension(
    loan: &Loan,
    next_index: usize,
    term_months: u32,
) -> Option<FlexiPlan> {
    let old_term_months = count_term_months(loan);
    let offered_terms = old_term_months + 1..=policy::MAX_TERM_MONTHS;
    if loan.product == Product::Credit || !offered_terms.contains(&term_months) {
        return None;
    }
    let unpaid = loan.get_unpaid();
    let added_months = Decimal::from(term_months - old_term_months);
    let added_interest =
        Money::round_half_up(unpaid.principal * loan.monthly_rate.to_decimal() * added_months);
    let fee = calculate_fee(
        loan,
        term_months,
        unpaid.total() * policy::FLEXI_EXTENSION_FEE_SHARE,
    );
    let balance = unpaid
        + Components {
            fee,
            interest: added_interest,
            principal: Money::ZERO,
        };
    let shares = spread_balance(balance, term_months - u32::try_from(next_index).ok()?)?;

    let mut extended = loan.clone();
    let added_seqs = old_term_months.cast_signed() + 1..=term_months.cast_signed();
    extended.installments.extend(
        added_seqs
            .zip(list_later_due_dates(loan))
            .map(|(seq, due_date)| Installment::new(seq, due_date, Components::default())),
    );
    for (installment, share) in extended.installments[next_index..].iter_mut().zip(shares) {
        installment.due = installment.paid + share;
        installment.payoff_interest_offset = installment.paid.interest.min(share.interest);
    }
    Some(FlexiPlan {
        loan: extended,
        fee,
        added_interest,
    })
}

/// Returns `None` if `balance` is too small to give each installment more than its fee.
fn spread_balance(balance: Components, installment_count: u32) -> Option<Vec<Components>> {
    let even_fee = Money::round_down(balance.fee.to_decimal() / Decimal::from(installment_count));
    let mut fees = vec![even_fee; installment_count as usize - 1];
    fees.push(balance.fee - fees.iter().copied().sum());

    let amounts = split_installments(balance.total(), installment_count);
    let amounts_without_fee: Vec<Money> = amounts
        .iter()
        .zip(&fees)
        .map(|(&amount, &fee)| amount - fee)
        .collect();
    if !amounts_without_fee
        .iter()
        .all(|amount| amount.is_positive())
    {
        return None;
    }
    let shares = split_interest(balance.principal, &amounts_without_fee);
    Some(
        shares
            .into_iter()
            .zip(fees)
            .map(|(share, fee)| Components { fee, ..share })
            .collect(),
    )
}

/// The loan's monthly dates after its last installment.
fn list_later_due_dates(loan: &Loan) -> impl Iterator<Item = NaiveDate> {
    let anchor_date = find_anchor_date(loan);
    let last_due_date = loan.installments.last().map(|last| last.due_date);
    (1..)
        .map(move |month_count| add_months(anchor_date, month_count))
        .filter(move |&date| Some(date) > last_due_date)
}

/// The date from which the schedule counts its months, which keeps a 31st from drifting to the
/// 28th. It is the day of acceptance, the day before for a quote made just before midnight, or
/// the day of a late disbursement.
fn find_anchor_date(loan: &Loan) -> NaiveDate {
    let accepted_date = to_business_date(loan.created_at);
    let disbursed_date = loan.disbursed_at.map_or(accepted_date, to_business_date);
    let count_mismatches = |&anchor_date: &NaiveDate| {
        let installments = loan.installments.iter();
        installments
            .filter(|item| item.due_date != add_months(anchor_date, item.seq.unsigned_abs()))
            .count()
    };
    [accepted_date, add_days(accepted_date, -1), disbursed_date]
        .into_iter()
        .min_by_key(count_mismatches)
        .unwrap_or(accepted_date)
}
