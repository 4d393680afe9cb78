use chrono::{DateTime, NaiveDate, Utc};
use serde::{Deserialize, Serialize};
use sqlx::{PgConnection, PgExecutor};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    domain::{calendar::to_instant, money::Money},
    http::{ApiResult, errors::NOT_FOUND},
};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum CreditPurchaseStatus {
    Pending,
    Posted,
    /// Refused by the gateway, or fully refunded.
    Reversed,
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CreditPurchase {
    pub id: Uuid,
    pub status: CreditPurchaseStatus,
    pub merchant_name: String,
    pub merchant_city: String,
    /// Includes `fee` and `tip`.
    pub amount: Money,
    pub fee: Money,
    pub tip: Money,
    pub refunded_amount: Money,
    /// The part of `refundedAmount` that went to the wallet.
    pub wallet_refund_amount: Money,
    pub provider_ref: Option<String>,
    /// The bill, once the purchase has posted.
    pub loan_id: Option<Uuid>,
    pub bill_due_date: Option<NaiveDate>,
    pub created_at: DateTime<Utc>,
}

/// Another borrower's purchase is not found.
pub async fn load_purchase(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    purchase_id: Uuid,
) -> ApiResult<CreditPurchase> {
    let mut purchases = load_purchases(executor, user_id, &[purchase_id]).await?;
    purchases.pop().ok_or_else(|| {
        NOT_FOUND.with_detail(format!("credit purchase {purchase_id} does not exist"))
    })
}

/// Returns one page of a bill's purchases, newest first.
pub async fn list_bill_purchases(
    connection: &mut PgConnection,
    user_id: Uuid,
    loan_id: Uuid,
    cursor: Option<Uuid>,
    row_limit: i64,
) -> sqlx::Result<Vec<CreditPurchase>> {
    let ids = sqlx::query_scalar!(
        "SELECT id FROM credit_purchases WHERE loan_id = $1 AND id < $2 ORDER BY id DESC LIMIT $3",
        loan_id,
        cursor.unwrap_or(Uuid::max()),
        row_limit,
    )
    .fetch_all(&mut *connection)
    .await?;
    load_purchases(connection, user_id, &ids).await
}

/// Returns one page of the purchases that were made or posted in `month`, or are still pending,
/// newest first.
pub async fn list_month_purchases(
    connection: &mut PgConnection,
    user_id: Uuid,
    month: NaiveDate,
    cursor: Option<Uuid>,
    row_limit: i64,
) -> sqlx::Result<Vec<CreditPurchase>> {
    let ids = sqlx::query_scalar!(
        r#"SELECT id AS "id!" FROM (
               SELECT id FROM credit_purchases WHERE user_id = $1 AND created_at >= $3
               UNION SELECT id FROM credit_purchases WHERE user_id = $1 AND status = 'pending'
               UNION SELECT id FROM credit_purchases
               WHERE loan_id = (SELECT id FROM loans WHERE user_id = $1 AND bill_month = $2)
           ) AS purchases WHERE id < $4 ORDER BY id DESC LIMIT $5"#,
        user_id,
        month,
        to_instant(month, 0),
        cursor.unwrap_or(Uuid::max()),
        row_limit,
    )
    .fetch_all(&mut *connection)
    .await?;
    load_purchases(connection, user_id, &ids).await
}

async fn load_purchases(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    purchase_ids: &[Uuid],
) -> sqlx::Result<Vec<CreditPurchase>> {
    sqlx::query_as!(
        CreditPurchase,
        r#"SELECT id, status AS "status: _", merchant_name, merchant_city, amount AS "amount: _",
               fee AS "fee: _", tip AS "tip: _", refunded_amount AS "refunded_amount: _",
               wallet_refund_amount AS "wallet_refund_amount: _", provider_ref, loan_id, created_at,
               (SELECT due_date FROM installments WHERE loan_id = purchases.loan_id AND seq = 1) AS bill_due_date
           FROM credit_purchases AS purchases
           WHERE id = ANY((SELECT $2::uuid[])::uuid[]) AND user_id IS NOT DISTINCT FROM $1 ORDER BY id DESC"#,
        user_id,
        purchase_ids,
    )
    .fetch_all(executor)
    .await
}

/// Returns the loan ids of the bills for the months before `end_month`, newest first.
pub async fn list_bill_ids(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    end_month: NaiveDate,
    row_limit: i64,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "SELECT id FROM loans WHERE user_id = $1 AND bill_month < $2 ORDER BY bill_month DESC LIMIT $3",
        user_id,
        end_month,
        row_limit,
    )
    .fetch_all(executor)
    .await
}

pub async fn find_bill_id(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    month: NaiveDate,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!(
        "SELECT id FROM loans WHERE user_id = $1 AND bill_month = $2",
        user_id,
        month,
    )
    .fetch_optional(executor)
    .await
}
