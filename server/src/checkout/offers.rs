//! A store's deals, priced for one item.

use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    AppState,
    domain::{
        loan::Product,
        money::Money,
        pricing::{Grade, Pricing, PricingInput, calculate_quote},
    },
    store::{Deal, list_store_deals},
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StoreOffer {
    deal_id: Uuid,
    /// One per term, shortest first.
    plans: Vec<Pricing>,
}

/// Leaves out the deals that cannot finance `price`.
pub async fn list_offers(
    state: &AppState,
    store_id: Uuid,
    price: Money,
    tier: i16,
    grade: Grade,
) -> sqlx::Result<Vec<StoreOffer>> {
    let price_deal = |deal: &Deal| {
        let price_term = |term: &i32| {
            calculate_quote(&PricingInput {
                product: Product::Installment,
                principal: price,
                term_months: term.unsigned_abs(),
                base_rate: deal.base_monthly_rate,
                down_payment_rate: deal.down_payment_rate,
                tier,
                grade,
            })
        };
        StoreOffer {
            deal_id: deal.id,
            plans: deal.terms.iter().flat_map(price_term).collect(),
        }
    };
    let deals = list_store_deals(&state.pool, store_id, tier, state.today()).await?;
    Ok(deals
        .iter()
        .filter(|deal| (deal.min_amount..=deal.max_amount).contains(&price))
        .map(price_deal)
        .filter(|offer| !offer.plans.is_empty())
        .collect())
}
