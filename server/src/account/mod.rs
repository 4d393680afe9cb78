//! The figures on a borrower's Home screen.

mod queries;
mod response;
mod routes;

pub(crate) use queries::{SessionAccount, start_account_loader};
use utoipa_axum::routes;

use crate::feature::Feature;

pub fn describe_feature() -> Feature {
    Feature::default().with_routes(routes!(routes::get_account))
}
