use chrono::TimeDelta;
use gaan_dev::fakes::GatewayBehavior;
use gaan_server::domain::qr::parse_qr_payload;
use serde_json::{Value, json};

use super::{LoanFixture, build_payment_path};
use crate::support::TestResponse;

async fn refresh_payment(fixture: &LoanFixture, payment: &Value) -> TestResponse {
    fixture
        .client
        .post(
            &format!("{}/refresh", build_payment_path(payment)),
            json!({}),
        )
        .await
}

#[tokio::test]
async fn lists_27_methods_with_last_used_first() {
    let fixture = LoanFixture::start_with_zero_interest_loan("0").await;
    fixture.create_payment("seven_eleven", "974").await;
    let methods = fixture.get_json("/payment-methods").await;
    let expected = json!({
        "id": "seven_eleven", "name": "7-Eleven", "group": "counter", "postingTime": "minutes",
        "minAmount": "50.00", "maxAmount": "50000.00",
    });
    assert_eq!(methods["items"][0], expected);
    assert_eq!(methods["items"].as_array().unwrap().len(), 27);
}

#[tokio::test]
async fn every_method_pays_loan() {
    let fixture = LoanFixture::start_with_zero_interest_loan("100").await;
    for method in fixture.get_json("/payment-methods").await["items"]
        .as_array()
        .unwrap()
    {
        let payment = fixture
            .create_payment(method["id"].as_str().unwrap(), "100")
            .await;
        if method["group"] != "wallet" {
            assert!(payment["instruction"].is_string(), "{payment}");
            fixture.send_success(&payment).await;
        }
    }
    assert_eq!(fixture.get_loan().await["totalPaid"], "2700.00");
    fixture.app.assert_reconciled().await;
}

#[tokio::test]
async fn qr_instruction_is_qr_ph_payload_with_amount() {
    let fixture = LoanFixture::start_with_zero_interest_loan("0").await;
    let payment = fixture.create_payment("qr_ph", "974").await;
    let code = parse_qr_payload(payment["instruction"].as_str().unwrap()).unwrap();
    assert_eq!(code.amount.unwrap().to_string(), "974.00");
}

#[tokio::test]
async fn pending_payment_frees_no_limit() {
    let fixture = LoanFixture::start_with_zero_interest_loan("0").await;
    assert_eq!(
        fixture.create_payment("gcash", "974").await["status"],
        "pending"
    );
    assert_eq!(
        fixture.load_summary().await.used_credit.to_string(),
        "11690.00"
    );
    fixture.app.assert_reconciled().await;
}

#[tokio::test]
async fn lists_only_pending_payments() {
    let fixture = LoanFixture::start_with_zero_interest_loan("1").await;
    let pending = fixture.create_payment("gcash", "974").await;
    fixture.create_payment("wallet", "1").await;
    assert_eq!(
        fixture.get_json("/payments?isPending=true").await["items"],
        json!([pending])
    );
}

#[tokio::test]
async fn gateway_refusal_fails_payment() {
    let fixture = LoanFixture::start_with_zero_interest_loan("0").await;
    fixture
        .app
        .dev
        .fakes
        .gateway
        .set_behavior(GatewayBehavior::Refuse);
    assert_eq!(
        fixture.create_payment("gcash", "974").await["failureReason"],
        "declined"
    );
}

#[tokio::test]
async fn job_fetches_instruction_after_gateway_timeout() {
    let fixture = LoanFixture::start_with_zero_interest_loan("0").await;
    let gateway = &fixture.app.dev.fakes.gateway;
    gateway.set_behavior(GatewayBehavior::LoseResponse);
    let payment = fixture.create_payment("gcash", "974").await;
    assert!(payment["instruction"].is_null());

    gateway.set_behavior(GatewayBehavior::Accept);
    fixture.app.advance_time(TimeDelta::seconds(10)).await;
    fixture.app.run_jobs().await;

    assert!(fixture.reload_payment(&payment).await["instruction"].is_string());
}

#[tokio::test]
async fn refresh_credits_payment_whose_callback_was_lost() {
    let fixture = LoanFixture::start_with_zero_interest_loan("0").await;
    let payment = fixture.create_payment("seven_eleven", "974").await;
    fixture
        .send_event(
            &payment,
            json!({ "status": "succeeded", "skipCallback": true }),
        )
        .await;
    assert_eq!(
        refresh_payment(&fixture, &payment).await.expect_success()["status"],
        "succeeded"
    );
    fixture.app.assert_reconciled().await;
}

#[tokio::test]
async fn refresh_reports_unreachable_gateway() {
    let fixture = LoanFixture::start_with_zero_interest_loan("0").await;
    let payment = fixture.create_payment("gcash", "974").await;
    fixture
        .app
        .dev
        .fakes
        .gateway
        .set_behavior(GatewayBehavior::Unreachable);
    refresh_payment(&fixture, &payment)
        .await
        .assert_error(424, "payment_check_failed");
}

#[tokio::test]
async fn limits_refresh_rate() {
    let fixture = LoanFixture::start_with_zero_interest_loan("0").await;
    let payment = fixture.create_payment("gcash", "974").await;
    for _ in 0..10 {
        refresh_payment(&fixture, &payment).await.expect_success();
    }
    refresh_payment(&fixture, &payment)
        .await
        .assert_error(429, "payment_check_limited");
}
