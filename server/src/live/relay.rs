//! Carries events between replicas with `NOTIFY`. `NOTIFY` serialises commits, so events are
//! sent in batches outside the money transactions.

use std::time::Duration;

use serde::{Deserialize, Serialize};
use sqlx::{PgPool, postgres::PgListener};
use tokio_util::{sync::CancellationToken, task::TaskTracker};
use uuid::Uuid;

use super::hub::{AddressedEvent, LiveEvent};
use crate::AppState;

const CHANNEL: &str = "live_events";
/// Keeps a batch under PostgreSQL's 8,000-byte payload limit.
const MAX_BATCH_SIZE: usize = 50;
const BATCH_INTERVAL: Duration = Duration::from_millis(10);
const RECONNECT_DELAY: Duration = Duration::from_secs(1);

#[derive(Serialize, Deserialize)]
struct Batch {
    replica_id: Uuid,
    events: Vec<AddressedEvent>,
}

pub async fn start_relay(
    state: &AppState,
    tasks: &TaskTracker,
    shutdown: &CancellationToken,
) -> sqlx::Result<()> {
    let replica_id = Uuid::new_v4();
    let listener = connect_listener(&state.pool).await?;
    tasks.spawn(
        shutdown
            .clone()
            .run_until_cancelled_owned(send_batches(state.clone(), replica_id)),
    );
    tasks.spawn(shutdown.clone().run_until_cancelled_owned(receive_batches(
        state.clone(),
        replica_id,
        listener,
    )));
    Ok(())
}

async fn connect_listener(pool: &PgPool) -> sqlx::Result<PgListener> {
    let mut listener = PgListener::connect_with(pool).await?;
    listener.eager_reconnect(false);
    listener.listen(CHANNEL).await?;
    Ok(listener)
}

async fn send_batches(state: AppState, replica_id: Uuid) {
    let mut receiver = state.live.relay_receiver.lock().await;
    loop {
        let mut events = Vec::new();
        let event_count = receiver.recv_many(&mut events, MAX_BATCH_SIZE).await;
        let payload = serde_json::json!(Batch { replica_id, events }).to_string();
        while let Err(error) = sqlx::query!("SELECT pg_notify($1, $2)", CHANNEL, payload)
            .execute(&state.pool)
            .await
        {
            tracing::warn!(%error, event_count, "NOTIFY failed");
            tokio::time::sleep(RECONNECT_DELAY).await;
        }
        if event_count < MAX_BATCH_SIZE {
            tokio::time::sleep(BATCH_INTERVAL).await;
        }
    }
}

async fn receive_batches(state: AppState, replica_id: Uuid, mut listener: PgListener) {
    loop {
        while let Ok(Some(notice)) = listener.try_recv().await {
            match serde_json::from_str::<Batch>(notice.payload()) {
                Ok(batch) if batch.replica_id == replica_id => {}
                Ok(batch) => {
                    for (audience, event) in batch.events {
                        state.live.deliver_event(audience, event);
                    }
                }
                Err(error) => tracing::warn!(%error, "live event batch is malformed"),
            }
        }
        listener = reconnect_listener(&state.pool).await;
        // Notices sent during the outage are lost, so every client refetches.
        state.live.deliver_to_all(LiveEvent::READY);
    }
}

async fn reconnect_listener(pool: &PgPool) -> PgListener {
    loop {
        match connect_listener(pool).await {
            Ok(listener) => return listener,
            Err(error) => tracing::warn!(%error, "LISTEN failed"),
        }
        tokio::time::sleep(RECONNECT_DELAY).await;
    }
}
