//! An agent's decision. Both functions run in the caller's transaction.

use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::errors::{APPLICATION_NOT_IN_REVIEW, CREDIT_LIMIT_INVALID, ID_ALREADY_APPROVED};
use crate::{
    auth::KycStatus,
    borrower::open_credit_account,
    domain::{
        money::Money,
        policy::{CREDIT_LIMIT_STEP, MAX_CREDIT_LIMIT},
        pricing::Grade,
    },
    http::{ApiError, ApiResult, errors::NOT_FOUND},
};

const OPENING_TIER: i16 = 1;
const ONE_LIMIT_PER_ID_INDEX: &str = "profiles_one_limit_per_id";

pub async fn approve_application(
    connection: &mut PgConnection,
    user_id: Uuid,
    credit_limit: Money,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    if !(CREDIT_LIMIT_STEP..=MAX_CREDIT_LIMIT).contains(&credit_limit) {
        let detail = format!(
            "creditLimit {credit_limit} is not from {CREDIT_LIMIT_STEP} to {MAX_CREDIT_LIMIT}"
        );
        return Err(CREDIT_LIMIT_INVALID.for_field("creditLimit", detail));
    }
    lock_application_in_review(connection, user_id).await?;
    grant_credit_limit(connection, user_id, credit_limit, now).await
}

/// The applicant sees `note`. Their next application goes to review.
pub async fn reject_application(
    connection: &mut PgConnection,
    user_id: Uuid,
    note: &str,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    lock_application_in_review(connection, user_id).await?;
    sqlx::query!(
        "WITH updated_user AS (UPDATE users SET kyc_status = 'rejected' WHERE id = $1)
         UPDATE profiles SET rejection_note = $2, was_rejected_by_agent = true, decided_at = $3
         WHERE user_id = $1",
        user_id,
        note,
        now,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub(super) async fn grant_credit_limit(
    connection: &mut PgConnection,
    user_id: Uuid,
    credit_limit: Money,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let grade = sqlx::query_scalar!(
        r#"WITH updated_user AS (UPDATE users SET kyc_status = 'approved' WHERE id = $1)
           UPDATE profiles SET is_approved = true, decided_at = $2 WHERE user_id = $1
           RETURNING grade AS "grade: Grade""#,
        user_id,
        now,
    )
    .fetch_one(&mut *connection)
    .await
    .map_err(convert_approval_error)?;
    Ok(open_credit_account(connection, user_id, credit_limit, grade, OPENING_TIER, now).await?)
}

fn convert_approval_error(error: sqlx::Error) -> ApiError {
    match error
        .as_database_error()
        .and_then(|error| error.constraint())
    {
        Some(ONE_LIMIT_PER_ID_INDEX) => {
            ID_ALREADY_APPROVED.with_detail("an approved profile has the same ID number")
        }
        _ => error.into(),
    }
}

/// Locks the user's row.
pub(super) async fn lock_kyc_status(
    connection: &mut PgConnection,
    user_id: Uuid,
) -> ApiResult<Option<KycStatus>> {
    sqlx::query_scalar!(
        r#"SELECT kyc_status AS "kyc_status: KycStatus" FROM users
           WHERE id = $1 AND role = 'borrower' FOR NO KEY UPDATE"#,
        user_id,
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(|| NOT_FOUND.with_detail(format!("borrower {user_id} does not exist")))
}

async fn lock_application_in_review(connection: &mut PgConnection, user_id: Uuid) -> ApiResult<()> {
    match lock_kyc_status(connection, user_id).await? {
        Some(KycStatus::Review) => Ok(()),
        status => Err(APPLICATION_NOT_IN_REVIEW.with_detail(format!("kyc_status is {status:?}"))),
    }
}
