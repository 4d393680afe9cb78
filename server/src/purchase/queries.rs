use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::{PgConnection, PgExecutor};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    domain::{loan::Loan, money::Money, purchase_code::PurchaseCode},
    http::{ApiResult, errors::NOT_FOUND},
    store::StoreCategory,
};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum CancellationReason {
    Borrower,
    Cashier,
    Expired,
    Returned,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
#[schema(as = StorePurchaseStatus)]
pub enum PurchaseStatus {
    /// The store has not seen the code.
    Issued,
    Redeemed,
    HandedOver,
    Cancelled,
    Returned,
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
#[schema(as = StorePurchase)]
pub struct Purchase {
    pub loan_id: Uuid,
    pub status: PurchaseStatus,
    pub cancellation_reason: Option<CancellationReason>,
    #[schema(example = "7KQ4-92MX")]
    pub code: String,
    pub qr_payload: String,
    pub store_id: Uuid,
    pub store_name: String,
    pub store_category: StoreCategory,
    pub is_in_store: bool,
    pub checkout_url: Option<String>,
    pub item_name: Option<String>,
    pub price: Money,
    pub down_payment: Money,
    pub processing_fee: Money,
    /// What the store collects at the handover, and refunds on a return.
    pub due_at_store: Money,
    /// What a return sent to the wallet.
    pub wallet_refund: Money,
    pub created_at: DateTime<Utc>,
    /// The handover deadline.
    pub expires_at: DateTime<Utc>,
    pub redeemed_at: Option<DateTime<Utc>>,
    pub handed_over_at: Option<DateTime<Utc>>,
}

/// Another borrower's purchase is not found.
pub async fn load_purchase(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    loan_id: Uuid,
) -> ApiResult<Purchase> {
    let row = sqlx::query!(
        r#"SELECT code AS "code: PurchaseCode", purchases.created_at, expires_at, redeemed_at,
               cancellation_reason AS "cancellation_reason: CancellationReason",
               wallet_refund AS "wallet_refund: Money", purchases.store_id, name,
               category AS "category: StoreCategory", is_in_store, checkout_url, item_name,
               principal AS "principal: Money", down_payment AS "down_payment: Money",
               processing_fee AS "processing_fee: Money", disbursed_at
           FROM purchases JOIN loans ON loans.id = loan_id JOIN stores ON stores.id = purchases.store_id
           WHERE loan_id = $2 AND purchases.user_id = $1"#,
        user_id,
        loan_id,
    )
    .fetch_optional(executor)
    .await?
    .ok_or_else(|| NOT_FOUND.with_detail(format!("purchase {loan_id} does not exist")))?;
    let status = match row.cancellation_reason {
        Some(CancellationReason::Returned) => PurchaseStatus::Returned,
        Some(_) => PurchaseStatus::Cancelled,
        None if row.disbursed_at.is_some() => PurchaseStatus::HandedOver,
        None if row.redeemed_at.is_some() => PurchaseStatus::Redeemed,
        None => PurchaseStatus::Issued,
    };
    Ok(Purchase {
        loan_id,
        status,
        cancellation_reason: row.cancellation_reason,
        code: row.code.to_string(),
        qr_payload: row.code.to_purchase_link(),
        store_id: row.store_id,
        store_name: row.name,
        store_category: row.category,
        is_in_store: row.is_in_store,
        checkout_url: row.checkout_url,
        item_name: row.item_name,
        price: row.principal,
        down_payment: row.down_payment,
        processing_fee: row.processing_fee,
        due_at_store: row.down_payment + row.processing_fee,
        wallet_refund: row.wallet_refund,
        created_at: row.created_at,
        expires_at: row.expires_at,
        redeemed_at: row.redeemed_at,
        handed_over_at: row.disbursed_at,
    })
}

/// Generates codes until one is unused.
pub(super) async fn insert_purchase(
    connection: &mut PgConnection,
    user_id: Uuid,
    loan: &Loan,
    expires_at: DateTime<Utc>,
    redeemed_at: Option<DateTime<Utc>>,
) -> sqlx::Result<()> {
    loop {
        let code = PurchaseCode::generate();
        let result = sqlx::query!(
            "INSERT INTO purchases (loan_id, user_id, store_id, code, created_at, expires_at, redeemed_at)
             VALUES ($1, $2, $3, $4, $5, $6, $7) ON CONFLICT (code) DO NOTHING",
            loan.id,
            user_id,
            loan.store_id,
            code.as_str(),
            loan.created_at,
            expires_at,
            redeemed_at,
        )
        .execute(&mut *connection)
        .await?;
        if result.rows_affected() == 1 {
            return Ok(());
        }
    }
}

pub(super) async fn mark_cancelled(
    executor: impl PgExecutor<'_>,
    loan_id: Uuid,
    reason: CancellationReason,
    wallet_refund: Money,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE purchases SET cancellation_reason = $2, wallet_refund = $3 WHERE loan_id = $1",
        loan_id,
        reason as _,
        wallet_refund as _,
    )
    .execute(executor)
    .await?;
    Ok(())
}
