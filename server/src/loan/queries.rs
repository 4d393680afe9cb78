use sqlx::PgExecutor;
use uuid::Uuid;

use crate::{
    borrower::BorrowerTransaction,
    domain::loan::Loan,
    http::{ApiError, ApiResult, errors::NOT_FOUND},
};

/// Returns those of `loan_ids` that belong to `user_id`, newest first.
pub async fn load_loans(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    loan_ids: &[Uuid],
) -> sqlx::Result<Vec<Loan>> {
    sqlx::query_as!(
        Loan,
        r#"SELECT id, product AS "product: _", state AS "state: _", store_id, item_name, bill_month,
               principal AS "principal: _", down_payment AS "down_payment: _",
               processing_fee AS "processing_fee: _", monthly_rate AS "monthly_rate: _",
               is_cooled_off, created_at, disbursed_at, last_paid_at, ended_at,
               ARRAY(
                   SELECT (seq, due_date, earliest_step_date, (fee_due, interest_due, principal_due),
                       (fee_paid, interest_paid, principal_paid), payoff_interest_offset, cashback, paid_at)
                   FROM installments WHERE loan_id = loans.id ORDER BY seq
               ) AS "installments!: _"
           FROM loans WHERE id = ANY((SELECT $2::uuid[])::uuid[]) AND user_id IS NOT DISTINCT FROM $1
           ORDER BY id DESC"#,
        user_id,
        loan_ids,
    )
    .fetch_all(executor)
    .await
}

/// Newest first.
pub(super) async fn list_loan_ids(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    is_active: bool,
    before_id: Option<Uuid>,
    row_limit: i64,
) -> sqlx::Result<Vec<Uuid>> {
    // Without the subquery, the planner folds `= false` into `<>`, which misses the index.
    sqlx::query_scalar!(
        "SELECT id FROM loans WHERE user_id = $1 AND (state = 'active') = (SELECT $2::bool) AND id < $3
         ORDER BY id DESC LIMIT $4",
        user_id,
        is_active,
        before_id.unwrap_or(Uuid::max()),
        row_limit,
    )
    .fetch_all(executor)
    .await
}

/// Another borrower's loan is not found.
pub async fn load_loan(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    loan_id: Uuid,
) -> ApiResult<Loan> {
    load_loans(executor, user_id, &[loan_id])
        .await?
        .pop()
        .ok_or_else(|| create_not_found_error(loan_id))
}

/// Loads a loan that `transaction` may change.
pub async fn load_locked_loan(
    transaction: &mut BorrowerTransaction,
    loan_id: Uuid,
) -> ApiResult<Loan> {
    let user_id = transaction.user_id;
    load_loan(transaction.connection(), user_id, loan_id).await
}

pub(super) fn create_not_found_error(loan_id: Uuid) -> ApiError {
    NOT_FOUND.with_detail(format!("loan {loan_id} does not exist"))
}
