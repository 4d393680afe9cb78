use super::model::{Payment, PaymentFailureReason};
use crate::{
    borrower::BorrowerTransaction,
    notification::{Notification, NotificationKind, create_notification},
};

/// Tells the borrower that `payment` succeeded or failed.
pub(super) async fn notify_outcome(
    transaction: &mut BorrowerTransaction,
    payment: &Payment,
) -> sqlx::Result<()> {
    let kind = match payment.failure_reason {
        Some(PaymentFailureReason::Expired) => NotificationKind::PaymentExpired,
        Some(PaymentFailureReason::Declined) => NotificationKind::PaymentFailed,
        None if payment.is_auto_pay => NotificationKind::AutoPayCompleted,
        None if payment.loan_id.is_none() => NotificationKind::CashInReceived,
        None => NotificationKind::PaymentReceived,
    };
    let amount = payment
        .receipt
        .as_ref()
        .map_or(payment.amount, |receipt| receipt.settlement.amount_paid);
    let mut notification = Notification::new(kind)
        .with_reference(payment.id)
        .with_amount(amount);
    if let Some(loan_id) = payment.loan_id {
        notification = notification.for_loan(loan_id);
    }
    create_notification(transaction, notification).await
}
