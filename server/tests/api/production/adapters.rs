use std::{net::SocketAddr, time::Duration};

use axum::{
    Router,
    http::{HeaderMap, StatusCode},
    routing::post,
};
use gaan_dev::{
    fakes::GatewayBehavior,
    provider_mock::{MOCK_API_KEY, start_provider_mock},
};
use gaan_server::providers::{
    DisbursementRequest, Gateway, GatewayError, HttpGateway, HttpSmsSender, PROVIDER_TIMEOUT,
    ProviderClient, SmsSender,
};
use tokio::{net::TcpListener, sync::mpsc};
use uuid::Uuid;

use crate::support::{TestApp, parse_money};

fn create_client(address: SocketAddr, timeout: Duration) -> ProviderClient {
    ProviderClient::new(
        &format!("http://{address}").parse().unwrap(),
        MOCK_API_KEY,
        timeout,
    )
    .unwrap()
}

async fn connect_to_mock(app: &TestApp) -> ProviderClient {
    create_client(
        start_provider_mock(app.dev.fakes.clone()).await.unwrap(),
        PROVIDER_TIMEOUT,
    )
}

async fn connect_to_router(router: Router, timeout: Duration) -> HttpGateway {
    let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
    let gateway = HttpGateway(create_client(listener.local_addr().unwrap(), timeout));
    tokio::spawn(axum::serve(listener, router).into_future());
    gateway
}

fn create_request() -> DisbursementRequest {
    DisbursementRequest {
        reference: Uuid::now_v7(),
        institution: "gcash".to_owned(),
        account_number: "09171234567".to_owned(),
        account_name: "Ma. Niña Dela Cruz".to_owned(),
        amount: parse_money("17310.00"),
    }
}

#[tokio::test]
async fn repeated_disbursement_returns_same_transaction() {
    let app = TestApp::start().await;
    let (gateway, request) = (HttpGateway(connect_to_mock(&app).await), create_request());
    let first = gateway.create_disbursement(&request).await.unwrap();
    let second = gateway.create_disbursement(&request).await.unwrap();
    assert_eq!(
        (second.provider_ref, second.amount),
        (first.provider_ref, request.amount)
    );
}

#[tokio::test]
async fn reference_is_sent_as_idempotency_key() {
    let (sender, mut receiver) = mpsc::unbounded_channel();
    let record_headers = async move |headers: HeaderMap| sender.send(headers).unwrap();
    let gateway = connect_to_router(
        Router::new().route("/disbursements", post(record_headers)),
        PROVIDER_TIMEOUT,
    )
    .await;
    let request = create_request();
    gateway.create_disbursement(&request).await.unwrap_err();
    assert_eq!(
        receiver.recv().await.unwrap()["idempotency-key"],
        request.reference.to_string()
    );
}

#[tokio::test]
async fn status_422_is_a_refusal() {
    let app = TestApp::start().await;
    app.dev.fakes.gateway.set_behavior(GatewayBehavior::Refuse);
    let result = HttpGateway(connect_to_mock(&app).await)
        .create_disbursement(&create_request())
        .await;
    assert!(matches!(result, Err(GatewayError::Refused(_))));
}

#[tokio::test]
async fn lookup_finds_disbursement_whose_response_was_lost() {
    let app = TestApp::start().await;
    app.dev
        .fakes
        .gateway
        .set_behavior(GatewayBehavior::LoseResponse);
    let (gateway, request) = (HttpGateway(connect_to_mock(&app).await), create_request());
    assert!(matches!(
        gateway.create_disbursement(&request).await,
        Err(GatewayError::Unknown(_))
    ));
    assert!(
        gateway
            .find_transaction(request.reference)
            .await
            .unwrap()
            .is_some()
    );
}

#[tokio::test]
async fn timeout_is_unknown() {
    let router = Router::new().fallback(std::future::pending::<()>);
    let gateway = connect_to_router(router, Duration::from_millis(50)).await;
    assert!(matches!(
        gateway.create_disbursement(&create_request()).await,
        Err(GatewayError::Unknown(_))
    ));
}

#[tokio::test]
async fn lookup_status_404_does_not_prove_absence() {
    let gateway = connect_to_router(
        Router::new().fallback(StatusCode::NOT_FOUND),
        PROVIDER_TIMEOUT,
    )
    .await;
    assert!(matches!(
        gateway.find_transaction(Uuid::now_v7()).await,
        Err(GatewayError::Unknown(_))
    ));
}

#[tokio::test]
async fn sms_failure_is_reported() {
    let app = TestApp::start().await;
    app.dev.fakes.sms.set_failing(true);
    let result = HttpSmsSender(connect_to_mock(&app).await)
        .send_sms("+639171234567", "Hello")
        .await;
    assert!(result.unwrap_err().to_string().contains("502"));
}

#[test]
fn refuses_unencrypted_remote_address() {
    let result = ProviderClient::new(
        &"http://gateway.example".parse().unwrap(),
        MOCK_API_KEY,
        PROVIDER_TIMEOUT,
    );
    assert!(result.is_err());
}
