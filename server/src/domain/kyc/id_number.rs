use std::ops::RangeInclusive;

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::domain::identifier::normalize_identifier;

const LOOSE_LENGTHS: RangeInclusive<usize> = 5..=30;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum IdType {
    Philsys,
    Passport,
    DriversLicense,
    Umid,
    Sss,
    Prc,
    Postal,
    Voters,
}

#[derive(Debug, PartialEq, Eq, thiserror::Error)]
pub enum ParseIdNumberError {
    #[error("idNumber does not have the format of idType")]
    Malformed,
    /// The PSN is confidential, so a lender must not keep it.
    #[error("idNumber is a 12-digit PhilSys Number, expected the 16-digit card number")]
    PhilsysNumber,
}

/// Returns the number without spaces or dashes, in upper case.
pub fn parse_id_number(id_type: IdType, text: &str) -> Result<String, ParseIdNumberError> {
    let number = normalize_identifier(text);
    let pattern: String = number.chars().map(classify_character).collect();
    let is_valid = match id_type {
        IdType::Philsys if pattern == "999999999999" => {
            return Err(ParseIdNumberError::PhilsysNumber);
        }
        IdType::Philsys => pattern == "9999999999999999",
        IdType::Passport => pattern == "A9999999A" || pattern == "AA9999999",
        IdType::DriversLicense => pattern == "A9999999999",
        IdType::Umid => pattern == "999999999999",
        IdType::Sss => pattern == "9999999999",
        // These have no published format.
        IdType::Prc | IdType::Postal | IdType::Voters => {
            LOOSE_LENGTHS.contains(&pattern.len())
                && pattern.contains('9')
                && !pattern.contains('?')
        }
    };
    is_valid
        .then_some(number)
        .ok_or(ParseIdNumberError::Malformed)
}

fn classify_character(character: char) -> char {
    match character {
        'A'..='Z' => 'A',
        '0'..='9' => '9',
        _ => '?',
    }
}
