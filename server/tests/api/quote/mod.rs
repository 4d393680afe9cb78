mod acceptance;
mod pricing;

use gaan_dev::borrowers::{BorrowerOptions, TEST_PIN};
use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::{Client, TestApp, parse_money};

pub fn build_cash_request(principal: &str, term_months: u32) -> Value {
    json!({ "product": "cash", "principal": principal, "termMonths": term_months })
}

/// ₱11,690 over 12 months.
pub fn build_purchase_request(deal_id: Uuid) -> Value {
    json!({ "product": "installment", "principal": "11690.00", "termMonths": 12, "dealId": deal_id })
}

/// Creates a quote, and returns the body of the request that accepts it.
pub async fn prepare_acceptance(client: &Client, request: Value) -> Value {
    let quote = client.post("/quotes", request).await.expect_success();
    json!({ "quoteId": quote["id"], "pin": TEST_PIN })
}

/// Returns the loan's id.
pub async fn accept_new_quote(client: &Client, request: Value) -> Uuid {
    let acceptance = prepare_acceptance(client, request).await;
    let loan = client.post("/loans", acceptance).await.expect_success();
    loan["id"].as_str().unwrap().parse().unwrap()
}

pub async fn get_available_credit(client: &Client) -> Value {
    client.get("/account").await.expect_success()["availableCredit"].take()
}

async fn create_client_with_limit(app: &TestApp, credit_limit: &str) -> Client {
    let options = BorrowerOptions {
        credit_limit: parse_money(credit_limit),
        ..BorrowerOptions::default()
    };
    app.create_borrower_with(options).await.1
}
