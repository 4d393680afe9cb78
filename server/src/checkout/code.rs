//! Scanned and typed codes, with a limit on guessing them.

use chrono::TimeDelta;
use serde::Deserialize;
use utoipa::ToSchema;

use super::errors::STORE_CODE_UNKNOWN;
use crate::{
    domain::purchase_code::PurchaseCode,
    http::{ApiError, ApiResult, errors::RATE_LIMITED},
    rate_limit::RateLimit,
};

/// Correct codes count too: resetting on success would let one known code unlock more guesses.
pub const BORROWER_CODE_LIMIT: RateLimit = RateLimit {
    action: "scan_store_request",
    max_attempts: 10,
    window: TimeDelta::minutes(10),
    error: RATE_LIMITED,
};

pub const CASHIER_CODE_LIMIT: RateLimit = RateLimit {
    action: "redeem_purchase_code",
    max_attempts: 30,
    ..BORROWER_CODE_LIMIT
};

#[derive(Deserialize, ToSchema)]
pub struct StoreCodeRequest {
    /// The text of the QR, or the code as typed.
    pub code: String,
}

pub fn parse_code_field(text: &str) -> ApiResult<PurchaseCode> {
    PurchaseCode::parse(text).ok_or_else(create_unknown_code_error)
}

pub fn create_unknown_code_error() -> ApiError {
    STORE_CODE_UNKNOWN.for_field("code", "code does not match a sale")
}
