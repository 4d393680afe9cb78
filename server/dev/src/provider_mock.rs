//! Serves the fake gateways and the fake storage over HTTP, for the production adapters to call.

use std::net::SocketAddr;

use axum::{
    Json, Router,
    body::Bytes,
    extract::{Path, Query, Request, State},
    http::{StatusCode, header},
    middleware::{Next, from_fn},
    response::{IntoResponse, Response},
    routing::{get, post, put},
};
use gaan_server::providers::{
    CollectionRequest, DisbursementRequest, Gateway, GatewayError, GatewayResult,
    MerchantPaymentRequest, ObjectStorage, SmsSender,
};
use serde::{Deserialize, Serialize};
use serde_json::json;
use tokio::net::TcpListener;
use uuid::Uuid;

use crate::{
    fakes::Fakes,
    settings::{create_secret_settings, create_settings},
};

pub const MOCK_API_KEY: &str = "mock-api-key";

#[derive(Deserialize)]
struct LookupQuery {
    reference: Uuid,
}

#[derive(Deserialize)]
struct SmsRequest {
    phone: String,
    body: String,
}

/// Listens on a free loopback port until the runtime stops.
pub async fn start_provider_mock(fakes: Fakes) -> std::io::Result<SocketAddr> {
    let router = Router::new()
        .route("/collections", post(create_collection))
        .route("/disbursements", post(create_disbursement))
        .route("/merchant-payments", post(pay_merchant))
        .route("/transactions", get(find_transaction))
        .route("/messages", post(send_sms))
        .layer(from_fn(require_api_key))
        .route("/gaan/{*key}", put(put_object).get(get_object))
        .with_state(fakes);
    let listener = TcpListener::bind("127.0.0.1:0").await?;
    let address = listener.local_addr()?;
    tokio::spawn(axum::serve(listener, router).into_future());
    Ok(address)
}

/// The environment of a production `serve` whose providers all point at the mock, on a free port.
pub fn build_serve_environment(
    database_url: &str,
    mock_address: SocketAddr,
) -> Vec<(&'static str, String)> {
    let (secrets, lender) = (create_secret_settings(), create_settings().lender);
    let mock_url = format!("http://{mock_address}");
    vec![
        ("DATABASE_URL", database_url.to_owned()),
        ("LISTEN_ADDRESS", "127.0.0.1:0".to_owned()),
        ("TOKEN_SECRET", secrets.token_secret),
        ("HASH_SECRET", secrets.hash_secret),
        ("ENCRYPTION_KEYS", secrets.encryption_keys.join(",")),
        ("GATEWAY_CALLBACK_SECRET", secrets.gateway_callback_secret),
        ("GATEWAY_URL", mock_url.clone()),
        ("GATEWAY_API_KEY", MOCK_API_KEY.to_owned()),
        ("SMS_URL", mock_url.clone()),
        ("SMS_API_KEY", MOCK_API_KEY.to_owned()),
        ("SMTP_URL", format!("smtp://{mock_address}")),
        ("EMAIL_SENDER", lender.support_email.clone()),
        ("S3_ENDPOINT", mock_url),
        ("S3_REGION", "local".to_owned()),
        ("S3_BUCKET", "gaan".to_owned()),
        ("S3_ACCESS_KEY_ID", MOCK_API_KEY.to_owned()),
        ("S3_SECRET_ACCESS_KEY", MOCK_API_KEY.to_owned()),
        ("LENDER_CORPORATE_NAME", lender.corporate_name),
        (
            "LENDER_SEC_REGISTRATION_NUMBER",
            lender.sec_registration_number,
        ),
        (
            "LENDER_CERTIFICATE_OF_AUTHORITY_NUMBER",
            lender.certificate_of_authority_number,
        ),
        ("LENDER_ADDRESS", lender.address),
        ("LENDER_SUPPORT_EMAIL", lender.support_email),
    ]
}

async fn require_api_key(request: Request, next: Next) -> Response {
    match request.headers().get(header::AUTHORIZATION) {
        Some(value) if *value == format!("Bearer {MOCK_API_KEY}") => next.run(request).await,
        _ => StatusCode::UNAUTHORIZED.into_response(),
    }
}

fn convert_result(result: GatewayResult<impl Serialize>) -> Response {
    match result {
        Ok(body) => Json(body).into_response(),
        Err(GatewayError::Refused(_)) => StatusCode::UNPROCESSABLE_ENTITY.into_response(),
        Err(GatewayError::Unknown(_)) => StatusCode::GATEWAY_TIMEOUT.into_response(),
    }
}

async fn create_collection(
    State(fakes): State<Fakes>,
    Json(request): Json<CollectionRequest>,
) -> Response {
    convert_result(fakes.gateway.create_collection(&request).await)
}

async fn create_disbursement(
    State(fakes): State<Fakes>,
    Json(request): Json<DisbursementRequest>,
) -> Response {
    convert_result(fakes.gateway.create_disbursement(&request).await)
}

async fn pay_merchant(
    State(fakes): State<Fakes>,
    Json(request): Json<MerchantPaymentRequest>,
) -> Response {
    convert_result(fakes.gateway.pay_merchant(&request).await)
}

async fn find_transaction(
    State(fakes): State<Fakes>,
    Query(query): Query<LookupQuery>,
) -> Response {
    let result = fakes.gateway.find_transaction(query.reference).await;
    convert_result(result.map(|transaction| json!({ "items": Vec::from_iter(transaction) })))
}

async fn send_sms(State(fakes): State<Fakes>, Json(request): Json<SmsRequest>) -> StatusCode {
    match fakes.sms.send_sms(&request.phone, &request.body).await {
        Ok(()) => StatusCode::ACCEPTED,
        Err(_) => StatusCode::BAD_GATEWAY,
    }
}

/// Ignores the S3 signature. `tests/providers.rs` checks the adapter against a real server.
async fn put_object(
    State(fakes): State<Fakes>,
    Path(key): Path<String>,
    content: Bytes,
) -> StatusCode {
    match fakes.storage.put_object(&key, content).await {
        Ok(()) => StatusCode::OK,
        Err(_) => StatusCode::BAD_GATEWAY,
    }
}

async fn get_object(State(fakes): State<Fakes>, Path(key): Path<String>) -> Response {
    match fakes.storage.get_object(&key).await {
        Ok(Some(content)) => content.into_response(),
        Ok(None) => StatusCode::NOT_FOUND.into_response(),
        Err(_) => StatusCode::BAD_GATEWAY.into_response(),
    }
}
