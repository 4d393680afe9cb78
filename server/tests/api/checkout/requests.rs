use chrono::TimeDelta;
use futures_util::future::join_all;
use gaan_server::live::Topic;
use serde_json::json;

use super::{Counter, ZERO_INTEREST_OFFER_INDEX, scan_sale};
use crate::support::TestSocket;

#[tokio::test]
async fn rejects_price_that_no_deal_covers() {
    let counter = Counter::start().await;
    let request = json!({ "itemName": "Kettle", "price": "499" });
    let response = counter.cashier.post("/checkout/sales", request).await;
    response.assert_error(422, "sale_price_uncovered");
}

#[tokio::test]
async fn rejects_blank_item_name() {
    let counter = Counter::start().await;
    let request = json!({ "itemName": "  ", "price": "11690" });
    let response = counter.cashier.post("/checkout/sales", request).await;
    response.assert_error(422, "field_length_invalid");
}

#[tokio::test]
async fn scan_prices_store_deals_for_item() {
    let counter = Counter::start().await;
    let sale = counter.create_sale().await;
    let scan = scan_sale(&counter.borrower, &sale).await.expect_success();
    let plans = scan["offers"][ZERO_INTEREST_OFFER_INDEX]["plans"].as_array();
    assert_eq!(
        plans.unwrap().last().unwrap()["monthlyInstallment"],
        "974.00"
    );
}

#[tokio::test]
async fn scan_reaches_cashier_live() {
    let counter = Counter::start().await;
    let sale = counter.create_sale().await;
    let socket = TestSocket::connect(&counter.app, &counter.staff.token).await;
    scan_sale(&counter.borrower, &sale).await.expect_success();
    socket.unwrap().wait_for_topic(Topic::Sale).await;
    assert_eq!(counter.reload_sale(&sale).await["status"], "choosing");
}

#[tokio::test]
async fn one_of_simultaneous_borrowers_gets_request() {
    let counter = Counter::start().await;
    let sale = counter.create_sale().await;
    let borrowers = join_all((0..5).map(|_| counter.app.create_borrower("0"))).await;
    let responses = join_all(borrowers.iter().map(|(_, client)| scan_sale(client, &sale))).await;
    let refusals = responses
        .iter()
        .filter(|response| response.body["code"] == "store_request_used");
    assert_eq!(refusals.count(), 4);
}

#[tokio::test]
async fn request_expires_after_30_minutes() {
    let counter = Counter::start().await;
    let sale = counter.create_sale().await;
    counter.app.advance_time(TimeDelta::minutes(30)).await;
    let response = scan_sale(&counter.borrower, &sale).await;
    response.assert_error(422, "store_request_expired");
    assert_eq!(counter.reload_sale(&sale).await["status"], "expired");
}

#[tokio::test]
async fn cancelled_request_refuses_earlier_quote() {
    let counter = Counter::start().await;
    let sale = counter.create_sale().await;
    let quote = counter.create_quote(&sale, ZERO_INTEREST_OFFER_INDEX).await;
    counter
        .post_action(&sale, "cancellation")
        .await
        .expect_success();
    let response = counter.accept_quote(&quote).await;
    response.assert_error(422, "store_request_cancelled");
    counter.app.assert_reconciled().await;
}

#[tokio::test]
async fn request_opens_one_loan() {
    let counter = Counter::start().await;
    let sale = counter.create_sale().await;
    let first = counter.create_quote(&sale, ZERO_INTEREST_OFFER_INDEX).await;
    let second = counter.create_quote(&sale, ZERO_INTEREST_OFFER_INDEX).await;
    join_all([&first, &second].map(|quote| counter.accept_quote(quote))).await;
    assert_eq!(counter.get_account().await["usedCredit"], "11690.00");
    counter.app.assert_reconciled().await;
}

#[tokio::test]
async fn limits_borrower_code_attempts() {
    let counter = Counter::start().await;
    let sale = counter.create_sale().await;
    for _ in 0..10 {
        let request = json!({ "code": "0000-0000" });
        let response = counter
            .borrower
            .post("/store-requests/scans", request)
            .await;
        response.assert_error(422, "store_code_unknown");
    }
    let response = scan_sale(&counter.borrower, &sale).await;
    response.assert_error(429, "rate_limited");
}

#[tokio::test]
async fn reloading_own_request_uses_no_attempt() {
    let counter = Counter::start().await;
    let sale = counter.create_sale().await;
    for _ in 0..12 {
        scan_sale(&counter.borrower, &sale).await.expect_success();
    }
}
