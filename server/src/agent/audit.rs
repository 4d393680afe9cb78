//! The append-only log of what agents saw and decided.

use chrono::{DateTime, TimeDelta, Utc};
use serde::Serialize;
use sqlx::{PgConnection, PgPool};
use utoipa::ToSchema;
use uuid::Uuid;

use super::{case::Case, freeze::FreezeReason};
use crate::{
    AppState,
    domain::money::Money,
    http::{ApiResult, Page, PageQuery, TimeCursor},
};

/// One entry covers an agent's repeats of a live view for this long.
const LIVE_VIEW_PERIOD: TimeDelta = TimeDelta::minutes(5);

#[derive(Clone, Copy, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum AuditAction {
    ListedInQueue,
    ListedInSearch,
    ChatViewed,
    SummaryViewed,
    ApplicationViewed,
    PhotoViewed,
    AuditLogViewed,
    ChatTakenOver,
    ChatClosed,
    ApplicationApproved,
    ApplicationRejected,
    /// On the existing account, in a lost-SIM move.
    PhoneChanged,
    /// On the duplicate application, in a lost-SIM move.
    PhoneTransferred,
    BorrowingFrozen,
    BorrowingUnfrozen,
}

impl AuditAction {
    /// The console refetches these on every message or keystroke.
    fn is_live_view(self) -> bool {
        matches!(
            self,
            Self::ListedInQueue | Self::ListedInSearch | Self::ChatViewed
        )
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AuditEntry {
    id: Uuid,
    agent_name: Option<String>,
    action: AuditAction,
    /// Present for an approval.
    credit_limit: Option<Money>,
    /// Present for a freeze.
    reason: Option<FreezeReason>,
    created_at: DateTime<Utc>,
}

pub(super) struct Decision {
    pub action: AuditAction,
    pub credit_limit: Option<Money>,
    pub reason: Option<FreezeReason>,
}

impl From<AuditAction> for Decision {
    fn from(action: AuditAction) -> Self {
        Self {
            action,
            credit_limit: None,
            reason: None,
        }
    }
}

/// Call it in the decision's transaction, so that neither commits without the other.
pub(super) async fn record_decision(
    connection: &mut PgConnection,
    case: Case,
    decision: Decision,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO audit_entries (id, borrower_id, agent_id, action, credit_limit, reason, created_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7)",
        Uuid::now_v7(),
        case.borrower_id,
        case.agent_id,
        decision.action as AuditAction,
        decision.credit_limit as Option<Money>,
        decision.reason as Option<FreezeReason>,
        now,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub(super) async fn record_view(
    state: &AppState,
    case: Case,
    action: AuditAction,
) -> sqlx::Result<()> {
    record_views(state, case.agent_id, &[case.borrower_id], action).await
}

/// Call it before responding: data that could not be logged must not be shown.
pub(super) async fn record_views(
    state: &AppState,
    agent_id: Uuid,
    borrower_ids: &[Uuid],
    action: AuditAction,
) -> sqlx::Result<()> {
    let now = state.now();
    let entry_ids: Vec<_> = borrower_ids.iter().map(|_| Uuid::now_v7()).collect();
    sqlx::query!(
        "INSERT INTO audit_entries (id, borrower_id, agent_id, action, created_at)
         SELECT id, borrower_id, $3, $4, $5 FROM unnest($1::uuid[], $2::uuid[]) AS viewed (id, borrower_id)
         WHERE NOT EXISTS (
             SELECT FROM audit_entries
             WHERE borrower_id = viewed.borrower_id AND created_at > $6 AND agent_id = $3 AND action = $4
         )",
        &entry_ids,
        borrower_ids,
        agent_id,
        action as AuditAction,
        now,
        action.is_live_view().then(|| now - LIVE_VIEW_PERIOD),
    )
    .execute(&state.pool)
    .await?;
    Ok(())
}

pub(super) async fn list_entries(
    pool: &PgPool,
    borrower_id: Uuid,
    page: &PageQuery,
) -> ApiResult<Page<AuditEntry>> {
    let before = page.parse_cursor()?.unwrap_or(TimeCursor::LATEST);
    let entries = sqlx::query_as!(
        AuditEntry,
        r#"SELECT entry.id, full_name AS agent_name, action AS "action: _", credit_limit AS "credit_limit: _",
               reason AS "reason: _", entry.created_at
           FROM audit_entries AS entry JOIN users ON users.id = agent_id
           WHERE borrower_id = $1 AND (entry.created_at, entry.id) < ($2, $3)
           ORDER BY entry.created_at DESC, entry.id DESC LIMIT $4"#,
        borrower_id,
        before.time,
        before.id,
        page.get_row_limit(),
    )
    .fetch_all(pool)
    .await?;
    Ok(page.build_page(entries, |entry| TimeCursor {
        time: entry.created_at,
        id: entry.id,
    }))
}
