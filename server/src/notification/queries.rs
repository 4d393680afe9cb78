use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::PgExecutor;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    NotificationKind,
    text::{TextValues, render_text},
};
use crate::domain::{calendar::to_business_date, language::Language, loan::Product, money::Money};

/// Older notifications are left to the inbox.
const MAX_UNDELIVERED_COUNT: i64 = 20;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
#[schema(as = Notification)]
pub struct NotificationResponse {
    pub id: Uuid,
    pub kind: NotificationKind,
    pub title: String,
    pub body: String,
    pub loan_id: Option<Uuid>,
    /// The payment, disbursement or credit purchase that it is about.
    pub reference_id: Option<Uuid>,
    /// Equals the `key` of the same reminder in `GET /reminders`.
    pub reminder_key: Option<String>,
    pub created_at: DateTime<Utc>,
    pub is_read: bool,
}

/// Newest first. Without `language`, the text is in the user's stored language.
pub(super) async fn load_notifications(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    ids: &[Uuid],
    language: Option<Language>,
) -> sqlx::Result<Vec<NotificationResponse>> {
    sqlx::query!(
        r#"SELECT notifications.id, kind AS "kind: NotificationKind", loan_id, reference_id,
               amount AS "amount: Money", due_date, deduplication_key, notifications.created_at, read_at,
               language AS "language: Language", product AS "product?: Product", item_name
           FROM notifications JOIN users ON users.id = user_id LEFT JOIN loans ON loans.id = loan_id
           WHERE notifications.user_id = $1 AND notifications.id = ANY((SELECT $2::uuid[])::uuid[])
           ORDER BY notifications.id DESC"#,
        user_id,
        ids,
    )
    .map(|row| {
        let values = TextValues {
            amount: row.amount,
            due_date: row.due_date,
            sent_date: to_business_date(row.created_at),
            product: row.product,
            item_name: row.item_name.as_deref(),
        };
        let (title, body) = render_text(row.kind, language.unwrap_or(row.language), &values);
        NotificationResponse {
            id: row.id,
            kind: row.kind,
            title,
            body,
            loan_id: row.loan_id,
            reference_id: row.reference_id,
            reminder_key: row.deduplication_key,
            created_at: row.created_at,
            is_read: row.read_at.is_some(),
        }
    })
    .fetch_all(executor)
    .await
}

pub(super) async fn list_notification_ids(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    before_id: Option<Uuid>,
    row_limit: i64,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "SELECT id FROM notifications WHERE user_id = $1 AND id < $2 ORDER BY id DESC LIMIT $3",
        user_id,
        before_id.unwrap_or(Uuid::max()),
        row_limit,
    )
    .fetch_all(executor)
    .await
}

/// Empty for a user who has turned push off.
pub(super) async fn list_undelivered_ids(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        r#"SELECT id AS "id!" FROM (
               SELECT user_id, id, acknowledged_at FROM notifications
               WHERE user_id = $1 ORDER BY id DESC LIMIT $3
           ) AS latest JOIN deliverable_notifications USING (user_id, id)
           WHERE acknowledged_at IS NULL AND expires_at > $2
               AND (SELECT is_push_enabled FROM users WHERE id = $1)"#,
        user_id,
        now,
        MAX_UNDELIVERED_COUNT,
    )
    .fetch_all(executor)
    .await
}

pub(super) async fn store_acknowledgements(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    ids: &[Uuid],
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE notifications SET acknowledged_at = $3, next_push_at = NULL
         WHERE user_id = $1 AND id = ANY((SELECT $2::uuid[])::uuid[]) AND acknowledged_at IS NULL",
        user_id,
        ids,
        now,
    )
    .execute(executor)
    .await?;
    Ok(())
}

/// A notification that was read needs no push.
pub(super) async fn store_read_marks(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    id_range: std::ops::RangeInclusive<Uuid>,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE notifications
         SET read_at = $4, acknowledged_at = coalesce(acknowledged_at, $4), next_push_at = NULL
         WHERE user_id = $1 AND id BETWEEN $2 AND $3 AND read_at IS NULL",
        user_id,
        id_range.start(),
        id_range.end(),
        now,
    )
    .execute(executor)
    .await?;
    Ok(())
}
