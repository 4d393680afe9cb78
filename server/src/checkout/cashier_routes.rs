use axum::extract::State;
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    code::{CASHIER_CODE_LIMIT, StoreCodeRequest, parse_code_field},
    sale::{Sale, load_sale},
    service::{Redemption, SaleAction, apply_sale_action, create_request, redeem_code},
};
use crate::{
    AppState,
    domain::money::PositiveMoney,
    http::{ApiResult, Cashier, Json, Path, errors::FIELD_LENGTH_INVALID},
    idempotency::IdempotencyKey,
};

const MAX_ITEM_NAME_LENGTH: usize = 80;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewSaleRequest {
    item_name: String,
    price: PositiveMoney,
}

/// Starts a sale, whose QR one borrower can scan for 30 minutes.
#[utoipa::path(post, path = "/checkout/sales", tag = "checkout", security(("cashier" = [])),
    request_body = NewSaleRequest,
    responses((status = OK, body = Sale)))]
pub async fn create_sale(
    cashier: Cashier,
    State(state): State<AppState>,
    Json(body): Json<NewSaleRequest>,
) -> ApiResult<Json<Sale>> {
    let item_name = body.item_name.trim();
    if !(1..=MAX_ITEM_NAME_LENGTH).contains(&item_name.chars().count()) {
        let detail = format!("itemName must have 1 to {MAX_ITEM_NAME_LENGTH} characters");
        return Err(FIELD_LENGTH_INVALID.for_field("itemName", detail));
    }
    let sale = create_request(&state, &cashier, item_name, body.price.get());
    sale.await.map(Json)
}

/// Returns one sale of the cashier's store.
#[utoipa::path(get, path = "/checkout/sales/{id}", tag = "checkout", security(("cashier" = [])),
    params(("id" = Uuid, Path)),
    responses((status = OK, body = Sale)))]
pub async fn get_sale(
    cashier: Cashier,
    State(state): State<AppState>,
    Path(sale_id): Path<Uuid>,
) -> ApiResult<Json<Sale>> {
    let sale = load_sale(&state.pool, cashier.store_id, sale_id, state.now());
    sale.await.map(Json)
}

/// Redeems a borrower's purchase code for the cashier's store.
#[utoipa::path(post, path = "/checkout/redemptions", tag = "checkout", security(("cashier" = [])),
    request_body = StoreCodeRequest,
    responses((status = OK, body = Redemption)))]
pub async fn redeem_purchase_code(
    cashier: Cashier,
    State(state): State<AppState>,
    Json(body): Json<StoreCodeRequest>,
) -> ApiResult<Json<Redemption>> {
    let code = parse_code_field(&body.code)?;
    CASHIER_CODE_LIMIT
        .consume_attempt(&state, &cashier.user_id.to_string())
        .await?;
    redeem_code(&state, &cashier, &code).await.map(Json)
}

/// Confirms the handover or dispatch, which opens repayment and pays the store.
#[utoipa::path(post, path = "/checkout/sales/{id}/handover", tag = "checkout", security(("cashier" = [])),
    params(("id" = Uuid, Path), IdempotencyKey),
    responses((status = OK, body = Sale)))]
pub async fn hand_over_sale(
    cashier: Cashier,
    key: IdempotencyKey,
    State(state): State<AppState>,
    Path(sale_id): Path<Uuid>,
) -> ApiResult<Json<Sale>> {
    run_action(&state, &cashier, key, sale_id, SaleAction::HandOver).await
}

/// Cancels a sale before its handover, with its loan if it has one.
#[utoipa::path(post, path = "/checkout/sales/{id}/cancellation", tag = "checkout", security(("cashier" = [])),
    params(("id" = Uuid, Path), IdempotencyKey),
    responses((status = OK, body = Sale)))]
pub async fn cancel_sale(
    cashier: Cashier,
    key: IdempotencyKey,
    State(state): State<AppState>,
    Path(sale_id): Path<Uuid>,
) -> ApiResult<Json<Sale>> {
    run_action(&state, &cashier, key, sale_id, SaleAction::Cancel).await
}

/// Records a full return, within 30 days of the handover.
#[utoipa::path(post, path = "/checkout/sales/{id}/return", tag = "checkout", security(("cashier" = [])),
    params(("id" = Uuid, Path), IdempotencyKey),
    responses((status = OK, body = Sale)))]
pub async fn return_sale(
    cashier: Cashier,
    key: IdempotencyKey,
    State(state): State<AppState>,
    Path(sale_id): Path<Uuid>,
) -> ApiResult<Json<Sale>> {
    run_action(&state, &cashier, key, sale_id, SaleAction::Return).await
}

async fn run_action(
    state: &AppState,
    cashier: &Cashier,
    key: IdempotencyKey,
    sale_id: Uuid,
    action: SaleAction,
) -> ApiResult<Json<Sale>> {
    let request = key.bind_request(&())?;
    let sale = apply_sale_action(state, cashier.store_id, sale_id, action, &request);
    sale.await.map(Json)
}
