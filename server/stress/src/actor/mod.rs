//! One simulated borrower, who looks at their loans and then does one thing.

mod borrowing;
mod repayment;
mod wallet;

use std::ops::Range;

use anyhow::Context;
use gaan_dev::borrowers::TestBorrower;
use gaan_server::{
    domain::{calendar::add_days, loan::LoanStatus, money::Money},
    loan::LoanResponse,
};
use rand::{RngExt, SeedableRng, rngs::StdRng, seq::IndexedRandom};
use serde::Deserialize;
use serde_json::Value;
use uuid::Uuid;

use crate::{journal::Resource, world::World};

const MAX_OPEN_LOAN_COUNT: usize = 4;
const EARLY_PAYMENT_DAYS: i64 = 6;

#[derive(Deserialize)]
struct LoanPage {
    items: Vec<LoanResponse>,
}

pub struct Actor {
    pub borrower: TestBorrower,
    rng: StdRng,
    /// How often the borrower attends to an installment that is due.
    punctuality_percent: u32,
    is_auto_pay_enabled: bool,
    last_sale: Option<borrowing::Sale>,
    last_gateway_payment_id: Option<Uuid>,
}

impl Actor {
    pub fn new(borrower: TestBorrower, seed: u64) -> Self {
        let mut rng = StdRng::seed_from_u64(seed);
        let punctuality_percent = rng.random_range(50..=100);
        Self {
            borrower,
            rng,
            punctuality_percent,
            is_auto_pay_enabled: false,
            last_sale: None,
            last_gateway_payment_id: None,
        }
    }

    pub async fn run_action(&mut self, world: &World) -> anyhow::Result<()> {
        let LoanPage { items: loans } = world.client.get(&self.borrower.token, "/loans").await?;
        let (open_loans, waiting_loans): (Vec<_>, Vec<_>) =
            loans.iter().partition(|loan| loan.next_due_date.is_some());
        let last_due_date = Some(add_days(world.dev.app.today(), EARLY_PAYMENT_DAYS));
        let due_loan = open_loans
            .iter()
            .filter(|loan| loan.next_due_date <= last_due_date)
            .min_by_key(|loan| loan.next_due_date);
        if let Some(loan) =
            due_loan.filter(|_| self.rng.random_ratio(self.punctuality_percent, 100))
        {
            if self.is_auto_pay_enabled && loan.status != LoanStatus::Overdue {
                if self.read_wallet_balance(world).await? < loan.amount_due {
                    return self.cash_in(world, loan.amount_due).await;
                }
            } else {
                return self
                    .pay_loan(world, "pay_amount_due", loan, loan.amount_due)
                    .await;
            }
        }

        let can_borrow = open_loans.len() < MAX_OPEN_LOAN_COUNT;
        match (
            self.rng.random_range(0..100),
            open_loans.choose(&mut self.rng),
        ) {
            (0..8, _) if can_borrow => self.take_cash_loan(world).await,
            (8..14, _) if can_borrow => self.buy_from_shop(world).await,
            (14..19, _) if can_borrow => self.buy_at_counter(world).await,
            (19..22, _) => self.cancel_purchase(world, &waiting_loans).await,
            (22..27, _) => self.return_last_purchase(world).await,
            (27..42, _) => self.scan_and_pay(world).await,
            (42..50, _) => self.withdraw(world).await,
            (50..53, _) => self.toggle_auto_pay(world).await,
            (53..56, _) => self.refresh_last_payment(world).await,
            (56..64, Some(loan)) => self.apply_flexi(world, loan).await,
            (64..72, Some(loan)) => self.pay_off_loan(world, loan).await,
            (0..19 | 72..88, Some(loan)) => {
                let amount = pick_share(&mut self.rng, loan.amount_due, 10..160);
                self.pay_loan(world, "pay_other_amount", loan, amount).await
            }
            _ => {
                let amount = self.pick_amount(100..5_000);
                self.cash_in(world, amount).await
            }
        }
    }

    async fn post(
        &self,
        world: &World,
        name: &'static str,
        path: &str,
        body: Value,
    ) -> anyhow::Result<Option<Value>> {
        world
            .client
            .post(name, &self.borrower.token, path, body)
            .await
    }

    /// Records the id of the new `resource`. Returns `None` if the server refuses.
    async fn create_resource(
        &self,
        world: &World,
        name: &'static str,
        resource: Resource,
        path: &str,
        body: Value,
    ) -> anyhow::Result<Option<Uuid>> {
        let Some(response) = self.post(world, name, path, body).await? else {
            return Ok(None);
        };
        let id = read_text(&response, "/id")?.parse()?;
        world.journal.record_acknowledged_id(resource, id);
        Ok(Some(id))
    }

    fn pick_amount(&mut self, pesos: Range<i64>) -> Money {
        Money::from_centavos(self.rng.random_range(pesos.start * 100..pesos.end * 100))
    }
}

/// At least one centavo.
pub fn pick_share(rng: &mut StdRng, amount: Money, percent: Range<i64>) -> Money {
    let share = Money::from_centavos(rng.random_range(percent)).to_decimal();
    Money::round_down(amount * share).max(Money::from_centavos(1))
}

fn read_text<'a>(response: &'a Value, pointer: &str) -> anyhow::Result<&'a str> {
    response
        .pointer(pointer)
        .and_then(Value::as_str)
        .with_context(|| format!("{pointer} is missing from {response}"))
}
