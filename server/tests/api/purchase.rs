use chrono::TimeDelta;
use gaan_server::{
    borrower::BorrowerTransaction, domain::purchase_code::PurchaseCode, http::ApiResult,
    purchase::return_purchase,
};
use serde_json::{Value, json};
use uuid::Uuid;

use crate::{
    quote::{accept_new_quote, build_purchase_request, get_available_credit},
    support::{Client, TestApp},
};

/// An accepted ₱11,690 purchase at 0%, by a borrower with ₱2,000 in the wallet.
pub struct PurchaseFixture {
    pub app: TestApp,
    pub client: Client,
    pub loan_id: Uuid,
    user_id: Uuid,
}

impl PurchaseFixture {
    pub async fn start() -> Self {
        let (app, deal_id) = TestApp::start_with_sample_stores().await;
        let (borrower, client) = app.create_borrower("2000").await;
        let loan_id = accept_new_quote(&client, build_purchase_request(deal_id)).await;
        Self {
            app,
            client,
            loan_id,
            user_id: borrower.user_id,
        }
    }

    /// Returns the error code, or null on success.
    pub async fn hand_over(&self) -> Value {
        let path = format!("/dev/loans/{}/handover", self.loan_id);
        self.app.anonymous.post(&path, json!({})).await.body["code"].take()
    }

    /// Returns the error code, or null on success.
    async fn cancel_as(&self, client: &Client) -> Value {
        let response = client
            .post(&format!("/loans/{}/cancel", self.loan_id), json!({}))
            .await;
        if response.status.is_success() {
            Value::Null
        } else {
            response.body["code"].clone()
        }
    }

    async fn record_return(&self) -> ApiResult<()> {
        let mut transaction = BorrowerTransaction::begin(&self.app.state, self.user_id).await?;
        return_purchase(&mut transaction, self.loan_id).await?;
        transaction.commit().await
    }

    async fn get(&self, suffix: &str) -> Value {
        self.client
            .get(&format!("/loans/{}{suffix}", self.loan_id))
            .await
            .expect_success()
    }
}

#[tokio::test]
async fn code_and_qr_identify_the_same_purchase() {
    let purchase = PurchaseFixture::start().await.get("/purchase").await;
    let [typed, scanned] = ["code", "qrPayload"]
        .map(|field| PurchaseCode::parse(purchase[field].as_str().unwrap()).unwrap());
    assert_eq!(typed, scanned);
}

#[tokio::test]
async fn handover_opens_repayment() {
    let fixture = PurchaseFixture::start().await;
    assert_eq!(fixture.get("").await["nextDueDate"], Value::Null);
    fixture.hand_over().await;
    assert_eq!(fixture.get("").await["nextDueDate"], "2027-02-10");
    assert_eq!(fixture.get("/purchase").await["status"], "handed_over");
    fixture.app.assert_reconciled().await;
}

#[tokio::test]
async fn cancellation_frees_the_limit() {
    let fixture = PurchaseFixture::start().await;
    assert_eq!(fixture.cancel_as(&fixture.client).await, Value::Null);
    assert_eq!(fixture.get("").await["status"], "cancelled");
    assert_eq!(get_available_credit(&fixture.client).await, "45000.00");
    fixture.app.assert_reconciled().await;
}

#[tokio::test]
async fn simultaneous_handover_and_cancellation_apply_only_one() {
    let fixture = PurchaseFixture::start().await;
    let (handover, cancellation) =
        tokio::join!(fixture.hand_over(), fixture.cancel_as(&fixture.client));
    assert_ne!(handover.is_null(), cancellation.is_null());
    fixture.app.assert_reconciled().await;
}

#[tokio::test]
async fn rejects_cancellation_after_handover() {
    let fixture = PurchaseFixture::start().await;
    fixture.hand_over().await;
    assert_eq!(
        fixture.cancel_as(&fixture.client).await,
        "purchase_handed_over"
    );
}

#[tokio::test]
async fn rejects_cancellation_by_another_borrower() {
    let fixture = PurchaseFixture::start().await;
    let (_, other_client) = fixture.app.create_borrower("0").await;
    assert_eq!(fixture.cancel_as(&other_client).await, "not_found");
}

#[tokio::test]
async fn cancels_itself_after_seven_days() {
    let fixture = PurchaseFixture::start().await;
    fixture.app.advance_time(TimeDelta::days(7)).await;
    fixture.app.run_jobs().await;
    assert_eq!(
        fixture.get("/purchase").await["cancellationReason"],
        "expired"
    );
    assert_eq!(get_available_credit(&fixture.client).await, "45000.00");
    fixture.app.assert_reconciled().await;
}

#[tokio::test]
async fn rejects_late_handover_before_the_expiry_job_runs() {
    let fixture = PurchaseFixture::start().await;
    fixture.app.advance_time(TimeDelta::days(7)).await;
    assert_eq!(fixture.hand_over().await, "purchase_expired");
}

#[tokio::test]
async fn expiry_leaves_a_handed_over_purchase_active() {
    let fixture = PurchaseFixture::start().await;
    fixture.hand_over().await;
    fixture.app.advance_time(TimeDelta::days(8)).await;
    fixture.app.run_jobs().await;
    assert_eq!(fixture.get("").await["status"], "active");
}

#[tokio::test]
async fn return_refunds_payments_less_cashback() {
    let fixture = PurchaseFixture::start().await;
    fixture.hand_over().await;
    let payment = json!({ "loanId": fixture.loan_id, "method": "wallet", "amount": "974.00" });
    fixture
        .client
        .post("/payments", payment)
        .await
        .expect_success();
    fixture.record_return().await.unwrap();
    assert_eq!(fixture.get("/purchase").await["walletRefund"], "964.26");
    fixture.app.assert_reconciled().await;
}

#[tokio::test]
async fn rejects_return_after_thirty_days() {
    let fixture = PurchaseFixture::start().await;
    fixture.hand_over().await;
    fixture.app.set_time("2027-02-10 00:00").await;
    assert_eq!(
        fixture.record_return().await.unwrap_err().code.code,
        "purchase_return_closed"
    );
}
