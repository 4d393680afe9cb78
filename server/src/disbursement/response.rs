//! A disbursement to the borrower, as the API shows it.

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::PgExecutor;
use utoipa::ToSchema;
use uuid::Uuid;

use super::DisbursementStatus;
use crate::{
    domain::{money::Money, policy::MAX_INSTANT_TRANSFER},
    http::{ApiResult, errors::NOT_FOUND},
    payout_account::Institution,
};

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
#[schema(as = Disbursement)]
pub struct DisbursementResponse {
    pub id: Uuid,
    pub status: DisbursementStatus,
    pub amount: Money,
    /// The bank's or e-wallet's name.
    pub institution: String,
    pub account_number_masked: String,
    /// False if the amount goes by PESONet, which arrives by the next banking day.
    pub is_instant: bool,
    pub created_at: DateTime<Utc>,
    pub completed_at: Option<DateTime<Utc>>,
}

pub(super) async fn load_withdrawal_response(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    id: Uuid,
) -> ApiResult<DisbursementResponse> {
    find_response(executor, user_id, Some(id), None)
        .await?
        .ok_or_else(|| NOT_FOUND.with_detail(format!("withdrawal {id} does not exist")))
}

pub(super) async fn load_cash_loan_response(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    loan_id: Uuid,
) -> ApiResult<DisbursementResponse> {
    find_response(executor, user_id, None, Some(loan_id))
        .await?
        .ok_or_else(|| NOT_FOUND.with_detail(format!("cash loan {loan_id} does not exist")))
}

async fn find_response(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    withdrawal_id: Option<Uuid>,
    loan_id: Option<Uuid>,
) -> sqlx::Result<Option<DisbursementResponse>> {
    sqlx::query!(
        r#"SELECT disbursements.id, status AS "status: DisbursementStatus", amount AS "amount: Money",
               institution AS "institution: Institution", account_number_masked,
               disbursements.created_at, completed_at
           FROM disbursements JOIN payout_accounts ON payout_accounts.id = payout_account_id
           WHERE disbursements.user_id = $1 AND ((disbursements.id = $2 AND kind = 'withdrawal') OR loan_id = $3)"#,
        user_id,
        withdrawal_id,
        loan_id,
    )
    .map(|row| DisbursementResponse {
        id: row.id,
        status: row.status,
        amount: row.amount,
        institution: row.institution.get_name().to_owned(),
        account_number_masked: row.account_number_masked,
        is_instant: row.amount <= MAX_INSTANT_TRANSFER,
        created_at: row.created_at,
        completed_at: row.completed_at,
    })
    .fetch_optional(executor)
    .await
}
