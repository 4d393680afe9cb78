use chrono::TimeDelta;
use gaan_dev::fakes::GatewayBehavior;
use serde_json::json;

use super::LoanFixture;

async fn run_jobs_after_hours(fixture: &LoanFixture, hour_count: i64) {
    fixture.app.advance_time(TimeDelta::hours(hour_count)).await;
    fixture.app.run_jobs().await;
}

#[tokio::test]
async fn expires_after_24_hours_and_notifies_once() {
    let fixture = LoanFixture::start_with_zero_interest_loan("0").await;
    let payment = fixture.create_payment("gcash", "974").await;
    run_jobs_after_hours(&fixture, 23).await;
    assert_eq!(fixture.reload_payment(&payment).await["status"], "pending");
    run_jobs_after_hours(&fixture, 1).await;
    assert_eq!(
        fixture.reload_payment(&payment).await["failureReason"],
        "expired"
    );
    assert_eq!(
        fixture.list_notification_kinds(&payment).await,
        ["payment_expired"]
    );
}

#[tokio::test]
async fn looks_up_payment_before_expiring_it() {
    let fixture = LoanFixture::start_with_zero_interest_loan("0").await;
    let payment = fixture.create_payment("gcash", "974").await;
    fixture
        .send_event(
            &payment,
            json!({ "status": "succeeded", "skipCallback": true }),
        )
        .await;
    run_jobs_after_hours(&fixture, 24).await;
    assert_eq!(
        fixture.list_notification_kinds(&payment).await,
        ["payment_received"]
    );
    fixture.app.assert_reconciled().await;
}

#[tokio::test]
async fn retries_lookup_after_expiry_while_gateway_is_unreachable() {
    let fixture = LoanFixture::start_with_zero_interest_loan("0").await;
    let gateway = &fixture.app.dev.fakes.gateway;
    let payment = fixture.create_payment("gcash", "974").await;
    fixture
        .send_event(
            &payment,
            json!({ "status": "succeeded", "skipCallback": true }),
        )
        .await;
    gateway.set_behavior(GatewayBehavior::Unreachable);
    run_jobs_after_hours(&fixture, 24).await;
    gateway.set_behavior(GatewayBehavior::Accept);
    run_jobs_after_hours(&fixture, 1).await;
    assert_eq!(
        fixture.list_notification_kinds(&payment).await,
        ["payment_expired", "payment_received"]
    );
    fixture.app.assert_reconciled().await;
}

#[tokio::test]
async fn success_after_expiry_and_second_payment_goes_to_wallet() {
    let fixture = LoanFixture::start_with_zero_interest_loan("11690").await;
    fixture.create_payment("wallet", "10714").await;
    let payment = fixture.create_payment("seven_eleven", "976").await;
    run_jobs_after_hours(&fixture, 24).await;
    fixture.create_payment("wallet", "976").await;
    let closed_loan = fixture.get_loan().await;

    fixture
        .send_success_paid_at(&payment, "2027-01-10 18:00")
        .await;

    let loan = fixture.get_loan().await;
    assert_eq!(
        (&loan["status"], &loan["endedAt"]),
        (&json!("closed"), &closed_loan["endedAt"])
    );
    // ₱976 and the whole loan's cashback of ₱116.90.
    assert_eq!(fixture.get_balance().await, "1092.90");
    fixture.app.assert_reconciled().await;
}
