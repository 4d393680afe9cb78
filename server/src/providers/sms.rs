use async_trait::async_trait;

#[async_trait]
pub trait SmsSender: Send + Sync {
    /// `body` is ASCII, has no link and is under 160 characters, as local carriers require.
    async fn send_sms(&self, phone: &str, body: &str) -> anyhow::Result<()>;
}
