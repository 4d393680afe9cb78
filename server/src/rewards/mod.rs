//! The streak, tier and cashback as the borrower sees them.

mod checkpoint;
mod response;
mod routes;

use utoipa_axum::routes;

use crate::feature::Feature;

pub fn describe_feature() -> Feature {
    Feature::default()
        .with_routes(routes!(routes::get_rewards))
        .with_job::<checkpoint::AdvanceCheckpoints>()
        .with_job::<checkpoint::AdvanceCheckpoint>()
        .with_recurring_job(&checkpoint::StartCheckpointScan)
}
