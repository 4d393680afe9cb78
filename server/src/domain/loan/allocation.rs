//! The split of one payment over a loan's installments.

use chrono::{DateTime, NaiveDate, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::{Components, Loan, ServicingContext};
use crate::domain::{calendar::to_business_date, money::Money};

#[derive(Clone, Copy, Debug)]
pub struct LoanPayment {
    pub amount: Money,
    pub paid_at: DateTime<Utc>,
    /// The start date of a payment that was started as a payoff and paid within its 24 hours.
    pub payoff_date: Option<NaiveDate>,
}

/// What one payment put on one installment.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Allocation {
    pub seq: i32,
    pub due_date: NaiveDate,
    pub amount: Money,
    pub is_fully_paid: bool,
}

#[derive(Clone, Debug, Default, PartialEq, Eq)]
pub struct PaymentOutcome {
    pub allocations: Vec<Allocation>,
    pub applied: Components,
    /// The part of the payment that belongs in the wallet.
    pub excess: Money,
    /// What a payoff took off the installments.
    pub savings: Money,
    /// Earlier payments that a payoff returns to the wallet.
    pub returned: Money,
}

impl Loan {
    /// Pays the oldest installment first. Call `settle` afterwards.
    pub fn apply_payment(
        &mut self,
        payment: &LoanPayment,
        context: &ServicingContext,
    ) -> PaymentOutcome {
        let mut outcome = PaymentOutcome {
            excess: payment.amount,
            ..PaymentOutcome::default()
        };
        if !self.is_in_repayment() {
            return outcome;
        }
        // An installment is fully paid no earlier than the latest payment that went into it.
        let latest_paid_at = self
            .last_paid_at
            .map_or(payment.paid_at, |last| last.max(payment.paid_at));
        self.last_paid_at = Some(latest_paid_at);

        let payoff_date = payment
            .payoff_date
            .unwrap_or(to_business_date(latest_paid_at));
        let payoff = self.calculate_payoff(payoff_date, context.last_cooling_off_date);
        if payoff.savings.is_positive() && payoff.is_reached_by(payment.amount) {
            outcome.savings = payoff.savings;
            outcome.returned = self.reduce_to_payoff(&payoff);
        }

        for installment in self
            .installments
            .iter_mut()
            .filter(|installment| !installment.is_paid())
        {
            let covered = installment.get_unpaid().cover_from(&mut outcome.excess);
            installment.paid = installment.paid + covered;
            outcome.applied = outcome.applied + covered;
            if installment.paid == installment.due {
                installment.paid_at = Some(latest_paid_at);
            }
            if covered.total().is_positive() {
                outcome.allocations.push(Allocation {
                    seq: installment.seq,
                    due_date: installment.due_date,
                    amount: covered.total(),
                    is_fully_paid: installment.is_paid(),
                });
            }
        }

        if outcome.savings.is_positive() {
            self.advance_shortfall(context.today());
        }
        outcome
    }

    /// Dates each paid installment as if `payments` had arrived in the order that they were paid.
    pub fn backdate_installments(&mut self, mut payments: Vec<(DateTime<Utc>, Money)>) {
        payments.sort();
        let mut cumulative_due = Money::ZERO;
        for installment in &mut self.installments {
            cumulative_due += installment.due.total();
            let mut cumulative_paid = Money::ZERO;
            let covering_payment = payments.iter().find(|&&(_, amount)| {
                cumulative_paid += amount;
                cumulative_paid >= cumulative_due
            });
            if let (Some(paid_at), Some(&(covered_at, _))) = (installment.paid_at, covering_payment)
            {
                installment.paid_at = Some(paid_at.min(covered_at));
            }
        }
    }
}
