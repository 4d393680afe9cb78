use chrono::{DateTime, Utc};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{LoanResponse, errors::LOAN_NOT_PAID_OFF, load_loan_response};
use crate::{AppState, domain::loan::LoanStatus, http::ApiResult, settings::Lender};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Certificate {
    borrower_name: String,
    /// When the last installment was paid, which can precede the day the loan was closed.
    paid_off_at: DateTime<Utc>,
    lender: Lender,
    loan: LoanResponse,
}

pub(super) async fn load_certificate(
    state: &AppState,
    user_id: Uuid,
    loan_id: Uuid,
) -> ApiResult<Certificate> {
    let mut connection = state.pool.acquire().await?;
    let loan = load_loan_response(&mut connection, user_id, loan_id, state.today()).await?;
    let last_paid_at = loan
        .installments
        .iter()
        .filter_map(|item| item.paid_at)
        .max();
    let paid_off_at = last_paid_at
        .filter(|_| loan.status == LoanStatus::Closed)
        .ok_or_else(|| {
            LOAN_NOT_PAID_OFF.with_detail(format!("loan {loan_id} has status {:?}", loan.status))
        })?;
    let full_name = sqlx::query_scalar!("SELECT full_name FROM users WHERE id = $1", user_id)
        .fetch_one(&mut *connection)
        .await?;
    Ok(Certificate {
        borrower_name: full_name.unwrap_or_default(),
        paid_off_at,
        lender: state.settings.lender.clone(),
        loan,
    })
}
