//! Lending rules as pure functions, with no I/O.

pub mod amortization;
pub mod calendar;
pub mod display_name;
pub mod loan;
pub mod money;
pub mod phone;
pub mod policy;
pub mod pricing;
pub mod rate;
pub mod rewards;
#[cfg(test)]
pub(crate) mod test_support;
