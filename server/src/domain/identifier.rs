//! ID and account numbers, as people type them and as the app shows them.

use unicode_normalization::UnicodeNormalization;

const VISIBLE_CHARACTER_COUNT: usize = 4;

/// Drops spaces and every kind of dash, and converts to upper case.
pub fn normalize_identifier(text: &str) -> String {
    let is_separator = |character: char| {
        character.is_whitespace() || matches!(character, '-' | '\u{2010}'..='\u{2015}' | '\u{2212}')
    };
    text.nfkc()
        .filter(|character| !is_separator(*character))
        .flat_map(char::to_uppercase)
        .collect()
}

pub fn mask_identifier(identifier: &str) -> String {
    let hidden_count = identifier
        .chars()
        .count()
        .saturating_sub(VISIBLE_CHARACTER_COUNT);
    let visible: String = identifier.chars().skip(hidden_count).collect();
    format!("•••• {visible}")
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn drops_separators_and_ignores_case() {
        assert_eq!(
            normalize_identifier(" n01-23\u{2013}456 789 "),
            "N0123456789"
        );
    }

    #[test]
    fn shows_only_last_four_characters() {
        assert_eq!(mask_identifier("P1234567A"), "•••• 567A");
    }
}
