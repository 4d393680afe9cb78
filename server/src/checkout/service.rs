//! What a cashier can do with a sale. The `purchase` feature owns the loan's side.

use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    code::create_unknown_code_error,
    errors::{SALE_NOT_ACCEPTED, SALE_PRICE_UNCOVERED},
    offers::list_offers,
    sale::{Sale, create_not_found_error, load_sale},
};
use crate::{
    AppState,
    borrower::BorrowerTransaction,
    domain::{
        money::Money, policy::STORE_REQUEST_LIFETIME, pricing::Grade, purchase_code::PurchaseCode,
    },
    http::{ApiResult, Cashier},
    idempotency::IdempotentRequest,
    live::{Audience, Topic},
    purchase::{CancellationReason, cancel_purchase, hand_over_purchase, return_purchase},
};

#[derive(Clone, Copy, PartialEq, Eq)]
pub enum SaleAction {
    HandOver,
    Cancel,
    Return,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Redemption {
    sale: Sale,
    /// The code was redeemed before, and `sale` is the existing record.
    is_repeat: bool,
}

pub fn publish_sale_event(state: &AppState, store_id: Uuid, sale_id: Uuid) {
    let audience = Audience::Store(store_id);
    state
        .live
        .publish_event(audience, Topic::Sale, Some(sale_id));
}

pub async fn create_request(
    state: &AppState,
    cashier: &Cashier,
    item_name: &str,
    price: Money,
) -> ApiResult<Sale> {
    // Whether a deal covers a price depends on neither the tier nor the grade.
    let offers = list_offers(state, cashier.store_id, price, 1, Grade::A).await?;
    if offers.is_empty() {
        let detail = format!("no current deal of the store covers price {price}");
        return Err(SALE_PRICE_UNCOVERED.for_field("price", detail));
    }
    let (sale_id, now) = (Uuid::now_v7(), state.now());
    let mut is_stored = false;
    // A random code can repeat an earlier one.
    while !is_stored {
        let insertion = sqlx::query!(
            "INSERT INTO sales (id, store_id, cashier_id, item_name, price, request_code, expires_at, created_at)
             VALUES ($1, $2, $3, $4, $5, $6, $7, $8) ON CONFLICT (request_code) DO NOTHING",
            sale_id,
            cashier.store_id,
            cashier.user_id,
            item_name,
            price as Money,
            PurchaseCode::generate() as PurchaseCode,
            now + STORE_REQUEST_LIFETIME,
            now,
        );
        is_stored = insertion.execute(&state.pool).await?.rows_affected() == 1;
    }
    publish_sale_event(state, cashier.store_id, sale_id);
    load_sale(&state.pool, cashier.store_id, sale_id, now).await
}

/// A purchase has one sale, so redeeming its code again finds that sale, as a return needs.
pub async fn redeem_code(
    state: &AppState,
    cashier: &Cashier,
    code: &PurchaseCode,
) -> ApiResult<Redemption> {
    let purchase = sqlx::query!(
        "SELECT loan_id, user_id FROM purchases WHERE code = $1 AND store_id = $2",
        code.as_str(),
        cashier.store_id,
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or_else(create_unknown_code_error)?;

    let mut transaction = BorrowerTransaction::begin(state, purchase.user_id).await?;
    let (new_id, now) = (Uuid::now_v7(), transaction.now);
    let sale_id = sqlx::query_scalar!(
        "WITH redeemed AS (
             UPDATE purchases SET redeemed_at = $4 WHERE loan_id = $3 AND redeemed_at IS NULL
         )
         INSERT INTO sales (id, cashier_id, loan_id, created_at, store_id, item_name, price, user_id)
         SELECT $1, $2, id, $4, store_id, item_name, principal, user_id FROM loans WHERE id = $3
         ON CONFLICT (loan_id) DO UPDATE SET loan_id = excluded.loan_id RETURNING id",
        new_id,
        cashier.user_id,
        purchase.loan_id,
        now,
    )
    .fetch_one(transaction.connection())
    .await?;
    let sale = load_sale(transaction.connection(), cashier.store_id, sale_id, now).await?;
    transaction.commit().await?;
    publish_sale_event(state, cashier.store_id, sale_id);
    Ok(Redemption {
        sale,
        is_repeat: sale_id != new_id,
    })
}

pub async fn apply_sale_action(
    state: &AppState,
    store_id: Uuid,
    sale_id: Uuid,
    action: SaleAction,
    request: &IdempotentRequest,
) -> ApiResult<Sale> {
    if action == SaleAction::Cancel && cancel_request(state, store_id, sale_id).await? {
        publish_sale_event(state, store_id, sale_id);
        return load_sale(&state.pool, store_id, sale_id, state.now()).await;
    }
    let sale = sqlx::query!(
        "SELECT user_id, loan_id FROM sales WHERE id = $1 AND store_id = $2",
        sale_id,
        store_id,
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or_else(|| create_not_found_error(sale_id))?;
    let (user_id, loan_id) = sale
        .user_id
        .zip(sale.loan_id)
        .ok_or_else(|| SALE_NOT_ACCEPTED.with_detail(format!("sale {sale_id} has no loan")))?;

    let mut transaction = BorrowerTransaction::begin(state, user_id).await?;
    let result = async {
        let transaction = &mut transaction;
        match action {
            SaleAction::HandOver => hand_over_purchase(transaction, loan_id).await?,
            SaleAction::Cancel => {
                cancel_purchase(transaction, loan_id, CancellationReason::Cashier).await?;
            }
            SaleAction::Return => {
                return_purchase(transaction, loan_id).await?;
            }
        }
        let now = transaction.now;
        load_sale(transaction.connection(), store_id, sale_id, now).await
    }
    .await;
    transaction.commit_once(request, result).await
}

/// Returns false if the sale has a loan. It moves no money, and repeating it changes nothing.
async fn cancel_request(state: &AppState, store_id: Uuid, sale_id: Uuid) -> sqlx::Result<bool> {
    let update = sqlx::query!(
        "UPDATE sales SET cancelled_at = coalesce(cancelled_at, $3)
         WHERE id = $1 AND store_id = $2 AND loan_id IS NULL",
        sale_id,
        store_id,
        state.now(),
    );
    Ok(update.execute(&state.pool).await?.rows_affected() == 1)
}
