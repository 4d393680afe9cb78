//! Sends requests as the app does: a retry keeps its `Idempotency-Key`.

use std::{
    net::SocketAddr,
    sync::{Arc, RwLock},
    time::Duration,
};

use anyhow::{Context, bail, ensure};
use rand::seq::IndexedRandom;
use reqwest::{Method, RequestBuilder, StatusCode};
use serde::de::DeserializeOwned;
use serde_json::Value;
use uuid::Uuid;

use crate::journal::Journal;

const REQUEST_TIMEOUT: Duration = Duration::from_secs(60);
const RETRY_DELAY: Duration = Duration::from_millis(100);

pub struct ApiClient {
    http: reqwest::Client,
    addresses: RwLock<Vec<SocketAddr>>,
    /// With 0, a 5xx or a lost connection fails the run.
    max_retry_count: u32,
    journal: Arc<Journal>,
}

impl ApiClient {
    pub fn new(
        addresses: Vec<SocketAddr>,
        max_retry_count: u32,
        journal: Arc<Journal>,
    ) -> reqwest::Result<Self> {
        let http = reqwest::Client::builder()
            .no_proxy()
            .tls_certs_only([])
            .timeout(REQUEST_TIMEOUT)
            .build()?;
        Ok(Self {
            http,
            addresses: RwLock::new(addresses),
            max_retry_count,
            journal,
        })
    }

    pub fn set_address(&self, index: usize, address: SocketAddr) {
        self.addresses.write().unwrap()[index] = address;
    }

    /// A read must succeed, and is not counted as an operation.
    pub async fn get<T: DeserializeOwned>(&self, token: &str, path: &str) -> anyhow::Result<T> {
        let (status, body) = self
            .send_request(Method::GET, path, |request| request.bearer_auth(token))
            .await?;
        ensure!(status.is_success(), "GET {path} returned {body}");
        serde_json::from_value(body)
            .with_context(|| format!("GET {path} returned an unexpected body"))
    }

    /// Returns `None` if the server refuses.
    pub async fn post(
        &self,
        name: &'static str,
        token: &str,
        path: &str,
        body: Value,
    ) -> anyhow::Result<Option<Value>> {
        let key = Uuid::new_v4().to_string();
        let complete_request = |request: RequestBuilder| {
            request
                .bearer_auth(token)
                .header("idempotency-key", &key)
                .json(&body)
        };
        self.send_operation(name, Method::POST, path, complete_request)
            .await
    }

    /// Counts the request under `name`. Returns `None` if the server refuses.
    pub async fn send_operation(
        &self,
        name: &'static str,
        method: Method,
        path: &str,
        complete_request: impl Fn(RequestBuilder) -> RequestBuilder,
    ) -> anyhow::Result<Option<Value>> {
        let (status, body) = self.send_request(method, path, complete_request).await?;
        self.journal
            .record_operation(name, body["code"].as_str().filter(|_| !status.is_success()));
        Ok(status.is_success().then_some(body))
    }

    async fn send_request(
        &self,
        method: Method,
        path: &str,
        complete_request: impl Fn(RequestBuilder) -> RequestBuilder,
    ) -> anyhow::Result<(StatusCode, Value)> {
        let mut retry_count = 0;
        loop {
            let address = *self
                .addresses
                .read()
                .unwrap()
                .choose(&mut rand::rng())
                .context("no server address")?;
            let request = self
                .http
                .request(method.clone(), format!("http://{address}{path}"));
            let (event_name, cause) = match read_response(complete_request(request)).await {
                Ok((status, body)) if !status.is_server_error() => {
                    return Ok((status, body));
                }
                Ok((StatusCode::SERVICE_UNAVAILABLE, body)) => {
                    ("retry_after_503", body.to_string())
                }
                Ok((_, body)) => ("retry_after_500", body.to_string()),
                Err(error) if error.is_connect() => {
                    ("retry_after_refused_connection", format!("{error:?}"))
                }
                Err(error) => ("retry_after_lost_response", format!("{error:?}")),
            };
            if retry_count == self.max_retry_count {
                bail!("{method} {path} failed after {retry_count} retries: {cause}");
            }
            retry_count += 1;
            self.journal.record_event(event_name);
            tokio::time::sleep(RETRY_DELAY).await;
        }
    }
}

async fn read_response(request: RequestBuilder) -> reqwest::Result<(StatusCode, Value)> {
    let response = request.send().await?;
    let status = response.status();
    Ok((
        status,
        serde_json::from_slice(&response.bytes().await?).unwrap_or_default(),
    ))
}
