//! Stores each message exactly once, in the order of arrival.

use chrono::{DateTime, TimeDelta, Utc};
use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::{
    Participant,
    errors::MESSAGE_RATE_LIMITED,
    messages::{ChatMessage, load_message},
    queue::count_seconds,
    request::{AttachmentKind, SendMessageRequest},
    thread::{LockedThread, lock_thread, publish_queue_change, store_claim},
};
use crate::{
    AppState,
    http::{ApiResult, errors::NOT_FOUND},
    notification::{Notification, NotificationKind, publish_notification, store_notification},
    rate_limit::RateLimit,
};

const SEND_LIMIT: RateLimit = RateLimit {
    action: "send_message",
    max_attempts: 30,
    window: TimeDelta::minutes(1),
    error: MESSAGE_RATE_LIMITED,
};

pub async fn send_message(
    state: &AppState,
    sender: Participant,
    request: &SendMessageRequest,
) -> ApiResult<ChatMessage> {
    request.check_body()?;
    let subject = sender.user_id.to_string();
    SEND_LIMIT.consume_attempt(state, &subject).await?;

    let mut transaction = state.pool.begin().await?;
    let thread = lock_thread(&mut transaction, sender.borrower_id, state.now()).await?;
    let seq = match find_stored_seq(&mut *transaction, sender, request.client_id).await? {
        Some(seq) => seq,
        None => append_message(&mut transaction, sender, &thread, request, state.now()).await?,
    };
    let message = load_message(&mut *transaction, sender.borrower_id, seq).await?;
    transaction.commit().await?;

    sender.publish_thread_change(state);
    publish_queue_change(state, sender.borrower_id);
    if sender.is_agent() {
        publish_notification(state, sender.borrower_id);
    }
    Ok(message)
}

async fn find_stored_seq(
    executor: impl PgExecutor<'_>,
    sender: Participant,
    client_id: Uuid,
) -> sqlx::Result<Option<i64>> {
    sqlx::query_scalar!(
        "SELECT seq FROM chat_messages WHERE borrower_id = $1 AND client_id = $2",
        sender.borrower_id,
        client_id,
    )
    .fetch_optional(executor)
    .await
}

/// Returns the new message's `seq`.
async fn append_message(
    connection: &mut PgConnection,
    sender: Participant,
    thread: &LockedThread,
    request: &SendMessageRequest,
    now: DateTime<Utc>,
) -> ApiResult<i64> {
    check_ownership(&mut *connection, sender.borrower_id, request).await?;
    let (waiting_since, reply_seconds) = if sender.is_agent() {
        thread.check_claim(sender)?;
        store_claim(connection, sender.borrower_id, Some(sender.user_id), now).await?;
        notify_of_reply(connection, sender.borrower_id, now).await?;
        let wait = thread.waiting_since.map(|since| count_seconds(since, now));
        (None, wait)
    } else {
        (thread.waiting_since.or(Some(now)), None)
    };
    let seq = thread.last_seq + 1;
    sqlx::query!(
        "WITH updated_thread AS (
             UPDATE chat_threads SET last_seq = $2, last_message_at = $3, waiting_since = $4, is_open = true
             WHERE borrower_id = $1
         )
         INSERT INTO chat_messages
             (borrower_id, seq, sent_at, client_id, sender_id, body, photo_id, loan_id, payment_id, reply_seconds)
         VALUES ($1, $2, $3, $5, $6, $7, $8, $9, $10, $11)",
        sender.borrower_id,
        seq,
        now,
        waiting_since,
        request.client_id,
        sender.user_id,
        request.body.trim(),
        request.photo_id,
        request.get_attachment_id(AttachmentKind::Loan),
        request.get_attachment_id(AttachmentKind::Payment),
        reply_seconds,
    )
    .execute(connection)
    .await?;
    Ok(seq)
}

/// One notification covers every reply until the borrower reads the thread.
async fn notify_of_reply(
    connection: &mut PgConnection,
    borrower_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    let has_unread_reply = sqlx::query_scalar!(
        r#"SELECT EXISTS (SELECT FROM chat_messages WHERE borrower_id = $1 AND is_from_agent AND read_at IS NULL)
               AS "has_unread_reply!""#,
        borrower_id,
    )
    .fetch_one(&mut *connection)
    .await?;
    if has_unread_reply {
        return Ok(());
    }
    let notification = Notification::new(NotificationKind::ChatReply);
    store_notification(connection, borrower_id, notification, now).await
}

async fn check_ownership(
    executor: impl PgExecutor<'_>,
    borrower_id: Uuid,
    request: &SendMessageRequest,
) -> ApiResult<()> {
    let is_owner = sqlx::query_scalar!(
        r#"SELECT ($2::uuid IS NULL OR EXISTS (SELECT FROM photos WHERE id = $2 AND user_id = $1))
               AND ($3::uuid IS NULL OR EXISTS (SELECT FROM loans WHERE id = $3 AND user_id = $1))
               AND ($4::uuid IS NULL OR EXISTS (SELECT FROM payments WHERE id = $4 AND user_id = $1))
               AS "is_owner!""#,
        borrower_id,
        request.photo_id,
        request.get_attachment_id(AttachmentKind::Loan),
        request.get_attachment_id(AttachmentKind::Payment),
    )
    .fetch_one(executor)
    .await?;
    if !is_owner {
        return Err(NOT_FOUND.with_detail("photoId or attachment.id does not exist"));
    }
    Ok(())
}
