//! The disclosure statement of the Truth in Lending Act. It is stored as JSON, so a field that is
//! added later needs a default.

use chrono::{DateTime, NaiveDate, Utc};
use serde::{Deserialize, Serialize};
use sqlx::{PgExecutor, types::Json};
use utoipa::ToSchema;
use uuid::Uuid;

use super::QuoteProduct;
use crate::{
    domain::{
        loan::{Installment, build_schedule},
        money::Money,
        pricing::Pricing,
    },
    http::{ApiResult, errors::NOT_FOUND},
    settings::Lender,
};

#[derive(Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Disclosure {
    pub product: QuoteProduct,
    /// The business date from which the due dates count.
    pub quote_date: NaiveDate,
    pub lender: Lender,
    pub store_name: Option<String>,
    pub item_name: Option<String>,
    #[serde(flatten)]
    pub pricing: Pricing,
    pub first_installment_interest: Money,
    pub schedule: Vec<ScheduleRow>,
}

#[derive(Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
#[schema(as = DisclosureRow)]
pub struct ScheduleRow {
    pub due_date: NaiveDate,
    pub amount_due: Money,
    pub principal: Money,
    /// Interest on the outstanding balance.
    pub interest: Money,
    /// The principal left after this installment.
    pub balance: Money,
}

pub(super) fn build_schedule_rows(pricing: &Pricing, quote_date: NaiveDate) -> Vec<ScheduleRow> {
    let mut balance = pricing.amount_financed;
    let build_row = |Installment { due_date, due, .. }| {
        balance -= due.principal;
        ScheduleRow {
            due_date,
            amount_due: due.total(),
            principal: due.principal,
            interest: due.interest,
            balance,
        }
    };
    build_schedule(pricing, quote_date)
        .into_iter()
        .map(build_row)
        .collect()
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AcceptedDisclosure {
    loan_id: Uuid,
    borrower_name: Option<String>,
    accepted_at: DateTime<Utc>,
    #[serde(flatten)]
    disclosure: Disclosure,
}

/// Another borrower's statement is not found.
pub(super) async fn load_accepted_disclosure(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    loan_id: Uuid,
) -> ApiResult<AcceptedDisclosure> {
    sqlx::query!(
        r#"SELECT disclosure AS "disclosure: Json<Disclosure>", full_name, loans.created_at
           FROM quotes JOIN loans ON loans.id = loan_id JOIN users ON users.id = quotes.user_id
           WHERE loan_id = $2 AND quotes.user_id = $1"#,
        user_id,
        loan_id,
    )
    .map(|row| AcceptedDisclosure {
        loan_id,
        borrower_name: row.full_name,
        accepted_at: row.created_at,
        disclosure: row.disclosure.0,
    })
    .fetch_optional(executor)
    .await?
    .ok_or_else(|| NOT_FOUND.with_detail(format!("loan {loan_id} has no disclosure statement")))
}
