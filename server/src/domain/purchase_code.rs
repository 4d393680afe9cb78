//! The code that identifies a store purchase or a cashier's request.

use std::fmt;

/// Crockford's base 32, which leaves out I, L, O and U.
const ALPHABET: &[u8] = b"0123456789ABCDEFGHJKMNPQRSTVWXYZ";
const CODE_LENGTH: usize = 8;
const PURCHASE_LINK_PREFIX: &str = "gaan://purchase/";
const STORE_REQUEST_LINK_PREFIX: &str = "gaan://store-request/";

#[derive(Clone, Debug, PartialEq, Eq, sqlx::Type)]
#[sqlx(transparent)]
pub struct PurchaseCode(String);

impl PurchaseCode {
    pub fn generate() -> Self {
        let generate_character = |_| char::from(ALPHABET[rand::random_range(0..ALPHABET.len())]);
        Self((0..CODE_LENGTH).map(generate_character).collect())
    }

    /// Accepts a QR's link, or a code typed in any case with any spaces or dashes. Reads O as 0,
    /// and I or L as 1.
    pub fn parse(text: &str) -> Option<Self> {
        let text = text.trim();
        let code: String = text
            .strip_prefix(PURCHASE_LINK_PREFIX)
            .or_else(|| text.strip_prefix(STORE_REQUEST_LINK_PREFIX))
            .unwrap_or(text)
            .chars()
            .filter(|character| !character.is_whitespace() && !matches!(character, '-' | '‐'..='―'))
            .map(|character| match character.to_ascii_uppercase() {
                'O' => '0',
                'I' | 'L' => '1',
                other => other,
            })
            .collect();
        let is_valid =
            code.len() == CODE_LENGTH && code.bytes().all(|byte| ALPHABET.contains(&byte));
        is_valid.then_some(Self(code))
    }

    /// The stored form, with no dash.
    pub fn as_str(&self) -> &str {
        &self.0
    }

    /// The text of the borrower's QR.
    pub fn to_purchase_link(&self) -> String {
        format!("{PURCHASE_LINK_PREFIX}{}", self.0)
    }

    /// The text of the cashier's QR.
    pub fn to_store_request_link(&self) -> String {
        format!("{STORE_REQUEST_LINK_PREFIX}{}", self.0)
    }
}

impl fmt::Display for PurchaseCode {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        let (first_half, second_half) = self.0.split_at(CODE_LENGTH / 2);
        write!(formatter, "{first_half}-{second_half}")
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn parses_every_spelling_of_one_code() {
        for text in [
            "7KQ4-91M0",
            " 7kq4 91m0\n",
            "7KQ4–9lMo",
            "gaan://purchase/7KQ491M0",
            "gaan://store-request/7KQ491M0",
        ] {
            assert_eq!(PurchaseCode::parse(text).unwrap().as_str(), "7KQ491M0");
        }
    }

    #[test]
    fn rejects_wrong_length_or_alphabet() {
        for text in ["", "7KQ4-92M", "7KQ4-92MXX", "7KQ4-92MU", "7KQ4-92Ñ"] {
            assert_eq!(PurchaseCode::parse(text), None, "{text}");
        }
    }

    #[test]
    fn parses_displayed_form_of_generated_code() {
        let code = PurchaseCode::generate();
        assert_eq!(PurchaseCode::parse(&code.to_string()), Some(code));
    }
}
