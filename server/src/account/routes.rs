use axum::extract::State;

use super::response::AccountResponse;
use crate::{
    AppState,
    http::{ApiError, ApiResult, Borrower, Json},
};

/// Returns the limit, wallet, tier and next payment. Amounts are zero before approval.
#[utoipa::path(get, path = "/account", tag = "account", security(("borrower" = [])),
    responses((status = OK, body = AccountResponse)))]
pub async fn get_account(
    borrower: Borrower,
    State(state): State<AppState>,
) -> ApiResult<Json<AccountResponse>> {
    let account = state.accounts.load_value(borrower.user_id).await?;
    account
        .map(Json)
        .ok_or_else(|| ApiError::internal("session has no user"))
}
