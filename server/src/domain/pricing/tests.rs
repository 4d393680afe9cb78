use proptest::prelude::*;

use super::{
    Grade::{A, B, C},
    *,
};
use crate::domain::{
    amortization::split_interest,
    loan::{
        Components,
        Product::{Cash, Installment},
    },
    test_support::{generate_pricing_input, parse_money, seeded_config},
};

/// Product, principal, term, base rate and down payment rate in basis points, tier and grade.
type CaseInput = (Product, &'static str, u32, u32, u32, i16, Grade);

/// The expected figures are in the order of `format_figures`.
#[rustfmt::skip]
const WORKED_CASES: [(CaseInput, &str); 9] = [
    ((Installment, "11690.00", 12, 0, 0, 1, A), "0.0000 0.0000 0.00 0.00 0.00 11690.00 974.00 976.00 0.00 11690.00 11690.00"),
    ((Installment, "24990.00", 12, 299, 2000, 1, A), "0.0299 0.0915 4998.00 8966.41 2846.20 17145.80 2413.00 2415.41 1243.06 28958.41 36802.61"),
    ((Installment, "8999.50", 3, 690, 3000, 1, B), "0.0420 0.1200 2699.85 1133.94 348.47 5951.18 2477.00 2479.59 551.46 7433.59 10481.91"),
    ((Cash, "3000.00", 1, 690, 0, 1, A), "0.0600 0.1200 0.00 180.00 160.71 2839.29 3180.00 3180.00 180.00 3180.00 3180.00"),
    ((Cash, "10000.00", 4, 690, 0, 1, C), "0.0600 0.1200 0.00 2400.00 584.21 9415.79 3100.00 3100.00 919.63 12400.00 12400.00"),
    ((Cash, "10000.00", 24, 690, 0, 1, A), "0.0690 0.1206 0.00 16560.00 1423.67 8576.33 1106.00 1122.00 991.87 26560.00 26560.00"),
    ((Cash, "15000.00", 9, 690, 0, 2, A), "0.0621 0.1397 0.00 8383.50 2135.50 12864.50 2598.00 2599.50 1490.58 23383.50 23383.50"),
    ((Cash, "20000.00", 12, 690, 0, 1, A), "0.0690 0.1391 0.00 16560.00 2690.00 17310.00 3046.00 3054.00 2153.30 36560.00 36560.00"),
    ((Cash, "80000.00", 18, 690, 0, 5, B), "0.0414 0.0847 0.00 59616.00 9600.00 70400.00 7756.00 7764.00 5324.20 139616.00 139616.00"),
];

fn split_schedule(pricing: &Pricing) -> Vec<Components> {
    split_interest(
        pricing.amount_financed,
        &split_installments(pricing.total_repayable, pricing.term_months),
    )
}

fn format_figures(pricing: &Pricing) -> String {
    let amounts = [
        pricing.down_payment,
        pricing.interest,
        pricing.processing_fee,
        pricing.net_proceeds,
        pricing.monthly_installment,
        pricing.last_installment,
        split_schedule(pricing)[0].interest,
        pricing.total_repayable,
        pricing.total_cost,
    ];
    let amounts = amounts.map(String::from).join(" ");
    format!(
        "{} {} {amounts}",
        pricing.monthly_rate, pricing.effective_monthly_rate
    )
}

fn build_input(case: CaseInput) -> PricingInput {
    let (product, principal, term_months, base_rate, down_payment_rate, tier, grade) = case;
    PricingInput {
        product,
        principal: parse_money(principal),
        term_months,
        base_rate: Rate::from_basis_points(base_rate),
        down_payment_rate: Rate::from_basis_points(down_payment_rate),
        tier,
        grade,
    }
}

#[test]
fn matches_worked_cases() {
    for (case, expected) in WORKED_CASES {
        assert_eq!(
            format_figures(&calculate_quote(&build_input(case)).unwrap()),
            expected,
            "{case:?}"
        );
    }
}

#[test]
fn lowers_cash_rate_with_each_tier() {
    let rates = [1, 2, 3, 4, 5].map(|tier| calculate_tier_rate(policy::CASH_BASE_RATE, tier));
    assert_eq!(
        rates,
        [690, 621, 552, 483, 414].map(Rate::from_basis_points)
    );
}

#[test]
fn rejects_term_above_maximum() {
    let input = build_input((Cash, "5000", 25, 690, 0, 1, A));
    assert_eq!(
        calculate_quote(&input),
        Err(PricingError::TermOutOfRange(25))
    );
}

#[test]
fn rejects_rate_above_maximum() {
    let input = build_input((Cash, "5000", 12, 691, 0, 1, A));
    assert_eq!(
        calculate_quote(&input),
        Err(PricingError::RateTooHigh(input.base_rate))
    );
}

#[test]
fn rejects_amount_financed_below_minimum() {
    let input = build_input((Installment, "1200", 12, 0, 2000, 1, A));
    assert_eq!(
        calculate_quote(&input),
        Err(PricingError::AmountTooSmall(parse_money("960")))
    );
}

proptest! {
    #![proptest_config(seeded_config())]

    #[test]
    fn schedule_sums_exactly(input in generate_pricing_input()) {
        let pricing = calculate_quote(&input).unwrap();
        let total: Components = split_schedule(&pricing).into_iter().sum();
        prop_assert_eq!((total.principal, total.interest), (pricing.amount_financed, pricing.interest));
    }

    #[test]
    fn schedule_has_no_negative_part(input in generate_pricing_input()) {
        for part in split_schedule(&calculate_quote(&input).unwrap()) {
            prop_assert!(part.principal >= Money::ZERO && part.interest >= Money::ZERO);
        }
    }

    #[test]
    fn rate_stays_within_ceiling(input in generate_pricing_input()) {
        prop_assert!(calculate_quote(&input).unwrap().monthly_rate <= Rate::from_basis_points(690));
    }

    #[test]
    fn fee_stays_within_ceiling(input in generate_pricing_input()) {
        let pricing = calculate_quote(&input).unwrap();
        prop_assert!(pricing.processing_fee >= Money::ZERO);
        prop_assert!(pricing.processing_fee.to_decimal() <= pricing.net_proceeds * Decimal::new(166, 3));
    }

    #[test]
    fn small_loan_stays_within_legal_ceilings(
        input in generate_pricing_input(),
        centavos in 500_000..=1_000_000_i64,
        term_months in 1..=4_u32,
    ) {
        let input = PricingInput { principal: Money::from_centavos(centavos), term_months, ..input };
        let pricing = calculate_quote(&input).unwrap();
        let monthly_interest = pricing.principal * pricing.monthly_rate.to_decimal();
        prop_assert!(monthly_interest <= pricing.amount_financed * Decimal::new(6, 2));
        prop_assert!(pricing.effective_monthly_rate <= Rate::from_basis_points(1200));
    }
}
