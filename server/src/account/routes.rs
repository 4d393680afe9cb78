use super::{SessionAccount, response::AccountResponse};
use crate::http::Json;

/// Returns the limit, wallet, tier and next payment. Amounts are zero before approval.
#[utoipa::path(get, path = "/account", tag = "account", security(("borrower" = [])),
    responses((status = OK, body = AccountResponse)))]
pub async fn get_account(SessionAccount { account, .. }: SessionAccount) -> Json<AccountResponse> {
    Json(account)
}
