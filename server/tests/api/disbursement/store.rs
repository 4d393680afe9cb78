use super::{list_gateway_transactions, report_outcome, run_jobs_for_hours};
use crate::{
    purchase::PurchaseFixture,
    support::{TestApp, parse_money},
};

async fn start_after_handover() -> TestApp {
    let fixture = PurchaseFixture::start().await;
    fixture.hand_over().await;
    fixture.app
}

#[tokio::test]
async fn sends_nothing_before_the_handover() {
    let app = PurchaseFixture::start().await.app;
    app.run_jobs().await;
    assert!(list_gateway_transactions(&app).is_empty());
}

#[tokio::test]
async fn retries_a_failure_once_with_a_new_reference() {
    let app = start_after_handover().await;
    report_outcome(&app, "failed").await;
    run_jobs_for_hours(&app, 3).await;
    let amounts: Vec<_> = list_gateway_transactions(&app)
        .iter()
        .map(|sent| sent.amount)
        .collect();
    assert_eq!(amounts, [parse_money("11690"); 2]);
    app.assert_reconciled().await;
}

#[tokio::test]
async fn late_success_stops_the_retry() {
    let app = start_after_handover().await;
    report_outcome(&app, "failed").await;
    report_outcome(&app, "succeeded").await;
    run_jobs_for_hours(&app, 3).await;
    assert_eq!(list_gateway_transactions(&app).len(), 1);
    app.assert_reconciled().await;
}
