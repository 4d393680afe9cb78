//! Scan to Pay: purchases from QR Ph merchants, and the monthly bills that they make.

mod bill;
mod errors;
mod history_routes;
mod merchant_payment;
mod queries;
mod refund;
mod scan;
mod scan_routes;
mod settlement;

pub use bill::add_to_current_bill;
use utoipa_axum::routes;

use crate::{feature::Feature, providers::TransactionKind};

pub fn describe_feature() -> Feature {
    Feature::default()
        .with_error_codes(errors::ERROR_CODES)
        .with_routes(routes!(scan_routes::decode_scan))
        .with_routes(routes!(scan_routes::pay_scan))
        .with_routes(routes!(history_routes::get_credit_line))
        .with_routes(routes!(history_routes::list_credit_bills))
        .with_routes(routes!(history_routes::list_credit_purchases))
        .with_routes(routes!(history_routes::get_credit_purchase))
        .with_job::<bill::CloseCreditBill>()
        .with_job::<merchant_payment::SendMerchantPayment>()
        .with_gateway_handler(TransactionKind::MerchantPayment, |state, update| {
            Box::pin(settlement::apply_payment_update(state, update))
        })
        .with_gateway_handler(TransactionKind::MerchantRefund, |state, update| {
            Box::pin(refund::apply_refund_update(state, update))
        })
}
