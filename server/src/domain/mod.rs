//! Lending rules as pure functions, with no I/O.

pub mod amortization;
pub mod calendar;
pub mod credit_bill;
pub mod display_name;
pub mod flexi;
pub mod identifier;
pub mod kyc;
pub mod language;
pub mod loan;
pub mod money;
pub mod payment_method;
pub mod phone;
pub mod policy;
pub mod pricing;
pub mod privacy;
pub mod purchase_code;
pub mod qr;
pub mod rate;
pub mod reminder;
pub mod rewards;
#[cfg(test)]
pub(crate) mod test_support;
