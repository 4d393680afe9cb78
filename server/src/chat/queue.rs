//! The open threads, as agents see them.

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::{PgExecutor, PgPool};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    domain::display_name::extract_first_name,
    http::{ApiResult, Page, PageQuery, TimeCursor},
};

const PREVIEW_LENGTH: i32 = 120;

#[derive(Clone, Copy, Default, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum QueueFilter {
    /// Threads that need a reply, longest wait first.
    #[default]
    Waiting,
    /// Threads that were answered and not yet closed, most recent first.
    Answered,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ThreadSummary {
    pub borrower_id: Uuid,
    full_name: Option<String>,
    phone: Option<String>,
    last_seq: i64,
    last_message_at: DateTime<Utc>,
    /// The start of the last message. It is empty for a photo or attachment with no text.
    preview: String,
    is_open: bool,
    /// By the server's clock. Null if no reply is owed.
    wait_seconds: Option<i64>,
    claim: Option<ThreadClaim>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ThreadClaim {
    agent_id: Uuid,
    agent_name: String,
}

pub struct QueueMeasurement {
    pub waiting_count: i64,
    pub longest_wait_seconds: i64,
}

pub async fn measure_queue(pool: &PgPool, now: DateTime<Utc>) -> sqlx::Result<QueueMeasurement> {
    let row = sqlx::query!(
        r#"SELECT count(*) AS "waiting_count!", min(waiting_since) AS earliest
           FROM chat_threads WHERE waiting_since IS NOT NULL"#
    )
    .fetch_one(pool)
    .await?;
    Ok(QueueMeasurement {
        waiting_count: row.waiting_count,
        longest_wait_seconds: count_seconds(row.earliest.unwrap_or(now), now),
    })
}

pub async fn list_queue(
    pool: &PgPool,
    filter: QueueFilter,
    page: &PageQuery,
    now: DateTime<Utc>,
) -> ApiResult<Page<ThreadSummary>> {
    let cursor = page.parse_cursor()?;
    let positions = match filter {
        QueueFilter::Waiting => {
            let after: TimeCursor = cursor.unwrap_or(TimeCursor::EARLIEST);
            sqlx::query_as!(
                TimeCursor,
                r#"SELECT waiting_since AS "time!", borrower_id AS id FROM chat_threads
                   WHERE waiting_since IS NOT NULL AND (waiting_since, borrower_id) > ($1, $2)
                   ORDER BY waiting_since, borrower_id LIMIT $3"#,
                after.time,
                after.id,
                page.get_row_limit(),
            )
            .fetch_all(pool)
            .await?
        }
        QueueFilter::Answered => {
            let before = cursor.unwrap_or(TimeCursor::LATEST);
            sqlx::query_as!(
                TimeCursor,
                "SELECT last_message_at AS time, borrower_id AS id FROM chat_threads
                 WHERE is_open AND waiting_since IS NULL AND (last_message_at, borrower_id) < ($1, $2)
                 ORDER BY last_message_at DESC, borrower_id DESC LIMIT $3",
                before.time,
                before.id,
                page.get_row_limit(),
            )
            .fetch_all(pool)
            .await?
        }
    };
    let Page { items, next_cursor } = page.build_page(positions, |position| *position);
    let borrower_ids: Vec<_> = items.iter().map(|position| position.id).collect();
    let items = load_thread_summaries(pool, &borrower_ids, now).await?;
    Ok(Page { items, next_cursor })
}

/// Keeps the order of `borrower_ids`, and omits borrowers who have no thread.
pub async fn load_thread_summaries(
    executor: impl PgExecutor<'_>,
    borrower_ids: &[Uuid],
    now: DateTime<Utc>,
) -> sqlx::Result<Vec<ThreadSummary>> {
    let rows = sqlx::query!(
        r#"SELECT borrower_id, borrowers.full_name, borrowers.phone, last_seq, last_message_at, is_open,
               waiting_since, agents.id AS "agent_id?", agents.full_name AS "agent_name?",
               (SELECT left(body, $3) FROM chat_messages
                WHERE borrower_id = thread.borrower_id AND seq = last_seq) AS preview
           FROM chat_threads AS thread
           JOIN users AS borrowers ON borrowers.id = borrower_id
           LEFT JOIN users AS agents ON agents.id = claimed_by AND claim_expires_at > $2
           WHERE borrower_id = ANY((SELECT $1::uuid[])::uuid[]) ORDER BY array_position($1, borrower_id)"#,
        borrower_ids,
        now,
        PREVIEW_LENGTH,
    )
    .fetch_all(executor)
    .await?;
    let summaries = rows.into_iter().map(|row| ThreadSummary {
        borrower_id: row.borrower_id,
        full_name: row.full_name,
        phone: row.phone,
        last_seq: row.last_seq,
        last_message_at: row.last_message_at,
        preview: row.preview.unwrap_or_default(),
        is_open: row.is_open,
        wait_seconds: row.waiting_since.map(|since| count_seconds(since, now)),
        claim: row.agent_id.map(|agent_id| ThreadClaim {
            agent_id,
            agent_name: extract_first_name(&row.agent_name.unwrap_or_default()),
        }),
    });
    Ok(summaries.collect())
}

/// Never negative, although replicas' clocks can differ.
pub(super) fn count_seconds(since: DateTime<Utc>, now: DateTime<Utc>) -> i64 {
    (now - since).num_seconds().max(0)
}
