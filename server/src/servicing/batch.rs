use serde::{Deserialize, Serialize};
use uuid::Uuid;

use super::{DueDateTask, borrower::ServiceBorrower};
use crate::{
    AppState,
    jobs::{Job, JobOutcome, enqueue_job, run_batch},
};

const BATCH_SIZE: i64 = 100;

/// Serves one batch and then enqueues the next, so memory stays flat and other jobs run between them.
#[derive(Serialize, Deserialize)]
pub(super) struct ServiceDueDate {
    pub task: DueDateTask,
    pub after_user_id: Uuid,
}

impl Job for ServiceDueDate {
    const KIND: &'static str = "service_due_date";

    async fn run(self, state: &AppState) -> anyhow::Result<JobOutcome> {
        let task = self.task;
        // With a join, the planner can read every account for each batch.
        let borrowers = sqlx::query!(
            r#"SELECT user_id, (SELECT is_auto_pay_enabled FROM credit_accounts WHERE user_id = batch.user_id)
                   AS "is_auto_pay_enabled!"
               FROM (
                   SELECT DISTINCT user_id FROM installments
                   WHERE is_outstanding AND due_date = $1 AND user_id > $2 ORDER BY user_id LIMIT $3
               ) AS batch ORDER BY user_id"#,
            task.due_date,
            self.after_user_id,
            BATCH_SIZE,
        )
        .fetch_all(&state.pool)
        .await?;
        let jobs = borrowers
            .iter()
            .filter(|borrower| task.sends_reminders || borrower.is_auto_pay_enabled)
            .map(|borrower| ServiceBorrower {
                task,
                user_id: borrower.user_id,
            });
        run_batch(state, jobs.collect()).await?;
        if let Some(last) = borrowers.last() {
            let next_batch = Self {
                task,
                after_user_id: last.user_id,
            };
            enqueue_job(&state.pool, next_batch, state.now()).await?;
        }
        Ok(JobOutcome::Done)
    }
}
