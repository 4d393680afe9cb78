use chrono::TimeDelta;
use gaan_dev::applicants::{create_applicant, create_application_request, parse_income};
use gaan_server::live::Topic;
use serde_json::{Value, json};

use crate::{
    chat::{ChatFixture, build_message, collect_field},
    support::{Client, TestSocket},
};

const APPLICANT_PHONE: &str = "+639281234567";

struct ReviewFixture {
    chat: ChatFixture,
    token: String,
    applicant: Client,
    path: String,
}

impl ReviewFixture {
    /// The applicant's income is low, and their ID is the approved borrower's if `is_duplicate`.
    async fn start(is_duplicate: bool) -> Self {
        let chat = ChatFixture::start().await;
        let mut request = create_application_request();
        request.monthly_income = parse_income("7500");
        if is_duplicate {
            request.id_number = chat.borrower.id_number.clone();
        }
        let applicant = create_applicant(&chat.app.dev, APPLICANT_PHONE, request)
            .await
            .unwrap();
        Self {
            path: format!("/agent/borrowers/{}/application", applicant.user_id),
            applicant: chat.app.create_client(&applicant.token),
            token: applicant.token,
            chat,
        }
    }

    /// Returns the error code, or null on success.
    async fn decide(&self, action: &str, request: Value) -> Value {
        let response = self
            .chat
            .agent
            .post(&format!("{}/{action}", self.path), request)
            .await;
        assert_eq!(
            response.status.is_success(),
            response.body.is_null(),
            "{response:?}"
        );
        response.body["code"].clone()
    }

    async fn approve(&self, credit_limit: &str) -> Value {
        self.decide("approve", json!({ "creditLimit": credit_limit }))
            .await
    }

    async fn move_account(&self) -> Value {
        let request = json!({ "existingBorrowerId": self.chat.borrower.user_id });
        self.decide("move-account", request).await
    }

    async fn get_as_agent(&self, path: &str) -> Value {
        self.chat.agent.get(path).await.expect_success()
    }
}

#[tokio::test]
async fn lists_application_until_decided() {
    let review = ReviewFixture::start(false).await;
    let queue = review.get_as_agent("/agent/reviews").await;
    assert_eq!(collect_field(&queue, "reasons"), json!([["income_low"]]));
    review.approve("5000").await;
    assert_eq!(
        review.get_as_agent("/agent/workload").await["reviewCount"],
        0
    );
}

#[tokio::test]
async fn shows_approval_to_applicant_live() {
    let review = ReviewFixture::start(false).await;
    let mut socket = TestSocket::connect(&review.chat.app, &review.token)
        .await
        .unwrap();
    review.approve("5000").await;
    socket.wait_for_topic(Topic::Account).await;
    let account = review.applicant.get("/account").await.expect_success();
    assert_eq!(account["creditLimit"], "5000.00");
}

#[tokio::test]
async fn shows_rejection_reason_to_applicant() {
    let review = ReviewFixture::start(false).await;
    review
        .decide("reject", json!({ "reason": " The ID is blurred. " }))
        .await;
    let result = review.applicant.get("/kyc").await.expect_success();
    assert!(
        result
            .to_string()
            .contains(r#""rejectionNote":"The ID is blurred.""#),
        "{result}"
    );
}

#[tokio::test]
async fn refuses_blank_rejection_reason() {
    let review = ReviewFixture::start(false).await;
    assert_eq!(
        review.decide("reject", json!({ "reason": " " })).await,
        "field_required"
    );
}

#[tokio::test]
async fn refuses_limit_above_maximum() {
    let review = ReviewFixture::start(false).await;
    assert_eq!(review.approve("150000.01").await, "credit_limit_invalid");
}

#[tokio::test]
async fn applies_one_of_two_simultaneous_decisions() {
    let review = ReviewFixture::start(false).await;
    let codes = tokio::join!(
        review.approve("5000"),
        review.decide("reject", json!({ "reason": "No" }))
    );
    let refusals: Vec<_> = [codes.0, codes.1]
        .into_iter()
        .filter(|code| !code.is_null())
        .collect();
    assert_eq!(refusals, ["application_not_in_review"]);
}

#[tokio::test]
async fn logs_view_of_duplicate_account() {
    let review = ReviewFixture::start(true).await;
    let details = review.get_as_agent(&review.path).await;
    assert_eq!(
        details["duplicates"][0]["phone"],
        review.chat.borrower.phone
    );
    let log = review
        .get_as_agent(&review.chat.build_agent_path("/audit"))
        .await;
    assert_eq!(collect_field(&log, "action"), json!(["application_viewed"]));
}

#[tokio::test]
async fn refuses_second_limit_for_duplicate_id() {
    let review = ReviewFixture::start(true).await;
    assert_eq!(review.approve("5000").await, "id_already_approved");
}

#[tokio::test]
async fn move_opens_existing_account_from_new_number() {
    let review = ReviewFixture::start(true).await;
    review.move_account().await;
    let client = review.chat.app.sign_in(APPLICANT_PHONE).await;
    let user = client.get("/me").await.expect_success();
    assert_eq!(user["id"], json!(review.chat.borrower.user_id));
}

#[tokio::test]
async fn move_revokes_sessions_of_both_accounts() {
    let review = ReviewFixture::start(true).await;
    review.move_account().await;
    for client in [&review.applicant, &review.chat.client] {
        client.get("/me").await.assert_error(401, "unauthenticated");
    }
}

#[tokio::test]
async fn move_holds_borrowing_for_24_hours() {
    let review = ReviewFixture::start(true).await;
    review.move_account().await;
    let client = review.chat.app.sign_in(APPLICANT_PHONE).await;
    for (hours, expected) in [(23, json!("security_hold")), (1, Value::Null)] {
        review.chat.app.advance_time(TimeDelta::hours(hours)).await;
        let account = client.get("/account").await.expect_success();
        assert_eq!(account["borrowingBlock"]["code"], expected);
    }
}

#[tokio::test]
async fn move_takes_applicant_out_of_both_queues() {
    let review = ReviewFixture::start(true).await;
    review
        .applicant
        .post("/chat/messages", build_message("I lost my SIM"))
        .await
        .expect_success();
    review.move_account().await;
    let expected = json!({ "waitingChatCount": 0, "reviewCount": 0 });
    assert_eq!(review.get_as_agent("/agent/workload").await, expected);
}

#[tokio::test]
async fn refuses_move_to_account_with_other_id() {
    let review = ReviewFixture::start(false).await;
    assert_eq!(review.move_account().await, "id_number_mismatch");
    let user = review.applicant.get("/me").await.expect_success();
    assert_eq!(user["kycStatus"], "review");
}

#[tokio::test]
async fn move_erases_duplicate_application_after_30_days() {
    let review = ReviewFixture::start(true).await;
    review.move_account().await;
    review.chat.app.advance_time(TimeDelta::days(31)).await;
    review.chat.app.run_jobs().await;
    let response = review.chat.agent.get(&review.path).await;
    response.assert_error(404, "not_found");
}
