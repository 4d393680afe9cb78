mod decision;
mod photos;
mod review;

use gaan_dev::{
    applicants::{ID_CARD_PHOTO, PORTRAIT},
    borrowers::generate_phone,
};
use reqwest::{
    Method,
    multipart::{Form, Part},
};
use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::{Client, TestApp, TestResponse};

const ID_NUMBER: &str = "1234-5678-9012-3456";

/// A valid form with the fields of `overrides` replaced.
fn build_form(overrides: Value) -> Value {
    let mut form = json!({
        "fullName": "Ma. Niña Dela Cruz-O'Neil Jr.",
        "birthDate": "1994-03-18",
        "citizenship": "filipino",
        "localityCode": "0730600000",
        "idType": "philsys",
        "idNumber": ID_NUMBER,
        "monthlyIncome": "₱30,000",
        "incomeSource": "employed",
        "employer": "Liwayway Foods",
        "location": { "latitude": 10.31, "longitude": 123.89 },
        "payoutAccount": { "institution": "gcash", "accountNumber": "(0917) 555-0142" },
        "pin": "135790",
    });
    for (field, value) in overrides.as_object().unwrap() {
        form[field] = value.clone();
    }
    form
}

async fn upload_photo(client: &Client, kind: &str, content: &[u8]) -> TestResponse {
    let form = Form::new().part(
        "photo",
        Part::bytes(content.to_vec()).file_name("photo.jpg"),
    );
    let request = client.build_request(Method::POST, &format!("/kyc/photos/{kind}"));
    client.send(request.multipart(form)).await
}

async fn sign_in_with_photos(app: &TestApp) -> Client {
    let client = app.sign_in(&generate_phone()).await;
    upload_photo(&client, "id_document", ID_CARD_PHOTO)
        .await
        .expect_success();
    upload_photo(&client, "selfie", PORTRAIT)
        .await
        .expect_success();
    client
}

async fn submit_form(client: &Client, overrides: Value) -> TestResponse {
    client.post("/kyc", build_form(overrides)).await
}

async fn get_user_id(client: &Client) -> Uuid {
    client.get("/me").await.body["id"]
        .as_str()
        .unwrap()
        .parse()
        .unwrap()
}

#[track_caller]
fn assert_decision(response: TestResponse, expected_status: &str, expected_reasons: &[&str]) {
    let result = response.expect_success();
    assert_eq!(
        (&result["status"], &result["reasons"]),
        (&json!(expected_status), &json!(expected_reasons))
    );
}
