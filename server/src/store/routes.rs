use std::collections::HashSet;

use axum::extract::State;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::{
    Deal, StoreCategory, StoreSummary,
    deals::{list_current_deals, list_store_deals},
    stores::{StoreSelection, find_store, search_stores},
};
use crate::{
    AppState,
    borrower::find_borrower_summary,
    domain::{policy::CASH_BASE_RATE, pricing::calculate_tier_rate, rate::Rate},
    http::{
        ApiResult, Borrower, Json, Page, PageQuery, Path, Query,
        errors::{FIELD_LENGTH_INVALID, NOT_FOUND},
    },
};

const MAX_SEARCH_LENGTH: usize = 100;
const OFFER_COUNT: usize = 3;
/// Offers are the best deal of each store among this many of the cheapest deals.
const OFFER_CANDIDATE_COUNT: i64 = 30;

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct StoreFilter {
    /// Words of a store's name or of what it sells, in any order. At most 100 characters.
    search: Option<String>,
    category: Option<StoreCategory>,
}

/// Lists the partner stores in name order.
#[utoipa::path(get, path = "/stores", tag = "stores", security(("borrower" = [])),
    params(StoreFilter, PageQuery),
    responses((status = OK, body = Page<StoreSummary>)))]
pub async fn list_stores(
    borrower: Borrower,
    State(state): State<AppState>,
    Query(filter): Query<StoreFilter>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<StoreSummary>>> {
    let search = filter.search.as_deref().unwrap_or_default();
    if search.chars().count() > MAX_SEARCH_LENGTH {
        let detail = format!("search exceeds {MAX_SEARCH_LENGTH} characters");
        return Err(FIELD_LENGTH_INVALID.for_field("search", detail));
    }
    let selection = StoreSelection {
        search,
        category: filter.category,
        after_id: page.parse_cursor()?,
        row_limit: page.get_row_limit(),
    };
    let tier = load_tier(&state, &borrower).await?;
    let stores = search_stores(&state.pool, &selection, tier, state.today()).await?;
    Ok(Json(page.build_page(stores, |store| store.id)))
}

#[derive(Serialize, ToSchema)]
pub struct StoreDetail {
    #[serde(flatten)]
    store: StoreSummary,
    /// Cheapest first.
    deals: Vec<Deal>,
}

/// Returns a store with its current deals.
#[utoipa::path(get, path = "/stores/{id}", tag = "stores", security(("borrower" = [])),
    params(("id" = Uuid, Path)),
    responses((status = OK, body = StoreDetail)))]
pub async fn get_store(
    borrower: Borrower,
    State(state): State<AppState>,
    Path(store_id): Path<Uuid>,
) -> ApiResult<Json<StoreDetail>> {
    let (tier, today) = (load_tier(&state, &borrower).await?, state.today());
    let store = find_store(&state.pool, store_id, tier, today)
        .await?
        .ok_or_else(|| NOT_FOUND.with_detail(format!("store {store_id} does not exist")))?;
    let deals = list_store_deals(&state.pool, store_id, tier, today).await?;
    Ok(Json(StoreDetail { store, deals }))
}

/// Lists every store's current deals, cheapest first.
#[utoipa::path(get, path = "/deals", tag = "stores", security(("borrower" = [])),
    params(PageQuery),
    responses((status = OK, body = Page<Deal>)))]
pub async fn list_deals(
    borrower: Borrower,
    State(state): State<AppState>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<Deal>>> {
    let (after_id, row_limit) = (page.parse_cursor()?, page.get_row_limit());
    let tier = load_tier(&state, &borrower).await?;
    let deals = list_current_deals(&state.pool, after_id, row_limit, tier, state.today()).await?;
    Ok(Json(page.build_page(deals, |deal| deal.id)))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Offers {
    /// At most one for each store, cheapest first.
    deals: Vec<Deal>,
    cash_monthly_rate: Rate,
}

/// Returns the best deals and the cash rate, for the borrower's tier.
#[utoipa::path(get, path = "/offers", tag = "stores", security(("borrower" = [])),
    responses((status = OK, body = Offers)))]
pub async fn get_offers(
    borrower: Borrower,
    State(state): State<AppState>,
) -> ApiResult<Json<Offers>> {
    let tier = load_tier(&state, &borrower).await?;
    let mut deals = list_current_deals(
        &state.pool,
        None,
        OFFER_CANDIDATE_COUNT,
        tier,
        state.today(),
    )
    .await?;
    let mut store_ids = HashSet::new();
    deals.retain(|deal| store_ids.insert(deal.store_id));
    deals.truncate(OFFER_COUNT);
    Ok(Json(Offers {
        deals,
        cash_monthly_rate: calculate_tier_rate(CASH_BASE_RATE, tier),
    }))
}

/// An applicant with no credit account browses at tier 1.
async fn load_tier(state: &AppState, borrower: &Borrower) -> sqlx::Result<i16> {
    let summary = find_borrower_summary(&state.pool, borrower.user_id, state.today()).await?;
    Ok(summary.map_or(1, |summary| summary.standing.tier))
}
