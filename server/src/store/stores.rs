use chrono::NaiveDate;
use serde::{Deserialize, Serialize};
use sqlx::PgExecutor;
use utoipa::ToSchema;
use uuid::Uuid;

use super::search::build_search_patterns;
use crate::domain::{pricing::calculate_tier_rate, rate::Rate};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum StoreCategory {
    Appliances,
    Gadgets,
    Computers,
    Furniture,
    Bikes,
    Cooling,
    Other,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StoreSummary {
    pub id: Uuid,
    pub name: String,
    pub category: StoreCategory,
    pub is_in_store: bool,
    /// Present for a store that sells online.
    pub checkout_url: Option<String>,
    /// For the borrower's tier. Null if the store has no current deal.
    pub lowest_monthly_rate: Option<Rate>,
}

pub(super) struct StoreSelection<'a> {
    pub search: &'a str,
    pub category: Option<StoreCategory>,
    pub after_id: Option<Uuid>,
    pub row_limit: i64,
}

/// Selects the columns of `StoreSummary` at tier 1 on the date `$1`, followed by `$clauses`.
macro_rules! query_stores {
    ($clauses:literal, $($argument:expr),*) => {
        sqlx::query_as!(
            StoreSummary,
            r#"SELECT id, name, category AS "category: _", is_in_store, checkout_url,
                   (SELECT min(monthly_rate) FROM deals WHERE store_id = stores.id AND valid_until >= $1)
                       AS "lowest_monthly_rate: _"
               FROM stores "# + $clauses,
            $($argument),*
        )
    };
}

impl StoreSummary {
    fn apply_tier(self, tier: i16) -> Self {
        Self {
            lowest_monthly_rate: self
                .lowest_monthly_rate
                .map(|rate| calculate_tier_rate(rate, tier)),
            ..self
        }
    }
}

pub(super) async fn find_store(
    executor: impl PgExecutor<'_>,
    store_id: Uuid,
    tier: i16,
    today: NaiveDate,
) -> sqlx::Result<Option<StoreSummary>> {
    query_stores!("WHERE id = $2", today, store_id)
        .map(|store| store.apply_tier(tier))
        .fetch_optional(executor)
        .await
}

/// In name order.
pub(super) async fn search_stores(
    executor: impl PgExecutor<'_>,
    selection: &StoreSelection<'_>,
    tier: i16,
    today: NaiveDate,
) -> sqlx::Result<Vec<StoreSummary>> {
    query_stores!(
        "WHERE search_text LIKE ALL ($2) AND category = coalesce($3, category)
             AND lower(name) > coalesce((SELECT lower(name) FROM stores WHERE id = $4), '')
         ORDER BY lower(name) LIMIT $5",
        today,
        &build_search_patterns(selection.search),
        selection.category as Option<StoreCategory>,
        selection.after_id,
        selection.row_limit
    )
    .map(|store| store.apply_tier(tier))
    .fetch_all(executor)
    .await
}
