mod bills;
mod refunds;
mod scan;
mod settlement;

use gaan_dev::borrowers::{BorrowerOptions, TEST_PIN, TestBorrower};
use gaan_server::domain::qr::build_merchant_payload;
use serde_json::{Value, json};

use crate::support::{Client, TestApp, parse_money};

fn build_payload(extra_fields: &[(&str, &str)]) -> String {
    build_merchant_payload("Aling Nena Grocery", "Pasig", extra_fields)
}

fn build_scan_request(amount: &str, extra_fields: &[(&str, &str)]) -> Value {
    json!({ "payload": build_payload(extra_fields), "amount": amount, "pin": TEST_PIN })
}

/// A borrower with a ₱5,000 limit and ₱5,000 in the wallet, on a server of their own.
struct Shopper {
    app: TestApp,
    borrower: TestBorrower,
    client: Client,
}

impl Shopper {
    async fn start() -> Self {
        let app = TestApp::start().await;
        let options = BorrowerOptions {
            credit_limit: parse_money("5000"),
            wallet_balance: parse_money("5000"),
            ..BorrowerOptions::default()
        };
        let (borrower, client) = app.create_borrower_with(options).await;
        Self {
            app,
            borrower,
            client,
        }
    }

    /// Returns the pending purchase's id.
    async fn start_purchase(&self, amount: &str) -> String {
        let response = self
            .client
            .post("/scan/pay", build_scan_request(amount, &[]));
        let purchase = response.await.expect_success();
        purchase["id"].as_str().unwrap().to_owned()
    }

    async fn post_purchase(&self, amount: &str) -> String {
        let purchase_id = self.start_purchase(amount).await;
        self.send_event(&purchase_id, "succeeded").await;
        purchase_id
    }

    async fn send_event(&self, purchase_id: &str, status: &str) {
        let event = json!({ "paymentId": purchase_id, "status": status });
        let response = self.app.anonymous.post("/dev/gateway/events", event);
        response.await.expect_success();
    }

    async fn send_refund(&self, purchase_id: &str, amount: &str, provider_ref: &str) {
        let refund =
            json!({ "purchaseId": purchase_id, "amount": amount, "providerRef": provider_ref });
        let response = self.app.anonymous.post("/dev/gateway/refunds", refund);
        response.await.expect_success();
    }

    async fn pay_bill(&self, purchase_id: &str, amount: &str) {
        let loan_id = &self.get_purchase(purchase_id).await["loanId"];
        let payment = json!({ "loanId": loan_id, "method": "wallet", "amount": amount });
        self.client
            .post("/payments", payment)
            .await
            .expect_success();
    }

    async fn get_json(&self, path: &str) -> Value {
        self.client.get(path).await.expect_success()
    }

    async fn get_purchase(&self, purchase_id: &str) -> Value {
        self.get_json(&format!("/credit-line/purchases/{purchase_id}"))
            .await
    }

    async fn get_bill(&self, purchase_id: &str) -> Value {
        let purchase = self.get_purchase(purchase_id).await;
        self.get_json(&format!("/loans/{}", purchase["loanId"].as_str().unwrap()))
            .await
    }

    /// Also reconciles the ledger.
    async fn assert_balances(
        &self,
        expected_available_credit: &str,
        expected_wallet_balance: &str,
    ) {
        let account = self.get_json("/account").await;
        assert_eq!(
            [&account["availableCredit"], &account["walletBalance"]],
            [expected_available_credit, expected_wallet_balance]
        );
        self.app.assert_reconciled().await;
    }
}
