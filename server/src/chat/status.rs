//! Read marks, typing, and the measured reply time.

use chrono::TimeDelta;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::{Participant, thread::renew_claim};
use crate::{
    AppState,
    http::{ApiResult, errors::RATE_LIMITED},
    live::Topic,
    rate_limit::RateLimit,
};

const MAX_UNREAD_COUNT: i64 = 100;
const REPLY_SAMPLE_SIZE: i64 = 50;
const REPLY_SAMPLE_PERIOD: TimeDelta = TimeDelta::days(7);
const TYPING_LIMIT: RateLimit = RateLimit {
    action: "send_typing",
    max_attempts: 40,
    window: TimeDelta::minutes(1),
    error: RATE_LIMITED,
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ChatStatus {
    /// Messages from the other side that are unread, counted up to 100.
    unread_count: i64,
    /// The other side has read the caller's messages up to this `seq`.
    peer_read_seq: i64,
    /// The median wait of the last 50 replies within 7 days. Null if there were none.
    #[schema(required)]
    typical_reply_seconds: Option<i64>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ThreadPosition {
    /// The `seq` of the newest message that the caller has seen.
    pub last_seq: i64,
}

pub async fn load_status(state: &AppState, participant: Participant) -> sqlx::Result<ChatStatus> {
    sqlx::query_as!(
        ChatStatus,
        r#"SELECT
               (SELECT count(*) FROM (
                   SELECT FROM chat_messages
                   WHERE borrower_id = $1 AND is_from_agent = NOT $2 AND read_at IS NULL LIMIT $3
               ) AS unread) AS "unread_count!",
               coalesce(
                   (SELECT min(seq) - 1 FROM chat_messages
                    WHERE borrower_id = $1 AND is_from_agent = $2 AND read_at IS NULL),
                   (SELECT last_seq FROM chat_threads WHERE borrower_id = $1),
                   0
               ) AS "peer_read_seq!",
               (SELECT percentile_disc(0.5) WITHIN GROUP (ORDER BY reply_seconds) FROM (
                   SELECT reply_seconds FROM chat_messages
                   WHERE reply_seconds IS NOT NULL AND sent_at > $4 ORDER BY sent_at DESC LIMIT $5
               ) AS replies) AS typical_reply_seconds"#,
        participant.borrower_id,
        participant.is_agent(),
        MAX_UNREAD_COUNT,
        state.now() - REPLY_SAMPLE_PERIOD,
        REPLY_SAMPLE_SIZE,
    )
    .fetch_one(&state.pool)
    .await
}

/// Marks the other side's messages up to `last_seq` as read.
pub async fn mark_messages_read(
    state: &AppState,
    reader: Participant,
    last_seq: i64,
) -> sqlx::Result<()> {
    let result = sqlx::query!(
        "UPDATE chat_messages SET read_at = $4
         WHERE borrower_id = $1 AND is_from_agent = NOT $2 AND read_at IS NULL AND seq <= $3",
        reader.borrower_id,
        reader.is_agent(),
        last_seq,
        state.now(),
    )
    .execute(&state.pool)
    .await?;
    if result.rows_affected() > 0 {
        reader.publish_thread_change(state);
    }
    Ok(())
}

/// An agent who types also claims the thread, before a colleague starts the same reply.
pub async fn publish_typing(state: &AppState, typist: Participant) -> ApiResult<()> {
    let subject = typist.user_id.to_string();
    TYPING_LIMIT.consume_attempt(state, &subject).await?;
    if typist.is_agent() {
        renew_claim(state, typist).await?;
    }
    let audience = typist.get_peer_audience();
    let id = Some(typist.borrower_id);
    state.live.publish_event(audience, Topic::Typing, id);
    Ok(())
}
