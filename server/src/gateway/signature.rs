//! HMAC-SHA256 over `<timestamp>.<raw body>`.
//!
//! The timestamp's age is not checked: gateways retry for a day, and a replay changes nothing.

use aws_lc_rs::hmac;
use axum::http::HeaderMap;

use super::errors::SIGNATURE_INVALID;
use crate::http::ApiResult;

pub const TIMESTAMP_HEADER: &str = "gateway-timestamp";
pub const SIGNATURE_HEADER: &str = "gateway-signature";

/// Returns the signature in hex.
pub fn sign_callback(key: &hmac::Key, timestamp: &str, body: &[u8]) -> String {
    hex::encode(hmac::sign(key, &build_message(timestamp.as_bytes(), body)))
}

pub(super) fn verify_callback(key: &hmac::Key, headers: &HeaderMap, body: &[u8]) -> ApiResult<()> {
    let signature = headers
        .get(SIGNATURE_HEADER)
        .and_then(|value| hex::decode(value).ok());
    let (Some(timestamp), Some(signature)) = (headers.get(TIMESTAMP_HEADER), signature) else {
        let detail = format!("{TIMESTAMP_HEADER} or {SIGNATURE_HEADER} is missing or malformed");
        return Err(SIGNATURE_INVALID.with_detail(detail));
    };
    hmac::verify(key, &build_message(timestamp.as_bytes(), body), &signature).map_err(|_| {
        SIGNATURE_INVALID.with_detail(format!("{SIGNATURE_HEADER} does not match the body"))
    })
}

fn build_message(timestamp: &[u8], body: &[u8]) -> Vec<u8> {
    [timestamp, b".", body].concat()
}
