//! Repeats the live event of each notification that no device has acknowledged.

use chrono::TimeDelta;
use serde::{Deserialize, Serialize};

use super::publish_notification;
use crate::{
    AppState,
    jobs::{Job, JobOutcome},
};

pub(super) const FIRST_RETRY_DELAY: TimeDelta = TimeDelta::minutes(1);
const RETRY_DELAY_FACTOR: i32 = 4;
const POLL_INTERVAL: TimeDelta = TimeDelta::seconds(30);
const BATCH_SIZE: u16 = 1_000;

#[derive(Serialize, Deserialize)]
pub(super) struct RetryPushes;

impl Job for RetryPushes {
    const KIND: &'static str = "retry_pushes";

    async fn run(self, state: &AppState) -> anyhow::Result<JobOutcome> {
        let now = state.now();
        let retries = sqlx::query!(
            r#"WITH due AS (
                   SELECT user_id, id,
                       $1::timestamptz + $2::interval * $3::int ^ (push_retry_count + 1) AS retry_at
                   FROM notifications WHERE next_push_at <= $1
                   ORDER BY next_push_at LIMIT $4 FOR UPDATE SKIP LOCKED
               )
               UPDATE notifications SET push_retry_count = push_retry_count + 1,
                   next_push_at = CASE WHEN retry_at < expires_at THEN retry_at END
               FROM due WHERE (notifications.user_id, notifications.id) = (due.user_id, due.id)
               RETURNING due.user_id, expires_at > $1 AS "is_current!""#,
            now,
            FIRST_RETRY_DELAY as _,
            RETRY_DELAY_FACTOR,
            i64::from(BATCH_SIZE),
        )
        .fetch_all(&state.pool)
        .await?;
        for retry in retries.iter().filter(|retry| retry.is_current) {
            publish_notification(state, retry.user_id);
        }
        let has_more = retries.len() == usize::from(BATCH_SIZE);
        Ok(JobOutcome::RunAgainAt(if has_more {
            now
        } else {
            now + POLL_INTERVAL
        }))
    }
}
