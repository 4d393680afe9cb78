use async_trait::async_trait;
use serde::Serialize;

#[derive(Clone, Serialize)]
pub struct Email {
    pub recipient: String,
    pub subject: String,
    /// Plain text.
    pub body: String,
}

#[async_trait]
pub trait EmailSender: Send + Sync {
    async fn send_email(&self, email: &Email) -> anyhow::Result<()>;
}
