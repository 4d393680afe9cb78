use chrono::{DateTime, Utc};
use sqlx::PgPool;
use uuid::Uuid;

use crate::domain::money::Money;

/// What a store was sent for one loan beyond what it is owed.
pub struct StoreDebt {
    pub store_name: String,
    pub loan_id: Uuid,
    pub amount: Money,
    /// If false, the gateway sent a payout that it had declared failed, or a wrong amount.
    pub is_returned: bool,
    pub incurred_at: DateTime<Utc>,
}

/// Ordered by store, then by `incurred_at`.
pub async fn list_store_debts(pool: &PgPool, since: DateTime<Utc>) -> sqlx::Result<Vec<StoreDebt>> {
    sqlx::query_as!(
        StoreDebt,
        r#"SELECT stores.name AS store_name, loans.id AS loan_id, debts.amount AS "amount!: Money",
               state = 'cancelled' AS "is_returned!", incurred_at AS "incurred_at!"
           FROM (
               SELECT loan_id, max(created_at) AS incurred_at,
                   sum(CASE debit_account WHEN 'payables' THEN amount ELSE -amount END) AS amount
               FROM postings WHERE 'payables' IN (debit_account, credit_account) GROUP BY loan_id
           ) AS debts JOIN loans ON loans.id = loan_id JOIN stores ON stores.id = store_id
           WHERE debts.amount > 0 AND incurred_at >= $1 ORDER BY stores.name, incurred_at"#,
        since,
    )
    .fetch_all(pool)
    .await
}
