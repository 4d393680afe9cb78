use chrono::TimeDelta;
use futures_util::future::join_all;
use gaan_server::live::Topic;
use serde_json::json;

use super::{ChatFixture, build_message, collect_field};
use crate::support::{TestApp, TestSocket};

#[tokio::test]
async fn accepts_message_before_application() {
    let app = TestApp::start().await;
    let client = app.sign_in("09171234567").await;
    let response = client.post("/chat/messages", build_message("Hello")).await;
    assert_eq!(response.expect_success()["seq"], 1);
}

#[tokio::test]
async fn stores_simultaneous_repeats_once() {
    let chat = ChatFixture::start().await;
    let message = build_message("Hello");
    let requests = (0..20).map(|_| chat.client.post("/chat/messages", message.clone()));
    for response in join_all(requests).await {
        assert_eq!(response.expect_success()["seq"], 1);
    }
    let page = chat.client.get("/chat/messages").await.expect_success();
    assert_eq!(collect_field(&page, "body"), json!(["Hello"]));
}

#[tokio::test]
async fn numbers_simultaneous_messages_without_gaps() {
    let chat = ChatFixture::start().await;
    join_all((0..3).map(|_| async { tokio::join!(chat.send_question("?"), chat.send_reply("!")) }))
        .await;
    let page = chat.client.get("/chat/messages").await.expect_success();
    assert_eq!(collect_field(&page, "seq"), json!([6, 5, 4, 3, 2, 1]));
}

#[tokio::test]
async fn pages_history_from_newest() {
    let chat = ChatFixture::start().await;
    for body in ["first", "second", "third"] {
        chat.send_question(body).await;
    }
    let first_page = chat
        .client
        .get("/chat/messages?limit=2")
        .await
        .expect_success();
    let cursor = first_page["nextCursor"].as_str().unwrap();
    let path = format!("/chat/messages?limit=2&cursor={cursor}");
    let last_page = chat.client.get(&path).await.expect_success();
    assert_eq!(
        collect_field(&first_page, "body"),
        json!(["third", "second"])
    );
    assert_eq!(collect_field(&last_page, "body"), json!(["first"]));
    assert!(last_page["nextCursor"].is_null());
}

#[tokio::test]
async fn hides_thread_from_other_borrower() {
    let chat = ChatFixture::start().await;
    chat.send_question("Hello").await;
    let (_, other_client) = chat.app.create_borrower("0").await;
    let page = other_client.get("/chat/messages").await.expect_success();
    assert_eq!(page["items"], json!([]));
}

#[tokio::test]
async fn rejects_blank_message() {
    let chat = ChatFixture::start().await;
    let response = chat
        .client
        .post("/chat/messages", build_message(" \n"))
        .await;
    response.assert_error(422, "message_empty");
}

#[tokio::test]
async fn limits_length_in_characters() {
    let chat = ChatFixture::start().await;
    chat.send_question(&"ñ".repeat(2000)).await;
    let response = chat
        .client
        .post("/chat/messages", build_message(&"ñ".repeat(2001)))
        .await;
    response.assert_error(422, "message_too_long");
}

#[tokio::test]
async fn limits_messages_per_minute() {
    let chat = ChatFixture::start().await;
    for _ in 0..30 {
        chat.send_question("Hello").await;
    }
    let response = chat
        .client
        .post("/chat/messages", build_message("Hello"))
        .await;
    response.assert_error(429, "message_rate_limited");
    chat.app.advance_time(TimeDelta::minutes(1)).await;
    assert_eq!(chat.send_question("Hello").await["seq"], 31);
}

#[tokio::test]
async fn delivers_reply_to_borrower_on_another_replica() {
    let chat = ChatFixture::start().await;
    let replica = chat.app.start_replica().await;
    let mut socket = TestSocket::connect(&replica, &chat.borrower.token)
        .await
        .unwrap();
    chat.send_reply("It came in at 9:33").await;

    socket.wait_for_topic(Topic::Chat).await;
    let replica_client = replica.create_client(&chat.borrower.token);
    let page = replica_client.get("/chat/messages").await.expect_success();
    assert_eq!(page["items"][0]["body"], "It came in at 9:33");
    assert_eq!(page["items"][0]["agentName"], "Paolo");
}

#[tokio::test]
async fn notifies_once_for_unread_replies() {
    let chat = ChatFixture::start().await;
    chat.send_reply("First").await;
    chat.send_reply("Second").await;
    let page = chat.client.get("/notifications").await.expect_success();
    assert_eq!(collect_field(&page, "kind"), json!(["chat_reply"]));
}
