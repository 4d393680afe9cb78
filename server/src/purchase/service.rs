use uuid::Uuid;

use super::{
    errors::{
        PURCHASE_CANCELLED, PURCHASE_EXPIRED, PURCHASE_HANDED_OVER, PURCHASE_NOT_HANDED_OVER,
        PURCHASE_RETURN_CLOSED,
    },
    expiry::ExpirePurchase,
    queries::{CancellationReason, Purchase, insert_purchase, load_purchase, mark_cancelled},
};
use crate::{
    borrower::BorrowerTransaction,
    disbursement::start_store_disbursement,
    domain::{
        calendar::{count_days, to_business_date},
        loan::Loan,
        money::Money,
        policy::{HANDOVER_DEADLINE, STORE_RETURN_DAYS},
    },
    http::ApiResult,
    live::{Audience, Topic},
    loan::{cancel_loan, load_locked_loan, mark_loan_disbursed},
    notification::{Notification, NotificationKind, create_notification},
};

/// Issues the code of a stored installment loan. A cashier's own request starts as redeemed.
pub async fn open_purchase(
    transaction: &mut BorrowerTransaction,
    loan: &Loan,
    is_redeemed: bool,
) -> sqlx::Result<()> {
    let (user_id, now) = (transaction.user_id, transaction.now);
    let expires_at = now + HANDOVER_DEADLINE;
    insert_purchase(
        transaction.connection(),
        user_id,
        loan,
        expires_at,
        is_redeemed.then_some(now),
    )
    .await?;
    let job = ExpirePurchase {
        user_id,
        loan_id: loan.id,
    };
    transaction.enqueue_job(job, expires_at).await
}

/// Opens repayment and sends the store its net proceeds.
pub async fn hand_over_purchase(
    transaction: &mut BorrowerTransaction,
    loan_id: Uuid,
) -> ApiResult<()> {
    let purchase = load_uncancelled_purchase(transaction, loan_id).await?;
    check_not_handed_over(&purchase)?;
    if transaction.now >= purchase.expires_at {
        let detail = format!("purchase {loan_id} expired at {}", purchase.expires_at);
        return Err(PURCHASE_EXPIRED.with_detail(detail));
    }
    let mut loan = load_locked_loan(transaction, loan_id).await?;
    mark_loan_disbursed(transaction, &mut loan, transaction.now).await?;
    start_store_disbursement(transaction, &loan).await?;
    announce_change(transaction, &purchase, NotificationKind::PurchaseHandedOver).await
}

/// Cancels before the handover, at no cost.
pub async fn cancel_purchase(
    transaction: &mut BorrowerTransaction,
    loan_id: Uuid,
    reason: CancellationReason,
) -> ApiResult<()> {
    let purchase = load_uncancelled_purchase(transaction, loan_id).await?;
    check_not_handed_over(&purchase)?;
    record_cancellation(transaction, loan_id, reason).await?;
    announce_change(transaction, &purchase, NotificationKind::PurchaseCancelled).await
}

/// Records a full return, even of a closed loan. Returns what went to the wallet.
pub async fn return_purchase(
    transaction: &mut BorrowerTransaction,
    loan_id: Uuid,
) -> ApiResult<Money> {
    let purchase = load_uncancelled_purchase(transaction, loan_id).await?;
    let handover_date = purchase
        .handed_over_at
        .map(to_business_date)
        .ok_or_else(|| {
            PURCHASE_NOT_HANDED_OVER.with_detail(format!("purchase {loan_id} has no handover"))
        })?;
    if count_days(handover_date, transaction.today()) > STORE_RETURN_DAYS {
        let detail = format!("handover on {handover_date} is over {STORE_RETURN_DAYS} days ago");
        return Err(PURCHASE_RETURN_CLOSED.with_detail(detail));
    }
    let wallet_refund =
        record_cancellation(transaction, loan_id, CancellationReason::Returned).await?;
    announce_change(transaction, &purchase, NotificationKind::PurchaseReturned).await?;
    Ok(wallet_refund)
}

async fn load_uncancelled_purchase(
    transaction: &mut BorrowerTransaction,
    loan_id: Uuid,
) -> ApiResult<Purchase> {
    let user_id = transaction.user_id;
    let purchase = load_purchase(transaction.connection(), user_id, loan_id).await?;
    match purchase.cancellation_reason {
        Some(reason) => Err(PURCHASE_CANCELLED.with_detail(format!(
            "purchase {loan_id} has cancellationReason {reason:?}"
        ))),
        None => Ok(purchase),
    }
}

fn check_not_handed_over(purchase: &Purchase) -> ApiResult<()> {
    match purchase.handed_over_at {
        Some(time) => Err(PURCHASE_HANDED_OVER.with_detail(format!(
            "purchase {} was handed over at {time}",
            purchase.loan_id
        ))),
        None => Ok(()),
    }
}

async fn record_cancellation(
    transaction: &mut BorrowerTransaction,
    loan_id: Uuid,
    reason: CancellationReason,
) -> ApiResult<Money> {
    let mut loan = load_locked_loan(transaction, loan_id).await?;
    let wallet_refund = cancel_loan(transaction, &mut loan).await?;
    mark_cancelled(transaction.connection(), loan_id, reason, wallet_refund).await?;
    Ok(wallet_refund)
}

async fn announce_change(
    transaction: &mut BorrowerTransaction,
    purchase: &Purchase,
    kind: NotificationKind,
) -> ApiResult<()> {
    let loan_id = purchase.loan_id;
    transaction.publish_after_commit(
        Audience::Store(purchase.store_id),
        Topic::Sale,
        Some(loan_id),
    );
    let notification = Notification::new(kind)
        .for_loan(loan_id)
        .with_amount(purchase.price);
    Ok(create_notification(transaction, notification).await?)
}
