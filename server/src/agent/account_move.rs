//! The lost-SIM move: an existing account takes the phone number of a duplicate application.

use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::{
    audit::{AuditAction, record_decision},
    case::Case,
    errors::ID_NUMBER_MISMATCH,
};
use crate::{
    AppState,
    auth::revoke_sessions,
    borrower::BorrowerTransaction,
    chat::dequeue_thread,
    domain::policy::SECURITY_HOLD,
    http::{ApiError, ApiResult},
    kyc::{list_duplicate_user_ids, reject_application},
    live::{Audience, Topic},
    notification::{Notification, NotificationKind, create_notification},
    privacy::record_deletion_request,
};

const REJECTION_NOTE: &str = "This number was moved to the existing account.";
const MOVE_SMS: &str = "Your Gaan account now uses this number. Sign in again and use your old PIN. For your safety, borrowing waits 24 hours.";

pub(super) async fn move_account(
    state: &AppState,
    applicant: Case,
    existing_id: Uuid,
) -> ApiResult<()> {
    let applicant_id = applicant.borrower_id;
    let existing = Case {
        borrower_id: existing_id,
        ..applicant
    };
    let mut transaction = BorrowerTransaction::begin(state, existing_id).await?;
    let now = transaction.now;
    let connection = transaction.connection();

    let phone = close_application(connection, applicant_id, now).await?;
    let duplicate_ids = list_duplicate_user_ids(&mut *connection, applicant_id).await?;
    if !duplicate_ids.contains(&existing_id) {
        let detail = format!("borrower {existing_id} does not have the applicant's ID number");
        return Err(ID_NUMBER_MISMATCH.for_field("existingBorrowerId", detail));
    }
    sqlx::query!(
        "UPDATE users SET phone = $2, security_hold_until = $3 WHERE id = $1",
        existing_id,
        phone,
        now + SECURITY_HOLD,
    )
    .execute(&mut *connection)
    .await?;
    revoke_sessions(&mut *connection, existing_id, None).await?;
    record_decision(
        connection,
        applicant,
        AuditAction::PhoneTransferred.into(),
        now,
    )
    .await?;
    record_decision(connection, existing, AuditAction::PhoneChanged.into(), now).await?;

    let notice = Notification::new(NotificationKind::SecurityNotice);
    create_notification(&mut transaction, notice).await?;
    transaction.publish_after_commit(Audience::Borrower(applicant_id), Topic::Account, None);
    transaction.publish_after_commit(Audience::Agents, Topic::Queue, Some(applicant_id));
    transaction.commit().await?;

    // The move stands without the text, which only explains the sign-out.
    if let Err(error) = state.providers.sms.send_sms(&phone, MOVE_SMS).await {
        tracing::warn!(%error, "account move SMS was not sent");
    }
    Ok(())
}

/// Ends the duplicate application, schedules its erasure, and returns the number that it freed.
async fn close_application(
    connection: &mut PgConnection,
    applicant_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<String> {
    reject_application(connection, applicant_id, REJECTION_NOTE, now).await?;
    dequeue_thread(connection, applicant_id).await?;
    revoke_sessions(&mut *connection, applicant_id, None).await?;
    record_deletion_request(connection, applicant_id, now).await?;
    sqlx::query_scalar!(
        "UPDATE users SET phone = NULL
         FROM users AS previous WHERE users.id = $1 AND previous.id = $1 RETURNING previous.phone",
        applicant_id,
    )
    .fetch_one(connection)
    .await?
    .ok_or_else(|| ApiError::internal("applicant in review has no phone"))
}
