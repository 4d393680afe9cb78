use serde_json::{Value, json};

use super::{Counter, DOWN_PAYMENT_OFFER_INDEX, ZERO_INTEREST_OFFER_INDEX, build_sale_path};
use crate::support::{Client, TestResponse};

async fn redeem_code(cashier: &Client, code: &Value) -> TestResponse {
    cashier
        .post("/checkout/redemptions", json!({ "code": code }))
        .await
}

impl Counter {
    /// Returns the purchase code of a loan accepted from Shop.
    async fn buy_from_shop(&self) -> Value {
        let deals = self.borrower.get("/deals").await.expect_success();
        let deal_id = &deals["items"][0]["id"];
        let terms = json!({ "product": "installment", "principal": "11690", "termMonths": 12, "dealId": deal_id });
        let quote = self.borrower.post("/quotes", terms).await.expect_success();
        let loan = self.accept_quote(&quote).await.expect_success();
        let path = format!("/loans/{}/purchase", loan["id"].as_str().unwrap());
        self.borrower.get(&path).await.expect_success()["code"].take()
    }

    /// Returns the sale and its loan.
    async fn create_handed_over_sale(&self, offer_index: usize) -> (Value, Value) {
        let (sale, loan) = self.create_accepted_sale(offer_index).await;
        let sale = self.post_action(&sale, "handover").await.expect_success();
        (sale, loan)
    }

    async fn pay_loan(&self, loan: &Value, amount: &str) {
        let payment = json!({ "loanId": loan["id"], "method": "wallet", "amount": amount });
        self.borrower
            .post("/payments", payment)
            .await
            .expect_success();
    }
}

#[tokio::test]
async fn shows_what_to_collect_and_what_store_receives() {
    let counter = Counter::start().await;
    let (sale, _) = counter.create_accepted_sale(DOWN_PAYMENT_OFFER_INDEX).await;
    let purchase = &sale["purchase"];
    assert_eq!(
        [&purchase["dueAtStore"], &purchase["netProceeds"]],
        ["3669.41", "8020.59"]
    );
}

#[tokio::test]
async fn repayment_changes_nothing_that_cashier_sees() {
    let counter = Counter::start().await;
    let (mut before, loan) = counter
        .create_handed_over_sale(ZERO_INTEREST_OFFER_INDEX)
        .await;
    counter.pay_loan(&loan, "11690").await;
    let after = counter.reload_sale(&before).await;
    before["serverTime"] = after["serverTime"].clone();
    assert_eq!(after, before);
}

#[tokio::test]
async fn handover_pays_store_once() {
    let counter = Counter::start().await;
    let (sale, _) = counter
        .create_handed_over_sale(ZERO_INTEREST_OFFER_INDEX)
        .await;
    counter.post_action(&sale, "handover").await;
    counter.app.run_jobs().await;
    let records = counter.app.dev.fakes.gateway.list_records(|_| true);
    let amounts = records
        .iter()
        .map(|record| record.transaction.amount.to_string());
    assert_eq!(amounts.collect::<Vec<_>>(), ["11690.00"]);
    counter.app.assert_reconciled().await;
}

#[tokio::test]
async fn rejects_handover_before_acceptance() {
    let counter = Counter::start().await;
    let sale = counter.create_sale().await;
    let response = counter.post_action(&sale, "handover").await;
    response.assert_error(422, "sale_not_accepted");
}

#[tokio::test]
async fn cancelling_accepted_sale_frees_limit() {
    let counter = Counter::start().await;
    let (sale, _) = counter
        .create_accepted_sale(ZERO_INTEREST_OFFER_INDEX)
        .await;
    let sale = counter
        .post_action(&sale, "cancellation")
        .await
        .expect_success();
    assert_eq!(sale["status"], "cancelled");
    assert_eq!(counter.get_account().await["usedCredit"], "0.00");
    counter.app.assert_reconciled().await;
}

