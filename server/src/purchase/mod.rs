//! A store purchase from acceptance to handover, cancellation or return.

pub mod errors;
mod expiry;
mod queries;
mod routes;
mod service;

pub use queries::{CancellationReason, Purchase, PurchaseStatus, load_purchase};
pub use service::{cancel_purchase, hand_over_purchase, open_purchase, return_purchase};
use utoipa_axum::routes;

use crate::feature::Feature;

pub fn describe_feature() -> Feature {
    Feature::default()
        .with_error_codes(errors::ERROR_CODES)
        .with_routes(routes!(routes::get_loan_purchase))
        .with_routes(routes!(routes::cancel_loan_purchase))
        .with_job::<expiry::ExpirePurchase>()
}
