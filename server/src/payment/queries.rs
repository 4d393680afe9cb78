use serde::Deserialize;
use sqlx::{PgConnection, PgExecutor, types::Json};
use utoipa::IntoParams;
use uuid::Uuid;

use super::model::{
    Payment, PaymentBreakdown, PaymentFailureReason, PaymentReceipt, PaymentSettlement,
    PaymentStatus,
};
use crate::{
    borrower::BorrowerTransaction,
    domain::{money::Money, payment_method::PaymentMethod},
    http::{ApiResult, Page, PageQuery, errors::NOT_FOUND},
};

#[derive(Default, Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct PaymentFilter {
    /// Only the payments to this loan.
    pub loan_id: Option<Uuid>,
    /// Only the payments that await the gateway.
    pub is_pending: Option<bool>,
}

/// Returns those of `payment_ids` that belong to `user_id`, newest first.
async fn load_payments(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    payment_ids: &[Uuid],
) -> sqlx::Result<Vec<Payment>> {
    sqlx::query!(
        r#"SELECT id, loan_id, method AS "method: PaymentMethod", amount AS "amount: Money",
               status AS "status: PaymentStatus", failure_reason AS "failure_reason: PaymentFailureReason",
               is_auto_pay, payoff_date, instruction, created_at, provider_ref, receipt_number,
               amount_paid AS "amount_paid: Money", paid_at, breakdown AS "breakdown: Json<PaymentBreakdown>"
           FROM payments WHERE id = ANY((SELECT $2::uuid[])::uuid[]) AND user_id IS NOT DISTINCT FROM $1
           ORDER BY id DESC"#,
        user_id,
        payment_ids,
    )
    .map(|row| {
        let receipt = match (row.receipt_number, row.amount_paid, row.paid_at) {
            (Some(number), Some(amount_paid), Some(paid_at)) => Some(PaymentReceipt {
                number,
                settlement: PaymentSettlement {
                    amount_paid,
                    paid_at,
                    provider_ref: row.provider_ref,
                    breakdown: row.breakdown.map(|Json(breakdown)| breakdown),
                },
            }),
            _ => None,
        };
        Payment {
            id: row.id,
            status: row.status,
            failure_reason: row.failure_reason,
            is_auto_pay: row.is_auto_pay,
            payoff_date: row.payoff_date,
            instruction: row.instruction,
            receipt,
            ..Payment::new(row.loan_id, row.method, row.amount, row.created_at)
        }
    })
    .fetch_all(executor)
    .await
}

/// Another borrower's payment is not found.
pub async fn load_payment(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    payment_id: Uuid,
) -> ApiResult<Payment> {
    let mut payments = load_payments(executor, user_id, &[payment_id]).await?;
    payments
        .pop()
        .ok_or_else(|| NOT_FOUND.with_detail(format!("payment {payment_id} does not exist")))
}

/// Newest first. Each filter has its own statement, so that each keeps a plan on its own index.
pub async fn list_payments(
    connection: &mut PgConnection,
    user_id: Uuid,
    filter: &PaymentFilter,
    page: &PageQuery,
) -> ApiResult<Page<Payment>> {
    let (cursor, row_limit) = (
        page.parse_cursor()?.unwrap_or(Uuid::max()),
        page.get_row_limit(),
    );
    let query = match (filter.is_pending, filter.loan_id) {
        (Some(true), loan_id) => sqlx::query_scalar!(
            "SELECT id FROM payments WHERE user_id = $1 AND id < $2 AND status = 'pending'
                 AND ($4::uuid IS NULL OR loan_id = $4)
             ORDER BY id DESC LIMIT $3",
            user_id,
            cursor,
            row_limit,
            loan_id,
        ),
        (_, Some(loan_id)) => sqlx::query_scalar!(
            "SELECT id FROM payments WHERE loan_id = $1 AND id < $2 ORDER BY id DESC LIMIT $3",
            loan_id,
            cursor,
            row_limit,
        ),
        (_, None) => sqlx::query_scalar!(
            "SELECT id FROM payments WHERE user_id = $1 AND id < $2 ORDER BY id DESC LIMIT $3",
            user_id,
            cursor,
            row_limit,
        ),
    };
    let payment_ids = query.fetch_all(&mut *connection).await?;
    let payments = load_payments(connection, user_id, &payment_ids).await?;
    Ok(page.build_page(payments, |payment| payment.id))
}

