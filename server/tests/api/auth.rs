use chrono::TimeDelta;
use serde_json::{Value, json};

use crate::support::TestApp;

const PHONE: &str = "0917 123 4567";

async fn request_code(app: &TestApp) -> Value {
    app.anonymous
        .post("/auth/code", json!({ "phone": PHONE }))
        .await
        .expect_success();
    json!({ "phone": PHONE, "code": app.read_latest_code() })
}

#[tokio::test]
async fn new_phone_becomes_borrower_without_application() {
    let app = TestApp::start().await;
    let user = app.sign_in(PHONE).await.get("/me").await.expect_success();
    assert_eq!(
        (&user["role"], &user["kycStatus"]),
        (&json!("borrower"), &Value::Null)
    );
}

#[tokio::test]
async fn two_spellings_reach_one_account() {
    let app = TestApp::start().await;
    let first = app
        .sign_in("09171234567")
        .await
        .get("/me")
        .await
        .expect_success();
    let second = app
        .sign_in("+63 917 123 4567")
        .await
        .get("/me")
        .await
        .expect_success();
    assert_eq!(first["id"], second["id"]);
}

#[tokio::test]
async fn rejects_landline() {
    let app = TestApp::start().await;
    app.anonymous
        .post("/auth/code", json!({ "phone": "0281234567" }))
        .await
        .assert_error(422, "phone_not_mobile");
}

#[tokio::test]
async fn rejects_used_code() {
    let app = TestApp::start().await;
    let request = request_code(&app).await;
    app.anonymous
        .post("/auth/verify", request.clone())
        .await
        .expect_success();
    app.anonymous
        .post("/auth/verify", request)
        .await
        .assert_error(422, "code_incorrect");
}

#[tokio::test]
async fn rejects_code_after_five_minutes() {
    let app = TestApp::start().await;
    let request = request_code(&app).await;
    app.advance_time(TimeDelta::minutes(5)).await;
    app.anonymous
        .post("/auth/verify", request)
        .await
        .assert_error(422, "code_expired");
}

#[tokio::test]
async fn rejects_correct_code_after_five_wrong_guesses() {
    let app = TestApp::start().await;
    let request = request_code(&app).await;
    for _ in 0..5 {
        app.anonymous
            .post("/auth/verify", json!({ "phone": PHONE, "code": "wrong" }))
            .await;
    }
    app.anonymous
        .post("/auth/verify", request)
        .await
        .assert_error(429, "code_guess_limited");
}

#[tokio::test]
async fn refuses_sixth_code_within_an_hour() {
    let app = TestApp::start().await;
    for _ in 0..5 {
        request_code(&app).await;
    }
    app.anonymous
        .post("/auth/code", json!({ "phone": PHONE }))
        .await
        .assert_error(429, "code_send_limited");
}

#[tokio::test]
async fn reports_sms_failure() {
    let app = TestApp::start().await;
    app.dev.fakes.sms.set_failing(true);
    app.anonymous
        .post("/auth/code", json!({ "phone": PHONE }))
        .await
        .assert_error(503, "sms_unavailable");
}

#[tokio::test]
async fn sign_out_revokes_token() {
    let app = TestApp::start().await;
    let client = app.sign_in(PHONE).await;
    client
        .post("/auth/sign-out", json!({}))
        .await
        .expect_success();
    client.get("/me").await.assert_error(401, "unauthenticated");
}

#[tokio::test]
async fn rejects_expired_session() {
    let app = TestApp::start().await;
    let client = app.sign_in(PHONE).await;
    sqlx::query("UPDATE sessions SET expires_at = created_at")
        .execute(&app.state.pool)
        .await
        .unwrap();
    for path in ["/me", "/account"] {
        client.get(path).await.assert_error(401, "unauthenticated");
    }
}
