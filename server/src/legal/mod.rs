//! The lender's details, the terms and the privacy notice. None needs a token.

mod document;
mod routes;

use utoipa_axum::routes;

use crate::feature::Feature;

pub fn describe_feature() -> Feature {
    Feature::default()
        .with_routes(routes!(routes::get_lender))
        .with_routes(routes!(routes::get_legal_document))
}
