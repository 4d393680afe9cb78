use std::{collections::HashMap, sync::Arc};

use chrono::{DateTime, Utc};
use futures_util::TryStreamExt;
use sqlx::PgPool;
use uuid::Uuid;

use super::response::{AccountResponse, NextPayment};
use crate::{
    auth::{KycStatus, Role, Session},
    batch_loader::BatchLoader,
    borrower::{AccountStatus, BorrowerSummary, errors::NOT_APPROVED},
    domain::{
        calendar::to_business_date,
        money::Money,
        policy::CASH_BASE_RATE,
        pricing::{Grade, calculate_tier_rate},
        rewards::Standing,
    },
    http::Refusal,
    providers::Clock,
};

#[derive(Clone)]
pub struct SessionAccount {
    pub session: Session,
    pub account: AccountResponse,
}

impl AsRef<Session> for SessionAccount {
    fn as_ref(&self) -> &Session {
        &self.session
    }
}

/// The credit account's columns are null before approval.
struct AccountRow {
    session_id: Uuid,
    user_id: Uuid,
    role: Role,
    store_id: Option<Uuid>,
    expires_at: DateTime<Utc>,
    kyc_status: Option<KycStatus>,
    deletion_requested_at: Option<DateTime<Utc>>,
    security_hold_until: Option<DateTime<Utc>>,
    credit_limit: Option<Money>,
    used_credit: Option<Money>,
    wallet_balance: Option<Money>,
    cashback_total: Option<Money>,
    grade: Option<Grade>,
    status: Option<AccountStatus>,
    is_auto_pay_enabled: Option<bool>,
    starting_tier: Option<i16>,
    starting_streak: Option<i32>,
    reward_outcomes: Vec<bool>,
    next_payment: Option<NextPayment>,
    has_loans: bool,
    unread_count: i64,
}

pub(crate) fn start_account_loader(
    pool: PgPool,
    clock: Arc<dyn Clock>,
) -> BatchLoader<Uuid, SessionAccount> {
    BatchLoader::start(move |session_ids| load_accounts(pool.clone(), session_ids, clock.now()))
}

/// The most requested route, so one round trip reads the session too, and a bounded number of rows.
async fn load_accounts(
    pool: PgPool,
    session_ids: Vec<Uuid>,
    now: DateTime<Utc>,
) -> sqlx::Result<HashMap<Uuid, SessionAccount>> {
    sqlx::query_as!(
        AccountRow,
        r#"SELECT sessions.id AS "session_id!", users.id AS "user_id!", role AS "role!: _", store_id,
               expires_at AS "expires_at!", kyc_status AS "kyc_status: _", deletion_requested_at, security_hold_until,
               credit_limit AS "credit_limit: _", used_credit AS "used_credit: _",
               wallet_balance AS "wallet_balance: _", cashback_total AS "cashback_total: _",
               grade AS "grade: _", status AS "status: _",
               is_auto_pay_enabled AS "is_auto_pay_enabled?",
               CASE WHEN checkpoint_date IS NULL THEN opening_tier ELSE checkpoint_tier END AS starting_tier,
               CASE WHEN checkpoint_date IS NOT NULL THEN checkpoint_streak END AS starting_streak,
               ARRAY(
                   SELECT is_on_time FROM installments
                   WHERE user_id = users.id AND reward_date BETWEEN coalesce(checkpoint_date, '-infinity') AND $2
                   ORDER BY reward_date, is_on_time
               ) AS "reward_outcomes!",
               (
                   SELECT (loan_id, product, item_name, (SELECT name FROM stores WHERE id = loans.store_id),
                       bill_month, seq, totals.term_months, due_date, totals.amount_due)
                   FROM (
                       SELECT loan_id, seq, due_date FROM installments
                       WHERE user_id = users.id AND is_outstanding ORDER BY due_date, loan_id, seq LIMIT 1
                   ) AS next JOIN loans ON loans.id = loan_id, LATERAL (
                       SELECT max(seq) AS term_months,
                           sum(fee_due + interest_due + principal_due - fee_paid - interest_paid - principal_paid)
                               FILTER (WHERE due_date <= greatest(next.due_date, $2)) AS amount_due
                       FROM installments WHERE loan_id = next.loan_id
                   ) AS totals
               ) AS "next_payment: _",
               EXISTS (SELECT FROM loans WHERE user_id = users.id) AS "has_loans!",
               (
                   SELECT count(*) FROM (
                       SELECT FROM notifications WHERE user_id = users.id AND read_at IS NULL LIMIT 100
                   ) AS unread
               ) AS "unread_count!"
           FROM sessions JOIN users ON users.id = user_id LEFT JOIN credit_accounts USING (user_id)
           WHERE sessions.id = ANY((SELECT $1::uuid[])::uuid[])"#,
        &session_ids,
        to_business_date(now),
    )
    .map(|row| {
        let session = Session {
            id: row.session_id,
            user_id: row.user_id,
            role: row.role,
            store_id: row.store_id,
            expires_at: row.expires_at,
        };
        let account = build_response(row, now);
        (session.id, SessionAccount { session, account })
    })
    .fetch(&pool)
    .try_collect()
    .await
}

fn build_response(row: AccountRow, now: DateTime<Utc>) -> AccountResponse {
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
    AccountResponse {
        kyc_status: row.kyc_status,
        business_date: to_business_date(now),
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
    }
}
