use gaan_server::{
    borrower::BorrowerTransaction,
    gateway::{SIGNATURE_HEADER, TIMESTAMP_HEADER},
    loan::{load_locked_loan, save_loan},
};
use reqwest::Method;
use serde_json::json;

use super::{LoanFixture, build_payment_path};

async fn assert_no_payment(fixture: &LoanFixture) {
    assert_eq!(fixture.get_json("/payments").await["items"], json!([]));
    assert_eq!(fixture.get_loan().await["totalPaid"], "0.00");
    fixture.app.assert_reconciled().await;
}

#[tokio::test]
async fn rejects_invalid_amounts_beside_field() {
    let fixture = LoanFixture::start_with_zero_interest_loan("1000").await;
    let cases = [
        ("wallet", "0", "field_invalid"),
        ("wallet", "-974", "field_invalid"),
        ("wallet", "974.001", "field_invalid"),
        ("wallet", "abc", "field_invalid"),
        ("wallet", "1000.01", "wallet_insufficient"),
        ("seven_eleven", "49.99", "payment_below_minimum"),
        ("cebuana_lhuillier", "30000.01", "payment_above_maximum"),
        ("gcash", "500000.01", "payment_above_maximum"),
    ];
    for (method, amount, expected_code) in cases {
        let response = fixture.post_payment(method, amount).await;
        response.assert_error(422, expected_code);
        assert_eq!(
            response.body["fieldErrors"][0]["field"], "amount",
            "{amount}"
        );
    }
    assert_no_payment(&fixture).await;
}

#[tokio::test]
async fn accepts_amounts_at_channel_limits() {
    let fixture = LoanFixture::start_with_zero_interest_loan("0").await;
    for amount in ["50", "₱50,000.00"] {
        assert_eq!(
            fixture.create_payment("seven_eleven", amount).await["status"],
            "pending"
        );
    }
}

#[tokio::test]
async fn rejects_unknown_method() {
    let fixture = LoanFixture::start_with_zero_interest_loan("1000").await;
    fixture
        .post_payment("cheque", "974")
        .await
        .assert_error(422, "field_invalid");
    assert_no_payment(&fixture).await;
}

#[tokio::test]
async fn rejects_payment_to_another_borrowers_loan() {
    let fixture = LoanFixture::start_with_zero_interest_loan("0").await;
    let (_, other_client) = fixture.app.create_borrower("1000").await;
    for method in ["wallet", "gcash"] {
        other_client
            .post("/payments", fixture.build_request(method, "974"))
            .await
            .assert_error(404, "not_found");
    }
    assert_no_payment(&fixture).await;
}

#[tokio::test]
async fn hides_another_borrowers_payments() {
    let fixture = LoanFixture::start_with_zero_interest_loan("0").await;
    let payment_path = build_payment_path(&fixture.create_payment("gcash", "974").await);
    let (_, other_client) = fixture.app.create_borrower("0").await;
    for response in [
        other_client.get(&payment_path).await,
        other_client
            .post(&format!("{payment_path}/refresh"), json!({}))
            .await,
        other_client
            .get(&format!("/payments?loanId={}", fixture.loan_id))
            .await,
        other_client
            .get(&format!(
                "/loans/{}/payment-preview?amount=1",
                fixture.loan_id
            ))
            .await,
    ] {
        response.assert_error(404, "not_found");
    }
}

#[tokio::test]
async fn rejects_payment_to_closed_loan() {
    let fixture = LoanFixture::start_with_zero_interest_loan("11690").await;
    fixture.create_payment("wallet", "11690").await;
    fixture
        .post_payment("gcash", "1")
        .await
        .assert_error(422, "loan_ended");
}

#[tokio::test]
async fn rejects_payment_before_handover() {
    let fixture = LoanFixture::start_with_zero_interest_loan("974").await;
    let mut transaction = BorrowerTransaction::begin(&fixture.app.state, fixture.borrower.user_id)
        .await
        .unwrap();
    let stored = load_locked_loan(&mut transaction, fixture.loan_id)
        .await
        .unwrap();
    let mut loan = stored.clone();
    loan.disbursed_at = None;
    save_loan(&mut transaction, &stored, &loan).await.unwrap();
    transaction.commit().await.unwrap();

    fixture
        .post_payment("wallet", "974")
        .await
        .assert_error(422, "loan_not_disbursed");
    assert_no_payment(&fixture).await;
}

#[tokio::test]
async fn rejects_callback_with_bad_signature() {
    let fixture = LoanFixture::start_with_zero_interest_loan("0").await;
    let payment = fixture.create_payment("gcash", "974").await;
    let event = json!({
        "eventId": "1", "kind": "collection", "providerRef": "ref-1", "reference": payment["id"],
        "status": "succeeded", "amount": "974.00", "paidAt": fixture.app.state.now(),
    });
    let client = &fixture.app.anonymous;
    let request = client
        .build_request(Method::POST, "/gateway/callbacks")
        .header(TIMESTAMP_HEADER, "1")
        .header(SIGNATURE_HEADER, "00".repeat(32));
    client
        .send(request.json(&event))
        .await
        .assert_error(401, "signature_invalid");
    assert_eq!(fixture.reload_payment(&payment).await["status"], "pending");
    fixture.app.assert_reconciled().await;
}
