use serde_json::json;

use super::LoanFixture;

#[tokio::test]
async fn pays_installment_and_credits_cashback() {
    let fixture = LoanFixture::start_with_zero_interest_loan("2000").await;
    let payment = fixture.create_payment("wallet", "974.00").await;
    assert_eq!(payment["status"], "succeeded");
    assert_eq!(
        fixture.get_loan().await["installments"][0]["status"],
        "paid"
    );
    assert_eq!(fixture.get_balance().await, "1035.74");
    fixture.app.assert_reconciled().await;
}

#[tokio::test]
async fn two_part_payments_earn_one_cashback() {
    let fixture = LoanFixture::start_with_zero_interest_loan("974").await;
    fixture.create_payment("wallet", "959.94").await;
    fixture.create_payment("wallet", "14.06").await;
    let installment = &fixture.get_loan().await["installments"][0];
    assert_eq!(
        (&installment["status"], &installment["amountUnpaid"]),
        (&json!("paid"), &json!("0.00"))
    );
    assert_eq!(fixture.get_balance().await, "9.74");
    fixture.app.assert_reconciled().await;
}

#[tokio::test]
async fn simultaneous_payments_cannot_overdraw_wallet() {
    let fixture = LoanFixture::start_with_zero_interest_loan("1000").await;
    let other_loan_id = fixture
        .app
        .create_zero_interest_loan(&fixture.borrower)
        .await;
    let other_request = json!({ "loanId": other_loan_id, "method": "wallet", "amount": "974" });
    let (first, second) = tokio::join!(
        fixture.post_payment("wallet", "974"),
        fixture.client.post("/payments", other_request)
    );
    let mut statuses = [first.status.as_u16(), second.status.as_u16()];
    statuses.sort_unstable();
    assert_eq!(statuses, [200, 422]);
    assert_eq!(fixture.get_balance().await, "35.74");
    fixture.app.assert_reconciled().await;
}

#[tokio::test]
async fn excess_stays_in_wallet() {
    let fixture = LoanFixture::start_with_zero_interest_loan("12000").await;
    let payment = fixture.create_payment("wallet", "12000").await;
    assert_eq!(payment["receipt"]["breakdown"]["excess"], "310.00");
    assert_eq!(fixture.get_balance().await, "426.90");
    fixture.app.assert_reconciled().await;
}

#[tokio::test]
async fn preview_equals_receipt() {
    let fixture = LoanFixture::start_with_cash_loan("5000").await;
    let preview = fixture
        .get_json(&format!(
            "/loans/{}/payment-preview?amount=4000",
            fixture.loan_id
        ))
        .await;
    let expected_allocations = json!([
        { "seq": 1, "dueDate": "2027-02-10", "amount": "3046.00", "isFullyPaid": true },
        { "seq": 2, "dueDate": "2027-03-10", "amount": "954.00", "isFullyPaid": false },
    ]);
    assert_eq!(preview["allocations"], expected_allocations);
    assert_eq!(
        fixture.create_payment("wallet", "4000").await["receipt"]["breakdown"],
        preview
    );
    fixture.app.assert_reconciled().await;
}

#[tokio::test]
async fn stored_payment_equals_response() {
    let fixture = LoanFixture::start_with_zero_interest_loan("974").await;
    let payment = fixture.create_payment("wallet", "974").await;
    assert_eq!(fixture.reload_payment(&payment).await, payment);
}

#[tokio::test]
async fn pages_numbered_receipts_of_one_loan_newest_first() {
    let fixture = LoanFixture::start_with_zero_interest_loan("100").await;
    for amount in ["1", "2", "3"] {
        fixture.create_payment("wallet", amount).await;
    }
    fixture.start_cash_in("500").await;
    let path = format!("/payments?loanId={}&limit=2", fixture.loan_id);
    let first_page = fixture.get_json(&path).await;
    let cursor = first_page["nextCursor"].as_str().unwrap();
    let last_page = fixture.get_json(&format!("{path}&cursor={cursor}")).await;
    let items = [&first_page, &last_page]
        .into_iter()
        .flat_map(|page| page["items"].as_array().unwrap());
    let receipt_numbers: Vec<_> = items.map(|payment| &payment["receipt"]["number"]).collect();
    assert_eq!(receipt_numbers, [3, 2, 1]);
    assert!(last_page["nextCursor"].is_null());
}
