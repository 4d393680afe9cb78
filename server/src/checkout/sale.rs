//! A sale as its store sees it: of the borrower, only the name.

use chrono::{DateTime, NaiveDate, Utc};
use serde::{Deserialize, Serialize};
use sqlx::PgExecutor;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    domain::{
        calendar::{add_days, to_business_date},
        money::Money,
        policy::STORE_RETURN_DAYS,
        purchase_code::PurchaseCode,
    },
    http::{ApiError, ApiResult, errors::NOT_FOUND},
};

#[derive(Clone, Copy, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum SaleStatus {
    /// No borrower has scanned the request.
    Waiting,
    Choosing,
    Accepted,
    HandedOver,
    Expired,
    Cancelled,
    Returned,
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Sale {
    pub id: Uuid,
    status: SaleStatus,
    item_name: Option<String>,
    price: Money,
    /// The handover is a dispatch, because the store sells only online.
    is_dispatch: bool,
    customer_name: Option<String>,
    /// Null for a sale that started in Shop.
    request: Option<SaleRequest>,
    /// Null until the borrower accepts a plan.
    purchase: Option<SalePurchase>,
    created_at: DateTime<Utc>,
    /// When the sale was cancelled or returned.
    ended_at: Option<DateTime<Utc>>,
    server_time: DateTime<Utc>,
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct SaleRequest {
    code: String,
    qr_payload: String,
    expires_at: DateTime<Utc>,
    scanned_at: Option<DateTime<Utc>>,
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct SalePurchase {
    code: String,
    down_payment: Money,
    processing_fee: Money,
    /// What the store collects at handover, and refunds on a return.
    due_at_store: Money,
    /// What Gaan sends the store, and what the store owes back on a return.
    net_proceeds: Money,
    accepted_at: DateTime<Utc>,
    handed_over_at: Option<DateTime<Utc>>,
    return_last_date: Option<NaiveDate>,
    is_returnable: bool,
}

struct SaleRow {
    id: Uuid,
    item_name: Option<String>,
    price: Money,
    is_in_store: bool,
    customer_name: Option<String>,
    request_code: Option<PurchaseCode>,
    expires_at: Option<DateTime<Utc>>,
    scanned_at: Option<DateTime<Utc>>,
    purchase_code: Option<PurchaseCode>,
    down_payment: Money,
    processing_fee: Money,
    accepted_at: Option<DateTime<Utc>>,
    handed_over_at: Option<DateTime<Utc>>,
    created_at: DateTime<Utc>,
    ended_at: Option<DateTime<Utc>>,
}

/// Returns those of `sale_ids` that belong to `store_id`, newest first.
pub async fn load_sales(
    executor: impl PgExecutor<'_>,
    store_id: Uuid,
    sale_ids: &[Uuid],
    now: DateTime<Utc>,
) -> sqlx::Result<Vec<Sale>> {
    // A loan that closed by repayment has an `ended_at` too, which is not the store's business.
    sqlx::query_as!(
        SaleRow,
        r#"SELECT sales.id, sales.item_name, price AS "price: _", is_in_store,
               full_name AS "customer_name?", request_code AS "request_code: _", sales.expires_at,
               scanned_at, purchases.code AS "purchase_code?: _",
               coalesce(down_payment, 0) AS "down_payment!: _",
               coalesce(processing_fee, 0) AS "processing_fee!: _",
               loans.created_at AS "accepted_at?", disbursed_at AS "handed_over_at?", sales.created_at,
               CASE WHEN state = 'cancelled' THEN ended_at ELSE cancelled_at END AS ended_at
           FROM sales JOIN stores ON stores.id = sales.store_id
               LEFT JOIN users ON users.id = sales.user_id
               LEFT JOIN loans ON loans.id = sales.loan_id
               LEFT JOIN purchases ON purchases.loan_id = sales.loan_id
           WHERE sales.id = ANY((SELECT $2::uuid[])::uuid[]) AND sales.store_id IS NOT DISTINCT FROM $1
           ORDER BY sales.id DESC"#,
        store_id,
        sale_ids,
    )
    .map(|row| build_sale(row, now))
    .fetch_all(executor)
    .await
}

/// Another store's sale is not found.
pub async fn load_sale(
    executor: impl PgExecutor<'_>,
    store_id: Uuid,
    sale_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<Sale> {
    let mut sales = load_sales(executor, store_id, &[sale_id], now).await?;
    sales.pop().ok_or_else(|| create_not_found_error(sale_id))
}

pub fn create_not_found_error(sale_id: Uuid) -> ApiError {
    NOT_FOUND.with_detail(format!("sale {sale_id} does not exist"))
}

fn derive_status(row: &SaleRow, now: DateTime<Utc>) -> SaleStatus {
    match (row.handed_over_at, row.ended_at) {
        (Some(_), Some(_)) => SaleStatus::Returned,
        (Some(_), None) => SaleStatus::HandedOver,
        (None, Some(_)) => SaleStatus::Cancelled,
        _ if row.accepted_at.is_some() => SaleStatus::Accepted,
        _ if row.expires_at.is_some_and(|expires_at| expires_at <= now) => SaleStatus::Expired,
        _ if row.scanned_at.is_some() => SaleStatus::Choosing,
        _ => SaleStatus::Waiting,
    }
}

fn build_sale(row: SaleRow, now: DateTime<Utc>) -> Sale {
    let status = derive_status(&row, now);
    let return_last_date = row
        .handed_over_at
        .map(|handed_over_at| add_days(to_business_date(handed_over_at), STORE_RETURN_DAYS));
    let due_at_store = row.down_payment + row.processing_fee;
    let request = row.request_code.zip(row.expires_at);
    let purchase = row.purchase_code.zip(row.accepted_at);
    Sale {
        id: row.id,
        status,
        item_name: row.item_name,
        price: row.price,
        is_dispatch: !row.is_in_store,
        customer_name: row.customer_name,
        request: request.map(|(code, expires_at)| SaleRequest {
            code: code.to_string(),
            qr_payload: code.to_store_request_link(),
            expires_at,
            scanned_at: row.scanned_at,
        }),
        purchase: purchase.map(|(code, accepted_at)| SalePurchase {
            code: code.to_string(),
            down_payment: row.down_payment,
            processing_fee: row.processing_fee,
            due_at_store,
            net_proceeds: row.price - due_at_store,
            accepted_at,
            handed_over_at: row.handed_over_at,
            return_last_date,
            is_returnable: status == SaleStatus::HandedOver
                && return_last_date >= Some(to_business_date(now)),
        }),
        created_at: row.created_at,
        ended_at: row.ended_at,
        server_time: now,
    }
}
