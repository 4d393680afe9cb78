//! Peso amounts with exactly two decimal places.

use std::{
    fmt,
    iter::Sum,
    ops::{Add, AddAssign, Mul, Neg, Sub, SubAssign},
    str::FromStr,
};

use rust_decimal::{Decimal, RoundingStrategy};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

const MAX_INTEGER_DIGITS: usize = 9;

/// Pesos, as a string with two decimal places.
#[derive(
    Clone,
    Copy,
    Default,
    PartialEq,
    Eq,
    PartialOrd,
    Ord,
    Hash,
    Serialize,
    Deserialize,
    ToSchema,
    sqlx::Type,
)]
#[serde(try_from = "String", into = "String")]
#[schema(value_type = String, example = "974.00")]
#[sqlx(transparent)]
pub struct Money(Decimal);

impl Money {
    pub const ZERO: Self = Self(Decimal::ZERO);

    pub const fn from_pesos(pesos: u32) -> Self {
        Self(Decimal::from_parts(pesos, 0, 0, false, 0))
    }

    pub fn from_centavos(centavos: i64) -> Self {
        Self(Decimal::new(centavos, 2))
    }

    pub fn round_half_up(value: Decimal) -> Self {
        Self(value.round_dp_with_strategy(2, RoundingStrategy::MidpointAwayFromZero))
    }

    pub fn round_down(value: Decimal) -> Self {
        Self(value.round_dp_with_strategy(2, RoundingStrategy::ToNegativeInfinity))
    }

    pub fn round_down_to_peso(value: Decimal) -> Self {
        Self(value.floor())
    }

    pub const fn to_decimal(self) -> Decimal {
        self.0
    }

    pub fn is_zero(self) -> bool {
        self.0.is_zero()
    }

    pub fn is_positive(self) -> bool {
        self > Self::ZERO
    }

    /// Subtracts up to `limit` from `self` and returns the subtracted amount.
    pub fn take_up_to(&mut self, limit: Self) -> Self {
        let taken = (*self).min(limit);
        *self -= taken;
        taken
    }
}

#[derive(Debug, PartialEq, Eq, thiserror::Error)]
pub enum ParseMoneyError {
    #[error("amount is not a number such as 11690, 11,690 or 11690.50")]
    Malformed,
    #[error("amount has a comma that is not a thousands separator")]
    AmbiguousComma,
    #[error("amount has more than 2 decimal places")]
    TooManyDecimals,
    #[error("amount has more than {MAX_INTEGER_DIGITS} integer digits")]
    TooLarge,
    #[error("amount is not greater than 0.00")]
    NotPositive,
}

/// Accepts amounts as people type them: `11690`, `11,690`, `₱11,690.00`, `PHP 11690.5`.
impl FromStr for Money {
    type Err = ParseMoneyError;

    fn from_str(text: &str) -> Result<Self, Self::Err> {
        let uppercase = text.trim().to_uppercase();
        let number = ["₱", "PHP", "P"]
            .iter()
            .find_map(|currency| uppercase.strip_prefix(currency))
            .unwrap_or(&uppercase)
            .trim_start();
        let unsigned = number.strip_prefix('-').unwrap_or(number);
        let (integer, fraction) = unsigned.split_once('.').unwrap_or((unsigned, ""));
        let digits = integer.replace(',', "");

        if !digits
            .chars()
            .chain(fraction.chars())
            .all(|character| character.is_ascii_digit())
        {
            return Err(ParseMoneyError::Malformed);
        }
        if !has_valid_grouping(integer) {
            return Err(ParseMoneyError::AmbiguousComma);
        }
        if fraction.len() > 2 {
            return Err(ParseMoneyError::TooManyDecimals);
        }
        if digits.len() > MAX_INTEGER_DIGITS {
            return Err(ParseMoneyError::TooLarge);
        }
        let value = number.replace(',', "").parse();
        value.map(Self).map_err(|_| ParseMoneyError::Malformed)
    }
}

