use std::net::SocketAddr;

use reqwest::{Method, RequestBuilder, StatusCode};
use serde_json::Value;
use uuid::Uuid;

#[derive(Clone)]
pub struct Client {
    http: reqwest::Client,
    address: SocketAddr,
    token: Option<String>,
}

#[derive(Debug)]
pub struct TestResponse {
    pub status: StatusCode,
    /// Null if the body is not JSON.
    pub body: Value,
}

impl Client {
    pub fn new(address: SocketAddr) -> Self {
        // Loading the system's certificates is slow, and loopback needs none.
        let http = reqwest::Client::builder()
            .no_proxy()
            .tls_certs_only([])
            .build()
            .unwrap();
        Self {
            http,
            address,
            token: None,
        }
    }

    pub fn with_token(&self, token: &str) -> Self {
        Self {
            token: Some(token.to_owned()),
            ..self.clone()
        }
    }

    pub fn build_request(&self, method: Method, path: &str) -> RequestBuilder {
        let request = self
            .http
            .request(method, format!("http://{}{path}", self.address));
        match &self.token {
            Some(token) => request.bearer_auth(token),
            None => request,
        }
    }

    pub async fn send(&self, request: RequestBuilder) -> TestResponse {
        let response = request.send().await.unwrap();
        TestResponse {
            status: response.status(),
            body: response.json().await.unwrap_or_default(),
        }
    }

    pub async fn get(&self, path: &str) -> TestResponse {
        self.send(self.build_request(Method::GET, path)).await
    }

    /// Sends a new `Idempotency-Key`.
    pub async fn post(&self, path: &str, body: Value) -> TestResponse {
        self.post_with_key(path, &Uuid::new_v4().to_string(), body)
            .await
    }

    pub async fn post_with_key(&self, path: &str, key: &str, body: Value) -> TestResponse {
        self.send(
            self.build_request(Method::POST, path)
                .header("idempotency-key", key)
                .json(&body),
        )
        .await
    }
}

impl TestResponse {
    #[track_caller]
    pub fn expect_success(self) -> Value {
        assert!(self.status.is_success(), "{self:?}");
        self.body
    }

    #[track_caller]
    pub fn assert_error(&self, expected_status: u16, expected_code: &str) {
        let actual = (self.status.as_u16(), self.body["code"].as_str());
        assert_eq!(actual, (expected_status, Some(expected_code)), "{self:?}");
    }
}
