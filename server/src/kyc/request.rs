//! The application form and its validation.

use chrono::{Datelike, NaiveDate};
use serde::Deserialize;
use utoipa::ToSchema;

use super::errors::{
    BIRTH_DATE_INVALID, FULL_NAME_INVALID, ID_NUMBER_INVALID, ID_NUMBER_IS_PSN, LOCALITY_UNKNOWN,
};
use crate::{
    auth::Pin,
    domain::{
        kyc::{
            Citizenship, Coordinates, IdType, IncomeSource, ParseIdNumberError, find_locality,
            parse_full_name, parse_id_number,
        },
        money::PositiveMoney,
    },
    http::{
        ApiResult,
        errors::{FIELD_INVALID, FIELD_LENGTH_INVALID},
    },
    payout_account::{PayoutAccountInput, ValidPayoutAccount},
};

const MIN_BIRTH_YEAR: i32 = 1900;
const MAX_EMPLOYER_LENGTH: usize = 100;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ApplicationRequest {
    pub full_name: String,
    pub birth_date: NaiveDate,
    pub citizenship: Citizenship,
    /// From `GET /localities`. Null for an applicant who resides outside the Philippines.
    #[serde(deserialize_with = "Option::deserialize")]
    #[schema(required)]
    pub locality_code: Option<String>,
    pub id_type: IdType,
    pub id_number: String,
    pub monthly_income: PositiveMoney,
    pub income_source: IncomeSource,
    /// The employer, the business, or where the income comes from.
    pub employer: String,
    /// Absent if the applicant declined, which only flags the profile.
    pub location: Option<Coordinates>,
    pub payout_account: PayoutAccountInput,
    pub pin: Pin,
}

/// The request's free-text fields in their stored form.
pub(super) struct NormalizedFields {
    pub full_name: String,
    pub id_number: String,
    pub employer: String,
    pub payout_account: ValidPayoutAccount,
}

impl ApplicationRequest {
    /// Reports the first invalid field, in the order of the form's steps.
    pub(super) fn validate(&self, business_date: NaiveDate) -> ApiResult<NormalizedFields> {
        let full_name = validate_full_name(&self.full_name)?;
        if self.birth_date.year() < MIN_BIRTH_YEAR || self.birth_date > business_date {
            let detail = format!("birthDate is not between {MIN_BIRTH_YEAR} and {business_date}");
            return Err(BIRTH_DATE_INVALID.for_field("birthDate", detail));
        }
        if self
            .locality_code
            .as_deref()
            .is_some_and(|code| find_locality(code).is_none())
        {
            return Err(
                LOCALITY_UNKNOWN.for_field("localityCode", "localityCode is not in the PSGC")
            );
        }
        if self.location.is_some_and(|location| !location.is_valid()) {
            return Err(
                FIELD_INVALID.for_field("location", "latitude or longitude is out of range")
            );
        }
        Ok(NormalizedFields {
            full_name,
            employer: self.validate_employer()?,
            id_number: validate_id_number(self.id_type, &self.id_number)?,
            payout_account: self.payout_account.validate()?,
        })
    }

    fn validate_employer(&self) -> ApiResult<String> {
        let employer = self
            .employer
            .split_whitespace()
            .collect::<Vec<_>>()
            .join(" ");
        if employer.is_empty() || employer.chars().count() > MAX_EMPLOYER_LENGTH {
            let detail = format!("employer is not 1 to {MAX_EMPLOYER_LENGTH} characters");
            return Err(FIELD_LENGTH_INVALID.for_field("employer", detail));
        }
        Ok(employer)
    }
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct IdInput {
    id_type: IdType,
    id_number: String,
}

/// Any of the form's fields that have a format.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct FieldCheck {
    full_name: Option<String>,
    id: Option<IdInput>,
    payout_account: Option<PayoutAccountInput>,
}

impl FieldCheck {
    pub(super) fn validate(&self) -> ApiResult<()> {
        if let Some(full_name) = &self.full_name {
            validate_full_name(full_name)?;
        }
        if let Some(id) = &self.id {
            validate_id_number(id.id_type, &id.id_number)?;
        }
        if let Some(payout_account) = &self.payout_account {
            payout_account.validate()?;
        }
        Ok(())
    }
}

fn validate_full_name(text: &str) -> ApiResult<String> {
    parse_full_name(text).ok_or_else(|| {
        FULL_NAME_INVALID.for_field("fullName", "fullName is not two or more words of letters")
    })
}

fn validate_id_number(id_type: IdType, text: &str) -> ApiResult<String> {
    parse_id_number(id_type, text).map_err(|error| {
        let code = match error {
            ParseIdNumberError::Malformed => ID_NUMBER_INVALID,
            ParseIdNumberError::PhilsysNumber => ID_NUMBER_IS_PSN,
        };
        code.for_field("idNumber", error.to_string())
    })
}
