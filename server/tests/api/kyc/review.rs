use gaan_server::kyc::{approve_application, reject_application};
use serde_json::json;

use super::{assert_decision, get_user_id, sign_in_with_photos, submit_form};
use crate::support::{Client, TestApp, parse_money};

async fn create_applicant_in_review(app: &TestApp) -> Client {
    let client = sign_in_with_photos(app).await;
    let response = submit_form(&client, json!({ "monthlyIncome": "7500" })).await;
    assert_eq!(response.body["status"], "review");
    client
}

async fn approve_applicant(
    app: &TestApp,
    client: &Client,
    limit: &str,
) -> Result<(), &'static str> {
    let user_id = get_user_id(client).await;
    let mut transaction = app.state.pool.begin().await.unwrap();
    approve_application(
        &mut transaction,
        user_id,
        parse_money(limit),
        app.state.now(),
    )
    .await
    .map_err(|error| error.code.code)?;
    transaction.commit().await.unwrap();
    Ok(())
}

async fn reject_applicant(app: &TestApp, client: &Client) {
    let user_id = get_user_id(client).await;
    let mut connection = app.state.pool.acquire().await.unwrap();
    reject_application(
        &mut connection,
        user_id,
        "The ID photo is blurred",
        app.state.now(),
    )
    .await
    .unwrap();
}

#[tokio::test]
async fn applicant_sees_limit_that_agent_granted() {
    let app = TestApp::start().await;
    let client = create_applicant_in_review(&app).await;
    approve_applicant(&app, &client, "4000").await.unwrap();
    assert_eq!(client.get("/kyc").await.body["creditLimit"], "4000.00");
}

#[tokio::test]
async fn applicant_sees_rejection_note() {
    let app = TestApp::start().await;
    let client = create_applicant_in_review(&app).await;
    reject_applicant(&app, &client).await;
    assert_eq!(
        client.get("/kyc").await.body["rejectionNote"],
        "The ID photo is blurred"
    );
}

#[tokio::test]
async fn decided_application_cannot_be_approved() {
    let app = TestApp::start().await;
    let client = create_applicant_in_review(&app).await;
    reject_applicant(&app, &client).await;
    assert_eq!(
        approve_applicant(&app, &client, "4000").await,
        Err("application_not_in_review")
    );
}

#[tokio::test]
async fn agent_cannot_exceed_maximum_limit() {
    let app = TestApp::start().await;
    let client = create_applicant_in_review(&app).await;
    assert_eq!(
        approve_applicant(&app, &client, "150000.01").await,
        Err("credit_limit_invalid")
    );
}

#[tokio::test]
async fn agent_cannot_grant_second_limit_to_one_id() {
    let app = TestApp::start().await;
    submit_form(&sign_in_with_photos(&app).await, json!({}))
        .await
        .expect_success();
    let client = create_applicant_in_review(&app).await;
    assert_eq!(
        approve_applicant(&app, &client, "4000").await,
        Err("id_already_approved")
    );
}

#[tokio::test]
async fn application_in_review_cannot_be_replaced() {
    let app = TestApp::start().await;
    let client = create_applicant_in_review(&app).await;
    submit_form(&client, json!({}))
        .await
        .assert_error(409, "application_exists");
}

#[tokio::test]
async fn agent_rejection_outlasts_later_automatic_refusal() {
    let app = TestApp::start().await;
    let client = create_applicant_in_review(&app).await;
    reject_applicant(&app, &client).await;
    submit_form(&client, json!({ "citizenship": "other" }))
        .await
        .expect_success();
    assert_decision(
        submit_form(&client, json!({})).await,
        "review",
        &["previously_rejected"],
    );
}
