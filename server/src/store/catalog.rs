//! Writes stores and deals. The database's constraints refuse values outside the lending policy.

use chrono::NaiveDate;
use sqlx::PgExecutor;
use uuid::Uuid;

use super::{StoreCategory, search::build_search_text};
use crate::{
    domain::{money::Money, rate::Rate},
    secrets::Secrets,
};

#[derive(Clone, PartialEq, Eq)]
pub struct StoreInput {
    pub name: String,
    pub category: StoreCategory,
    pub is_in_store: bool,
    pub checkout_url: Option<String>,
    pub payout_institution: String,
    pub payout_account_name: String,
    pub payout_account_number: String,
}

#[derive(Clone, Debug)]
pub struct DealInput {
    pub monthly_rate: Rate,
    pub down_payment_rate: Rate,
    pub terms: Vec<i32>,
    pub min_amount: Money,
    pub max_amount: Money,
    pub valid_until: NaiveDate,
}

/// Updates the store that has this name in any letter case, or else inserts one. Returns its id.
pub async fn save_store(
    executor: impl PgExecutor<'_>,
    secrets: &Secrets,
    store: &StoreInput,
) -> anyhow::Result<Uuid> {
    Ok(sqlx::query_scalar!(
        "INSERT INTO stores (id, name, category, search_text, is_in_store, checkout_url,
             payout_institution, payout_account_name, payout_account_number_encrypted)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
         ON CONFLICT (lower(name)) DO UPDATE SET name = $2, category = $3, search_text = $4,
             is_in_store = $5, checkout_url = $6, payout_institution = $7, payout_account_name = $8,
             payout_account_number_encrypted = $9
         RETURNING id",
        Uuid::now_v7(),
        store.name,
        store.category as _,
        build_search_text(&store.name, store.category),
        store.is_in_store,
        store.checkout_url,
        store.payout_institution,
        store.payout_account_name,
        secrets.encrypt_text(&store.payout_account_number)?,
    )
    .fetch_one(executor)
    .await?)
}

/// Updates the store's deal that has these rates and amounts, or else inserts one. Returns its id.
pub async fn save_deal(
    executor: impl PgExecutor<'_>,
    store_id: Uuid,
    deal: &DealInput,
) -> sqlx::Result<Uuid> {
    let mut terms = deal.terms.clone();
    terms.sort_unstable();
    terms.dedup();
    sqlx::query_scalar!(
        "INSERT INTO deals (id, store_id, monthly_rate, down_payment_rate, min_amount, max_amount, terms, valid_until)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
         ON CONFLICT (store_id, monthly_rate, down_payment_rate, min_amount, max_amount)
             DO UPDATE SET terms = $7, valid_until = $8
         RETURNING id",
        Uuid::now_v7(),
        store_id,
        deal.monthly_rate as _,
        deal.down_payment_rate as _,
        deal.min_amount as _,
        deal.max_amount as _,
        &terms,
        deal.valid_until,
    )
    .fetch_one(executor)
    .await
}
