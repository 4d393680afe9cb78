//! The commands of the production binary.

mod serve;

use anyhow::{Context, ensure};
use clap::{Args, Subcommand};
use sqlx::PgPool;

use crate::{
    database::{MIGRATOR, connect_pool},
    http::build_openapi_document,
    ledger::reconcile_ledger,
};

#[derive(Subcommand)]
pub enum Command {
    /// Runs the API and the job workers.
    Serve(Box<serve::ServeArguments>),
    /// Applies pending database migrations.
    Migrate(DatabaseSettings),
    /// Checks every wallet, loan and used credit against the ledger.
    Reconcile(DatabaseSettings),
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
        match self {
            Self::Serve(arguments) => serve::run_server(*arguments).await?,
            Self::Migrate(database) => MIGRATOR.run(&database.connect().await?).await?,
            Self::Reconcile(database) => print_differences(&database.connect().await?).await?,
            Self::Openapi => println!("{}", build_openapi_document().to_pretty_json()?),
        }
        Ok(())
    }
}

async fn print_differences(pool: &PgPool) -> anyhow::Result<()> {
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
