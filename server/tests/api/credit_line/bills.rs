use super::Shopper;

#[tokio::test]
async fn purchases_of_one_month_make_one_bill() {
    let shopper = Shopper::start().await;
    shopper.post_purchase("500").await;
    shopper.app.set_time("2027-01-31 23:50").await;
    shopper.post_purchase("740").await;
    let bill = &shopper.get_json("/credit-line").await["bill"];
    assert_eq!(
        [&bill["amountDue"], &bill["nextDueDate"]],
        ["1240.00", "2027-02-15"]
    );
    shopper.assert_balances("3760.00", "5000.00").await;
}

#[tokio::test]
async fn purchase_that_posts_after_month_end_joins_next_bill() {
    let shopper = Shopper::start().await;
    shopper.app.set_time("2027-01-31 23:58").await;
    let purchase_id = shopper.start_purchase("500").await;
    shopper.app.run_jobs().await;
    shopper.app.set_time("2027-02-01 00:01").await;
    shopper.send_event(&purchase_id, "succeeded").await;
    let purchases = shopper.get_json("/credit-line/purchases").await;
    assert_eq!(purchases["items"][0]["billDueDate"], "2027-03-15");
    shopper.app.assert_reconciled().await;
}

#[tokio::test]
async fn payment_during_month_frees_limit_without_cashback() {
    let shopper = Shopper::start().await;
    let purchase_id = shopper.post_purchase("1000").await;
    shopper.pay_bill(&purchase_id, "1000").await;
    assert_eq!(shopper.get_bill(&purchase_id).await["status"], "active");
    shopper.assert_balances("5000.00", "4000.00").await;
}

#[tokio::test]
async fn paid_bill_earns_cashback_and_one_step_at_month_end() {
    let shopper = Shopper::start().await;
    for _ in 0..2 {
        let purchase_id = shopper.post_purchase("500").await;
        shopper.pay_bill(&purchase_id, "500").await;
    }
    shopper.app.set_time("2027-02-01 00:00").await;
    shopper.app.run_jobs().await;
    assert_eq!(shopper.get_json("/account").await["onTimeStreak"], 1);
    shopper.assert_balances("5000.00", "4010.00").await;
}

#[tokio::test]
async fn lists_past_bills_in_pages() {
    let shopper = Shopper::start().await;
    shopper.post_purchase("100").await;
    shopper.app.set_time("2027-02-05 09:00").await;
    shopper.post_purchase("200").await;
    shopper.app.set_time("2027-03-01 09:00").await;
    let first_page = shopper.get_json("/credit-line/bills?limit=1").await;
    let cursor = first_page["nextCursor"].as_str().unwrap();
    let second_page = shopper
        .get_json(&format!("/credit-line/bills?cursor={cursor}"))
        .await;
    assert_eq!(
        [&first_page, &second_page].map(|page| &page["items"][0]["principal"]),
        ["200.00", "100.00"]
    );
}

#[tokio::test]
async fn lists_purchases_of_past_bill() {
    let shopper = Shopper::start().await;
    let purchase_id = shopper.post_purchase("100").await;
    shopper.app.set_time("2027-02-05 09:00").await;
    shopper.post_purchase("200").await;
    let purchase = shopper.get_purchase(&purchase_id).await;
    let loan_id = purchase["loanId"].as_str().unwrap();
    let page = shopper
        .get_json(&format!("/credit-line/purchases?loanId={loan_id}"))
        .await;
    assert_eq!(page["items"], serde_json::json!([purchase]));
}
