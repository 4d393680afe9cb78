use axum::extract::State;
use chrono::NaiveDate;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::queries::{
    CreditPurchase, find_bill_id, list_bill_ids, list_bill_purchases, list_month_purchases,
    load_purchase,
};
use crate::{
    AppState,
    domain::{calendar::to_month_start, credit_bill::calculate_bill_due_date},
    http::{ApiResult, Borrower, Json, Page, PageQuery, Path, Query},
    loan::{LoanResponse, load_loan, load_loan_responses},
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CreditLine {
    /// The first day of this month.
    month: NaiveDate,
    due_date: NaiveDate,
    /// Null until a purchase posts this month.
    bill: Option<LoanResponse>,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
#[serde(rename_all = "camelCase")]
pub struct PurchaseFilter {
    /// A bill. The default is this month's purchases, with the pending and refused ones.
    loan_id: Option<Uuid>,
}

/// Returns this month's bill.
#[utoipa::path(get, path = "/credit-line", tag = "credit-line", security(("borrower" = [])),
    responses((status = OK, body = CreditLine)))]
pub async fn get_credit_line(
    Borrower { user_id, .. }: Borrower,
    State(state): State<AppState>,
) -> ApiResult<Json<CreditLine>> {
    let today = state.today();
    let month = to_month_start(today);
    let mut connection = state.pool.acquire().await?;
    let loan_id = find_bill_id(&mut *connection, user_id, month).await?;
    let mut bills =
        load_loan_responses(&mut connection, user_id, loan_id.as_slice(), today).await?;
    Ok(Json(CreditLine {
        month,
        due_date: calculate_bill_due_date(today),
        bill: bills.pop(),
    }))
}

/// Lists the bills of earlier months, newest first.
#[utoipa::path(get, path = "/credit-line/bills", tag = "credit-line", security(("borrower" = [])),
    params(PageQuery),
    responses((status = OK, body = Page<LoanResponse>)))]
pub async fn list_credit_bills(
    Borrower { user_id, .. }: Borrower,
    State(state): State<AppState>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<LoanResponse>>> {
    let today = state.today();
    let month = to_month_start(today);
    let cursor = page.parse_cursor::<NaiveDate>()?;
    let end_month = cursor.map_or(month, |cursor| cursor.clamp(NaiveDate::default(), month));
    let mut connection = state.pool.acquire().await?;
    let ids = list_bill_ids(&mut *connection, user_id, end_month, page.get_row_limit()).await?;
    let bills = load_loan_responses(&mut connection, user_id, &ids, today).await?;
    Ok(Json(page.build_page(bills, |bill| {
        bill.bill_month.unwrap_or_default()
    })))
}

/// Lists purchases, newest first.
#[utoipa::path(get, path = "/credit-line/purchases", tag = "credit-line", security(("borrower" = [])),
    params(PurchaseFilter, PageQuery),
    responses((status = OK, body = Page<CreditPurchase>)))]
pub async fn list_credit_purchases(
    Borrower { user_id, .. }: Borrower,
    State(state): State<AppState>,
    Query(filter): Query<PurchaseFilter>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<CreditPurchase>>> {
    let (cursor, row_limit) = (page.parse_cursor()?, page.get_row_limit());
    let mut connection = state.pool.acquire().await?;
    let purchases = match filter.loan_id {
        Some(loan_id) => {
            let bill = load_loan(&mut *connection, user_id, loan_id).await?;
            list_bill_purchases(&mut connection, user_id, bill.id, cursor, row_limit).await?
        }
        None => {
            let month = to_month_start(state.today());
            list_month_purchases(&mut connection, user_id, month, cursor, row_limit).await?
        }
    };
    Ok(Json(page.build_page(purchases, |purchase| purchase.id)))
}

/// Returns one purchase with its refunds.
#[utoipa::path(get, path = "/credit-line/purchases/{id}", tag = "credit-line", security(("borrower" = [])),
    params(("id" = Uuid, Path)),
    responses((status = OK, body = CreditPurchase)))]
pub async fn get_credit_purchase(
    borrower: Borrower,
    State(state): State<AppState>,
    Path(purchase_id): Path<Uuid>,
) -> ApiResult<Json<CreditPurchase>> {
    Ok(Json(
        load_purchase(&state.pool, borrower.user_id, purchase_id).await?,
    ))
}
