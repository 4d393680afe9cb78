use gaan_dev::borrowers::BorrowerOptions;
use serde_json::{Value, json};

use crate::chat::{ChatFixture, collect_field};

const FULL_NAME: &str = "Ma. Niña Dela Cruz-O'Neil Jr.";

async fn start_with_search_target() -> ChatFixture {
    let chat = ChatFixture::start().await;
    let options = BorrowerOptions {
        full_name: FULL_NAME.to_owned(),
        phone: Some("09281234567".to_owned()),
        ..BorrowerOptions::default()
    };
    chat.app.create_borrower_with(options).await;
    chat
}

async fn search_names(chat: &ChatFixture, query: &str) -> Value {
    let response = chat
        .agent
        .post("/agent/search", json!({ "query": query }))
        .await;
    collect_field(&response.expect_success(), "fullName")
}

async fn get_overview(chat: &ChatFixture) -> Value {
    chat.agent
        .get(&chat.build_agent_path(""))
        .await
        .expect_success()
}

async fn get_borrowing_block(chat: &ChatFixture) -> Value {
    chat.client.get("/account").await.expect_success()["borrowingBlock"]["code"].clone()
}

#[tokio::test]
async fn finds_phone_in_every_spelling() {
    let chat = start_with_search_target().await;
    for query in [
        "09281234567",
        "(0928) 123-4567",
        "9281234567",
        "639281234567",
        "+63 0928 123 4567",
        "00639281234567",
        "0928 12",
    ] {
        assert_eq!(
            search_names(&chat, query).await,
            json!([FULL_NAME]),
            "{query}"
        );
    }
}

#[tokio::test]
async fn finds_name_without_accents_case_or_order() {
    let chat = start_with_search_target().await;
    for query in [
        "nina",
        "NIÑA",
        "cruz, niña",
        "dela cr",
        "oneil",
        "O’Neil",
        FULL_NAME,
    ] {
        assert_eq!(
            search_names(&chat, query).await,
            json!([FULL_NAME]),
            "{query}"
        );
    }
}

#[tokio::test]
async fn finds_name_with_any_spacing() {
    let chat = start_with_search_target().await;
    for query in ["delacruz", "de la cruz", "delacruz nina"] {
        assert_eq!(
            search_names(&chat, query).await,
            json!([FULL_NAME]),
            "{query}"
        );
    }
}

#[tokio::test]
async fn requires_every_word_of_the_name() {
    let chat = start_with_search_target().await;
    assert_eq!(search_names(&chat, "oneil rosa").await, json!([]));
}

#[tokio::test]
async fn treats_search_operators_as_text() {
    let chat = start_with_search_target().await;
    for query in ["", "%", "!zz | :*", "日本", "09"] {
        assert_eq!(search_names(&chat, query).await, json!([]), "{query}");
    }
}

#[tokio::test]
async fn omits_staff_from_search() {
    let chat = ChatFixture::start().await;
    assert_eq!(search_names(&chat, "Paolo").await, json!([]));
}

#[tokio::test]
async fn summarizes_loans_and_payments() {
    let chat = ChatFixture::start().await;
    let loan_id = chat.app.create_zero_interest_loan(&chat.borrower).await;
    let request = json!({ "loanId": loan_id, "method": "wallet", "amount": "974.00" });
    chat.client
        .post("/payments", request)
        .await
        .expect_success();

    let overview = get_overview(&chat).await;
    assert_eq!(overview["loans"][0]["totalUnpaid"], "10716.00");
    assert_eq!(overview["payments"][0]["amount"], "974.00");
    assert_eq!(overview["account"]["walletBalance"], "1035.74");
}

#[tokio::test]
async fn flags_overdue_borrower() {
    let chat = ChatFixture::start().await;
    chat.app.create_zero_interest_loan(&chat.borrower).await;
    chat.app.set_time("2027-02-11 00:00").await;
    assert_eq!(get_overview(&chat).await["flags"], json!(["overdue"]));
}

#[tokio::test]
async fn blocks_borrowing_only_while_frozen() {
    let chat = ChatFixture::start().await;
    let request = json!({ "reason": "lost_phone" });
    chat.agent
        .post(&chat.build_agent_path("/freeze"), request)
        .await
        .expect_success();
    assert_eq!(get_borrowing_block(&chat).await, "borrowing_frozen");
    chat.agent
        .post(&chat.build_agent_path("/unfreeze"), json!({}))
        .await
        .expect_success();
    assert!(get_borrowing_block(&chat).await.is_null());
}
