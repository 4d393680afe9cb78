//! A generous per-address guard on the sign-in routes. Carriers put many users behind one
//! address, so the strict limits are per phone.

use std::{
    hash::{BuildHasher, RandomState},
    time::Duration,
};

use axum::{body::Body, http::Request, response::IntoResponse};
use governor::middleware::NoOpMiddleware;
use tower_governor::{
    GovernorError, GovernorLayer, governor::GovernorConfigBuilder, key_extractor::KeyExtractor,
};

use crate::http::{ApiError, ClientAddress, errors::RATE_LIMITED};

const BURST_SIZE: u32 = 600;
const REPLENISH_INTERVAL: Duration = Duration::from_millis(50);
/// Addresses share this many counters, which bounds the limiter's memory.
const BUCKET_COUNT: u64 = 65_536;

#[derive(Clone, Default)]
pub(super) struct AddressBucket(RandomState);

impl KeyExtractor for AddressBucket {
    type Key = u64;

    fn extract<T>(&self, request: &Request<T>) -> Result<u64, GovernorError> {
        let address = request
            .extensions()
            .get::<ClientAddress>()
            .ok_or(GovernorError::UnableToExtractKey)?;
        Ok(self.0.hash_one(address) % BUCKET_COUNT)
    }
}

pub(super) fn build_address_limit() -> GovernorLayer<AddressBucket, NoOpMiddleware, Body> {
    let config = GovernorConfigBuilder::default()
        .key_extractor(AddressBucket::default())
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
