use chrono::{DateTime, Utc};
use sqlx::PgExecutor;
use uuid::Uuid;

use super::response::{AccountResponse, NextPayment};
use crate::{
    auth::KycStatus,
    borrower::{AccountStatus, BorrowerSummary, errors::NOT_APPROVED},
    domain::{
        calendar::to_business_date,
        money::Money,
        policy::CASH_BASE_RATE,
        pricing::{Grade, calculate_tier_rate},
        rewards::Standing,
    },
    http::Refusal,
};

/// The most requested route, so it takes one round trip and reads a bounded number of rows.
pub(super) async fn load_account(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<AccountResponse> {
    let today = to_business_date(now);
    let row = sqlx::query!(
        r#"SELECT kyc_status AS "kyc_status: KycStatus", deletion_requested_at, security_hold_until,
               credit_limit AS "credit_limit?: Money", used_credit AS "used_credit?: Money",
               wallet_balance AS "wallet_balance?: Money", cashback_total AS "cashback_total?: Money",
               grade AS "grade?: Grade", status AS "status?: AccountStatus",
               is_auto_pay_enabled AS "is_auto_pay_enabled?",
               CASE WHEN checkpoint_date IS NULL THEN opening_tier ELSE checkpoint_tier END AS starting_tier,
               CASE WHEN checkpoint_date IS NOT NULL THEN checkpoint_streak END AS starting_streak,
               ARRAY(
                   SELECT is_on_time FROM installments
                   WHERE user_id = $1 AND reward_date BETWEEN coalesce(checkpoint_date, '-infinity') AND $2
                   ORDER BY reward_date, is_on_time
               ) AS "reward_outcomes!",
               (
                   SELECT (loan_id, product, item_name, (SELECT name FROM stores WHERE id = loans.store_id),
                       bill_month, seq, totals.term_months, due_date, totals.amount_due)
                   FROM (
                       SELECT loan_id, seq, due_date FROM installments
                       WHERE user_id = $1 AND is_outstanding ORDER BY due_date, loan_id, seq LIMIT 1
                   ) AS next JOIN loans ON loans.id = loan_id, LATERAL (
                       SELECT max(seq) AS term_months,
                           sum(fee_due + interest_due + principal_due - fee_paid - interest_paid - principal_paid)
                               FILTER (WHERE due_date <= greatest(next.due_date, $2)) AS amount_due
                       FROM installments WHERE loan_id = next.loan_id
                   ) AS totals
               ) AS "next_payment: NextPayment",
               EXISTS (SELECT FROM loans WHERE user_id = $1) AS "has_loans!",
               (
                   SELECT count(*) FROM (
                       SELECT FROM notifications WHERE user_id = $1 AND read_at IS NULL LIMIT 100
                   ) AS unread
               ) AS "unread_count!"
           FROM users LEFT JOIN credit_accounts ON user_id = id WHERE id = $1"#,
        user_id,
        today,
    )
    .fetch_one(executor)
    .await?;

    let starting = Standing {
        tier: row.starting_tier.unwrap_or(1),
        on_time_streak: row.starting_streak.unwrap_or(0),
    };
    let summary = BorrowerSummary {
        credit_limit: row.credit_limit.unwrap_or_default(),
        used_credit: row.used_credit.unwrap_or_default(),
        wallet_balance: row.wallet_balance.unwrap_or_default(),
        cashback_total: row.cashback_total.unwrap_or_default(),
        grade: row.grade.unwrap_or(Grade::C),
        status: row.status.unwrap_or(AccountStatus::Closed),
        is_auto_pay_enabled: row.is_auto_pay_enabled.unwrap_or(false),
        standing: starting.apply_events(&row.reward_outcomes),
        next_due_date: row.next_payment.as_ref().map(|next| next.due_date),
        deletion_requested_at: row.deletion_requested_at,
        security_hold_until: row.security_hold_until,
    };
    let borrowing_error = match row.status {
        Some(_) => summary.check_borrowing_allowed(now).err(),
        None => Some(NOT_APPROVED.with_detail("user has no credit account")),
    };
    Ok(AccountResponse {
        kyc_status: row.kyc_status,
        business_date: today,
        credit_limit: summary.credit_limit,
        available_credit: summary.get_available_credit(),
        used_credit: summary.used_credit,
        wallet_balance: summary.wallet_balance,
        is_auto_pay_enabled: summary.is_auto_pay_enabled,
        tier: summary.standing.tier,
        on_time_streak: summary.standing.on_time_streak,
        cash_monthly_rate: calculate_tier_rate(CASH_BASE_RATE, summary.standing.tier),
        has_loans: row.has_loans,
        next_payment: row.next_payment,
        borrowing_block: borrowing_error.map(Refusal::from),
        unread_count: row.unread_count,
    })
}
