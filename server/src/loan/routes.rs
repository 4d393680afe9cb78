use axum::extract::State;
use uuid::Uuid;

use super::response::{LoanResponse, load_loan_response};
use crate::{
    AppState,
    http::{ApiResult, Borrower, Json, Path},
};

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
