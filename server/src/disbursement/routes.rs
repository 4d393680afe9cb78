use axum::extract::State;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    response::{DisbursementResponse, load_cash_loan_response, load_withdrawal_response},
    start::start_withdrawal,
};
use crate::{
    AppState,
    auth::{Pin, verify_pin},
    borrower::BorrowerTransaction,
    domain::money::PositiveMoney,
    http::{ApiResult, Borrower, Json, Path},
    idempotency::IdempotencyKey,
};

/// Returns the status of a cash loan's payout.
#[utoipa::path(get, path = "/loans/{id}/disbursement", tag = "loans", security(("borrower" = [])),
    params(("id" = Uuid, Path)),
    responses((status = OK, body = DisbursementResponse)))]
pub async fn get_loan_disbursement(
    borrower: Borrower,
    State(state): State<AppState>,
    Path(loan_id): Path<Uuid>,
) -> ApiResult<Json<DisbursementResponse>> {
    Ok(Json(
        load_cash_loan_response(&state.pool, borrower.user_id, loan_id).await?,
    ))
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct WithdrawalRequest {
    amount: PositiveMoney,
    pin: Pin,
    /// Defaults to the borrower's oldest payout account.
    payout_account_id: Option<Uuid>,
}

/// Sends wallet money to one of the borrower's payout accounts.
#[utoipa::path(post, path = "/wallet/withdrawals", tag = "wallet", security(("borrower" = [])),
    params(IdempotencyKey), request_body = WithdrawalRequest,
    responses((status = OK, body = DisbursementResponse)))]
pub async fn create_withdrawal(
    borrower: Borrower,
    key: IdempotencyKey,
    State(state): State<AppState>,
    Json(body): Json<WithdrawalRequest>,
) -> ApiResult<Json<DisbursementResponse>> {
    let request = key.bind_request(&body)?;
    verify_pin(&state, borrower.user_id, &body.pin).await?;
    let mut transaction = BorrowerTransaction::begin(&state, borrower.user_id).await?;
    let result = withdraw_unless_held(&mut transaction, &body).await;
    Ok(Json(transaction.commit_once(&request, result).await?))
}

async fn withdraw_unless_held(
    transaction: &mut BorrowerTransaction,
    body: &WithdrawalRequest,
) -> ApiResult<DisbursementResponse> {
    transaction
        .load_summary()
        .await?
        .check_security_hold(transaction.now)?;
    start_withdrawal(transaction, body.payout_account_id, body.amount.get()).await
}

/// Returns a withdrawal's status.
#[utoipa::path(get, path = "/wallet/withdrawals/{id}", tag = "wallet", security(("borrower" = [])),
    params(("id" = Uuid, Path)),
    responses((status = OK, body = DisbursementResponse)))]
pub async fn get_withdrawal(
    borrower: Borrower,
    State(state): State<AppState>,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<DisbursementResponse>> {
    Ok(Json(
        load_withdrawal_response(&state.pool, borrower.user_id, id).await?,
    ))
}
