use axum::extract::State;
use chrono::{DateTime, Utc};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    code::{BORROWER_CODE_LIMIT, StoreCodeRequest, parse_code_field},
    offers::{StoreOffer, list_offers},
    request::{claim_request, load_open_request},
};
use crate::{
    AppState,
    borrower::load_borrower_summary,
    domain::money::Money,
    http::{ApiResult, Borrower, Json},
    store::StoreCategory,
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ScannedStoreRequest {
    /// The `storeRequestCode` of a quote.
    code: String,
    store_id: Uuid,
    store_name: String,
    store_category: StoreCategory,
    item_name: String,
    price: Money,
    expires_at: DateTime<Utc>,
    server_time: DateTime<Utc>,
    /// The store's deals that cover `price`, lowest rate first.
    offers: Vec<StoreOffer>,
}

/// Reserves a cashier's request for this borrower, and prices the store's deals for it.
/// The same borrower can repeat the call.
#[utoipa::path(post, path = "/store-requests/scans", tag = "checkout", security(("borrower" = [])),
    request_body = StoreCodeRequest,
    responses((status = OK, body = ScannedStoreRequest)))]
pub async fn scan_store_request(
    Borrower { user_id, .. }: Borrower,
    State(state): State<AppState>,
    Json(body): Json<StoreCodeRequest>,
) -> ApiResult<Json<ScannedStoreRequest>> {
    let code = parse_code_field(&body.code)?;
    let (now, today) = (state.now(), state.today());
    let summary = load_borrower_summary(&state.pool, user_id, today).await?;
    let request = match load_open_request(&state.pool, user_id, code.as_str(), now).await {
        Ok(request) => request,
        Err(_) => {
            BORROWER_CODE_LIMIT
                .consume_attempt(&state, &user_id.to_string())
                .await?;
            claim_request(&state, user_id, &code).await?
        }
    };
    let store = sqlx::query!(
        r#"SELECT name, category AS "category: StoreCategory" FROM stores WHERE id = $1"#,
        request.store_id
    )
    .fetch_one(&state.pool)
    .await?;
    let (tier, grade) = (summary.standing.tier, summary.grade);
    Ok(Json(ScannedStoreRequest {
        offers: list_offers(&state, request.store_id, request.price, tier, grade).await?,
        code: code.to_string(),
        store_id: request.store_id,
        store_name: store.name,
        store_category: store.category,
        item_name: request.item_name,
        price: request.price,
        expires_at: request.expires_at,
        server_time: now,
    }))
}
