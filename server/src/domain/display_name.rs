//! Short forms of a full name.

const SUFFIXES: [&str; 5] = ["jr", "sr", "ii", "iii", "iv"];

/// Keeps an abbreviation with the word after it: `Ma. Niña Dela Cruz` gives `Ma. Niña`.
pub fn extract_first_name(full_name: &str) -> String {
    let words: Vec<_> = full_name.split_whitespace().collect();
    let starts_with_abbreviation = words.first().is_some_and(|word| word.ends_with('.'));
    let word_count = if starts_with_abbreviation { 2 } else { 1 };
    words[..word_count.min(words.len())].join(" ")
}

/// The first letters of the first and last words, without a suffix such as `Jr.`.
pub fn extract_initials(full_name: &str) -> String {
    let is_suffix =
        |word: &str| SUFFIXES.contains(&word.trim_end_matches('.').to_lowercase().as_str());
    let mut letters = full_name
        .split_whitespace()
        .filter(|word| !is_suffix(word))
        .filter_map(|word| word.chars().next());
    [letters.next(), letters.next_back()]
        .into_iter()
        .flatten()
        .flat_map(char::to_uppercase)
        .collect()
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn keeps_abbreviation_in_first_name() {
        assert_eq!(extract_first_name("Ma. Niña Dela Cruz"), "Ma. Niña");
    }

    #[test]
    fn omits_suffix_from_initials() {
        assert_eq!(extract_initials("jose Santos Jr."), "JS");
    }
}