#[tokio::test]
async fn return_of_closed_loan_on_last_day_restores_wallet() {
    let counter = Counter::start().await;
    let (sale, loan) = counter
        .create_handed_over_sale(ZERO_INTEREST_OFFER_INDEX)
        .await;
    counter.pay_loan(&loan, "11690").await;
    counter.app.set_time("2027-02-09 23:00").await;
    let sale = counter.post_action(&sale, "return").await.expect_success();
    assert_eq!(sale["status"], "returned");
    assert_eq!(counter.get_account().await["walletBalance"], "20000.00");
    counter.app.assert_reconciled().await;
}

#[tokio::test]
async fn rejects_return_after_30_days() {
    let counter = Counter::start().await;
    let (sale, _) = counter
        .create_handed_over_sale(ZERO_INTEREST_OFFER_INDEX)
        .await;
    counter.app.set_time("2027-02-10 00:00").await;
    assert_eq!(
        counter.reload_sale(&sale).await["purchase"]["isReturnable"],
        false
    );
    assert_eq!(counter.post_action(&sale, "return").await.status, 422);
}

#[tokio::test]
async fn redeeming_code_again_finds_same_sale() {
    let counter = Counter::start().await;
    let code = counter.buy_from_shop().await;
    let first = redeem_code(&counter.cashier, &code).await.expect_success();
    let second = redeem_code(&counter.cashier, &code).await.expect_success();
    assert_eq!([&first["isRepeat"], &second["isRepeat"]], [false, true]);
    assert_eq!(first["sale"]["id"], second["sale"]["id"]);
}

#[tokio::test]
async fn other_store_cannot_redeem_code() {
    let counter = Counter::start().await;
    let code = counter.buy_from_shop().await;
    let response = redeem_code(&counter.create_other_store_cashier().await, &code).await;
    response.assert_error(422, "store_code_unknown");
}

#[tokio::test]
async fn other_store_cannot_read_or_change_sale() {
    let counter = Counter::start().await;
    let path = build_sale_path(&counter.create_sale().await);
    let other = counter.create_other_store_cashier().await;
    other.get(&path).await.assert_error(404, "not_found");
    for action in ["handover", "cancellation", "return"] {
        let response = other.post(&format!("{path}/{action}"), Value::Null).await;
        response.assert_error(404, "not_found");
    }
}

#[tokio::test]
async fn limits_cashier_code_attempts() {
    let counter = Counter::start().await;
    let code = json!("0000-0000");
    for _ in 0..30 {
        redeem_code(&counter.cashier, &code).await;
    }
    let response = redeem_code(&counter.cashier, &code).await;
    response.assert_error(429, "rate_limited");
}

#[tokio::test]
async fn day_ends_at_midnight_in_manila() {
    let counter = Counter::start().await;
    counter.app.set_time("2027-01-10 23:59").await;
    counter.create_sale().await;
    counter.app.set_time("2027-01-11 00:00").await;
    let sale = counter.create_sale().await;
    let page = counter
        .cashier
        .get("/checkout/sales")
        .await
        .expect_success();
    let ids = page["items"]
        .as_array()
        .unwrap()
        .iter()
        .map(|item| &item["id"]);
    assert_eq!(ids.collect::<Vec<_>>(), [&sale["id"]]);
}

#[tokio::test]
async fn summary_counts_only_handed_over_sales() {
    let counter = Counter::start().await;
    counter
        .create_accepted_sale(ZERO_INTEREST_OFFER_INDEX)
        .await;
    counter
        .create_handed_over_sale(DOWN_PAYMENT_OFFER_INDEX)
        .await;
    let expected = json!({
        "date": "2027-01-10",
        "saleCount": 1,
        "totalPrice": "11690.00",
        "totalCollected": "3669.41",
        "totalNetProceeds": "8020.59",
    });
    let summary = counter.cashier.get("/checkout/summary").await;
    assert_eq!(summary.expect_success(), expected);
}
