use chrono::{DateTime, NaiveDate, TimeDelta, Utc};
use sqlx::PgExecutor;
use uuid::Uuid;

use super::{NotificationKind, email::EmailNotification, push::FIRST_RETRY_DELAY};
use crate::{
    AppState,
    borrower::BorrowerTransaction,
    domain::{
        calendar::{to_business_date, to_instant},
        money::Money,
        policy::REMINDER_END_HOUR,
    },
    jobs::Job,
    live::{Audience, Topic},
};

const DELIVERY_LIFETIME: TimeDelta = TimeDelta::hours(24);

#[derive(Clone, Debug)]
pub struct Notification {
    kind: NotificationKind,
    loan_id: Option<Uuid>,
    reference_id: Option<Uuid>,
    amount: Option<Money>,
    due_date: Option<NaiveDate>,
    deduplication_key: Option<String>,
}

impl Notification {
    pub fn new(kind: NotificationKind) -> Self {
        Self {
            kind,
            loan_id: None,
            reference_id: None,
            amount: None,
            due_date: None,
            deduplication_key: None,
        }
    }

    pub fn for_loan(mut self, loan_id: Uuid) -> Self {
        self.loan_id = Some(loan_id);
        self
    }

    pub fn with_reference(mut self, reference_id: Uuid) -> Self {
        self.reference_id = Some(reference_id);
        self
    }

    pub fn with_amount(mut self, amount: Money) -> Self {
        self.amount = Some(amount);
        self
    }

    /// Makes it a reminder: it is delivered only during today's reminder hours, and only while
    /// the loan has something unpaid on `due_date`.
    pub fn with_due_date(mut self, due_date: NaiveDate) -> Self {
        self.due_date = Some(due_date);
        self
    }

    /// A user gets at most one notification with `key`.
    pub fn with_deduplication_key(mut self, key: String) -> Self {
        self.deduplication_key = Some(key);
        self
    }

    fn calculate_expiry(&self, now: DateTime<Utc>) -> DateTime<Utc> {
        let reminder_end = to_instant(to_business_date(now), REMINDER_END_HOUR);
        self.due_date
            .map(|_| reminder_end)
            .filter(|&end| end > now)
            .unwrap_or(now + DELIVERY_LIFETIME)
    }
}

/// Stores the notification, and pushes it after the commit.
pub async fn create_notification(
    transaction: &mut BorrowerTransaction,
    notification: Notification,
) -> sqlx::Result<()> {
    let (user_id, now) = (transaction.user_id, transaction.now);
    store_notification(transaction.connection(), user_id, notification, now).await?;
    transaction.publish_after_commit(Audience::Borrower(user_id), Topic::Notification, None);
    Ok(())
}

/// For use outside a `BorrowerTransaction`. Call `publish_notification` after the commit.
pub async fn store_notification(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    notification: Notification,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    let id = Uuid::now_v7();
    // One statement, because it runs while the borrower is locked.
    sqlx::query!(
        "WITH stored AS (
             INSERT INTO notifications (user_id, id, kind, loan_id, reference_id, amount, due_date,
                 deduplication_key, created_at, expires_at, next_push_at)
             VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)
             ON CONFLICT DO NOTHING RETURNING user_id
         )
         INSERT INTO jobs (kind, payload, run_at)
         SELECT $12, $13, $9 FROM stored JOIN users ON users.id = user_id
         WHERE $14 AND email IS NOT NULL",
        user_id,
        id,
        notification.kind as _,
        notification.loan_id,
        notification.reference_id,
        notification.amount as _,
        notification.due_date,
        notification.deduplication_key,
        now,
        notification.calculate_expiry(now),
        now + FIRST_RETRY_DELAY,
        EmailNotification::KIND,
        serde_json::json!(EmailNotification { user_id, id }),
        notification.kind.is_emailed(),
    )
    .execute(executor)
    .await?;
    Ok(())
}

/// Tells the user's devices to fetch their undelivered notifications.
pub fn publish_notification(state: &AppState, user_id: Uuid) {
    state
        .live
        .publish_event(Audience::Borrower(user_id), Topic::Notification, None);
}
