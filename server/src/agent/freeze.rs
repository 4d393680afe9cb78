//! Freezes and unfreezes borrowing. Viewing and repaying always work.

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::{
    audit::{AuditAction, Decision, record_decision},
    case::Case,
};
use crate::{
    AppState,
    borrower::{AccountStatus, BorrowerTransaction},
    http::ApiResult,
};

#[derive(Clone, Copy, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum FreezeReason {
    BorrowerRequest,
    LostPhone,
    SuspectedFraud,
    Other,
}

pub(super) async fn freeze_borrowing(
    state: &AppState,
    case: Case,
    reason: FreezeReason,
) -> ApiResult<()> {
    let decision = Decision {
        reason: Some(reason),
        ..AuditAction::BorrowingFrozen.into()
    };
    change_status(state, case, AccountStatus::Frozen, decision).await
}

pub(super) async fn unfreeze_borrowing(state: &AppState, case: Case) -> ApiResult<()> {
    let decision = AuditAction::BorrowingUnfrozen.into();
    change_status(state, case, AccountStatus::Active, decision).await
}

/// Holds the borrower's lock, so a loan that is being accepted sees the status before or after.
/// A repeat changes and logs nothing, and a closed account stays closed.
async fn change_status(
    state: &AppState,
    case: Case,
    status: AccountStatus,
    decision: Decision,
) -> ApiResult<()> {
    let mut transaction = BorrowerTransaction::begin(state, case.borrower_id).await?;
    let result = sqlx::query!(
        "UPDATE credit_accounts SET status = $2 WHERE user_id = $1 AND status NOT IN ($2, 'closed')",
        case.borrower_id,
        status as AccountStatus,
    )
    .execute(transaction.connection())
    .await?;
    if result.rows_affected() > 0 {
        let now = transaction.now;
        record_decision(transaction.connection(), case, decision, now).await?;
    }
    transaction.commit().await
}
