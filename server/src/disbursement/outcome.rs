//! Applies a disbursement's outcome. A success outranks a failure, whichever arrives first.

use chrono::{DateTime, Utc};
use uuid::Uuid;

use super::{
    queries::{
        Disbursement, DisbursementKind, DisbursementStatus, delete_unsubmitted_retry,
        find_disbursement, has_sent_disbursement, mark_completed,
    },
    start::retry_store_disbursement,
};
use crate::{
    AppState,
    borrower::BorrowerTransaction,
    credit_line::add_to_current_bill,
    domain::loan::LoanState,
    http::ApiResult,
    ledger::{Account, EntryKind, JournalEntry},
    loan::{cancel_loan, load_locked_loan, mark_loan_disbursed, reinstate_loan},
    notification::{Notification, NotificationKind, create_notification},
    providers::{GatewayTransaction, TransactionStatus},
};

pub(super) async fn apply_disbursement_update(
    state: &AppState,
    update: &GatewayTransaction,
) -> ApiResult<()> {
    let Some(disbursement) = find_disbursement(&state.pool, update.reference).await? else {
        tracing::warn!(reference = %update.reference, "update matches no disbursement");
        return Ok(());
    };
    match update.status {
        TransactionStatus::Succeeded => record_success(state, &disbursement, update).await,
        TransactionStatus::Failed if disbursement.status == DisbursementStatus::Sending => {
            confirm_failure(state, &disbursement).await
        }
        _ => Ok(()),
    }
}

/// Events arrive out of order, so only a lookup decides that money was not sent. With any other
/// answer, the disbursement's job goes on asking.
async fn confirm_failure(state: &AppState, disbursement: &Disbursement) -> ApiResult<()> {
    match state
        .providers
        .gateway
        .find_transaction(disbursement.id)
        .await
    {
        Ok(Some(found)) if found.status == TransactionStatus::Failed => {
            record_failure(state, disbursement, Some(&found.provider_ref)).await
        }
        _ => Ok(()),
    }
}

pub(super) async fn record_failure(
    state: &AppState,
    disbursement: &Disbursement,
    provider_ref: Option<&str>,
) -> ApiResult<()> {
    let mut transaction = BorrowerTransaction::begin(state, disbursement.user_id).await?;
    if load_status(&mut transaction, disbursement.id).await? != Some(DisbursementStatus::Sending) {
        return Ok(());
    }
    let (status, now) = (DisbursementStatus::Failed, transaction.now);
    mark_completed(
        transaction.connection(),
        disbursement.id,
        status,
        provider_ref,
        now,
    )
    .await?;
    match (disbursement.kind, disbursement.loan_id) {
        (DisbursementKind::Store, Some(loan_id)) => {
            if !has_sent_disbursement(transaction.connection(), loan_id).await? {
                retry_store_disbursement(&mut transaction, disbursement).await?;
            }
        }
        (_, Some(loan_id)) => {
            let mut loan = load_locked_loan(&mut transaction, loan_id).await?;
            cancel_loan(&mut transaction, &mut loan).await?;
            notify_borrower(
                &mut transaction,
                disbursement,
                NotificationKind::DisbursementFailed,
            )
            .await?;
        }
        (_, None) => {
            let entry = build_entry(EntryKind::WithdrawalReversal, disbursement);
            transaction.record_entry(&entry.post(
                Account::Payables,
                Account::Wallet,
                disbursement.amount,
            ));
            notify_borrower(
                &mut transaction,
                disbursement,
                NotificationKind::WithdrawalFailed,
            )
            .await?;
        }
    }
    transaction.commit().await
}

