//! The payment gateway's contract. Each `reference` is our id, and the call's idempotency key.

use async_trait::async_trait;
use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::domain::money::Money;

#[async_trait]
pub trait Gateway: Send + Sync {
    async fn create_collection(&self, request: &CollectionRequest) -> GatewayResult<Collection>;

    async fn create_disbursement(
        &self,
        request: &DisbursementRequest,
    ) -> GatewayResult<GatewayTransaction>;

    async fn pay_merchant(
        &self,
        request: &MerchantPaymentRequest,
    ) -> GatewayResult<GatewayTransaction>;

    /// Returns `None` if the gateway has no transaction with `reference`.
    async fn find_transaction(&self, reference: Uuid) -> GatewayResult<Option<GatewayTransaction>>;
}

pub type GatewayResult<T> = Result<T, GatewayError>;

#[derive(Debug, thiserror::Error)]
pub enum GatewayError {
    /// The gateway refused the call and moved no money.
    #[error("gateway refused the request: {0}")]
    Refused(String),
    /// A timeout or fault. Money may have moved.
    #[error("gateway outcome is unknown: {0}")]
    Unknown(String),
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize)]
#[serde(rename_all = "snake_case")]
pub enum CollectionMode {
    Link,
    Counter,
    Qr,
}

#[derive(Clone, Serialize, Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct CollectionRequest {
    pub reference: Uuid,
    /// A payment method's id, such as `gcash`.
    pub channel: String,
    pub mode: CollectionMode,
    pub amount: Money,
    pub expires_at: DateTime<Utc>,
}

#[derive(Clone, Serialize, Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct Collection {
    pub provider_ref: String,
    /// By mode: an HTTPS link, a counter reference number, or a QR Ph payload.
    pub instruction: String,
}

#[derive(Clone, Serialize, Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct DisbursementRequest {
    pub reference: Uuid,
    pub institution: String,
    pub account_number: String,
    pub account_name: String,
    pub amount: Money,
}

#[derive(Clone, Serialize, Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct MerchantPaymentRequest {
    pub reference: Uuid,
    pub payload: String,
    pub amount: Money,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum TransactionKind {
    Collection,
    Disbursement,
    MerchantPayment,
    /// Has its own `provider_ref` and the `reference` of the merchant payment.
    MerchantRefund,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum TransactionStatus {
    Pending,
    Succeeded,
    Failed,
}

/// The state of one transaction, from a response, a lookup or a callback.
#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct GatewayTransaction {
    pub kind: TransactionKind,
    pub provider_ref: String,
    pub reference: Uuid,
    pub status: TransactionStatus,
    /// What was paid, which can differ from what was requested.
    pub amount: Money,
    /// Present when `status` is `succeeded`.
    pub paid_at: Option<DateTime<Utc>>,
}
