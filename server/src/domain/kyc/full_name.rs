use unicode_normalization::UnicodeNormalization;

const MAX_NAME_LENGTH: usize = 100;
const MIN_WORD_COUNT: usize = 2;

/// Returns the name with composed letters, plain apostrophes and hyphens, and single spaces, or
/// `None` if it is not a first and last name.
pub fn parse_full_name(text: &str) -> Option<String> {
    let composed: String = text.nfc().map(simplify_punctuation).collect();
    let words: Vec<_> = composed.split_whitespace().collect();
    let name = words.join(" ");

    let word_count = words
        .iter()
        .filter(|word| word.contains(char::is_alphabetic))
        .count();
    let is_valid = word_count >= MIN_WORD_COUNT
        && name.chars().count() <= MAX_NAME_LENGTH
        && name
            .chars()
            .all(|character| character.is_alphabetic() || " -'.,".contains(character));
    is_valid.then_some(name)
}

/// Phone keyboards substitute typographic apostrophes and dashes.
fn simplify_punctuation(character: char) -> char {
    match character {
        '\u{2018}' | '\u{2019}' | '`' | '\u{b4}' => '\'',
        '\u{2010}'..='\u{2015}' => '-',
        other => other,
    }
}
