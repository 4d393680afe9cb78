//! Fixed-window attempt limits, counted in PostgreSQL so that they hold across replicas.

use chrono::TimeDelta;

use crate::{
    AppState,
    http::{ApiResult, ErrorCode},
};

pub struct RateLimit {
    pub action: &'static str,
    pub max_attempts: i32,
    pub window: TimeDelta,
    pub error: &'static ErrorCode,
}

impl RateLimit {
    /// Counts one attempt by `subject`, and fails once the window holds too many.
    pub async fn consume_attempt(&self, state: &AppState, subject: &str) -> ApiResult<()> {
        let now = state.now();
        let counter = sqlx::query!(
            "INSERT INTO rate_limits AS stored (action, subject, attempt_count, window_ends_at)
             VALUES ($1, $2, 1, $4)
             ON CONFLICT (action, subject) DO UPDATE SET
                 attempt_count = CASE WHEN stored.window_ends_at <= $3 THEN 1 ELSE stored.attempt_count + 1 END,
                 window_ends_at = CASE WHEN stored.window_ends_at <= $3 THEN $4 ELSE stored.window_ends_at END
             RETURNING attempt_count, window_ends_at",
            self.action,
            subject,
            now,
            now + self.window,
        )
        .fetch_one(&state.pool)
        .await?;
        if counter.attempt_count > self.max_attempts {
            let detail = format!(
                "{} allows {} attempts in {} minutes",
                self.action,
                self.max_attempts,
                self.window.num_minutes()
            );
            return Err(self
                .error
                .with_detail(detail)
                .with_retry_at(counter.window_ends_at));
        }
        Ok(())
    }

    pub async fn reset_attempts(&self, state: &AppState, subject: &str) -> ApiResult<()> {
        sqlx::query!(
            "DELETE FROM rate_limits WHERE action = $1 AND subject = $2",
            self.action,
            subject
        )
        .execute(&state.pool)
        .await?;
        Ok(())
    }
}
