//! Posts or reverses a purchase once the gateway knows its outcome.

use uuid::Uuid;

use super::{
    bill::add_to_current_bill,
    queries::{CreditPurchase, CreditPurchaseStatus, load_purchase},
};
use crate::{
    AppState,
    borrower::BorrowerTransaction,
    http::ApiResult,
    ledger::{Account, EntryKind, JournalEntry},
    notification::{Notification, NotificationKind, create_notification},
    providers::{GatewayTransaction, TransactionStatus},
};

pub async fn apply_payment_update(state: &AppState, update: &GatewayTransaction) -> ApiResult<()> {
    if update.status == TransactionStatus::Pending {
        return Ok(());
    }
    let Some((mut transaction, purchase)) = lock_purchase(state, update.reference).await? else {
        return Ok(());
    };
    if update.status == TransactionStatus::Succeeded {
        post_purchase(&mut transaction, &purchase, Some(update)).await?;
    } else {
        reverse_purchase(&mut transaction, &purchase).await?;
    }
    transaction.commit().await
}

/// For a purchase that a lookup has shown the gateway does not have.
pub async fn reverse_unsent_purchase(state: &AppState, purchase_id: Uuid) -> ApiResult<()> {
    let Some((mut transaction, purchase)) = lock_purchase(state, purchase_id).await? else {
        return Ok(());
    };
    reverse_purchase(&mut transaction, &purchase).await?;
    transaction.commit().await
}

/// Returns `None` for an unknown `purchase_id`.
pub async fn lock_purchase(
    state: &AppState,
    purchase_id: Uuid,
) -> ApiResult<Option<(BorrowerTransaction, CreditPurchase)>> {
    let user_id = sqlx::query_scalar!(
        "SELECT user_id FROM credit_purchases WHERE id = $1",
        purchase_id
    )
    .fetch_optional(&state.pool)
    .await?;
    let Some(user_id) = user_id else {
        tracing::warn!(%purchase_id, "gateway update names an unknown credit purchase");
        return Ok(None);
    };
    let mut transaction = BorrowerTransaction::begin(state, user_id).await?;
    let purchase = load_purchase(transaction.connection(), user_id, purchase_id).await?;
    Ok(Some((transaction, purchase)))
}

/// Bills the purchase once, also if it was reversed before the success arrived. Returns the
/// bill's loan id. If `success` reports another amount, the borrower owes what they confirmed and
/// the difference stays in `Payables`.
pub async fn post_purchase(
    transaction: &mut BorrowerTransaction,
    purchase: &CreditPurchase,
    success: Option<&GatewayTransaction>,
) -> ApiResult<Uuid> {
    if let Some(loan_id) = purchase.loan_id {
        return Ok(loan_id);
    }
    if purchase.status == CreditPurchaseStatus::Pending {
        release_hold(transaction, purchase, EntryKind::CreditPurchase);
    }
    let (id, amount) = (purchase.id, purchase.amount);
    let loan_id = add_to_current_bill(transaction, amount, EntryKind::CreditPurchase, id).await?;
    let sent_amount = success.map_or(amount, |success| success.amount);
    if sent_amount != amount {
        tracing::error!(purchase_id = %id, requested = %amount, sent = %sent_amount,
            "gateway sent another amount; the difference stays in payables");
    }
    let entry = JournalEntry::new(EntryKind::Disbursement).with_reference(id);
    transaction.record_entry(&entry.post(Account::Payables, Account::Gateway, sent_amount));
    sqlx::query!(
        "UPDATE credit_purchases SET status = 'posted', loan_id = $2, provider_ref = $3 WHERE id = $1",
        id,
        loan_id,
        success.map(|success| &success.provider_ref),
    )
    .execute(transaction.connection())
    .await?;
    Ok(loan_id)
}

/// A failure never undoes a success.
async fn reverse_purchase(
    transaction: &mut BorrowerTransaction,
    purchase: &CreditPurchase,
) -> ApiResult<()> {
    if purchase.status != CreditPurchaseStatus::Pending {
        return Ok(());
    }
    release_hold(transaction, purchase, EntryKind::CreditPurchaseReversal);
    sqlx::query!(
        "UPDATE credit_purchases SET status = 'reversed' WHERE id = $1",
        purchase.id
    )
    .execute(transaction.connection())
    .await?;
    let notification = Notification::new(NotificationKind::CreditPurchaseReversed)
        .with_amount(purchase.amount)
        .with_reference(purchase.id);
    Ok(create_notification(transaction, notification).await?)
}

fn release_hold(transaction: &mut BorrowerTransaction, purchase: &CreditPurchase, kind: EntryKind) {
    let entry = JournalEntry::new(kind).with_reference(purchase.id);
    transaction.record_entry(&entry.post(Account::Payables, Account::CreditHold, purchase.amount));
}
