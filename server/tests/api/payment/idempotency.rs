use futures_util::future::join_all;
use gaan_dev::fakes::GatewayBehavior;
use reqwest::Method;
use serde_json::{Value, json};

use super::LoanFixture;
use crate::support::TestResponse;

const KEY: &str = "key-1";

async fn post_with_key(fixture: &LoanFixture, method: &str, amount: &str) -> TestResponse {
    fixture
        .client
        .post_with_key("/payments", KEY, fixture.build_request(method, amount))
        .await
}

async fn resolve_key(fixture: &LoanFixture) -> Value {
    fixture
        .client
        .post(&format!("/idempotency-keys/{KEY}/resolve"), json!({}))
        .await
        .expect_success()
}

#[tokio::test]
async fn twenty_simultaneous_repeats_pay_once() {
    let fixture = LoanFixture::start_with_zero_interest_loan("5000").await;
    let responses = join_all((0..20).map(|_| post_with_key(&fixture, "wallet", "974"))).await;
    let mut payments: Vec<_> = responses
        .into_iter()
        .map(TestResponse::expect_success)
        .collect();
    payments.dedup();
    assert_eq!(payments.len(), 1);
    assert_eq!(fixture.get_loan().await["totalPaid"], "974.00");
    fixture.app.assert_reconciled().await;
}

#[tokio::test]
async fn replays_payment_that_emptied_wallet_and_closed_loan() {
    let fixture = LoanFixture::start_with_zero_interest_loan("11690").await;
    let payment = post_with_key(&fixture, "wallet", "11690")
        .await
        .expect_success();
    assert_eq!(
        post_with_key(&fixture, "wallet", "11690")
            .await
            .expect_success(),
        payment
    );
    fixture.app.assert_reconciled().await;
}

#[tokio::test]
async fn replay_returns_instruction() {
    let fixture = LoanFixture::start_with_zero_interest_loan("0").await;
    let payment = post_with_key(&fixture, "seven_eleven", "974")
        .await
        .expect_success();
    fixture
        .app
        .dev
        .fakes
        .gateway
        .set_behavior(GatewayBehavior::Unreachable);
    assert!(payment["instruction"].is_string());
    assert_eq!(
        post_with_key(&fixture, "seven_eleven", "974")
            .await
            .expect_success(),
        payment
    );
}

#[tokio::test]
async fn rejects_key_reused_for_another_request() {
    let fixture = LoanFixture::start_with_zero_interest_loan("5000").await;
    post_with_key(&fixture, "wallet", "974")
        .await
        .expect_success();
    post_with_key(&fixture, "wallet", "975")
        .await
        .assert_error(409, "idempotency_key_reused");
    assert_eq!(fixture.get_loan().await["totalPaid"], "974.00");
    fixture.app.assert_reconciled().await;
}

#[tokio::test]
async fn refusal_leaves_key_unused() {
    let fixture = LoanFixture::start_with_zero_interest_loan("500").await;
    post_with_key(&fixture, "wallet", "974")
        .await
        .assert_error(422, "wallet_insufficient");
    post_with_key(&fixture, "wallet", "500")
        .await
        .expect_success();
    fixture.app.assert_reconciled().await;
}

#[tokio::test]
async fn keys_are_per_user() {
    let mut fixture = LoanFixture::start_with_zero_interest_loan("974").await;
    post_with_key(&fixture, "wallet", "974")
        .await
        .expect_success();
    (fixture.borrower, fixture.client) = fixture.app.create_borrower("974").await;
    fixture.loan_id = fixture
        .app
        .create_zero_interest_loan(&fixture.borrower)
        .await;
    post_with_key(&fixture, "wallet", "974")
        .await
        .expect_success();
    assert_eq!(fixture.get_loan().await["totalPaid"], "974.00");
    fixture.app.assert_reconciled().await;
}

#[tokio::test]
async fn requires_key() {
    let fixture = LoanFixture::start_with_zero_interest_loan("974").await;
    let request = fixture
        .client
        .build_request(Method::POST, "/payments")
        .json(&fixture.build_request("wallet", "974"));
    fixture
        .client
        .send(request)
        .await
        .assert_error(400, "idempotency_key_required");
}

#[tokio::test]
async fn resolve_returns_applied_payment() {
    let fixture = LoanFixture::start_with_zero_interest_loan("974").await;
    let payment = post_with_key(&fixture, "wallet", "974")
        .await
        .expect_success();
    assert_eq!(
        resolve_key(&fixture).await,
        json!({ "isApplied": true, "response": payment })
    );
}

#[tokio::test]
async fn request_arriving_after_resolve_does_not_apply() {
    let fixture = LoanFixture::start_with_zero_interest_loan("974").await;
    assert_eq!(resolve_key(&fixture).await["isApplied"], false);
    post_with_key(&fixture, "wallet", "974")
        .await
        .assert_error(409, "idempotency_key_reused");
    assert_eq!(fixture.get_balance().await, "974.00");
    fixture.app.assert_reconciled().await;
}
