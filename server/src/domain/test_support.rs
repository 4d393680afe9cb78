//! Fixtures and generators for the domain tests.

use chrono::{DateTime, NaiveDate, Utc};
use proptest::{prelude::*, test_runner::RngSeed};
use uuid::Uuid;

use super::{
    calendar::to_instant,
    loan::{Loan, LoanPayment, PaymentOutcome, Product, ServicingContext},
    money::Money,
    policy::CASH_BASE_RATE,
    pricing::{Grade, PricingInput, calculate_quote},
    rate::Rate,
};

pub fn parse_date(text: &str) -> NaiveDate {
    text.parse().unwrap()
}

pub fn parse_instant(text: &str) -> DateTime<Utc> {
    text.parse().unwrap()
}

pub fn parse_money(text: &str) -> Money {
    text.parse().unwrap()
}

pub fn seeded_config() -> ProptestConfig {
    ProptestConfig {
        rng_seed: RngSeed::Fixed(2027),
        failure_persistence: None,
        ..ProptestConfig::default()
    }
}

pub fn generate_pricing_input() -> impl Strategy<Value = PricingInput> {
    let base_rate = prop_oneof![Just(0), Just(690), 1..=690_u32];
    let down_payment_rate = prop_oneof![Just(0), 1..=8000_u32];
    let grade = prop::sample::select(&[Grade::A, Grade::B, Grade::C]);
    (
        500_000..=15_000_000_i64,
        1..=24_u32,
        base_rate,
        down_payment_rate,
        1..=5_i16,
        grade,
    )
        .prop_map(
            |(centavos, term_months, base_rate, down_payment_rate, tier, grade)| PricingInput {
                product: Product::Installment,
                principal: Money::from_centavos(centavos),
                term_months,
                base_rate: Rate::from_basis_points(base_rate),
                down_payment_rate: Rate::from_basis_points(down_payment_rate),
                tier,
                grade,
            },
        )
}

/// A loan quoted and disbursed on 2027-01-10.
pub fn create_loan(input: &PricingInput) -> Loan {
    let date = parse_date("2027-01-10");
    let now = to_instant(date, 9);
    let mut loan = Loan::from_pricing(
        Uuid::nil(),
        input.product,
        &calculate_quote(input).unwrap(),
        date,
        now,
    );
    loan.disbursed_at = Some(now);
    loan
}

fn create_twelve_month_loan(product: Product, pesos: u32, base_rate: Rate) -> Loan {
    create_loan(&PricingInput {
        product,
        principal: Money::from_pesos(pesos),
        term_months: 12,
        base_rate,
        down_payment_rate: Rate::ZERO,
        tier: 1,
        grade: Grade::A,
    })
}

/// ₱11,690 at 0% over 12 months.
pub fn create_zero_interest_loan() -> Loan {
    create_twelve_month_loan(Product::Installment, 11_690, Rate::ZERO)
}

/// ₱20,000 at 6.9% over 12 months.
pub fn create_cash_loan() -> Loan {
    create_twelve_month_loan(Product::Cash, 20_000, CASH_BASE_RATE)
}

/// The context at noon on `date`, for a borrower who has never cooled off.
pub fn create_context(date: NaiveDate) -> ServicingContext {
    ServicingContext {
        now: to_instant(date, 12),
        credit_limit: Money::from_pesos(150_000),
        last_cooling_off_date: None,
    }
}

/// Pays at noon on `date` and settles the loan.
pub fn pay_loan(loan: &mut Loan, amount: Money, date: NaiveDate) -> PaymentOutcome {
    let context = create_context(date);
    let outcome = loan.apply_payment(
        &LoanPayment {
            amount,
            paid_at: context.now,
            payoff_date: None,
        },
        &context,
    );
    loan.settle(&context);
    outcome
}

/// Pays the first `installment_count` installments, each on its due date.
pub fn pay_installments(loan: &mut Loan, installment_count: usize) {
    for index in 0..installment_count {
        let installment = loan.installments[index];
        pay_loan(loan, installment.get_unpaid().total(), installment.due_date);
    }
}
