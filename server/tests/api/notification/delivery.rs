use gaan_server::live::Topic;
use serde_json::json;

use super::{execute_sql, list_titles};
use crate::{loan::pluck_field, payment::LoanFixture, support::TestSocket};

const UNDELIVERED: &str = "/notifications/undelivered";
const REMINDER_TIME: &str = "2027-02-07 08:00";

async fn start_with_email_address() -> LoanFixture {
    let fixture = LoanFixture::start_with_zero_interest_loan("974").await;
    execute_sql(&fixture, "UPDATE users SET email = 'maria@example.com'").await;
    fixture
}

fn list_email_subjects(fixture: &LoanFixture) -> Vec<String> {
    let emails = fixture.app.dev.fakes.email.list_messages();
    emails.into_iter().map(|email| email.subject).collect()
}

async fn count_pending_pushes(fixture: &LoanFixture) -> i64 {
    sqlx::query_scalar("SELECT count(next_push_at) FROM notifications")
        .fetch_one(&fixture.app.state.pool)
        .await
        .unwrap()
}

#[tokio::test]
async fn repeats_push_for_device_that_missed_it() {
    let fixture = LoanFixture::start_with_zero_interest_loan("0").await;
    fixture.run_daily_work_at(REMINDER_TIME).await;
    let mut socket = TestSocket::connect(&fixture.app, &fixture.borrower.token)
        .await
        .unwrap();
    fixture.run_daily_work_at("2027-02-07 08:02").await;
    socket.wait_for_topic(Topic::Notification).await;
    assert_eq!(
        list_titles(&fixture, UNDELIVERED).await,
        json!(["Payment due in 3 days"])
    );
}

#[tokio::test]
async fn acknowledgement_ends_retries() {
    let fixture = LoanFixture::start_with_zero_interest_loan("0").await;
    fixture.run_daily_work_at(REMINDER_TIME).await;
    let ids = pluck_field(&fixture.get_json(UNDELIVERED).await["items"], "id");
    fixture
        .client
        .post("/notifications/acknowledge", json!({ "ids": ids }))
        .await
        .expect_success();
    assert_eq!(list_titles(&fixture, UNDELIVERED).await, json!([]));
    assert_eq!(count_pending_pushes(&fixture).await, 0);
}

#[tokio::test]
async fn reminder_is_not_pushed_after_reminder_hours() {
    let fixture = LoanFixture::start_with_zero_interest_loan("0").await;
    fixture.run_daily_work_at(REMINDER_TIME).await;
    fixture.run_daily_work_at("2027-02-07 20:00").await;
    assert_eq!(list_titles(&fixture, UNDELIVERED).await, json!([]));
    assert_eq!(count_pending_pushes(&fixture).await, 0);
}

#[tokio::test]
async fn payment_withdraws_undelivered_reminder() {
    let fixture = start_with_email_address().await;
    fixture.app.dev.fakes.email.set_failing(true);
    fixture.run_daily_work_at(REMINDER_TIME).await;
    fixture.create_payment("wallet", "974").await;
    fixture.app.dev.fakes.email.set_failing(false);
    fixture.run_daily_work_at("2027-02-07 08:30").await;
    assert_eq!(list_titles(&fixture, UNDELIVERED).await, json!([]));
    assert!(list_email_subjects(&fixture).is_empty());
}

#[tokio::test]
async fn retries_failed_email_once_sender_recovers() {
    let fixture = start_with_email_address().await;
    fixture.app.dev.fakes.email.set_failing(true);
    fixture.run_daily_work_at(REMINDER_TIME).await;
    fixture.app.dev.fakes.email.set_failing(false);
    fixture.run_daily_work_at("2027-02-07 08:30").await;
    fixture.run_daily_work_at("2027-02-07 09:30").await;
    assert_eq!(
        list_email_subjects(&fixture),
        ["Gaan: Payment due in 3 days"]
    );
}

#[tokio::test]
async fn emails_in_users_language() {
    let fixture = start_with_email_address().await;
    execute_sql(&fixture, "UPDATE users SET language = 'fil'").await;
    fixture.run_daily_work_at("2027-02-09 08:00").await;
    assert_eq!(
        list_email_subjects(&fixture),
        ["Gaan: Due na bukas ang bayad mo"]
    );
}

#[tokio::test]
async fn disabled_channels_leave_only_inbox() {
    let fixture = start_with_email_address().await;
    execute_sql(
        &fixture,
        "UPDATE users SET is_push_enabled = false, is_email_enabled = false",
    )
    .await;
    fixture.run_daily_work_at(REMINDER_TIME).await;
    assert!(list_email_subjects(&fixture).is_empty());
    assert_eq!(list_titles(&fixture, UNDELIVERED).await, json!([]));
    assert_eq!(list_titles(&fixture, "/reminders").await, json!([]));
    assert_eq!(
        list_titles(&fixture, "/notifications").await,
        json!(["Payment due in 3 days"])
    );
}

#[tokio::test]
async fn scheduled_reminder_matches_pushed_one() {
    let fixture = LoanFixture::start_with_zero_interest_loan("0").await;
    let scheduled = fixture.get_json("/reminders").await["items"][0].take();
    fixture.run_daily_work_at(REMINDER_TIME).await;
    let pushed = fixture.get_json(UNDELIVERED).await["items"][0].take();
    assert_eq!(scheduled["sendAt"], "2027-02-07T00:00:00Z");
    assert_eq!(
        [&scheduled["key"], &scheduled["body"]],
        [&pushed["reminderKey"], &pushed["body"]]
    );
}
