use futures_util::future::join_all;
use gaan_dev::settlement::send_callback;
use gaan_server::providers::{GatewayTransaction, TransactionKind, TransactionStatus};
use serde_json::json;
use uuid::Uuid;

use super::{LoanFixture, parse_payment_id};
use crate::support::parse_money;

async fn send_custom_success(fixture: &LoanFixture, reference: Uuid, provider_ref: &str) {
    let update = GatewayTransaction {
        kind: TransactionKind::Collection,
        provider_ref: provider_ref.to_owned(),
        reference,
        status: TransactionStatus::Succeeded,
        amount: parse_money("974"),
        paid_at: Some(fixture.app.state.now()),
    };
    assert_eq!(
        send_callback(&fixture.app.dev, update)
            .await
            .unwrap()
            .status(),
        200
    );
}

#[tokio::test]
async fn twenty_simultaneous_callbacks_credit_once() {
    let fixture = LoanFixture::start_with_zero_interest_loan("0").await;
    let payment = fixture.create_payment("gcash", "974").await;
    join_all((0..20).map(|_| fixture.send_success(&payment))).await;
    assert_eq!(fixture.get_loan().await["totalPaid"], "974.00");
    assert_eq!(fixture.get_balance().await, "9.74");
    assert_eq!(fixture.load_summary().await.standing.on_time_streak, 1);
    assert_eq!(
        fixture.list_notification_kinds(&payment).await,
        ["payment_received"]
    );
    fixture.app.assert_reconciled().await;
}

#[tokio::test]
async fn second_provider_ref_is_credited_once_with_its_own_receipt() {
    let fixture = LoanFixture::start_with_zero_interest_loan("0").await;
    let payment = fixture.create_payment("seven_eleven", "974").await;
    for provider_ref in ["first", "second", "second", "first"] {
        send_custom_success(&fixture, parse_payment_id(&payment), provider_ref).await;
    }
    assert_eq!(fixture.get_loan().await["totalPaid"], "1948.00");
    assert_eq!(
        fixture.get_json("/payments").await["items"][0]["receipt"]["providerRef"],
        "second"
    );
    fixture.app.assert_reconciled().await;
}

#[tokio::test]
async fn failure_marks_payment_declined_and_notifies() {
    let fixture = LoanFixture::start_with_zero_interest_loan("0").await;
    let payment = fixture.create_payment("gcash", "974").await;
    fixture
        .send_event(&payment, json!({ "status": "failed" }))
        .await;
    assert_eq!(
        fixture.reload_payment(&payment).await["failureReason"],
        "declined"
    );
    assert_eq!(
        fixture.list_notification_kinds(&payment).await,
        ["payment_failed"]
    );
}

#[tokio::test]
async fn success_outranks_failure_in_either_order() {
    let fixture = LoanFixture::start_with_zero_interest_loan("0").await;
    for statuses in [
        ["failed", "succeeded"],
        ["succeeded", "failed"],
        ["succeeded", "pending"],
    ] {
        let payment = fixture.create_payment("gcash", "100").await;
        for status in statuses {
            fixture
                .send_event(&payment, json!({ "status": status }))
                .await;
        }
        assert_eq!(
            fixture.reload_payment(&payment).await["status"],
            "succeeded",
            "{statuses:?}"
        );
    }
    assert_eq!(fixture.get_loan().await["totalPaid"], "300.00");
    fixture.app.assert_reconciled().await;
}

#[tokio::test]
async fn credits_short_amount_as_paid() {
    let fixture = LoanFixture::start_with_zero_interest_loan("0").await;
    let payment = fixture.create_payment("lbc", "974").await;
    fixture
        .send_event(
            &payment,
            json!({ "status": "succeeded", "amount": "900.00" }),
        )
        .await;
    assert_eq!(fixture.get_loan().await["amountDue"], "74.00");
    assert_eq!(
        fixture.reload_payment(&payment).await["receipt"]["amountPaid"],
        "900.00"
    );
    fixture.app.assert_reconciled().await;
}

#[tokio::test]
async fn amount_above_loan_goes_to_wallet() {
    let fixture = LoanFixture::start_with_zero_interest_loan("0").await;
    let payment = fixture.create_payment("lbc", "974").await;
    fixture
        .send_event(
            &payment,
            json!({ "status": "succeeded", "amount": "12000.00" }),
        )
        .await;
    assert_eq!(fixture.get_balance().await, "426.90");
    fixture.app.assert_reconciled().await;
}

#[tokio::test]
async fn late_news_of_on_time_payment_lifts_overdue() {
    let fixture = LoanFixture::start_with_zero_interest_loan("0").await;
    fixture.app.set_time("2027-02-10 21:00").await;
    let payment = fixture.create_payment("gcash", "974").await;
    fixture.app.set_time("2027-02-11 09:00").await;
    fixture.app.run_jobs().await;
    assert_eq!(fixture.get_loan().await["status"], "overdue");

    fixture
        .send_success_paid_at(&payment, "2027-02-10 22:00")
        .await;

    assert_eq!(fixture.get_loan().await["status"], "active");
    assert_eq!(fixture.load_summary().await.standing.on_time_streak, 1);
    assert_eq!(fixture.get_balance().await, "9.74");
    fixture.app.assert_reconciled().await;
}

#[tokio::test]
async fn paid_at_in_future_counts_as_now() {
    let fixture = LoanFixture::start_with_zero_interest_loan("0").await;
    let payment = fixture.create_payment("gcash", "974").await;
    fixture
        .send_success_paid_at(&payment, "2027-03-01 09:00")
        .await;
    assert_eq!(fixture.get_balance().await, "9.74");
    fixture.app.assert_reconciled().await;
}

#[tokio::test]
async fn ignores_reference_that_is_not_a_gateway_payment() {
    let fixture = LoanFixture::start_with_zero_interest_loan("1").await;
    let wallet_payment = fixture.create_payment("wallet", "1").await;
    for reference in [Uuid::now_v7(), parse_payment_id(&wallet_payment)] {
        send_custom_success(&fixture, reference, "unknown").await;
    }
    assert_eq!(fixture.get_loan().await["totalPaid"], "1.00");
    fixture.app.assert_reconciled().await;
}
