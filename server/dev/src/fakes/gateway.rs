use std::{collections::BTreeMap, sync::Mutex, time::Instant};

use async_trait::async_trait;
use chrono::{DateTime, Utc};
use gaan_server::{
    domain::{money::Money, qr::build_merchant_payload},
    providers::{
        Collection, CollectionMode, CollectionRequest, DisbursementRequest, Gateway, GatewayError,
        GatewayResult, GatewayTransaction, MerchantPaymentRequest, TransactionKind,
        TransactionStatus,
    },
};
use serde::{Deserialize, Serialize};
use uuid::Uuid;

/// How the gateway answers calls.
#[derive(Clone, Copy, Default, PartialEq, Eq, Serialize, Deserialize)]
#[serde(rename_all = "snake_case")]
pub enum GatewayBehavior {
    #[default]
    Accept,
    /// Refuses new transactions. Lookups still work.
    Refuse,
    /// Every call times out before it reaches the gateway.
    Unreachable,
    /// Records new transactions, but the response is lost. Lookups still work.
    LoseResponse,
}

#[derive(Clone)]
pub struct GatewayRecord {
    pub transaction: GatewayTransaction,
    pub created_at: Instant,
}

/// Records each transaction as pending until `settle_transaction` decides it.
#[derive(Default)]
pub struct FakeGateway {
    behavior: Mutex<GatewayBehavior>,
    records: Mutex<BTreeMap<Uuid, GatewayRecord>>,
}

impl FakeGateway {
    pub fn get_behavior(&self) -> GatewayBehavior {
        *self.behavior.lock().unwrap()
    }

    pub fn set_behavior(&self, behavior: GatewayBehavior) {
        *self.behavior.lock().unwrap() = behavior;
    }

    pub fn list_records(&self, predicate: impl Fn(&GatewayRecord) -> bool) -> Vec<GatewayRecord> {
        self.records
            .lock()
            .unwrap()
            .values()
            .filter(|record| predicate(record))
            .cloned()
            .collect()
    }

    pub fn find_record(&self, reference: Uuid) -> Option<GatewayRecord> {
        self.records.lock().unwrap().get(&reference).cloned()
    }

    /// Changes what lookups return, without a callback. Returns the update for a callback to carry.
    /// A failure does not replace a recorded success, as for an event delivered out of order.
    pub fn settle_transaction(
        &self,
        reference: Uuid,
        status: TransactionStatus,
        amount: Option<Money>,
        paid_at: DateTime<Utc>,
    ) -> Option<GatewayTransaction> {
        let mut records = self.records.lock().unwrap();
        let recorded = &mut records.get_mut(&reference)?.transaction;
        let update = GatewayTransaction {
            status,
            amount: amount.unwrap_or(recorded.amount),
            paid_at: (status == TransactionStatus::Succeeded).then_some(paid_at),
            ..recorded.clone()
        };
        if recorded.status != TransactionStatus::Succeeded {
            *recorded = update.clone();
        }
        Some(update)
    }

    fn create_transaction(
        &self,
        kind: TransactionKind,
        reference: Uuid,
        amount: Money,
    ) -> GatewayResult<GatewayTransaction> {
        let behavior = self.get_behavior();
        let mut records = self.records.lock().unwrap();
        match behavior {
            GatewayBehavior::Unreachable => return Err(create_timeout_error()),
            GatewayBehavior::Refuse if !records.contains_key(&reference) => {
                return Err(GatewayError::Refused(
                    "fake gateway is set to refuse".to_owned(),
                ));
            }
            _ => {}
        }
        let record = records.entry(reference).or_insert_with(|| GatewayRecord {
            transaction: GatewayTransaction {
                kind,
                provider_ref: format!("fake_{}", reference.simple()),
                reference,
                status: TransactionStatus::Pending,
                amount,
                paid_at: None,
            },
            created_at: Instant::now(),
        });
        if behavior == GatewayBehavior::LoseResponse {
            return Err(create_timeout_error());
        }
        Ok(record.transaction.clone())
    }
}

fn create_timeout_error() -> GatewayError {
    GatewayError::Unknown("fake gateway is set to time out".to_owned())
}

#[async_trait]
impl Gateway for FakeGateway {
    async fn create_collection(&self, request: &CollectionRequest) -> GatewayResult<Collection> {
        let transaction = self.create_transaction(
            TransactionKind::Collection,
            request.reference,
            request.amount,
        )?;
        let instruction = match request.mode {
            CollectionMode::Link => {
                format!("https://gateway.example/pay/{}", transaction.provider_ref)
            }
            CollectionMode::Qr => build_merchant_payload(
                "Gaan",
                "Makati City",
                &[("54", &request.amount.to_string())],
            ),
            CollectionMode::Counter => {
                format!("{:012}", request.reference.as_u128() % 1_000_000_000_000)
            }
        };
        Ok(Collection {
            provider_ref: transaction.provider_ref,
            instruction,
        })
    }

    async fn create_disbursement(
        &self,
        request: &DisbursementRequest,
    ) -> GatewayResult<GatewayTransaction> {
        self.create_transaction(
            TransactionKind::Disbursement,
            request.reference,
            request.amount,
        )
    }

    async fn pay_merchant(
        &self,
        request: &MerchantPaymentRequest,
    ) -> GatewayResult<GatewayTransaction> {
        self.create_transaction(
            TransactionKind::MerchantPayment,
            request.reference,
            request.amount,
        )
    }

    async fn find_transaction(&self, reference: Uuid) -> GatewayResult<Option<GatewayTransaction>> {
        if self.get_behavior() == GatewayBehavior::Unreachable {
            return Err(create_timeout_error());
        }
        Ok(self.find_record(reference).map(|record| record.transaction))
    }
}
