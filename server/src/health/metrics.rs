use std::time::Instant;

use axum::{
    extract::{MatchedPath, Request, State},
    middleware::Next,
    response::Response,
};
use chrono::{DateTime, Utc};
use prometheus_client::{
    encoding::{EncodeLabelSet, text::encode},
    metrics::{
        family::Family,
        gauge::ConstGauge,
        histogram::{Histogram, exponential_buckets},
    },
    registry::Registry,
};

use crate::{
    AppState,
    chat::measure_queue,
    http::{ApiError, ApiResult},
};

#[derive(Clone, Debug, Hash, PartialEq, Eq, EncodeLabelSet)]
struct RequestLabels {
    route: String,
    status: u16,
}

pub struct Metrics {
    request_durations: Family<RequestLabels, Histogram, fn() -> Histogram>,
}

impl Default for Metrics {
    fn default() -> Self {
        Self {
            request_durations: Family::new_with_constructor(|| {
                Histogram::new(exponential_buckets(0.001, 3.0, 10))
            }),
        }
    }
}

impl Metrics {
    /// The backlog gauges come from the database, so every replica reports the same values.
    pub(super) async fn render(&self, state: &AppState) -> ApiResult<String> {
        let now = state.now();
        let backlog = sqlx::query!(
            r#"SELECT (SELECT min(run_at) FROM jobs) AS oldest_job_at,
                   (SELECT count(*) FROM jobs WHERE failure_count > 0) AS "failing_job_count!",
                   (SELECT count(*) FROM notifications WHERE next_push_at IS NOT NULL) AS "unsent_count!""#
        )
        .fetch_one(&state.pool)
        .await?;
        let chat_queue = measure_queue(&state.pool, now).await?;
        let count_seconds_since = |start: Option<DateTime<Utc>>| {
            start.map_or(0, |start| (now - start).num_seconds().max(0))
        };

        let mut registry = Registry::with_prefix("gaan");
        registry.register(
            "request_duration_seconds",
            "Time to answer a request",
            self.request_durations.clone(),
        );
        for (name, help, value) in [
            (
                "job_lag_seconds",
                "Age of the oldest job that is due",
                count_seconds_since(backlog.oldest_job_at),
            ),
            (
                "failing_jobs",
                "Jobs that wait for a retry",
                backlog.failing_job_count,
            ),
            (
                "database_connections",
                "Open connections of this replica",
                state.pool.size().into(),
            ),
            (
                "unsent_notifications",
                "Reminders and other pushes that no device has acknowledged",
                backlog.unsent_count,
            ),
            (
                "chat_waiting_threads",
                "Borrowers who wait for a reply",
                chat_queue.waiting_count,
            ),
            (
                "chat_longest_wait_seconds",
                "The longest current wait for a reply",
                chat_queue.longest_wait_seconds,
            ),
        ] {
            registry.register(name, help, ConstGauge::new(value));
        }
        let mut text = String::new();
        encode(&mut text, &registry).map_err(ApiError::internal)?;
        Ok(text)
    }
}

pub async fn record_request_metrics(
    State(state): State<AppState>,
    request: Request,
    next: Next,
) -> Response {
    let route = request
        .extensions()
        .get::<MatchedPath>()
        .map_or("", MatchedPath::as_str)
        .to_owned();
    let started_at = Instant::now();
    let response = next.run(request).await;
    let labels = RequestLabels {
        route,
        status: response.status().as_u16(),
    };
    state
        .metrics
        .request_durations
        .get_or_create(&labels)
        .observe(started_at.elapsed().as_secs_f64());
    response
}
