use axum::extract::State;
use chrono::TimeDelta;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::{
    collection::{attach_instruction, look_up_collection},
    errors::PAYMENT_CHECK_LIMITED,
    model::{Payment, PaymentBreakdown, PaymentStatus},
    preview::preview_payment,
    queries::{PaymentFilter, find_last_used_method, list_payments, load_payment},
    service::start_loan_payment,
};
use crate::{
    AppState,
    borrower::BorrowerTransaction,
    domain::{
        money::PositiveMoney,
        payment_method::{PaymentMethod, PaymentMethodDetails, list_payment_methods},
    },
    http::{ApiResult, Borrower, Json, Page, PageQuery, Path, Query},
    idempotency::IdempotencyKey,
    loan::load_loan,
    rate_limit::RateLimit,
};

const LOOKUP_LIMIT: RateLimit = RateLimit {
    action: "payment_lookup",
    max_attempts: 10,
    window: TimeDelta::minutes(10),
    error: PAYMENT_CHECK_LIMITED,
};

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PaymentRequest {
    loan_id: Uuid,
    method: PaymentMethod,
    amount: PositiveMoney,
}

/// Pays a loan. A wallet payment succeeds at once. Any other is pending, with an instruction.
#[utoipa::path(post, path = "/payments", tag = "payments", security(("borrower" = [])),
    params(IdempotencyKey), request_body = PaymentRequest,
    responses((status = OK, body = Payment)))]
pub async fn create_payment(
    borrower: Borrower,
    key: IdempotencyKey,
    State(state): State<AppState>,
    Json(body): Json<PaymentRequest>,
) -> ApiResult<Json<Payment>> {
    let request = key.bind_request(&body)?;
    let mut transaction = BorrowerTransaction::begin(&state, borrower.user_id).await?;
    let result = start_loan_payment(
        &mut transaction,
        body.loan_id,
        body.method,
        body.amount.get(),
    )
    .await;
    let payment = transaction.commit_once(&request, result).await?;
    Ok(Json(
        attach_instruction(&state, borrower.user_id, payment).await?,
    ))
}

/// Lists loan payments and cash-ins, newest first.
#[utoipa::path(get, path = "/payments", tag = "payments", security(("borrower" = [])),
    params(PaymentFilter, PageQuery),
    responses((status = OK, body = Page<Payment>)))]
pub async fn get_payments(
    borrower: Borrower,
    State(state): State<AppState>,
    Query(filter): Query<PaymentFilter>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<Payment>>> {
    let mut connection = state.pool.acquire().await?;
    if let Some(loan_id) = filter.loan_id {
        // Another borrower's loan is a 404, not an empty list.
        load_loan(&mut *connection, borrower.user_id, loan_id).await?;
    }
    Ok(Json(
        list_payments(&mut connection, borrower.user_id, &filter, &page).await?,
    ))
}

/// Returns one payment, with its receipt once it has succeeded.
#[utoipa::path(get, path = "/payments/{id}", tag = "payments", security(("borrower" = [])),
    params(("id" = Uuid, Path)),
    responses((status = OK, body = Payment)))]
pub async fn get_payment(
    borrower: Borrower,
    State(state): State<AppState>,
    Path(payment_id): Path<Uuid>,
) -> ApiResult<Json<Payment>> {
    Ok(Json(
        load_payment(&state.pool, borrower.user_id, payment_id).await?,
    ))
}

/// Asks the gateway about a pending or failed payment now. At most 10 calls in 10 minutes.
#[utoipa::path(post, path = "/payments/{id}/refresh", tag = "payments", security(("borrower" = [])),
    params(("id" = Uuid, Path)),
    responses((status = OK, body = Payment)))]
pub async fn refresh_payment(
    borrower: Borrower,
    State(state): State<AppState>,
    Path(payment_id): Path<Uuid>,
) -> ApiResult<Json<Payment>> {
    let payment = load_payment(&state.pool, borrower.user_id, payment_id).await?;
    if payment.status == PaymentStatus::Succeeded {
        return Ok(Json(payment));
    }
    LOOKUP_LIMIT
        .consume_attempt(&state, &borrower.user_id.to_string())
        .await?;
    look_up_collection(&state, payment_id).await?;
    Ok(Json(
        load_payment(&state.pool, borrower.user_id, payment_id).await?,
    ))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PaymentMethodList {
    items: Vec<PaymentMethodDetails>,
    last_used: Option<PaymentMethod>,
}

/// Lists every payment method, with the borrower's last used one first.
#[utoipa::path(get, path = "/payment-methods", tag = "payments", security(("borrower" = [])),
    responses((status = OK, body = PaymentMethodList)))]
pub async fn get_payment_methods(
    borrower: Borrower,
    State(state): State<AppState>,
) -> ApiResult<Json<PaymentMethodList>> {
    let last_used = find_last_used_method(&state.pool, borrower.user_id).await?;
    Ok(Json(PaymentMethodList {
        items: list_payment_methods(last_used),
        last_used,
    }))
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct PaymentPreviewQuery {
    #[param(value_type = String, example = "974.00")]
    amount: PositiveMoney,
}

/// Shows where `amount` would go if it were paid now. It changes nothing.
#[utoipa::path(get, path = "/loans/{id}/payment-preview", tag = "payments", security(("borrower" = [])),
    params(("id" = Uuid, Path), PaymentPreviewQuery),
    responses((status = OK, body = PaymentBreakdown)))]
pub async fn get_payment_preview(
    borrower: Borrower,
    State(state): State<AppState>,
    Path(loan_id): Path<Uuid>,
    Query(query): Query<PaymentPreviewQuery>,
) -> ApiResult<Json<PaymentBreakdown>> {
    Ok(Json(
        preview_payment(&state, borrower.user_id, loan_id, query.amount.get()).await?,
    ))
}
