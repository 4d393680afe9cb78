mod auto_pay;

use serde_json::json;

use crate::payment::LoanFixture;

#[tokio::test]
async fn cash_in_raises_balance_only_on_success() {
    let fixture = LoanFixture::start_with_zero_interest_loan("0").await;
    let cash_in = fixture.start_cash_in("2000").await;
    assert_eq!(fixture.get_balance().await, "0.00");
    fixture.send_success(&cash_in).await;
    assert_eq!(fixture.get_balance().await, "2000.00");
    assert_eq!(
        fixture.list_notification_kinds(&cash_in).await,
        ["cash_in_received"]
    );
    fixture.app.assert_reconciled().await;
}

#[tokio::test]
async fn rejects_cash_in_from_wallet() {
    let fixture = LoanFixture::start_with_zero_interest_loan("100").await;
    let request = json!({ "method": "wallet", "amount": "100" });
    fixture
        .client
        .post("/wallet/cashin", request)
        .await
        .assert_error(422, "cash_in_from_wallet");
}

#[tokio::test]
async fn pages_history_newest_first_with_running_balance() {
    let fixture = LoanFixture::start_with_zero_interest_loan("2000").await;
    fixture.create_payment("wallet", "974").await;
    let first_page = fixture.get_json("/wallet/entries?limit=2").await;
    let cursor = first_page["nextCursor"].as_str().unwrap();
    let last_page = fixture
        .get_json(&format!("/wallet/entries?limit=2&cursor={cursor}"))
        .await;
    let entries: Vec<_> = [&first_page, &last_page]
        .into_iter()
        .flat_map(|page| page["items"].as_array().unwrap())
        .map(|entry| [&entry["kind"], &entry["amount"], &entry["balanceAfter"]])
        .collect();
    let expected = [
        ["cashback", "9.74", "1035.74"],
        ["payment", "-974.00", "1026.00"],
        ["cashin", "2000.00", "2000.00"],
    ];
    assert_eq!(entries, expected);
}
