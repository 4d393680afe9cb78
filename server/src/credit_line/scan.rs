//! Reads a scanned code, and holds the limit for its purchase.

use chrono::TimeDelta;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    errors::{
        CREDIT_PURCHASE_TOO_LARGE, QR_ALREADY_PAID, QR_AMOUNT_MISMATCH, QR_INVALID,
        QR_PERSONAL_CODE, QR_TIP_NOT_ACCEPTED, QR_UNSUPPORTED,
    },
    merchant_payment::SendMerchantPayment,
    queries::{CreditPurchase, load_purchase},
};
use crate::{
    borrower::BorrowerTransaction,
    domain::{
        money::{Money, PositiveMoney},
        policy::MAX_CREDIT_PURCHASE,
        qr::{MerchantCode, QrError, Surcharge, parse_qr_payload},
    },
    http::ApiResult,
    ledger::{Account, EntryKind, JournalEntry},
};

/// Bounded, because some merchants print a code that is marked for one sale.
const SINGLE_USE_PERIOD: TimeDelta = TimeDelta::hours(24);

#[derive(Clone, Copy, Serialize, ToSchema)]
pub struct ScanCharge {
    pub fee: Money,
    pub tip: Money,
    /// The amount with the fee and the tip.
    pub total: Money,
}

pub fn parse_payload_field(payload: &str) -> ApiResult<MerchantCode> {
    parse_qr_payload(payload).map_err(|error| {
        let code = match error {
            QrError::Invalid(_) => QR_INVALID,
            QrError::Unsupported => QR_UNSUPPORTED,
            QrError::PersonalCode => QR_PERSONAL_CODE,
        };
        code.for_field("payload", error.to_string())
    })
}

pub fn calculate_charge(
    code: &MerchantCode,
    amount: Money,
    tip: Option<PositiveMoney>,
) -> ApiResult<ScanCharge> {
    if let Some(fixed_amount) = code.amount.filter(|&fixed_amount| fixed_amount != amount) {
        let detail = format!("amount {amount} differs from the payload's {fixed_amount}");
        return Err(QR_AMOUNT_MISMATCH.for_field("amount", detail));
    }
    if tip.is_some() && code.surcharge != Surcharge::TipPrompt {
        return Err(QR_TIP_NOT_ACCEPTED.for_field("tip", "payload has no tip prompt"));
    }
    let fee = code.surcharge.calculate_fee(amount);
    let tip = tip.map_or(Money::ZERO, PositiveMoney::get);
    Ok(ScanCharge {
        fee,
        tip,
        total: amount + fee + tip,
    })
}

pub async fn start_purchase(
    transaction: &mut BorrowerTransaction,
    payload: &str,
    code: &MerchantCode,
    charge: ScanCharge,
) -> ApiResult<CreditPurchase> {
    let (user_id, now, total) = (transaction.user_id, transaction.now, charge.total);
    if total > MAX_CREDIT_PURCHASE {
        let detail = format!("total {total} exceeds {MAX_CREDIT_PURCHASE}");
        return Err(CREDIT_PURCHASE_TOO_LARGE.for_field("amount", detail));
    }
    if code.is_single_use {
        check_unpaid(transaction, payload).await?;
    }
    let summary = transaction.load_summary().await?;
    summary.check_can_borrow(total, now)?;

    let purchase_id = Uuid::now_v7();
    sqlx::query!(
        "INSERT INTO credit_purchases (id, user_id, merchant_name, merchant_city, qr_payload,
             is_single_use, amount, fee, tip, status, created_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, 'pending', $10)",
        purchase_id,
        user_id,
        code.merchant_name,
        code.merchant_city,
        payload,
        code.is_single_use,
        total as Money,
        charge.fee as Money,
        charge.tip as Money,
        now,
    )
    .execute(transaction.connection())
    .await?;
    let entry = JournalEntry::new(EntryKind::CreditPurchase).with_reference(purchase_id);
    transaction.record_entry(&entry.post(Account::CreditHold, Account::Payables, total));
    transaction
        .enqueue_job(SendMerchantPayment { purchase_id }, now)
        .await?;
    load_purchase(transaction.connection(), user_id, purchase_id).await
}

/// The idempotency key covers a repeated request. This covers scanning one bill twice.
async fn check_unpaid(transaction: &mut BorrowerTransaction, payload: &str) -> ApiResult<()> {
    let earlier_id = sqlx::query_scalar!(
        "SELECT id FROM credit_purchases
         WHERE user_id = $1 AND is_single_use AND created_at > $2 AND qr_payload = $3
             AND status <> 'reversed'",
        transaction.user_id,
        transaction.now - SINGLE_USE_PERIOD,
        payload,
    )
    .fetch_optional(transaction.connection())
    .await?;
    match earlier_id {
        Some(id) => Err(QR_ALREADY_PAID.with_detail(format!("purchase {id} paid this payload"))),
        None => Ok(()),
    }
}
