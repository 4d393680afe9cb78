use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::PgExecutor;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{Institution, InstitutionKind, ValidPayoutAccount};
use crate::{
    AppState,
    domain::identifier::mask_identifier,
    http::{ApiError, ApiResult, errors::NOT_FOUND},
    secrets::Secrets,
};

#[derive(Clone, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PayoutAccount {
    pub id: Uuid,
    pub kind: InstitutionKind,
    pub institution: Institution,
    pub institution_name: String,
    #[schema(example = "•••• 4567")]
    pub account_number_masked: String,
}

impl PayoutAccount {
    pub fn new(id: Uuid, institution: Institution, account_number_masked: String) -> Self {
        Self {
            id,
            kind: institution.get_kind(),
            institution,
            institution_name: institution.get_name().to_owned(),
            account_number_masked,
        }
    }
}

/// What the gateway needs. Never log, store or return it.
pub struct PayoutDestination {
    pub institution: Institution,
    pub account_number: String,
    pub account_name: String,
}

/// The accounts that are not removed, oldest first.
pub async fn list_payout_accounts(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
) -> sqlx::Result<Vec<PayoutAccount>> {
    sqlx::query!(
        r#"SELECT id, institution AS "institution: Institution", account_number_masked
           FROM payout_accounts WHERE user_id = $1 AND removed_at IS NULL ORDER BY id"#,
        user_id,
    )
    .map(|row| PayoutAccount::new(row.id, row.institution, row.account_number_masked))
    .fetch_all(executor)
    .await
}

/// The account for a new payout: `account_id`, or the oldest if that is `None`. Another user's
/// account, or a removed one, is not found.
pub async fn load_payout_account(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    account_id: Option<Uuid>,
) -> ApiResult<PayoutAccount> {
    list_payout_accounts(executor, user_id)
        .await?
        .into_iter()
        .find(|account| account_id.is_none_or(|id| id == account.id))
        .ok_or_else(create_not_found_error)
}

/// Includes a removed account, so that a payout already accepted still completes.
pub async fn load_payout_destination(
    executor: impl PgExecutor<'_>,
    secrets: &Secrets,
    account_id: Uuid,
) -> ApiResult<PayoutDestination> {
    let row = sqlx::query!(
        r#"SELECT institution AS "institution: Institution", account_number_encrypted, full_name AS "full_name!"
           FROM payout_accounts JOIN users ON users.id = user_id
           WHERE payout_accounts.id = $1 AND full_name IS NOT NULL"#,
        account_id,
    )
    .fetch_optional(executor)
    .await?
    .ok_or_else(create_not_found_error)?;
    Ok(PayoutDestination {
        institution: row.institution,
        account_number: secrets.decrypt_text(&row.account_number_encrypted)?,
        account_name: row.full_name,
    })
}

pub async fn insert_payout_account(
    executor: impl PgExecutor<'_>,
    state: &AppState,
    user_id: Uuid,
    input: &ValidPayoutAccount,
) -> ApiResult<PayoutAccount> {
    let masked_number = mask_identifier(&input.account_number);
    let account = PayoutAccount::new(Uuid::now_v7(), input.institution, masked_number);
    sqlx::query!(
        "INSERT INTO payout_accounts
             (id, user_id, institution, account_number_encrypted, account_number_masked, created_at)
         VALUES ($1, $2, $3, $4, $5, $6)",
        account.id,
        user_id,
        account.institution as Institution,
        state.secrets.encrypt_text(&input.account_number)?,
        account.account_number_masked,
        state.now(),
    )
    .execute(executor)
    .await?;
    Ok(account)
}

pub(super) async fn mark_payout_account_removed(
    executor: impl PgExecutor<'_>,
    account_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE payout_accounts SET removed_at = $2 WHERE id = $1",
        account_id,
        now
    )
    .execute(executor)
    .await?;
    Ok(())
}

/// Blanks every account number of `user_id`. The rows stay, because disbursements refer to them.
pub async fn erase_payout_accounts(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE payout_accounts
         SET account_number_encrypted = '', account_number_masked = '', removed_at = coalesce(removed_at, $2)
         WHERE user_id = $1",
        user_id,
        now,
    )
    .execute(executor)
    .await?;
    Ok(())
}

pub(super) fn create_not_found_error() -> ApiError {
    NOT_FOUND.for_field("payoutAccountId", "payout account does not exist")
}
