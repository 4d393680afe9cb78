//! A cashier's request, as the one borrower who scans it uses it.

use chrono::{DateTime, Utc};
use sqlx::PgExecutor;
use uuid::Uuid;

use super::{
    code::{create_unknown_code_error, parse_code_field},
    errors::{STORE_REQUEST_CANCELLED, STORE_REQUEST_EXPIRED, STORE_REQUEST_USED},
    service::publish_sale_event,
};
use crate::{
    AppState,
    borrower::BorrowerTransaction,
    domain::{money::Money, purchase_code::PurchaseCode},
    http::ApiResult,
    live::{Audience, Topic},
};

pub struct StoreRequest {
    pub id: Uuid,
    pub store_id: Uuid,
    pub item_name: String,
    pub price: Money,
    pub expires_at: DateTime<Utc>,
    user_id: Option<Uuid>,
    loan_id: Option<Uuid>,
    cancelled_at: Option<DateTime<Utc>>,
}

impl StoreRequest {
    fn check_open(&self, now: DateTime<Utc>) -> ApiResult<()> {
        let error = if self.loan_id.is_some() {
            STORE_REQUEST_USED
        } else if self.cancelled_at.is_some() {
            STORE_REQUEST_CANCELLED
        } else if self.expires_at <= now {
            STORE_REQUEST_EXPIRED
        } else {
            return Ok(());
        };
        Err(error.for_field("code", format!("store request {} is not open", self.id)))
    }
}

/// Finds only a request that `user_id` has scanned, so it cannot be used to guess codes.
pub async fn load_open_request(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    code: &str,
    now: DateTime<Utc>,
) -> ApiResult<StoreRequest> {
    let code = parse_code_field(code)?;
    let request = lock_request(executor, Some(code.as_str()), None).await?;
    let request = request
        .filter(|request| request.user_id == Some(user_id))
        .ok_or_else(create_unknown_code_error)?;
    request.check_open(now)?;
    Ok(request)
}

/// Reserves the request for `user_id`, unless another borrower has scanned it.
pub(super) async fn claim_request(
    state: &AppState,
    user_id: Uuid,
    code: &PurchaseCode,
) -> ApiResult<StoreRequest> {
    let now = state.now();
    let mut transaction = state.pool.begin().await?;
    let request = lock_request(&mut *transaction, Some(code.as_str()), None).await?;
    let request = request.ok_or_else(create_unknown_code_error)?;
    request.check_open(now)?;
    if request.user_id.is_some_and(|owner_id| owner_id != user_id) {
        return Err(STORE_REQUEST_USED.for_field("code", "another borrower scanned the request"));
    }
    sqlx::query!(
        "UPDATE sales SET user_id = $2, scanned_at = coalesce(scanned_at, $3) WHERE id = $1",
        request.id,
        user_id,
        now,
    )
    .execute(&mut *transaction)
    .await?;
    transaction.commit().await?;
    publish_sale_event(state, request.store_id, request.id);
    Ok(request)
}

/// Links the request to its loan, which must already be stored.
pub async fn accept_store_request(
    transaction: &mut BorrowerTransaction,
    request_id: Uuid,
    loan_id: Uuid,
) -> ApiResult<()> {
    let request = lock_request(transaction.connection(), None, Some(request_id)).await?;
    let request = request
        .filter(|request| request.user_id == Some(transaction.user_id))
        .ok_or_else(create_unknown_code_error)?;
    request.check_open(transaction.now)?;
    sqlx::query!(
        "UPDATE sales SET loan_id = $2 WHERE id = $1",
        request_id,
        loan_id
    )
    .execute(transaction.connection())
    .await?;
    transaction.publish_after_commit(
        Audience::Store(request.store_id),
        Topic::Sale,
        Some(request_id),
    );
    Ok(())
}

/// Finds a request by `code` or by `id`.
async fn lock_request(
    executor: impl PgExecutor<'_>,
    code: Option<&str>,
    id: Option<Uuid>,
) -> sqlx::Result<Option<StoreRequest>> {
    sqlx::query_as!(
        StoreRequest,
        r#"SELECT id, store_id, item_name AS "item_name!", price AS "price: _",
               expires_at AS "expires_at!", user_id, loan_id, cancelled_at
           FROM sales WHERE request_code = $1 OR (id = $2 AND request_code IS NOT NULL)
           FOR NO KEY UPDATE"#,
        code,
        id,
    )
    .fetch_optional(executor)
    .await
}
