mod cash_loan;
mod store;
mod withdrawal;

use chrono::TimeDelta;
use gaan_server::providers::GatewayTransaction;
use serde_json::json;
use uuid::Uuid;

use crate::support::TestApp;

/// Oldest first.
fn list_gateway_transactions(app: &TestApp) -> Vec<GatewayTransaction> {
    let records = app.dev.fakes.gateway.list_records(|_| true);
    records
        .into_iter()
        .map(|record| record.transaction)
        .collect()
}

/// Runs the due jobs, then sends a callback for the gateway's first transaction.
async fn report_outcome(app: &TestApp, status: &str) {
    app.run_jobs().await;
    send_outcome(app, list_gateway_transactions(app)[0].reference, status).await;
}

async fn send_outcome(app: &TestApp, reference: Uuid, status: &str) {
    let event = json!({ "paymentId": reference, "status": status });
    app.anonymous
        .post("/dev/gateway/events", event)
        .await
        .expect_success();
}

async fn run_jobs_for_hours(app: &TestApp, hour_count: usize) {
    for _ in 0..hour_count {
        app.run_jobs().await;
        app.advance_time(TimeDelta::hours(1)).await;
    }
    app.run_jobs().await;
}
