//! QR Ph merchant codes, which follow EMVCo's merchant-presented mode.

mod fields;
#[cfg(test)]
mod tests;

use fields::Fields;
pub use fields::{build_qr_payload, encode_fields};
use rust_decimal::Decimal;

use super::money::Money;

const VERSION_TAG: &str = "00";
const INITIATION_TAG: &str = "01";
const PERSONAL_ACCOUNT_TAG: &str = "27";
const MERCHANT_ACCOUNT_TAG: &str = "28";
const CURRENCY_TAG: &str = "53";
const AMOUNT_TAG: &str = "54";
const SURCHARGE_TAG: &str = "55";
const FIXED_FEE_TAG: &str = "56";
const PERCENTAGE_FEE_TAG: &str = "57";
const COUNTRY_TAG: &str = "58";
const NAME_TAG: &str = "59";
const CITY_TAG: &str = "60";
/// The tag of the scheme's identifier inside an account field.
const SCHEME_TAG: &str = "00";

const VERSION: &str = "01";
const DYNAMIC_INITIATION: &str = "12";
const MERCHANT_SCHEME: &str = "ph.ppmi.p2m";
const PERSONAL_SCHEME: &str = "com.p2pqrpay";
const PESO_CURRENCY: &str = "608";
const COUNTRY: &str = "PH";

#[derive(Clone, Debug, PartialEq, Eq)]
pub struct MerchantCode {
    pub merchant_name: String,
    pub merchant_city: String,
    /// Without it, the payer enters the amount.
    pub amount: Option<Money>,
    pub surcharge: Surcharge,
    /// The merchant generated this code, with its amount, for one sale.
    pub is_single_use: bool,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum Surcharge {
    None,
    TipPrompt,
    FixedFee(Money),
    /// In percentage points.
    PercentageFee(Decimal),
}

impl Surcharge {
    pub fn calculate_fee(self, amount: Money) -> Money {
        match self {
            Self::None | Self::TipPrompt => Money::ZERO,
            Self::FixedFee(fee) => fee,
            Self::PercentageFee(points) => {
                Money::round_half_up(amount * points / Decimal::ONE_HUNDRED)
            }
        }
    }
}

#[derive(Debug, PartialEq, Eq, thiserror::Error)]
pub enum QrError {
    #[error("payload is invalid: {0}")]
    Invalid(String),
    #[error("payload is an EMV code, but not a QR Ph merchant code in pesos")]
    Unsupported,
    #[error("payload is a person-to-person code")]
    PersonalCode,
}

pub fn parse_qr_payload(payload: &str) -> Result<MerchantCode, QrError> {
    let fields = Fields::parse_payload(payload.trim())?;
    check_scheme(&fields)?;
    if fields.find(VERSION_TAG) != Some(VERSION) {
        return Err(QrError::Invalid(format!("version is not {VERSION}")));
    }
    fields.require(COUNTRY_TAG)?;
    fields.require(CURRENCY_TAG)?;

    let amount = fields.find(AMOUNT_TAG);
    let amount = amount
        .map(|_| parse_number(&fields, AMOUNT_TAG))
        .transpose()?;
    Ok(MerchantCode {
        merchant_name: fields.require(NAME_TAG)?.to_owned(),
        merchant_city: fields.require(CITY_TAG)?.to_owned(),
        amount,
        surcharge: parse_surcharge(&fields)?,
        is_single_use: amount.is_some() && fields.find(INITIATION_TAG) == Some(DYNAMIC_INITIATION),
    })
}

/// Builds a static merchant code. `extra_fields` add tags, or replace the default ones.
pub fn build_merchant_payload(name: &str, city: &str, extra_fields: &[(&str, &str)]) -> String {
    let account = encode_fields(&[(SCHEME_TAG, MERCHANT_SCHEME)]);
    let mut fields = vec![
        (MERCHANT_ACCOUNT_TAG, account.as_str()),
        (CURRENCY_TAG, PESO_CURRENCY),
        (COUNTRY_TAG, COUNTRY),
        (NAME_TAG, name),
        (CITY_TAG, city),
    ];
    fields.retain(|(tag, _)| extra_fields.iter().all(|(extra_tag, _)| extra_tag != tag));
    fields.extend(extra_fields);
    fields.sort_unstable();
    build_qr_payload(&fields)
}

/// Runs before the other checks, because foreign schemes have their own versions and tags.
fn check_scheme(fields: &Fields) -> Result<(), QrError> {
    let differs = |tag, expected| fields.find(tag).is_some_and(|value| value != expected);
    if differs(COUNTRY_TAG, COUNTRY) || differs(CURRENCY_TAG, PESO_CURRENCY) {
        return Err(QrError::Unsupported);
    }
    let has_scheme = |tag, expected| {
        let account = fields.find(tag).and_then(|value| Fields::parse(value).ok());
        account
            .and_then(|account| account.find(SCHEME_TAG))
            .is_some_and(|scheme| scheme.eq_ignore_ascii_case(expected))
    };
    if has_scheme(MERCHANT_ACCOUNT_TAG, MERCHANT_SCHEME) {
        Ok(())
    } else if has_scheme(PERSONAL_ACCOUNT_TAG, PERSONAL_SCHEME) {
        Err(QrError::PersonalCode)
    } else {
        Err(QrError::Unsupported)
    }
}

fn parse_surcharge(fields: &Fields) -> Result<Surcharge, QrError> {
    match fields.find(SURCHARGE_TAG) {
        None => Ok(Surcharge::None),
        Some("01") => Ok(Surcharge::TipPrompt),
        Some("02") => parse_number(fields, FIXED_FEE_TAG).map(Surcharge::FixedFee),
        Some("03") => match parse_number(fields, PERCENTAGE_FEE_TAG)?.to_decimal() {
            points if points < Decimal::ONE_HUNDRED => Ok(Surcharge::PercentageFee(points)),
            points => Err(QrError::Invalid(format!("fee {points}% is not below 100%"))),
        },
        Some(_) => Err(QrError::Invalid(format!(
            "tag {SURCHARGE_TAG} is not 01, 02 or 03"
        ))),
    }
}

/// Stricter than `Money::from_str`, which also accepts commas and currency signs.
fn parse_number(fields: &Fields, tag: &str) -> Result<Money, QrError> {
    Some(fields.require(tag)?)
        .filter(|text| text.bytes().all(|byte| matches!(byte, b'0'..=b'9' | b'.')))
        .and_then(|text| text.parse::<Money>().ok())
        .filter(|number| number.is_positive())
        .ok_or_else(|| {
            QrError::Invalid(format!(
                "tag {tag} is not a positive number with at most 2 decimal places"
            ))
        })
}
