use proptest::prelude::*;

use super::{fields::calculate_checksum, *};
use crate::domain::test_support::{parse_money, seeded_config};

fn build_payload(extra_fields: &[(&str, &str)]) -> String {
    build_merchant_payload("Aling Nena Grocery", "Pasig", extra_fields)
}

fn parse_with(extra_fields: &[(&str, &str)]) -> Result<MerchantCode, QrError> {
    parse_qr_payload(&build_payload(extra_fields))
}

#[track_caller]
fn assert_invalid(payload: &str) {
    let result = parse_qr_payload(payload);
    assert!(matches!(result, Err(QrError::Invalid(_))), "{result:?}");
}

#[test]
fn checksum_matches_standard_check_value() {
    assert_eq!(calculate_checksum("123456789"), "29B1");
}

#[test]
fn parses_static_merchant_code() {
    let expected = MerchantCode {
        merchant_name: "Aling Nena Grocery".to_owned(),
        merchant_city: "Pasig".to_owned(),
        amount: None,
        surcharge: Surcharge::None,
        is_single_use: false,
    };
    assert_eq!(parse_with(&[]), Ok(expected));
}

#[test]
fn counts_lengths_in_characters() {
    let code = parse_with(&[("60", "Las Piñas")]).unwrap();
    assert_eq!(code.merchant_city, "Las Piñas");
}

#[test]
fn trims_merchant_name() {
    let code = parse_with(&[("59", " Kape Tayo  ")]).unwrap();
    assert_eq!(code.merchant_name, "Kape Tayo");
}

#[test]
fn accepts_surrounding_whitespace() {
    assert!(parse_qr_payload(&format!(" {}\r\n", build_payload(&[]))).is_ok());
}

#[test]
fn accepts_lowercase_checksum() {
    let payload = build_payload(&[]);
    let (text, checksum) = payload.split_at(payload.len() - 4);
    assert_ne!(checksum, checksum.to_lowercase());
    assert!(parse_qr_payload(&format!("{text}{}", checksum.to_lowercase())).is_ok());
}

#[test]
fn parses_fixed_amount_spellings() {
    for (text, expected) in [("98", "98.00"), ("98.", "98.00"), ("390.8", "390.80")] {
        let amount = parse_with(&[("54", text)]).unwrap().amount;
        assert_eq!(amount, Some(parse_money(expected)), "{text}");
    }
}

#[test]
fn rejects_malformed_fixed_amount() {
    for text in ["0", "0.00", "1,500", "-5", "P98", "1.005", ".", ""] {
        assert_invalid(&build_payload(&[("54", text)]));
    }
}

#[test]
fn marks_dynamic_code_with_amount_as_single_use() {
    let code = parse_with(&[("01", "12"), ("54", "20")]).unwrap();
    assert!(code.is_single_use);
}

#[test]
fn rounds_percentage_fee_half_up() {
    let surcharge = parse_with(&[("55", "03"), ("57", "2.5")])
        .unwrap()
        .surcharge;
    let fee = surcharge.calculate_fee(parse_money("101.00"));
    assert_eq!(fee, parse_money("2.53"));
}

#[test]
fn rejects_fee_indicator_without_fee() {
    assert_invalid(&build_payload(&[("55", "02")]));
}

#[test]
fn rejects_altered_text() {
    assert_invalid(&build_payload(&[("54", "20")]).replace("540220", "540290"));
}

#[test]
fn rejects_repeated_tag() {
    assert_invalid(&build_payload(&[("54", "20"), ("54", "90")]));
}

#[test]
fn rejects_payload_over_length_limit() {
    let value = "x".repeat(99);
    let fields = ["80", "81", "82", "83", "84"].map(|tag| (tag, value.as_str()));
    assert_invalid(&build_payload(&fields));
}

#[test]
fn rejects_blank_merchant_name() {
    assert_invalid(&build_payload(&[("59", "  ")]));
}

#[test]
fn identifies_personal_code() {
    let account = encode_fields(&[("00", PERSONAL_SCHEME)]);
    let payload = build_qr_payload(&[("27", &account), ("53", "608"), ("58", "PH")]);
    assert_eq!(parse_qr_payload(&payload), Err(QrError::PersonalCode));
}

#[test]
fn identifies_foreign_code_before_required_tags() {
    let payload = build_qr_payload(&[("58", "TH")]);
    assert_eq!(parse_qr_payload(&payload), Err(QrError::Unsupported));
}

#[test]
fn identifies_other_local_scheme_as_unsupported() {
    let account = encode_fields(&[("00", "com.example.bills")]);
    assert_eq!(parse_with(&[("28", &account)]), Err(QrError::Unsupported));
}

proptest! {
    #![proptest_config(ProptestConfig { cases: 2_000, ..seeded_config() })]

    #[test]
    fn rejects_arbitrary_text_without_panic(text in "([0-9]{4}|\\PC{0,6}){0,30}") {
        prop_assert!(parse_qr_payload(&text).is_err());
    }

    #[test]
    fn rejects_truncated_payload_without_panic(length in 0..60_usize) {
        let truncated: String = build_payload(&[("59", "Niño 店")]).chars().take(length).collect();
        prop_assert!(parse_qr_payload(&truncated).is_err());
    }

    /// The checksum is valid, so the values reach every check.
    #[test]
    fn parses_arbitrary_fields_without_panic(
        fields in prop::collection::vec(("2[78]|5[3-9]|60", "0[1-3]|[0-9.]{0,14}|\\PC{0,20}"), 0..5),
    ) {
        let fields: Vec<_> = fields.iter().map(|(tag, value)| (tag.as_str(), value.as_str())).collect();
        if let Ok(code) = parse_with(&fields) {
            prop_assert!(code.amount.is_none_or(Money::is_positive));
            prop_assert!(!code.merchant_name.is_empty());
        }
    }
}
