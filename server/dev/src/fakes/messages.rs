use std::sync::{
    Mutex,
    atomic::{AtomicBool, Ordering},
};

use anyhow::ensure;
use async_trait::async_trait;
use gaan_server::providers::{Email, EmailSender, SmsSender};
use serde::Serialize;

pub type FakeSmsSender = Outbox<Sms>;
pub type FakeEmailSender = Outbox<Email>;

#[derive(Clone, Serialize)]
pub struct Sms {
    pub phone: String,
    pub body: String,
}

/// Keeps messages instead of sending them.
pub struct Outbox<T> {
    messages: Mutex<Vec<T>>,
    is_failing: AtomicBool,
}

impl<T> Default for Outbox<T> {
    fn default() -> Self {
        Self {
            messages: Mutex::default(),
            is_failing: AtomicBool::default(),
        }
    }
}

impl<T: Clone> Outbox<T> {
    /// Newest first.
    pub fn list_messages(&self) -> Vec<T> {
        self.messages
            .lock()
            .unwrap()
            .iter()
            .rev()
            .cloned()
            .collect()
    }

    pub fn set_failing(&self, is_failing: bool) {
        self.is_failing.store(is_failing, Ordering::SeqCst);
    }

    fn store_message(&self, message: T) -> anyhow::Result<()> {
        ensure!(
            !self.is_failing.load(Ordering::SeqCst),
            "fake sender is set to fail"
        );
        self.messages.lock().unwrap().push(message);
        Ok(())
    }
}

impl FakeSmsSender {
    /// A code is the first word of its message.
    pub fn find_latest_code(&self, phone: &str) -> Option<String> {
        let messages = self.messages.lock().unwrap();
        let message = messages.iter().rfind(|message| message.phone == phone)?;
        message.body.split(' ').next().map(str::to_owned)
    }
}

#[async_trait]
impl SmsSender for FakeSmsSender {
    async fn send_sms(&self, phone: &str, body: &str) -> anyhow::Result<()> {
        tracing::info!("SMS to {phone}: {body}");
        self.store_message(Sms {
            phone: phone.to_owned(),
            body: body.to_owned(),
        })
    }
}

#[async_trait]
impl EmailSender for FakeEmailSender {
    async fn send_email(&self, email: &Email) -> anyhow::Result<()> {
        self.store_message(email.clone())
    }
}
