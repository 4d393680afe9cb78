mod requests;
mod sales;

use gaan_dev::{
    borrowers::TEST_PIN,
    staff::{StaffOptions, TestStaff, create_staff},
};
use gaan_server::auth::Role;
use serde_json::{Value, json};

use crate::support::{Client, TestApp, TestResponse};

/// The sample store's deals for a ₱11,690 item, in the order that a scan lists them.
const ZERO_INTEREST_OFFER_INDEX: usize = 0;
const DOWN_PAYMENT_OFFER_INDEX: usize = 1;

/// A cashier of the sample 0% store, and a borrower with ₱20,000 in the wallet.
struct Counter {
    app: TestApp,
    staff: TestStaff,
    cashier: Client,
    borrower: Client,
}

impl Counter {
    async fn start() -> Self {
        let (app, _) = TestApp::start_with_sample_stores().await;
        let options = StaffOptions::new(Role::Cashier);
        let staff = create_staff(&app.dev, options).await.unwrap();
        Self {
            cashier: app.create_client(&staff.token),
            borrower: app.create_borrower("20000").await.1,
            staff,
            app,
        }
    }

    async fn create_other_store_cashier(&self) -> Client {
        let query = sqlx::query_scalar("SELECT id FROM stores WHERE id <> $1 LIMIT 1");
        let store_id = query
            .bind(self.staff.store_id)
            .fetch_one(&self.app.state.pool);
        let options = StaffOptions {
            store_id: Some(store_id.await.unwrap()),
            ..StaffOptions::new(Role::Cashier)
        };
        let staff = create_staff(&self.app.dev, options).await.unwrap();
        self.app.create_client(&staff.token)
    }

    async fn create_sale(&self) -> Value {
        let request = json!({ "itemName": "Refrigerator", "price": "11,690" });
        let response = self.cashier.post("/checkout/sales", request).await;
        response.expect_success()
    }

    async fn create_quote(&self, sale: &Value, offer_index: usize) -> Value {
        let scan = scan_sale(&self.borrower, sale).await.expect_success();
        let terms = json!({
            "product": "installment",
            "principal": scan["price"],
            "termMonths": 12,
            "dealId": scan["offers"][offer_index]["dealId"],
            "storeRequestCode": scan["code"],
        });
        self.borrower.post("/quotes", terms).await.expect_success()
    }

    async fn accept_quote(&self, quote: &Value) -> TestResponse {
        let request = json!({ "quoteId": quote["id"], "pin": TEST_PIN });
        self.borrower.post("/loans", request).await
    }

    /// Returns the sale and its loan.
    async fn create_accepted_sale(&self, offer_index: usize) -> (Value, Value) {
        let sale = self.create_sale().await;
        let quote = self.create_quote(&sale, offer_index).await;
        let loan = self.accept_quote(&quote).await.expect_success();
        (self.reload_sale(&sale).await, loan)
    }

    async fn reload_sale(&self, sale: &Value) -> Value {
        self.cashier
            .get(&build_sale_path(sale))
            .await
            .expect_success()
    }

    async fn post_action(&self, sale: &Value, action: &str) -> TestResponse {
        let path = format!("{}/{action}", build_sale_path(sale));
        self.cashier.post(&path, Value::Null).await
    }

    async fn get_account(&self) -> Value {
        self.borrower.get("/account").await.expect_success()
    }
}

fn build_sale_path(sale: &Value) -> String {
    format!("/checkout/sales/{}", sale["id"].as_str().unwrap())
}

async fn scan_sale(borrower: &Client, sale: &Value) -> TestResponse {
    let request = json!({ "code": sale["request"]["qrPayload"] });
    borrower.post("/store-requests/scans", request).await
}
