//! The request, and what its erasure waits for.

use chrono::{DateTime, NaiveDate, Utc};
use serde::Serialize;
use sqlx::{PgConnection, PgExecutor};
use utoipa::ToSchema;
use uuid::Uuid;

use super::erasure::EraseBorrower;
use crate::{
    domain::{
        calendar::to_business_date,
        money::Money,
        privacy::{AccountActivity, ErasureBlocker, calculate_erasure_date},
    },
    jobs::enqueue_job,
};

/// With a request, exactly one of `erasureDate` and `waitsFor` is present.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DeletionStatus {
    /// Null if deletion is not requested. The other fields then describe a request made today.
    #[schema(required)]
    pub requested_at: Option<DateTime<Utc>>,
    #[schema(required)]
    pub erasure_date: Option<NaiveDate>,
    #[schema(required)]
    pub waits_for: Option<ErasureBlocker>,
    /// True if the law requires the records to be kept for 5 years.
    pub has_transactions: bool,
}

/// Freezes borrowing and schedules the erasure. A repeated request keeps the first date.
pub async fn record_deletion_request(
    connection: &mut PgConnection,
    user_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    let result = sqlx::query!(
        "UPDATE users SET deletion_requested_at = $2 WHERE id = $1 AND deletion_requested_at IS NULL",
        user_id,
        now,
    )
    .execute(&mut *connection)
    .await?;
    if result.rows_affected() == 1 {
        enqueue_job(
            connection,
            EraseBorrower {
                user_id,
                requested_at: now,
            },
            now,
        )
        .await?;
    }
    Ok(())
}

pub(super) async fn clear_deletion_request(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE users SET deletion_requested_at = NULL WHERE id = $1 AND erased_at IS NULL",
        user_id
    )
    .execute(executor)
    .await?;
    Ok(())
}

pub(super) async fn load_deletion_status(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<DeletionStatus> {
    let row = sqlx::query!(
        r#"SELECT deletion_requested_at, wallet_balance AS "wallet_balance?: Money", last_entry_at,
               EXISTS (SELECT FROM loans WHERE user_id = $1 AND state = 'active') AS "has_open_loans!",
               EXISTS (SELECT FROM payments WHERE user_id = $1 AND status = 'pending')
                   OR EXISTS (SELECT FROM credit_purchases WHERE user_id = $1 AND status = 'pending')
                   OR EXISTS (SELECT FROM disbursements WHERE user_id = $1 AND status = 'sending')
                   AS "has_pending_transfers!"
           FROM users LEFT JOIN credit_accounts ON user_id = id WHERE id = $1"#,
        user_id,
    )
    .fetch_one(executor)
    .await?;
    let activity = AccountActivity {
        has_open_loans: row.has_open_loans,
        has_pending_transfers: row.has_pending_transfers,
        wallet_balance: row.wallet_balance.unwrap_or_default(),
        last_entry_date: row.last_entry_at.map(to_business_date),
    };
    let plan = calculate_erasure_date(
        to_business_date(row.deletion_requested_at.unwrap_or(now)),
        &activity,
    );
    Ok(DeletionStatus {
        requested_at: row.deletion_requested_at,
        erasure_date: plan.ok(),
        waits_for: plan.err(),
        has_transactions: row.last_entry_at.is_some(),
    })
}
