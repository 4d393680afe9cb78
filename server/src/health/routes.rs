use axum::{
    extract::State,
    http::{StatusCode, header},
    response::IntoResponse,
};

use crate::{
    AppState,
    http::{ApiResult, errors::SERVICE_UNAVAILABLE},
};

const OPEN_METRICS_TYPE: &str = "application/openmetrics-text; version=1.0.0; charset=utf-8";

/// Answers while the process is running.
#[utoipa::path(get, path = "/health", tag = "health", responses((status = OK)))]
pub async fn get_health() -> StatusCode {
    StatusCode::OK
}

/// Answers 200 while the database is reachable, and 503 otherwise.
#[utoipa::path(get, path = "/ready", tag = "health", responses((status = OK)))]
pub async fn get_readiness(State(state): State<AppState>) -> ApiResult<StatusCode> {
    let result = sqlx::query("SELECT 1").execute(&state.pool).await;
    result.map_err(|error| SERVICE_UNAVAILABLE.with_detail(error.to_string()))?;
    Ok(StatusCode::OK)
}

/// Returns Prometheus metrics, which hold no personal data.
#[utoipa::path(get, path = "/metrics", tag = "health",
    responses((status = OK, body = String, content_type = "application/openmetrics-text")))]
pub async fn get_metrics(State(state): State<AppState>) -> ApiResult<impl IntoResponse> {
    Ok((
        [(header::CONTENT_TYPE, OPEN_METRICS_TYPE)],
        state.metrics.render(&state).await?,
    ))
}
