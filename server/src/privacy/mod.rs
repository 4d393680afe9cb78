//! A copy of a borrower's data, the deletion request, and erasure.

mod deletion;
mod erasure;
mod export;
mod routes;

pub use deletion::record_deletion_request;
use utoipa_axum::routes;

use crate::feature::Feature;

pub fn describe_feature() -> Feature {
    Feature::default()
        .with_routes(routes!(routes::export_personal_data))
        .with_routes(routes!(
            routes::get_deletion_status,
            routes::request_deletion,
            routes::withdraw_deletion
        ))
        .with_job::<erasure::EraseBorrower>()
}
