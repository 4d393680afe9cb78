use super::*;
use crate::domain::{
    loan::LoanStatus,
    test_support::{create_context, parse_date, parse_instant, parse_money, pay_loan},
};

/// ₱1,000 on the bill of January 2027.
fn create_bill() -> Loan {
    let mut bill = create_empty_bill(Uuid::nil(), parse_instant("2027-01-10T01:00:00Z"));
    add_bill_charge(&mut bill, parse_money("1000"));
    bill
}

fn pay_bill(bill: &mut Loan, amount: &str, date: &str) {
    pay_loan(bill, parse_money(amount), parse_date(date));
}

fn refund_bill(bill: &mut Loan, amount: &str, date: &str) -> RefundOutcome {
    let context = create_context(parse_date(date));
    let outcome = apply_bill_refund(bill, parse_money(amount), context.now, &context);
    bill.settle(&context);
    outcome
}

#[test]
fn bill_month_follows_business_date() {
    let bill = create_empty_bill(Uuid::nil(), parse_instant("2027-01-31T16:00:00Z"));
    assert_eq!(bill.installments[0].due_date, parse_date("2027-03-15"));
}

#[test]
fn charge_reopens_paid_bill() {
    let mut bill = create_bill();
    pay_bill(&mut bill, "1000", "2027-01-11");
    add_bill_charge(&mut bill, parse_money("250"));
    let amount_due = bill.get_amount_due(parse_date("2027-01-12"));
    assert_eq!(amount_due, parse_money("250"));
}

#[test]
fn refund_lowers_unpaid_amount_before_wallet() {
    let mut bill = create_bill();
    pay_bill(&mut bill, "700", "2027-01-11");
    let outcome = refund_bill(&mut bill, "500", "2027-01-12");
    assert_eq!(
        (outcome.bill_reduction, outcome.wallet_amount),
        (parse_money("300"), parse_money("200"))
    );
}

#[test]
fn refund_of_closed_bill_reverses_its_cashback() {
    let mut bill = create_bill();
    pay_bill(&mut bill, "1000", "2027-02-01");
    let outcome = refund_bill(&mut bill, "400", "2027-02-20");
    assert_eq!(
        (outcome.wallet_amount, bill.get_total_cashback()),
        (parse_money("396"), parse_money("6"))
    );
}

#[test]
fn refund_of_unpaid_remainder_closes_ended_bill() {
    let mut bill = create_bill();
    pay_bill(&mut bill, "600", "2027-02-01");
    refund_bill(&mut bill, "400", "2027-02-02");
    assert_eq!(bill.state, LoanState::Closed);
}

#[test]
fn full_refund_cancels_bill() {
    let mut bill = create_bill();
    refund_bill(&mut bill, "1000", "2027-01-12");
    let status = bill.get_status(parse_date("2027-03-01"));
    assert_eq!(status, LoanStatus::Cancelled);
}

#[test]
fn full_refund_waives_unpaid_flexi_fee() {
    let mut bill = create_bill();
    bill.installments[0].due.fee = parse_money("10");
    let outcome = refund_bill(&mut bill, "1000", "2027-02-12");
    assert_eq!(outcome.fee_waived, parse_money("10"));
}

#[test]
fn refund_covers_unpaid_flexi_fee_before_wallet() {
    let mut bill = create_bill();
    pay_bill(&mut bill, "500", "2027-02-01");
    bill.installments[0].due.fee = parse_money("5");
    let outcome = refund_bill(&mut bill, "800", "2027-02-12");
    assert_eq!(outcome.wallet_amount, parse_money("295"));
}
