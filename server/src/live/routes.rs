use std::time::Duration;

use axum::{
    extract::{
        State, WebSocketUpgrade,
        ws::{Message, WebSocket, rejection::WebSocketUpgradeRejection},
    },
    response::Response,
};
use serde::Deserialize;
use tokio::{
    sync::broadcast,
    time::{Instant, interval_at, timeout},
};

use super::hub::{Audience, LiveEvent};
use crate::{
    AppState,
    auth::{Role, Session, authenticate_token},
    http::{ApiResult, errors::REQUEST_MALFORMED},
};

const MAX_MESSAGE_BYTES: usize = 1024;
const AUTHENTICATION_TIMEOUT: Duration = Duration::from_secs(10);
const SEND_TIMEOUT: Duration = Duration::from_secs(10);
const HEARTBEAT_INTERVAL: Duration = Duration::from_secs(25);

#[derive(Deserialize)]
struct FirstMessage {
    token: String,
}

/// Opens the WebSocket. The client sends `{"token": "…"}` once, then receives `LiveEvent` messages.
#[utoipa::path(get, path = "/ws", tag = "live", responses((status = SWITCHING_PROTOCOLS)))]
pub async fn open_socket(
    State(state): State<AppState>,
    upgrade: Result<WebSocketUpgrade, WebSocketUpgradeRejection>,
) -> ApiResult<Response> {
    let upgrade =
        upgrade.map_err(|rejection| REQUEST_MALFORMED.with_detail(rejection.body_text()))?;
    Ok(upgrade
        .read_buffer_size(MAX_MESSAGE_BYTES)
        .max_frame_size(MAX_MESSAGE_BYTES)
        .max_message_size(MAX_MESSAGE_BYTES)
        .on_upgrade(|socket| serve_socket(state, socket)))
}

async fn serve_socket(state: AppState, mut socket: WebSocket) {
    let Some(token) = receive_token(&mut socket).await else {
        return;
    };
    let Ok(session) = authenticate_token(&state, &token).await else {
        return;
    };
    let audience = select_audience(session);
    forward_events(&state, &token, socket, state.live.subscribe(audience)).await;
    state.live.remove_unused_channel(audience);
}

async fn receive_token(socket: &mut WebSocket) -> Option<String> {
    let message = timeout(AUTHENTICATION_TIMEOUT, socket.recv())
        .await
        .ok()??
        .ok()?;
    let FirstMessage { token } = serde_json::from_slice(&message.into_data()).ok()?;
    Some(token)
}

fn select_audience(session: Session) -> Audience {
    match (session.role, session.store_id) {
        (Role::Agent, _) => Audience::Agents,
        (_, Some(store_id)) => Audience::Store(store_id),
        _ => Audience::Borrower(session.user_id),
    }
}

/// Returns when the client disconnects or its session ends.
async fn forward_events(
    state: &AppState,
    token: &str,
    mut socket: WebSocket,
    mut events: broadcast::Receiver<LiveEvent>,
) {
    let mut heartbeat = interval_at(Instant::now() + HEARTBEAT_INTERVAL, HEARTBEAT_INTERVAL);
    if !send_event(&mut socket, LiveEvent::READY).await {
        return;
    }
    loop {
        let event = tokio::select! {
            // A receiver that lagged has missed events.
            received = events.recv() => received.unwrap_or(LiveEvent::READY),
            _ = heartbeat.tick() => match authenticate_token(state, token).await {
                Ok(_) => LiveEvent::HEARTBEAT,
                Err(_) => return,
            },
            message = socket.recv() => match message {
                Some(Ok(Message::Ping(_) | Message::Pong(_))) => continue,
                _ => return,
            },
        };
        if !send_event(&mut socket, event).await {
            return;
        }
    }
}

async fn send_event(socket: &mut WebSocket, event: LiveEvent) -> bool {
    let message = Message::text(serde_json::json!(event).to_string());
    matches!(
        timeout(SEND_TIMEOUT, socket.send(message)).await,
        Ok(Ok(()))
    )
}
