use serde_json::json;

use crate::{payment::LoanFixture, support::TestApp};

#[tokio::test]
async fn answers_borrower_without_credit_account() {
    let app = TestApp::start().await;
    let client = app.sign_in("09171234567").await;
    let account = client.get("/account").await.expect_success();
    assert_eq!(account["creditLimit"], "0.00");
    assert_eq!(account["borrowingBlock"]["code"], "not_approved");
}

#[tokio::test]
async fn reflects_payment() {
    let fixture = LoanFixture::start_with_zero_interest_loan("2000").await;
    fixture.create_payment("wallet", "1000").await;
    let account = fixture.get_json("/account").await;
    assert_eq!(account["availableCredit"], "34310.00");
    assert_eq!(account["walletBalance"], "1009.74");
    assert_eq!(account["onTimeStreak"], 1);
    let next = &account["nextPayment"];
    assert_eq!(
        json!([
            next["seq"],
            next["termMonths"],
            next["dueDate"],
            next["amountDue"]
        ]),
        json!([2, 12, "2027-03-10", "948.00"])
    );
    fixture.app.assert_reconciled().await;
}

#[tokio::test]
async fn next_payment_sums_everything_overdue() {
    let fixture = LoanFixture::start_with_zero_interest_loan("0").await;
    fixture.app.set_time("2027-03-11 09:00").await;
    assert_eq!(
        fixture.get_json("/account").await["nextPayment"]["amountDue"],
        "1948.00"
    );
}

#[tokio::test]
async fn blocks_borrowing_from_midnight_after_due_date_without_daily_job() {
    let fixture = LoanFixture::start_with_zero_interest_loan("0").await;
    fixture.app.set_time("2027-02-10 23:59").await;
    assert!(fixture.get_json("/account").await["borrowingBlock"].is_null());
    fixture.app.set_time("2027-02-11 00:00").await;
    assert_eq!(
        fixture.get_json("/account").await["borrowingBlock"]["code"],
        "borrowing_overdue"
    );
}
