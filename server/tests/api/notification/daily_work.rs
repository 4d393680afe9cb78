use serde_json::json;

use super::{execute_sql, list_titles};
use crate::{loan::pluck_field, payment::LoanFixture};

const INBOX: &str = "/notifications";
const ENABLE_AUTO_PAY: &str = "UPDATE credit_accounts SET is_auto_pay_enabled = true";

#[tokio::test]
async fn reminds_three_times_before_and_for_seven_days_after() {
    let fixture = LoanFixture::start_with_zero_interest_loan("0").await;
    for day in 5..=20 {
        fixture
            .run_daily_work_at(&format!("2027-02-{day:02} 08:00"))
            .await;
        fixture
            .run_daily_work_at(&format!("2027-02-{day:02} 23:59"))
            .await;
    }
    let before = vec![
        "Payment due today",
        "Payment due tomorrow",
        "Payment due in 3 days",
    ];
    assert_eq!(
        list_titles(&fixture, INBOX).await,
        json!([vec!["Payment overdue"; 7], before].concat())
    );
}

#[tokio::test]
async fn sends_nothing_outside_reminder_hours() {
    let fixture = LoanFixture::start_with_zero_interest_loan("0").await;
    fixture.run_daily_work_at("2027-02-07 20:00").await;
    fixture.run_daily_work_at("2027-02-08 07:59").await;
    assert_eq!(list_titles(&fixture, INBOX).await, json!([]));
    fixture.run_daily_work_at("2027-02-08 08:00").await;
    assert_eq!(
        list_titles(&fixture, INBOX).await,
        json!(["Payment due in 2 days"])
    );
}

#[tokio::test]
async fn sends_only_latest_reminder_after_downtime() {
    let fixture = LoanFixture::start_with_zero_interest_loan("0").await;
    fixture.run_daily_work_at("2027-02-06 09:00").await;
    fixture.run_daily_work_at("2027-03-25 09:00").await;
    let inbox = fixture.get_json(INBOX).await;
    let reminder_key = format!("{}:2027-03-10:2027-03-17", fixture.loan_id);
    assert_eq!(
        pluck_field(&inbox["items"], "reminderKey"),
        json!([reminder_key])
    );
}

#[tokio::test]
async fn skips_paid_installment() {
    let fixture = LoanFixture::start_with_zero_interest_loan("974").await;
    fixture.create_payment("wallet", "974").await;
    fixture.run_daily_work_at("2027-02-10 08:00").await;
    assert_eq!(list_titles(&fixture, INBOX).await, json!([]));
}

#[tokio::test]
async fn follows_date_that_flexi_moved() {
    let fixture = LoanFixture::start_with_zero_interest_loan("0").await;
    let request = json!({ "loanId": fixture.loan_id, "kind": "move_date", "dayCount": 10, "expectedFee": "9.74" });
    fixture
        .client
        .post("/flexi", request)
        .await
        .expect_success();
    fixture.run_daily_work_at("2027-02-10 08:00").await;
    fixture.run_daily_work_at("2027-02-19 08:00").await;
    assert_eq!(
        list_titles(&fixture, INBOX).await,
        json!(["Payment due tomorrow"])
    );
}

#[tokio::test]
async fn warns_day_before_when_wallet_is_short() {
    let fixture = LoanFixture::start_with_zero_interest_loan("900").await;
    execute_sql(&fixture, ENABLE_AUTO_PAY).await;
    fixture.run_daily_work_at("2027-02-09 08:00").await;
    let warning = &fixture.get_json(INBOX).await["items"][0];
    assert_eq!(warning["kind"], "auto_pay_wallet_short");
    assert!(warning["body"].as_str().unwrap().contains("₱74.00"));
}

#[tokio::test]
async fn catches_up_auto_pay_before_any_overdue_reminder() {
    let fixture = LoanFixture::start_with_zero_interest_loan("2000").await;
    execute_sql(&fixture, ENABLE_AUTO_PAY).await;
    fixture.run_daily_work_at("2027-02-01 09:00").await;
    fixture.run_daily_work_at("2027-03-13 09:00").await;
    assert_eq!(
        list_titles(&fixture, INBOX).await,
        json!(vec!["Auto-pay done"; 2])
    );
    assert_eq!(fixture.load_summary().await.standing.on_time_streak, 2);
    fixture.app.assert_reconciled().await;
}

async fn count_reminded_users(fixture: &LoanFixture) -> i64 {
    sqlx::query_scalar("SELECT count(DISTINCT user_id) FROM notifications")
        .fetch_one(&fixture.app.state.pool)
        .await
        .unwrap()
}

#[tokio::test]
async fn reminds_more_borrowers_than_one_batch_holds() {
    let fixture = LoanFixture::start_with_zero_interest_loan("0").await;
    for _ in 0..100 {
        let (borrower, _) = fixture.app.create_borrower("0").await;
        fixture.app.create_zero_interest_loan(&borrower).await;
    }
    fixture.run_daily_work_at("2027-02-07 08:00").await;
    assert_eq!(count_reminded_users(&fixture).await, 101);
}

#[tokio::test]
async fn failing_borrower_is_retried_and_blocks_no_other() {
    let fixture = LoanFixture::start_with_zero_interest_loan("0").await;
    let (other, _) = fixture.app.create_borrower("0").await;
    fixture.app.create_cash_loan(&other).await;
    execute_sql(
        &fixture,
        "ALTER TABLE notifications ADD CONSTRAINT fault CHECK (amount <> 974)",
    )
    .await;
    fixture.run_daily_work_at("2027-02-07 08:00").await;
    assert_eq!(count_reminded_users(&fixture).await, 1);

    execute_sql(&fixture, "ALTER TABLE notifications DROP CONSTRAINT fault").await;
    fixture.run_daily_work_at("2027-02-07 08:05").await;
    assert_eq!(count_reminded_users(&fixture).await, 2);
}
