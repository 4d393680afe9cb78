//! A loan with its installments, and the rules that change it.

mod allocation;
mod components;
mod installment;
mod payoff;
mod settlement;
#[cfg(test)]
mod tests;

pub use allocation::{Allocation, LoanPayment, PaymentOutcome};
use chrono::{DateTime, NaiveDate, Utc};
pub use components::Components;
pub use installment::{Installment, InstallmentStatus, build_schedule};
pub use payoff::Payoff;
use serde::{Deserialize, Serialize};
pub use settlement::calculate_cashback;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    calendar::{add_months, to_business_date},
    money::Money,
    pricing::Pricing,
    rate::Rate,
};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum Product {
    Installment,
    Cash,
    /// One month's credit line bill.
    Credit,
}

/// The stored part of the status.
#[derive(Clone, Copy, Debug, PartialEq, Eq, sqlx::Type)]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum LoanState {
    Active,
    Closed,
    Cancelled,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum LoanStatus {
    Active,
    Overdue,
    Closed,
    Cancelled,
}

#[derive(Clone, Debug, PartialEq, Eq)]
pub struct Loan {
    pub id: Uuid,
    pub product: Product,
    pub state: LoanState,
    pub store_id: Option<Uuid>,
    pub item_name: Option<String>,
    /// The first day of a credit bill's month.
    pub bill_month: Option<NaiveDate>,
    pub principal: Money,
    pub down_payment: Money,
    pub processing_fee: Money,
    pub monthly_rate: Rate,
    pub is_cooled_off: bool,
    pub created_at: DateTime<Utc>,
    /// When the cash was sent or the item handed over.
    pub disbursed_at: Option<DateTime<Utc>>,
    pub last_paid_at: Option<DateTime<Utc>>,
    pub ended_at: Option<DateTime<Utc>>,
    /// In `seq` order. The unpaid ones are also in due date order.
    pub installments: Vec<Installment>,
}

/// What the rules need from outside the loan.
#[derive(Clone, Copy)]
pub struct ServicingContext {
    pub now: DateTime<Utc>,
    pub credit_limit: Money,
    pub last_cooling_off_date: Option<NaiveDate>,
}

impl ServicingContext {
    pub fn today(&self) -> NaiveDate {
        to_business_date(self.now)
    }
}

impl Loan {
    pub fn from_pricing(
        id: Uuid,
        product: Product,
        pricing: &Pricing,
        quote_date: NaiveDate,
        now: DateTime<Utc>,
    ) -> Self {
        Self {
            id,
            product,
            state: LoanState::Active,
            store_id: None,
            item_name: None,
            bill_month: None,
            principal: pricing.principal,
            down_payment: pricing.down_payment,
            processing_fee: pricing.processing_fee,
            monthly_rate: pricing.monthly_rate,
            is_cooled_off: false,
            created_at: now,
            disbursed_at: None,
            last_paid_at: None,
            ended_at: None,
            installments: build_schedule(pricing, quote_date),
        }
    }

    pub fn get_amount_financed(&self) -> Money {
        self.principal - self.down_payment
    }

    pub fn get_net_proceeds(&self) -> Money {
        self.get_amount_financed() - self.processing_fee
    }

    /// A cancelled loan has nothing unpaid.
    pub fn get_unpaid(&self) -> Components {
        if self.state == LoanState::Cancelled {
            return Components::default();
        }
        self.installments.iter().map(Installment::get_unpaid).sum()
    }

    pub fn get_total_paid(&self) -> Money {
        self.installments
            .iter()
            .map(|installment| installment.paid.total())
            .sum()
    }

    pub fn get_total_cashback(&self) -> Money {
        self.installments
            .iter()
            .map(|installment| installment.cashback)
            .sum()
    }

    /// Repayment and Flexi open at disbursement.
    pub fn is_in_repayment(&self) -> bool {
        self.state == LoanState::Active && self.disbursed_at.is_some()
    }

    pub fn find_next_unpaid(&self) -> Option<&Installment> {
        self.installments
            .iter()
            .find(|installment| !installment.is_paid())
            .filter(|_| self.is_in_repayment())
    }

    /// True for a credit bill whose month has not ended.
    pub fn is_open_bill(&self, today: NaiveDate) -> bool {
        self.bill_month
            .is_some_and(|month| today < add_months(month, 1))
    }

    /// Correct for `today` whether or not the daily job has run.
    pub fn get_status(&self, today: NaiveDate) -> LoanStatus {
        match (self.state, self.find_next_unpaid()) {
            (LoanState::Cancelled, _) => LoanStatus::Cancelled,
            (LoanState::Closed, _) => LoanStatus::Closed,
            (LoanState::Active, Some(next)) if next.due_date < today => LoanStatus::Overdue,
            (LoanState::Active, None) if self.is_in_repayment() && !self.is_open_bill(today) => {
                LoanStatus::Closed
            }
            (LoanState::Active, _) => LoanStatus::Active,
        }
    }

    pub fn get_installment_status(
        &self,
        installment: &Installment,
        today: NaiveDate,
    ) -> InstallmentStatus {
        if self.is_in_repayment() || installment.is_paid() {
            installment.get_status(today)
        } else {
            InstallmentStatus::Upcoming
        }
    }

    /// Everything overdue, or else everything due on the next due date.
    pub fn get_amount_due(&self, today: NaiveDate) -> Money {
        let Some(next) = self.find_next_unpaid() else {
            return Money::ZERO;
        };
        let last_date = next.due_date.max(today);
        let due_installments = self
            .installments
            .iter()
            .filter(|installment| installment.due_date <= last_date);
        due_installments
            .map(|installment| installment.get_unpaid().total())
            .sum()
    }
}
