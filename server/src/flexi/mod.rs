//! Previews and applies Flexi changes, and keeps their history.

pub mod errors;
mod preview;
mod queries;
mod routes;
mod service;

pub(crate) use errors::check_availability;
use utoipa_axum::routes;

use crate::feature::Feature;

pub fn describe_feature() -> Feature {
    Feature::default()
        .with_error_codes(errors::ERROR_CODES)
        .with_routes(routes!(routes::preview_flexi))
        .with_routes(routes!(routes::apply_flexi))
}
