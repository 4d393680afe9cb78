use axum::{
    Router,
    extract::State,
    routing::{get, post},
};
use gaan_server::http::{ApiResult, Json, Path};
use serde::Serialize;
use serde_json::{Value, json};
use uuid::Uuid;

use super::Items;
use crate::{DevState, cashier::hand_over_loan};

pub(super) fn build_routes() -> Router<DevState> {
    Router::new()
        .route("/dev/loans/{id}/handover", post(confirm_handover))
        .route("/dev/purchases", get(list_open_purchases))
}

async fn confirm_handover(
    State(state): State<DevState>,
    Path(loan_id): Path<Uuid>,
) -> ApiResult<Json<Value>> {
    hand_over_loan(&state, loan_id).await?;
    Ok(Json(json!({ "loanId": loan_id })))
}

#[derive(Serialize, sqlx::FromRow)]
#[serde(rename_all = "camelCase")]
struct OpenPurchase {
    loan_id: Uuid,
    code: String,
    store_name: String,
}

/// The purchases that wait for a handover, newest first.
async fn list_open_purchases(
    State(state): State<DevState>,
) -> ApiResult<Json<Items<OpenPurchase>>> {
    let items = sqlx::query_as(
        "SELECT loan_id, code, name AS store_name
         FROM purchases JOIN loans ON loans.id = loan_id JOIN stores ON stores.id = purchases.store_id
         WHERE state = 'active' AND disbursed_at IS NULL ORDER BY loan_id DESC LIMIT 20",
    )
    .fetch_all(&state.app.pool)
    .await?;
    Ok(Json(Items { items }))
}
