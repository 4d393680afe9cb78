//! Loans in the database: opening, repaying, cancelling and reading them.

mod certificate;
pub mod errors;
mod lifecycle;
mod queries;
mod repayment;
mod response;
mod routes;
mod save;

pub use lifecycle::{cancel_loan, mark_loan_disbursed, open_loan, reinstate_loan};
pub use queries::{load_loan, load_loans, load_locked_loan};
pub use repayment::{PaymentSource, Repayment, repay_loan, settle_loan};
pub use response::{LoanResponse, load_loan_response, load_loan_responses};
pub use save::save_loan;
use utoipa_axum::routes;

use crate::feature::Feature;

pub fn describe_feature() -> Feature {
    Feature::default()
        .with_error_codes(errors::ERROR_CODES)
        .with_routes(routes!(routes::list_loans))
        .with_routes(routes!(routes::get_loan))
        .with_routes(routes!(routes::get_certificate))
}
