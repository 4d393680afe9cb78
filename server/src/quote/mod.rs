//! Previews, quotes, their acceptance, and the disclosure statement that a loan keeps.

mod acceptance;
mod cleanup;
mod creation;
mod disclosure;
pub mod errors;
mod offer;
mod preview;
mod routes;

pub use acceptance::accept_quote;
pub use creation::{Quote, QuoteRequest, create_quote};
pub use offer::{LoanSelection, QuoteProduct};
use utoipa_axum::routes;

use crate::feature::Feature;

pub fn describe_feature() -> Feature {
    Feature::default()
        .with_error_codes(errors::ERROR_CODES)
        .with_routes(routes!(routes::preview_quote))
        .with_routes(routes!(routes::request_quote))
        .with_routes(routes!(routes::accept_loan_quote))
        .with_routes(routes!(routes::get_loan_disclosure))
        .with_recurring_job(&cleanup::DeleteExpiredQuotes)
}