fn has_valid_grouping(integer: &str) -> bool {
    integer
        .split_once(',')
        .is_none_or(|(first_group, other_groups)| {
            (1..=3).contains(&first_group.len())
                && other_groups.split(',').all(|group| group.len() == 3)
        })
}

impl fmt::Display for Money {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        // Negating zero gives a decimal that prints as "-0.00".
        let value = if self.is_zero() {
            Decimal::ZERO
        } else {
            self.0
        };
        write!(formatter, "{value:.2}")
    }
}

impl fmt::Debug for Money {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        fmt::Display::fmt(self, formatter)
    }
}

impl TryFrom<String> for Money {
    type Error = ParseMoneyError;

    fn try_from(text: String) -> Result<Self, Self::Error> {
        text.parse()
    }
}

impl From<Money> for String {
    fn from(amount: Money) -> Self {
        amount.to_string()
    }
}

impl Add for Money {
    type Output = Self;

    fn add(self, other: Self) -> Self {
        Self(self.0 + other.0)
    }
}

impl Sub for Money {
    type Output = Self;

    fn sub(self, other: Self) -> Self {
        Self(self.0 - other.0)
    }
}

impl Neg for Money {
    type Output = Self;

    fn neg(self) -> Self {
        Self::ZERO - self
    }
}

impl AddAssign for Money {
    fn add_assign(&mut self, other: Self) {
        self.0 += other.0;
    }
}

impl SubAssign for Money {
    fn sub_assign(&mut self, other: Self) {
        self.0 -= other.0;
    }
}

/// The product is unrounded, so the caller has to name a rounding mode.
impl Mul<Decimal> for Money {
    type Output = Decimal;

    fn mul(self, factor: Decimal) -> Decimal {
        self.0 * factor
    }
}

impl Sum for Money {
    fn sum<I: Iterator<Item = Self>>(amounts: I) -> Self {
        amounts.fold(Self::ZERO, Add::add)
    }
}

/// Pesos above zero, as a string with at most two decimal places.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(try_from = "Money")]
#[schema(value_type = String, example = "974.00")]
pub struct PositiveMoney(Money);

impl PositiveMoney {
    pub const fn get(self) -> Money {
        self.0
    }
}

impl TryFrom<Money> for PositiveMoney {
    type Error = ParseMoneyError;

    fn try_from(amount: Money) -> Result<Self, Self::Error> {
        amount
            .is_positive()
            .then_some(Self(amount))
            .ok_or(ParseMoneyError::NotPositive)
    }
}

#[cfg(test)]
mod tests {
    use rust_decimal::dec;

    use super::*;

    #[test]
    fn parses_typed_spellings() {
        for text in [
            "11690.5",
            "11,690.50",
            "₱11,690.50",
            "PHP 11690.5",
            " p11,690.5 ",
        ] {
            assert_eq!(text.parse(), Ok(Money::from_centavos(1_169_050)), "{text}");
        }
    }

    #[test]
    fn rejects_malformed_text() {
        for text in ["", ".", "-", "1e3", "1_000", "1.2.3", "NaN", "--5"] {
            assert_eq!(
                text.parse::<Money>(),
                Err(ParseMoneyError::Malformed),
                "{text}"
            );
        }
    }

    #[test]
    fn rejects_decimal_comma() {
        assert_eq!(
            "974,50".parse::<Money>(),
            Err(ParseMoneyError::AmbiguousComma)
        );
    }

    #[test]
    fn rejects_three_decimal_places() {
        assert_eq!(
            "1.005".parse::<Money>(),
            Err(ParseMoneyError::TooManyDecimals)
        );
    }

    #[test]
    fn rejects_json_number() {
        assert!(serde_json::from_str::<Money>("974.0").is_err());
    }

    #[test]
    fn rounds_midpoint_up() {
        assert_eq!(Money::round_half_up(dec!(0.125)).to_string(), "0.13");
    }

    #[test]
    fn formats_zero_without_sign() {
        assert_eq!((-Money::ZERO).to_string(), "0.00");
    }
}
