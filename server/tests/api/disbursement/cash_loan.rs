use futures_util::future::join_all;
use gaan_dev::{fakes::GatewayBehavior, settlement::send_callback};
use gaan_server::providers::{GatewayTransaction, TransactionStatus};
use serde_json::Value;
use uuid::Uuid;

use super::{list_gateway_transactions, report_outcome, run_jobs_for_hours};
use crate::{
    quote::{accept_new_quote, build_cash_request, get_available_credit},
    support::{Client, TestApp, parse_money},
};

/// An accepted ₱20,000 cash loan whose job has not run.
struct CashLoanFixture {
    app: TestApp,
    client: Client,
    loan_id: Uuid,
}

impl CashLoanFixture {
    async fn start(behavior: GatewayBehavior) -> Self {
        let app = TestApp::start().await;
        app.dev.fakes.gateway.set_behavior(behavior);
        let (_, client) = app.create_borrower("0").await;
        let loan_id = accept_new_quote(&client, build_cash_request("20000", 12)).await;
        Self {
            app,
            client,
            loan_id,
        }
    }

    async fn get(&self, suffix: &str) -> Value {
        self.client
            .get(&format!("/loans/{}{suffix}", self.loan_id))
            .await
            .expect_success()
    }

    async fn assert_state(
        &self,
        disbursement_status: &str,
        loan_status: &str,
        available_credit: &str,
    ) {
        assert_eq!(
            self.get("/disbursement").await["status"],
            disbursement_status
        );
        assert_eq!(self.get("").await["status"], loan_status);
        assert_eq!(get_available_credit(&self.client).await, available_credit);
        self.app.assert_reconciled().await;
    }
}

#[tokio::test]
async fn sends_net_proceeds_and_opens_repayment() {
    let fixture = CashLoanFixture::start(GatewayBehavior::Accept).await;
    report_outcome(&fixture.app, "succeeded").await;
    assert_eq!(
        list_gateway_transactions(&fixture.app)[0].amount,
        parse_money("17310")
    );
    assert_eq!(fixture.get("").await["nextDueDate"], "2027-02-10");
    fixture.assert_state("sent", "active", "25000.00").await;
}

#[tokio::test]
async fn confirmed_failure_cancels_the_loan() {
    let fixture = CashLoanFixture::start(GatewayBehavior::Accept).await;
    report_outcome(&fixture.app, "failed").await;
    fixture
        .assert_state("failed", "cancelled", "45000.00")
        .await;
}

#[tokio::test]
async fn refusal_cancels_the_loan() {
    let fixture = CashLoanFixture::start(GatewayBehavior::Refuse).await;
    fixture.app.run_jobs().await;
    fixture
        .assert_state("failed", "cancelled", "45000.00")
        .await;
}

#[tokio::test]
async fn failure_that_no_lookup_confirms_keeps_the_hold() {
    let fixture = CashLoanFixture::start(GatewayBehavior::Accept).await;
    fixture.app.run_jobs().await;
    let pending = list_gateway_transactions(&fixture.app).remove(0);
    let failure = GatewayTransaction {
        status: TransactionStatus::Failed,
        ..pending
    };
    send_callback(&fixture.app.dev, failure).await.unwrap();
    fixture.assert_state("sending", "active", "25000.00").await;
}

#[tokio::test]
async fn unknown_outcome_keeps_the_hold_and_is_never_overdue() {
    let fixture = CashLoanFixture::start(GatewayBehavior::Unreachable).await;
    fixture.app.run_jobs().await;
    fixture.app.set_time("2027-02-12 09:00").await;
    fixture.app.run_jobs().await;
    fixture.assert_state("sending", "active", "25000.00").await;
}

#[tokio::test]
async fn sends_once_the_gateway_is_reachable_again() {
    let fixture = CashLoanFixture::start(GatewayBehavior::Unreachable).await;
    run_jobs_for_hours(&fixture.app, 1).await;
    fixture
        .app
        .dev
        .fakes
        .gateway
        .set_behavior(GatewayBehavior::Accept);
    run_jobs_for_hours(&fixture.app, 2).await;
    assert_eq!(list_gateway_transactions(&fixture.app).len(), 1);
}

#[tokio::test]
async fn lookup_recovers_a_lost_response_without_a_second_transfer() {
    let fixture = CashLoanFixture::start(GatewayBehavior::LoseResponse).await;
    let (app, gateway) = (&fixture.app, &fixture.app.dev.fakes.gateway);
    run_jobs_for_hours(app, 2).await;
    let reference = list_gateway_transactions(app)[0].reference;
    gateway.settle_transaction(
        reference,
        TransactionStatus::Succeeded,
        None,
        app.state.now(),
    );
    run_jobs_for_hours(app, 2).await;
    assert_eq!(list_gateway_transactions(app).len(), 1);
    fixture.assert_state("sent", "active", "25000.00").await;
}

#[tokio::test]
async fn failure_never_undoes_a_success() {
    let fixture = CashLoanFixture::start(GatewayBehavior::Accept).await;
    report_outcome(&fixture.app, "succeeded").await;
    report_outcome(&fixture.app, "failed").await;
    fixture.assert_state("sent", "active", "25000.00").await;
}

#[tokio::test]
async fn simultaneous_successes_post_once() {
    let fixture = CashLoanFixture::start(GatewayBehavior::Accept).await;
    fixture.app.run_jobs().await;
    join_all((0..5).map(|_| report_outcome(&fixture.app, "succeeded"))).await;
    let posting_count: i64 =
        sqlx::query_scalar("SELECT count(*) FROM postings WHERE kind = 'disbursement'")
            .fetch_one(&fixture.app.state.pool)
            .await
            .unwrap();
    assert_eq!(posting_count, 1);
}

#[tokio::test]
async fn late_success_reinstates_the_debt_over_the_limit_from_that_day() {
    let fixture = CashLoanFixture::start(GatewayBehavior::Accept).await;
    report_outcome(&fixture.app, "failed").await;
    accept_new_quote(&fixture.client, build_cash_request("45000", 12)).await;
    fixture.app.set_time("2027-01-13 09:00").await;
    report_outcome(&fixture.app, "succeeded").await;
    assert_eq!(fixture.get("").await["nextDueDate"], "2027-02-13");
    fixture.assert_state("sent", "active", "0.00").await;
}

#[tokio::test]
async fn hides_another_borrowers_disbursement() {
    let fixture = CashLoanFixture::start(GatewayBehavior::Accept).await;
    let (_, other_client) = fixture.app.create_borrower("0").await;
    let path = format!("/loans/{}/disbursement", fixture.loan_id);
    other_client.get(&path).await.assert_error(404, "not_found");
}
