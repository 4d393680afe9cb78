use futures_util::future::join_all;

use super::Shopper;

#[tokio::test]
async fn refund_lowers_bill_and_then_goes_to_wallet() {
    let shopper = Shopper::start().await;
    let purchase_id = shopper.post_purchase("1000").await;
    shopper.pay_bill(&purchase_id, "700").await;
    shopper.send_refund(&purchase_id, "500", "a").await;
    shopper.assert_balances("5000.00", "4500.00").await;
}

#[tokio::test]
async fn applies_repeated_refund_once() {
    let shopper = Shopper::start().await;
    let purchase_id = shopper.post_purchase("1000").await;
    join_all((0..20).map(|_| shopper.send_refund(&purchase_id, "300", "a"))).await;
    shopper.assert_balances("4300.00", "5000.00").await;
}

#[tokio::test]
async fn refunds_stop_at_purchase_amount() {
    let shopper = Shopper::start().await;
    shopper.post_purchase("2000").await;
    let purchase_id = shopper.post_purchase("1000").await;
    for provider_ref in ["a", "b", "c"] {
        shopper.send_refund(&purchase_id, "600", provider_ref).await;
    }
    assert_eq!(
        shopper.get_purchase(&purchase_id).await["status"],
        "reversed"
    );
    shopper.assert_balances("3000.00", "5000.00").await;
}

#[tokio::test]
async fn full_refund_of_closed_bill_takes_back_cashback_and_step() {
    let shopper = Shopper::start().await;
    let purchase_id = shopper.post_purchase("1000").await;
    shopper.app.set_time("2027-02-02 09:00").await;
    shopper.pay_bill(&purchase_id, "1000").await;
    shopper.send_refund(&purchase_id, "1000", "a").await;
    assert_eq!(shopper.get_bill(&purchase_id).await["status"], "cancelled");
    assert_eq!(shopper.get_json("/account").await["onTimeStreak"], 0);
    shopper.assert_balances("5000.00", "5000.00").await;
}

#[tokio::test]
async fn purchase_reopens_bill_that_was_refunded_to_zero() {
    let shopper = Shopper::start().await;
    let purchase_id = shopper.post_purchase("1000").await;
    shopper.send_refund(&purchase_id, "1000", "a").await;
    shopper.post_purchase("250").await;
    assert_eq!(shopper.get_bill(&purchase_id).await["amountDue"], "250.00");
    shopper.assert_balances("4750.00", "5000.00").await;
}

#[tokio::test]
async fn success_after_its_refund_bills_nothing() {
    let shopper = Shopper::start().await;
    let purchase_id = shopper.start_purchase("1000").await;
    shopper.app.run_jobs().await;
    shopper.send_refund(&purchase_id, "1000", "a").await;
    shopper.send_event(&purchase_id, "succeeded").await;
    shopper.assert_balances("5000.00", "5000.00").await;
}
