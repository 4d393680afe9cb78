//! QR codes for the fake camera, and refunds from the fake merchants.

use axum::{
    Router,
    extract::State,
    response::Response,
    routing::{get, post},
};
use gaan_server::{
    domain::{
        money::Money,
        qr::{build_merchant_payload, build_qr_payload, encode_fields},
    },
    http::{ApiResult, Json},
    providers::{GatewayTransaction, TransactionKind, TransactionStatus},
};
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use super::Items;
use crate::{DevState, settlement::send_callback};

pub(super) fn build_routes() -> Router<DevState> {
    Router::new()
        .route("/dev/qr-codes", get(list_sample_codes))
        .route("/dev/store-codes", get(list_store_codes))
        .route("/dev/credit-purchases", get(list_refundable_purchases))
        .route("/dev/gateway/refunds", post(send_refund))
}

#[derive(Serialize, sqlx::FromRow)]
struct QrCode {
    id: String,
    label: String,
    payload: String,
}

async fn list_sample_codes() -> Json<Items<QrCode>> {
    let merchant = build_merchant_payload("Aling Nena Grocery", "Pasig", &[]);
    // A new bill number makes this a new single-use code each time.
    let bill_number = encode_fields(&[("01", &rand::random::<u32>().to_string())]);
    let fixed_fields = [("01", "12"), ("54", "1249.50"), ("62", &bill_number)];
    let fixed = build_merchant_payload("Botika ng Bayan", "Las Piñas", &fixed_fields);
    let fee = build_merchant_payload(
        "Kidlat Fuel Stop",
        "Cebu City",
        &[("55", "03"), ("57", "1.5")],
    );
    let tip = build_merchant_payload("Kape Tayo", "Baguio", &[("55", "01")]);
    let personal_account = encode_fields(&[("00", "com.p2pqrpay")]);
    let personal = build_qr_payload(&[("27", &personal_account), ("53", "608"), ("58", "PH")]);
    let foreign = build_qr_payload(&[("53", "764"), ("58", "TH"), ("59", "Baan Somtam")]);
    let damaged = merchant.replace("Nena", "Nina");
    let samples = [
        ("merchant", "Store", merchant),
        ("fixed", "Fixed amount", fixed),
        ("fee", "With a fee", fee),
        ("tip", "With a tip", tip),
        ("personal", "Personal", personal),
        ("foreign", "Foreign", foreign),
        ("damaged", "Damaged", damaged),
    ];
    let items = samples.map(|(id, label, payload)| QrCode {
        id: id.to_owned(),
        label: label.to_owned(),
        payload,
    });
    Json(Items {
        items: items.into(),
    })
}

/// The open store requests and the purchases that await handover, newest first.
async fn list_store_codes(State(state): State<DevState>) -> ApiResult<Json<Items<QrCode>>> {
    let query = sqlx::query_as(
        "SELECT request_code AS id, 'Cashier''s QR: ' || item_name AS label,
             'gaan://store-request/' || request_code AS payload, created_at
         FROM sales WHERE expires_at > $1 AND loan_id IS NULL AND cancelled_at IS NULL
         UNION ALL
         SELECT code, 'Customer''s QR: ' || coalesce(item_name, code), 'gaan://purchase/' || code,
             loans.created_at
         FROM purchases JOIN loans ON loans.id = loan_id WHERE state = 'active' AND disbursed_at IS NULL
         ORDER BY created_at DESC LIMIT 6",
    );
    let items = query.bind(state.app.now()).fetch_all(&state.app.pool);
    Ok(Json(Items {
        items: items.await?,
    }))
}

#[derive(Serialize, sqlx::FromRow)]
#[serde(rename_all = "camelCase")]
struct RefundablePurchase {
    id: Uuid,
    merchant_name: String,
    refundable_amount: Money,
}

async fn list_refundable_purchases(
    State(state): State<DevState>,
) -> ApiResult<Json<Items<RefundablePurchase>>> {
    let query = sqlx::query_as(
        "SELECT id, merchant_name, amount - refunded_amount AS refundable_amount
         FROM credit_purchases WHERE status = 'posted' ORDER BY id DESC LIMIT 3",
    );
    Ok(Json(Items {
        items: query.fetch_all(&state.app.pool).await?,
    }))
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct RefundRequest {
    purchase_id: Uuid,
    amount: Money,
    /// Random if absent. Repeating one repeats the event.
    provider_ref: Option<String>,
}

/// Returns the callback handler's response.
async fn send_refund(
    State(state): State<DevState>,
    Json(request): Json<RefundRequest>,
) -> ApiResult<Response> {
    let generate_ref = || format!("fake_refund_{}", Uuid::new_v4().simple());
    let refund = GatewayTransaction {
        kind: TransactionKind::MerchantRefund,
        provider_ref: request.provider_ref.unwrap_or_else(generate_ref),
        reference: request.purchase_id,
        status: TransactionStatus::Succeeded,
        amount: request.amount,
        paid_at: Some(state.app.now()),
    };
    Ok(send_callback(&state, refund).await?)
}
