use chrono::TimeDelta;
use serde::{Deserialize, Serialize};

use crate::{
    AppState,
    jobs::{Job, JobOutcome},
};

/// Until then, accepting an expired quote gets `quote_expired` and not `not_found`.
const RETENTION: TimeDelta = TimeDelta::days(1);
const INTERVAL: TimeDelta = TimeDelta::hours(1);

/// Deletes the quotes that were never accepted.
#[derive(Serialize, Deserialize)]
pub(super) struct DeleteExpiredQuotes;

impl Job for DeleteExpiredQuotes {
    const KIND: &'static str = "delete_expired_quotes";

    async fn run(self, state: &AppState) -> anyhow::Result<JobOutcome> {
        sqlx::query!(
            "DELETE FROM quotes WHERE loan_id IS NULL AND expires_at < $1",
            state.now() - RETENTION
        )
        .execute(&state.pool)
        .await?;
        Ok(JobOutcome::RunAgainAt(state.now() + INTERVAL))
    }
}
