use chrono::{DateTime, NaiveDate, Utc};
use serde::{Deserialize, Serialize};
use sqlx::{PgConnection, PgExecutor};
use utoipa::ToSchema;
use uuid::Uuid;

use super::errors::WALLET_INSUFFICIENT;
use crate::{
    domain::{money::Money, pricing::Grade},
    http::ApiResult,
};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum AccountStatus {
    Active,
    Frozen,
    Closed,
}

/// The account as a money transaction sees it. The balances change only through journal entries.
#[derive(Clone, Debug, PartialEq, Eq)]
pub struct CreditAccount {
    pub credit_limit: Money,
    pub used_credit: Money,
    pub wallet_balance: Money,
    pub cashback_total: Money,
    pub is_auto_pay_enabled: bool,
    pub last_cooling_off_date: Option<NaiveDate>,
    pub(super) checkpoint_date: Option<NaiveDate>,
}

impl CreditAccount {
    pub fn check_wallet_covers(&self, amount: Money) -> ApiResult<()> {
        if amount > self.wallet_balance {
            let detail = format!(
                "amount {amount} exceeds wallet balance {}",
                self.wallet_balance
            );
            return Err(WALLET_INSUFFICIENT.for_field("amount", detail));
        }
        Ok(())
    }
}

/// Locks the user's row, and the account's so that the read sees the previous holder's writes.
pub(super) async fn lock_account(
    connection: &mut PgConnection,
    user_id: Uuid,
) -> sqlx::Result<Option<CreditAccount>> {
    sqlx::query_as!(
        CreditAccount,
        r#"SELECT credit_limit AS "credit_limit: _", used_credit AS "used_credit: _",
               wallet_balance AS "wallet_balance: _", cashback_total AS "cashback_total: _",
               is_auto_pay_enabled, last_cooling_off_date, checkpoint_date
           FROM users JOIN credit_accounts ON user_id = id WHERE id = $1 FOR NO KEY UPDATE"#,
        user_id,
    )
    .fetch_optional(connection)
    .await
}

pub async fn open_credit_account(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    credit_limit: Money,
    grade: Grade,
    opening_tier: i16,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO credit_accounts (user_id, credit_limit, grade, opening_tier, created_at)
         VALUES ($1, $2, $3, $4, $5)",
        user_id,
        credit_limit as Money,
        grade as Grade,
        opening_tier,
        now,
    )
    .execute(executor)
    .await?;
    Ok(())
}
