//! A database that an earlier release wrote, after today's migrations.

use gaan_server::database::{MIGRATOR, connect_pool};
use serde_json::{Value, json};
use sqlx::{Postgres, migrate::MigrateDatabase};

use crate::support::{Client, TestApp, TestDatabase};

const LAST_RELEASED_MIGRATION: i64 = 31;
const STORED_DATA: &str = include_str!("0.1.0.sql");
/// What the same release answered to `GET /profile/export`.
const EXPORTED_RECORDS: &str = include_str!("0.1.0.json");

async fn start_upgraded_app() -> (TestApp, Client) {
    let database = TestDatabase::generate();
    Postgres::create_database(&database.url).await.unwrap();
    let pool = connect_pool(database.url.parse().unwrap(), 1)
        .await
        .unwrap();
    MIGRATOR
        .run_to(LAST_RELEASED_MIGRATION, &pool)
        .await
        .unwrap();
    sqlx::raw_sql(STORED_DATA).execute(&pool).await.unwrap();

    let app = TestApp::start_on_database(database).await;
    app.set_time("2027-01-11 09:00").await;
    let client = app.sign_in("+639179744435").await;
    (app, client)
}

#[tokio::test]
async fn upgrade_keeps_every_exported_record() {
    let (_app, client) = start_upgraded_app().await;
    let export = client.get("/profile/export").await.expect_success();
    let expected: Value = serde_json::from_str(EXPORTED_RECORDS).unwrap();
    assert_eq!(export["records"], expected);
}

#[tokio::test]
async fn loan_from_before_upgrade_accepts_payment() {
    let (app, client) = start_upgraded_app().await;
    let account = client.get("/account").await.expect_success();
    let body =
        json!({ "loanId": account["nextPayment"]["loanId"], "method": "wallet", "amount": "500" });
    let payment = client.post("/payments", body).await.expect_success();
    assert_eq!(payment["status"], "succeeded");
    app.assert_reconciled().await;
}
