//! A generous per-address guard on the sign-in routes. Carriers put many users behind one
//! address, so the strict limits are per phone.

use std::time::Duration;

use axum::{body::Body, response::IntoResponse};
use governor::middleware::NoOpMiddleware;
use tower_governor::{
    GovernorError, GovernorLayer, governor::GovernorConfigBuilder,
    key_extractor::PeerIpKeyExtractor,
};

use crate::http::{ApiError, errors::RATE_LIMITED};

const BURST_SIZE: u32 = 600;
const REPLENISH_INTERVAL: Duration = Duration::from_millis(50);

pub(super) fn build_address_limit() -> GovernorLayer<PeerIpKeyExtractor, NoOpMiddleware, Body> {
    let config = GovernorConfigBuilder::default()
        .period(REPLENISH_INTERVAL)
        .burst_size(BURST_SIZE)
        .finish()
        .expect("BURST_SIZE and REPLENISH_INTERVAL are not zero");
    GovernorLayer::new(config).error_handler(|error| match error {
        GovernorError::TooManyRequests { .. } => RATE_LIMITED
            .with_detail(format!(
                "client address exceeded a burst of {BURST_SIZE} requests"
            ))
            .into_response(),
        other => ApiError::internal(other).into_response(),
    })
}
