//! Adds and removes agents and cashiers.

use anyhow::{Context, ensure};
use chrono::{DateTime, Utc};
use sqlx::PgPool;
use uuid::Uuid;

use super::DatabaseSettings;
use crate::{
    auth::{Role, revoke_sessions},
    domain::phone::MobileNumber,
    privacy::record_deletion_request,
};

const MAX_NAME_LENGTH: usize = 100;

#[derive(clap::Args)]
pub struct StaffArguments {
    /// The mobile number that signs in.
    #[arg(long, value_parser = MobileNumber::parse)]
    pub phone: MobileNumber,
    /// Borrowers see the first name.
    #[arg(long)]
    pub name: String,
    #[command(flatten)]
    pub database: DatabaseSettings,
}

/// With `store_name` the user is a cashier, and otherwise an agent.
pub async fn add_staff(
    arguments: &StaffArguments,
    store_name: Option<&str>,
    now: DateTime<Utc>,
) -> anyhow::Result<()> {
    let name = arguments
        .name
        .split_whitespace()
        .collect::<Vec<_>>()
        .join(" ");
    ensure!(
        (1..=MAX_NAME_LENGTH).contains(&name.chars().count()),
        "--name must have 1 to {MAX_NAME_LENGTH} characters"
    );
    let phone = arguments.phone.as_str();
    let mut transaction = arguments.database.connect().await?.begin().await?;

    let (role, store_id) = match store_name {
        Some(store_name) => {
            let store_id = sqlx::query_scalar!(
                "SELECT id FROM stores WHERE lower(name) = lower($1)",
                store_name.trim()
            )
            .fetch_optional(&mut *transaction)
            .await?
            .with_context(|| format!("no store is named {store_name:?}"))?;
            (Role::Cashier, Some(store_id))
        }
        None => (Role::Agent, None),
    };

    // Someone who signed in before being added became a borrower with no application.
    let unused_account_id = sqlx::query_scalar!(
        "UPDATE users SET phone = NULL WHERE phone = $1 AND role = 'borrower' AND kyc_status IS NULL RETURNING id",
        phone,
    )
    .fetch_optional(&mut *transaction)
    .await?;
    if let Some(user_id) = unused_account_id {
        revoke_sessions(&mut *transaction, user_id, None).await?;
        record_deletion_request(&mut transaction, user_id, now).await?;
    }

    let inserted = sqlx::query!(
        "INSERT INTO users (id, phone, role, full_name, store_id, created_at) VALUES ($1, $2, $3, $4, $5, $6)
         ON CONFLICT (phone) DO NOTHING",
        Uuid::now_v7(),
        phone,
        role as Role,
        name,
        store_id,
        now,
    )
    .execute(&mut *transaction)
    .await?;
    ensure!(
        inserted.rows_affected() == 1,
        "{phone} already belongs to an applicant, a borrower or a staff member"
    );
    transaction.commit().await?;
    println!("Added {name} ({phone}).");
    Ok(())
}

/// Keeps the row and its name, to which the audit log, chat and sales refer.
pub async fn remove_staff(pool: &PgPool, phone: &MobileNumber) -> anyhow::Result<()> {
    let phone = phone.as_str();
    let mut transaction = pool.begin().await?;
    let user_id = sqlx::query_scalar!(
        "UPDATE users SET phone = NULL WHERE phone = $1 AND role <> 'borrower' RETURNING id",
        phone
    )
    .fetch_optional(&mut *transaction)
    .await?
    .with_context(|| format!("no agent or cashier has the phone {phone}"))?;
    revoke_sessions(&mut *transaction, user_id, None).await?;
    transaction.commit().await?;
    println!("Removed {phone} and ended its sessions.");
    Ok(())
}

pub async fn print_staff(pool: &PgPool) -> anyhow::Result<()> {
    let rows = sqlx::query!(
        r#"SELECT phone AS "phone!", role, full_name AS "name!", coalesce(stores.name, '') AS "store_name!"
           FROM users LEFT JOIN stores ON stores.id = store_id
           WHERE role <> 'borrower' AND phone IS NOT NULL ORDER BY role, stores.name, full_name"#
    )
    .fetch_all(pool)
    .await?;
    for row in rows {
        println!(
            "{}\t{}\t{}\t{}",
            row.phone, row.role, row.name, row.store_name
        );
    }
    Ok(())
}
