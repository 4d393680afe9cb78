//! Folds old reward events into each account every night, so that reading a tier stays cheap.
//! It scans accounts instead of due dates, because a borrower who pays early never falls due.

use serde::{Deserialize, Serialize};
use uuid::Uuid;

use crate::{
    AppState,
    borrower::{BorrowerTransaction, advance_reward_checkpoint},
    domain::calendar::{add_days, to_instant},
    jobs::{Job, JobOutcome, enqueue_job, run_batch},
};

const SCAN_HOUR: u32 = 2;
const BATCH_SIZE: i64 = 1_000;
/// Fewer events than this cost less to read than to fold.
const MIN_EVENT_COUNT: i64 = 6;

#[derive(Serialize, Deserialize)]
pub(super) struct StartCheckpointScan;

impl Job for StartCheckpointScan {
    const KIND: &'static str = "start_checkpoint_scan";

    async fn run(self, state: &AppState) -> anyhow::Result<JobOutcome> {
        let first_batch = AdvanceCheckpoints {
            after_user_id: Uuid::nil(),
        };
        enqueue_job(&state.pool, first_batch, state.now()).await?;
        Ok(JobOutcome::RunAgainAt(to_instant(
            add_days(state.today(), 1),
            SCAN_HOUR,
        )))
    }
}

#[derive(Serialize, Deserialize)]
pub(super) struct AdvanceCheckpoints {
    after_user_id: Uuid,
}

impl Job for AdvanceCheckpoints {
    const KIND: &'static str = "advance_checkpoints";

    async fn run(self, state: &AppState) -> anyhow::Result<JobOutcome> {
        let accounts = sqlx::query!(
            r#"SELECT user_id, (
                   SELECT count(*) FROM installments WHERE user_id = credit_accounts.user_id
                       AND reward_date BETWEEN coalesce(checkpoint_date, '-infinity') AND $2
               ) AS "event_count!"
               FROM credit_accounts WHERE user_id > $1 ORDER BY user_id LIMIT $3"#,
            self.after_user_id,
            state.today(),
            BATCH_SIZE,
        )
        .fetch_all(&state.pool)
        .await?;
        let jobs = accounts
            .iter()
            .filter(|account| account.event_count >= MIN_EVENT_COUNT)
            .map(|account| AdvanceCheckpoint {
                user_id: account.user_id,
            });
        run_batch(state, jobs.collect()).await?;
        if let Some(last) = accounts.last() {
            enqueue_job(
                &state.pool,
                Self {
                    after_user_id: last.user_id,
                },
                state.now(),
            )
            .await?;
        }
        Ok(JobOutcome::Done)
    }
}

#[derive(Clone, Serialize, Deserialize)]
pub(super) struct AdvanceCheckpoint {
    user_id: Uuid,
}

impl Job for AdvanceCheckpoint {
    const KIND: &'static str = "advance_checkpoint";

    async fn run(self, state: &AppState) -> anyhow::Result<JobOutcome> {
        let mut transaction = BorrowerTransaction::begin(state, self.user_id).await?;
        advance_reward_checkpoint(&mut transaction).await?;
        transaction.commit().await?;
        Ok(JobOutcome::Done)
    }
}
