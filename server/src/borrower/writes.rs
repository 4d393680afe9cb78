//! Buffers a transaction's postings and wallet entries, and writes them in one statement.

use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::CreditAccount;
use crate::{
    domain::money::Money,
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

    pub async fn flush(
        &self,
        connection: &mut PgConnection,
        user_id: Uuid,
        account: &CreditAccount,
        now: DateTime<Utc>,
    ) -> sqlx::Result<()> {
        let Self {
            postings,
            wallet_entries,
        } = self;
        sqlx::query!(
            "WITH new_postings AS (
                 INSERT INTO postings (user_id, created_at, journal_entry_id, kind, loan_id, reference_id,
                     debit_account, credit_account, amount, effective_at)
                 SELECT $1, $2, * FROM unnest($3::uuid[], $4::text[], $5::uuid[], $6::uuid[],
                     $7::text[], $8::text[], $9::numeric[], $10::timestamptz[])
             ), new_wallet_entries AS (
                 INSERT INTO wallet_entries (user_id, created_at, kind, loan_id, reference_id, amount, balance_after)
                 SELECT $1, $2, * FROM unnest($11::text[], $12::uuid[], $13::uuid[], $14::numeric[], $15::numeric[])
             )
             UPDATE credit_accounts SET used_credit = $16, wallet_balance = $17, cashback_total = $18,
                 last_cooling_off_date = $19, checkpoint_date = $20
             WHERE user_id = $1",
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
        )
        .execute(connection)
        .await?;
        Ok(())
    }
}
