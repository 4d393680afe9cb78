use serde_json::{Value, json};

use crate::{loan::pluck_field, payment::LoanFixture};

/// Returns the tier and the streak, which both routes must agree on.
async fn get_standing(fixture: &LoanFixture) -> Value {
    let (account, rewards) = (
        fixture.get_json("/account").await,
        fixture.get_json("/rewards").await,
    );
    let standing = json!([account["tier"], account["onTimeStreak"]]);
    assert_eq!(json!([rewards["tier"], rewards["onTimeStreak"]]), standing);
    standing
}

#[tokio::test]
async fn three_on_time_installments_lower_cash_rate() {
    let fixture = LoanFixture::start_with_zero_interest_loan("3000").await;
    fixture.pay_on_due_dates(2..=4).await;
    assert_eq!(get_standing(&fixture).await, json!([2, 3]));
    assert_eq!(
        fixture.get_json("/account").await["cashMonthlyRate"],
        "0.0621"
    );
    fixture.app.assert_reconciled().await;
}

#[tokio::test]
async fn overdue_resets_streak_and_keeps_tier() {
    let fixture = LoanFixture::start_with_zero_interest_loan("3000").await;
    fixture.pay_on_due_dates(2..=4).await;
    fixture.app.set_time("2027-05-11 00:00").await;
    assert_eq!(get_standing(&fixture).await, json!([2, 0]));
}

#[tokio::test]
async fn late_news_of_on_time_payment_restores_streak_and_cashback() {
    let fixture = LoanFixture::start_with_zero_interest_loan("974").await;
    fixture.pay_on_due_dates([2]).await;
    fixture.app.set_time("2027-03-10 21:00").await;
    let payment = fixture.create_payment("gcash", "974").await;
    fixture.run_daily_work_at("2027-03-11 09:00").await;
    assert_eq!(get_standing(&fixture).await, json!([1, 0]));

    fixture
        .send_success_paid_at(&payment, "2027-03-10 22:00")
        .await;
    assert_eq!(get_standing(&fixture).await, json!([1, 2]));
    assert_eq!(fixture.get_json("/rewards").await["cashbackTotal"], "19.48");
    fixture.app.assert_reconciled().await;
}

#[tokio::test]
async fn full_prepayment_lists_steps_to_come() {
    let fixture = LoanFixture::start_with_zero_interest_loan("11690").await;
    fixture.create_payment("wallet", "11690").await;
    let rewards = fixture.get_json("/rewards").await;
    assert_eq!(get_standing(&fixture).await, json!([1, 1]));
    assert_eq!(rewards["cashbackTotal"], "116.90");
    assert_eq!(
        pluck_field(&rewards["upcomingSteps"], "stepCount"),
        json!(vec![1; 11])
    );
    assert_eq!(rewards["upcomingSteps"][0]["date"], "2027-02-10");
    fixture.app.assert_reconciled().await;
}

#[tokio::test]
async fn nightly_checkpoint_keeps_standing_of_prepaid_loan() {
    let fixture = LoanFixture::start_with_zero_interest_loan("11690").await;
    fixture.create_payment("wallet", "11690").await;
    fixture.run_daily_work_at("2027-08-20 03:00").await;
    let checkpoint_streak: i32 =
        sqlx::query_scalar("SELECT checkpoint_streak FROM credit_accounts")
            .fetch_one(&fixture.app.state.pool)
            .await
            .unwrap();
    assert_eq!(checkpoint_streak, 8);

    fixture.app.set_time("2027-12-10 09:00").await;
    assert_eq!(get_standing(&fixture).await, json!([5, 12]));
    assert!(fixture.get_json("/rewards").await["nextTier"].is_null());
}

#[tokio::test]
async fn states_rates_and_savings_of_next_tier() {
    let fixture = LoanFixture::start_with_zero_interest_loan("0").await;
    let rewards = fixture.get_json("/rewards").await;
    assert_eq!(
        pluck_field(&rewards["tiers"], "cashMonthlyRate"),
        json!(["0.0690", "0.0621", "0.0552", "0.0483", "0.0414"])
    );
    assert_eq!(rewards["nextTier"]["stepsLeft"], 3);
    assert_eq!(rewards["nextTier"]["exampleSavings"], "828.00");
}
