use proptest::prelude::*;

use super::*;
use crate::domain::{
    calendar::{add_days, to_instant},
    test_support::{
        create_cash_loan, create_context, create_loan, create_zero_interest_loan,
        generate_pricing_input, parse_date, parse_money, pay_installments, pay_loan, seeded_config,
    },
};

fn pay(loan: &mut Loan, amount: &str, date: &str) -> PaymentOutcome {
    pay_loan(loan, parse_money(amount), parse_date(date))
}

fn calculate_payoff_amount(loan: &Loan, date: &str) -> Money {
    loan.calculate_payoff(parse_date(date), None).amount
}

fn create_cash_loan_with_three_paid() -> Loan {
    let mut loan = create_cash_loan();
    pay_installments(&mut loan, 3);
    loan
}

#[test]
fn installment_status_follows_business_date() {
    let loan = create_zero_interest_loan();
    let statuses = ["2027-02-02", "2027-02-03", "2027-02-10", "2027-02-11"]
        .map(|date| loan.get_installment_status(&loan.installments[0], parse_date(date)));
    use InstallmentStatus::{Due, Overdue, Upcoming};
    assert_eq!(statuses, [Upcoming, Due, Due, Overdue]);
}

#[test]
fn undisbursed_loan_is_never_overdue() {
    let loan = Loan {
        disbursed_at: None,
        ..create_cash_loan()
    };
    assert_eq!(
        loan.get_status(parse_date("2027-06-01")),
        LoanStatus::Active
    );
}

#[test]
fn part_payment_covers_interest_before_principal() {
    let outcome = pay(&mut create_cash_loan(), "2200", "2027-02-01");
    assert_eq!(
        (outcome.applied.interest, outcome.applied.principal),
        (parse_money("2153.30"), parse_money("46.70"))
    );
}

#[test]
fn two_part_payments_earn_one_cashback() {
    let mut loan = create_zero_interest_loan();
    pay(&mut loan, "959.94", "2027-02-01");
    pay(&mut loan, "14.06", "2027-02-02");
    assert_eq!(loan.get_total_cashback(), parse_money("9.74"));
}

#[test]
fn late_payment_earns_no_cashback() {
    let mut loan = create_zero_interest_loan();
    pay(&mut loan, "974", "2027-02-11");
    assert_eq!(loan.get_total_cashback(), Money::ZERO);
}

#[test]
fn payoff_charges_interest_through_current_installment() {
    let payoff =
        create_cash_loan_with_three_paid().calculate_payoff(parse_date("2027-04-20"), None);
    assert_eq!(
        (payoff.amount, payoff.savings),
        (parse_money("18856.02"), parse_money("8565.98"))
    );
}

#[test]
fn payoff_closes_loan() {
    let mut loan = create_cash_loan_with_three_paid();
    pay(&mut loan, "18856.02", "2027-04-20");
    assert_eq!(loan.state, LoanState::Closed);
}

#[test]
fn payoff_shortfall_is_due_on_next_due_date() {
    let mut loan = create_cash_loan_with_three_paid();
    pay(&mut loan, "18856.00", "2027-04-20");
    assert_eq!(loan.get_unpaid().total(), parse_money("0.02"));
    assert_eq!(
        loan.find_next_unpaid().unwrap().due_date,
        parse_date("2027-05-10")
    );
}

#[test]
fn interest_free_shortfall_keeps_its_due_date() {
    let mut loan = create_zero_interest_loan();
    pay(&mut loan, "11500", "2027-01-20");
    assert_eq!(
        loan.find_next_unpaid().unwrap().due_date,
        parse_date("2028-01-10")
    );
}

#[test]
fn cooling_off_recovers_cashback() {
    let mut loan = create_cash_loan();
    pay(&mut loan, "3046", "2027-01-11");
    assert_eq!(
        calculate_payoff_amount(&loan, "2027-01-12"),
        parse_money("14294.46")
    );
}

#[test]
fn cooling_off_ends_after_fifteen_days() {
    let amounts =
        ["2027-01-25", "2027-01-26"].map(|date| calculate_payoff_amount(&create_cash_loan(), date));
    assert_eq!(amounts, ["17310.00", "22153.30"].map(parse_money));
}

#[test]
fn repeat_cooling_off_charges_daily_interest() {
    let payoff = create_cash_loan()
        .calculate_payoff(parse_date("2027-01-12"), Some(parse_date("2026-12-12")));
    assert_eq!(payoff.amount, parse_money("17389.63"));
}

#[test]
fn cooled_off_loan_earns_no_rewards() {
    let mut loan = create_cash_loan();
    pay(&mut loan, "17310", "2027-01-12");
    assert_eq!(loan.get_total_cashback(), Money::ZERO);
    assert_eq!(loan.get_reward_event(&loan.installments[0]), None);
}

#[test]
fn delayed_payoff_returns_later_payments_beyond_its_figure() {
    let mut loan = create_cash_loan();
    pay(&mut loan, "18000", "2027-01-26");
    let date = parse_date("2027-01-25");
    let cashback = loan.get_total_cashback();
    let payment = LoanPayment {
        amount: parse_money("17310"),
        paid_at: to_instant(date, 20),
        payoff_date: Some(date),
    };
    let outcome = loan.apply_payment(&payment, &create_context(parse_date("2027-01-27")));
    assert_eq!(
        outcome.excess + outcome.returned,
        parse_money("18000") - cashback
    );
}

#[test]
fn delayed_on_time_payment_backdates_installment_paid_late() {
    let mut loan = create_zero_interest_loan();
    pay(&mut loan, "974", "2027-02-11");
    let payments = ["2027-02-11", "2027-02-10"]
        .map(|date| (to_instant(parse_date(date), 12), parse_money("974")));
    loan.backdate_installments(payments.to_vec());
    assert!(loan.installments[0].is_paid_on_time());
}

/// A loan after up to 8 part payments, with the date of the last one.
fn generate_serviced_loan() -> impl Strategy<Value = (Loan, NaiveDate)> {
    let payments = prop::collection::vec((0..60_i64, 1..3_000_000_i64), 0..8);
    (generate_pricing_input(), payments).prop_map(|(input, payments)| {
        let mut loan = create_loan(&input);
        let mut date = parse_date("2027-01-10");
        for (day_count, centavos) in payments {
            date = add_days(date, day_count);
            pay_loan(&mut loan, Money::from_centavos(centavos), date);
        }
        (loan, date)
    })
}

proptest! {
    #![proptest_config(seeded_config())]

    #[test]
    fn payment_conserves_money((mut loan, date) in generate_serviced_loan(), centavos in 1..30_000_000_i64) {
        let (amount, unpaid) = (Money::from_centavos(centavos), loan.get_unpaid().total());
        let outcome = pay_loan(&mut loan, amount, date);
        prop_assert_eq!(outcome.applied.total() + outcome.excess, amount);
        prop_assert_eq!(loan.get_unpaid().total(), unpaid - outcome.applied.total() - outcome.savings);
    }

    #[test]
    fn payoff_amount_closes_loan_exactly((mut loan, date) in generate_serviced_loan()) {
        let amount = loan.calculate_payoff(date, None).amount;
        let outcome = pay_loan(&mut loan, amount, date);
        prop_assert_eq!((loan.state, outcome.excess), (LoanState::Closed, Money::ZERO));
    }

    #[test]
    fn no_component_is_overpaid((loan, _) in generate_serviced_loan()) {
        for installment in loan.installments {
            let unpaid = installment.get_unpaid();
            prop_assert!(unpaid.fee.min(unpaid.interest).min(unpaid.principal) >= Money::ZERO);
        }
    }
}
