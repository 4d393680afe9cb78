use axum::extract::State;

use super::{queries::load_account, response::AccountResponse};
use crate::{
    AppState,
    http::{ApiResult, Borrower, Json},
};

/// Returns the limit, wallet, tier and next payment. Amounts are zero before approval.
#[utoipa::path(get, path = "/account", tag = "account", security(("borrower" = [])),
    responses((status = OK, body = AccountResponse)))]
pub async fn get_account(
    borrower: Borrower,
    State(state): State<AppState>,
) -> ApiResult<Json<AccountResponse>> {
    Ok(Json(
        load_account(&state.pool, borrower.user_id, state.now()).await?,
    ))
}
