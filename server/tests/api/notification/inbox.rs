use serde_json::{Value, json};

use super::list_titles;
use crate::{loan::pluck_field, payment::LoanFixture};

/// Returns the three notifications' ids, newest first.
async fn start_with_three_reminders() -> (LoanFixture, Value) {
    let fixture = LoanFixture::start_with_zero_interest_loan("0").await;
    for _ in 0..3 {
        let request = json!({ "phone": fixture.borrower.phone });
        fixture
            .app
            .anonymous
            .post("/dev/reminders", request)
            .await
            .expect_success();
    }
    let ids = pluck_field(&fixture.get_json("/notifications").await["items"], "id");
    (fixture, ids)
}

async fn mark_read(fixture: &LoanFixture, request: Value) -> Value {
    fixture
        .client
        .post("/notifications/read", request)
        .await
        .expect_success();
    pluck_field(&fixture.get_json("/notifications").await["items"], "isRead")
}

#[tokio::test]
async fn pages_newest_first() {
    let (fixture, ids) = start_with_three_reminders().await;
    let first = fixture.get_json("/notifications?limit=2").await;
    let cursor = first["nextCursor"].as_str().unwrap();
    let second = fixture
        .get_json(&format!("/notifications?limit=2&cursor={cursor}"))
        .await;
    assert_eq!(pluck_field(&second["items"], "id"), json!([ids[2]]));
}

#[tokio::test]
async fn marks_one_read() {
    let (fixture, ids) = start_with_three_reminders().await;
    assert_eq!(
        mark_read(&fixture, json!({ "id": ids[1] })).await,
        json!([false, true, false])
    );
    assert_eq!(fixture.get_json("/account").await["unreadCount"], 2);
}

#[tokio::test]
async fn marking_older_ones_leaves_newer_unread() {
    let (fixture, ids) = start_with_three_reminders().await;
    let request = json!({ "id": ids[1], "includesOlder": true });
    assert_eq!(
        mark_read(&fixture, request).await,
        json!([false, true, true])
    );
}

#[tokio::test]
async fn another_borrower_cannot_mark_or_acknowledge() {
    let (fixture, ids) = start_with_three_reminders().await;
    let (_, other) = fixture.app.create_borrower("0").await;
    other
        .post(
            "/notifications/read",
            json!({ "id": ids[0], "includesOlder": true }),
        )
        .await
        .expect_success();
    other
        .post("/notifications/acknowledge", json!({ "ids": ids }))
        .await
        .expect_success();
    let undelivered = fixture.get_json("/notifications/undelivered").await;
    assert_eq!(pluck_field(&undelivered["items"], "id"), ids);
}

#[tokio::test]
async fn renders_in_requested_language() {
    let fixture = LoanFixture::start_with_zero_interest_loan("0").await;
    fixture.run_daily_work_at("2027-02-11 08:00").await;
    assert_eq!(
        list_titles(&fixture, "/notifications?language=fil").await,
        json!(["Lampas na sa due date"])
    );
}
