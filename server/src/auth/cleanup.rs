use chrono::TimeDelta;
use serde::{Deserialize, Serialize};

use crate::{
    AppState,
    jobs::{Job, JobOutcome},
};

const INTERVAL: TimeDelta = TimeDelta::hours(1);

/// Deletes expired sessions, codes and rate limit counters, which hold phone numbers.
#[derive(Serialize, Deserialize)]
pub struct DeleteExpiredCredentials;

impl Job for DeleteExpiredCredentials {
    const KIND: &'static str = "delete_expired_credentials";

    async fn run(self, state: &AppState) -> anyhow::Result<JobOutcome> {
        let now = state.now();
        sqlx::query!(
            "WITH deleted_sessions AS (DELETE FROM sessions WHERE expires_at < $1),
                  deleted_codes AS (DELETE FROM one_time_codes WHERE expires_at < $1)
             DELETE FROM rate_limits WHERE window_ends_at < $1",
            now - INTERVAL,
        )
        .execute(&state.pool)
        .await?;
        Ok(JobOutcome::RunAgainAt(now + INTERVAL))
    }
}
