//! What closes a loan early, and how such a payment lowers the installments.

use chrono::NaiveDate;
use rust_decimal::Decimal;

use super::{Components, Loan};
use crate::domain::{
    calendar::{add_days, add_months, count_days, to_business_date},
    money::Money,
    policy,
};

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub struct Payoff {
    pub date: NaiveDate,
    /// Negative if payments dated after `date` already exceed it.
    pub amount: Money,
    /// What paying on schedule would cost beyond `amount`.
    pub savings: Money,
    /// Present while `amount` is the cooling-off figure.
    pub cooling_off_last_date: Option<NaiveDate>,
}

impl Payoff {
    pub fn is_reached_by(&self, amount: Money) -> bool {
        amount.to_decimal() >= self.amount * policy::PAYOFF_THRESHOLD_SHARE
    }
}

impl Loan {
    pub fn calculate_payoff(
        &self,
        date: NaiveDate,
        last_cooling_off_date: Option<NaiveDate>,
    ) -> Payoff {
        let unpaid = self.get_unpaid().total();
        if !self.is_in_repayment() {
            return Payoff {
                date,
                amount: unpaid,
                savings: Money::ZERO,
                cooling_off_last_date: None,
            };
        }
        let regular_amount = unpaid - self.list_unearned_interest(date).into_iter().sum();
        let cooling_off = self.calculate_cooling_off(date, last_cooling_off_date);
        let cooling_off = cooling_off.filter(|&(amount, _)| amount < regular_amount);
        let amount = cooling_off.map_or(regular_amount, |(amount, _)| amount);
        Payoff {
            date,
            amount,
            savings: unpaid - amount,
            cooling_off_last_date: cooling_off.map(|(_, last_date)| last_date),
        }
    }

    /// Returns the figure and the last date of the cooling-off period, if `date` is within it.
    fn calculate_cooling_off(
        &self,
        date: NaiveDate,
        last_cooling_off_date: Option<NaiveDate>,
    ) -> Option<(Money, NaiveDate)> {
        let start_date = to_business_date(self.disbursed_at?);
        let is_repeat = last_cooling_off_date
            .is_some_and(|used_on| date < add_months(used_on, policy::REPEAT_COOLING_OFF_MONTHS));
        let day_count = if is_repeat {
            policy::REPEAT_COOLING_OFF_DAYS
        } else {
            policy::COOLING_OFF_DAYS
        };
        let last_date = add_days(start_date, day_count);
        if self.monthly_rate.is_zero() || self.is_cooled_off || date > last_date {
            return None;
        }
        let mut amount =
            self.get_net_proceeds() - self.get_total_paid() + self.get_total_cashback();
        if is_repeat {
            let elapsed_days = Decimal::from(count_days(start_date, date).max(0));
            let monthly_interest = self.get_net_proceeds() * self.monthly_rate.to_decimal();
            amount += Money::round_half_up(
                monthly_interest * elapsed_days / policy::DAYS_PER_INTEREST_MONTH,
            );
        }
        Some((amount, last_date))
    }

    /// Per installment. Interest is earned through the first installment due on or after `date`.
    fn list_unearned_interest(&self, date: NaiveDate) -> Vec<Money> {
        let current_index = self
            .installments
            .iter()
            .take_while(|installment| installment.due_date < date)
            .count();
        let installments = self.installments.iter().enumerate();
        installments
            .map(|(index, installment)| {
                if index > current_index {
                    installment.due.interest
                } else {
                    installment.payoff_interest_offset
                }
            })
            .collect()
    }

    /// Lowers the installments until `payoff.amount` is unpaid. Returns what earlier payments
    /// exceeded it by.
    pub(super) fn reduce_to_payoff(&mut self, payoff: &Payoff) -> Money {
        self.is_cooled_off |= payoff.cooling_off_last_date.is_some();
        self.waive_unearned_interest(payoff.date);

        // What remains is prepaid interest, or the cooling-off discount.
        let mut reduction = self.get_unpaid().total() - payoff.amount;
        for installment in self.installments.iter_mut().rev() {
            installment.due = installment.due - installment.get_unpaid().cover_from(&mut reduction);
        }

        let overpaid = reduction;
        for installment in self.installments.iter_mut().rev() {
            let returned = installment.paid.cover_from(&mut reduction);
            installment.due = installment.due - returned;
            installment.paid = installment.paid - returned;
        }
        overpaid
    }

    /// Unearned interest that is already paid becomes paid principal.
    fn waive_unearned_interest(&mut self, date: NaiveDate) {
        let unearned_amounts = self.list_unearned_interest(date);
        for (installment, unearned) in self.installments.iter_mut().zip(unearned_amounts) {
            let mut prepaid = unearned;
            installment.due.interest -= prepaid.take_up_to(installment.get_unpaid().interest);
            let transfer = Components {
                fee: Money::ZERO,
                interest: -prepaid,
                principal: prepaid,
            };
            installment.due = installment.due + transfer;
            installment.paid = installment.paid + transfer;
            installment.payoff_interest_offset = Money::ZERO;
        }
    }

    /// Moves what a payoff left unpaid to the first due date after `today`.
    pub(super) fn advance_shortfall(&mut self, today: NaiveDate) {
        let mut due_dates = self
            .installments
            .iter()
            .map(|installment| installment.due_date);
        let Some(next_due_date) = due_dates.find(|&due_date| due_date > today) else {
            return;
        };
        for installment in self
            .installments
            .iter_mut()
            .filter(|installment| !installment.is_paid())
        {
            installment.due_date = installment.due_date.min(next_due_date);
        }
    }
}
