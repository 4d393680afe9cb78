//! What the SMS and payment gateway adapters share.

use std::{net::IpAddr, time::Duration};

use anyhow::{Context, ensure};
use reqwest::{Client, Method, RequestBuilder, Url, redirect::Policy};

/// Leaves time to answer the app within its 15 s timeout.
pub const PROVIDER_TIMEOUT: Duration = Duration::from_secs(8);

pub struct ProviderClient {
    client: Client,
    base_url: String,
    api_key: String,
}

impl ProviderClient {
    pub fn new(base_url: &Url, api_key: &str, timeout: Duration) -> anyhow::Result<Self> {
        require_encryption(base_url, base_url.scheme() == "https")?;
        let client = Client::builder()
            .timeout(timeout)
            .redirect(Policy::none())
            .build();
        Ok(Self {
            client: client.context("cannot build the HTTP client")?,
            base_url: base_url.as_str().trim_end_matches('/').to_owned(),
            api_key: api_key.to_owned(),
        })
    }

    pub(super) fn build_request(&self, method: Method, path: &str) -> RequestBuilder {
        self.client
            .request(method, format!("{}{path}", self.base_url))
            .bearer_auth(&self.api_key)
    }
}

/// Allows an unencrypted connection only on loopback.
pub(super) fn require_encryption(url: &Url, is_encrypted: bool) -> anyhow::Result<()> {
    let host = url.host_str().unwrap_or_default().trim_matches(['[', ']']);
    let is_loopback = host == "localhost"
        || host
            .parse()
            .is_ok_and(|address: IpAddr| address.is_loopback());
    ensure!(
        is_encrypted || is_loopback,
        "the address of {host} does not require TLS"
    );
    Ok(())
}
