//! Rewrites every encrypted value under the first key, so that older keys can be retired.

use sqlx::{AssertSqlSafe, PgPool};
use uuid::Uuid;

use crate::secrets::Secrets;

/// Table, primary key and encrypted column.
const ENCRYPTED_COLUMNS: [(&str, &str, &str); 3] = [
    ("profiles", "user_id", "id_number_encrypted"),
    ("payout_accounts", "id", "account_number_encrypted"),
    ("stores", "id", "payout_account_number_encrypted"),
];
const BATCH_SIZE: i64 = 500;

/// Safe to run beside the servers, and to run again after an interruption.
pub async fn reencrypt_values(pool: &PgPool, secrets: &Secrets) -> anyhow::Result<()> {
    for (table, key, column) in ENCRYPTED_COLUMNS {
        // An erased value is empty.
        let select = format!(
            "SELECT {key}, {column} FROM {table} WHERE {key} > $1 AND {column} <> '' ORDER BY {key} LIMIT $2 FOR NO KEY UPDATE"
        );
        let update = format!(
            "UPDATE {table} SET {column} = new.value FROM unnest($1::uuid[], $2::bytea[]) AS new (key, value) WHERE {key} = new.key"
        );
        let (mut last_id, mut row_count) = (Uuid::nil(), 0);
        loop {
            let mut transaction = pool.begin().await?;
            let query = sqlx::query_as::<_, (Uuid, Vec<u8>)>(AssertSqlSafe(select.as_str()))
                .bind(last_id)
                .bind(BATCH_SIZE);
            let (ids, stored_values): (Vec<_>, Vec<_>) = query
                .fetch_all(&mut *transaction)
                .await?
                .into_iter()
                .unzip();
            let Some(&batch_last_id) = ids.last() else {
                break;
            };
            let values = stored_values
                .iter()
                .map(|stored| secrets.encrypt_text(&secrets.decrypt_text(stored)?));
            let values = values.collect::<anyhow::Result<Vec<_>>>()?;
            sqlx::query(AssertSqlSafe(update.as_str()))
                .bind(&ids)
                .bind(values)
                .execute(&mut *transaction)
                .await?;
            transaction.commit().await?;
            (last_id, row_count) = (batch_last_id, row_count + ids.len());
        }
        println!("Re-encrypted {row_count} rows of {table}.");
    }
    Ok(())
}
