//! The production entry point and the operator commands.

use anyhow::ensure;
use clap::{Args, Parser, Subcommand};
use gaan_server::{
    database::{MIGRATOR, connect_pool},
    http::build_openapi_document,
    ledger::reconcile_ledger,
};
use sqlx::PgPool;

#[derive(Parser)]
#[command(version, about)]
struct Arguments {
    #[command(subcommand)]
    command: Command,
}

#[derive(Subcommand)]
enum Command {
    /// Applies pending database migrations.
    Migrate(DatabaseSettings),
    /// Checks every wallet, loan and used credit against the ledger.
    Reconcile(DatabaseSettings),
    /// Prints the OpenAPI document.
    Openapi,
}

#[derive(Args)]
struct DatabaseSettings {
    #[arg(long, env, hide_env_values = true)]
    database_url: String,
}

impl DatabaseSettings {
    async fn connect(&self) -> sqlx::Result<PgPool> {
        connect_pool(self.database_url.parse()?, 2).await
    }
}

#[tokio::main]
async fn main() -> anyhow::Result<()> {
    match Arguments::parse().command {
        Command::Migrate(database) => MIGRATOR.run(&database.connect().await?).await?,
        Command::Reconcile(database) => {
            let differences = reconcile_ledger(&database.connect().await?).await?;
            for difference in &differences {
                println!("{difference}");
            }
            ensure!(
                differences.is_empty(),
                "{} balances differ from the ledger",
                differences.len()
            );
            println!("Every balance matches the ledger.");
        }
        Command::Openapi => println!("{}", build_openapi_document().to_pretty_json()?),
    }
    Ok(())
}
