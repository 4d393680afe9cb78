use chrono::NaiveDate;
use gaan_dev::{borrowers::BorrowerOptions, loans::find_zero_interest_deal_id, seed::seed_stores};
use gaan_server::{
    domain::rate::Rate,
    store::{DealInput, save_deal},
};
use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::{Client, TestApp, parse_money};

impl TestApp {
    /// Returns the app and the id of the 0% deal.
    pub async fn start_with_sample_stores() -> (Self, Uuid) {
        let app = Self::start().await;
        seed_stores(&app.dev).await.unwrap();
        let deal_id = find_zero_interest_deal_id(&app.dev).await.unwrap();
        (app, deal_id)
    }
}

async fn start_browsing() -> (TestApp, Client) {
    let (app, _) = TestApp::start_with_sample_stores().await;
    let (_, client) = app.create_borrower("0").await;
    (app, client)
}

async fn list_field(client: &Client, path: &str, field: &str) -> Vec<Value> {
    let page = client.get(path).await.expect_success();
    page["items"]
        .as_array()
        .unwrap()
        .iter()
        .map(|item| item[field].clone())
        .collect()
}

async fn list_ids_by_page(client: &Client, path: &str) -> Vec<Value> {
    let mut ids = Vec::new();
    let mut query = "limit=5".to_owned();
    loop {
        let page = client
            .get(&format!("{path}?{query}"))
            .await
            .expect_success();
        ids.extend(
            page["items"]
                .as_array()
                .unwrap()
                .iter()
                .map(|item| item["id"].clone()),
        );
        match page["nextCursor"].as_str() {
            Some(cursor) => query = format!("limit=5&cursor={cursor}"),
            None => return ids,
        }
    }
}

async fn try_save_deal(
    app: &TestApp,
    rate_basis_points: u32,
    terms: Vec<i32>,
) -> sqlx::Result<Uuid> {
    let store_id = sqlx::query_scalar("SELECT id FROM stores LIMIT 1")
        .fetch_one(&app.state.pool)
        .await?;
    let deal = DealInput {
        monthly_rate: Rate::from_basis_points(rate_basis_points),
        down_payment_rate: Rate::ZERO,
        terms,
        min_amount: parse_money("1000"),
        max_amount: parse_money("2000"),
        valid_until: NaiveDate::from_ymd_opt(2030, 1, 1).unwrap(),
    };
    save_deal(&app.state.pool, store_id, &deal).await
}

#[tokio::test]
async fn search_ignores_case_accents_punctuation_and_word_order() {
    let (_app, client) = start_browsing().await;
    for search in ["ninos", "NIÑO’S kitchen", " home  nino "] {
        let names = list_field(&client, &format!("/stores?search={search}"), "name").await;
        assert_eq!(names, ["Niño's Kitchen & Home"], "{search}");
    }
}

#[tokio::test]
async fn search_finds_stores_by_what_they_sell() {
    let (_app, client) = start_browsing().await;
    assert_eq!(
        list_field(&client, "/stores?search=aircon", "name").await,
        ["Amihan Cooling"]
    );
}

#[tokio::test]
async fn search_has_no_wildcards() {
    let (_app, client) = start_browsing().await;
    assert!(
        list_field(&client, "/stores?search=s_nag", "name")
            .await
            .is_empty()
    );
}

#[tokio::test]
async fn filters_stores_by_category() {
    let (_app, client) = start_browsing().await;
    let names = list_field(&client, "/stores?category=furniture", "name").await;
    assert_eq!(names, ["Himbing Beds", "Narra Living"]);
}

#[tokio::test]
async fn pages_hold_every_item_once() {
    let (_app, client) = start_browsing().await;
    for path in ["/stores", "/deals"] {
        assert_eq!(
            list_ids_by_page(&client, path).await,
            list_field(&client, path, "id").await
        );
    }
}

#[tokio::test]
async fn first_deal_is_the_zero_interest_deal() {
    let (app, deal_id) = TestApp::start_with_sample_stores().await;
    let (_, client) = app.create_borrower("0").await;
    assert_eq!(list_field(&client, "/deals", "id").await[0], json!(deal_id));
}

#[tokio::test]
async fn rates_follow_the_borrowers_tier() {
    let (app, _) = TestApp::start_with_sample_stores().await;
    let options = BorrowerOptions {
        tier: 2,
        ..BorrowerOptions::default()
    };
    let (_, client) = app.create_borrower_with(options).await;
    let store_id = &list_field(&client, "/stores?search=narra", "id").await[0];
    let store = client
        .get(&format!("/stores/{}", store_id.as_str().unwrap()))
        .await
        .expect_success();
    let offers = client.get("/offers").await.expect_success();
    assert_eq!(store["lowestMonthlyRate"], "0.0179");
    assert_eq!(store["deals"][0]["monthlyRate"], "0.0179");
    assert_eq!(offers["cashMonthlyRate"], "0.0621");
}

#[tokio::test]
async fn hides_ended_deals() {
    let (app, client) = start_browsing().await;
    sqlx::query("UPDATE deals SET valid_until = '2027-01-09'")
        .execute(&app.state.pool)
        .await
        .unwrap();
    assert!(list_field(&client, "/deals", "id").await.is_empty());
}

#[tokio::test]
async fn database_refuses_rate_or_term_outside_policy() {
    let (app, _) = TestApp::start_with_sample_stores().await;
    try_save_deal(&app, 690, vec![1, 24]).await.unwrap();
    for (rate, terms) in [
        (691, vec![12]),
        (100, vec![12, 25]),
        (100, vec![0]),
        (100, vec![]),
    ] {
        let error = try_save_deal(&app, rate, terms).await.unwrap_err();
        assert!(error.as_database_error().unwrap().is_check_violation());
    }
}
