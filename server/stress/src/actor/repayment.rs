//! Payments to a loan, and Flexi.

use gaan_server::{domain::money::Money, loan::LoanResponse};
use rand::{RngExt, seq::IndexedRandom};
use serde_json::{Value, json};

use super::{Actor, pick_share};
use crate::{journal::Resource, world::World};

/// One of each group.
const GATEWAY_METHODS: [&str; 4] = ["gcash", "bpi", "bayad_center", "qr_ph"];

impl Actor {
    /// Mostly from the wallet if that covers `amount`, and rarely if it does not.
    pub(super) async fn pay_loan(
        &mut self,
        world: &World,
        name: &'static str,
        loan: &LoanResponse,
        amount: Money,
    ) -> anyhow::Result<()> {
        let wallet_percent = if self.read_wallet_balance(world).await? >= amount {
            85
        } else {
            3
        };
        let is_from_wallet = self.rng.random_ratio(wallet_percent, 100);
        let method = if is_from_wallet {
            "wallet"
        } else {
            self.pick_gateway_method()
        };
        let body = json!({ "loanId": loan.id, "method": method, "amount": amount });
        let payment_id = self
            .create_resource(world, name, Resource::Payment, "/payments", body)
            .await?;
        match payment_id {
            Some(_) if is_from_wallet => world.journal.record_event("payment_from_wallet"),
            _ => self.last_gateway_payment_id = payment_id,
        }
        Ok(())
    }

    /// Sometimes a little short of the payoff amount, or over it.
    pub(super) async fn pay_off_loan(
        &mut self,
        world: &World,
        loan: &LoanResponse,
    ) -> anyhow::Result<()> {
        let percent = if self.rng.random_ratio(1, 4) {
            93..105
        } else {
            100..101
        };
        let amount = pick_share(&mut self.rng, loan.payoff_amount, percent);
        let name = if loan.cooling_off_last_date.is_some() {
            "pay_off_in_cooling_off"
        } else {
            "pay_off"
        };
        self.pay_loan(world, name, loan, amount).await
    }

    pub(super) async fn refresh_last_payment(&mut self, world: &World) -> anyhow::Result<()> {
        if let Some(id) = self.last_gateway_payment_id.take() {
            self.post(
                world,
                "refresh_payment",
                &format!("/payments/{id}/refresh"),
                json!({}),
            )
            .await?;
        }
        Ok(())
    }

    pub(super) async fn apply_flexi(
        &mut self,
        world: &World,
        loan: &LoanResponse,
    ) -> anyhow::Result<()> {
        let preview: Value = world
            .client
            .get(&self.borrower.token, &format!("/loans/{}/flexi", loan.id))
            .await?;
        let Some(option) = preview["options"]
            .as_array()
            .and_then(|options| options.choose(&mut self.rng))
        else {
            return Ok(());
        };
        let name = if option["kind"] == "move_date" {
            "flexi_move_date"
        } else {
            "flexi_extend_term"
        };
        let body = json!({
            "loanId": loan.id, "kind": option["kind"], "dayCount": option["dayCount"], "termMonths": option["termMonths"],
            "expectedFee": option["fee"], "loanVersion": preview["loanVersion"],
        });
        self.post(world, name, "/flexi", body).await.map(drop)
    }

    pub(super) fn pick_gateway_method(&mut self) -> &'static str {
        GATEWAY_METHODS[self.rng.random_range(0..GATEWAY_METHODS.len())]
    }
}
