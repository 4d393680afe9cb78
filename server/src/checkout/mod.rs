//! Store Checkout: a cashier's sales, from the request or the redeemed code to the handover.

pub mod errors;
mod request;

pub use request::{StoreRequest, accept_store_request, load_open_request};

use crate::feature::Feature;

pub fn describe_feature() -> Feature {
    Feature::default()
}
