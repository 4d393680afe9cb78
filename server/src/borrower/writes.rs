//! Buffers a transaction's postings and wallet entries, and writes them in one statement with the
//! account and the idempotency key.

use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::CreditAccount;
use crate::{
    domain::money::Money,
    idempotency::IdempotencyRecord,
    ledger::{JournalEntry, WalletEntryKind},
};

#[derive(Default)]
pub(super) struct PendingWrites {
    postings: PostingColumns,
    wallet_entries: WalletEntryColumns,
}

#[derive(Default)]
struct PostingColumns {
    journal_entry_ids: Vec<Uuid>,
    kinds: Vec<&'static str>,
    loan_ids: Vec<Option<Uuid>>,
    reference_ids: Vec<Option<Uuid>>,
    debit_accounts: Vec<&'static str>,
    credit_accounts: Vec<&'static str>,
    amounts: Vec<Money>,
    effective_times: Vec<DateTime<Utc>>,
}

#[derive(Default)]
struct WalletEntryColumns {
    kinds: Vec<&'static str>,
    loan_ids: Vec<Option<Uuid>>,
    reference_ids: Vec<Option<Uuid>>,
    amounts: Vec<Money>,
    balances_after: Vec<Money>,
}

impl PendingWrites {
    pub fn is_empty(&self) -> bool {
        self.postings.amounts.is_empty()
    }

    pub fn add_postings(&mut self, entry: &JournalEntry, now: DateTime<Utc>) {
        let journal_entry_id = Uuid::now_v7();
        let columns = &mut self.postings;
        for posting in &entry.postings {
            columns.journal_entry_ids.push(journal_entry_id);
            columns.kinds.push(entry.kind.into());
            columns.loan_ids.push(entry.loan_id);
            columns.reference_ids.push(entry.reference_id);
            columns.debit_accounts.push(posting.debit_account.into());
            columns.credit_accounts.push(posting.credit_account.into());
            columns.amounts.push(posting.amount);
            columns
                .effective_times
                .push(entry.effective_at.unwrap_or(now));
        }
    }

    pub fn add_wallet_entry(&mut self, entry: &JournalEntry, amount: Money, balance_after: Money) {
        let columns = &mut self.wallet_entries;
        columns.kinds.push(WalletEntryKind::from(entry.kind).into());
        columns.loan_ids.push(entry.loan_id);
        columns.reference_ids.push(entry.reference_id);
        columns.amounts.push(amount);
        columns.balances_after.push(balance_after);
    }

    /// Returns false if the key of `record` is already used. The caller then rolls back.
    pub async fn flush(
        &self,
        connection: &mut PgConnection,
        user_id: Uuid,
        account: &CreditAccount,
        record: Option<&IdempotencyRecord<'_>>,
        now: DateTime<Utc>,
    ) -> sqlx::Result<bool> {
        let Self {
            postings,
            wallet_entries,
        } = self;
        sqlx::query_scalar!(
            r#"WITH new_postings AS (
                 INSERT INTO postings (user_id, created_at, journal_entry_id, kind, loan_id, reference_id,
                     debit_account, credit_account, amount, effective_at)
                 SELECT $1, $2, unnest($3::uuid[]), unnest($4::text[]), unnest($5::uuid[]), unnest($6::uuid[]),
                     unnest($7::text[]), unnest($8::text[]), unnest($9::numeric[]), unnest($10::timestamptz[])
             ), new_wallet_entries AS (
                 INSERT INTO wallet_entries (user_id, created_at, kind, loan_id, reference_id, amount, balance_after)
                 SELECT $1, $2, unnest($11::text[]), unnest($12::uuid[]), unnest($13::uuid[]),
                     unnest($14::numeric[]), unnest($15::numeric[])
             ), new_key AS (
                 INSERT INTO idempotency_keys (user_id, key, request_hash, response)
                 SELECT $1, $22, $23, $24 WHERE $22::text IS NOT NULL ON CONFLICT DO NOTHING RETURNING key
             )
             UPDATE credit_accounts SET used_credit = $16, wallet_balance = $17, cashback_total = $18,
                 last_cooling_off_date = $19, checkpoint_date = $20, last_entry_at = coalesce($21, last_entry_at)
             WHERE user_id = $1
             RETURNING $22 IS NULL OR EXISTS (SELECT FROM new_key) AS "is_key_unused!""#,
            user_id,
            now,
            &postings.journal_entry_ids,
            &postings.kinds as _,
            &postings.loan_ids as _,
            &postings.reference_ids as _,
            &postings.debit_accounts as _,
            &postings.credit_accounts as _,
            &postings.amounts as _,
            &postings.effective_times,
            &wallet_entries.kinds as _,
            &wallet_entries.loan_ids as _,
            &wallet_entries.reference_ids as _,
            &wallet_entries.amounts as _,
            &wallet_entries.balances_after as _,
            account.used_credit as Money,
            account.wallet_balance as Money,
            account.cashback_total as Money,
            account.last_cooling_off_date,
            account.checkpoint_date,
            (!self.is_empty()).then_some(now),
            record.map(|record| record.key),
            record.map(|record| record.request_hash),
            record.map(|record| record.response.as_str()),
        )
        .fetch_one(connection)
        .await
    }
}
