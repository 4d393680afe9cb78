use axum::extract::State;

use super::{queries::load_account, response::AccountResponse};
use crate::{
    AppState,
    http::{ApiResult, BorrowerWithConnection, Json},
};

/// Returns the limit, wallet, tier and next payment. Amounts are zero before approval.
#[utoipa::path(get, path = "/account", tag = "account", security(("borrower" = [])),
    responses((status = OK, body = AccountResponse)))]
pub async fn get_account(
    mut borrower: BorrowerWithConnection,
    State(state): State<AppState>,
) -> ApiResult<Json<AccountResponse>> {
    Ok(Json(
        load_account(&mut *borrower.connection, borrower.user_id, state.now()).await?,
    ))
}
