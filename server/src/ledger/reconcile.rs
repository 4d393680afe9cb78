use std::fmt;

use sqlx::PgPool;
use uuid::Uuid;

use crate::domain::money::Money;

/// A stored balance that disagrees with the ledger.
#[derive(Debug, PartialEq, Eq)]
pub struct Difference {
    pub balance_name: String,
    /// A user's id, or a loan's for `loan_principal` and `loan_charges`.
    pub owner_id: Uuid,
    pub stored: Money,
    pub ledger: Money,
}

impl fmt::Display for Difference {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        let Self {
            balance_name,
            owner_id,
            stored,
            ledger,
        } = self;
        write!(
            formatter,
            "{balance_name} of {owner_id} is {stored}, and the ledger has {ledger}"
        )
    }
}

/// Checks every wallet, loan and `used_credit` in one snapshot, so it can run on a live database.
pub async fn reconcile_ledger(pool: &PgPool) -> sqlx::Result<Vec<Difference>> {
    sqlx::query_file_as!(Difference, "src/ledger/reconcile.sql")
        .fetch_all(pool)
        .await
}
