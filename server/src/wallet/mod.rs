//! The in-app wallet: its balance, history, cash-ins and auto-pay.

mod auto_pay;
mod queries;
mod routes;

pub use auto_pay::{AutoPayRun, calculate_auto_pay_shortfall, run_auto_pay};
use utoipa_axum::routes;

use crate::feature::Feature;

pub fn describe_feature() -> Feature {
    Feature::default()
        .with_routes(routes!(routes::get_wallet))
        .with_routes(routes!(routes::get_wallet_entries))
        .with_routes(routes!(routes::create_cash_in))
        .with_routes(routes!(routes::set_auto_pay))
}
