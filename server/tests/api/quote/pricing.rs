use gaan_dev::settings::{create_secret_settings, create_settings};
use gaan_server::{AppState, quote::create_quote, secrets::Secrets, settings::Settings};
use serde_json::{Value, json};

use super::{
    accept_new_quote, build_cash_request, build_purchase_request, create_client_with_limit,
};
use crate::support::{Client, TestApp};

async fn start_quoting() -> (TestApp, Client) {
    let app = TestApp::start().await;
    let (_, client) = app.create_borrower("0").await;
    (app, client)
}

async fn quote_due_dates(manila_time: &str) -> Vec<Value> {
    let (app, client) = start_quoting().await;
    app.set_time(manila_time).await;
    let quote = client
        .post("/quotes", build_cash_request("20000", 3))
        .await
        .expect_success();
    quote["schedule"]
        .as_array()
        .unwrap()
        .iter()
        .map(|row| row["dueDate"].clone())
        .collect()
}

#[tokio::test]
async fn quotes_the_worked_zero_interest_example() {
    let (app, deal_id) = TestApp::start_with_sample_stores().await;
    let (_, client) = app.create_borrower("0").await;
    let quote = client
        .post("/quotes", build_purchase_request(deal_id))
        .await
        .expect_success();
    let figures = [
        "monthlyInstallment",
        "lastInstallment",
        "totalCost",
        "processingFee",
    ]
    .map(|field| &quote[field]);
    assert_eq!(figures, ["974.00", "976.00", "11690.00", "0.00"]);
}

#[tokio::test]
async fn clamps_due_dates_to_month_end() {
    assert_eq!(
        quote_due_dates("2027-01-31 12:00").await,
        ["2027-02-28", "2027-03-31", "2027-04-30"]
    );
}

#[tokio::test]
async fn counts_due_dates_from_the_manila_date() {
    // 2027-02-28T16:30Z
    assert_eq!(quote_due_dates("2027-03-01 00:30").await[0], "2027-04-01");
}

#[tokio::test]
async fn preview_matches_the_quote_of_every_term() {
    let (_app, client) = start_quoting().await;
    let preview = client
        .post("/quotes/preview", build_cash_request("8,000", 1))
        .await
        .expect_success();
    for term_months in 1..=24 {
        let quote = client
            .post("/quotes", build_cash_request("8000", term_months))
            .await
            .expect_success();
        let index = term_months as usize - 1;
        for (field, value) in preview["terms"][index].as_object().unwrap() {
            assert_eq!(&quote[field], value, "{field} at {term_months} months");
        }
        assert_eq!(
            quote["schedule"][index]["dueDate"],
            preview["dueDates"][index]
        );
    }
}

#[tokio::test]
async fn preview_over_the_limit_has_figures_and_the_reason() {
    let app = TestApp::start().await;
    let client = create_client_with_limit(&app, "2000").await;
    let preview = client
        .post("/quotes/preview", build_cash_request("3000", 1))
        .await
        .expect_success();
    assert_eq!(preview["refusal"]["code"], "limit_exceeded");
    assert_eq!(preview["terms"].as_array().unwrap().len(), 24);
}

#[tokio::test]
async fn rejects_quote_over_the_available_limit() {
    let app = TestApp::start().await;
    let client = create_client_with_limit(&app, "10000").await;
    accept_new_quote(&client, build_cash_request("8000", 6)).await;
    client
        .post("/quotes", build_cash_request("3000", 6))
        .await
        .assert_error(422, "limit_exceeded");
}

#[tokio::test]
async fn rejects_quote_while_overdue() {
    let app = TestApp::start().await;
    let (borrower, client) = app.create_borrower("0").await;
    app.create_cash_loan(&borrower).await;
    app.set_time("2027-02-11 00:01").await;
    client
        .post("/quotes", build_cash_request("3000", 6))
        .await
        .assert_error(422, "borrowing_overdue");
}

#[tokio::test]
async fn rejects_each_invalid_field_with_its_cause() {
    let (app, deal_id) = TestApp::start_with_sample_stores().await;
    let (_, client) = app.create_borrower("0").await;
    let (cash, purchase) = (
        build_cash_request("20000", 12),
        build_purchase_request(deal_id),
    );
    for (request, field, value, status, code) in [
        (
            &cash,
            "expectedMonthlyRate",
            json!("0.0691"),
            422,
            "rate_too_high",
        ),
        (
            &cash,
            "expectedMonthlyRate",
            json!("0.0621"),
            409,
            "rate_changed",
        ),
        (&cash, "termMonths", json!(25), 422, "term_unavailable"),
        (&cash, "termMonths", json!(0), 422, "term_unavailable"),
        (
            &cash,
            "principal",
            json!("999.99"),
            422,
            "amount_below_minimum",
        ),
        (&cash, "principal", json!("-5000"), 422, "field_invalid"),
        (&cash, "dealId", json!(deal_id), 422, "field_invalid"),
        (&purchase, "dealId", Value::Null, 422, "field_required"),
        (&purchase, "termMonths", json!(7), 422, "term_unavailable"),
        (
            &purchase,
            "principal",
            json!("2999.99"),
            422,
            "amount_outside_deal",
        ),
        (
            &purchase,
            "itemName",
            json!("a".repeat(81)),
            422,
            "field_invalid",
        ),
    ] {
        let mut request = request.clone();
        request[field] = value;
        client
            .post("/quotes", request)
            .await
            .assert_error(status, code);
    }
}

#[tokio::test]
async fn rejects_ended_deal() {
    let (app, deal_id) = TestApp::start_with_sample_stores().await;
    let (_, client) = app.create_borrower("0").await;
    sqlx::query("UPDATE deals SET valid_until = '2027-01-09'")
        .execute(&app.state.pool)
        .await
        .unwrap();
    client
        .post("/quotes", build_purchase_request(deal_id))
        .await
        .assert_error(422, "deal_ended");
}

#[tokio::test]
async fn rejects_cash_term_below_the_minimum_setting() {
    let app = TestApp::start().await;
    let (borrower, _) = app.create_borrower("0").await;
    let state = AppState::new(
        app.state.pool.clone(),
        app.dev.fakes.to_providers(),
        Settings {
            minimum_cash_term_months: 3,
            ..create_settings()
        },
        Secrets::new(&create_secret_settings()).unwrap(),
    );
    let request = serde_json::from_value(build_cash_request("5000", 2)).unwrap();
    let error = create_quote(&state, borrower.user_id, request)
        .await
        .err()
        .unwrap();
    assert_eq!(error.code.code, "term_unavailable");
}
