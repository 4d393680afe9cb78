//! Cash-in, withdrawal and the auto-pay setting.

use gaan_server::domain::money::Money;
use reqwest::{Method, RequestBuilder};
use serde_json::{Value, json};

use super::{Actor, pick_share, read_text};
use crate::{journal::Resource, world::World};

impl Actor {
    pub(super) async fn read_wallet_balance(&self, world: &World) -> anyhow::Result<Money> {
        let wallet: Value = world.client.get(&self.borrower.token, "/wallet").await?;
        Ok(read_text(&wallet, "/balance")?.parse()?)
    }

    pub(super) async fn cash_in(&mut self, world: &World, amount: Money) -> anyhow::Result<()> {
        let body = json!({ "method": self.pick_gateway_method(), "amount": amount });
        self.last_gateway_payment_id = self
            .create_resource(world, "cash_in", Resource::Payment, "/wallet/cashin", body)
            .await?;
        Ok(())
    }

    /// Sometimes more than the balance.
    pub(super) async fn withdraw(&mut self, world: &World) -> anyhow::Result<()> {
        let balance = self.read_wallet_balance(world).await?;
        let body = json!({ "amount": pick_share(&mut self.rng, balance, 20..105), "pin": self.borrower.pin });
        self.create_resource(
            world,
            "withdraw",
            Resource::Withdrawal,
            "/wallet/withdrawals",
            body,
        )
        .await
        .map(drop)
    }

    pub(super) async fn toggle_auto_pay(&mut self, world: &World) -> anyhow::Result<()> {
        self.is_auto_pay_enabled = !self.is_auto_pay_enabled;
        let body = json!({ "isEnabled": self.is_auto_pay_enabled });
        let complete_request =
            |request: RequestBuilder| request.bearer_auth(&self.borrower.token).json(&body);
        world
            .client
            .send_operation(
                "toggle_auto_pay",
                Method::PUT,
                "/wallet/auto-pay",
                complete_request,
            )
            .await
            .map(drop)
    }
}
