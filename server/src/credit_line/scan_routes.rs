use axum::extract::State;
use chrono::NaiveDate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::{
    queries::CreditPurchase,
    scan::{ScanCharge, calculate_charge, parse_payload_field, start_purchase},
};
use crate::{
    AppState,
    auth::{Pin, verify_pin},
    borrower::BorrowerTransaction,
    domain::{
        credit_bill::calculate_bill_due_date,
        money::{Money, PositiveMoney},
        policy::MAX_CREDIT_PURCHASE,
        qr::Surcharge,
    },
    http::{ApiResult, Borrower, Json},
    idempotency::IdempotencyKey,
};

#[derive(Deserialize, ToSchema)]
pub struct ScanDecodeRequest {
    /// The text of the QR code.
    payload: String,
    /// What the payer entered, to get the `charge` for it.
    amount: Option<PositiveMoney>,
    tip: Option<PositiveMoney>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DecodedScan {
    merchant_name: String,
    merchant_city: String,
    /// Fixed by the merchant. If it is null, the payer enters one.
    amount: Option<Money>,
    accepts_tip: bool,
    has_fee: bool,
    /// Null until the amount is known.
    charge: Option<ScanCharge>,
    max_total: Money,
    /// The due date of the bill that a purchase joins today.
    bill_due_date: NaiveDate,
}

#[derive(Serialize, Deserialize, ToSchema)]
pub struct ScanPayRequest {
    payload: String,
    /// Before any fee or tip. It must equal the payload's amount, if there is one.
    amount: PositiveMoney,
    tip: Option<PositiveMoney>,
    pin: Pin,
}

/// Reads a QR Ph merchant code. It changes nothing.
#[utoipa::path(post, path = "/scan/decode", tag = "credit-line", security(("borrower" = [])),
    request_body = ScanDecodeRequest,
    responses((status = OK, body = DecodedScan)))]
pub async fn decode_scan(
    _: Borrower,
    State(state): State<AppState>,
    Json(body): Json<ScanDecodeRequest>,
) -> ApiResult<Json<DecodedScan>> {
    let code = parse_payload_field(&body.payload)?;
    let amount = body.amount.map(PositiveMoney::get).or(code.amount);
    let charge = amount.map(|amount| calculate_charge(&code, amount, body.tip));
    Ok(Json(DecodedScan {
        amount: code.amount,
        accepts_tip: code.surcharge == Surcharge::TipPrompt,
        has_fee: matches!(
            code.surcharge,
            Surcharge::FixedFee(_) | Surcharge::PercentageFee(_)
        ),
        charge: charge.transpose()?,
        max_total: MAX_CREDIT_PURCHASE,
        bill_due_date: calculate_bill_due_date(state.today()),
        merchant_name: code.merchant_name,
        merchant_city: code.merchant_city,
    }))
}

/// Pays a QR Ph merchant from the credit line. The purchase is pending until the gateway answers.
#[utoipa::path(post, path = "/scan/pay", tag = "credit-line", security(("borrower" = [])),
    params(IdempotencyKey), request_body = ScanPayRequest,
    responses((status = OK, body = CreditPurchase)))]
pub async fn pay_scan(
    borrower: Borrower,
    key: IdempotencyKey,
    State(state): State<AppState>,
    Json(body): Json<ScanPayRequest>,
) -> ApiResult<Json<CreditPurchase>> {
    let request = key.bind_request(&body)?;
    let code = parse_payload_field(&body.payload)?;
    let charge = calculate_charge(&code, body.amount.get(), body.tip)?;
    verify_pin(&state, borrower.user_id, &body.pin).await?;
    let mut transaction = BorrowerTransaction::begin(&state, borrower.user_id).await?;
    let result = start_purchase(&mut transaction, body.payload.trim(), &code, charge).await;
    Ok(Json(transaction.commit_once(&request, result).await?))
}
