use std::sync::Arc;

use anyhow::Context;
use lettre::message::Mailbox;
use reqwest::Url;

use super::{
    HttpGateway, HttpSmsSender, PROVIDER_TIMEOUT, ProviderClient, Providers, S3Settings, S3Storage,
    SmtpEmailSender, SystemClock,
};

#[derive(clap::Args)]
pub struct ProviderSettings {
    #[arg(long, env)]
    gateway_url: Url,
    #[arg(long, env, hide_env_values = true)]
    gateway_api_key: String,
    #[arg(long, env)]
    sms_url: Url,
    #[arg(long, env, hide_env_values = true)]
    sms_api_key: String,
    /// `smtps://user:password@host`, or `smtp://user:password@host?tls=required`.
    #[arg(long, env, hide_env_values = true)]
    smtp_url: String,
    /// Such as `Gaan <reminders@example.com>`.
    #[arg(long, env)]
    email_sender: Mailbox,
    #[command(flatten)]
    storage: S3Settings,
}

impl ProviderSettings {
    pub fn build_providers(&self) -> anyhow::Result<Providers> {
        let gateway =
            ProviderClient::new(&self.gateway_url, &self.gateway_api_key, PROVIDER_TIMEOUT)
                .context("GATEWAY_URL")?;
        let sms = ProviderClient::new(&self.sms_url, &self.sms_api_key, PROVIDER_TIMEOUT)
            .context("SMS_URL")?;
        // Parsed here, because clap would print a malformed value with its password.
        let smtp_url = self.smtp_url.parse().context("SMTP_URL")?;
        Ok(Providers {
            clock: Arc::new(SystemClock),
            gateway: Arc::new(HttpGateway(gateway)),
            sms: Arc::new(HttpSmsSender(sms)),
            email: Arc::new(
                SmtpEmailSender::new(&smtp_url, self.email_sender.clone()).context("SMTP_URL")?,
            ),
            storage: Arc::new(S3Storage::new(&self.storage).context("S3_ENDPOINT")?),
        })
    }
}
