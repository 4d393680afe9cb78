//! Imports stores and deals from a CSV file, all or nothing.

mod cells;
mod rows;
mod table;

use std::{collections::HashMap, fs, path::Path};

use anyhow::{Context, ensure};
use chrono::NaiveDate;
use sqlx::PgPool;

use crate::{
    secrets::Secrets,
    store::{save_deal, save_store},
};

const MAX_FILE_BYTES: u64 = 5 * 1024 * 1024;

pub async fn import_stores(
    pool: &PgPool,
    secrets: &Secrets,
    path: &Path,
    today: NaiveDate,
) -> anyhow::Result<()> {
    let rows = rows::parse_rows(&read_file(path)?, today).context("nothing was imported")?;

    let mut transaction = pool.begin().await?;
    let mut store_ids = HashMap::new();
    for row in &rows {
        let store_key = row.store.name.to_lowercase();
        let store_id = match store_ids.get(&store_key) {
            Some(&store_id) => store_id,
            None => save_store(&mut *transaction, secrets, &row.store).await?,
        };
        store_ids.insert(store_key, store_id);
        let saved = save_deal(&mut *transaction, store_id, &row.deal).await;
        saved.with_context(|| format!("nothing was imported: row {}", row.row_number))?;
    }
    transaction.commit().await?;
    println!(
        "Imported {} stores and {} deals.",
        store_ids.len(),
        rows.len()
    );
    Ok(())
}

fn read_file(path: &Path) -> anyhow::Result<String> {
    let metadata = fs::metadata(path).with_context(|| format!("cannot read {}", path.display()))?;
    ensure!(
        metadata.len() <= MAX_FILE_BYTES,
        "{} exceeds {MAX_FILE_BYTES} bytes",
        path.display()
    );
    fs::read_to_string(path)
        .with_context(|| format!("cannot read {}; save it as \"CSV UTF-8\"", path.display()))
}
