use chrono::TimeDelta;
use futures_util::future::join_all;
use gaan_dev::borrowers::TestBorrower;
use gaan_server::auth::{Pin, verify_pin};

use crate::support::TestApp;

const WRONG_PIN: &str = "000001";

async fn try_pin(app: &TestApp, borrower: &TestBorrower, pin: &str) -> Result<(), &'static str> {
    verify_pin(&app.state, borrower.user_id, &Pin(pin.to_owned()))
        .await
        .map_err(|error| error.code.code)
}

async fn fail_pin(app: &TestApp, borrower: &TestBorrower, failure_count: usize) {
    for _ in 0..failure_count {
        try_pin(app, borrower, WRONG_PIN).await.unwrap_err();
    }
}

#[tokio::test]
async fn five_failures_lock_correct_pin() {
    let app = TestApp::start().await;
    let (borrower, _) = app.create_borrower("0").await;
    fail_pin(&app, &borrower, 5).await;
    assert_eq!(
        try_pin(&app, &borrower, borrower.pin).await,
        Err("pin_locked")
    );
}

#[tokio::test]
async fn first_lock_ends_after_fifteen_minutes() {
    let app = TestApp::start().await;
    let (borrower, _) = app.create_borrower("0").await;
    fail_pin(&app, &borrower, 5).await;
    app.advance_time(TimeDelta::minutes(15)).await;
    assert_eq!(try_pin(&app, &borrower, borrower.pin).await, Ok(()));
}

#[tokio::test]
async fn second_lock_lasts_longer() {
    let app = TestApp::start().await;
    let (borrower, _) = app.create_borrower("0").await;
    for _ in 0..2 {
        fail_pin(&app, &borrower, 5).await;
        app.advance_time(TimeDelta::minutes(15)).await;
    }
    assert_eq!(
        try_pin(&app, &borrower, borrower.pin).await,
        Err("pin_locked")
    );
}

#[tokio::test]
async fn correct_pin_resets_failure_count() {
    let app = TestApp::start().await;
    let (borrower, _) = app.create_borrower("0").await;
    fail_pin(&app, &borrower, 4).await;
    try_pin(&app, &borrower, borrower.pin).await.unwrap();
    assert_eq!(
        try_pin(&app, &borrower, WRONG_PIN).await,
        Err("pin_incorrect")
    );
}

#[tokio::test]
async fn simultaneous_guesses_stop_at_the_limit() {
    let app = TestApp::start().await;
    let (borrower, _) = app.create_borrower("0").await;
    let results = join_all((0..12).map(|_| try_pin(&app, &borrower, WRONG_PIN))).await;
    assert_eq!(
        results
            .iter()
            .filter(|result| **result == Err("pin_incorrect"))
            .count(),
        4
    );
}
