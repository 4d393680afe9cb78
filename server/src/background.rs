//! The tasks that run beside the HTTP server.

use tokio_util::{sync::CancellationToken, task::TaskTracker};

use crate::{AppState, jobs, live};

/// Starts the job workers and the live event relay. They stop when `shutdown` is cancelled.
pub async fn start_background_tasks(
    state: &AppState,
    shutdown: &CancellationToken,
) -> anyhow::Result<TaskTracker> {
    let tasks = TaskTracker::new();
    live::start_relay(state, &tasks, shutdown).await?;
    jobs::start_workers(state, &tasks, shutdown).await?;
    tasks.close();
    Ok(tasks)
}
