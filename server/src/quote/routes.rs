use axum::extract::State;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    LoanSelection, Quote, QuoteRequest, accept_quote, create_quote,
    disclosure::{AcceptedDisclosure, load_accepted_disclosure},
    preview::{QuotePreview, build_preview},
};
use crate::{
    AppState,
    auth::{Pin, verify_pin},
    borrower::BorrowerTransaction,
    http::{ApiResult, Borrower, Json, Path, ValidJson},
    idempotency::IdempotencyKey,
    loan::LoanResponse,
};

/// Prices every term and stores nothing. It also answers when the borrower cannot borrow.
#[utoipa::path(post, path = "/quotes/preview", tag = "quotes", security(("borrower" = [])),
    request_body = LoanSelection,
    responses((status = OK, body = QuotePreview)))]
pub async fn preview_quote(
    borrower: Borrower,
    State(state): State<AppState>,
    Json(selection): Json<LoanSelection>,
) -> ApiResult<Json<QuotePreview>> {
    Ok(Json(
        build_preview(&state, borrower.user_id, &selection).await?,
    ))
}

/// Holds one term's price for 30 minutes, and returns its disclosure statement.
#[utoipa::path(post, path = "/quotes", tag = "quotes", security(("borrower" = [])),
    request_body = QuoteRequest,
    responses((status = OK, body = Quote)))]
pub async fn request_quote(
    borrower: Borrower,
    State(state): State<AppState>,
    ValidJson(request): ValidJson<QuoteRequest>,
) -> ApiResult<Json<Quote>> {
    Ok(Json(create_quote(&state, borrower.user_id, request).await?))
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AcceptanceRequest {
    quote_id: Uuid,
    pin: Pin,
    /// For a cash loan. Defaults to the borrower's oldest payout account.
    payout_account_id: Option<Uuid>,
}

/// Accepts a quote, which opens its loan.
#[utoipa::path(post, path = "/loans", tag = "loans", security(("borrower" = [])),
    params(IdempotencyKey), request_body = AcceptanceRequest,
    responses((status = OK, body = LoanResponse)))]
pub async fn accept_loan_quote(
    borrower: Borrower,
    key: IdempotencyKey,
    State(state): State<AppState>,
    Json(body): Json<AcceptanceRequest>,
) -> ApiResult<Json<LoanResponse>> {
    let request = key.bind_request(&body)?;
    verify_pin(&state, borrower.user_id, &body.pin).await?;
    let mut transaction = BorrowerTransaction::begin(&state, borrower.user_id).await?;
    let result = accept_quote(&mut transaction, body.quote_id, body.payout_account_id).await;
    Ok(Json(transaction.commit_once(&request, result).await?))
}

/// Returns the disclosure statement that the borrower accepted.
#[utoipa::path(get, path = "/loans/{id}/disclosure", tag = "loans", security(("borrower" = [])),
    params(("id" = Uuid, Path)),
    responses((status = OK, body = AcceptedDisclosure)))]
pub async fn get_loan_disclosure(
    borrower: Borrower,
    State(state): State<AppState>,
    Path(loan_id): Path<Uuid>,
) -> ApiResult<Json<AcceptedDisclosure>> {
    Ok(Json(
        load_accepted_disclosure(&state.pool, borrower.user_id, loan_id).await?,
    ))
}
