use chrono::TimeDelta;
use futures_util::future::join_all;
use gaan_dev::fakes::GatewayBehavior;
use serde_json::json;
use uuid::Uuid;

use super::Shopper;

impl Shopper {
    /// Starts a ₱500 purchase and makes the first attempt to send it.
    async fn send_purchase(&self, behavior: GatewayBehavior) -> String {
        self.app.dev.fakes.gateway.set_behavior(behavior);
        let purchase_id = self.start_purchase("500").await;
        self.app.run_jobs().await;
        purchase_id
    }

    async fn restore_gateway_after(&self, duration: TimeDelta) {
        self.app
            .dev
            .fakes
            .gateway
            .set_behavior(GatewayBehavior::Accept);
        self.app.advance_time(duration).await;
        self.app.run_jobs().await;
    }

    async fn assert_status(&self, purchase_id: &str, expected: &str) {
        assert_eq!(self.get_purchase(purchase_id).await["status"], expected);
    }
}

#[tokio::test]
async fn repeated_successes_post_once() {
    let shopper = Shopper::start().await;
    let purchase_id = shopper.send_purchase(GatewayBehavior::Accept).await;
    join_all((0..20).map(|_| shopper.send_event(&purchase_id, "succeeded"))).await;
    shopper.assert_status(&purchase_id, "posted").await;
    shopper.assert_balances("4500.00", "5000.00").await;
}

#[tokio::test]
async fn refusal_frees_limit() {
    let shopper = Shopper::start().await;
    let purchase_id = shopper.send_purchase(GatewayBehavior::Refuse).await;
    shopper.assert_status(&purchase_id, "reversed").await;
    shopper.assert_balances("5000.00", "5000.00").await;
}

#[tokio::test]
async fn timeout_keeps_hold() {
    let shopper = Shopper::start().await;
    let purchase_id = shopper.send_purchase(GatewayBehavior::Unreachable).await;
    shopper.app.advance_time(TimeDelta::hours(1)).await;
    shopper.app.run_jobs().await;
    shopper.assert_status(&purchase_id, "pending").await;
    shopper.assert_balances("4500.00", "5000.00").await;
}

#[tokio::test]
async fn sends_again_after_short_outage() {
    let shopper = Shopper::start().await;
    let purchase_id = shopper.send_purchase(GatewayBehavior::Unreachable).await;
    shopper.restore_gateway_after(TimeDelta::minutes(1)).await;
    let gateway = &shopper.app.dev.fakes.gateway;
    assert!(gateway.find_record(purchase_id.parse().unwrap()).is_some());
}

#[tokio::test]
async fn reverses_when_lookup_finds_nothing_after_long_outage() {
    let shopper = Shopper::start().await;
    let purchase_id = shopper.send_purchase(GatewayBehavior::Unreachable).await;
    shopper.restore_gateway_after(TimeDelta::hours(1)).await;
    shopper.assert_status(&purchase_id, "reversed").await;
    shopper.assert_balances("5000.00", "5000.00").await;
}

#[tokio::test]
async fn lookup_posts_purchase_whose_response_and_callback_were_lost() {
    let shopper = Shopper::start().await;
    let purchase_id = shopper.send_purchase(GatewayBehavior::LoseResponse).await;
    let event = json!({ "paymentId": purchase_id, "status": "succeeded", "skipCallback": true });
    let response = shopper.client.post("/dev/gateway/events", event).await;
    response.expect_success();
    shopper.restore_gateway_after(TimeDelta::hours(1)).await;
    shopper.assert_status(&purchase_id, "posted").await;
    shopper.assert_balances("4500.00", "5000.00").await;
}

#[tokio::test]
async fn late_success_reinstates_debt_over_limit() {
    let shopper = Shopper::start().await;
    let purchase_id = shopper.start_purchase("500").await;
    shopper.send_event(&purchase_id, "failed").await;
    shopper.post_purchase("5000").await;
    shopper.send_event(&purchase_id, "succeeded").await;
    assert_eq!(
        shopper.get_bill(&purchase_id).await["totalUnpaid"],
        "5500.00"
    );
    shopper.assert_balances("0.00", "5000.00").await;
}

#[tokio::test]
async fn failure_does_not_undo_success() {
    let shopper = Shopper::start().await;
    let purchase_id = shopper.post_purchase("500").await;
    shopper.send_event(&purchase_id, "failed").await;
    shopper.assert_status(&purchase_id, "posted").await;
    shopper.assert_balances("4500.00", "5000.00").await;
}

#[tokio::test]
async fn ignores_update_for_unknown_purchase() {
    let shopper = Shopper::start().await;
    shopper
        .send_refund(&Uuid::new_v4().to_string(), "500", "a")
        .await;
    shopper.assert_balances("5000.00", "5000.00").await;
}

#[tokio::test]
async fn reconcile_finds_hold_without_pending_purchase() {
    let shopper = Shopper::start().await;
    shopper.start_purchase("500").await;
    let pool = &shopper.app.state.pool;
    let update = sqlx::query("UPDATE credit_purchases SET status = 'reversed'");
    update.execute(pool).await.unwrap();
    let differences = gaan_server::ledger::reconcile_ledger(pool).await.unwrap();
    assert_eq!(differences[0].balance_name, "credit_hold");
}

#[tokio::test]
async fn ledger_records_the_amount_that_the_gateway_sent() {
    let shopper = Shopper::start().await;
    let purchase_id = shopper.start_purchase("500").await;
    let event =
        serde_json::json!({ "paymentId": purchase_id, "status": "succeeded", "amount": "510.00" });
    shopper
        .app
        .anonymous
        .post("/dev/gateway/events", event)
        .await
        .expect_success();

    let sent: String =
        sqlx::query_scalar("SELECT amount::text FROM postings WHERE credit_account = 'gateway'")
            .fetch_one(&shopper.app.state.pool)
            .await
            .unwrap();
    assert_eq!(sent, "510.00");
    shopper.assert_balances("4500.00", "5000.00").await;
}
