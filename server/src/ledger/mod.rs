//! The append-only, double-entry record of every movement of money.

mod entry;
mod reconcile;

pub use entry::{Account, EntryKind, JournalEntry, Posting, WalletEntryKind};
pub use reconcile::{Difference, reconcile_ledger};
