//! Applies a merchant's refund to the purchase's bill, and then to the wallet.

use super::{
    queries::CreditPurchase,
    settlement::{lock_purchase, post_purchase},
};
use crate::{
    AppState,
    borrower::BorrowerTransaction,
    domain::{credit_bill::apply_bill_refund, money::Money},
    http::ApiResult,
    ledger::{Account, EntryKind, JournalEntry},
    loan::{load_locked_loan, settle_loan},
    notification::{Notification, NotificationKind, create_notification},
    providers::{GatewayTransaction, TransactionStatus},
};

pub async fn apply_refund_update(state: &AppState, update: &GatewayTransaction) -> ApiResult<()> {
    if update.status != TransactionStatus::Succeeded {
        return Ok(());
    }
    let Some((mut transaction, purchase)) = lock_purchase(state, update.reference).await? else {
        return Ok(());
    };
    let insertion = sqlx::query!(
        "INSERT INTO merchant_refunds (provider_ref, purchase_id, amount, created_at)
         VALUES ($1, $2, $3, $4) ON CONFLICT DO NOTHING",
        update.provider_ref,
        purchase.id,
        update.amount as Money,
        transaction.now,
    )
    .execute(transaction.connection())
    .await?;
    if insertion.rows_affected() == 0 {
        return Ok(());
    }

    let amount = update
        .amount
        .min(purchase.amount - purchase.refunded_amount);
    if amount.is_positive() {
        refund_purchase(&mut transaction, &purchase, amount, update).await?;
    }
    // What exceeds the purchase is owed back to the merchant.
    let entry = JournalEntry::new(EntryKind::MerchantRefund).with_reference(purchase.id);
    let excess = update.amount - amount;
    transaction.record_entry(&entry.post(Account::Gateway, Account::Payables, excess));
    transaction.commit().await
}

async fn refund_purchase(
    transaction: &mut BorrowerTransaction,
    purchase: &CreditPurchase,
    amount: Money,
    update: &GatewayTransaction,
) -> ApiResult<()> {
    // A refund can arrive before the success that it implies.
    let loan_id = post_purchase(transaction, purchase, None).await?;
    let stored = load_locked_loan(transaction, loan_id).await?;
    let mut bill = stored.clone();
    let context = transaction.get_servicing_context();
    let refunded_at = update.paid_at.map_or(context.now, |at| at.min(context.now));
    let outcome = apply_bill_refund(&mut bill, amount, refunded_at, &context);

    let entry = JournalEntry::new(EntryKind::MerchantRefund)
        .for_loan(loan_id)
        .with_reference(purchase.id)
        .with_effective_at(refunded_at)
        .post_unpaid_change(Account::Gateway, bill.get_unpaid() - stored.get_unpaid())
        .post(Account::FinanceIncome, Account::Gateway, outcome.fee_waived)
        .post(Account::Gateway, Account::Wallet, outcome.wallet_amount)
        .post(
            Account::Gateway,
            Account::CashbackExpense,
            outcome.cashback_reversed,
        );
    transaction.record_entry(&entry);
    settle_loan(transaction, &stored, &mut bill).await?;

    sqlx::query!(
        "UPDATE credit_purchases
         SET refunded_amount = refunded_amount + $2, wallet_refund_amount = wallet_refund_amount + $3,
             status = CASE WHEN refunded_amount + $2 = amount THEN 'reversed' ELSE status END
         WHERE id = $1",
        purchase.id,
        amount as Money,
        outcome.wallet_amount as Money,
    )
    .execute(transaction.connection())
    .await?;
    let notification = Notification::new(NotificationKind::CreditPurchaseRefunded)
        .for_loan(loan_id)
        .with_amount(amount)
        .with_reference(purchase.id);
    Ok(create_notification(transaction, notification).await?)
}
