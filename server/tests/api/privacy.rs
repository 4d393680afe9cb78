use chrono::TimeDelta;
use gaan_dev::{
    applicants::{create_applicant, create_application_request},
    loans::buy_on_installment,
    seed::seed_stores,
    settlement::settle_pending_transactions,
};
use reqwest::Method;
use serde_json::{Value, json};
use sqlx::AssertSqlSafe;
use uuid::Uuid;

use crate::support::{Client, TestApp};

const PHONE: &str = "+639171234567";
const PERSONAL_TEXTS: [&str; 7] = [
    "9171234567",
    "Niña",
    "Liwayway",
    "1994-03-18",
    "nina@mail.example",
    "Private message",
    "Private item",
];

async fn request_deletion(client: &Client) -> Value {
    client
        .post("/profile/deletion", json!({}))
        .await
        .expect_success()
}

async fn advance_days(app: &TestApp, day_count: i64) {
    app.advance_time(TimeDelta::days(day_count)).await;
    app.run_jobs().await;
}

async fn create_applicant_with_chat(app: &TestApp) -> (Uuid, Client) {
    let applicant = create_applicant(&app.dev, PHONE, create_application_request())
        .await
        .unwrap();
    let client = app.create_client(&applicant.token);
    let email = client
        .build_request(Method::PATCH, "/profile")
        .json(&json!({ "email": "nina@mail.example" }));
    client.send(email).await.expect_success();
    client
        .post(
            "/chat/messages",
            json!({ "clientId": Uuid::new_v4(), "body": "Private message" }),
        )
        .await
        .expect_success();
    (applicant.user_id, client)
}

/// A borrower who bought an item, repaid it, and has cashback in the wallet.
async fn create_repaid_borrower(app: &TestApp) -> Client {
    seed_stores(&app.dev).await.unwrap();
    let (user_id, client) = create_applicant_with_chat(app).await;
    let loan_id = buy_on_installment(&app.dev, user_id, "Private item", 11_690, 12)
        .await
        .unwrap();
    client
        .post(
            "/payments",
            json!({ "loanId": loan_id, "method": "gcash", "amount": "11690.00" }),
        )
        .await
        .expect_success();
    settle_pending_transactions(&app.dev, false).await.unwrap();
    client
}

async fn request_deletion_and_return_wallet(app: &TestApp, client: &Client) {
    request_deletion(client).await;
    app.run_jobs().await;
    settle_pending_transactions(&app.dev, false).await.unwrap();
}

/// Searches every table, so that a new one cannot keep personal data unnoticed.
async fn find_personal_texts(app: &TestApp) -> Vec<(String, &'static str)> {
    let pool = &app.state.pool;
    let table_query =
        sqlx::query_scalar("SELECT tablename::text FROM pg_tables WHERE schemaname = 'public'");
    let tables: Vec<String> = table_query.fetch_all(pool).await.unwrap();
    let mut findings = Vec::new();
    for table in tables {
        let query = AssertSqlSafe(format!(
            "SELECT coalesce(json_agg(stored)::text, '') FROM {table} AS stored"
        ));
        let content: String = sqlx::query_scalar(query).fetch_one(pool).await.unwrap();
        let texts = PERSONAL_TEXTS
            .into_iter()
            .filter(|text| content.contains(text));
        findings.extend(texts.map(|text| (table.clone(), text)));
    }
    findings
}

#[tokio::test]
async fn request_with_open_loan_waits_for_closure() {
    let app = TestApp::start().await;
    let (borrower, client) = app.create_borrower("0").await;
    app.create_zero_interest_loan(&borrower).await;
    assert_eq!(request_deletion(&client).await["waitsFor"], "open_loans");
}

#[tokio::test]
async fn request_blocks_new_loans() {
    let app = TestApp::start().await;
    let (_, client) = app.create_borrower("0").await;
    request_deletion(&client).await;
    let quote = json!({ "product": "cash", "principal": "3000.00", "termMonths": 6 });
    client
        .post("/quotes", quote)
        .await
        .assert_error(422, "deletion_requested");
}

#[tokio::test]
async fn account_remains_until_its_erasure_date() {
    let app = TestApp::start().await;
    let (_, client) = app.create_borrower("0").await;
    request_deletion(&client).await;
    advance_days(&app, 29).await;
    assert_eq!(
        client.get("/profile/deletion").await.expect_success()["erasureDate"],
        "2027-02-09"
    );
}

#[tokio::test]
async fn withdrawn_request_erases_nothing() {
    let app = TestApp::start().await;
    let (_, client) = app.create_borrower("0").await;
    request_deletion(&client).await;
    client
        .send(client.build_request(Method::DELETE, "/profile/deletion"))
        .await
        .expect_success();
    advance_days(&app, 31).await;
    assert_eq!(
        client.get("/me").await.expect_success()["displayName"],
        "Maria"
    );
}

#[tokio::test]
async fn erasure_deletes_stored_photos() {
    let app = TestApp::start().await;
    let (_, client) = create_applicant_with_chat(&app).await;
    assert_eq!(app.dev.fakes.storage.list_keys().await.unwrap().len(), 2);
    request_deletion(&client).await;
    advance_days(&app, 30).await;
    assert_eq!(app.dev.fakes.storage.list_keys().await.unwrap(), [""; 0]);
}

#[tokio::test]
async fn erasure_ends_sessions() {
    let app = TestApp::start().await;
    let (_, client) = app.create_borrower("0").await;
    request_deletion(&client).await;
    advance_days(&app, 30).await;
    client.get("/me").await.assert_error(401, "unauthenticated");
}

#[tokio::test]
async fn wallet_balance_is_returned_before_retention_starts() {
    let app = TestApp::start().await;
    let client = create_repaid_borrower(&app).await;
    request_deletion_and_return_wallet(&app, &client).await;
    assert_eq!(
        client.get("/wallet").await.expect_success()["balance"],
        "0.00"
    );
    assert_eq!(
        client.get("/profile/deletion").await.expect_success()["erasureDate"],
        "2032-01-10"
    );
}

#[tokio::test]
async fn erasure_leaves_ledger_balanced_and_anonymous() {
    let app = TestApp::start().await;
    let client = create_repaid_borrower(&app).await;
    request_deletion_and_return_wallet(&app, &client).await;
    assert!(find_personal_texts(&app).await.len() >= PERSONAL_TEXTS.len());
    app.set_time("2032-01-10 09:00").await;
    app.run_jobs().await;
    assert_eq!(find_personal_texts(&app).await, []);
    app.assert_reconciled().await;
}

#[tokio::test]
async fn erasure_removes_the_name_from_the_search_index() {
    let app = TestApp::start().await;
    let client = create_repaid_borrower(&app).await;
    request_deletion_and_return_wallet(&app, &client).await;
    app.set_time("2032-01-10 09:00").await;
    app.run_jobs().await;

    let terms: Vec<String> = sqlx::query_scalar("SELECT term FROM name_terms")
        .fetch_all(&app.state.pool)
        .await
        .unwrap();
    assert_eq!(terms, [""; 0]);
}

#[tokio::test]
async fn export_holds_every_personal_text() {
    let app = TestApp::start().await;
    let export = create_repaid_borrower(&app)
        .await
        .get("/profile/export")
        .await
        .expect_success()
        .to_string();
    for text in PERSONAL_TEXTS {
        assert!(export.contains(text), "{text}");
    }
}
