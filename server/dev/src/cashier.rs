//! A fake cashier, who hands over the purchases that no real cashier has redeemed.

use std::{sync::atomic::Ordering, time::Duration};

use chrono::TimeDelta;
use gaan_server::{
    borrower::BorrowerTransaction,
    http::{ApiResult, errors::NOT_FOUND},
    purchase::{PurchaseStatus, hand_over_purchase, load_purchase},
};
use uuid::Uuid;

use crate::DevState;

const POLL_INTERVAL: Duration = Duration::from_secs(1);
/// Long enough to see the purchase code.
const HANDOVER_DELAY: TimeDelta = TimeDelta::seconds(6);

/// Does nothing if the purchase was already handed over.
pub async fn hand_over_loan(state: &DevState, loan_id: Uuid) -> ApiResult<()> {
    let user_id: Uuid = sqlx::query_scalar("SELECT user_id FROM purchases WHERE loan_id = $1")
        .bind(loan_id)
        .fetch_optional(&state.app.pool)
        .await?
        .ok_or_else(|| NOT_FOUND.with_detail(format!("purchase {loan_id} does not exist")))?;
    let mut transaction = BorrowerTransaction::begin(&state.app, user_id).await?;
    let purchase = load_purchase(transaction.connection(), user_id, loan_id).await?;
    if purchase.status == PurchaseStatus::HandedOver {
        return Ok(());
    }
    hand_over_purchase(&mut transaction, loan_id).await?;
    sqlx::query("UPDATE purchases SET redeemed_at = coalesce(redeemed_at, $2) WHERE loan_id = $1")
        .bind(loan_id)
        .bind(transaction.now)
        .execute(transaction.connection())
        .await?;
    transaction.commit().await
}

pub async fn run_fake_cashier(state: DevState) {
    loop {
        tokio::time::sleep(POLL_INTERVAL).await;
        if let Err(error) = hand_over_unredeemed_purchases(&state).await {
            tracing::warn!(%error, "automatic handover failed");
        }
    }
}

async fn hand_over_unredeemed_purchases(state: &DevState) -> ApiResult<()> {
    if !state.auto_settle.load(Ordering::SeqCst) {
        return Ok(());
    }
    let now = state.app.now();
    let loan_ids: Vec<Uuid> = sqlx::query_scalar(
        "SELECT loan_id FROM purchases
         WHERE redeemed_at IS NULL AND cancellation_reason IS NULL AND created_at <= $1 AND expires_at > $2",
    )
    .bind(now - HANDOVER_DELAY)
    .bind(now)
    .fetch_all(&state.app.pool)
    .await?;
    for loan_id in loan_ids {
        hand_over_loan(state, loan_id).await?;
    }
    Ok(())
}
