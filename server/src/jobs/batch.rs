use super::{Job, JobOutcome, enqueue_job, queue::catch_panic};
use crate::AppState;

/// Runs `jobs` in turn without storing them. One that fails is enqueued and retried alone, so it
/// does not block the rest.
pub async fn run_batch<J: Job + Clone>(state: &AppState, jobs: Vec<J>) -> sqlx::Result<()> {
    for job in jobs {
        let run_at = match catch_panic(J::KIND, job.clone().run(state)).await {
            Ok(JobOutcome::Done) => continue,
            Ok(JobOutcome::RunAgainAt(run_at)) => run_at,
            // The queue logs the error if it occurs again.
            Err(_) => state.now(),
        };
        enqueue_job(&state.pool, job, run_at).await?;
    }
    Ok(())
}
