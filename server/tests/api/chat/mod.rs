mod attachments;
mod messages;
mod status;

use gaan_dev::{
    borrowers::TestBorrower,
    staff::{StaffOptions, create_staff},
};
use gaan_server::auth::Role;
use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::{Client, TestApp};

/// One approved borrower and one agent.
pub struct ChatFixture {
    pub app: TestApp,
    pub borrower: TestBorrower,
    pub client: Client,
    pub agent: Client,
}

pub fn build_message(body: &str) -> Value {
    json!({ "clientId": Uuid::new_v4(), "body": body })
}

/// Collects `field` from each item of a list response.
pub fn collect_field(page: &Value, field: &str) -> Value {
    let items = page["items"].as_array().unwrap();
    items.iter().map(|item| item[field].clone()).collect()
}

pub async fn create_agent_client(app: &TestApp) -> Client {
    let agent = create_staff(&app.dev, StaffOptions::new(Role::Agent)).await;
    app.create_client(&agent.unwrap().token)
}

impl ChatFixture {
    pub async fn start() -> Self {
        let app = TestApp::start().await;
        let (borrower, client) = app.create_borrower("2000").await;
        let agent = create_agent_client(&app).await;
        Self {
            app,
            borrower,
            client,
            agent,
        }
    }

    pub fn build_agent_path(&self, suffix: &str) -> String {
        format!("/agent/borrowers/{}{suffix}", self.borrower.user_id)
    }

    pub async fn send_question(&self, body: &str) -> Value {
        self.client
            .post("/chat/messages", build_message(body))
            .await
            .expect_success()
    }

    pub async fn send_reply(&self, body: &str) -> Value {
        let path = self.build_agent_path("/chat/messages");
        self.agent
            .post(&path, build_message(body))
            .await
            .expect_success()
    }

    pub async fn get_status(&self) -> Value {
        self.client.get("/chat").await.expect_success()
    }
}
