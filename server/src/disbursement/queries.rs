use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::PgExecutor;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::domain::money::Money;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum DisbursementStatus {
    /// Includes an unknown outcome.
    Sending,
    Sent,
    Failed,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, sqlx::Type)]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub(super) enum DisbursementKind {
    CashLoan,
    Store,
    Withdrawal,
}

#[derive(Clone, Copy)]
pub(super) struct Disbursement {
    pub id: Uuid,
    pub user_id: Uuid,
    pub kind: DisbursementKind,
    pub loan_id: Option<Uuid>,
    pub payout_account_id: Option<Uuid>,
    pub amount: Money,
    pub status: DisbursementStatus,
    pub attempt_number: i32,
    pub is_submitted: bool,
    pub created_at: DateTime<Utc>,
}

pub(super) async fn find_disbursement(
    executor: impl PgExecutor<'_>,
    id: Uuid,
) -> sqlx::Result<Option<Disbursement>> {
    sqlx::query_as!(
        Disbursement,
        r#"SELECT id, user_id, kind AS "kind: _", loan_id, payout_account_id, amount AS "amount: _",
               status AS "status: _", attempt_number, is_submitted, created_at
           FROM disbursements WHERE id = $1"#,
        id,
    )
    .fetch_optional(executor)
    .await
}

pub(super) async fn insert_disbursement(
    executor: impl PgExecutor<'_>,
    disbursement: &Disbursement,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO disbursements (id, user_id, kind, loan_id, payout_account_id, amount, attempt_number, created_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8)",
        disbursement.id,
        disbursement.user_id,
        disbursement.kind as _,
        disbursement.loan_id,
        disbursement.payout_account_id,
        disbursement.amount as _,
        disbursement.attempt_number,
        disbursement.created_at,
    )
    .execute(executor)
    .await?;
    Ok(())
}

/// Returns false if the disbursement has completed or been deleted, and must not be sent.
pub(super) async fn mark_submitted(executor: impl PgExecutor<'_>, id: Uuid) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "UPDATE disbursements SET is_submitted = true WHERE id = $1 AND status = 'sending'",
        id
    )
    .execute(executor)
    .await?;
    Ok(result.rows_affected() == 1)
}

pub(super) async fn mark_completed(
    executor: impl PgExecutor<'_>,
    id: Uuid,
    status: DisbursementStatus,
    provider_ref: Option<&str>,
    completed_at: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE disbursements SET status = $2, provider_ref = $3, completed_at = $4 WHERE id = $1",
        id,
        status as _,
        provider_ref,
        completed_at,
    )
    .execute(executor)
    .await?;
    Ok(())
}

pub(super) async fn delete_unsubmitted_retry(
    executor: impl PgExecutor<'_>,
    loan_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM disbursements WHERE loan_id = $1 AND status = 'sending' AND NOT is_submitted",
        loan_id
    )
    .execute(executor)
    .await?;
    Ok(())
}

pub(super) async fn has_sent_disbursement(
    executor: impl PgExecutor<'_>,
    loan_id: Uuid,
) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        r#"SELECT EXISTS (SELECT FROM disbursements WHERE loan_id = $1 AND status = 'sent') AS "exists!""#,
        loan_id
    )
    .fetch_one(executor)
    .await
}

pub(super) async fn list_failed_attempts(
    executor: impl PgExecutor<'_>,
    loan_id: Option<Uuid>,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "SELECT id FROM disbursements WHERE loan_id = $1 AND status = 'failed'",
        loan_id
    )
    .fetch_all(executor)
    .await
}
