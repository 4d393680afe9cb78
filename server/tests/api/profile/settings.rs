use reqwest::Method;
use serde_json::{Value, json};

use crate::support::{Client, TestApp, TestResponse};

async fn update_profile(client: &Client, update: Value) -> TestResponse {
    client
        .send(
            client
                .build_request(Method::PATCH, "/profile")
                .json(&update),
        )
        .await
}

#[tokio::test]
async fn profile_masks_id_number() {
    let app = TestApp::start().await;
    let (borrower, client) = app.create_borrower("0").await;
    let profile = client.get("/profile").await.expect_success();
    assert_eq!(
        profile["personalData"]["idNumberMasked"],
        format!("•••• {}", &borrower.id_number[12..])
    );
}

#[tokio::test]
async fn update_keeps_absent_fields() {
    let app = TestApp::start().await;
    let (_, client) = app.create_borrower("0").await;
    update_profile(
        &client,
        json!({ "email": " maria@example.com ", "language": "fil" }),
    )
    .await
    .expect_success();
    let profile = update_profile(&client, json!({ "isPushEnabled": false }))
        .await
        .expect_success();
    assert_eq!(
        json!([
            profile["email"],
            profile["language"],
            profile["isPushEnabled"],
            profile["isEmailEnabled"]
        ]),
        json!(["maria@example.com", "fil", false, true])
    );
}

#[tokio::test]
async fn empty_email_removes_address() {
    let app = TestApp::start().await;
    let (_, client) = app.create_borrower("0").await;
    update_profile(&client, json!({ "email": "maria@example.com" }))
        .await
        .expect_success();
    let profile = update_profile(&client, json!({ "email": "" }))
        .await
        .expect_success();
    assert_eq!(profile["email"], Value::Null);
}

#[tokio::test]
async fn rejects_undeliverable_email() {
    let app = TestApp::start().await;
    let (_, client) = app.create_borrower("0").await;
    for email in ["maria", "maria@gmail", "maria santos@example.com"] {
        update_profile(&client, json!({ "email": email }))
            .await
            .assert_error(422, "email_invalid");
    }
}
