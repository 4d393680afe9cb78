use axum::extract::State;
use serde::Deserialize;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::{
    certificate::{Certificate, load_certificate},
    queries::list_loan_ids,
    response::{LoanResponse, load_loan_response, load_loan_responses},
};
use crate::{
    AppState,
    http::{ApiResult, Borrower, Json, Page, PageQuery, Path, Query},
};

#[derive(Clone, Copy, Default, PartialEq, Eq, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum LoanListStatus {
    /// Includes overdue loans and those not yet disbursed.
    #[default]
    Active,
    /// Includes cancelled loans.
    Closed,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct LoanListQuery {
    /// The default is `active`.
    #[param(inline)]
    status: Option<LoanListStatus>,
}

/// Returns the borrower's active or closed loans, newest first.
#[utoipa::path(get, path = "/loans", tag = "loans", security(("borrower" = [])),
    params(LoanListQuery, PageQuery),
    responses((status = OK, body = Page<LoanResponse>)))]
pub async fn list_loans(
    Borrower { user_id, .. }: Borrower,
    State(state): State<AppState>,
    Query(query): Query<LoanListQuery>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<LoanResponse>>> {
    let is_active = query.status.unwrap_or_default() == LoanListStatus::Active;
    let (cursor, row_limit) = (page.parse_cursor()?, page.get_row_limit());
    let mut connection = state.pool.acquire().await?;
    let ids = list_loan_ids(&mut *connection, user_id, is_active, cursor, row_limit).await?;
    let loans = load_loan_responses(&mut connection, user_id, &ids, state.today()).await?;
    Ok(Json(page.build_page(loans, |loan| loan.id)))
}

/// Returns the certificate of full payment of a closed loan.
#[utoipa::path(get, path = "/loans/{id}/certificate", tag = "loans", security(("borrower" = [])),
    params(("id" = Uuid, Path)),
    responses((status = OK, body = Certificate)))]
pub async fn get_certificate(
    borrower: Borrower,
    State(state): State<AppState>,
    Path(loan_id): Path<Uuid>,
) -> ApiResult<Json<Certificate>> {
    load_certificate(&state, borrower.user_id, loan_id)
        .await
        .map(Json)
}

/// Returns one loan with its schedule and today's payoff.
#[utoipa::path(get, path = "/loans/{id}", tag = "loans", security(("borrower" = [])),
    params(("id" = Uuid, Path)),
    responses((status = OK, body = LoanResponse)))]
pub async fn get_loan(
    borrower: Borrower,
    State(state): State<AppState>,
    Path(loan_id): Path<Uuid>,
) -> ApiResult<Json<LoanResponse>> {
    let mut connection = state.pool.acquire().await?;
    Ok(Json(
        load_loan_response(&mut connection, borrower.user_id, loan_id, state.today()).await?,
    ))
}
