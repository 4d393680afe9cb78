//! Philippine mobile numbers.

use phonenumber::{Mode, Type, country, metadata::DATABASE};

const COUNTRY_CODE: u16 = 63;
const MAX_TEXT_LENGTH: usize = 40;

/// `+63` followed by 10 digits.
#[derive(Clone, PartialEq, Eq)]
pub struct MobileNumber(String);

#[derive(Debug, PartialEq, Eq, thiserror::Error)]
pub enum ParsePhoneError {
    #[error("phone is not a valid number")]
    Invalid,
    #[error("phone has a country code other than {COUNTRY_CODE}")]
    Foreign,
    #[error("phone is not a mobile number")]
    NotMobile,
}

impl MobileNumber {
    pub fn parse(text: &str) -> Result<Self, ParsePhoneError> {
        // The parser would translate letters to keypad digits, turning a typo into another number.
        if text.len() > MAX_TEXT_LENGTH || text.chars().any(char::is_alphabetic) {
            return Err(ParsePhoneError::Invalid);
        }
        let number = phonenumber::parse(Some(country::Id::PH), text.trim())
            .ok()
            .filter(phonenumber::is_valid)
            .ok_or(ParsePhoneError::Invalid)?;
        if number.code().value() != COUNTRY_CODE {
            return Err(ParsePhoneError::Foreign);
        }
        if number.number_type(&DATABASE) != Type::Mobile {
            return Err(ParsePhoneError::NotMobile);
        }
        Ok(Self(number.format().mode(Mode::E164).to_string()))
    }

    pub fn as_str(&self) -> &str {
        &self.0
    }
}

/// Loads the numbering plans, which would otherwise delay the first request.
pub fn load_phone_metadata() {
    DATABASE.by_code(&COUNTRY_CODE);
}

#[cfg(test)]
mod tests {
    use super::*;

    fn normalize(text: &str) -> Result<String, ParsePhoneError> {
        MobileNumber::parse(text).map(|number| number.0)
    }

    #[test]
    fn normalizes_every_spelling() {
        for text in [
            "09171234567",
            "0917 123 4567",
            "(0917) 123-4567",
            "9171234567",
            "639171234567",
            "+63 0917 123 4567",
            "00639171234567",
        ] {
            assert_eq!(normalize(text).as_deref(), Ok("+639171234567"), "{text}");
        }
    }

    #[test]
    fn accepts_mobile_prefixes_that_start_with_eight() {
        for prefix in ["0813", "0817", "0895", "0896", "0897", "0898"] {
            assert!(normalize(&format!("{prefix}1234567")).is_ok(), "{prefix}");
        }
    }

    #[test]
    fn rejects_landline() {
        assert_eq!(normalize("0281234567"), Err(ParsePhoneError::NotMobile));
    }

    #[test]
    fn rejects_foreign_number() {
        assert_eq!(normalize("+44 7400 123456"), Err(ParsePhoneError::Foreign));
    }

    #[test]
    fn rejects_letters() {
        assert_eq!(normalize("0917123ABCD"), Err(ParsePhoneError::Invalid));
    }
}
