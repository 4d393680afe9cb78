//! Decides what becomes of each gateway transaction, and when the server hears of it.

use chrono::{DateTime, TimeDelta, Utc};
use gaan_server::{
    domain::money::Money,
    providers::{GatewayTransaction, TransactionKind, TransactionStatus},
};
use rand::{RngExt, rngs::StdRng};

use crate::actor::pick_share;

/// The time scale of a run.
#[derive(Clone, Copy)]
pub struct Timing {
    /// The longest time to an ordinary outcome.
    pub outcome_delay: TimeDelta,
    /// The longest delay of a late outcome, a refund or a late callback.
    pub late_delay: TimeDelta,
    /// Whether the run outlasts a collection's 24 hours, after which a lookup finds its outcome.
    pub outlasts_expiry: bool,
}

pub enum Step {
    /// The gateway decides, and money moves if `update` is a success.
    Settle {
        update: GatewayTransaction,
        event_name: &'static str,
    },
    SendCallback(GatewayTransaction),
}

pub struct Planner {
    pub rng: StdRng,
    pub timing: Timing,
    /// Sorted by the caller.
    pub steps: Vec<(DateTime<Utc>, Step)>,
}

impl Planner {
    pub fn plan_transaction(&mut self, pending: &GatewayTransaction, now: DateTime<Utc>) {
        let is_collection = pending.kind == TransactionKind::Collection;
        let decided_at = now + self.pick_delay(self.timing.outcome_delay);
        let late_at = decided_at + self.pick_delay(self.timing.late_delay);
        match self.rng.random_range(0..100) {
            0..6 => self.plan_outcome("gateway_failure", create_failure(pending), decided_at),
            6..12 => {
                self.plan_outcome("gateway_failure", create_failure(pending), decided_at);
                self.plan_success(
                    "gateway_success_after_failure",
                    pending,
                    pending.amount,
                    late_at,
                );
            }
            12..17 => self.plan_success("gateway_late_success", pending, pending.amount, late_at),
            17..22 => {
                self.plan_success("gateway_success", pending, pending.amount, decided_at);
                let stale_update = if self.rng.random() {
                    create_failure(pending)
                } else {
                    pending.clone()
                };
                self.steps.push((late_at, Step::SendCallback(stale_update)));
            }
            22..27 if self.timing.outlasts_expiry => {
                let update = create_success(pending, pending.amount, decided_at);
                self.steps.push((
                    decided_at,
                    Step::Settle {
                        update,
                        event_name: "gateway_success_without_callback",
                    },
                ));
            }
            27..31 if is_collection && self.timing.outlasts_expiry => {} // Never paid.
            31..37 if is_collection => {
                let amount = pick_share(&mut self.rng, pending.amount, 50..150);
                self.plan_success(
                    "gateway_success_of_other_amount",
                    pending,
                    amount,
                    decided_at,
                );
            }
            _ => self.plan_success("gateway_success", pending, pending.amount, decided_at),
        }
    }

    fn plan_success(
        &mut self,
        event_name: &'static str,
        pending: &GatewayTransaction,
        amount: Money,
        paid_at: DateTime<Utc>,
    ) {
        self.plan_outcome(
            event_name,
            create_success(pending, amount, paid_at),
            paid_at,
        );
        if pending.kind == TransactionKind::MerchantPayment && self.rng.random_ratio(1, 4) {
            self.plan_refunds(pending, paid_at);
        }
    }

    /// A part or all of the payment, in one or two refunds.
    fn plan_refunds(&mut self, payment: &GatewayTransaction, paid_at: DateTime<Utc>) {
        let part = pick_share(&mut self.rng, payment.amount, 10..90);
        let amounts = match self.rng.random_range(0..3) {
            0 => vec![payment.amount],
            1 => vec![part],
            _ => vec![part, payment.amount - part],
        };
        for (index, amount) in amounts.into_iter().enumerate() {
            let max_delay = if self.rng.random() {
                self.timing.outcome_delay
            } else {
                self.timing.late_delay * 10
            };
            let refunded_at = paid_at + self.pick_delay(max_delay);
            let refund = GatewayTransaction {
                kind: TransactionKind::MerchantRefund,
                provider_ref: format!("{}_refund_{index}", payment.provider_ref),
                ..create_success(payment, amount, refunded_at)
            };
            self.plan_outcome("gateway_merchant_refund", refund, refunded_at);
        }
    }

    /// Each copy of the callback has its own delay, so callbacks overtake each other.
    fn plan_outcome(
        &mut self,
        event_name: &'static str,
        update: GatewayTransaction,
        decided_at: DateTime<Utc>,
    ) {
        self.steps.push((
            decided_at,
            Step::Settle {
                update: update.clone(),
                event_name,
            },
        ));
        let copy_count = if self.rng.random_ratio(1, 6) {
            self.rng.random_range(2..=3)
        } else {
            1
        };
        for _ in 0..copy_count {
            let is_late = self.rng.random_ratio(1, 5);
            let delay = if is_late {
                self.pick_delay(self.timing.late_delay)
            } else {
                TimeDelta::zero()
            };
            self.steps
                .push((decided_at + delay, Step::SendCallback(update.clone())));
        }
    }

    fn pick_delay(&mut self, max_delay: TimeDelta) -> TimeDelta {
        TimeDelta::milliseconds(self.rng.random_range(1..=max_delay.num_milliseconds()))
    }
}

fn create_success(
    pending: &GatewayTransaction,
    amount: Money,
    paid_at: DateTime<Utc>,
) -> GatewayTransaction {
    GatewayTransaction {
        status: TransactionStatus::Succeeded,
        amount,
        paid_at: Some(paid_at),
        ..pending.clone()
    }
}

fn create_failure(pending: &GatewayTransaction) -> GatewayTransaction {
    GatewayTransaction {
        status: TransactionStatus::Failed,
        ..pending.clone()
    }
}
