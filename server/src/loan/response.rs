//! A loan as the API shows it.

use chrono::{DateTime, NaiveDate, Utc};
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::queries::{create_not_found_error, load_loans};
use crate::{
    domain::{
        loan::{Installment, InstallmentStatus, Loan, LoanStatus, Product},
        money::Money,
        rate::Rate,
    },
    flexi,
    http::{ApiResult, Refusal},
};

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
#[schema(as = Loan)]
pub struct LoanResponse {
    pub id: Uuid,
    pub product: Product,
    pub status: LoanStatus,
    pub item_name: Option<String>,
    pub store_name: Option<String>,
    pub store_category: Option<String>,
    /// The first day of a credit bill's month.
    pub bill_month: Option<NaiveDate>,
    pub principal: Money,
    pub down_payment: Money,
    pub processing_fee: Money,
    pub net_proceeds: Money,
    pub monthly_rate: Rate,
    pub term_months: usize,
    pub created_at: DateTime<Utc>,
    pub disbursed_at: Option<DateTime<Utc>>,
    pub ended_at: Option<DateTime<Utc>>,
    /// The date on which the statuses and the payoff hold.
    pub business_date: NaiveDate,
    pub total_paid: Money,
    pub total_unpaid: Money,
    pub next_due_date: Option<NaiveDate>,
    /// Everything overdue, or else everything due on `nextDueDate`.
    pub amount_due: Money,
    pub payoff_amount: Money,
    pub payoff_savings: Money,
    /// Present while `payoffAmount` is the cooling-off figure.
    pub cooling_off_last_date: Option<NaiveDate>,
    pub is_cooled_off: bool,
    /// Why Flexi is unavailable.
    pub flexi_block: Option<Refusal>,
    pub installments: Vec<InstallmentResponse>,
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
#[schema(as = Installment)]
pub struct InstallmentResponse {
    pub seq: i32,
    pub due_date: NaiveDate,
    pub status: InstallmentStatus,
    pub amount_due: Money,
    pub amount_paid: Money,
    pub amount_unpaid: Money,
    pub principal: Money,
    pub interest: Money,
    pub fee: Money,
    pub cashback: Money,
    pub paid_at: Option<DateTime<Utc>>,
}

/// Returns those of `loan_ids` that belong to `user_id`, newest first.
pub async fn load_loan_responses(
    connection: &mut PgConnection,
    user_id: Uuid,
    loan_ids: &[Uuid],
    today: NaiveDate,
) -> sqlx::Result<Vec<LoanResponse>> {
    let loans = load_loans(&mut *connection, user_id, loan_ids).await?;
    let details = sqlx::query_as!(
        LoanDetails,
        r#"SELECT stores.name AS "store_name?", stores.category AS "store_category?", last_cooling_off_date,
               (SELECT max(created_at) FROM flexi_changes WHERE loan_id = loans.id) AS last_flexi_at
           FROM loans JOIN credit_accounts USING (user_id) LEFT JOIN stores ON stores.id = store_id
           WHERE loans.id = ANY((SELECT $1::uuid[])::uuid[]) ORDER BY loans.id DESC"#,
        &loans.iter().map(|loan| loan.id).collect::<Vec<_>>(),
    )
    .fetch_all(connection)
    .await?;
    Ok(loans
        .iter()
        .zip(details)
        .map(|(loan, details)| build_response(loan, details, today))
        .collect())
}

pub async fn load_loan_response(
    connection: &mut PgConnection,
    user_id: Uuid,
    loan_id: Uuid,
    today: NaiveDate,
) -> ApiResult<LoanResponse> {
    let mut responses = load_loan_responses(connection, user_id, &[loan_id], today).await?;
    responses
        .pop()
        .ok_or_else(|| create_not_found_error(loan_id))
}

struct LoanDetails {
    store_name: Option<String>,
    store_category: Option<String>,
    last_cooling_off_date: Option<NaiveDate>,
    last_flexi_at: Option<DateTime<Utc>>,
}

fn build_response(loan: &Loan, details: LoanDetails, today: NaiveDate) -> LoanResponse {
    let payoff = loan.calculate_payoff(today, details.last_cooling_off_date);
    let build_installment = |installment: &Installment| InstallmentResponse {
        seq: installment.seq,
        due_date: installment.due_date,
        status: loan.get_installment_status(installment, today),
        amount_due: installment.due.total(),
        amount_paid: installment.paid.total(),
        amount_unpaid: installment.get_unpaid().total(),
        principal: installment.due.principal,
        interest: installment.due.interest,
        fee: installment.due.fee,
        cashback: installment.cashback,
        paid_at: installment.paid_at,
    };
    LoanResponse {
        id: loan.id,
        product: loan.product,
        status: loan.get_status(today),
        item_name: loan.item_name.clone(),
        store_name: details.store_name,
        store_category: details.store_category,
        bill_month: loan.bill_month,
        principal: loan.principal,
        down_payment: loan.down_payment,
        processing_fee: loan.processing_fee,
        net_proceeds: loan.get_net_proceeds(),
        monthly_rate: loan.monthly_rate,
        term_months: loan.installments.len(),
        created_at: loan.created_at,
        disbursed_at: loan.disbursed_at,
        ended_at: loan.ended_at,
        business_date: today,
        total_paid: loan.get_total_paid(),
        total_unpaid: loan.get_unpaid().total(),
        next_due_date: loan
            .find_next_unpaid()
            .map(|installment| installment.due_date),
        amount_due: loan.get_amount_due(today),
        payoff_amount: payoff.amount,
        payoff_savings: payoff.savings,
        cooling_off_last_date: payoff.cooling_off_last_date,
        is_cooled_off: loan.is_cooled_off,
        flexi_block: flexi::check_availability(loan, details.last_flexi_at, today)
            .err()
            .map(Refusal::from),
        installments: loan.installments.iter().map(build_installment).collect(),
    }
}
