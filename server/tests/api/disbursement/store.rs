use chrono::DateTime;
use gaan_server::{ledger::list_store_debts, providers::TransactionStatus};

use super::{list_gateway_transactions, report_outcome, run_jobs_for_hours, send_outcome};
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

#[tokio::test]
async fn late_success_without_a_callback_stops_the_retry() {
    let app = start_after_handover().await;
    report_outcome(&app, "failed").await;
    let reference = list_gateway_transactions(&app)[0].reference;
    let gateway = &app.dev.fakes.gateway;
    gateway.settle_transaction(
        reference,
        TransactionStatus::Succeeded,
        None,
        app.state.now(),
    );

    run_jobs_for_hours(&app, 3).await;

    assert_eq!(list_gateway_transactions(&app).len(), 1);
    app.assert_reconciled().await;
}

#[tokio::test]
async fn success_after_the_retry_was_sent_is_a_store_debt() {
    let app = start_after_handover().await;
    report_outcome(&app, "failed").await;
    run_jobs_for_hours(&app, 1).await;
    for transaction in list_gateway_transactions(&app) {
        send_outcome(&app, transaction.reference, "succeeded").await;
    }

    let debts = list_store_debts(&app.state.pool, DateTime::UNIX_EPOCH)
        .await
        .unwrap();

    let amounts: Vec<_> = debts.iter().map(|debt| debt.amount).collect();
    assert_eq!(amounts, [parse_money("11690")]);
}

#[tokio::test]
async fn single_payout_is_no_store_debt() {
    let app = start_after_handover().await;
    report_outcome(&app, "succeeded").await;

    let debts = list_store_debts(&app.state.pool, DateTime::UNIX_EPOCH)
        .await
        .unwrap();

    assert!(debts.is_empty());
}
