use chrono::TimeDelta;
use gaan_server::live::Topic;
use serde_json::json;

use super::ChatFixture;
use crate::support::TestSocket;

#[tokio::test]
async fn counts_replies_after_read_mark_as_unread() {
    let chat = ChatFixture::start().await;
    chat.send_question("Hello").await;
    chat.send_reply("First").await;
    chat.send_reply("Second").await;
    assert_eq!(chat.get_status().await["unreadCount"], 2);
    chat.client
        .post("/chat/read", json!({ "lastSeq": 2 }))
        .await
        .expect_success();
    assert_eq!(chat.get_status().await["unreadCount"], 1);
}

#[tokio::test]
async fn shows_how_far_agent_has_read() {
    let chat = ChatFixture::start().await;
    chat.send_question("First").await;
    chat.send_question("Second").await;
    assert_eq!(chat.get_status().await["peerReadSeq"], 0);
    let path = chat.build_agent_path("/chat/read");
    chat.agent
        .post(&path, json!({ "lastSeq": 1 }))
        .await
        .expect_success();
    assert_eq!(chat.get_status().await["peerReadSeq"], 1);
}

#[tokio::test]
async fn delivers_agent_typing_to_borrower() {
    let chat = ChatFixture::start().await;
    let mut socket = TestSocket::connect(&chat.app, &chat.borrower.token)
        .await
        .unwrap();
    let path = chat.build_agent_path("/chat/typing");
    chat.agent.post(&path, json!({})).await.expect_success();
    let event = socket.wait_for_topic(Topic::Typing).await;
    assert_eq!(event.id, Some(chat.borrower.user_id));
}

#[tokio::test]
async fn reports_no_reply_time_until_a_question_is_answered() {
    let chat = ChatFixture::start().await;
    chat.send_reply("Unprompted").await;
    assert!(chat.get_status().await["typicalReplySeconds"].is_null());
}

#[tokio::test]
async fn reports_median_reply_time() {
    let chat = ChatFixture::start().await;
    for minutes in [40, 1, 4] {
        chat.send_question("Hello").await;
        chat.app.advance_time(TimeDelta::minutes(minutes)).await;
        chat.send_reply("Hi").await;
    }
    assert_eq!(chat.get_status().await["typicalReplySeconds"], 240);
}

#[tokio::test]
async fn drops_reply_time_after_a_week() {
    let chat = ChatFixture::start().await;
    chat.send_question("Hello").await;
    chat.send_reply("Hi").await;
    chat.app.advance_time(TimeDelta::days(7)).await;
    assert!(chat.get_status().await["typicalReplySeconds"].is_null());
}
