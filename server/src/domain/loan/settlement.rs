//! What follows once installments are paid: cashback, streak events and closing.

use super::{Installment, Loan, LoanState, LoanStatus, Product, ServicingContext};
use crate::domain::{money::Money, policy::CASHBACK_SHARE, rewards::RewardEvent};

pub fn calculate_cashback(amount_paid: Money) -> Money {
    Money::round_half_up(amount_paid * CASHBACK_SHARE)
}

impl Loan {
    /// Grants the cashback not yet given and closes a fully paid loan. Returns the new cashback.
    pub fn settle(&mut self, context: &ServicingContext) -> Money {
        let today = context.today();
        if self.state == LoanState::Active && self.get_status(today) == LoanStatus::Closed {
            self.state = LoanState::Closed;
            self.ended_at = Some(context.now);
        }
        if !self.earns_rewards() || self.is_open_bill(today) {
            return Money::ZERO;
        }
        let is_bill = self.product == Product::Credit;
        let mut new_cashback = Money::ZERO;
        for installment in &mut self.installments {
            if installment.is_paid_on_time() && installment.cashback.is_zero() {
                let paid = installment.paid.total();
                installment.cashback = calculate_cashback(if is_bill {
                    paid.min(context.credit_limit)
                } else {
                    paid
                });
                new_cashback += installment.cashback;
            }
        }
        new_cashback
    }

    pub fn earns_rewards(&self) -> bool {
        self.disbursed_at.is_some() && self.state != LoanState::Cancelled && !self.is_cooled_off
    }

    pub fn get_reward_event(&self, installment: &Installment) -> Option<RewardEvent> {
        self.earns_rewards().then(|| installment.get_reward_event())
    }
}
