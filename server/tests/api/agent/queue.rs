use chrono::TimeDelta;
use serde_json::{Value, json};

use crate::chat::{ChatFixture, build_message, collect_field, create_agent_client};

async fn get_queue(chat: &ChatFixture, query: &str) -> Value {
    chat.agent
        .get(&format!("/agent/queue?{query}"))
        .await
        .expect_success()
}

#[tokio::test]
async fn orders_by_first_unanswered_message() {
    let chat = ChatFixture::start().await;
    let (_, other_client) = chat.app.create_borrower("0").await;
    chat.send_question("Hello").await;
    chat.app.advance_time(TimeDelta::minutes(3)).await;
    other_client
        .post("/chat/messages", build_message("Hi"))
        .await
        .expect_success();
    chat.app.advance_time(TimeDelta::minutes(1)).await;
    chat.send_question("Anyone?").await;

    let queue = get_queue(&chat, "").await;
    assert_eq!(collect_field(&queue, "waitSeconds"), json!([240, 60]));
    assert_eq!(collect_field(&queue, "preview"), json!(["Anyone?", "Hi"]));
}

#[tokio::test]
async fn pages_threads_with_equal_waits() {
    let chat = ChatFixture::start().await;
    let (other, other_client) = chat.app.create_borrower("0").await;
    chat.send_question("Hello").await;
    other_client
        .post("/chat/messages", build_message("Hi"))
        .await
        .expect_success();

    let first_page = get_queue(&chat, "limit=1").await;
    let cursor = first_page["nextCursor"].as_str().unwrap();
    let last_page = get_queue(&chat, &format!("limit=1&cursor={cursor}")).await;
    assert_eq!(
        collect_field(&last_page, "borrowerId"),
        json!([other.user_id])
    );
}

#[tokio::test]
async fn moves_thread_to_answered_on_reply() {
    let chat = ChatFixture::start().await;
    chat.send_question("Hello").await;
    chat.send_reply("Hi").await;
    assert_eq!(get_queue(&chat, "").await["items"], json!([]));
    let answered = get_queue(&chat, "filter=answered").await;
    assert_eq!(answered["items"][0]["claim"]["agentName"], "Paolo");
}

#[tokio::test]
async fn accepts_one_of_two_simultaneous_replies() {
    let chat = ChatFixture::start().await;
    let colleague = create_agent_client(&chat.app).await;
    let path = chat.build_agent_path("/chat/messages");
    let (first, second) = tokio::join!(
        chat.agent.post(&path, build_message("Hi")),
        colleague.post(&path, build_message("Hello"))
    );
    let mut statuses = [first.status.as_u16(), second.status.as_u16()];
    statuses.sort_unstable();
    assert_eq!(statuses, [200, 409]);
}

#[tokio::test]
async fn holds_claim_for_five_minutes_after_typing() {
    let chat = ChatFixture::start().await;
    let colleague = create_agent_client(&chat.app).await;
    chat.agent
        .post(&chat.build_agent_path("/chat/typing"), json!({}))
        .await
        .expect_success();

    let path = chat.build_agent_path("/chat/messages");
    colleague
        .post(&path, build_message("Hi"))
        .await
        .assert_error(409, "thread_claimed");
    chat.app.advance_time(TimeDelta::minutes(5)).await;
    colleague
        .post(&path, build_message("Hi"))
        .await
        .expect_success();
}

#[tokio::test]
async fn refuses_previous_agent_after_takeover() {
    let chat = ChatFixture::start().await;
    let colleague = create_agent_client(&chat.app).await;
    chat.send_reply("Hi").await;
    colleague
        .post(&chat.build_agent_path("/thread/take-over"), json!({}))
        .await
        .expect_success();
    let response = chat
        .agent
        .post(
            &chat.build_agent_path("/chat/messages"),
            build_message("Hi"),
        )
        .await;
    response.assert_error(409, "thread_claimed");
}

#[tokio::test]
async fn frees_released_thread() {
    let chat = ChatFixture::start().await;
    chat.send_reply("Hi").await;
    chat.agent
        .post(&chat.build_agent_path("/thread/release"), json!({}))
        .await
        .expect_success();
    let lookup = chat
        .agent
        .get(&chat.build_agent_path("/thread"))
        .await
        .expect_success();
    assert_eq!(lookup["thread"]["isOpen"], true);
    assert!(lookup["thread"]["claim"].is_null());
}

#[tokio::test]
async fn removes_closed_thread_from_queue() {
    let chat = ChatFixture::start().await;
    chat.send_question("Salamat!").await;
    let path = chat.build_agent_path("/thread/close");
    chat.agent
        .post(&path, json!({ "lastSeq": 1 }))
        .await
        .expect_success();
    assert_eq!(get_queue(&chat, "").await["items"], json!([]));
    assert_eq!(
        get_queue(&chat, "filter=answered").await["items"],
        json!([])
    );
}

#[tokio::test]
async fn refuses_to_close_over_unseen_message() {
    let chat = ChatFixture::start().await;
    chat.send_question("Salamat!").await;
    chat.send_question("One more thing").await;
    let path = chat.build_agent_path("/thread/close");
    let response = chat.agent.post(&path, json!({ "lastSeq": 1 })).await;
    response.assert_error(409, "thread_changed");
}
