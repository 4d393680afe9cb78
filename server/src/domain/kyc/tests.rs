use super::*;
use crate::domain::{money::Money, pricing::Grade, test_support::parse_date};

fn create_applicant() -> Applicant {
    Applicant {
        birth_date: parse_date("1994-03-18"),
        citizenship: Citizenship::Filipino,
        resides_in_philippines: true,
        location: None,
        id_type: IdType::Philsys,
        monthly_income: Money::from_pesos(30_000),
        income_source: IncomeSource::Employed,
        has_passed_face_check: true,
        has_duplicate_id: false,
        was_rejected_by_agent: false,
    }
}

fn decide_today(applicant: Applicant) -> KycDecision {
    decide_application(&applicant, parse_date("2027-01-10"))
}

#[test]
fn becomes_eligible_on_eighteenth_birthday() {
    let applicant = Applicant {
        birth_date: parse_date("2009-01-10"),
        ..create_applicant()
    };
    assert_eq!(
        decide_application(&applicant, parse_date("2027-01-09")),
        KycDecision::NotEligible(vec![KycReason::UnderAge])
    );
    assert_eq!(decide_today(applicant), KycDecision::Approved);
}

#[test]
fn ineligibility_outranks_review() {
    let applicant = Applicant {
        resides_in_philippines: false,
        has_duplicate_id: true,
        ..create_applicant()
    };
    assert_eq!(
        decide_today(applicant),
        KycDecision::NotEligible(vec![KycReason::ResidesAbroad])
    );
}

#[test]
fn reviews_income_outside_automatic_range() {
    for (income, expected) in [
        ("7999.99", KycDecision::Review(vec![KycReason::IncomeLow])),
        ("8000", KycDecision::Approved),
        ("150000", KycDecision::Approved),
        (
            "150000.01",
            KycDecision::Review(vec![KycReason::IncomeHigh]),
        ),
    ] {
        let applicant = Applicant {
            monthly_income: income.parse().unwrap(),
            ..create_applicant()
        };
        assert_eq!(decide_today(applicant), expected, "{income}");
    }
}

#[test]
fn reviews_location_outside_country() {
    let location = Some(Coordinates {
        latitude: 25.2,
        longitude: 55.3,
    });
    assert_eq!(
        decide_today(Applicant {
            location,
            ..create_applicant()
        }),
        KycDecision::Review(vec![KycReason::LocationAbroad])
    );
}

#[test]
fn separates_border_towns_from_neighboring_countries() {
    for (name, latitude, longitude, expected) in [
        ("Itbayat", 20.79, 121.84, true),
        ("Sitangkai", 4.66, 119.39, true),
        ("Taganak", 6.08, 118.31, true),
        ("Balabac", 7.99, 117.06, true),
        ("Caraga", 7.33, 126.57, true),
        ("Sandakan", 5.84, 118.12, false),
        ("Kudat", 6.89, 116.85, false),
        ("Kaohsiung", 22.63, 120.3, false),
    ] {
        assert_eq!(
            Coordinates {
                latitude,
                longitude
            }
            .is_in_philippines(),
            expected,
            "{name}"
        );
    }
}

#[test]
fn grades_by_points() {
    for (income, income_source, expected) in [
        (15_000, IncomeSource::Employed, Grade::A),
        (14_999, IncomeSource::Employed, Grade::B),
        (14_999, IncomeSource::SelfEmployed, Grade::B),
        (14_999, IncomeSource::Other, Grade::C),
    ] {
        let applicant = Applicant {
            monthly_income: Money::from_pesos(income),
            income_source,
            ..create_applicant()
        };
        assert_eq!(
            calculate_score(&applicant, parse_date("2027-01-10")).grade,
            expected
        );
    }
}

#[test]
fn keeps_factors_that_earned_points() {
    let applicant = Applicant {
        id_type: IdType::Postal,
        ..create_applicant()
    };
    assert_eq!(
        calculate_score(&applicant, parse_date("2027-01-10")).factors,
        [
            ScoreFactor::HighIncome,
            ScoreFactor::Employed,
            ScoreFactor::PrimeAge
        ]
    );
}

#[test]
fn rounds_limit_down_to_step() {
    let limits = [Grade::A, Grade::B, Grade::C]
        .map(|grade| calculate_credit_limit(Money::from_pesos(18_999), grade));
    assert_eq!(limits, [28_000, 18_500, 9_000].map(Money::from_pesos));
}

#[test]
fn caps_limit() {
    assert_eq!(
        calculate_credit_limit(Money::from_pesos(140_000), Grade::A),
        Money::from_pesos(150_000)
    );
}

#[test]
fn normalizes_name_as_phones_type_it() {
    assert_eq!(
        parse_full_name("  Ma.  Nin\u{303}a Dela Cruz\u{2013}O\u{2019}Neil, Jr. ").as_deref(),
        Some("Ma. Niña Dela Cruz-O'Neil, Jr.")
    );
}

#[test]
fn rejects_text_that_is_not_a_full_name() {
    for text in [
        "",
        "Maria",
        "Maria -",
        "Maria 5antos",
        "<b>Maria</b> Santos",
        &"Ana ".repeat(30),
    ] {
        assert_eq!(parse_full_name(text), None, "{text}");
    }
}

#[test]
fn accepts_each_id_format_in_any_spelling() {
    for (id_type, text, expected) in [
        (IdType::Philsys, "1234-5678 9012-3456", "1234567890123456"),
        (IdType::Passport, "p1234567a", "P1234567A"),
        (IdType::Passport, "EC 1234567", "EC1234567"),
        (IdType::DriversLicense, "n01-23-456789", "N0123456789"),
        (IdType::Umid, "0111-2345678-9", "011123456789"),
        (IdType::Sss, "34-1234567-8", "3412345678"),
        (IdType::Prc, "0123456", "0123456"),
        (
            IdType::Voters,
            "7501-0123a-b1234cde10000",
            "75010123AB1234CDE10000",
        ),
    ] {
        assert_eq!(parse_id_number(id_type, text).as_deref(), Ok(expected));
    }
}

#[test]
fn rejects_number_in_another_format() {
    for (id_type, text) in [
        (IdType::Passport, "123456789"),
        (IdType::Sss, "341234567"),
        (IdType::Postal, "none"),
    ] {
        assert_eq!(
            parse_id_number(id_type, text),
            Err(ParseIdNumberError::Malformed),
            "{text}"
        );
    }
}

#[test]
fn rejects_confidential_philsys_number() {
    assert_eq!(
        parse_id_number(IdType::Philsys, "1234-5678-9012"),
        Err(ParseIdNumberError::PhilsysNumber)
    );
}

#[test]
fn lists_every_locality_once() {
    let localities = list_provinces()
        .iter()
        .flat_map(|province| &province.localities);
    let codes: std::collections::HashSet<_> =
        localities.clone().map(|locality| &locality.code).collect();
    assert_eq!(
        (list_provinces().len(), localities.count(), codes.len()),
        (83, 1_642, 1_642)
    );
}

#[test]
fn files_independent_cities_under_geographic_province() {
    for (code, expected) in [
        ("0730600000", ("Cebu", "Cebu City")),
        ("0990101000", ("Basilan", "Isabela City")),
        ("1381701000", ("Metro Manila", "Pateros")),
    ] {
        let (province, locality) = find_locality(code).unwrap();
        assert_eq!((province.name.as_str(), locality.name.as_str()), expected);
    }
}
