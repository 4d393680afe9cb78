//! The server is down for three days from the eve of a due date, and no callback reaches it.

use gaan_dev::borrowers::TEST_PIN;
use gaan_server::providers::TransactionStatus;
use reqwest::Method;
use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::{Client, TestApp, parse_manila_time};

/// Returns a loan whose first installment of ₱974 is due on 2027-02-10.
async fn start_on_eve_of_due_date(wallet_balance: &str) -> (TestApp, Client, Uuid) {
    let app = TestApp::start().await;
    let (borrower, client) = app.create_borrower(wallet_balance).await;
    let loan_id = app.create_zero_interest_loan(&borrower).await;
    app.set_time("2027-02-09 21:00").await;
    app.run_jobs().await;
    (app, client, loan_id)
}

fn succeed_without_callback(app: &TestApp, reference: &Value, manila_time: &str) {
    let reference = reference.as_str().unwrap().parse().unwrap();
    let paid_at = parse_manila_time(manila_time);
    app.dev
        .fakes
        .gateway
        .settle_transaction(reference, TransactionStatus::Succeeded, None, paid_at)
        .unwrap();
}

async fn restart_after_three_days(app: &TestApp) {
    app.set_time("2027-02-12 21:00").await;
    app.run_jobs().await;
    app.assert_reconciled().await;
}

async fn assert_paid_on_time(client: &Client, loan_id: Uuid) {
    let loan = client
        .get(&format!("/loans/{loan_id}"))
        .await
        .expect_success();
    assert_eq!(
        (&loan["status"], &loan["installments"][0]["cashback"]),
        (&json!("active"), &json!("9.74"))
    );
    assert_eq!(
        client.get("/account").await.expect_success()["onTimeStreak"],
        1
    );
}

async fn enable_auto_pay(client: &Client) {
    let request = client
        .build_request(Method::PUT, "/wallet/auto-pay")
        .json(&json!({ "isEnabled": true }));
    client.send(request).await.expect_success();
}

#[tokio::test]
async fn missed_auto_pay_counts_as_on_time() {
    let (app, client, loan_id) = start_on_eve_of_due_date("1000").await;
    enable_auto_pay(&client).await;
    restart_after_three_days(&app).await;
    assert_paid_on_time(&client, loan_id).await;
}

#[tokio::test]
async fn payment_with_missed_callback_counts_as_on_time() {
    let (app, client, loan_id) = start_on_eve_of_due_date("0").await;
    let request = json!({ "loanId": loan_id, "method": "gcash", "amount": "974.00" });
    let payment = client.post("/payments", request).await.expect_success();
    succeed_without_callback(&app, &payment["id"], "2027-02-10 10:00");
    restart_after_three_days(&app).await;
    assert_paid_on_time(&client, loan_id).await;
}

#[tokio::test]
async fn cash_in_with_missed_callback_funds_auto_pay_on_time() {
    let (app, client, loan_id) = start_on_eve_of_due_date("0").await;
    enable_auto_pay(&client).await;
    let request = json!({ "method": "gcash", "amount": "1000.00" });
    let cash_in = client
        .post("/wallet/cashin", request)
        .await
        .expect_success();
    succeed_without_callback(&app, &cash_in["id"], "2027-02-10 10:00");
    restart_after_three_days(&app).await;
    assert_paid_on_time(&client, loan_id).await;
}

#[tokio::test]
async fn withdrawal_with_missed_callback_becomes_sent() {
    let (app, client, _) = start_on_eve_of_due_date("1000").await;
    let request = json!({ "amount": "1000.00", "pin": TEST_PIN });
    let id = client
        .post("/wallet/withdrawals", request)
        .await
        .expect_success()["id"]
        .take();
    app.run_jobs().await;
    succeed_without_callback(&app, &id, "2027-02-09 22:00");
    restart_after_three_days(&app).await;
    let withdrawal = client
        .get(&format!("/wallet/withdrawals/{}", id.as_str().unwrap()))
        .await
        .expect_success();
    assert_eq!(withdrawal["status"], "sent");
}
