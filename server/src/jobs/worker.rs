use tokio_cron_scheduler::JobScheduler;
use tokio_util::{sync::CancellationToken, task::TaskTracker};

use super::queue::{run_next_job, schedule_recurring_jobs};
use crate::AppState;

/// A running job holds up to two pooled connections.
const WORKER_COUNT: usize = 4;
const EVERY_SECOND: &str = "* * * * * *";

pub async fn start_workers(
    state: &AppState,
    tasks: &TaskTracker,
    shutdown: &CancellationToken,
) -> anyhow::Result<()> {
    schedule_recurring_jobs(state).await?;
    for _ in 0..WORKER_COUNT {
        tasks.spawn(run_worker(state.clone(), shutdown.clone()));
    }

    // The scheduler fires on every replica and overlaps its runs, so it only wakes a worker.
    let mut ticker = JobScheduler::new().await?;
    let state = state.clone();
    ticker
        .add(tokio_cron_scheduler::Job::new(
            EVERY_SECOND,
            move |_, _| state.jobs.wake_worker(),
        )?)
        .await?;
    ticker.start().await?;
    let shutdown = shutdown.clone();
    tasks.spawn(async move {
        shutdown.cancelled().await;
        if let Err(error) = ticker.shutdown().await {
            tracing::warn!(%error, "job ticker did not stop");
        }
    });
    Ok(())
}

async fn run_worker(state: AppState, shutdown: CancellationToken) {
    while !shutdown.is_cancelled() {
        let has_run_job = run_next_job(&state).await.unwrap_or_else(|error| {
            tracing::warn!(%error, "job queue is unreachable");
            false
        });
        if !has_run_job {
            shutdown
                .run_until_cancelled(state.jobs.wake_signal.notified())
                .await;
        }
    }
}
