use chrono::TimeDelta;
use futures_util::future::join_all;
use serde_json::{Value, json};

use super::{
    accept_new_quote, build_cash_request, create_client_with_limit, get_available_credit,
    prepare_acceptance,
};
use crate::support::{Client, TestApp};

/// A ₱20,000 cash quote for a borrower with a ₱45,000 limit.
async fn start_with_quote() -> (TestApp, Client, Value) {
    let app = TestApp::start().await;
    let (_, client) = app.create_borrower("0").await;
    let acceptance = prepare_acceptance(&client, build_cash_request("20000", 12)).await;
    (app, client, acceptance)
}

async fn count_successful_acceptances(client: &Client, acceptances: Vec<Value>) -> usize {
    let responses = join_all(
        acceptances
            .into_iter()
            .map(|body| client.post("/loans", body)),
    )
    .await;
    assert!(
        responses
            .iter()
            .all(|response| !response.status.is_server_error()),
        "{responses:?}"
    );
    responses
        .iter()
        .filter(|response| response.status.is_success())
        .count()
}

#[tokio::test]
async fn twenty_simultaneous_acceptances_never_pass_the_limit() {
    let app = TestApp::start().await;
    let client = create_client_with_limit(&app, "10000").await;
    let acceptances =
        join_all((0..20).map(|_| prepare_acceptance(&client, build_cash_request("3000", 6)))).await;
    assert_eq!(count_successful_acceptances(&client, acceptances).await, 3);
    assert_eq!(get_available_credit(&client).await, "1000.00");
    app.assert_reconciled().await;
}

#[tokio::test]
async fn accepts_one_quote_once() {
    let (app, client, acceptance) = start_with_quote().await;
    assert_eq!(
        count_successful_acceptances(&client, vec![acceptance.clone(); 5]).await,
        1
    );
    client
        .post("/loans", acceptance)
        .await
        .assert_error(409, "quote_accepted");
    app.assert_reconciled().await;
}

#[tokio::test]
async fn replayed_key_returns_the_same_loan() {
    let (app, client, acceptance) = start_with_quote().await;
    let first = client
        .post_with_key("/loans", "acceptance-key-1", acceptance.clone())
        .await
        .expect_success();
    let second = client
        .post_with_key("/loans", "acceptance-key-1", acceptance)
        .await
        .expect_success();
    assert_eq!(first, second);
    assert_eq!(get_available_credit(&client).await, "25000.00");
    app.assert_reconciled().await;
}

#[tokio::test]
async fn rejects_expired_quote() {
    let (app, client, acceptance) = start_with_quote().await;
    app.advance_time(TimeDelta::minutes(30)).await;
    client
        .post("/loans", acceptance)
        .await
        .assert_error(422, "quote_expired");
}

#[tokio::test]
async fn wrong_pin_opens_no_loan() {
    let (_app, client, mut acceptance) = start_with_quote().await;
    acceptance["pin"] = json!("000001");
    assert_eq!(
        client.post("/loans", acceptance).await.body["code"],
        "pin_incorrect"
    );
    assert_eq!(get_available_credit(&client).await, "45000.00");
}

#[tokio::test]
async fn rejects_another_borrowers_quote() {
    let (app, _, acceptance) = start_with_quote().await;
    let (_, other_client) = app.create_borrower("0").await;
    other_client
        .post("/loans", acceptance)
        .await
        .assert_error(404, "not_found");
}

#[tokio::test]
async fn rejects_another_borrowers_payout_account() {
    let (app, client, mut acceptance) = start_with_quote().await;
    acceptance["payoutAccountId"] = json!(app.create_borrower("0").await.0.payout_account_id);
    client
        .post("/loans", acceptance)
        .await
        .assert_error(404, "not_found");
    assert_eq!(get_available_credit(&client).await, "45000.00");
}

#[tokio::test]
async fn rejects_acceptance_after_a_deletion_request() {
    let (app, client, acceptance) = start_with_quote().await;
    sqlx::query("UPDATE users SET deletion_requested_at = created_at")
        .execute(&app.state.pool)
        .await
        .unwrap();
    client
        .post("/loans", acceptance)
        .await
        .assert_error(422, "deletion_requested");
}

#[tokio::test]
async fn loan_keeps_the_quoted_due_dates_across_midnight() {
    let (app, client, _) = start_with_quote().await;
    app.set_time("2027-01-10 23:50").await;
    let acceptance = prepare_acceptance(&client, build_cash_request("20000", 12)).await;
    app.set_time("2027-01-11 00:10").await;
    let loan = client.post("/loans", acceptance).await.expect_success();
    assert_eq!(loan["installments"][0]["dueDate"], "2027-02-10");
    app.assert_reconciled().await;
}

#[tokio::test]
async fn disclosure_outlives_the_quote_with_its_figures() {
    let (app, client, _) = start_with_quote().await;
    let quote = client
        .post("/quotes", build_cash_request("20000", 12))
        .await
        .expect_success();
    let acceptance = json!({ "quoteId": quote["id"], "pin": gaan_dev::borrowers::TEST_PIN });
    let loan = client.post("/loans", acceptance).await.expect_success();
    app.advance_time(TimeDelta::days(2)).await;
    app.run_jobs().await;
    let path = format!("/loans/{}/disclosure", loan["id"].as_str().unwrap());
    let disclosure = client.get(&path).await.expect_success();
    for field in [
        "lender",
        "schedule",
        "financeCharge",
        "netProceeds",
        "effectiveYearlyRate",
    ] {
        assert_eq!(disclosure[field], quote[field], "{field}");
    }
    assert_eq!(disclosure["schedule"][11]["balance"], "0.00");
}

#[tokio::test]
async fn hides_another_borrowers_disclosure() {
    let (app, client, _) = start_with_quote().await;
    let loan_id = accept_new_quote(&client, build_cash_request("5000", 6)).await;
    let (_, other_client) = app.create_borrower("0").await;
    other_client
        .get(&format!("/loans/{loan_id}/disclosure"))
        .await
        .assert_error(404, "not_found");
}

#[tokio::test]
async fn deletes_unaccepted_quote_a_day_after_its_expiry() {
    let (app, client, acceptance) = start_with_quote().await;
    app.advance_time(TimeDelta::days(2)).await;
    app.run_jobs().await;
    client
        .post("/loans", acceptance)
        .await
        .assert_error(404, "not_found");
}
