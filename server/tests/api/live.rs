use gaan_server::live::{Audience, Topic};
use uuid::Uuid;

use crate::support::{TestApp, TestSocket};

#[tokio::test]
async fn closes_socket_with_invalid_token() {
    let app = TestApp::start().await;
    assert!(TestSocket::connect(&app, "invalid").await.is_none());
}

#[tokio::test]
async fn delivers_only_own_events_across_replicas() {
    let app = TestApp::start().await;
    let replica = app.start_replica().await;
    let (borrower, _) = app.create_borrower("0").await;
    let mut socket = TestSocket::connect(&replica, &borrower.token)
        .await
        .unwrap();
    let expected_id = Some(Uuid::new_v4());
    app.state
        .live
        .publish_event(Audience::Borrower(Uuid::new_v4()), Topic::Chat, None);
    app.state.live.publish_event(
        Audience::Borrower(borrower.user_id),
        Topic::Chat,
        expected_id,
    );
    assert_eq!(socket.wait_for_topic(Topic::Chat).await.id, expected_id);
}
