//! Approves or rejects an application in review.

use sqlx::{Postgres, Transaction};

use super::{
    audit::{AuditAction, Decision, record_decision},
    case::Case,
};
use crate::{
    AppState,
    chat::publish_queue_change,
    domain::money::Money,
    http::{
        ApiResult,
        errors::{FIELD_LENGTH_INVALID, FIELD_REQUIRED},
    },
    kyc::{approve_application, reject_application},
    live::{Audience, Topic},
    notification::{Notification, NotificationKind, publish_notification, store_notification},
};

const MAX_REASON_LENGTH: usize = 300;

pub(super) async fn approve_applicant(
    state: &AppState,
    case: Case,
    credit_limit: Money,
) -> ApiResult<()> {
    let mut transaction = state.pool.begin().await?;
    approve_application(
        &mut transaction,
        case.borrower_id,
        credit_limit,
        state.now(),
    )
    .await?;
    let decision = Decision {
        credit_limit: Some(credit_limit),
        ..AuditAction::ApplicationApproved.into()
    };
    let notification =
        Notification::new(NotificationKind::ApplicationApproved).with_amount(credit_limit);
    commit_decision(state, transaction, case, decision, notification).await
}

pub(super) async fn reject_applicant(state: &AppState, case: Case, reason: &str) -> ApiResult<()> {
    let reason = reason.trim();
    if reason.is_empty() {
        return Err(FIELD_REQUIRED.for_field("reason", "reason is blank"));
    }
    if reason.chars().count() > MAX_REASON_LENGTH {
        let detail = format!("reason exceeds {MAX_REASON_LENGTH} characters");
        return Err(FIELD_LENGTH_INVALID.for_field("reason", detail));
    }
    let mut transaction = state.pool.begin().await?;
    reject_application(&mut transaction, case.borrower_id, reason, state.now()).await?;
    let decision = AuditAction::ApplicationRejected.into();
    let notification = Notification::new(NotificationKind::ApplicationRejected);
    commit_decision(state, transaction, case, decision, notification).await
}

async fn commit_decision(
    state: &AppState,
    mut transaction: Transaction<'_, Postgres>,
    case: Case,
    decision: Decision,
    notification: Notification,
) -> ApiResult<()> {
    let (borrower_id, now) = (case.borrower_id, state.now());
    record_decision(&mut transaction, case, decision, now).await?;
    store_notification(&mut *transaction, borrower_id, notification, now).await?;
    transaction.commit().await?;

    let audience = Audience::Borrower(borrower_id);
    state.live.publish_event(audience, Topic::Account, None);
    publish_notification(state, borrower_id);
    publish_queue_change(state, borrower_id);
    Ok(())
}
