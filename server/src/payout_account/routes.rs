use axum::{extract::State, http::StatusCode};
use serde::{Deserialize, Serialize};
use strum::IntoEnumIterator;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    Institution, InstitutionKind, PayoutAccount, PayoutAccountInput, list_payout_accounts,
    service::{add_payout_account, remove_payout_account},
};
use crate::{
    AppState,
    auth::{Pin, verify_pin},
    http::{ApiResult, Borrower, Json, Path},
};

#[derive(Serialize, ToSchema)]
pub struct PayoutInstitution {
    id: Institution,
    name: &'static str,
    kind: InstitutionKind,
}

#[derive(Serialize, ToSchema)]
pub struct PayoutInstitutionList {
    items: Vec<PayoutInstitution>,
}

/// Lists the banks and e-wallets that can receive a payout.
#[utoipa::path(get, path = "/payout-institutions", tag = "profile", security(("borrower" = [])),
    responses((status = OK, body = PayoutInstitutionList)))]
pub async fn get_payout_institutions(_: Borrower) -> Json<PayoutInstitutionList> {
    let items = Institution::iter().map(|id| PayoutInstitution {
        id,
        name: id.get_name(),
        kind: id.get_kind(),
    });
    Json(PayoutInstitutionList {
        items: items.collect(),
    })
}

#[derive(Serialize, ToSchema)]
pub struct PayoutAccountList {
    items: Vec<PayoutAccount>,
}

/// Lists the borrower's payout accounts, oldest first. There are at most 5.
#[utoipa::path(get, path = "/payout-accounts", tag = "profile", security(("borrower" = [])),
    responses((status = OK, body = PayoutAccountList)))]
pub async fn get_payout_accounts(
    borrower: Borrower,
    State(state): State<AppState>,
) -> ApiResult<Json<PayoutAccountList>> {
    let items = list_payout_accounts(&state.pool, borrower.user_id).await?;
    Ok(Json(PayoutAccountList { items }))
}

#[derive(Deserialize, ToSchema)]
pub struct NewPayoutAccount {
    account: PayoutAccountInput,
    pin: Pin,
}

/// Adds a payout account.
#[utoipa::path(post, path = "/payout-accounts", tag = "profile", security(("borrower" = [])),
    request_body = NewPayoutAccount, responses((status = OK, body = PayoutAccount)))]
pub async fn create_payout_account(
    borrower: Borrower,
    State(state): State<AppState>,
    Json(request): Json<NewPayoutAccount>,
) -> ApiResult<Json<PayoutAccount>> {
    let input = request.account.validate()?;
    verify_pin(&state, borrower.user_id, &request.pin).await?;
    Ok(Json(
        add_payout_account(&state, borrower.user_id, &input).await?,
    ))
}

/// Removes a payout account, unless it is the only one.
#[utoipa::path(delete, path = "/payout-accounts/{id}", tag = "profile", security(("borrower" = [])),
    params(("id" = Uuid, Path)), responses((status = NO_CONTENT)))]
pub async fn delete_payout_account(
    borrower: Borrower,
    State(state): State<AppState>,
    Path(account_id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    remove_payout_account(&state, borrower.user_id, account_id).await?;
    Ok(StatusCode::NO_CONTENT)
}
