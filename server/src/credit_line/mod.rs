//! Scan to Pay: purchases from QR Ph merchants, and the monthly bills that they make.

mod bill;

pub use bill::add_to_current_bill;

use crate::feature::Feature;

pub fn describe_feature() -> Feature {
    Feature::default().with_job::<bill::CloseCreditBill>()
}
