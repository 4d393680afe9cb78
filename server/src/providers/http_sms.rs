use async_trait::async_trait;
use reqwest::Method;
use serde_json::json;

use super::{ProviderClient, SmsSender};

/// Speaks the contract in docs/gateway.md.
pub struct HttpSmsSender(pub ProviderClient);

#[async_trait]
impl SmsSender for HttpSmsSender {
    async fn send_sms(&self, phone: &str, body: &str) -> anyhow::Result<()> {
        let request = self
            .0
            .build_request(Method::POST, "/messages")
            .json(&json!({ "phone": phone, "body": body }));
        let status = request.send().await?.status();
        anyhow::ensure!(status.is_success(), "POST /messages returned {status}");
        Ok(())
    }
}
