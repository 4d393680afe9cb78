//! A job queue in PostgreSQL, shared by any number of replicas.

mod batch;
mod queue;
mod worker;

pub use batch::run_batch;
use chrono::{DateTime, Utc};
pub(crate) use queue::JobDefinition;
pub use queue::{JobQueue, enqueue_job, run_due_jobs, schedule_recurring_jobs};
use serde::{Serialize, de::DeserializeOwned};
pub use worker::start_workers;

use crate::AppState;

/// Work that runs at least once, so `run` must be idempotent. An error is retried with backoff.
///
/// Stored payloads outlive a release: keep `KIND` and the serialised fields compatible.
pub trait Job: Serialize + DeserializeOwned + Send + 'static {
    const KIND: &'static str;

    fn run(self, state: &AppState) -> impl Future<Output = anyhow::Result<JobOutcome>> + Send;
}

pub enum JobOutcome {
    Done,
    RunAgainAt(DateTime<Utc>),
}
