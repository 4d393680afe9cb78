//! A borrower and a store's cashier, with one of each resource, created through the API.

use std::collections::HashMap;

use gaan_dev::{
    borrowers::{BorrowerOptions, TestBorrower},
    seed::seed_stores,
    settlement::settle_pending_transactions,
    staff::{StaffOptions, TestStaff, create_staff},
};
use gaan_server::{
    auth::{Role, create_session},
    domain::{money::Money, qr::build_merchant_payload},
};
use image::ImageFormat;
use reqwest::Method;
use serde_json::{Value, json};
use uuid::Uuid;

use super::{
    identifiers::Resource,
    request::{attach_photo, encode_image},
};
use crate::support::{Client, TestApp};

pub const ITEM_PRICE: &str = "6000.00";
const FULL_NAMES: [&str; 2] = ["Luningning Abad", "Bayani Zamora"];

pub struct Owner {
    pub borrower: TestBorrower,
    pub full_name: String,
    cashier: TestStaff,
    agent: TestStaff,
    ids: HashMap<Resource, String>,
}

impl Owner {
    /// Their cashiers work at different stores.
    pub async fn create_many<const COUNT: usize>(app: &TestApp) -> [Self; COUNT] {
        seed_stores(&app.dev).await.unwrap();
        let query = sqlx::query_as(
            "SELECT id, store_id FROM deals WHERE monthly_rate = 0 AND down_payment_rate = 0 ORDER BY id",
        );
        let deals: Vec<(Uuid, Uuid)> = query.fetch_all(&app.state.pool).await.unwrap();
        let mut owners = Vec::new();
        for (full_name, deal) in FULL_NAMES.into_iter().zip(deals).take(COUNT) {
            owners.push(Self::create(app, full_name, deal).await);
        }
        owners
            .try_into()
            .ok()
            .expect("COUNT is at most the length of FULL_NAMES")
    }

    pub fn get_id(&self, resource: Resource) -> &str {
        &self.ids[&resource]
    }

    pub fn list_private_values(&self) -> impl Iterator<Item = &String> {
        let private_ids = self
            .ids
            .iter()
            .filter(|(resource, _)| !matches!(resource, Resource::Store | Resource::Deal));
        private_ids.map(|(_, id)| id).chain([
            &self.full_name,
            &self.borrower.phone,
            &self.borrower.id_number,
        ])
    }

    pub fn create_client(&self, app: &TestApp, role: &str) -> Client {
        app.create_client(match role {
            "borrower" => &self.borrower.token,
            "cashier" => &self.cashier.token,
            "agent" => &self.agent.token,
            _ => panic!("role {role} is unknown"),
        })
    }

    /// Undoes a sign-out, lockout, hold or freeze, which would stop later requests early.
    pub async fn restore_access(&mut self, app: &TestApp) {
        sqlx::raw_sql(
            "DELETE FROM rate_limits;
             UPDATE users SET pin_failure_count = 0, pin_locked_until = NULL, security_hold_until = NULL, deletion_requested_at = NULL;
             UPDATE credit_accounts SET status = 'active'",
        )
        .execute(&app.state.pool)
        .await
        .unwrap();
        self.borrower.token = create_session(&app.state, self.borrower.user_id)
            .await
            .unwrap();
    }

    async fn create(app: &TestApp, full_name: &str, (deal_id, store_id): (Uuid, Uuid)) -> Self {
        let options = BorrowerOptions {
            credit_limit: Money::from_pesos(150_000),
            wallet_balance: Money::from_pesos(100_000),
            full_name: full_name.to_owned(),
            ..BorrowerOptions::default()
        };
        let (borrower, _) = app.create_borrower_with(options).await;
        let cashier_options = StaffOptions {
            store_id: Some(store_id),
            ..StaffOptions::new(Role::Cashier)
        };
        let ids = [
            (Resource::User, borrower.user_id),
            (Resource::PayoutAccount, borrower.payout_account_id),
            (Resource::Store, store_id),
            (Resource::Deal, deal_id),
        ];
        let mut owner = Self {
            borrower,
            full_name: full_name.to_owned(),
            cashier: create_staff(&app.dev, cashier_options).await.unwrap(),
            agent: create_staff(&app.dev, StaffOptions::new(Role::Agent))
                .await
                .unwrap(),
            ids: ids
                .into_iter()
                .map(|(resource, id)| (resource, id.to_string()))
                .collect(),
        };
        owner.create_store_resources(app).await;
        owner.create_money_resources(app).await;
        owner.create_chat_resources(app).await;
        owner
    }

