//! The seeded test logins.

use chrono::{TimeDelta, Utc};
use gaan_dev::seed::seed_database;
use serde_json::json;

use crate::support::TestApp;

async fn start_seeded_app() -> TestApp {
    let app = TestApp::start().await;
    app.dev.fakes.clock.set_time(Utc::now()).await.unwrap();
    seed_database(&app.dev).await.unwrap();
    app
}

#[tokio::test]
async fn seeding_ends_at_present_time() {
    let app = start_seeded_app().await;
    assert!((app.state.now() - Utc::now()).abs() < TimeDelta::seconds(1));
}

#[tokio::test]
async fn each_login_is_in_its_named_state() {
    let app = start_seeded_app().await;
    // The tier, then the status of the first unpaid installment.
    let expected_states = [
        ("+639170000011", json!([2, "upcoming"])),
        ("+639170000012", json!([2, "due"])),
        ("+639170000013", json!([1, "overdue"])),
        ("+639170000014", json!([5, "upcoming"])),
        ("+639170000015", json!([3, null])),
    ];
    for (phone, expected) in expected_states {
        let client = app.sign_in(phone).await;
        let account = client.get("/account").await.expect_success();
        let loans = client.get("/loans").await.expect_success();
        let next_index = account["nextPayment"]["seq"]
            .as_u64()
            .map_or(0, |seq| seq as usize - 1);
        let next = &loans["items"][0]["installments"][next_index];
        assert_eq!(
            json!([account["tier"], next["status"]]),
            expected,
            "{phone}"
        );
    }
    app.assert_reconciled().await;
}