pub async fn has_pending_payment(
    transaction: &mut BorrowerTransaction,
    loan_id: Uuid,
) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        r#"SELECT EXISTS (SELECT FROM payments WHERE user_id = $1 AND loan_id = $2 AND status = 'pending') AS "exists!""#,
        transaction.user_id,
        loan_id,
    )
    .fetch_one(transaction.connection())
    .await
}

pub(super) async fn find_last_used_method(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
) -> sqlx::Result<Option<PaymentMethod>> {
    sqlx::query_scalar!(
        r#"SELECT method AS "method: PaymentMethod" FROM payments
           WHERE user_id = $1 AND NOT is_auto_pay ORDER BY id DESC LIMIT 1"#,
        user_id,
    )
    .fetch_optional(executor)
    .await
}

/// Returns the borrower of the gateway payment with id `reference`.
pub(super) async fn find_payer(
    executor: impl PgExecutor<'_>,
    reference: Uuid,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!(
        "SELECT user_id FROM payments WHERE id = $1 AND method <> 'wallet'",
        reference
    )
    .fetch_optional(executor)
    .await
}

pub(super) async fn is_credited(
    executor: impl PgExecutor<'_>,
    provider_ref: &str,
) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        r#"SELECT EXISTS (SELECT FROM payments WHERE provider_ref = $1) AS "exists!""#,
        provider_ref,
    )
    .fetch_one(executor)
    .await
}

pub(super) async fn insert_pending_payment(
    transaction: &mut BorrowerTransaction,
    payment: &Payment,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO payments (id, user_id, loan_id, method, amount, status, is_auto_pay, payoff_date, created_at)
         VALUES ($1, $2, $3, $4, $5, 'pending', false, $6, $7)",
        payment.id,
        transaction.user_id,
        payment.loan_id,
        payment.method as PaymentMethod,
        payment.amount as Money,
        payment.payoff_date,
        payment.created_at,
    )
    .execute(transaction.connection())
    .await?;
    Ok(())
}

/// Stores a new or an existing `payment` as succeeded, and returns it with its receipt.
pub(super) async fn save_succeeded_payment(
    transaction: &mut BorrowerTransaction,
    payment: Payment,
    settlement: PaymentSettlement,
) -> sqlx::Result<Payment> {
    let number = sqlx::query_scalar!(
        r#"INSERT INTO payments (id, user_id, loan_id, method, amount, status, is_auto_pay, payoff_date,
               created_at, provider_ref, receipt_number, amount_paid, paid_at, breakdown)
           VALUES ($1, $2, $3, $4, $5, 'succeeded', $6, $7, $8, $9, nextval('receipt_numbers'), $10, $11, $12)
           ON CONFLICT (id) DO UPDATE SET status = 'succeeded', failure_reason = NULL,
               provider_ref = excluded.provider_ref, receipt_number = excluded.receipt_number,
               amount_paid = excluded.amount_paid, paid_at = excluded.paid_at, breakdown = excluded.breakdown
           RETURNING receipt_number AS "receipt_number!""#,
        payment.id,
        transaction.user_id,
        payment.loan_id,
        payment.method as PaymentMethod,
        payment.amount as Money,
        payment.is_auto_pay,
        payment.payoff_date,
        payment.created_at,
        settlement.provider_ref,
        settlement.amount_paid as Money,
        settlement.paid_at,
        settlement.breakdown.as_ref().map(Json) as _,
    )
    .fetch_one(transaction.connection())
    .await?;
    Ok(Payment {
        status: PaymentStatus::Succeeded,
        failure_reason: None,
        receipt: Some(PaymentReceipt { number, settlement }),
        ..payment
    })
}

/// Returns false if the payment is not pending.
pub(super) async fn mark_payment_failed(
    transaction: &mut BorrowerTransaction,
    payment_id: Uuid,
    reason: PaymentFailureReason,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "UPDATE payments SET status = 'failed', failure_reason = $2 WHERE id = $1 AND status = 'pending'",
        payment_id,
        reason as PaymentFailureReason,
    )
    .execute(transaction.connection())
    .await?;
    Ok(result.rows_affected() == 1)
}

pub(super) async fn store_instruction(
    executor: impl PgExecutor<'_>,
    payment_id: Uuid,
    instruction: &str,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE payments SET instruction = $2 WHERE id = $1",
        payment_id,
        instruction
    )
    .execute(executor)
    .await?;
    Ok(())
}
