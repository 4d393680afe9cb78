//! Store search that ignores case, accents, punctuation and word order.

use unicode_normalization::UnicodeNormalization;

use super::StoreCategory;

pub(super) fn build_search_text(name: &str, category: StoreCategory) -> String {
    format!("{} {}", normalize_text(name), get_keywords(category))
}

/// One `LIKE` pattern per word. Normalising removes the wildcard characters.
pub(super) fn build_search_patterns(search: &str) -> Vec<String> {
    search
        .split_whitespace()
        .map(|word| format!("%{}%", normalize_text(word)))
        .collect()
}

fn normalize_text(text: &str) -> String {
    text.nfkd()
        .filter(|character| character.is_alphanumeric())
        .flat_map(char::to_lowercase)
        .collect()
}

/// What people type when they look for an item and not for a store.
fn get_keywords(category: StoreCategory) -> &'static str {
    match category {
        StoreCategory::Appliances => "appliances refrigerators fridge washing machines tv stoves",
        StoreCategory::Gadgets => "gadgets cellphones selpon smartphones tablets cameras",
        StoreCategory::Computers => "computers laptops desktops pc printers",
        StoreCategory::Furniture => "furniture muwebles sofas beds kama tables mesa",
        StoreCategory::Bikes => "ebikes bicycles bisikleta scooters",
        StoreCategory::Cooling => "cooling aircon conditioners electric fans",
        StoreCategory::Other => "",
    }
}
