//! Probes for load balancers and the app's connectivity check.

use axum::http::StatusCode;
use utoipa_axum::routes;

use crate::feature::Feature;

pub fn describe_feature() -> Feature {
    Feature::default().with_routes(routes!(get_health))
}

/// Answers while the process is running.
#[utoipa::path(get, path = "/health", tag = "health", responses((status = OK)))]
async fn get_health() -> StatusCode {
    StatusCode::OK
}
