use std::ops::RangeInclusive;

use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    Institution, InstitutionKind, PayoutAccount,
    errors::{
        BANK_NUMBER_INVALID, PAYOUT_ACCOUNT_DUPLICATE, PAYOUT_ACCOUNT_LAST, PAYOUT_ACCOUNTS_FULL,
    },
    queries::{
        create_not_found_error, insert_payout_account, list_payout_accounts,
        load_payout_destination, mark_payout_account_removed,
    },
};
use crate::{
    AppState, auth::parse_phone_field, borrower::BorrowerTransaction,
    domain::identifier::normalize_identifier, http::ApiResult,
};

const MAX_ACCOUNT_COUNT: usize = 5;
const BANK_NUMBER_LENGTHS: RangeInclusive<usize> = 10..=16;
const NUMBER_FIELD: &str = "accountNumber";

#[derive(Clone, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PayoutAccountInput {
    pub institution: Institution,
    /// A bank's 10 to 16 digits, or an e-wallet's mobile number, in any usual spelling.
    pub account_number: String,
}

pub struct ValidPayoutAccount {
    pub(super) institution: Institution,
    pub account_number: String,
}

impl PayoutAccountInput {
    pub fn validate(&self) -> ApiResult<ValidPayoutAccount> {
        let account_number = match self.institution.get_kind() {
            InstitutionKind::Bank => parse_bank_number(&self.account_number)?,
            InstitutionKind::Ewallet => parse_phone_field(NUMBER_FIELD, &self.account_number)?
                .as_str()
                .to_owned(),
        };
        Ok(ValidPayoutAccount {
            institution: self.institution,
            account_number,
        })
    }
}

fn parse_bank_number(text: &str) -> ApiResult<String> {
    let number = normalize_identifier(text);
    let has_only_digits = number.bytes().all(|byte| byte.is_ascii_digit());
    if has_only_digits && BANK_NUMBER_LENGTHS.contains(&number.len()) {
        return Ok(number);
    }
    let detail = format!("{NUMBER_FIELD} is not {BANK_NUMBER_LENGTHS:?} digits");
    Err(BANK_NUMBER_INVALID.for_field(NUMBER_FIELD, detail))
}

pub(super) async fn add_payout_account(
    state: &AppState,
    user_id: Uuid,
    input: &ValidPayoutAccount,
) -> ApiResult<PayoutAccount> {
    let mut transaction = BorrowerTransaction::begin(state, user_id).await?;
    let accounts = list_payout_accounts(transaction.connection(), user_id).await?;
    for account in accounts
        .iter()
        .filter(|account| account.institution == input.institution)
    {
        let stored =
            load_payout_destination(transaction.connection(), &state.secrets, account.id).await?;
        if stored.account_number == input.account_number {
            let detail = format!("{NUMBER_FIELD} matches payout account {}", account.id);
            return Err(PAYOUT_ACCOUNT_DUPLICATE.for_field(NUMBER_FIELD, detail));
        }
    }
    if accounts.len() >= MAX_ACCOUNT_COUNT {
        let detail = format!("user has {MAX_ACCOUNT_COUNT} payout accounts");
        return Err(PAYOUT_ACCOUNTS_FULL.with_detail(detail));
    }
    let account = insert_payout_account(transaction.connection(), state, user_id, input).await?;
    transaction.commit().await?;
    Ok(account)
}

/// The last account stays, so that the wallet's balance can always be returned.
pub(super) async fn remove_payout_account(
    state: &AppState,
    user_id: Uuid,
    account_id: Uuid,
) -> ApiResult<()> {
    let mut transaction = BorrowerTransaction::begin(state, user_id).await?;
    let accounts = list_payout_accounts(transaction.connection(), user_id).await?;
    if !accounts.iter().any(|account| account.id == account_id) {
        return Err(create_not_found_error());
    }
    if accounts.len() == 1 {
        let detail = format!("payout account {account_id} is the user's only one");
        return Err(PAYOUT_ACCOUNT_LAST.with_detail(detail));
    }
    mark_payout_account_removed(transaction.connection(), account_id, state.now()).await?;
    transaction.commit().await
}
