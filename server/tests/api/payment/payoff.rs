use serde_json::json;

use super::LoanFixture;

/// On 2027-04-20, with the wallet holding `remaining_pesos` and ₱91.38 of cashback.
async fn start_with_three_paid_installments(remaining_pesos: u32) -> LoanFixture {
    let fixture =
        LoanFixture::start_with_cash_loan(&(3 * 3046 + remaining_pesos).to_string()).await;
    for due_time in ["2027-02-10 09:00", "2027-03-10 09:00", "2027-04-10 09:00"] {
        fixture.app.set_time(due_time).await;
        fixture.create_payment("wallet", "3046").await;
    }
    fixture.app.set_time("2027-04-20 09:00").await;
    fixture
}

#[tokio::test]
async fn full_prepayment_earns_all_cashback_and_one_streak_step() {
    let fixture = LoanFixture::start_with_zero_interest_loan("11690").await;
    fixture.create_payment("wallet", "11690").await;
    let summary = fixture.load_summary().await;
    assert_eq!(
        (summary.standing.on_time_streak, summary.standing.tier),
        (1, 1)
    );
    assert_eq!(fixture.get_balance().await, "116.90");
    fixture.app.assert_reconciled().await;
}

#[tokio::test]
async fn payoff_waives_later_interest_and_frees_limit() {
    let fixture = start_with_three_paid_installments(19_000).await;
    assert_eq!(fixture.get_loan().await["payoffAmount"], "18856.02");
    let payment = fixture.create_payment("wallet", "18856.02").await;
    assert_eq!(payment["receipt"]["breakdown"]["savings"], "8565.98");
    assert_eq!(fixture.get_loan().await["status"], "closed");
    assert!(fixture.load_summary().await.used_credit.is_zero());
    fixture.app.assert_reconciled().await;
}

#[tokio::test]
async fn short_payoff_leaves_shortfall_on_next_due_date() {
    let fixture = start_with_three_paid_installments(0).await;
    let payment = fixture.create_payment("seven_eleven", "18856.02").await;
    fixture
        .send_event(
            &payment,
            json!({ "status": "succeeded", "amount": "18856.00" }),
        )
        .await;
    let loan = fixture.get_loan().await;
    assert_eq!(
        (&loan["totalUnpaid"], &loan["nextDueDate"]),
        (&json!("0.02"), &json!("2027-05-10"))
    );
    fixture.app.assert_reconciled().await;
}

#[tokio::test]
async fn cooling_off_payoff_counts_payments_and_cashback() {
    let fixture = LoanFixture::start_with_cash_loan("3046").await;
    fixture.app.set_time("2027-01-11 09:00").await;
    fixture.create_payment("wallet", "3046").await;
    fixture.app.set_time("2027-01-12 09:00").await;
    assert_eq!(fixture.get_loan().await["payoffAmount"], "14294.46");
    fixture.app.assert_reconciled().await;
}

#[tokio::test]
async fn repeat_cooling_off_charges_elapsed_days() {
    let mut fixture = LoanFixture::start_with_cash_loan("17310").await;
    fixture.create_payment("wallet", "17310").await;
    fixture.app.set_time("2027-02-10 09:00").await;
    fixture.loan_id = fixture.app.create_cash_loan(&fixture.borrower).await;
    fixture.app.set_time("2027-02-12 09:00").await;
    assert_eq!(fixture.get_loan().await["payoffAmount"], "17389.63");
    fixture.app.assert_reconciled().await;
}

/// Starts a cooling-off payoff of ₱17,310 on the period's last evening.
async fn start_last_day_payoff(fixture: &LoanFixture) -> serde_json::Value {
    fixture.app.set_time("2027-01-25 22:00").await;
    fixture.create_payment("gcash", "17310").await
}

#[tokio::test]
async fn payoff_keeps_start_date_for_24_hours() {
    let fixture = LoanFixture::start_with_cash_loan("0").await;
    let payment = start_last_day_payoff(&fixture).await;
    fixture.app.set_time("2027-01-26 21:00").await;
    fixture.send_success(&payment).await;
    assert_eq!(fixture.get_loan().await["status"], "closed");
    fixture.app.assert_reconciled().await;
}

#[tokio::test]
async fn payoff_paid_after_24_hours_loses_start_date() {
    let fixture = LoanFixture::start_with_cash_loan("0").await;
    let payment = start_last_day_payoff(&fixture).await;
    fixture.app.set_time("2027-01-26 23:00").await;
    fixture.send_success(&payment).await;
    assert_eq!(fixture.get_loan().await["totalUnpaid"], "19250.00");
    fixture.app.assert_reconciled().await;
}

#[tokio::test]
async fn pending_payoff_is_recomputed_with_other_payments() {
    let fixture = LoanFixture::start_with_cash_loan("1000").await;
    let payment = start_last_day_payoff(&fixture).await;
    fixture.app.set_time("2027-01-26 09:00").await;
    fixture.create_payment("wallet", "1000").await;
    fixture.send_success(&payment).await;
    assert_eq!(fixture.get_loan().await["status"], "closed");
    assert_eq!(fixture.get_balance().await, "1000.00");
    fixture.app.assert_reconciled().await;
}
