use proptest::prelude::*;

use super::*;
use crate::domain::{
    calendar::to_instant,
    loan::{Components, Installment, Product},
    pricing::{Grade, PricingInput},
    test_support::*,
};

fn extend_term(loan: &Loan, term_months: u32) -> Option<FlexiPlan> {
    plan_change(loan, FlexiChange::ExtendTerm { term_months })
}

fn move_date(loan: &Loan, day_count: u32) -> Option<FlexiPlan> {
    plan_change(loan, FlexiChange::MoveDate { day_count })
}

fn create_small_loan() -> Loan {
    create_loan(&PricingInput {
        product: Product::Cash,
        principal: Money::from_pesos(5_000),
        term_months: 3,
        base_rate: policy::CASH_BASE_RATE,
        down_payment_rate: Default::default(),
        tier: 1,
        grade: Grade::A,
    })
}

fn create_january_bill() -> Loan {
    let due = Components::from_principal(Money::from_pesos(12_000));
    Loan {
        product: Product::Credit,
        bill_month: Some(parse_date("2027-01-01")),
        principal: due.principal,
        installments: vec![Installment::new(1, parse_date("2027-02-15"), due)],
        ..create_zero_interest_loan()
    }
}

#[test]
fn move_fee_counts_only_unpaid_amount() {
    let mut loan = create_zero_interest_loan();
    pay_loan(&mut loan, parse_money("474"), parse_date("2027-01-20"));
    assert_eq!(move_date(&loan, 10).unwrap().fee, parse_money("5.00"));
}

#[test]
fn small_loan_moves_without_fee() {
    assert_eq!(
        move_date(&create_small_loan(), 15).unwrap().fee,
        Money::ZERO
    );
}

#[test]
fn extension_within_small_loan_term_adds_only_interest() {
    let plan = extend_term(&create_small_loan(), 4).unwrap();
    assert_eq!(
        (plan.fee, plan.added_interest),
        (Money::ZERO, parse_money("300"))
    );
}

#[test]
fn extension_past_small_loan_term_has_fee() {
    assert_eq!(
        extend_term(&create_small_loan(), 5).unwrap().fee,
        parse_money("59")
    );
}

#[test]
fn added_installments_keep_month_end() {
    let mut loan = create_small_loan();
    let start_date = parse_date("2027-01-31");
    loan.created_at = to_instant(start_date, 9);
    for installment in &mut loan.installments {
        installment.due_date = add_months(start_date, installment.seq.unsigned_abs());
    }
    let extended = extend_term(&loan, 4).unwrap().loan;
    assert_eq!(extended.installments[3].due_date, parse_date("2027-05-31"));
}

#[test]
fn added_installments_follow_quote_accepted_after_midnight() {
    let mut loan = create_small_loan();
    loan.created_at = parse_instant("2027-01-10T16:05:00Z");
    let extended = extend_term(&loan, 4).unwrap().loan;
    assert_eq!(extended.installments[3].due_date, parse_date("2027-05-10"));
}

#[test]
fn centavo_balance_has_no_extension() {
    let mut loan = create_zero_interest_loan();
    pay_loan(&mut loan, parse_money("11689.98"), parse_date("2027-01-20"));
    assert!(extend_term(&loan, 13).is_none());
}

#[test]
fn credit_bill_has_no_extension() {
    assert!(extend_term(&create_january_bill(), 2).is_none());
}

#[test]
fn credit_bill_opens_to_flexi_when_its_month_ends() {
    let bill = create_january_bill();
    let available_date = parse_date("2027-02-01");
    assert_eq!(
        check_flexi_allowed(&bill, None, parse_date("2027-01-31")),
        Err(FlexiBlock::BillOpen { available_date })
    );
    assert_eq!(check_flexi_allowed(&bill, None, available_date), Ok(()));
}

#[test]
fn change_on_january_31_allows_next_on_april_30() {
    let mut loan = create_zero_interest_loan();
    pay_installments(&mut loan, 3);
    let last_change_date = Some(parse_date("2027-01-31"));
    let available_date = parse_date("2027-04-30");
    assert_eq!(
        check_flexi_allowed(&loan, last_change_date, parse_date("2027-04-29")),
        Err(FlexiBlock::UsedRecently { available_date })
    );
    assert_eq!(
        check_flexi_allowed(&loan, last_change_date, available_date),
        Ok(())
    );
}

proptest! {
    #![proptest_config(seeded_config())]

    #[test]
    fn every_plan_adds_exactly_its_charges(input in generate_pricing_input(), paid_percent in 0..60_u32) {
        let mut loan = create_loan(&input);
        let payment = Money::round_down(loan.get_amount_financed() * Decimal::new(paid_percent.into(), 2));
        pay_loan(&mut loan, payment, parse_date("2027-02-01"));

        for (_, plan) in list_plans(&loan) {
            let charges = Components { fee: plan.fee, interest: plan.added_interest, principal: Money::ZERO };
            prop_assert_eq!(plan.loan.get_unpaid(), loan.get_unpaid() + charges);
            prop_assert!(plan.loan.installments.is_sorted_by_key(|item| item.due_date));
            for installment in plan.loan.installments.iter().filter(|item| !item.is_paid()) {
                let unpaid = installment.get_unpaid();
                prop_assert!(unpaid.total().is_positive());
                prop_assert!(unpaid.fee.min(unpaid.interest).min(unpaid.principal) >= Money::ZERO);
            }
        }
    }
}
