//! Rates as fractions with four decimal places, which is 0.01 percentage points.

use std::fmt;

use rust_decimal::{Decimal, RoundingStrategy};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

const DECIMAL_PLACES: u32 = 4;

/// A fraction, as a string with four decimal places.
#[derive(
    Clone,
    Copy,
    Debug,
    Default,
    PartialEq,
    Eq,
    PartialOrd,
    Hash,
    Ord,
    Serialize,
    Deserialize,
    ToSchema,
    sqlx::Type,
)]
#[serde(try_from = "String", into = "String")]
#[schema(value_type = String, example = "0.0690")]
#[sqlx(transparent)]
pub struct Rate(Decimal);

impl Rate {
    pub const ZERO: Self = Self(Decimal::ZERO);

    pub const fn from_basis_points(basis_points: u32) -> Self {
        Self(Decimal::from_parts(
            basis_points,
            0,
            0,
            false,
            DECIMAL_PLACES,
        ))
    }

    pub fn round_half_up(value: Decimal) -> Self {
        Self(value.round_dp_with_strategy(DECIMAL_PLACES, RoundingStrategy::MidpointAwayFromZero))
    }

    pub fn round_down(value: Decimal) -> Self {
        Self(value.round_dp_with_strategy(DECIMAL_PLACES, RoundingStrategy::ToNegativeInfinity))
    }

    pub const fn to_decimal(self) -> Decimal {
        self.0
    }

    pub fn is_zero(self) -> bool {
        self.0.is_zero()
    }
}

#[derive(Debug, PartialEq, Eq, thiserror::Error)]
#[error("rate is not a non-negative fraction with at most {DECIMAL_PLACES} decimal places")]
pub struct ParseRateError;

impl TryFrom<Decimal> for Rate {
    type Error = ParseRateError;

    fn try_from(value: Decimal) -> Result<Self, Self::Error> {
        let is_valid = value >= Decimal::ZERO
            && value <= Decimal::ONE_THOUSAND
            && value.normalize().scale() <= DECIMAL_PLACES;
        is_valid.then_some(Self(value)).ok_or(ParseRateError)
    }
}

impl TryFrom<String> for Rate {
    type Error = ParseRateError;

    fn try_from(text: String) -> Result<Self, Self::Error> {
        Decimal::from_str_exact(&text)
            .map_err(|_| ParseRateError)?
            .try_into()
    }
}

impl fmt::Display for Rate {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        write!(formatter, "{:.4}", self.0)
    }
}

impl From<Rate> for String {
    fn from(rate: Rate) -> Self {
        rate.to_string()
    }
}
