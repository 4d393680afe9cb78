use axum::extract::State;
use uuid::Uuid;

use super::{
    preview::{FlexiPreview, build_preview},
    queries::load_history,
    service::{FlexiRequest, apply_change},
};
use crate::{
    AppState,
    borrower::BorrowerTransaction,
    http::{ApiResult, Borrower, Json, Path},
    idempotency::IdempotencyKey,
    loan::{LoanResponse, load_loan},
};

/// Returns every Flexi option of a loan, or why there is none, and the earlier changes.
#[utoipa::path(get, path = "/loans/{id}/flexi", tag = "flexi", security(("borrower" = [])),
    params(("id" = Uuid, Path)),
    responses((status = OK, body = FlexiPreview)))]
pub async fn preview_flexi(
    borrower: Borrower,
    State(state): State<AppState>,
    Path(loan_id): Path<Uuid>,
) -> ApiResult<Json<FlexiPreview>> {
    let loan = load_loan(&state.pool, borrower.user_id, loan_id).await?;
    let history = load_history(&state.pool, loan_id).await?;
    Ok(Json(build_preview(&loan, history, state.today())))
}

/// Applies one previewed option.
#[utoipa::path(post, path = "/flexi", tag = "flexi", security(("borrower" = [])),
    params(IdempotencyKey), request_body = FlexiRequest,
    responses((status = OK, body = LoanResponse)))]
pub async fn apply_flexi(
    borrower: Borrower,
    key: IdempotencyKey,
    State(state): State<AppState>,
    Json(body): Json<FlexiRequest>,
) -> ApiResult<Json<LoanResponse>> {
    let request = key.bind_request(&body)?;
    let mut transaction = BorrowerTransaction::begin(&state, borrower.user_id).await?;
    let result = apply_change(&mut transaction, &body).await;
    transaction.commit_once(&request, result).await.map(Json)
}
