//! Cash loans, store purchases with their cashier's side, and the credit line.

use anyhow::Context;
use gaan_server::{
    domain::{loan::Product, money::Money, qr::build_merchant_payload},
    loan::LoanResponse,
};
use rand::{RngExt, seq::IndexedRandom};
use serde_json::{Value, json};
use uuid::Uuid;

use super::{Actor, read_text};
use crate::{
    journal::Resource,
    world::{Deal, World},
};

pub(super) struct Sale {
    id: Uuid,
    store_id: Uuid,
}

impl Sale {
    async fn post_action(
        &self,
        world: &World,
        name: &'static str,
        action: &str,
    ) -> anyhow::Result<()> {
        let path = format!("/checkout/sales/{}/{action}", self.id);
        post_as_cashier(world, self.store_id, name, &path, json!({}))
            .await
            .map(drop)
    }
}

impl Actor {
    pub(super) async fn take_cash_loan(&mut self, world: &World) -> anyhow::Result<()> {
        let max_term = if self.rng.random_ratio(1, 4) { 24 } else { 6 };
        let request = json!({ "product": "cash", "principal": self.pick_amount(1_000..15_000), "termMonths": self.rng.random_range(1..=max_term) });
        self.accept_new_quote(world, "accept_cash_loan", request)
            .await
            .map(drop)
    }

    pub(super) async fn buy_from_shop(&mut self, world: &World) -> anyhow::Result<()> {
        let (deal, _, request) = self.pick_purchase(world)?;
        let Some(loan_id) = self
            .accept_new_quote(world, "accept_shop_purchase", request)
            .await?
        else {
            return Ok(());
        };
        if self.rng.random_ratio(1, 5) {
            // It stays unclaimed until the borrower cancels it or it expires.
            return Ok(());
        }
        let purchase: Value = world
            .client
            .get(&self.borrower.token, &format!("/loans/{loan_id}/purchase"))
            .await?;
        let body = json!({ "code": purchase["code"] });
        match post_as_cashier(
            world,
            deal.store_id,
            "cashier_redeem_code",
            "/checkout/redemptions",
            body,
        )
        .await?
        {
            Some(redemption) => self.finish_sale(world, deal, &redemption["sale"]).await,
            None => Ok(()),
        }
    }

    pub(super) async fn buy_at_counter(&mut self, world: &World) -> anyhow::Result<()> {
        let (deal, price, mut request) = self.pick_purchase(world)?;
        let body = json!({ "itemName": "Electric fan", "price": price });
        let sale = post_as_cashier(
            world,
            deal.store_id,
            "cashier_create_sale",
            "/checkout/sales",
            body,
        )
        .await?
        .context("sale was refused")?;
        let code = read_text(&sale, "/request/code")?;
        self.post(
            world,
            "scan_store_request",
            "/store-requests/scans",
            json!({ "code": code }),
        )
        .await?;
        request["storeRequestCode"] = json!(code);
        match self
            .accept_new_quote(world, "accept_counter_purchase", request)
            .await?
        {
            Some(_) => self.finish_sale(world, deal, &sale).await,
            None => Ok(()),
        }
    }

    pub(super) async fn cancel_purchase(
        &self,
        world: &World,
        waiting_loans: &[&LoanResponse],
    ) -> anyhow::Result<()> {
        if let Some(loan) = waiting_loans
            .iter()
            .find(|loan| loan.product == Product::Installment)
        {
            self.post(
                world,
                "cancel_purchase",
                &format!("/loans/{}/cancel", loan.id),
                json!({}),
            )
            .await?;
        }
        Ok(())
    }

    pub(super) async fn return_last_purchase(&mut self, world: &World) -> anyhow::Result<()> {
        match self.last_sale.take() {
            Some(sale) => {
                sale.post_action(world, "cashier_record_return", "return")
                    .await
            }
            None => Ok(()),
        }
    }

    pub(super) async fn scan_and_pay(&mut self, world: &World) -> anyhow::Result<()> {
        let fee_fields: &[_] = if self.rng.random_ratio(1, 5) {
            &[("55", "03"), ("57", "1.5")]
        } else {
            &[]
        };
        let payload = build_merchant_payload("Sample Grocery", "Pasig", fee_fields);
        let body = json!({ "payload": payload, "amount": self.pick_amount(20..3_000), "pin": self.borrower.pin });
        self.create_resource(
            world,
            "scan_and_pay",
            Resource::CreditPurchase,
            "/scan/pay",
            body,
        )
        .await
        .map(drop)
    }

    /// Returns a deal, a price that it covers, and the quote request for them.
    fn pick_purchase<'a>(&mut self, world: &'a World) -> anyhow::Result<(&'a Deal, Money, Value)> {
        let deal = world
            .deals
            .choose(&mut self.rng)
            .context("no deal is seeded")?;
        let price = deal.min_amount + self.pick_amount(0..8_000);
        let request = json!({ "product": "installment", "dealId": deal.id, "principal": price, "termMonths": deal.terms.choose(&mut self.rng) });
        Ok((deal, price, request))
    }

    /// Returns the loan's id.
    async fn accept_new_quote(
        &self,
        world: &World,
        name: &'static str,
        request: Value,
    ) -> anyhow::Result<Option<Uuid>> {
        let Some(quote) = self
            .post(world, "request_quote", "/quotes", request)
            .await?
        else {
            return Ok(None);
        };
        let body = json!({ "quoteId": quote["id"], "pin": self.borrower.pin });
        self.create_resource(world, name, Resource::Loan, "/loans", body)
            .await
    }

    async fn finish_sale(
        &mut self,
        world: &World,
        deal: &Deal,
        sale: &Value,
    ) -> anyhow::Result<()> {
        let sale = Sale {
            id: read_text(sale, "/id")?.parse()?,
            store_id: deal.store_id,
        };
        if self.rng.random_ratio(1, 10) {
            return sale
                .post_action(world, "cashier_cancel_sale", "cancellation")
                .await;
        }
        self.last_sale
            .insert(sale)
            .post_action(world, "cashier_hand_over", "handover")
            .await
    }
}

async fn post_as_cashier(
    world: &World,
    store_id: Uuid,
    name: &'static str,
    path: &str,
    body: Value,
) -> anyhow::Result<Option<Value>> {
    world
        .client
        .post(name, &world.cashier_tokens[&store_id], path, body)
        .await
}
