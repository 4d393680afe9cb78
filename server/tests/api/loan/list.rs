use serde_json::json;

use super::pluck_field;
use crate::payment::LoanFixture;

#[tokio::test]
async fn pages_active_loans_newest_first() {
    let fixture = LoanFixture::start_with_zero_interest_loan("0").await;
    let newer_id = fixture.app.create_cash_loan(&fixture.borrower).await;
    let first = fixture.get_json("/loans?limit=1").await;
    let cursor = first["nextCursor"].as_str().unwrap();
    let second = fixture
        .get_json(&format!("/loans?limit=1&cursor={cursor}"))
        .await;
    assert_eq!(pluck_field(&first["items"], "id"), json!([newer_id]));
    assert_eq!(
        pluck_field(&second["items"], "id"),
        json!([fixture.loan_id])
    );
    assert!(second["nextCursor"].is_null());
}

#[tokio::test]
async fn paid_loan_moves_to_closed_list() {
    let fixture = LoanFixture::start_with_zero_interest_loan("11690").await;
    fixture.create_payment("wallet", "11690").await;
    assert_eq!(
        fixture.get_json("/loans?status=active").await["items"],
        json!([])
    );
    let closed = fixture.get_json("/loans?status=closed").await;
    assert_eq!(
        pluck_field(&closed["items"], "id"),
        json!([fixture.loan_id])
    );
    fixture.app.assert_reconciled().await;
}

#[tokio::test]
async fn installment_goes_from_upcoming_to_due_to_overdue() {
    let fixture = LoanFixture::start_with_zero_interest_loan("0").await;
    let expected_statuses = [
        ("2027-02-02 23:59", ["active", "upcoming"]),
        ("2027-02-03 00:00", ["active", "due"]),
        ("2027-02-11 00:00", ["overdue", "overdue"]),
    ];
    for (time, expected) in expected_statuses {
        fixture.app.set_time(time).await;
        let loan = fixture.get_loan().await;
        assert_eq!(
            [&loan["status"], &loan["installments"][0]["status"]],
            expected,
            "{time}"
        );
    }
}

#[tokio::test]
async fn certificate_needs_full_payment() {
    let fixture = LoanFixture::start_with_zero_interest_loan("11690").await;
    let path = format!("/loans/{}/certificate", fixture.loan_id);
    fixture.create_payment("wallet", "11689.99").await;
    fixture
        .client
        .get(&path)
        .await
        .assert_error(422, "loan_not_paid_off");

    fixture.create_payment("wallet", "0.01").await;
    let certificate = fixture.get_json(&path).await;
    assert_eq!(certificate["borrowerName"], "Maria Santos");
    assert_eq!(certificate["loan"]["totalPaid"], "11690.00");
    fixture.app.assert_reconciled().await;
}

#[tokio::test]
async fn hides_another_borrowers_loan() {
    let fixture = LoanFixture::start_with_zero_interest_loan("0").await;
    let (_, other) = fixture.app.create_borrower("0").await;
    assert_eq!(
        other.get("/loans").await.expect_success()["items"],
        json!([])
    );
    for suffix in ["", "/certificate", "/flexi"] {
        let path = format!("/loans/{}{suffix}", fixture.loan_id);
        other.get(&path).await.assert_error(404, "not_found");
    }
}
