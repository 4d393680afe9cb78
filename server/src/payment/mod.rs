//! Loan payments and cash-ins, from the wallet or through the gateway.

mod collection;
pub mod errors;
mod model;
mod notifications;
mod preview;
mod queries;
mod routes;
mod service;
mod settlement;
mod tracking;

pub use collection::attach_instruction;
pub use model::{Payment, PaymentStatus};
pub use queries::{PaymentFilter, has_pending_payment, list_payments, load_payment};
pub use service::{pay_automatically, pay_from_wallet, start_cash_in};
use utoipa_axum::routes;

use crate::{feature::Feature, providers::TransactionKind};

pub fn describe_feature() -> Feature {
    Feature::default()
        .with_error_codes(errors::ERROR_CODES)
        .with_routes(routes!(routes::create_payment, routes::get_payments))
        .with_routes(routes!(routes::get_payment))
        .with_routes(routes!(routes::refresh_payment))
        .with_routes(routes!(routes::get_payment_methods))
        .with_routes(routes!(routes::get_payment_preview))
        .with_job::<tracking::TrackPayment>()
        .with_gateway_handler(TransactionKind::Collection, |state, update| {
            Box::pin(settlement::apply_collection_update(state, update))
        })
}
