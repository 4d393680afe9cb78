//! Fills a notification's template for the inbox, the phone and email.

use chrono::{Datelike, NaiveDate};

use super::{
    NotificationKind,
    templates::{get_english_template, get_filipino_template},
};
use crate::domain::{calendar::count_days, language::Language, loan::Product, money::Money};

const FILIPINO_MONTHS: [&str; 12] = [
    "Ene", "Peb", "Mar", "Abr", "May", "Hun", "Hul", "Ago", "Set", "Okt", "Nob", "Dis",
];

pub(super) struct TextValues<'a> {
    pub amount: Option<Money>,
    pub due_date: Option<NaiveDate>,
    pub sent_date: NaiveDate,
    pub product: Option<Product>,
    pub item_name: Option<&'a str>,
}

/// Returns the title and the body.
pub(super) fn render_text(
    kind: NotificationKind,
    language: Language,
    values: &TextValues,
) -> (String, String) {
    let due_date = values.due_date.unwrap_or(values.sent_date);
    let days_until_due = count_days(values.sent_date, due_date);
    let (title, body) = match language {
        Language::En => get_english_template(kind, days_until_due),
        Language::Fil => get_filipino_template(kind, days_until_due),
    };
    let title = title.replace("{days}", &days_until_due.to_string());
    let body = body
        .replace("{amount}", &format_pesos(values.amount.unwrap_or_default()))
        .replace("{date}", &format_date(due_date, language))
        // Last, so that a placeholder inside an item's name stays text.
        .replace("{loan}", get_loan_name(values));
    (title, body)
}

/// Both languages use the English product names.
fn get_loan_name<'a>(values: &TextValues<'a>) -> &'a str {
    values.item_name.unwrap_or(match values.product {
        Some(Product::Cash) => "cash loan",
        Some(Product::Credit) => "credit bill",
        Some(Product::Installment) => "installment plan",
        None => "Gaan account",
    })
}

fn format_date(date: NaiveDate, language: Language) -> String {
    match language {
        Language::En => date.format("%b %-d").to_string(),
        Language::Fil => {
            format!("{} {}", FILIPINO_MONTHS[date.month0() as usize], date.day())
        }
    }
}

fn format_pesos(amount: Money) -> String {
    let mut text = amount.to_string();
    let integer_length = text.len() - ".00".len();
    for index in (1..integer_length).rev().skip(2).step_by(3) {
        text.insert(index, ',');
    }
    format!("₱{text}")
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::domain::test_support::{parse_date, parse_money};

    #[test]
    fn groups_thousands() {
        let texts = ["974", "3046", "150000", "1234567.5"]
            .map(parse_money)
            .map(format_pesos);
        assert_eq!(
            texts,
            ["₱974.00", "₱3,046.00", "₱150,000.00", "₱1,234,567.50"]
        );
    }

    #[test]
    fn keeps_placeholder_in_item_name_as_text() {
        let values = TextValues {
            amount: Some(parse_money("974")),
            due_date: Some(parse_date("2027-02-10")),
            sent_date: parse_date("2027-02-07"),
            product: Some(Product::Installment),
            item_name: Some("TV {amount}"),
        };
        let (_, body) = render_text(NotificationKind::PaymentDue, Language::En, &values);
        assert!(
            body.starts_with("₱974.00 for your TV {amount} is due on Feb 10."),
            "{body}"
        );
    }
}
