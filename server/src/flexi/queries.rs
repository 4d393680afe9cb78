use chrono::{DateTime, NaiveDate, Utc};
use serde::{Deserialize, Serialize};
use sqlx::PgExecutor;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::domain::money::Money;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum FlexiKind {
    MoveDate,
    /// Lowers the installments by extending the term.
    ChangeAmount,
}

/// An applied change. The dates are those of the installment that was next at the time.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct FlexiRecord {
    pub kind: FlexiKind,
    pub old_due_date: NaiveDate,
    pub new_due_date: NaiveDate,
    pub old_term_months: i32,
    pub new_term_months: i32,
    pub fee: Money,
    pub added_interest: Money,
    pub created_at: DateTime<Utc>,
}

/// Newest first. The caller has checked who owns the loan.
pub(super) async fn load_history(
    executor: impl PgExecutor<'_>,
    loan_id: Uuid,
) -> sqlx::Result<Vec<FlexiRecord>> {
    sqlx::query_as!(
        FlexiRecord,
        r#"SELECT kind AS "kind: _", old_due_date, new_due_date, old_term_months, new_term_months,
               fee AS "fee: _", added_interest AS "added_interest: _", created_at
           FROM flexi_changes WHERE loan_id = $1 ORDER BY created_at DESC"#,
        loan_id,
    )
    .fetch_all(executor)
    .await
}

pub(super) async fn insert_record(
    executor: impl PgExecutor<'_>,
    loan_id: Uuid,
    record: &FlexiRecord,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO flexi_changes (loan_id, kind, old_due_date, new_due_date, old_term_months,
             new_term_months, fee, added_interest, created_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)",
        loan_id,
        record.kind as _,
        record.old_due_date,
        record.new_due_date,
        record.old_term_months,
        record.new_term_months,
        record.fee as _,
        record.added_interest as _,
        record.created_at,
    )
    .execute(executor)
    .await?;
    Ok(())
}