async fn record_success(
    state: &AppState,
    disbursement: &Disbursement,
    update: &GatewayTransaction,
) -> ApiResult<()> {
    let mut transaction = BorrowerTransaction::begin(state, disbursement.user_id).await?;
    let had_failed = match load_status(&mut transaction, disbursement.id).await? {
        None | Some(DisbursementStatus::Sent) => return Ok(()),
        Some(status) => status == DisbursementStatus::Failed,
    };
    let (id, now) = (disbursement.id, transaction.now);
    let sent_at = update
        .paid_at
        .unwrap_or(now)
        .max(disbursement.created_at)
        .min(now);
    let (status, provider_ref) = (DisbursementStatus::Sent, Some(update.provider_ref.as_str()));
    mark_completed(transaction.connection(), id, status, provider_ref, sent_at).await?;
    if update.amount != disbursement.amount {
        tracing::error!(disbursement_id = %id, requested = %disbursement.amount, sent = %update.amount,
            "gateway sent another amount; the difference stays in payables");
    }
    let entry = build_entry(EntryKind::Disbursement, disbursement).with_effective_at(sent_at);
    transaction.record_entry(&entry.post(Account::Payables, Account::Gateway, update.amount));

    match (disbursement.kind, disbursement.loan_id) {
        (DisbursementKind::Store, Some(loan_id)) => {
            delete_unsubmitted_retry(transaction.connection(), loan_id).await?;
        }
        (_, Some(loan_id)) => {
            open_repayment(&mut transaction, loan_id, sent_at).await?;
            notify_borrower(
                &mut transaction,
                disbursement,
                NotificationKind::DisbursementSent,
            )
            .await?;
        }
        (_, None) => {
            if had_failed {
                recover_refunded_withdrawal(&mut transaction, disbursement).await?;
            }
            notify_borrower(
                &mut transaction,
                disbursement,
                NotificationKind::WithdrawalSent,
            )
            .await?;
        }
    }
    transaction.commit().await
}

async fn open_repayment(
    transaction: &mut BorrowerTransaction,
    loan_id: Uuid,
    sent_at: DateTime<Utc>,
) -> ApiResult<()> {
    let mut loan = load_locked_loan(transaction, loan_id).await?;
    if loan.state == LoanState::Cancelled {
        // Due dates count from the day on which the borrower learns of the debt again.
        reinstate_loan(transaction, &mut loan, transaction.now).await?;
    } else {
        mark_loan_disbursed(transaction, &mut loan, sent_at).await?;
    }
    Ok(())
}

/// Takes the amount from the wallet, and adds any shortfall to this month's credit bill.
async fn recover_refunded_withdrawal(
    transaction: &mut BorrowerTransaction,
    disbursement: &Disbursement,
) -> ApiResult<()> {
    let mut shortfall = disbursement.amount;
    let from_wallet = shortfall.take_up_to(transaction.account().wallet_balance);
    let entry = build_entry(EntryKind::Withdrawal, disbursement);
    transaction.record_entry(&entry.post(Account::Wallet, Account::Payables, from_wallet));
    if shortfall.is_positive() {
        add_to_current_bill(
            transaction,
            shortfall,
            EntryKind::Withdrawal,
            disbursement.id,
        )
        .await?;
    }
    Ok(())
}

/// Reads the status again under the borrower's lock.
async fn load_status(
    transaction: &mut BorrowerTransaction,
    id: Uuid,
) -> sqlx::Result<Option<DisbursementStatus>> {
    let disbursement = find_disbursement(transaction.connection(), id).await?;
    Ok(disbursement.map(|disbursement| disbursement.status))
}

fn build_entry(kind: EntryKind, disbursement: &Disbursement) -> JournalEntry {
    JournalEntry {
        loan_id: disbursement.loan_id,
        ..JournalEntry::new(kind).with_reference(disbursement.id)
    }
}

async fn notify_borrower(
    transaction: &mut BorrowerTransaction,
    disbursement: &Disbursement,
    kind: NotificationKind,
) -> sqlx::Result<()> {
    let notification = Notification::new(kind).with_amount(disbursement.amount);
    let notification = match disbursement.loan_id {
        Some(loan_id) => notification.for_loan(loan_id),
        None => notification.with_reference(disbursement.id),
    };
    create_notification(transaction, notification).await
}
