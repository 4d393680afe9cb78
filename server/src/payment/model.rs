use chrono::{DateTime, NaiveDate, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::domain::{
    loan::{Allocation, Loan, LoanState, PaymentOutcome},
    money::Money,
    payment_method::{PaymentMethod, PaymentMethodGroup, PostingTime},
    policy::PAYMENT_LIFETIME,
};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum PaymentStatus {
    Pending,
    Succeeded,
    /// A later success from the gateway still counts.
    Failed,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum PaymentFailureReason {
    Declined,
    Expired,
}

#[derive(Clone, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Payment {
    pub id: Uuid,
    /// Null for a cash-in.
    pub loan_id: Option<Uuid>,
    pub method: PaymentMethod,
    pub method_name: String,
    pub method_group: PaymentMethodGroup,
    pub posting_time: PostingTime,
    /// What was requested. The receipt has what was paid.
    pub amount: Money,
    pub status: PaymentStatus,
    pub failure_reason: Option<PaymentFailureReason>,
    pub is_auto_pay: bool,
    /// The start date of a gateway payment that was started as a payoff.
    pub payoff_date: Option<NaiveDate>,
    /// By `methodGroup`: a link, a counter reference or a QR Ph payload. Null until the gateway answers.
    pub instruction: Option<String>,
    pub created_at: DateTime<Utc>,
    pub expires_at: DateTime<Utc>,
    /// Present when `status` is `succeeded`.
    pub receipt: Option<PaymentReceipt>,
}

#[derive(Clone, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PaymentReceipt {
    pub number: i64,
    #[serde(flatten)]
    pub settlement: PaymentSettlement,
}

#[derive(Clone, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PaymentSettlement {
    pub amount_paid: Money,
    pub paid_at: DateTime<Utc>,
    /// Null for a payment from the wallet.
    pub provider_ref: Option<String>,
    /// Null for a cash-in.
    pub breakdown: Option<PaymentBreakdown>,
}

/// Where a loan payment goes.
#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PaymentBreakdown {
    pub allocations: Vec<Allocation>,
    pub cashback: Money,
    /// What a payoff takes off the installments.
    pub savings: Money,
    /// What goes to the wallet, or stays there, because the loan does not need it.
    pub excess: Money,
    /// What is left to pay afterwards.
    pub total_unpaid: Money,
    pub is_loan_closed: bool,
}

impl Payment {
    pub(super) fn new(
        loan_id: Option<Uuid>,
        method: PaymentMethod,
        amount: Money,
        created_at: DateTime<Utc>,
    ) -> Self {
        let details = method.get_details();
        Self {
            id: Uuid::now_v7(),
            loan_id,
            method,
            method_name: details.name.to_owned(),
            method_group: details.group,
            posting_time: details.posting_time,
            amount,
            status: PaymentStatus::Pending,
            failure_reason: None,
            is_auto_pay: false,
            payoff_date: None,
            instruction: None,
            created_at,
            expires_at: created_at + PAYMENT_LIFETIME,
            receipt: None,
        }
    }
}

impl PaymentBreakdown {
    /// `loan` is the loan after the payment.
    pub(super) fn new(loan: &Loan, outcome: PaymentOutcome, cashback: Money) -> Self {
        Self {
            is_loan_closed: loan.state == LoanState::Closed && !outcome.allocations.is_empty(),
            allocations: outcome.allocations,
            cashback,
            savings: outcome.savings,
            excess: outcome.excess + outcome.returned,
            total_unpaid: loan.get_unpaid().total(),
        }
    }
}
