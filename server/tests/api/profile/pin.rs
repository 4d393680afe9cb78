use chrono::TimeDelta;
use gaan_dev::borrowers::TestBorrower;
use serde_json::json;

use crate::support::{Client, TestApp, TestResponse};

const NEW_PIN: &str = "975310";

async fn check_pin(client: &Client, pin: &str) -> TestResponse {
    client
        .post("/profile/pin/check", json!({ "pin": pin }))
        .await
}

async fn request_reset_code(app: &TestApp, client: &Client) -> String {
    client
        .post("/profile/pin/reset-code", json!({}))
        .await
        .expect_success();
    app.read_latest_code()
}

async fn submit_reset(client: &Client, code: &str, id_number: &str) -> TestResponse {
    let request = json!({ "code": code, "idNumber": id_number, "newPin": NEW_PIN });
    client.post("/profile/pin/reset", request).await
}

async fn reset_pin(app: &TestApp, borrower: &TestBorrower, client: &Client) {
    let code = request_reset_code(app, client).await;
    submit_reset(client, &code, &borrower.id_number)
        .await
        .expect_success();
}

#[tokio::test]
async fn change_replaces_pin() {
    let app = TestApp::start().await;
    let (borrower, client) = app.create_borrower("0").await;
    client
        .post(
            "/profile/pin",
            json!({ "pin": borrower.pin, "newPin": NEW_PIN }),
        )
        .await
        .expect_success();
    check_pin(&client, NEW_PIN).await.expect_success();
}

#[tokio::test]
async fn change_needs_current_pin() {
    let app = TestApp::start().await;
    let (_, client) = app.create_borrower("0").await;
    let response = client
        .post(
            "/profile/pin",
            json!({ "pin": "000000", "newPin": NEW_PIN }),
        )
        .await;
    response.assert_error(422, "pin_incorrect");
}

#[tokio::test]
async fn reset_replaces_locked_pin() {
    let app = TestApp::start().await;
    let (borrower, client) = app.create_borrower("0").await;
    for _ in 0..5 {
        check_pin(&client, "000000").await;
    }
    reset_pin(&app, &borrower, &client).await;
    check_pin(&client, NEW_PIN).await.expect_success();
}

#[tokio::test]
async fn reset_signs_out_other_devices() {
    let app = TestApp::start().await;
    let (borrower, client) = app.create_borrower("0").await;
    let other_device = app.sign_in(&borrower.phone).await;
    reset_pin(&app, &borrower, &client).await;
    other_device
        .get("/me")
        .await
        .assert_error(401, "unauthenticated");
}

#[tokio::test]
async fn reset_holds_borrowing_for_a_day() {
    let app = TestApp::start().await;
    let (borrower, client) = app.create_borrower("0").await;
    reset_pin(&app, &borrower, &client).await;
    assert_eq!(
        client.get("/account").await.body["borrowingBlock"]["code"],
        "security_hold"
    );
    app.advance_time(TimeDelta::hours(24)).await;
    assert!(client.get("/account").await.expect_success()["borrowingBlock"].is_null());
}

#[tokio::test]
async fn sign_in_code_does_not_reset_pin() {
    let app = TestApp::start().await;
    let (borrower, client) = app.create_borrower("0").await;
    app.anonymous
        .post("/auth/code", json!({ "phone": borrower.phone }))
        .await
        .expect_success();
    let response = submit_reset(&client, &app.read_latest_code(), &borrower.id_number).await;
    response.assert_error(422, "code_incorrect");
}

#[tokio::test]
async fn mistyped_id_number_keeps_code_usable() {
    let app = TestApp::start().await;
    let (borrower, client) = app.create_borrower("0").await;
    let code = request_reset_code(&app, &client).await;
    submit_reset(&client, &code, "1")
        .await
        .assert_error(422, "id_number_incorrect");
    let (start, end) = borrower.id_number.split_at(4);
    submit_reset(&client, &code, &format!("{start}- {end}"))
        .await
        .expect_success();
}

#[tokio::test]
async fn limits_id_number_guesses() {
    let app = TestApp::start().await;
    let (borrower, client) = app.create_borrower("0").await;
    let code = request_reset_code(&app, &client).await;
    for _ in 0..5 {
        submit_reset(&client, &code, "1").await;
    }
    submit_reset(&client, &code, &borrower.id_number)
        .await
        .assert_error(429, "id_guess_limited");
}
