use futures_util::future::join_all;
use serde_json::json;

use super::{assert_decision, sign_in_with_photos, submit_form};
use crate::support::TestApp;

async fn count_credit_accounts(app: &TestApp) -> i64 {
    sqlx::query_scalar("SELECT count(*) FROM credit_accounts")
        .fetch_one(&app.state.pool)
        .await
        .unwrap()
}

#[tokio::test]
async fn approval_opens_account_with_scorecard_limit() {
    let app = TestApp::start().await;
    let client = sign_in_with_photos(&app).await;
    assert_decision(submit_form(&client, json!({})).await, "approved", &[]);
    assert_eq!(client.get("/account").await.body["creditLimit"], "45000.00");
}

#[tokio::test]
async fn foreign_citizen_gets_no_credit_account() {
    let app = TestApp::start().await;
    let client = sign_in_with_photos(&app).await;
    let response = submit_form(&client, json!({ "citizenship": "other" })).await;
    assert_decision(response, "rejected", &["not_filipino"]);
    assert_eq!(count_credit_accounts(&app).await, 0);
}

#[tokio::test]
async fn age_is_counted_on_manila_business_date() {
    let app = TestApp::start().await;
    let client = sign_in_with_photos(&app).await;
    let form = json!({ "birthDate": "2009-01-11" });
    app.set_time("2027-01-10 23:58").await;
    assert_decision(
        submit_form(&client, form.clone()).await,
        "rejected",
        &["under_age"],
    );
    app.set_time("2027-01-11 00:00").await;
    assert_decision(submit_form(&client, form).await, "approved", &[]);
}

#[tokio::test]
async fn corrected_form_replaces_payout_account() {
    let app = TestApp::start().await;
    let client = sign_in_with_photos(&app).await;
    let response = submit_form(&client, json!({ "localityCode": null })).await;
    assert_decision(response, "rejected", &["resides_abroad"]);

    let bank = json!({ "institution": "bpi", "accountNumber": "1234-5678-90" });
    submit_form(&client, json!({ "payoutAccount": bank }))
        .await
        .expect_success();
    let accounts = &client.get("/payout-accounts").await.body["items"];
    assert_eq!(
        (
            accounts.as_array().unwrap().len(),
            &accounts[0]["institution"]
        ),
        (1, &json!("bpi"))
    );
}

#[tokio::test]
async fn declined_location_does_not_prevent_approval() {
    let app = TestApp::start().await;
    let client = sign_in_with_photos(&app).await;
    assert_decision(
        submit_form(&client, json!({ "location": null })).await,
        "approved",
        &[],
    );
}

#[tokio::test]
async fn duplicate_id_in_another_spelling_goes_to_review() {
    let app = TestApp::start().await;
    submit_form(&sign_in_with_photos(&app).await, json!({}))
        .await
        .expect_success();
    let form = json!({ "idType": "postal", "idNumber": "1234 5678 90123456" });
    let response = submit_form(&sign_in_with_photos(&app).await, form).await;
    assert_decision(response, "review", &["duplicate_id"]);
}

#[tokio::test]
async fn simultaneous_applications_with_one_id_get_one_limit() {
    let app = TestApp::start().await;
    let mut clients = Vec::new();
    for _ in 0..4 {
        clients.push(sign_in_with_photos(&app).await);
    }
    let responses = join_all(clients.iter().map(|client| submit_form(client, json!({})))).await;
    let review_count = responses
        .iter()
        .filter(|response| response.body["status"] == "review")
        .count();
    assert_eq!((count_credit_accounts(&app).await, review_count), (1, 3));
}

#[tokio::test]
async fn approved_borrower_cannot_replace_pin_by_applying() {
    let app = TestApp::start().await;
    let (borrower, client) = app.create_borrower("0").await;
    submit_form(&client, json!({}))
        .await
        .assert_error(409, "application_exists");
    client
        .post("/profile/pin/check", json!({ "pin": borrower.pin }))
        .await
        .expect_success();
}

#[tokio::test]
async fn invalid_field_is_named() {
    let app = TestApp::start().await;
    let client = sign_in_with_photos(&app).await;
    let landline = json!({ "institution": "gcash", "accountNumber": "0281234567" });
    for (overrides, field, code) in [
        (
            json!({ "fullName": "Maria" }),
            "fullName",
            "full_name_invalid",
        ),
        (
            json!({ "birthDate": "2027-01-11" }),
            "birthDate",
            "birth_date_invalid",
        ),
        (
            json!({ "localityCode": "1380602000" }),
            "localityCode",
            "locality_unknown",
        ),
        (
            json!({ "idNumber": "1234-5678-9012" }),
            "idNumber",
            "id_number_is_psn",
        ),
        (
            json!({ "monthlyIncome": "-5" }),
            "monthlyIncome",
            "field_invalid",
        ),
        (
            json!({ "employer": " " }),
            "employer",
            "field_length_invalid",
        ),
        (
            json!({ "location": { "latitude": 91, "longitude": 0 } }),
            "location",
            "field_invalid",
        ),
        (
            json!({ "payoutAccount": landline }),
            "accountNumber",
            "phone_not_mobile",
        ),
        (json!({ "pin": "12345" }), "pin", "pin_malformed"),
    ] {
        let response = submit_form(&client, overrides).await;
        assert_eq!(
            response.body["fieldErrors"],
            json!([{ "field": field, "code": code }])
        );
    }
}

#[tokio::test]
async fn id_and_account_numbers_are_not_stored_as_plain_text() {
    let app = TestApp::start().await;
    submit_form(&sign_in_with_photos(&app).await, json!({}))
        .await
        .expect_success();
    let stored: String = sqlx::query_scalar(
        "SELECT concat(profiles, payout_accounts, encode(id_number_encrypted || account_number_encrypted, 'escape'))
         FROM profiles JOIN payout_accounts USING (user_id)",
    )
    .fetch_one(&app.state.pool)
    .await
    .unwrap();
    assert!(!stored.contains("1234567890123456") && !stored.contains("9175550142"));
}

#[tokio::test]
async fn step_check_applies_same_format_rules() {
    let app = TestApp::start().await;
    let client = app.sign_in("09171234567").await;
    let id = json!({ "idType": "passport", "idNumber": "12345" });
    client
        .post("/kyc/check", json!({ "id": id }))
        .await
        .assert_error(422, "id_number_invalid");
}
