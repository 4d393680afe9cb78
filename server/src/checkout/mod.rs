//! Store Checkout: a cashier's sales, from the request or the redeemed code to the handover.

mod borrower_routes;
mod cashier_routes;
mod code;
mod day_routes;
mod errors;
mod offers;
mod request;
mod sale;
mod service;

pub use request::{StoreRequest, accept_store_request, load_open_request};
use utoipa_axum::routes;

use crate::feature::Feature;

pub fn describe_feature() -> Feature {
    Feature::default()
        .with_error_codes(errors::ERROR_CODES)
        .with_routes(routes!(borrower_routes::scan_store_request))
        .with_routes(routes!(cashier_routes::create_sale, day_routes::list_sales))
        .with_routes(routes!(cashier_routes::get_sale))
        .with_routes(routes!(cashier_routes::hand_over_sale))
        .with_routes(routes!(cashier_routes::cancel_sale))
        .with_routes(routes!(cashier_routes::return_sale))
        .with_routes(routes!(cashier_routes::redeem_purchase_code))
        .with_routes(routes!(day_routes::get_sales_summary))
}
