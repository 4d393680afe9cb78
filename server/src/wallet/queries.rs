use chrono::{DateTime, NaiveDate, Utc};
use serde::Serialize;
use sqlx::PgExecutor;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    borrower::BorrowerTransaction,
    domain::{loan::Product, money::Money},
    http::{ApiResult, Page, PageQuery},
    ledger::WalletEntryKind,
};

#[derive(Default, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Wallet {
    balance: Money,
    is_auto_pay_enabled: bool,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct WalletEntry {
    id: i64,
    kind: WalletEntryKind,
    /// Negative when money leaves the wallet.
    amount: Money,
    balance_after: Money,
    created_at: DateTime<Utc>,
    /// The payment, withdrawal or credit purchase that caused the entry.
    reference_id: Option<Uuid>,
    /// Equals `referenceId` when that is a payment.
    payment_id: Option<Uuid>,
    loan_id: Option<Uuid>,
    product: Option<Product>,
    item_name: Option<String>,
    store_name: Option<String>,
    bill_month: Option<NaiveDate>,
}

pub(super) struct UnpaidInstallment {
    pub loan_id: Uuid,
    pub due_date: NaiveDate,
    pub amount_unpaid: Money,
}

/// A borrower with no credit account has an empty wallet.
pub(super) async fn load_wallet(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
) -> sqlx::Result<Wallet> {
    let wallet = sqlx::query_as!(
        Wallet,
        r#"SELECT wallet_balance AS "balance: _", is_auto_pay_enabled FROM credit_accounts WHERE user_id = $1"#,
        user_id,
    )
    .fetch_optional(executor)
    .await?;
    Ok(wallet.unwrap_or_default())
}

pub(super) async fn list_wallet_entries(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    page: &PageQuery,
) -> ApiResult<Page<WalletEntry>> {
    let entries = sqlx::query_as!(
        WalletEntry,
        r#"SELECT entries.id, kind AS "kind: _", entries.amount AS "amount: _",
               balance_after AS "balance_after: _", entries.created_at, reference_id,
               payments.id AS "payment_id?", entries.loan_id, product AS "product?: _", item_name,
               stores.name AS "store_name?", bill_month
           FROM (SELECT * FROM wallet_entries WHERE user_id = $1 AND id < $2 ORDER BY id DESC LIMIT $3) AS entries
               LEFT JOIN payments ON payments.id = reference_id
               LEFT JOIN loans ON loans.id = entries.loan_id
               LEFT JOIN stores ON stores.id = loans.store_id
           ORDER BY entries.id DESC"#,
        user_id,
        page.parse_cursor()?.unwrap_or(i64::MAX),
        page.get_row_limit(),
    )
    .fetch_all(executor)
    .await?;
    Ok(page.build_page(entries, |entry| entry.id))
}

pub(super) async fn store_auto_pay(
    transaction: &mut BorrowerTransaction,
    is_enabled: bool,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE credit_accounts SET is_auto_pay_enabled = $2,
             auto_pay_enabled_at = CASE WHEN $2 THEN coalesce(auto_pay_enabled_at, $3) END
         WHERE user_id = $1",
        transaction.user_id,
        is_enabled,
        transaction.now,
    )
    .execute(transaction.connection())
    .await?;
    Ok(())
}

/// Oldest first.
pub(super) async fn list_unpaid_installments(
    transaction: &mut BorrowerTransaction,
    last_due_date: NaiveDate,
) -> sqlx::Result<Vec<UnpaidInstallment>> {
    sqlx::query_as!(
        UnpaidInstallment,
        r#"SELECT loan_id, due_date,
               fee_due + interest_due + principal_due - fee_paid - interest_paid - principal_paid AS "amount_unpaid!: _"
           FROM installments WHERE user_id = $1 AND is_outstanding AND due_date <= $2
           ORDER BY due_date, loan_id, seq"#,
        transaction.user_id,
        last_due_date,
    )
    .fetch_all(transaction.connection())
    .await
}

/// Returns the lowest committed balance from `since` until now, or zero if auto-pay was turned on later.
pub(super) async fn find_funds_held_since(
    transaction: &mut BorrowerTransaction,
    since: DateTime<Utc>,
) -> sqlx::Result<Money> {
    sqlx::query_scalar!(
        r#"SELECT coalesce(min(balance_after), 0) AS "funds!: Money"
           FROM wallet_entries JOIN credit_accounts USING (user_id)
           WHERE user_id = $1 AND auto_pay_enabled_at <= $2 AND id >= (
               SELECT id FROM wallet_entries WHERE user_id = $1 AND created_at <= $2 ORDER BY id DESC LIMIT 1
           )"#,
        transaction.user_id,
        since,
    )
    .fetch_one(transaction.connection())
    .await
}
