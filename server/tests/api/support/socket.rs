use std::time::Duration;

use futures_util::{SinkExt, StreamExt};
use gaan_server::live::{LiveEvent, Topic};
use serde_json::json;
use tokio::net::TcpStream;
use tokio_tungstenite::{MaybeTlsStream, WebSocketStream, connect_async, tungstenite::Message};

use super::TestApp;

const EVENT_TIMEOUT: Duration = Duration::from_secs(20);

pub struct TestSocket(WebSocketStream<MaybeTlsStream<TcpStream>>);

impl TestSocket {
    /// Returns `None` if the server refuses `token`.
    pub async fn connect(app: &TestApp, token: &str) -> Option<Self> {
        let (mut stream, _) = connect_async(format!("ws://{}/ws", app.address))
            .await
            .unwrap();
        stream
            .send(Message::text(json!({ "token": token }).to_string()))
            .await
            .unwrap();
        let mut socket = Self(stream);
        socket.receive_event().await.map(|_| socket)
    }

    /// Returns `None` once the socket is closed.
    pub async fn receive_event(&mut self) -> Option<LiveEvent> {
        let message = tokio::time::timeout(EVENT_TIMEOUT, self.0.next())
            .await
            .expect("no event before EVENT_TIMEOUT");
        serde_json::from_slice(&message?.ok()?.into_data()).ok()
    }

    pub async fn wait_for_topic(&mut self, topic: Topic) -> LiveEvent {
        loop {
            let event = self.receive_event().await.expect("socket closed");
            if event.topic == topic {
                return event;
            }
        }
    }
}
