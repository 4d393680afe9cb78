//! The append-only, double-entry record of every movement of money.

mod entry;
mod reconcile;
mod store_debts;

pub use entry::{Account, EntryKind, JournalEntry, Posting, WalletEntryKind};
pub use reconcile::{Difference, reconcile_ledger};
pub use store_debts::{StoreDebt, list_store_debts};
