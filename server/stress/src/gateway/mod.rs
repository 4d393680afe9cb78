//! Plays the payment gateway: settles the fake's transactions and sends signed callbacks.

mod plan;
mod tally;

use std::collections::HashSet;

use futures_util::{StreamExt, TryStreamExt, stream};
use gaan_server::{
    gateway::{GatewayEvent, SIGNATURE_HEADER, TIMESTAMP_HEADER, sign_callback},
    providers::{GatewayTransaction, TransactionKind, TransactionStatus},
};
pub use plan::Timing;
use plan::{Planner, Step};
use rand::{SeedableRng, rngs::StdRng};
use reqwest::{Method, RequestBuilder};
pub use tally::Tally;
use uuid::Uuid;

use crate::world::World;

const CONCURRENT_CALLBACK_COUNT: usize = 6;

pub struct GatewayDriver {
    pub tally: Tally,
    planner: Planner,
    planned_references: HashSet<Uuid>,
    due_callbacks: Vec<GatewayTransaction>,
}

impl GatewayDriver {
    pub fn new(seed: u64, timing: Timing) -> Self {
        Self {
            tally: Tally::default(),
            planner: Planner {
                rng: StdRng::seed_from_u64(seed),
                timing,
                steps: Vec::new(),
            },
            planned_references: HashSet::new(),
            due_callbacks: Vec::new(),
        }
    }

    /// Decides the outcome of each transaction that the server has created since the last call.
    pub fn plan_new_transactions(&mut self, world: &World) {
        let mut records = world.dev.fakes.gateway.list_records(|record| {
            record.transaction.status == TransactionStatus::Pending
                && !self
                    .planned_references
                    .contains(&record.transaction.reference)
        });
        // References are random, and their order depends on thread timing.
        records.sort_by_key(|record| record.transaction.amount);
        for record in records {
            self.planned_references.insert(record.transaction.reference);
            self.planner
                .plan_transaction(&record.transaction, world.dev.app.now());
        }
    }

    /// Moves the money whose time has come, whether or not the server is up.
    pub fn settle_due_transactions(&mut self, world: &World) {
        let now = world.dev.app.now();
        let steps = &mut self.planner.steps;
        steps.sort_by_key(|(time, _)| *time);
        let due_count = steps.partition_point(|(time, _)| *time <= now);
        for (time, step) in steps.drain(..due_count) {
            match step {
                Step::SendCallback(update) => self.due_callbacks.push(update),
                Step::Settle { update, event_name } => {
                    world.journal.record_event(event_name);
                    self.tally.record_settlement(&update);
                    if update.kind != TransactionKind::MerchantRefund {
                        world.dev.fakes.gateway.settle_transaction(
                            update.reference,
                            update.status,
                            Some(update.amount),
                            time,
                        );
                    }
                }
            }
        }
    }

    /// A callback that is refused is sent again by the next call.
    pub async fn send_due_callbacks(&mut self, world: &World) -> anyhow::Result<()> {
        let results: Vec<_> = stream::iter(std::mem::take(&mut self.due_callbacks))
            .map(async |update| anyhow::Ok((send_callback(world, &update).await?, update)))
            .buffered(CONCURRENT_CALLBACK_COUNT)
            .try_collect()
            .await?;
        for (is_acknowledged, update) in results {
            if is_acknowledged {
                self.tally.record_acknowledgement(&update);
            } else {
                self.due_callbacks.push(update);
            }
        }
        Ok(())
    }

    pub fn is_idle(&self) -> bool {
        self.planner.steps.is_empty() && self.due_callbacks.is_empty()
    }
}

async fn send_callback(world: &World, update: &GatewayTransaction) -> anyhow::Result<bool> {
    let app = &world.dev.app;
    let event = GatewayEvent {
        event_id: Uuid::new_v4().to_string(),
        transaction: update.clone(),
    };
    let body = serde_json::to_vec(&event)?;
    let timestamp = app.now().timestamp().to_string();
    let signature = sign_callback(&app.secrets.gateway_callback_key, &timestamp, &body);
    let name = match update.kind {
        TransactionKind::Collection => "callback_collection",
        TransactionKind::Disbursement => "callback_disbursement",
        TransactionKind::MerchantPayment => "callback_merchant_payment",
        TransactionKind::MerchantRefund => "callback_merchant_refund",
    };
    let complete_request = |request: RequestBuilder| {
        request
            .header(TIMESTAMP_HEADER, &timestamp)
            .header(SIGNATURE_HEADER, &signature)
            .body(body.clone())
    };
    let response = world
        .client
        .send_operation(name, Method::POST, "/gateway/callbacks", complete_request)
        .await?;
    Ok(response.is_some())
}
