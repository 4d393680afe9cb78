//! Parses cell values as people type them and spreadsheets format them.

use anyhow::{Context, bail, ensure};
use chrono::{Datelike, NaiveDate};
use reqwest::Url;
use rust_decimal::Decimal;
use strum::IntoEnumIterator;
use unicode_normalization::UnicodeNormalization;

use crate::{
    domain::{
        money::{Money, PositiveMoney},
        policy::{MAX_MONTHLY_RATE, MAX_TERM_MONTHS},
        rate::Rate,
    },
    payout_account::Institution,
    store::StoreCategory,
};

const MAX_NAME_LENGTH: usize = 80;
const DATE_FORMATS: [&str; 12] = [
    "%Y-%m-%d",
    "%Y/%m/%d",
    "%Y-%m-%d %H:%M:%S",
    "%m/%d/%Y",
    "%d/%m/%Y",
    "%m/%d/%y",
    "%d/%m/%y",
    "%d.%m.%Y",
    "%B %d, %Y",
    "%d %B %Y",
    "%d-%b-%Y",
    "%d-%b-%y",
];
/// `%Y` also matches two digits, which would give a year in the first century.
const MIN_YEAR: i32 = 2000;

pub fn normalize_label(text: &str) -> String {
    text.chars()
        .filter(char::is_ascii_alphanumeric)
        .collect::<String>()
        .to_lowercase()
}

pub fn parse_name(text: &str) -> anyhow::Result<String> {
    ensure!(
        (1..=MAX_NAME_LENGTH).contains(&text.chars().count()),
        "must have 1 to {MAX_NAME_LENGTH} characters"
    );
    ensure!(
        !text.chars().any(char::is_control),
        "has a control character"
    );
    Ok(text.nfc().collect())
}

pub fn parse_category(text: &str) -> anyhow::Result<StoreCategory> {
    Ok(serde_json::from_value(text.to_lowercase().into())?)
}

pub fn parse_institution(text: &str) -> anyhow::Result<Institution> {
    let label = normalize_label(text);
    Institution::iter()
        .find(|institution| normalize_label(institution.get_name()) == label)
        .with_context(|| {
            let names: Vec<_> = Institution::iter().map(Institution::get_name).collect();
            format!("{text:?} is not one of {}", names.join(", "))
        })
}

pub fn parse_boolean(text: &str) -> anyhow::Result<bool> {
    match text.to_lowercase().as_str() {
        "yes" | "y" | "true" | "1" => Ok(true),
        "no" | "n" | "false" | "0" => Ok(false),
        _ => bail!("{text:?} is neither yes nor no"),
    }
}

pub fn parse_checkout_url(text: &str) -> anyhow::Result<Option<String>> {
    if text.is_empty() {
        return Ok(None);
    }
    let url = Url::parse(text).ok().filter(|url| url.scheme() == "https");
    Ok(Some(
        url.with_context(|| format!("{text:?} is not an https:// address"))?
            .into(),
    ))
}

pub fn parse_amount(text: &str) -> anyhow::Result<Money> {
    let amount = text.parse::<Money>().and_then(PositiveMoney::try_from);
    Ok(amount.with_context(|| format!("{text:?}"))?.get())
}

fn parse_percentage(text: &str) -> anyhow::Result<Rate> {
    let number = text.trim_end_matches('%').trim_end().replace(',', ".");
    let percent = Decimal::from_str_exact(&number)
        .with_context(|| format!("{text:?} is not a percentage"))?;
    ensure!(
        text.ends_with('%') || percent.is_zero(),
        "{text:?} could be a fraction or a percentage; write it with a % sign"
    );
    Rate::try_from(percent / Decimal::ONE_HUNDRED)
        .ok()
        .with_context(|| format!("{text:?} is negative or has more than 2 decimal places"))
}

pub fn parse_monthly_rate(text: &str) -> anyhow::Result<Rate> {
    let rate = parse_percentage(text)?;
    let max_percent = (MAX_MONTHLY_RATE.to_decimal() * Decimal::ONE_HUNDRED).normalize();
    ensure!(
        rate <= MAX_MONTHLY_RATE,
        "{text} exceeds the maximum of {max_percent}%"
    );
    Ok(rate)
}

pub fn parse_down_payment(text: &str) -> anyhow::Result<Rate> {
    let rate = parse_percentage(text)?;
    ensure!(rate.to_decimal() < Decimal::ONE, "{text} is not below 100%");
    Ok(rate)
}

/// Accepts a list of months and ranges: `3, 6, 12` or `1-12`.
pub fn parse_terms(text: &str) -> anyhow::Result<Vec<i32>> {
    let parse_term = |term: &str| {
        let months: u8 = term
            .parse()
            .with_context(|| format!("{text:?} is not a list of months such as 3, 6, 12"))?;
        ensure!(
            (1..=MAX_TERM_MONTHS).contains(&months.into()),
            "{months} is outside 1 to {MAX_TERM_MONTHS} months"
        );
        Ok(i32::from(months))
    };
    let mut terms = Vec::new();
    for item in text.split([',', ';', ' ']).filter(|item| !item.is_empty()) {
        let (first, last) = item.split_once(['-', '–']).unwrap_or((item, item));
        let range = parse_term(first)?..=parse_term(last)?;
        ensure!(!range.is_empty(), "the range {item} ends before it starts");
        terms.extend(range);
    }
    ensure!(!terms.is_empty(), "lists no term");
    Ok(terms)
}

pub fn parse_date(text: &str) -> anyhow::Result<NaiveDate> {
    let readings = DATE_FORMATS
        .iter()
        .filter_map(|format| NaiveDate::parse_from_str(text, format).ok());
    let mut dates: Vec<_> = readings.filter(|date| date.year() >= MIN_YEAR).collect();
    dates.dedup();
    match dates[..] {
        [date] => Ok(date),
        [first, second, ..] => {
            bail!("{text:?} could be {first} or {second}; write it as YYYY-MM-DD")
        }
        [] => bail!("{text:?} is not a date such as 2027-06-30"),
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn parses_unambiguous_date_spellings() {
        for text in [
            "2027-06-30",
            "6/30/2027",
            "30/06/2027",
            "6/30/27",
            "June 30, 2027",
            "30-Jun-27",
        ] {
            assert_eq!(
                parse_date(text).unwrap().to_string(),
                "2027-06-30",
                "{text}"
            );
        }
    }

    #[test]
    fn rejects_ambiguous_date() {
        assert!(
            parse_date("01/02/2028")
                .unwrap_err()
                .to_string()
                .contains("2028-01-02 or 2028-02-01")
        );
    }

    #[test]
    fn rejects_rate_without_percent_sign() {
        assert!(
            parse_monthly_rate("0.03")
                .unwrap_err()
                .to_string()
                .contains("% sign")
        );
    }

    #[test]
    fn expands_term_ranges() {
        assert_eq!(parse_terms("1-3, 12").unwrap(), [1, 2, 3, 12]);
    }
}
