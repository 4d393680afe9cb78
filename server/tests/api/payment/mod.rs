mod bad_input;
mod callbacks;
mod collections;
mod expiry;
mod idempotency;
mod payoff;
mod wallet_payments;

use gaan_dev::borrowers::TestBorrower;
use gaan_server::borrower::{BorrowerSummary, load_borrower_summary};
use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::{Client, TestApp, TestResponse, parse_manila_time};

/// A server with one borrower who has one disbursed loan.
pub struct LoanFixture {
    pub app: TestApp,
    pub borrower: TestBorrower,
    pub client: Client,
    pub loan_id: Uuid,
}

impl LoanFixture {
    /// ₱11,690 at 0%: ₱974 is due on the 10th of each month from February.
    pub async fn start_with_zero_interest_loan(wallet_balance: &str) -> Self {
        let app = TestApp::start().await;
        let (borrower, client) = app.create_borrower(wallet_balance).await;
        let loan_id = app.create_zero_interest_loan(&borrower).await;
        Self {
            app,
            borrower,
            client,
            loan_id,
        }
    }

    /// ₱20,000 at 6.9%: ₱3,046 is due on the 10th of each month from February.
    pub async fn start_with_cash_loan(wallet_balance: &str) -> Self {
        let app = TestApp::start().await;
        let (borrower, client) = app.create_borrower(wallet_balance).await;
        let loan_id = app.create_cash_loan(&borrower).await;
        Self {
            app,
            borrower,
            client,
            loan_id,
        }
    }

    pub fn build_request(&self, method: &str, amount: &str) -> Value {
        json!({ "loanId": self.loan_id, "method": method, "amount": amount })
    }

    pub async fn post_payment(&self, method: &str, amount: &str) -> TestResponse {
        self.client
            .post("/payments", self.build_request(method, amount))
            .await
    }

    pub async fn create_payment(&self, method: &str, amount: &str) -> Value {
        self.post_payment(method, amount).await.expect_success()
    }

    pub async fn start_cash_in(&self, amount: &str) -> Value {
        let request = json!({ "method": "gcash", "amount": amount });
        self.client
            .post("/wallet/cashin", request)
            .await
            .expect_success()
    }

    pub async fn load_summary(&self) -> BorrowerSummary {
        let state = &self.app.state;
        load_borrower_summary(&state.pool, self.borrower.user_id, state.today())
            .await
            .unwrap()
    }

    pub async fn get_json(&self, path: &str) -> Value {
        self.client.get(path).await.expect_success()
    }

    pub async fn get_loan(&self) -> Value {
        self.get_json(&format!("/loans/{}", self.loan_id)).await
    }

    pub async fn get_balance(&self) -> Value {
        self.get_json("/wallet").await["balance"].take()
    }

    pub async fn reload_payment(&self, payment: &Value) -> Value {
        self.get_json(&build_payment_path(payment)).await
    }

    /// Those about `payment`, oldest first.
    pub async fn list_notification_kinds(&self, payment: &Value) -> Vec<String> {
        sqlx::query_scalar("SELECT kind FROM notifications WHERE reference_id = $1 ORDER BY id")
            .bind(parse_payment_id(payment))
            .fetch_all(&self.app.state.pool)
            .await
            .unwrap()
    }

    /// Sends a signed callback. `event` holds the other fields of `POST /dev/gateway/events`.
    pub async fn send_event(&self, payment: &Value, mut event: Value) {
        event["paymentId"] = payment["id"].clone();
        self.app
            .anonymous
            .post("/dev/gateway/events", event)
            .await
            .expect_success();
    }

    pub async fn send_success(&self, payment: &Value) {
        self.send_event(payment, json!({ "status": "succeeded" }))
            .await;
    }

    pub async fn send_success_paid_at(&self, payment: &Value, manila_time: &str) {
        self.send_event(
            payment,
            json!({ "status": "succeeded", "paidAt": parse_manila_time(manila_time) }),
        )
        .await;
    }
}

fn parse_payment_id(payment: &Value) -> Uuid {
    payment["id"].as_str().unwrap().parse().unwrap()
}

fn build_payment_path(payment: &Value) -> String {
    format!("/payments/{}", parse_payment_id(payment))
}
