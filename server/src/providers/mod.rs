//! Everything outside the process and its database, behind traits that an entry point supplies.

mod clock;
mod email;
mod gateway;
mod http_client;
mod http_gateway;
mod http_sms;
mod s3;
mod settings;
mod sms;
mod smtp;
mod storage;

use std::sync::Arc;

pub use clock::{Clock, SystemClock};
pub use email::{Email, EmailSender};
pub use gateway::*;
pub use http_client::{PROVIDER_TIMEOUT, ProviderClient};
pub use http_gateway::HttpGateway;
pub use http_sms::HttpSmsSender;
pub use s3::{S3Settings, S3Storage};
pub use settings::ProviderSettings;
pub use sms::SmsSender;
pub use smtp::SmtpEmailSender;
pub use storage::ObjectStorage;

#[derive(Clone)]
pub struct Providers {
    pub clock: Arc<dyn Clock>,
    pub sms: Arc<dyn SmsSender>,
    pub email: Arc<dyn EmailSender>,
    pub gateway: Arc<dyn Gateway>,
    pub storage: Arc<dyn ObjectStorage>,
}
