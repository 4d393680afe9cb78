//! Probes and metrics, for load balancers, monitoring and the app's connectivity check.

mod metrics;
mod routes;

pub use metrics::{Metrics, record_request_metrics};
use utoipa_axum::routes;

use crate::feature::Feature;

pub fn describe_feature() -> Feature {
    Feature::default()
        .with_routes(routes!(routes::get_health))
        .with_routes(routes!(routes::get_readiness))
        .with_routes(routes!(routes::get_metrics))
}
