use futures_util::future::join_all;
use gaan_dev::borrowers::TEST_PIN;
use serde_json::{Value, json};

use super::report_outcome;
use crate::{
    quote::get_available_credit,
    support::{Client, TestApp},
};

async fn start_with_wallet() -> (TestApp, Client) {
    let app = TestApp::start().await;
    let (_, client) = app.create_borrower("1000").await;
    (app, client)
}

fn build_request(amount: &str) -> Value {
    json!({ "amount": amount, "pin": TEST_PIN })
}

/// Returns the path of the withdrawal's status.
async fn withdraw(client: &Client, amount: &str) -> String {
    let withdrawal = client
        .post("/wallet/withdrawals", build_request(amount))
        .await
        .expect_success();
    format!("/wallet/withdrawals/{}", withdrawal["id"].as_str().unwrap())
}

async fn assert_balance(app: &TestApp, client: &Client, expected: &str) {
    assert_eq!(
        client.get("/wallet").await.expect_success()["balance"],
        expected
    );
    app.assert_reconciled().await;
}

#[tokio::test]
async fn sends_wallet_money() {
    let (app, client) = start_with_wallet().await;
    let path = withdraw(&client, "600").await;
    report_outcome(&app, "succeeded").await;
    assert_eq!(client.get(&path).await.expect_success()["status"], "sent");
    assert_balance(&app, &client, "400.00").await;
}

#[tokio::test]
async fn repeated_failure_refunds_the_wallet_once() {
    let (app, client) = start_with_wallet().await;
    withdraw(&client, "600").await;
    report_outcome(&app, "failed").await;
    report_outcome(&app, "failed").await;
    assert_balance(&app, &client, "1000.00").await;
}

#[tokio::test]
async fn late_success_takes_the_wallet_and_bills_the_shortfall() {
    let (app, client) = start_with_wallet().await;
    withdraw(&client, "600").await;
    report_outcome(&app, "failed").await;
    withdraw(&client, "900").await;
    report_outcome(&app, "succeeded").await;
    assert_eq!(get_available_credit(&client).await, "44500.00");
    assert_balance(&app, &client, "0.00").await;
}

#[tokio::test]
async fn simultaneous_withdrawals_never_overdraw() {
    let (app, client) = start_with_wallet().await;
    join_all((0..5).map(|_| client.post("/wallet/withdrawals", build_request("600")))).await;
    assert_balance(&app, &client, "400.00").await;
}

#[tokio::test]
async fn replayed_key_withdraws_once() {
    let (app, client) = start_with_wallet().await;
    for _ in 0..2 {
        let response = client
            .post_with_key(
                "/wallet/withdrawals",
                "withdrawal-key-1",
                build_request("100"),
            )
            .await;
        response.expect_success();
    }
    assert_balance(&app, &client, "900.00").await;
}

#[tokio::test]
async fn rejects_more_than_the_balance() {
    let (_app, client) = start_with_wallet().await;
    let response = client
        .post("/wallet/withdrawals", build_request("1000.01"))
        .await;
    response.assert_error(422, "wallet_insufficient");
}

#[tokio::test]
async fn waits_for_the_security_hold() {
    let (app, client) = start_with_wallet().await;
    sqlx::query("UPDATE users SET security_hold_until = created_at + interval '24 hours'")
        .execute(&app.state.pool)
        .await
        .unwrap();
    let response = client
        .post("/wallet/withdrawals", build_request("100"))
        .await;
    response.assert_error(422, "security_hold");
}

#[tokio::test]
async fn hides_another_borrowers_withdrawal() {
    let (app, client) = start_with_wallet().await;
    let path = withdraw(&client, "600").await;
    let (_, other_client) = app.create_borrower("0").await;
    other_client.get(&path).await.assert_error(404, "not_found");
}
