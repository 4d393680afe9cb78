use chrono::TimeDelta;
use serde_json::{Value, json};

use crate::chat::{ChatFixture, collect_field};

async fn get_audit_log(chat: &ChatFixture) -> Value {
    chat.agent
        .get(&chat.build_agent_path("/audit"))
        .await
        .expect_success()
}

#[tokio::test]
async fn logs_each_kind_of_view() {
    let chat = ChatFixture::start().await;
    chat.send_question("Hello").await;
    chat.agent.get("/agent/queue").await.expect_success();
    chat.agent
        .post("/agent/search", json!({ "query": "Maria" }))
        .await
        .expect_success();
    for suffix in ["/chat/messages", "", "/application", "/audit"] {
        chat.agent
            .get(&chat.build_agent_path(suffix))
            .await
            .expect_success();
    }
    let expected = json!([
        "audit_log_viewed",
        "application_viewed",
        "summary_viewed",
        "chat_viewed",
        "listed_in_search",
        "listed_in_queue"
    ]);
    assert_eq!(
        collect_field(&get_audit_log(&chat).await, "action"),
        expected
    );
}

#[tokio::test]
async fn logs_live_view_once_in_five_minutes() {
    let chat = ChatFixture::start().await;
    for minutes in [0, 4, 1] {
        chat.app.advance_time(TimeDelta::minutes(minutes)).await;
        chat.agent
            .get(&chat.build_agent_path("/chat/messages"))
            .await
            .expect_success();
    }
    let actions = collect_field(&get_audit_log(&chat).await, "action");
    assert_eq!(actions, json!(["chat_viewed", "chat_viewed"]));
}

#[tokio::test]
async fn logs_decision_with_agent_and_reason() {
    let chat = ChatFixture::start().await;
    let request = json!({ "reason": "suspected_fraud" });
    chat.agent
        .post(&chat.build_agent_path("/freeze"), request)
        .await
        .expect_success();
    let entry = &get_audit_log(&chat).await["items"][0];
    assert_eq!(entry["action"], "borrowing_frozen");
    assert_eq!(entry["reason"], "suspected_fraud");
    assert_eq!(entry["agentName"], "Paolo Reyes");
}

#[tokio::test]
async fn refuses_changes_to_entries() {
    let chat = ChatFixture::start().await;
    get_audit_log(&chat).await;
    for statement in [
        "DELETE FROM audit_entries",
        "UPDATE audit_entries SET action = ''",
    ] {
        let error = sqlx::query(statement)
            .execute(&chat.app.state.pool)
            .await
            .unwrap_err();
        assert!(error.to_string().contains("append-only"), "{error}");
    }
}
