use chrono::NaiveDate;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    auth::KycStatus,
    domain::{loan::Product, money::Money, rate::Rate},
    http::Refusal,
};

#[derive(Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
#[schema(as = Account)]
pub struct AccountResponse {
    pub kyc_status: Option<KycStatus>,
    pub business_date: NaiveDate,
    pub credit_limit: Money,
    pub available_credit: Money,
    pub used_credit: Money,
    pub wallet_balance: Money,
    pub is_auto_pay_enabled: bool,
    pub tier: i16,
    pub on_time_streak: i32,
    pub cash_monthly_rate: Rate,
    /// Counts loans in every status.
    pub has_loans: bool,
    pub next_payment: Option<NextPayment>,
    /// Why a new loan or Scan to Pay would be refused.
    pub borrowing_block: Option<Refusal>,
    /// Unread notifications, counted up to 100.
    pub unread_count: i64,
}

/// The loan with the earliest unpaid installment.
// Decoded from an SQL row value, so the field order matches `load_accounts`.
#[derive(Clone, Debug, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "record")]
pub struct NextPayment {
    pub loan_id: Uuid,
    pub product: Product,
    pub item_name: Option<String>,
    pub store_name: Option<String>,
    pub bill_month: Option<NaiveDate>,
    pub seq: i32,
    pub term_months: i32,
    pub due_date: NaiveDate,
    /// Everything overdue on the loan, or else everything due on `dueDate`.
    pub amount_due: Money,
}
