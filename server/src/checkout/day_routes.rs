//! A store's sales on one business date.

use axum::extract::State;
use chrono::{DateTime, NaiveDate, Utc};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::sale::{Sale, load_sales};
use crate::{
    AppState,
    domain::{
        calendar::{add_days, to_instant},
        money::Money,
    },
    http::{ApiResult, Cashier, Json, Page, PageQuery, Query},
};

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
#[serde(rename_all = "camelCase")]
pub struct DayQuery {
    /// How many business dates before today. The default is 0.
    days_ago: Option<u16>,
}

struct Day {
    date: NaiveDate,
    start: DateTime<Utc>,
    end: DateTime<Utc>,
}

impl DayQuery {
    fn resolve_day(&self, today: NaiveDate) -> Day {
        let date = add_days(today, -i64::from(self.days_ago.unwrap_or(0)));
        Day {
            date,
            start: to_instant(date, 0),
            end: to_instant(date, 24),
        }
    }
}

/// The totals cover the day's sales that are handed over and not returned.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SalesSummary {
    date: NaiveDate,
    sale_count: i64,
    total_price: Money,
    total_collected: Money,
    total_net_proceeds: Money,
}

/// Lists the sales that started on one day, newest first.
#[utoipa::path(get, path = "/checkout/sales", tag = "checkout", security(("cashier" = [])),
    params(DayQuery, PageQuery),
    responses((status = OK, body = Page<Sale>)))]
pub async fn list_sales(
    cashier: Cashier,
    State(state): State<AppState>,
    Query(day): Query<DayQuery>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<Sale>>> {
    let day = day.resolve_day(state.today());
    let sale_ids = sqlx::query_scalar!(
        "SELECT id FROM sales WHERE store_id = $1 AND created_at >= $2 AND created_at < $3 AND id < $4
         ORDER BY id DESC LIMIT $5",
        cashier.store_id,
        day.start,
        day.end,
        page.parse_cursor()?.unwrap_or(Uuid::max()),
        page.get_row_limit(),
    )
    .fetch_all(&state.pool)
    .await?;
    let sales = load_sales(&state.pool, cashier.store_id, &sale_ids, state.now()).await?;
    Ok(Json(page.build_page(sales, |sale| sale.id)))
}

/// Returns one day's totals.
#[utoipa::path(get, path = "/checkout/summary", tag = "checkout", security(("cashier" = [])),
    params(DayQuery),
    responses((status = OK, body = SalesSummary)))]
pub async fn get_sales_summary(
    cashier: Cashier,
    State(state): State<AppState>,
    Query(day): Query<DayQuery>,
) -> ApiResult<Json<SalesSummary>> {
    let day = day.resolve_day(state.today());
    // The LIMIT keeps the planner from scanning all loans to join one day's sales.
    let totals = sqlx::query!(
        r#"SELECT count(*) AS "sale_count!", coalesce(sum(price), 0) AS "price!: Money",
               coalesce(sum(down_payment + processing_fee), 0) AS "collected!: Money"
           FROM sales, LATERAL (SELECT * FROM loans WHERE id = loan_id LIMIT 1) AS loans
           WHERE sales.store_id = $1 AND sales.created_at >= $2 AND sales.created_at < $3
               AND disbursed_at IS NOT NULL AND state <> 'cancelled'"#,
        cashier.store_id,
        day.start,
        day.end,
    )
    .fetch_one(&state.pool)
    .await?;
    Ok(Json(SalesSummary {
        date: day.date,
        sale_count: totals.sale_count,
        total_price: totals.price,
        total_collected: totals.collected,
        total_net_proceeds: totals.price - totals.collected,
    }))
}
