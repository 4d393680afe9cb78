//! A borrower's personal data, settings, and PIN changes.

pub mod errors;
mod pin;
mod routes;
mod settings;

pub use settings::{Profile, load_profile};
use utoipa_axum::routes;

use crate::feature::Feature;

pub fn describe_feature() -> Feature {
    Feature::default()
        .with_error_codes(errors::ERROR_CODES)
        .with_routes(routes!(routes::get_profile, routes::update_profile))
        .with_routes(routes!(routes::change_pin))
        .with_routes(routes!(routes::check_pin))
        .with_routes(routes!(routes::request_pin_reset_code))
        .with_routes(routes!(routes::reset_pin))
}
