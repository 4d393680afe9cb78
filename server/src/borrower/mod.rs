//! An approved borrower's credit account, and the transaction in which their money moves.

mod account;
pub mod errors;
mod summary;
mod transaction;
mod writes;

pub use account::{AccountStatus, CreditAccount, open_credit_account};
pub use summary::{
    BorrowerSummary, advance_reward_checkpoint, find_borrower_summary, load_borrower_summary,
};
pub use transaction::BorrowerTransaction;

use crate::feature::Feature;

pub fn describe_feature() -> Feature {
    Feature::default().with_error_codes(errors::ERROR_CODES)
}
