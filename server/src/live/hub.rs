//! Delivers events to this replica's sockets.

use std::{
    collections::HashMap,
    sync::{Mutex, MutexGuard, PoisonError},
};

use serde::{Deserialize, Serialize};
use tokio::sync::{broadcast, mpsc};
use utoipa::ToSchema;
use uuid::Uuid;

const SOCKET_BUFFER_SIZE: usize = 16;
const RELAY_BUFFER_SIZE: usize = 10_000;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum Topic {
    /// The socket is authenticated, or events may have been missed.
    Ready,
    Heartbeat,
    /// The borrower's money, loans or profile changed.
    Account,
    Notification,
    Chat,
    Typing,
    Sale,
    Queue,
}

#[derive(Clone, Copy, Debug, Serialize, Deserialize, ToSchema)]
pub struct LiveEvent {
    pub topic: Topic,
    #[schema(required)]
    pub id: Option<Uuid>,
}

impl LiveEvent {
    pub(super) const READY: Self = Self {
        topic: Topic::Ready,
        id: None,
    };
    pub(super) const HEARTBEAT: Self = Self {
        topic: Topic::Heartbeat,
        id: None,
    };
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize)]
pub enum Audience {
    Borrower(Uuid),
    /// The cashiers of one store.
    Store(Uuid),
    Agents,
}

pub(super) type AddressedEvent = (Audience, LiveEvent);
type Channels = HashMap<Audience, broadcast::Sender<LiveEvent>>;

pub struct LiveHub {
    channels: Mutex<Channels>,
    relay_sender: mpsc::Sender<AddressedEvent>,
    pub(super) relay_receiver: tokio::sync::Mutex<mpsc::Receiver<AddressedEvent>>,
}

impl Default for LiveHub {
    fn default() -> Self {
        let (relay_sender, relay_receiver) = mpsc::channel(RELAY_BUFFER_SIZE);
        Self {
            channels: Mutex::default(),
            relay_sender,
            relay_receiver: relay_receiver.into(),
        }
    }
}

impl LiveHub {
    /// Sends an event to `audience` on every replica. Call it after the commit.
    pub fn publish_event(&self, audience: Audience, topic: Topic, id: Option<Uuid>) {
        let event = LiveEvent { topic, id };
        self.deliver_event(audience, event);
        if self.relay_sender.try_send((audience, event)).is_err() {
            tracing::debug!(
                ?topic,
                "relay buffer is full; other replicas miss this event"
            );
        }
    }

    pub(super) fn deliver_event(&self, audience: Audience, event: LiveEvent) {
        if let Some(channel) = self.lock_channels().get(&audience) {
            // An error means that the last socket has just closed.
            channel.send(event).ok();
        }
    }

    pub(super) fn deliver_to_all(&self, event: LiveEvent) {
        for channel in self.lock_channels().values() {
            channel.send(event).ok();
        }
    }

    pub(super) fn subscribe(&self, audience: Audience) -> broadcast::Receiver<LiveEvent> {
        let mut channels = self.lock_channels();
        channels
            .entry(audience)
            .or_insert_with(|| broadcast::Sender::new(SOCKET_BUFFER_SIZE))
            .subscribe()
    }

    pub(super) fn remove_unused_channel(&self, audience: Audience) {
        let mut channels = self.lock_channels();
        if channels
            .get(&audience)
            .is_some_and(|channel| channel.receiver_count() == 0)
        {
            channels.remove(&audience);
        }
    }

    fn lock_channels(&self) -> MutexGuard<'_, Channels> {
        self.channels.lock().unwrap_or_else(PoisonError::into_inner)
    }
}
