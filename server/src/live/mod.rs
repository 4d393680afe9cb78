//! Live events over WebSocket. They carry ids only and are hints: clients refetch on each event
//! and on each `ready`.

mod hub;
mod relay;
mod routes;

pub use hub::{Audience, LiveEvent, LiveHub, Topic};
pub use relay::start_relay;
use utoipa_axum::routes;

use crate::feature::Feature;

pub fn describe_feature() -> Feature {
    Feature::default().with_routes(routes!(routes::open_socket))
}
