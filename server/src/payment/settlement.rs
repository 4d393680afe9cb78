//! Applies what the gateway reports. Updates can repeat and arrive in any order.

use chrono::{DateTime, Utc};
use uuid::Uuid;

use super::{
    model::{Payment, PaymentBreakdown, PaymentFailureReason, PaymentSettlement, PaymentStatus},
    notifications::notify_outcome,
    queries::{find_payer, is_credited, load_payment, mark_payment_failed, save_succeeded_payment},
};
use crate::{
    AppState,
    borrower::BorrowerTransaction,
    domain::{loan::LoanPayment, money::Money},
    http::ApiResult,
    ledger::{Account, EntryKind, JournalEntry},
    loan::{PaymentSource, load_locked_loan, repay_loan},
    providers::{GatewayTransaction, TransactionStatus},
    wallet::{AutoPayRun, run_auto_pay},
};

pub(super) async fn apply_collection_update(
    state: &AppState,
    update: &GatewayTransaction,
) -> ApiResult<()> {
    let Some(user_id) = find_payer(&state.pool, update.reference).await? else {
        tracing::warn!(reference = %update.reference, "collection update has an unknown reference");
        return Ok(());
    };
    match update.status {
        TransactionStatus::Pending => Ok(()),
        TransactionStatus::Failed => {
            fail_payment(
                state,
                user_id,
                update.reference,
                PaymentFailureReason::Declined,
            )
            .await
        }
        TransactionStatus::Succeeded => credit_payment(state, user_id, update).await,
    }
}

/// Changes only a pending payment, so a failure never undoes a success.
pub(super) async fn fail_payment(
    state: &AppState,
    user_id: Uuid,
    payment_id: Uuid,
    reason: PaymentFailureReason,
) -> ApiResult<()> {
    let mut transaction = BorrowerTransaction::begin(state, user_id).await?;
    if mark_payment_failed(&mut transaction, payment_id, reason).await? {
        let payment = load_payment(transaction.connection(), user_id, payment_id).await?;
        notify_outcome(&mut transaction, &payment).await?;
    }
    transaction.commit().await
}

async fn credit_payment(
    state: &AppState,
    user_id: Uuid,
    update: &GatewayTransaction,
) -> ApiResult<()> {
    let mut transaction = BorrowerTransaction::begin(state, user_id).await?;
    if is_credited(transaction.connection(), &update.provider_ref).await? {
        return transaction.commit().await;
    }
    let mut payment = load_payment(transaction.connection(), user_id, update.reference).await?;
    if payment.status == PaymentStatus::Succeeded {
        // The reference was paid a second time, which is a payment with its own receipt.
        payment.id = Uuid::now_v7();
    }
    // The gateway's clock can be ahead of ours.
    let paid_at = update
        .paid_at
        .unwrap_or(transaction.now)
        .min(transaction.now);
    let settlement = PaymentSettlement {
        amount_paid: update.amount,
        paid_at,
        provider_ref: Some(update.provider_ref.clone()),
        breakdown: apply_received_money(&mut transaction, &payment, update.amount, paid_at).await?,
    };
    let payment = save_succeeded_payment(&mut transaction, payment, settlement).await?;
    notify_outcome(&mut transaction, &payment).await?;
    if payment.loan_id.is_none() {
        run_auto_pay(&mut transaction, AutoPayRun::CashIn(paid_at)).await?;
    }
    transaction.commit().await
}

/// Returns `None` for a cash-in.
async fn apply_received_money(
    transaction: &mut BorrowerTransaction,
    payment: &Payment,
    amount: Money,
    paid_at: DateTime<Utc>,
) -> ApiResult<Option<PaymentBreakdown>> {
    let Some(loan_id) = payment.loan_id else {
        let entry = JournalEntry::new(EntryKind::CashIn)
            .with_reference(payment.id)
            .with_effective_at(paid_at);
        transaction.record_entry(&entry.post(Account::Gateway, Account::Wallet, amount));
        return Ok(None);
    };
    let mut loan = load_locked_loan(transaction, loan_id).await?;
    let loan_payment = LoanPayment {
        amount,
        paid_at,
        payoff_date: payment
            .payoff_date
            .filter(|_| paid_at <= payment.expires_at),
    };
    let repayment = repay_loan(
        transaction,
        &mut loan,
        payment.id,
        PaymentSource::Gateway,
        &loan_payment,
    )
    .await?;
    Ok(Some(PaymentBreakdown::new(
        &loan,
        repayment.outcome,
        repayment.cashback,
    )))
}
