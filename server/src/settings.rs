//! Settings that are neither secrets nor provider addresses.

use axum::http::HeaderValue;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

#[derive(Clone, clap::Args)]
pub struct Settings {
    #[command(flatten)]
    pub lender: Lender,
    /// The shortest cash loan on offer.
    #[arg(long, env, default_value_t = 1, value_parser = clap::value_parser!(u32).range(1..=24))]
    pub minimum_cash_term_months: u32,
    /// Browser origins that may call the API, separated by commas.
    #[arg(long, env, value_delimiter = ',')]
    pub cors_origins: Vec<HeaderValue>,
    /// How many proxies in front of the server append to `X-Forwarded-For`.
    #[arg(long, env, default_value_t = 0)]
    pub trusted_proxy_count: usize,
}

/// The details that SEC Memorandum Circular 19 s.2019 requires the app to show.
#[derive(Clone, Debug, clap::Args, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Lender {
    #[arg(long, env = "LENDER_CORPORATE_NAME")]
    pub corporate_name: String,
    #[arg(long, env = "LENDER_SEC_REGISTRATION_NUMBER")]
    pub sec_registration_number: String,
    #[arg(long, env = "LENDER_CERTIFICATE_OF_AUTHORITY_NUMBER")]
    pub certificate_of_authority_number: String,
    #[arg(long, env = "LENDER_ADDRESS")]
    pub address: String,
    #[arg(long, env = "LENDER_SUPPORT_EMAIL")]
    pub support_email: String,
}