    async fn create_store_resources(&mut self, app: &TestApp) {
        let (client, cashier) = (
            self.create_client(app, "borrower"),
            self.create_client(app, "cashier"),
        );
        let request = json!({ "product": "installment", "dealId": self.get_id(Resource::Deal), "principal": ITEM_PRICE, "termMonths": 12 });
        let loan = self.accept_new_quote(&client, request).await;
        self.record_id(Resource::PurchaseLoan, &loan["id"]);
        let purchase = client
            .get(&format!(
                "/loans/{}/purchase",
                self.get_id(Resource::PurchaseLoan)
            ))
            .await
            .expect_success();
        self.record_id(Resource::PurchaseCode, &purchase["code"]);
        let redemption = cashier
            .post("/checkout/redemptions", json!({ "code": purchase["code"] }))
            .await
            .expect_success();
        self.record_id(Resource::Sale, &redemption["sale"]["id"]);

        let sale = cashier
            .post(
                "/checkout/sales",
                json!({ "itemName": "Electric fan", "price": ITEM_PRICE }),
            )
            .await
            .expect_success();
        let code = &sale["request"]["code"];
        client
            .post("/store-requests/scans", json!({ "code": code }))
            .await
            .expect_success();
        self.record_id(Resource::StoreRequestCode, code);
    }

    async fn create_money_resources(&mut self, app: &TestApp) {
        let (client, pin) = (self.create_client(app, "borrower"), self.borrower.pin);
        let cash_request = json!({ "product": "cash", "principal": "60000.00", "termMonths": 6 });
        let loan = self.accept_new_quote(&client, cash_request).await;
        self.record_id(Resource::CashLoan, &loan["id"]);
        app.run_jobs().await;
        settle_pending_transactions(&app.dev, false).await.unwrap();

        let payload = build_merchant_payload("Sample Grocery", "Pasig", &[]);
        let requests = [
            (
                Resource::Quote,
                "/quotes",
                json!({ "product": "cash", "principal": "2000.00", "termMonths": 6 }),
            ),
            (
                Resource::CreditPurchase,
                "/scan/pay",
                json!({ "payload": payload, "amount": "500.00", "pin": pin }),
            ),
            (
                Resource::Withdrawal,
                "/wallet/withdrawals",
                json!({ "amount": "500.00", "pin": pin }),
            ),
            (
                Resource::Payment,
                "/payments",
                json!({ "loanId": loan["id"], "method": "gcash", "amount": "500.00" }),
            ),
        ];
        for (resource, path, body) in requests {
            self.record_id(
                resource,
                &client.post(path, body).await.expect_success()["id"],
            );
        }
        let notifications = client.get("/notifications").await.expect_success();
        self.record_id(Resource::Notification, &notifications["items"][0]["id"]);
    }

    async fn create_chat_resources(&mut self, app: &TestApp) {
        let client = self.create_client(app, "borrower");
        let upload = attach_photo(
            client.build_request(Method::POST, "/chat/photos"),
            encode_image(ImageFormat::Png),
        );
        let photo = client.send(upload).await.expect_success();
        self.record_id(Resource::ChatPhoto, &photo["photoId"]);
        let message = json!({ "clientId": Uuid::new_v4(), "body": self.full_name, "photoId": photo["photoId"] });
        client
            .post("/chat/messages", message)
            .await
            .expect_success();
    }

    async fn accept_new_quote(&self, client: &Client, request: Value) -> Value {
        let quote = client.post("/quotes", request).await.expect_success();
        client
            .post(
                "/loans",
                json!({ "quoteId": quote["id"], "pin": self.borrower.pin }),
            )
            .await
            .expect_success()
    }

    fn record_id(&mut self, resource: Resource, id: &Value) {
        self.ids.insert(resource, id.as_str().unwrap().to_owned());
    }
}
