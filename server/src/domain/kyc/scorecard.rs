use std::ops::RangeInclusive;

use chrono::NaiveDate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::{Applicant, IdType};
use crate::domain::{
    money::Money,
    policy::{
        CREDIT_LIMIT_STEP, LIMIT_INCOME_MULTIPLE_A, LIMIT_INCOME_MULTIPLE_B,
        LIMIT_INCOME_MULTIPLE_C, MAX_CREDIT_LIMIT, SCORE_GRADE_A_POINTS, SCORE_GRADE_B_POINTS,
        SCORE_HIGH_INCOME, SCORE_MAX_PRIME_AGE, SCORE_MIDDLE_INCOME, SCORE_MIN_PRIME_AGE,
    },
    pricing::Grade,
};

const PRIME_AGES: RangeInclusive<u32> = SCORE_MIN_PRIME_AGE..=SCORE_MAX_PRIME_AGE;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum IncomeSource {
    Employed,
    SelfEmployed,
    /// Such as a remittance or a pension.
    Other,
}

/// Something that earned points on the scorecard.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum ScoreFactor {
    HighIncome,
    MiddleIncome,
    Employed,
    SelfEmployed,
    PrimeAge,
    PrimaryId,
}

impl ScoreFactor {
    fn get_points(self) -> u32 {
        match self {
            Self::HighIncome | Self::Employed => 2,
            Self::MiddleIncome | Self::SelfEmployed | Self::PrimeAge | Self::PrimaryId => 1,
        }
    }
}

#[derive(Debug, PartialEq, Eq)]
pub struct Score {
    pub grade: Grade,
    pub factors: Vec<ScoreFactor>,
}

pub fn calculate_score(applicant: &Applicant, business_date: NaiveDate) -> Score {
    let income_factor = match applicant.monthly_income {
        income if income >= SCORE_HIGH_INCOME => Some(ScoreFactor::HighIncome),
        income if income >= SCORE_MIDDLE_INCOME => Some(ScoreFactor::MiddleIncome),
        _ => None,
    };
    let source_factor = match applicant.income_source {
        IncomeSource::Employed => Some(ScoreFactor::Employed),
        IncomeSource::SelfEmployed => Some(ScoreFactor::SelfEmployed),
        IncomeSource::Other => None,
    };
    let is_prime_age = PRIME_AGES.contains(&applicant.calculate_age(business_date));
    let has_primary_id = matches!(
        applicant.id_type,
        IdType::Philsys | IdType::Passport | IdType::DriversLicense | IdType::Umid
    );
    let factors: Vec<_> = [
        income_factor,
        source_factor,
        is_prime_age.then_some(ScoreFactor::PrimeAge),
        has_primary_id.then_some(ScoreFactor::PrimaryId),
    ]
    .into_iter()
    .flatten()
    .collect();

    let points: u32 = factors.iter().map(|factor| factor.get_points()).sum();
    let grade = match points {
        SCORE_GRADE_A_POINTS.. => Grade::A,
        SCORE_GRADE_B_POINTS.. => Grade::B,
        _ => Grade::C,
    };
    Score { grade, factors }
}

pub fn calculate_credit_limit(monthly_income: Money, grade: Grade) -> Money {
    let multiple = match grade {
        Grade::A => LIMIT_INCOME_MULTIPLE_A,
        Grade::B => LIMIT_INCOME_MULTIPLE_B,
        Grade::C => LIMIT_INCOME_MULTIPLE_C,
    };
    let step = CREDIT_LIMIT_STEP.to_decimal();
    let step_count = (monthly_income.to_decimal() * multiple / step).floor();
    Money::round_down(step_count * step).min(MAX_CREDIT_LIMIT)
}
