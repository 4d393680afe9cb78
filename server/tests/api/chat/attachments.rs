use chrono::TimeDelta;
use gaan_dev::applicants::NO_FACE_PHOTO;
use reqwest::{
    Method, StatusCode,
    multipart::{Form, Part},
};
use serde_json::{Value, json};
use uuid::Uuid;

use super::{ChatFixture, build_message};
use crate::support::Client;

fn build_message_with(field: &str, value: Value) -> Value {
    let mut message = build_message("");
    message[field] = value;
    message
}

async fn upload_photo(client: &Client) -> String {
    let form = Form::new().part("photo", Part::bytes(NO_FACE_PHOTO));
    let request = client.build_request(Method::POST, "/chat/photos");
    let photo = client.send(request.multipart(form)).await.expect_success();
    photo["photoId"].as_str().unwrap().to_owned()
}

async fn send_photo(client: &Client) -> String {
    let photo_id = upload_photo(client).await;
    let message = build_message_with("photoId", json!(photo_id));
    client
        .post("/chat/messages", message)
        .await
        .expect_success();
    photo_id
}

async fn create_payment(chat: &ChatFixture) -> (Uuid, Value) {
    let loan_id = chat.app.create_zero_interest_loan(&chat.borrower).await;
    let request = json!({ "loanId": loan_id, "method": "wallet", "amount": "974.00" });
    let payment = chat
        .client
        .post("/payments", request)
        .await
        .expect_success();
    (loan_id, payment["id"].clone())
}

#[tokio::test]
async fn serves_photo_to_its_borrower_and_agents() {
    let chat = ChatFixture::start().await;
    let photo_id = send_photo(&chat.client).await;
    let own_view = chat.client.get(&format!("/chat/photos/{photo_id}")).await;
    let agent_view = chat
        .agent
        .get(&chat.build_agent_path(&format!("/photos/{photo_id}")))
        .await;
    assert_eq!([own_view.status, agent_view.status], [StatusCode::OK; 2]);
}

#[tokio::test]
async fn hides_photo_from_other_borrower() {
    let chat = ChatFixture::start().await;
    let (_, other_client) = chat.app.create_borrower("0").await;
    let photo_id = send_photo(&other_client).await;
    let response = chat.client.get(&format!("/chat/photos/{photo_id}")).await;
    response.assert_error(404, "not_found");
}

#[tokio::test]
async fn refuses_agent_photo_path_of_wrong_borrower() {
    let chat = ChatFixture::start().await;
    let (_, other_client) = chat.app.create_borrower("0").await;
    let photo_id = send_photo(&other_client).await;
    let response = chat
        .agent
        .get(&chat.build_agent_path(&format!("/photos/{photo_id}")))
        .await;
    response.assert_error(404, "not_found");
}

#[tokio::test]
async fn deletes_only_unsent_photo_after_an_hour() {
    let chat = ChatFixture::start().await;
    let photo_ids = [
        send_photo(&chat.client).await,
        upload_photo(&chat.client).await,
    ];
    chat.app.advance_time(TimeDelta::hours(1)).await;
    chat.app.run_jobs().await;
    for (photo_id, expected) in photo_ids
        .iter()
        .zip([StatusCode::OK, StatusCode::NOT_FOUND])
    {
        let path = chat.build_agent_path(&format!("/photos/{photo_id}"));
        assert_eq!(chat.agent.get(&path).await.status, expected);
    }
}

#[tokio::test]
async fn describes_attached_loan_and_payment() {
    let chat = ChatFixture::start().await;
    let (loan_id, payment_id) = create_payment(&chat).await;
    for (kind, id, amount) in [
        ("loan", json!(loan_id), "11690.00"),
        ("payment", payment_id, "974.00"),
    ] {
        let message = build_message_with("attachment", json!({ "kind": kind, "id": id }));
        let sent = chat
            .client
            .post("/chat/messages", message)
            .await
            .expect_success();
        assert_eq!(sent["attachment"]["kind"], kind);
        assert_eq!(sent["attachment"]["amount"], amount);
    }
}

#[tokio::test]
async fn rejects_content_of_other_borrower() {
    let chat = ChatFixture::start().await;
    let (loan_id, payment_id) = create_payment(&chat).await;
    let (_, other_client) = chat.app.create_borrower("0").await;
    for message in [
        build_message_with("attachment", json!({ "kind": "loan", "id": loan_id })),
        build_message_with("attachment", json!({ "kind": "payment", "id": payment_id })),
        build_message_with("photoId", json!(upload_photo(&chat.client).await)),
    ] {
        let response = other_client.post("/chat/messages", message).await;
        response.assert_error(404, "not_found");
    }
}
