use chrono::NaiveDate;
use serde::Serialize;
use sqlx::PgExecutor;
use utoipa::ToSchema;
use uuid::Uuid;

use super::StoreCategory;
use crate::domain::{money::Money, pricing::calculate_tier_rate, rate::Rate};

const MAX_STORE_DEAL_COUNT: i64 = 100;

#[derive(Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Deal {
    pub id: Uuid,
    pub store_id: Uuid,
    pub store_name: String,
    pub store_category: StoreCategory,
    /// The rate for the borrower's tier. A small loan's legal ceiling can lower it further.
    pub monthly_rate: Rate,
    /// The rate at tier 1.
    pub base_monthly_rate: Rate,
    pub down_payment_rate: Rate,
    /// In months, ascending.
    pub terms: Vec<i32>,
    pub min_amount: Money,
    pub max_amount: Money,
    pub valid_until: NaiveDate,
}

/// Selects the columns of `Deal` at tier 1, followed by `$clauses`.
macro_rules! query_deals {
    ($clauses:literal, $($argument:expr),*) => {
        sqlx::query_as!(
            Deal,
            r#"SELECT deals.id, store_id, name AS store_name, category AS "store_category: _",
                   monthly_rate AS "monthly_rate: _", monthly_rate AS "base_monthly_rate: _",
                   down_payment_rate AS "down_payment_rate: _", terms, min_amount AS "min_amount: _",
                   max_amount AS "max_amount: _", valid_until
               FROM deals JOIN stores ON stores.id = store_id "# + $clauses,
            $($argument),*
        )
    };
}

impl Deal {
    fn apply_tier(self, tier: i16) -> Self {
        Self {
            monthly_rate: calculate_tier_rate(self.base_monthly_rate, tier),
            ..self
        }
    }
}

/// Returns the deal at tier 1, even if it has ended.
pub async fn find_deal(executor: impl PgExecutor<'_>, deal_id: Uuid) -> sqlx::Result<Option<Deal>> {
    query_deals!("WHERE deals.id = $1", deal_id)
        .fetch_optional(executor)
        .await
}

/// The store's current deals, cheapest first.
pub async fn list_store_deals(
    executor: impl PgExecutor<'_>,
    store_id: Uuid,
    tier: i16,
    today: NaiveDate,
) -> sqlx::Result<Vec<Deal>> {
    query_deals!(
        "WHERE store_id = $1 AND valid_until >= $2
         ORDER BY monthly_rate, down_payment_rate, deals.id LIMIT $3",
        store_id,
        today,
        MAX_STORE_DEAL_COUNT
    )
    .map(|deal| deal.apply_tier(tier))
    .fetch_all(executor)
    .await
}

/// The current deals that follow the deal `after_id`, cheapest first.
pub(super) async fn list_current_deals(
    executor: impl PgExecutor<'_>,
    after_id: Option<Uuid>,
    row_limit: i64,
    tier: i16,
    today: NaiveDate,
) -> sqlx::Result<Vec<Deal>> {
    query_deals!(
        "WHERE valid_until >= $1 AND ($2::uuid IS NULL OR (monthly_rate, down_payment_rate, deals.id)
             > (SELECT monthly_rate, down_payment_rate, id FROM deals WHERE id = $2))
         ORDER BY monthly_rate, down_payment_rate, deals.id LIMIT $3",
        today,
        after_id,
        row_limit
    )
    .map(|deal| deal.apply_tier(tier))
    .fetch_all(executor)
    .await
}
