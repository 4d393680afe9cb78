use anyhow::anyhow;
use async_trait::async_trait;
use lettre::{
    AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor,
    message::{Mailbox, header::ContentType},
};
use reqwest::Url;

use super::{Email, EmailSender, PROVIDER_TIMEOUT, http_client::require_encryption};

pub struct SmtpEmailSender {
    transport: AsyncSmtpTransport<Tokio1Executor>,
    sender: Mailbox,
}

impl SmtpEmailSender {
    pub fn new(url: &Url, sender: Mailbox) -> anyhow::Result<Self> {
        let requires_starttls = url
            .query_pairs()
            .any(|(name, value)| name == "tls" && value == "required");
        require_encryption(url, url.scheme() == "smtps" || requires_starttls)?;
        let builder = AsyncSmtpTransport::<Tokio1Executor>::from_url(url.as_str())?;
        Ok(Self {
            transport: builder.timeout(Some(PROVIDER_TIMEOUT)).build(),
            sender,
        })
    }
}

#[async_trait]
impl EmailSender for SmtpEmailSender {
    async fn send_email(&self, email: &Email) -> anyhow::Result<()> {
        let message = Message::builder()
            .from(self.sender.clone())
            .to(Mailbox::new(None, email.recipient.parse()?))
            .subject(&email.subject)
            .header(ContentType::TEXT_PLAIN)
            .body(email.body.clone())?;
        let delivery = tokio::time::timeout(PROVIDER_TIMEOUT, self.transport.send(message)).await?;
        // A server's reply can quote the recipient, which must not reach the logs.
        delivery.map_err(|error| match error.status() {
            Some(status) => anyhow!("SMTP server replied {status}"),
            None => error.into(),
        })?;
        Ok(())
    }
}
