use async_trait::async_trait;
use reqwest::{Method, Response, StatusCode};
use serde::{Deserialize, Serialize, de::DeserializeOwned};
use uuid::Uuid;

use super::{
    Collection, CollectionRequest, DisbursementRequest, Gateway, GatewayError, GatewayResult,
    GatewayTransaction, MerchantPaymentRequest, ProviderClient,
};

/// Speaks the contract in docs/gateway.md.
pub struct HttpGateway(pub ProviderClient);

#[derive(Deserialize)]
struct TransactionList {
    items: Vec<GatewayTransaction>,
}

impl HttpGateway {
    async fn create<T: DeserializeOwned>(
        &self,
        path: &str,
        reference: Uuid,
        body: &impl Serialize,
    ) -> GatewayResult<T> {
        let request = self
            .0
            .build_request(Method::POST, path)
            .header("idempotency-key", reference.to_string());
        let response = request.json(body).send().await?;
        // Only this status promises that no money moved.
        if response.status() == StatusCode::UNPROCESSABLE_ENTITY {
            return Err(GatewayError::Refused(format!(
                "POST {path} for reference {reference} returned 422"
            )));
        }
        parse_response(response).await
    }
}

async fn parse_response<T: DeserializeOwned>(response: Response) -> GatewayResult<T> {
    Ok(response.error_for_status()?.json().await?)
}

impl From<reqwest::Error> for GatewayError {
    fn from(error: reqwest::Error) -> Self {
        Self::Unknown(format!("{:#}", anyhow::Error::from(error)))
    }
}

#[async_trait]
impl Gateway for HttpGateway {
    async fn create_collection(&self, request: &CollectionRequest) -> GatewayResult<Collection> {
        self.create("/collections", request.reference, request)
            .await
    }

    async fn create_disbursement(
        &self,
        request: &DisbursementRequest,
    ) -> GatewayResult<GatewayTransaction> {
        self.create("/disbursements", request.reference, request)
            .await
    }

    async fn pay_merchant(
        &self,
        request: &MerchantPaymentRequest,
    ) -> GatewayResult<GatewayTransaction> {
        self.create("/merchant-payments", request.reference, request)
            .await
    }

    /// Absence is an empty list. A 404 could come from a proxy, so it proves nothing.
    async fn find_transaction(&self, reference: Uuid) -> GatewayResult<Option<GatewayTransaction>> {
        let request = self
            .0
            .build_request(Method::GET, "/transactions")
            .query(&[("reference", reference)]);
        let list: TransactionList = parse_response(request.send().await?).await?;
        Ok(list
            .items
            .into_iter()
            .find(|transaction| transaction.reference == reference))
    }
}
