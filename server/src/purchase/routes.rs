use axum::extract::State;
use uuid::Uuid;

use super::{CancellationReason, Purchase, cancel_purchase, load_purchase};
use crate::{
    AppState,
    borrower::BorrowerTransaction,
    http::{ApiResult, Borrower, Json, Path},
    idempotency::IdempotencyKey,
};

/// Returns an installment loan's purchase code and handover status.
#[utoipa::path(get, path = "/loans/{id}/purchase", tag = "loans", security(("borrower" = [])),
    params(("id" = Uuid, Path)),
    responses((status = OK, body = Purchase)))]
pub async fn get_loan_purchase(
    borrower: Borrower,
    State(state): State<AppState>,
    Path(loan_id): Path<Uuid>,
) -> ApiResult<Json<Purchase>> {
    Ok(Json(
        load_purchase(&state.pool, borrower.user_id, loan_id).await?,
    ))
}

/// Cancels a purchase before its handover, which frees the limit.
#[utoipa::path(post, path = "/loans/{id}/cancel", tag = "loans", security(("borrower" = [])),
    params(("id" = Uuid, Path), IdempotencyKey),
    responses((status = OK, body = Purchase)))]
pub async fn cancel_loan_purchase(
    borrower: Borrower,
    key: IdempotencyKey,
    State(state): State<AppState>,
    Path(loan_id): Path<Uuid>,
) -> ApiResult<Json<Purchase>> {
    let request = key.bind_request(&())?;
    let mut transaction = BorrowerTransaction::begin(&state, borrower.user_id).await?;
    let result = async {
        cancel_purchase(&mut transaction, loan_id, CancellationReason::Borrower).await?;
        load_purchase(transaction.connection(), borrower.user_id, loan_id).await
    }
    .await;
    Ok(Json(transaction.commit_once(&request, result).await?))
}
