use axum::extract::State;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::queries::{Wallet, WalletEntry, list_wallet_entries, load_wallet, store_auto_pay};
use crate::{
    AppState,
    borrower::BorrowerTransaction,
    domain::{money::PositiveMoney, payment_method::PaymentMethod},
    http::{ApiResult, Borrower, Json, Page, PageQuery, Query},
    idempotency::IdempotencyKey,
    payment::{Payment, attach_instruction, start_cash_in},
};

/// Returns the balance and the auto-pay setting.
#[utoipa::path(get, path = "/wallet", tag = "wallet", security(("borrower" = [])),
    responses((status = OK, body = Wallet)))]
pub async fn get_wallet(
    borrower: Borrower,
    State(state): State<AppState>,
) -> ApiResult<Json<Wallet>> {
    Ok(Json(load_wallet(&state.pool, borrower.user_id).await?))
}

/// Lists the wallet's history, newest first.
#[utoipa::path(get, path = "/wallet/entries", tag = "wallet", security(("borrower" = [])),
    params(PageQuery),
    responses((status = OK, body = Page<WalletEntry>)))]
pub async fn get_wallet_entries(
    borrower: Borrower,
    State(state): State<AppState>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<WalletEntry>>> {
    Ok(Json(
        list_wallet_entries(&state.pool, borrower.user_id, &page).await?,
    ))
}

#[derive(Serialize, Deserialize, ToSchema)]
pub struct CashInRequest {
    method: PaymentMethod,
    amount: PositiveMoney,
}

/// Starts a cash-in, which is a pending payment with no loan.
#[utoipa::path(post, path = "/wallet/cashin", tag = "wallet", security(("borrower" = [])),
    params(IdempotencyKey), request_body = CashInRequest,
    responses((status = OK, body = Payment)))]
pub async fn create_cash_in(
    borrower: Borrower,
    key: IdempotencyKey,
    State(state): State<AppState>,
    Json(body): Json<CashInRequest>,
) -> ApiResult<Json<Payment>> {
    let request = key.bind_request(&body)?;
    let mut transaction = BorrowerTransaction::begin(&state, borrower.user_id).await?;
    let result = start_cash_in(&mut transaction, body.method, body.amount.get()).await;
    let payment = transaction.commit_once(&request, result).await?;
    Ok(Json(
        attach_instruction(&state, borrower.user_id, payment).await?,
    ))
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AutoPayRequest {
    is_enabled: bool,
}

/// Turns auto-pay on or off. It moves no money by itself.
#[utoipa::path(put, path = "/wallet/auto-pay", tag = "wallet", security(("borrower" = [])),
    request_body = AutoPayRequest,
    responses((status = OK, body = Wallet)))]
pub async fn set_auto_pay(
    borrower: Borrower,
    State(state): State<AppState>,
    Json(body): Json<AutoPayRequest>,
) -> ApiResult<Json<Wallet>> {
    let mut transaction = BorrowerTransaction::begin(&state, borrower.user_id).await?;
    store_auto_pay(&mut transaction, body.is_enabled).await?;
    let wallet = load_wallet(transaction.connection(), borrower.user_id).await?;
    transaction.commit().await?;
    Ok(Json(wallet))
}
