//! The read-only summary that an agent sees beside a chat.

use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    AppState,
    auth::KycStatus,
    borrower::{AccountStatus, BorrowerSummary, find_borrower_summary},
    domain::money::Money,
    http::{ApiResult, PageQuery},
    loan::{LoanResponse, load_loan_responses},
    payment::{Payment, PaymentFilter, list_payments},
};

const MAX_LOAN_COUNT: i64 = 20;
const MAX_PAYMENT_COUNT: u16 = 20;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BorrowerOverview {
    full_name: Option<String>,
    phone: Option<String>,
    kyc_status: Option<KycStatus>,
    created_at: DateTime<Utc>,
    flags: Vec<BorrowerFlag>,
    /// Null until the borrower is approved.
    account: Option<AccountOverview>,
    /// At most 20, active ones first.
    loans: Vec<LoanResponse>,
    /// The latest 20.
    payments: Vec<Payment>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
enum BorrowerFlag {
    Frozen,
    Overdue,
    DeletionRequested,
    SecurityHold,
    PinLocked,
    LocationDeclined,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct AccountOverview {
    credit_limit: Money,
    available_credit: Money,
    wallet_balance: Money,
    tier: i16,
    on_time_streak: i32,
}

impl From<BorrowerSummary> for AccountOverview {
    fn from(summary: BorrowerSummary) -> Self {
        Self {
            credit_limit: summary.credit_limit,
            available_credit: summary.get_available_credit(),
            wallet_balance: summary.wallet_balance,
            tier: summary.standing.tier,
            on_time_streak: summary.standing.on_time_streak,
        }
    }
}

pub(super) async fn load_overview(state: &AppState, user_id: Uuid) -> ApiResult<BorrowerOverview> {
    let (now, today) = (state.now(), state.today());
    let mut connection = state.pool.acquire().await?;
    let user = sqlx::query!(
        r#"SELECT full_name, phone, kyc_status AS "kyc_status: KycStatus", created_at,
               deletion_requested_at, security_hold_until, pin_locked_until,
               EXISTS (SELECT FROM profiles WHERE user_id = $1 AND latitude IS NULL) AS "is_location_declined!"
           FROM users WHERE id = $1"#,
        user_id,
    )
    .fetch_one(&mut *connection)
    .await?;
    let summary = find_borrower_summary(&mut *connection, user_id, today).await?;
    let status = summary.as_ref().map(|summary| summary.status);
    let next_due_date = summary.as_ref().and_then(|summary| summary.next_due_date);

    let conditions = [
        (BorrowerFlag::Frozen, status == Some(AccountStatus::Frozen)),
        (
            BorrowerFlag::Overdue,
            next_due_date.is_some_and(|date| date < today),
        ),
        (
            BorrowerFlag::DeletionRequested,
            user.deletion_requested_at.is_some(),
        ),
        (
            BorrowerFlag::SecurityHold,
            user.security_hold_until.is_some_and(|until| until > now),
        ),
        (
            BorrowerFlag::PinLocked,
            user.pin_locked_until.is_some_and(|until| until > now),
        ),
        (BorrowerFlag::LocationDeclined, user.is_location_declined),
    ];
    let flags = conditions
        .into_iter()
        .filter_map(|(flag, is_set)| is_set.then_some(flag));

    let loan_ids = list_loan_ids(&mut connection, user_id).await?;
    let mut loans = load_loan_responses(&mut connection, user_id, &loan_ids, today).await?;
    loans.sort_by_key(|loan| loan.ended_at.is_some());
    let page = PageQuery {
        cursor: None,
        limit: Some(MAX_PAYMENT_COUNT),
    };
    let payments =
        list_payments(&mut connection, user_id, &PaymentFilter::default(), &page).await?;
    Ok(BorrowerOverview {
        full_name: user.full_name,
        phone: user.phone,
        kyc_status: user.kyc_status,
        created_at: user.created_at,
        flags: flags.collect(),
        account: summary.map(AccountOverview::from),
        loans,
        payments: payments.items,
    })
}

async fn list_loan_ids(connection: &mut PgConnection, user_id: Uuid) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "SELECT id FROM loans WHERE user_id = $1 ORDER BY state = 'active' DESC, id DESC LIMIT $2",
        user_id,
        MAX_LOAN_COUNT,
    )
    .fetch_all(connection)
    .await
}
