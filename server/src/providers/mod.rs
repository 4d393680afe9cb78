//! Everything outside the process and its database, behind traits that an entry point supplies.

mod clock;
mod email;
mod gateway;
mod sms;
mod storage;

use std::sync::Arc;

pub use clock::{Clock, SystemClock};
pub use email::{Email, EmailSender};
pub use gateway::*;
pub use sms::SmsSender;
pub use storage::ObjectStorage;

#[derive(Clone)]
pub struct Providers {
    pub clock: Arc<dyn Clock>,
    pub sms: Arc<dyn SmsSender>,
    pub email: Arc<dyn EmailSender>,
    pub gateway: Arc<dyn Gateway>,
    pub storage: Arc<dyn ObjectStorage>,
}
