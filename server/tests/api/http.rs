use serde_json::json;

use crate::support::TestApp;

#[tokio::test]
async fn names_missing_field() {
    let app = TestApp::start().await;
    let response = app.anonymous.post("/auth/code", json!({})).await;
    assert_eq!(
        response.body["fieldErrors"],
        json!([{ "field": "phone", "code": "field_required" }])
    );
}

#[tokio::test]
async fn omits_rejected_value_from_detail() {
    let app = TestApp::start().await;
    let response = app
        .anonymous
        .post(
            "/auth/verify",
            json!({ "phone": "09171234567", "code": 987_654 }),
        )
        .await;
    response.assert_error(422, "field_invalid");
    assert!(!response.body.to_string().contains("987654"));
}

#[tokio::test]
async fn refuses_oversized_body() {
    let app = TestApp::start().await;
    let response = app
        .anonymous
        .post("/auth/code", json!({ "phone": "9".repeat(40_000) }))
        .await;
    response.assert_error(413, "request_too_large");
}

#[tokio::test]
async fn requires_token_before_parsing_path() {
    let app = TestApp::start().await;
    app.anonymous
        .get("/loans/not-a-uuid")
        .await
        .assert_error(401, "unauthenticated");
}

#[tokio::test]
async fn rejects_unsigned_gateway_callback() {
    let app = TestApp::start().await;
    app.anonymous
        .post("/gateway/callbacks", json!({}))
        .await
        .assert_error(401, "signature_invalid");
}
