//! Who may borrow, and how much.

mod decision;
mod full_name;
mod id_number;
mod locality;
mod location;
mod scorecard;
#[cfg(test)]
mod tests;

pub use decision::{Applicant, Citizenship, KycDecision, KycReason, decide_application};
pub use full_name::parse_full_name;
pub use id_number::{IdType, ParseIdNumberError, parse_id_number};
pub use locality::{Locality, Province, find_locality, list_provinces};
pub use location::Coordinates;
pub use scorecard::{IncomeSource, Score, ScoreFactor, calculate_credit_limit, calculate_score};
