//! Makes a money request apply at most once, however often the client sends it.

mod key;
mod routes;

pub use key::{IdempotencyKey, IdempotencyRecord, IdempotentRequest};
use utoipa_axum::routes;

use crate::feature::Feature;

pub fn describe_feature() -> Feature {
    Feature::default().with_routes(routes!(routes::resolve_idempotency_key))
}
