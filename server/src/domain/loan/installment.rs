use chrono::{DateTime, NaiveDate, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::Components;
use crate::domain::{
    amortization::{split_installments, split_interest},
    calendar::{add_days, add_months, count_days, subtract_months, to_business_date},
    money::Money,
    policy::DUE_SOON_DAYS,
    pricing::Pricing,
    rewards::RewardEvent,
};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum InstallmentStatus {
    Upcoming,
    Due,
    Paid,
    Overdue,
}

/// Decoded from an SQL row value, so the field order matches `load_loans`.
#[derive(Clone, Copy, Debug, PartialEq, Eq, sqlx::Type)]
#[sqlx(type_name = "record")]
pub struct Installment {
    /// Starts at 1.
    pub seq: i32,
    pub due_date: NaiveDate,
    /// The streak step counts no sooner than this, so prepaying buys no tier.
    pub earliest_step_date: NaiveDate,
    pub due: Components,
    pub paid: Components,
    /// Interest that a payoff does not charge, because it was paid before a term extension.
    pub payoff_interest_offset: Money,
    pub cashback: Money,
    /// When the installment became fully paid.
    pub paid_at: Option<DateTime<Utc>>,
}

impl Installment {
    pub fn new(seq: i32, due_date: NaiveDate, due: Components) -> Self {
        Self {
            seq,
            due_date,
            earliest_step_date: subtract_months(due_date, 1),
            due,
            paid: Components::default(),
            payoff_interest_offset: Money::ZERO,
            cashback: Money::ZERO,
            paid_at: None,
        }
    }

    pub fn get_unpaid(&self) -> Components {
        self.due - self.paid
    }

    pub fn is_paid(&self) -> bool {
        self.paid_at.is_some()
    }

    pub fn is_paid_on_time(&self) -> bool {
        self.paid_at
            .is_some_and(|paid_at| to_business_date(paid_at) <= self.due_date)
    }

    pub(super) fn get_status(&self, today: NaiveDate) -> InstallmentStatus {
        match count_days(today, self.due_date) {
            _ if self.is_paid() => InstallmentStatus::Paid,
            ..0 => InstallmentStatus::Overdue,
            0..=DUE_SOON_DAYS => InstallmentStatus::Due,
            _ => InstallmentStatus::Upcoming,
        }
    }

    /// An unpaid installment has a reset dated the day after it is due, which takes effect only
    /// if that day arrives first.
    pub(super) fn get_reward_event(&self) -> RewardEvent {
        match self.paid_at {
            Some(paid_at) if self.is_paid_on_time() => RewardEvent {
                date: to_business_date(paid_at).max(self.earliest_step_date),
                is_on_time: true,
            },
            _ => RewardEvent {
                date: add_days(self.due_date, 1),
                is_on_time: false,
            },
        }
    }
}

/// Installment n is due n months after `start_date`.
pub fn build_schedule(pricing: &Pricing, start_date: NaiveDate) -> Vec<Installment> {
    let amounts = split_installments(pricing.total_repayable, pricing.term_months);
    let parts = split_interest(pricing.amount_financed, &amounts);
    (1_i32..)
        .zip(parts)
        .map(|(seq, due)| Installment::new(seq, add_months(start_date, seq.unsigned_abs()), due))
        .collect()
}
