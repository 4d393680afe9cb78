//! Reports on the ledger.

use anyhow::ensure;
use chrono::NaiveDate;
use sqlx::PgPool;

use crate::{
    domain::calendar::{to_business_date, to_instant},
    ledger::{list_store_debts, reconcile_ledger},
};

pub async fn print_differences(pool: &PgPool) -> anyhow::Result<()> {
    let differences = reconcile_ledger(pool).await?;
    for difference in &differences {
        println!("{difference}");
    }
    ensure!(
        differences.is_empty(),
        "{} balances differ from the ledger",
        differences.len()
    );
    println!("Every balance matches the ledger.");
    Ok(())
}

pub async fn print_store_debts(pool: &PgPool, since: NaiveDate) -> anyhow::Result<()> {
    for debt in list_store_debts(pool, to_instant(since, 0)).await? {
        let cause = if debt.is_returned {
            "returned"
        } else {
            "overpaid"
        };
        println!(
            "{}\t{}\t{}\t{}\t{cause}",
            debt.store_name,
            to_business_date(debt.incurred_at),
            debt.loan_id,
            debt.amount,
        );
    }
    Ok(())
}
