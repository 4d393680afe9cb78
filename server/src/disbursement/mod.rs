//! Outgoing money: cash loans, payments to stores, and wallet withdrawals.

mod outcome;
mod queries;
mod response;
mod routes;
mod send;
mod start;

pub use queries::DisbursementStatus;
pub use response::DisbursementResponse;
pub use start::{start_cash_disbursement, start_store_disbursement, start_withdrawal};
use utoipa_axum::routes;

use crate::{feature::Feature, providers::TransactionKind};

pub fn describe_feature() -> Feature {
    Feature::default()
        .with_routes(routes!(routes::get_loan_disbursement))
        .with_routes(routes!(routes::create_withdrawal))
        .with_routes(routes!(routes::get_withdrawal))
        .with_job::<send::SendDisbursement>()
        .with_gateway_handler(TransactionKind::Disbursement, |state, update| {
            Box::pin(outcome::apply_disbursement_update(state, update))
        })
}
