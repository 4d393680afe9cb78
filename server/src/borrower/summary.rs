//! The account with its tier, streak and right to borrow on a given date.

use chrono::{DateTime, NaiveDate, Utc};
use sqlx::PgExecutor;
use uuid::Uuid;

use super::{
    AccountStatus, BorrowerTransaction,
    errors::{
        BORROWING_FROZEN, BORROWING_OVERDUE, DELETION_REQUESTED, LIMIT_EXCEEDED, NOT_APPROVED,
        SECURITY_HOLD,
    },
};
use crate::{
    domain::{
        calendar::{add_days, to_business_date},
        money::Money,
        pricing::Grade,
        rewards::Standing,
    },
    http::{ApiError, ApiResult},
};

/// News of a payment can be days late. An event before the checkpoint forces a full recount.
const CHECKPOINT_LAG_DAYS: i64 = 5;

pub struct BorrowerSummary {
    pub credit_limit: Money,
    pub used_credit: Money,
    pub wallet_balance: Money,
    pub cashback_total: Money,
    pub grade: Grade,
    pub status: AccountStatus,
    pub is_auto_pay_enabled: bool,
    pub standing: Standing,
    /// The earliest due date of an unpaid installment.
    pub next_due_date: Option<NaiveDate>,
    pub deletion_requested_at: Option<DateTime<Utc>>,
    pub security_hold_until: Option<DateTime<Utc>>,
}

impl BorrowerSummary {
    pub fn get_available_credit(&self) -> Money {
        (self.credit_limit - self.used_credit).max(Money::ZERO)
    }

    /// Checks everything except the amount.
    pub fn check_borrowing_allowed(&self, now: DateTime<Utc>) -> ApiResult<()> {
        if self.status != AccountStatus::Active {
            return Err(
                BORROWING_FROZEN.with_detail(format!("account status is {:?}", self.status))
            );
        }
        if let Some(requested_at) = self.deletion_requested_at {
            return Err(
                DELETION_REQUESTED.with_detail(format!("deletion was requested at {requested_at}"))
            );
        }
        if let Some(due_date) = self
            .next_due_date
            .filter(|&date| date < to_business_date(now))
        {
            return Err(
                BORROWING_OVERDUE.with_detail(format!("the installment due {due_date} is unpaid"))
            );
        }
        self.check_security_hold(now)
    }

    pub fn check_security_hold(&self, now: DateTime<Utc>) -> ApiResult<()> {
        match self.security_hold_until.filter(|&until| until > now) {
            Some(until) => Err(SECURITY_HOLD
                .with_detail(format!("security hold ends at {until}"))
                .with_retry_at(until)),
            None => Ok(()),
        }
    }

    pub fn check_can_borrow(&self, principal: Money, now: DateTime<Utc>) -> ApiResult<()> {
        self.check_borrowing_allowed(now)?;
        let available = self.get_available_credit();
        if principal > available {
            return Err(LIMIT_EXCEEDED.with_detail(format!(
                "principal {principal} exceeds availableCredit {available}"
            )));
        }
        Ok(())
    }
}

/// Returns `None` for a user with no credit account.
pub async fn find_borrower_summary(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    date: NaiveDate,
) -> sqlx::Result<Option<BorrowerSummary>> {
    let row = sqlx::query!(
        r#"SELECT credit_limit AS "credit_limit: Money", used_credit AS "used_credit: Money",
               wallet_balance AS "wallet_balance: Money", cashback_total AS "cashback_total: Money",
               grade AS "grade: Grade", status AS "status: AccountStatus", is_auto_pay_enabled,
               deletion_requested_at, security_hold_until,
               opening_tier, checkpoint_date, checkpoint_tier, checkpoint_streak,
               (SELECT min(due_date) FROM installments WHERE user_id = $1 AND is_outstanding) AS next_due_date,
               ARRAY(
                   SELECT is_on_time FROM installments
                   WHERE user_id = $1 AND reward_date BETWEEN coalesce(checkpoint_date, '-infinity') AND $2
                   ORDER BY reward_date, is_on_time
               ) AS "reward_outcomes!"
           FROM credit_accounts JOIN users ON id = user_id WHERE user_id = $1"#,
        user_id,
        date,
    )
    .fetch_optional(executor)
    .await?;
    Ok(row.map(|row| {
        let checkpoint = match row.checkpoint_date {
            Some(_) => Standing {
                tier: row.checkpoint_tier,
                on_time_streak: row.checkpoint_streak,
            },
            None => Standing {
                tier: row.opening_tier,
                on_time_streak: 0,
            },
        };
        BorrowerSummary {
            credit_limit: row.credit_limit,
            used_credit: row.used_credit,
            wallet_balance: row.wallet_balance,
            cashback_total: row.cashback_total,
            grade: row.grade,
            status: row.status,
            is_auto_pay_enabled: row.is_auto_pay_enabled,
            standing: checkpoint.apply_events(&row.reward_outcomes),
            next_due_date: row.next_due_date,
            deletion_requested_at: row.deletion_requested_at,
            security_hold_until: row.security_hold_until,
        }
    }))
}

pub async fn load_borrower_summary(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    date: NaiveDate,
) -> ApiResult<BorrowerSummary> {
    find_borrower_summary(executor, user_id, date)
        .await?
        .ok_or_else(create_not_approved_error)
}

pub(super) fn create_not_approved_error() -> ApiError {
    NOT_APPROVED.with_detail("user has no credit account")
}

/// Folds older reward events into the account, so that reading the tier costs the same however
/// long the history is. It must be the only write in `transaction`.
pub async fn advance_reward_checkpoint(transaction: &mut BorrowerTransaction) -> ApiResult<()> {
    let (user_id, last_date) = (
        transaction.user_id,
        add_days(transaction.today(), -CHECKPOINT_LAG_DAYS),
    );
    if transaction
        .account()
        .checkpoint_date
        .is_some_and(|date| date > last_date)
    {
        return Ok(());
    }
    let Standing {
        tier,
        on_time_streak,
    } = load_borrower_summary(transaction.connection(), user_id, last_date)
        .await?
        .standing;
    sqlx::query!(
        "UPDATE credit_accounts SET checkpoint_date = $2, checkpoint_tier = $3, checkpoint_streak = $4
         WHERE user_id = $1",
        user_id,
        add_days(last_date, 1),
        tier,
        on_time_streak,
    )
    .execute(transaction.connection())
    .await?;
    Ok(())
}
