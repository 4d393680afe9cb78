//! Partner stores and their installment deals.

mod catalog;
mod deals;
mod routes;
mod search;
mod stores;

pub use catalog::{DealInput, StoreInput, save_deal, save_store};
pub use deals::{Deal, find_deal, list_store_deals};
pub use stores::{StoreCategory, StoreSummary};
use utoipa_axum::routes;

use crate::feature::Feature;

pub fn describe_feature() -> Feature {
    Feature::default()
        .with_routes(routes!(routes::list_stores))
        .with_routes(routes!(routes::get_store))
        .with_routes(routes!(routes::list_deals))
        .with_routes(routes!(routes::get_offers))
}
