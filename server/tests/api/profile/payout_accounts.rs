use gaan_dev::borrowers::TEST_PIN;
use gaan_server::payout_account::load_payout_destination;
use reqwest::Method;
use serde_json::json;
use uuid::Uuid;

use crate::support::{Client, TestApp, TestResponse};

async fn add_bank_account(client: &Client, number: &str, pin: &str) -> TestResponse {
    let account = json!({ "institution": "security_bank", "accountNumber": number });
    client
        .post(
            "/payout-accounts",
            json!({ "account": account, "pin": pin }),
        )
        .await
}

async fn remove_account(client: &Client, account_id: Uuid) -> TestResponse {
    let path = format!("/payout-accounts/{account_id}");
    client
        .send(client.build_request(Method::DELETE, &path))
        .await
}

#[tokio::test]
async fn added_account_is_masked() {
    let app = TestApp::start().await;
    let (_, client) = app.create_borrower("0").await;
    let account = add_bank_account(&client, "0012-3456-7890", TEST_PIN)
        .await
        .expect_success();
    assert_eq!(account["accountNumberMasked"], "•••• 7890");
}

#[tokio::test]
async fn adding_account_needs_pin() {
    let app = TestApp::start().await;
    let (_, client) = app.create_borrower("0").await;
    add_bank_account(&client, "1234567890", "000000")
        .await
        .assert_error(422, "pin_incorrect");
}

#[tokio::test]
async fn rejects_short_bank_number() {
    let app = TestApp::start().await;
    let (_, client) = app.create_borrower("0").await;
    add_bank_account(&client, "12345", TEST_PIN)
        .await
        .assert_error(422, "bank_number_invalid");
}

#[tokio::test]
async fn rejects_same_account_in_another_spelling() {
    let app = TestApp::start().await;
    let (_, client) = app.create_borrower("0").await;
    add_bank_account(&client, "1234567890", TEST_PIN)
        .await
        .expect_success();
    add_bank_account(&client, "1234 5678 90", TEST_PIN)
        .await
        .assert_error(409, "payout_account_duplicate");
}

#[tokio::test]
async fn rejects_sixth_account() {
    let app = TestApp::start().await;
    let (_, client) = app.create_borrower("0").await;
    for index in 0..4 {
        add_bank_account(&client, &format!("123456789{index}"), TEST_PIN)
            .await
            .expect_success();
    }
    add_bank_account(&client, "1234567899", TEST_PIN)
        .await
        .assert_error(422, "payout_accounts_full");
}

#[tokio::test]
async fn last_account_cannot_be_removed() {
    let app = TestApp::start().await;
    let (borrower, client) = app.create_borrower("0").await;
    remove_account(&client, borrower.payout_account_id)
        .await
        .assert_error(422, "payout_account_last");
}

#[tokio::test]
async fn another_borrowers_account_is_not_found() {
    let app = TestApp::start().await;
    let (owner, _) = app.create_borrower("0").await;
    let (_, client) = app.create_borrower("0").await;
    remove_account(&client, owner.payout_account_id)
        .await
        .assert_error(404, "not_found");
}

#[tokio::test]
async fn removed_account_still_receives_accepted_payout() {
    let app = TestApp::start().await;
    let (borrower, client) = app.create_borrower("0").await;
    add_bank_account(&client, "1234567890", TEST_PIN)
        .await
        .expect_success();
    remove_account(&client, borrower.payout_account_id)
        .await
        .expect_success();
    let destination = load_payout_destination(
        &app.state.pool,
        &app.state.secrets,
        borrower.payout_account_id,
    );
    assert_eq!(destination.await.unwrap().account_number, borrower.phone);
}
