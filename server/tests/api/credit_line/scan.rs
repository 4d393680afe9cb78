use futures_util::future::join_all;
use gaan_dev::borrowers::TEST_PIN;
use gaan_server::domain::{loan::Product, rate::Rate};
use serde_json::json;

use super::{Shopper, build_payload, build_scan_request};

#[tokio::test]
async fn gives_each_bad_code_its_own_error() {
    let shopper = Shopper::start().await;
    let samples = shopper.get_json("/dev/qr-codes").await;
    for (id, expected_code) in [
        ("personal", "qr_personal_code"),
        ("foreign", "qr_unsupported"),
        ("damaged", "qr_invalid"),
    ] {
        let mut items = samples["items"].as_array().unwrap().iter();
        let sample = items.find(|sample| sample["id"] == id).unwrap();
        let request = json!({ "payload": sample["payload"] });
        let response = shopper.client.post("/scan/decode", request).await;
        response.assert_error(422, expected_code);
    }
}

#[tokio::test]
async fn decodes_charge_for_entered_amount() {
    let shopper = Shopper::start().await;
    let payload = build_payload(&[("55", "03"), ("57", "1.5")]);
    let request = json!({ "payload": payload, "amount": "200.00" });
    let scan = shopper.client.post("/scan/decode", request).await;
    let expected = json!({ "fee": "3.00", "tip": "0.00", "total": "203.00" });
    assert_eq!(scan.expect_success()["charge"], expected);
}

#[tokio::test]
async fn adds_fee_to_purchase() {
    let shopper = Shopper::start().await;
    let request = build_scan_request("500", &[("55", "02"), ("56", "15")]);
    shopper
        .client
        .post("/scan/pay", request)
        .await
        .expect_success();
    shopper.assert_balances("4485.00", "5000.00").await;
}

#[tokio::test]
async fn adds_tip_when_code_prompts_for_it() {
    let shopper = Shopper::start().await;
    let mut request = build_scan_request("500", &[("55", "01")]);
    request["tip"] = json!("20");
    shopper
        .client
        .post("/scan/pay", request)
        .await
        .expect_success();
    shopper.assert_balances("4480.00", "5000.00").await;
}

#[tokio::test]
async fn rejects_tip_without_prompt() {
    let shopper = Shopper::start().await;
    let mut request = build_scan_request("500", &[]);
    request["tip"] = json!("20");
    let response = shopper.client.post("/scan/pay", request).await;
    response.assert_error(422, "qr_tip_not_accepted");
}

#[tokio::test]
async fn rejects_amount_that_differs_from_fixed_amount() {
    let shopper = Shopper::start().await;
    let request = build_scan_request("1", &[("54", "500")]);
    let response = shopper.client.post("/scan/pay", request).await;
    response.assert_error(422, "qr_amount_mismatch");
}

#[tokio::test]
async fn counts_fee_toward_purchase_cap() {
    let shopper = Shopper::start().await;
    let request = build_scan_request("50000", &[("55", "02"), ("56", "0.01")]);
    let response = shopper.client.post("/scan/pay", request).await;
    response.assert_error(422, "credit_purchase_too_large");
}

#[tokio::test]
async fn wrong_pin_holds_nothing() {
    let shopper = Shopper::start().await;
    let mut request = build_scan_request("500", &[]);
    request["pin"] = json!("135790");
    let response = shopper.client.post("/scan/pay", request).await;
    assert!(response.status.is_client_error());
    shopper.assert_balances("5000.00", "5000.00").await;
}

#[tokio::test]
async fn pending_purchases_use_limit() {
    let shopper = Shopper::start().await;
    for _ in 0..5 {
        shopper.start_purchase("1000").await;
    }
    let request = build_scan_request("1000", &[]);
    let response = shopper.client.post("/scan/pay", request).await;
    response.assert_error(422, "limit_exceeded");
    assert_eq!(response.body["title"], "Exceeds available limit");
    shopper.assert_balances("0.00", "5000.00").await;
}

#[tokio::test]
async fn simultaneous_repeats_pay_once() {
    let shopper = Shopper::start().await;
    let request = build_scan_request("500", &[]);
    let send_request = |_| {
        shopper
            .client
            .post_with_key("/scan/pay", "key", request.clone())
    };
    for response in join_all((0..4).map(send_request)).await {
        response.expect_success();
    }
    shopper.assert_balances("4500.00", "5000.00").await;
}

#[tokio::test]
async fn rejects_second_scan_of_single_use_code() {
    let shopper = Shopper::start().await;
    let request = build_scan_request("500", &[("01", "12"), ("54", "500")]);
    let first = shopper.client.post("/scan/pay", request.clone()).await;
    first.expect_success();
    let second = shopper.client.post("/scan/pay", request).await;
    second.assert_error(409, "qr_already_paid");
}

#[tokio::test]
async fn simultaneous_loans_and_scans_stay_within_limit() {
    let shopper = Shopper::start().await;
    let mut requests = Vec::new();
    for _ in 0..10 {
        let terms = json!({ "product": "cash", "principal": "2000.00", "termMonths": 6 });
        let quote = shopper.client.post("/quotes", terms).await.expect_success();
        requests.push(("/loans", json!({ "quoteId": quote["id"], "pin": TEST_PIN })));
        requests.push(("/scan/pay", build_scan_request("2000", &[])));
    }
    let responses = requests
        .into_iter()
        .map(|(path, body)| shopper.client.post(path, body));
    let responses = join_all(responses).await;
    let refusals = responses
        .iter()
        .filter(|response| response.body["code"] == "limit_exceeded");
    assert_eq!(refusals.count(), 18);
    shopper.assert_balances("1000.00", "5000.00").await;
}

#[tokio::test]
async fn rejects_scan_while_overdue() {
    let Shopper {
        app,
        borrower,
        client,
    } = Shopper::start().await;
    app.create_loan(&borrower, Product::Installment, 1_000, Rate::ZERO, 1)
        .await;
    app.set_time("2027-02-11 09:00").await;
    let response = client
        .post("/scan/pay", build_scan_request("500", &[]))
        .await;
    response.assert_error(422, "borrowing_overdue");
}

#[tokio::test]
async fn hides_purchase_from_other_borrower() {
    let shopper = Shopper::start().await;
    let purchase_id = shopper.start_purchase("500").await;
    let (_, other) = shopper.app.create_borrower("0").await;
    let response = other
        .get(&format!("/credit-line/purchases/{purchase_id}"))
        .await;
    response.assert_error(404, "not_found");
}
