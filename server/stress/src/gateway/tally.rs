//! The gateway's own count of the money that it took and sent, compared with the ledger's.

use std::collections::{HashMap, HashSet};

use anyhow::ensure;
use gaan_server::{
    domain::money::Money,
    providers::{GatewayTransaction, TransactionKind, TransactionStatus},
};
use sqlx::PgPool;
use uuid::Uuid;

#[derive(Clone, Copy, Debug, Default, PartialEq, Eq)]
pub struct Flow {
    pub received: Money,
    pub sent: Money,
}

impl Flow {
    fn add_update(&mut self, update: &GatewayTransaction) {
        match update.kind {
            TransactionKind::Collection | TransactionKind::MerchantRefund => {
                self.received += update.amount
            }
            TransactionKind::Disbursement | TransactionKind::MerchantPayment => {
                self.sent += update.amount
            }
        }
    }

    fn is_within(self, other: Self) -> bool {
        self.received <= other.received && self.sent <= other.sent
    }
}

#[derive(Debug, Default)]
struct ReferenceFlows {
    /// What really moved.
    moved: Flow,
    /// The part for which the server answered a callback with 200.
    acknowledged: Flow,
    ledger: Flow,
    /// The gateway declared a failure, whatever it did later.
    has_failed: bool,
}

#[derive(Default)]
pub struct Tally {
    flows: HashMap<Uuid, ReferenceFlows>,
    /// References that changed since the last comparison, or whose news is still on its way.
    open_references: HashSet<Uuid>,
    acknowledged_provider_refs: HashSet<String>,
    last_posting_id: i64,
}

impl Tally {
    pub fn record_settlement(&mut self, update: &GatewayTransaction) {
        let flows = self.open_reference(update.reference);
        match update.status {
            TransactionStatus::Succeeded => flows.moved.add_update(update),
            _ => flows.has_failed = true,
        }
    }

    pub fn record_acknowledgement(&mut self, update: &GatewayTransaction) {
        if update.status == TransactionStatus::Succeeded
            && self
                .acknowledged_provider_refs
                .insert(update.provider_ref.clone())
        {
            self.open_reference(update.reference)
                .acknowledged
                .add_update(update);
        }
    }

    /// For each reference, the ledger has all that was acknowledged and no more than what moved.
    /// It reads only new postings, so no transaction may be in progress.
    pub async fn compare_with_ledger(&mut self, pool: &PgPool) -> anyhow::Result<()> {
        let postings: Vec<(i64, Option<Uuid>, bool, Money)> = sqlx::query_as(
            "SELECT id, reference_id, kind = 'disbursement', CASE debit_account WHEN 'gateway' THEN amount ELSE -amount END
             FROM postings WHERE id > $1 AND 'gateway' IN (debit_account, credit_account) ORDER BY id",
        )
        .bind(self.last_posting_id)
        .fetch_all(pool)
        .await?;
        for (id, reference, is_disbursement, debit) in postings {
            let ledger = &mut self.open_reference(reference.unwrap_or_default()).ledger;
            if is_disbursement {
                ledger.sent -= debit;
            } else {
                ledger.received += debit;
            }
            self.last_posting_id = id;
        }
        for reference in &self.open_references {
            let flows = &self.flows[reference];
            ensure!(
                flows.acknowledged.is_within(flows.ledger) && flows.ledger.is_within(flows.moved),
                "the ledger's gateway account disagrees on reference {reference}: {flows:?}"
            );
        }
        self.open_references
            .retain(|reference| self.flows[reference].ledger != self.flows[reference].moved);
        Ok(())
    }

    /// As of the last comparison, the ledger equals what moved, for every reference.
    pub fn check_complete(&self) -> anyhow::Result<()> {
        let missing: Vec<_> = self
            .open_references
            .iter()
            .map(|reference| (reference, &self.flows[reference]))
            .collect();
        ensure!(
            missing.is_empty(),
            "money moved that the ledger lacks: {missing:?}"
        );
        Ok(())
    }

    /// What was sent for `reference`, and whether the gateway had declared it failed before.
    pub fn find_payout(&self, reference: Uuid) -> Option<(Money, bool)> {
        let flows = self
            .flows
            .get(&reference)
            .filter(|flows| flows.moved.sent.is_positive())?;
        Some((flows.moved.sent, flows.has_failed))
    }

    pub fn sum_moved(&self) -> Flow {
        Flow {
            received: self.flows.values().map(|flows| flows.moved.received).sum(),
            sent: self.flows.values().map(|flows| flows.moved.sent).sum(),
        }
    }

    fn open_reference(&mut self, reference: Uuid) -> &mut ReferenceFlows {
        self.open_references.insert(reference);
        self.flows.entry(reference).or_default()
    }
}
