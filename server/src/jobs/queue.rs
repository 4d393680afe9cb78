use std::{collections::HashMap, panic::AssertUnwindSafe, time::Duration};

use anyhow::{Context, anyhow};
use chrono::{DateTime, TimeDelta, Utc};
use futures_util::{FutureExt, future::BoxFuture};
use serde_json::Value;
use sqlx::PgExecutor;
use tokio::sync::Notify;

use super::{Job, JobOutcome};
use crate::AppState;

const FIRST_RETRY_DELAY_SECONDS: i64 = 5;
const MAX_RETRY_DELAY_SECONDS: i64 = 15 * 60;
const LOCKED_JOB_POLL_INTERVAL: Duration = Duration::from_millis(10);

type JobRunner = for<'a> fn(&'a AppState, Value) -> BoxFuture<'a, anyhow::Result<JobOutcome>>;

pub(crate) struct JobDefinition {
    kind: &'static str,
    runner: JobRunner,
    recurring_payload: Option<Value>,
}

impl JobDefinition {
    pub(crate) fn new<J: Job>(recurring_payload: Option<Value>) -> Self {
        let runner: JobRunner = |state, payload| {
            Box::pin(async move { serde_json::from_value::<J>(payload)?.run(state).await })
        };
        Self {
            kind: J::KIND,
            runner,
            recurring_payload,
        }
    }
}

pub struct JobQueue {
    definitions: HashMap<&'static str, JobDefinition>,
    pub(super) wake_signal: Notify,
}

impl JobQueue {
    pub(crate) fn new(definitions: Vec<JobDefinition>) -> Self {
        let definitions = definitions
            .into_iter()
            .map(|definition| (definition.kind, definition))
            .collect();
        Self {
            definitions,
            wake_signal: Notify::new(),
        }
    }

    /// Starts a worker now instead of at the next tick. Call it after the commit.
    pub fn wake_worker(&self) {
        self.wake_signal.notify_one();
    }
}

/// Pass the transaction that makes the job necessary, so that both commit or neither does.
pub async fn enqueue_job<J: Job>(
    executor: impl PgExecutor<'_>,
    job: J,
    run_at: DateTime<Utc>,
) -> sqlx::Result<()> {
    let payload = serde_json::to_value(job).map_err(|error| sqlx::Error::Encode(error.into()))?;
    sqlx::query!(
        "INSERT INTO jobs (kind, payload, run_at) VALUES ($1, $2, $3)",
        J::KIND,
        payload,
        run_at
    )
    .execute(executor)
    .await?;
    Ok(())
}

pub async fn schedule_recurring_jobs(state: &AppState) -> sqlx::Result<()> {
    for definition in state.jobs.definitions.values() {
        let Some(payload) = &definition.recurring_payload else {
            continue;
        };
        sqlx::query!(
            "INSERT INTO jobs (kind, payload, is_recurring, run_at) VALUES ($1, $2, true, $3)
             ON CONFLICT DO NOTHING",
            definition.kind,
            payload,
            state.now(),
        )
        .execute(&state.pool)
        .await?;
    }
    Ok(())
}

/// Runs jobs until none is due, and waits for those that other workers hold.
pub async fn run_due_jobs(state: &AppState) -> sqlx::Result<()> {
    loop {
        while run_next_job(state).await? {}
        let has_due_job = sqlx::query_scalar!(
            r#"SELECT EXISTS (SELECT FROM jobs WHERE run_at <= $1) AS "exists!""#,
            state.now()
        )
        .fetch_one(&state.pool)
        .await?;
        if !has_due_job {
            return Ok(());
        }
        tokio::time::sleep(LOCKED_JOB_POLL_INTERVAL).await;
    }
}

/// Returns false if no job is due. The row stays locked while the job runs, so a crash
/// releases it to another replica at once.
pub(super) async fn run_next_job(state: &AppState) -> sqlx::Result<bool> {
    let mut transaction = state.pool.begin().await?;
    let job = sqlx::query!(
        "SELECT id, kind, payload, failure_count FROM jobs WHERE run_at <= $1
         ORDER BY run_at, id LIMIT 1 FOR UPDATE SKIP LOCKED",
        state.now(),
    )
    .fetch_optional(&mut *transaction)
    .await?;
    let Some(job) = job else { return Ok(false) };
    // More jobs may be due, so let an idle worker look.
    state.jobs.wake_worker();

    let (run_at, failure_count, last_error) = match run_job(state, &job.kind, job.payload).await {
        Ok(JobOutcome::Done) => {
            sqlx::query!("DELETE FROM jobs WHERE id = $1", job.id)
                .execute(&mut *transaction)
                .await?;
            transaction.commit().await?;
            return Ok(true);
        }
        Ok(JobOutcome::RunAgainAt(run_at)) => (run_at, 0, None),
        Err(error) => {
            let message = format!("{error:#}");
            tracing::warn!(
                job.id,
                job.kind,
                job.failure_count,
                error = message,
                "job failed"
            );
            let run_at = state.now() + calculate_retry_delay(job.failure_count);
            (run_at, job.failure_count + 1, Some(message))
        }
    };
    sqlx::query!(
        "UPDATE jobs SET run_at = $2, failure_count = $3, last_error = $4 WHERE id = $1",
        job.id,
        run_at,
        failure_count,
        last_error,
    )
    .execute(&mut *transaction)
    .await?;
    transaction.commit().await?;
    Ok(true)
}

async fn run_job(state: &AppState, kind: &str, payload: Value) -> anyhow::Result<JobOutcome> {
    let definition = state
        .jobs
        .definitions
        .get(kind)
        .with_context(|| format!("job kind {kind} is not registered"))?;
    catch_panic(kind, (definition.runner)(state, payload)).await
}

pub(super) async fn catch_panic(
    kind: &str,
    run: impl Future<Output = anyhow::Result<JobOutcome>>,
) -> anyhow::Result<JobOutcome> {
    let outcome = AssertUnwindSafe(run).catch_unwind().await;
    outcome.unwrap_or_else(|_| Err(anyhow!("job of kind {kind} panicked")))
}

fn calculate_retry_delay(failure_count: i32) -> TimeDelta {
    let factor = 2_i64.saturating_pow(failure_count.unsigned_abs());
    TimeDelta::seconds(
        FIRST_RETRY_DELAY_SECONDS
            .saturating_mul(factor)
            .min(MAX_RETRY_DELAY_SECONDS),
    )
}
