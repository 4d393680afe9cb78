//! The borrower's own bank and e-wallet accounts, which receive cash loans and withdrawals.

pub mod errors;
mod institution;
mod queries;
mod routes;
mod service;

pub use institution::{Institution, InstitutionKind};
pub use queries::{
    PayoutAccount, PayoutDestination, erase_payout_accounts, insert_payout_account,
    list_payout_accounts, load_payout_account, load_payout_destination,
};
pub use service::{PayoutAccountInput, ValidPayoutAccount};
use utoipa_axum::routes;

use crate::feature::Feature;

pub fn describe_feature() -> Feature {
    Feature::default()
        .with_error_codes(errors::ERROR_CODES)
        .with_routes(routes!(routes::get_payout_institutions))
        .with_routes(routes!(
            routes::get_payout_accounts,
            routes::create_payout_account
        ))
        .with_routes(routes!(routes::delete_payout_account))
}
