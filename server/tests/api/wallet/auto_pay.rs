use gaan_server::{borrower::BorrowerTransaction, wallet::calculate_auto_pay_shortfall};
use reqwest::Method;
use serde_json::{Value, json};

use crate::payment::LoanFixture;

async fn enable_auto_pay(fixture: &LoanFixture) {
    let request = fixture
        .client
        .build_request(Method::PUT, "/wallet/auto-pay");
    let wallet = fixture
        .client
        .send(request.json(&json!({ "isEnabled": true })))
        .await
        .expect_success();
    assert_eq!(wallet["isAutoPayEnabled"], true);
}

async fn start_with_auto_pay(wallet_balance: &str) -> LoanFixture {
    let fixture = LoanFixture::start_with_zero_interest_loan(wallet_balance).await;
    enable_auto_pay(&fixture).await;
    fixture
}

/// Runs the jobs due by `manila_time`, and returns what the loan has received.
async fn run_jobs_at(fixture: &LoanFixture, manila_time: &str) -> Value {
    fixture.app.set_time(manila_time).await;
    fixture.app.run_jobs().await;
    fixture.app.assert_reconciled().await;
    fixture.get_loan().await["totalPaid"].take()
}

/// The first installment's status and cashback. Only an on-time payment earns cashback.
async fn assert_first_installment(fixture: &LoanFixture, expected: [&str; 2]) {
    let installment = &fixture.get_loan().await["installments"][0];
    assert_eq!([&installment["status"], &installment["cashback"]], expected);
    fixture.app.assert_reconciled().await;
}

#[tokio::test]
async fn is_off_by_default() {
    let fixture = LoanFixture::start_with_zero_interest_loan("2000").await;
    assert_eq!(run_jobs_at(&fixture, "2027-02-11 09:00").await, "0.00");
}

#[tokio::test]
async fn pays_at_eight_on_due_date() {
    let fixture = start_with_auto_pay("2000").await;
    assert_eq!(run_jobs_at(&fixture, "2027-02-10 07:59").await, "0.00");
    assert_eq!(run_jobs_at(&fixture, "2027-02-10 08:00").await, "974.00");
}

#[tokio::test]
async fn never_pays_in_part() {
    let fixture = start_with_auto_pay("973.99").await;
    assert_eq!(run_jobs_at(&fixture, "2027-02-11 09:00").await, "0.00");
}

#[tokio::test]
async fn waits_for_pending_payment_until_day_end() {
    let fixture = start_with_auto_pay("2000").await;
    run_jobs_at(&fixture, "2027-02-10 07:00").await;
    fixture.create_payment("seven_eleven", "974").await;
    assert_eq!(run_jobs_at(&fixture, "2027-02-10 08:00").await, "0.00");
    run_jobs_at(&fixture, "2027-02-11 00:01").await;
    assert_first_installment(&fixture, ["paid", "9.74"]).await;
}

#[tokio::test]
async fn run_delayed_by_downtime_counts_as_of_due_date() {
    let fixture = start_with_auto_pay("2000").await;
    run_jobs_at(&fixture, "2027-02-09 12:00").await;
    run_jobs_at(&fixture, "2027-02-13 12:00").await;
    assert_first_installment(&fixture, ["paid", "9.74"]).await;
}

#[tokio::test]
async fn cash_in_that_precedes_delayed_run_keeps_installment_on_time() {
    let fixture = start_with_auto_pay("2000").await;
    fixture.app.set_time("2027-02-13 12:00").await;
    fixture
        .send_success(&fixture.start_cash_in("100").await)
        .await;
    assert_first_installment(&fixture, ["paid", "9.74"]).await;
}

#[tokio::test]
async fn enabling_after_due_date_does_not_backdate() {
    let fixture = LoanFixture::start_with_zero_interest_loan("2000").await;
    run_jobs_at(&fixture, "2027-02-13 12:00").await;
    enable_auto_pay(&fixture).await;
    fixture
        .send_success(&fixture.start_cash_in("100").await)
        .await;
    assert_first_installment(&fixture, ["paid", "0.00"]).await;
}

#[tokio::test]
async fn cash_in_before_eight_on_due_date_pays_nothing() {
    let fixture = start_with_auto_pay("0").await;
    fixture.app.set_time("2027-02-10 07:00").await;
    fixture
        .send_success(&fixture.start_cash_in("974").await)
        .await;
    assert_first_installment(&fixture, ["due", "0.00"]).await;
}

#[tokio::test]
async fn run_after_cash_in_counts_as_of_its_paid_at() {
    let fixture = start_with_auto_pay("0").await;
    fixture.app.set_time("2027-02-10 21:00").await;
    let cash_in = fixture.start_cash_in("974").await;
    run_jobs_at(&fixture, "2027-02-11 09:00").await;
    fixture
        .send_success_paid_at(&cash_in, "2027-02-10 22:00")
        .await;
    assert_first_installment(&fixture, ["paid", "9.74"]).await;
}

#[tokio::test]
async fn cash_in_after_due_date_pays_late() {
    let fixture = start_with_auto_pay("0").await;
    run_jobs_at(&fixture, "2027-02-11 09:00").await;
    fixture
        .send_success(&fixture.start_cash_in("974").await)
        .await;
    assert_first_installment(&fixture, ["paid", "0.00"]).await;
}

#[tokio::test]
async fn one_cash_in_pays_every_overdue_installment() {
    let fixture = start_with_auto_pay("0").await;
    fixture.app.set_time("2027-03-12 09:00").await;
    fixture
        .send_success(&fixture.start_cash_in("5000").await)
        .await;
    assert_eq!(fixture.get_loan().await["totalPaid"], "1948.00");
    fixture.app.assert_reconciled().await;
}

#[tokio::test]
async fn uncovered_installment_does_not_block_another_loan() {
    let mut fixture = LoanFixture::start_with_cash_loan("1000").await;
    enable_auto_pay(&fixture).await;
    fixture.loan_id = fixture
        .app
        .create_zero_interest_loan(&fixture.borrower)
        .await;
    assert_eq!(run_jobs_at(&fixture, "2027-02-10 08:00").await, "974.00");
}

#[tokio::test]
async fn pays_oldest_installment_first_across_loans() {
    let mut fixture = start_with_auto_pay("0").await;
    fixture.app.set_time("2027-01-12 09:00").await;
    let later_loan_id = fixture
        .app
        .create_zero_interest_loan(&fixture.borrower)
        .await;
    fixture.app.set_time("2027-02-12 09:00").await;
    fixture
        .send_success(&fixture.start_cash_in("1000").await)
        .await;
    assert_first_installment(&fixture, ["paid", "0.00"]).await;
    fixture.loan_id = later_loan_id;
    assert_first_installment(&fixture, ["due", "0.00"]).await;
}

#[tokio::test]
async fn shortfall_is_what_wallet_lacks_on_due_date() {
    let fixture = start_with_auto_pay("900").await;
    let mut transaction = BorrowerTransaction::begin(&fixture.app.state, fixture.borrower.user_id)
        .await
        .unwrap();
    for (date, expected) in [
        ("2027-02-09", "0.00"),
        ("2027-02-10", "74.00"),
        ("2027-02-11", "0.00"),
    ] {
        let shortfall = calculate_auto_pay_shortfall(&mut transaction, date.parse().unwrap())
            .await
            .unwrap();
        assert_eq!(shortfall.to_string(), expected, "{date}");
    }
}
