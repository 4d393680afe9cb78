//! The commands of the production binary.

mod import;
mod ledger;
mod reencrypt;
mod serve;
mod staff;

use std::path::PathBuf;

use anyhow::Context;
use chrono::NaiveDate;
use clap::{Args, Subcommand};
use sqlx::PgPool;

use crate::{
    database::{MIGRATOR, connect_pool},
    domain::{calendar::to_business_date, phone::MobileNumber},
    http::build_openapi_document,
    providers::{Clock, SystemClock},
    secrets::{SecretSettings, Secrets},
};

#[derive(Subcommand)]
pub enum Command {
    /// Runs the API and the job workers.
    Serve(Box<serve::ServeArguments>),
    /// Applies pending database migrations.
    Migrate(DatabaseSettings),
    /// Checks every wallet, loan and used credit against the ledger.
    Reconcile(DatabaseSettings),
    /// Lists what stores owe back after returns and overpayments.
    ListStoreDebts {
        /// The first business date to list, as YYYY-MM-DD.
        #[arg(long)]
        since: NaiveDate,
        #[command(flatten)]
        database: DatabaseSettings,
    },
    /// Lets a phone number sign in to the Agent Console.
    AddAgent(staff::StaffArguments),
    /// Lets a phone number sign in to one store's checkout.
    AddCashier {
        #[command(flatten)]
        staff: staff::StaffArguments,
        /// The store's name.
        #[arg(long)]
        store: String,
    },
    /// Removes an agent or a cashier, and ends their sessions.
    RemoveStaff {
        #[arg(long, value_parser = MobileNumber::parse)]
        phone: MobileNumber,
        #[command(flatten)]
        database: DatabaseSettings,
    },
    /// Lists the agents and cashiers.
    ListStaff(DatabaseSettings),
    /// Adds or updates stores and deals from a CSV file, all or nothing.
    ImportStores {
        file: PathBuf,
        #[command(flatten)]
        database: DatabaseSettings,
        #[command(flatten)]
        secrets: SecretSettings,
    },
    /// Rewrites every encrypted value under the first of ENCRYPTION_KEYS.
    Reencrypt {
        #[command(flatten)]
        database: DatabaseSettings,
        #[command(flatten)]
        secrets: SecretSettings,
    },
    /// Prints the OpenAPI document.
    Openapi,
}

#[derive(Args)]
pub struct DatabaseSettings {
    #[arg(long, env, hide_env_values = true)]
    database_url: String,
    /// The job workers and the event relay use up to 10 connections.
    #[arg(long, env, default_value_t = 24, value_parser = clap::value_parser!(u32).range(12..))]
    database_pool_size: u32,
}

impl DatabaseSettings {
    async fn connect(&self) -> anyhow::Result<PgPool> {
        let options = self
            .database_url
            .parse()
            .context("DATABASE_URL is malformed")?;
        connect_pool(options, self.database_pool_size)
            .await
            .context("PostgreSQL is unreachable at DATABASE_URL")
    }
}

impl Command {
    pub async fn run(self) -> anyhow::Result<()> {
        let now = SystemClock.now();
        match self {
            Self::Serve(arguments) => serve::run_server(*arguments).await?,
            Self::Migrate(database) => MIGRATOR.run(&database.connect().await?).await?,
            Self::Reconcile(database) => {
                ledger::print_differences(&database.connect().await?).await?
            }
            Self::ListStoreDebts { since, database } => {
                ledger::print_store_debts(&database.connect().await?, since).await?
            }
            Self::AddAgent(staff) => staff::add_staff(&staff, None, now).await?,
            Self::AddCashier { staff, store } => {
                staff::add_staff(&staff, Some(&store), now).await?
            }
            Self::RemoveStaff { phone, database } => {
                staff::remove_staff(&database.connect().await?, &phone).await?
            }
            Self::ListStaff(database) => staff::print_staff(&database.connect().await?).await?,
            Self::ImportStores {
                file,
                database,
                secrets,
            } => {
                let (pool, secrets) = (database.connect().await?, Secrets::new(&secrets)?);
                import::import_stores(&pool, &secrets, &file, to_business_date(now)).await?;
            }
            Self::Reencrypt { database, secrets } => {
                reencrypt::reencrypt_values(&database.connect().await?, &Secrets::new(&secrets)?)
                    .await?;
            }
            Self::Openapi => println!("{}", build_openapi_document().to_pretty_json()?),
        }
        Ok(())
    }
}
