use chrono::NaiveDate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::{Coordinates, IdType, IncomeSource};
use crate::domain::{
    money::Money,
    policy::{MAX_AUTOMATIC_INCOME, MIN_AGE_YEARS, MIN_AUTOMATIC_INCOME},
};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum Citizenship {
    Filipino,
    Other,
}

/// Why an application was not approved at once.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum KycReason {
    NotFilipino,
    UnderAge,
    ResidesAbroad,
    FaceCheckFailed,
    DuplicateId,
    IncomeLow,
    IncomeHigh,
    LocationAbroad,
    PreviouslyRejected,
}

#[derive(Clone, Copy)]
pub struct Applicant {
    pub birth_date: NaiveDate,
    pub citizenship: Citizenship,
    pub resides_in_philippines: bool,
    pub location: Option<Coordinates>,
    pub id_type: IdType,
    pub monthly_income: Money,
    pub income_source: IncomeSource,
    pub has_passed_face_check: bool,
    pub has_duplicate_id: bool,
    pub was_rejected_by_agent: bool,
}

impl Applicant {
    pub(super) fn calculate_age(&self, business_date: NaiveDate) -> u32 {
        business_date.years_since(self.birth_date).unwrap_or(0)
    }
}

#[derive(Debug, PartialEq, Eq)]
pub enum KycDecision {
    Approved,
    Review(Vec<KycReason>),
    NotEligible(Vec<KycReason>),
}

pub fn decide_application(applicant: &Applicant, business_date: NaiveDate) -> KycDecision {
    let refusal_reasons = collect_reasons([
        (
            applicant.citizenship != Citizenship::Filipino,
            KycReason::NotFilipino,
        ),
        (
            applicant.calculate_age(business_date) < MIN_AGE_YEARS,
            KycReason::UnderAge,
        ),
        (!applicant.resides_in_philippines, KycReason::ResidesAbroad),
    ]);
    if !refusal_reasons.is_empty() {
        return KycDecision::NotEligible(refusal_reasons);
    }

    let is_location_abroad = applicant
        .location
        .is_some_and(|location| !location.is_in_philippines());
    let review_reasons = collect_reasons([
        (!applicant.has_passed_face_check, KycReason::FaceCheckFailed),
        (applicant.has_duplicate_id, KycReason::DuplicateId),
        (
            applicant.monthly_income < MIN_AUTOMATIC_INCOME,
            KycReason::IncomeLow,
        ),
        (
            applicant.monthly_income > MAX_AUTOMATIC_INCOME,
            KycReason::IncomeHigh,
        ),
        (is_location_abroad, KycReason::LocationAbroad),
        (
            applicant.was_rejected_by_agent,
            KycReason::PreviouslyRejected,
        ),
    ]);
    if review_reasons.is_empty() {
        KycDecision::Approved
    } else {
        KycDecision::Review(review_reasons)
    }
}

fn collect_reasons(checks: impl IntoIterator<Item = (bool, KycReason)>) -> Vec<KycReason> {
    checks
        .into_iter()
        .filter_map(|(applies, reason)| applies.then_some(reason))
        .collect()
}
