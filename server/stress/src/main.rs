//! Drives the API with random borrowers and faults, and checks that no money is lost.

mod actor;
mod checks;
mod client;
mod crash;
mod gateway;
mod journal;
mod replica;
mod simulate;
mod world;

use anyhow::Context;
use clap::{Parser, Subcommand};
use gaan_dev::{DevState, database::prepare_database, fakes::Fakes};
use reqwest::Url;
use sqlx::{Postgres, migrate::MigrateDatabase};
use tracing_subscriber::EnvFilter;
use uuid::Uuid;

const POOL_SIZE: u32 = 32;

#[derive(Parser)]
struct Arguments {
    /// The run creates a database of its own on this server, and drops it unless a check fails.
    #[arg(
        long,
        env,
        global = true,
        default_value = "postgres://127.0.0.1/gaan_dev"
    )]
    database_url: Url,
    /// Seeds the choices of the borrowers and the gateway.
    #[arg(long, global = true, default_value_t = 1)]
    seed: u64,
    #[command(subcommand)]
    command: Command,
}

#[derive(Subcommand)]
enum Command {
    /// Runs 24 months on the fake clock, and checks the books after each day.
    Simulate(simulate::Options),
    /// Kills production replicas and cuts their database connections under load.
    Crash(crash::Options),
}

#[tokio::main]
async fn main() -> anyhow::Result<()> {
    let Arguments {
        mut database_url,
        seed,
        command,
    } = Arguments::parse();
    let log_filter = EnvFilter::try_from_default_env().unwrap_or_else(|_| "error".into());
    tracing_subscriber::fmt().with_env_filter(log_filter).init();

    let database_name = format!("gaan_stress_{}", Uuid::new_v4().simple());
    database_url.set_path(&database_name);
    let pool = prepare_database(database_url.as_str(), POOL_SIZE).await?;
    let state = DevState::new(pool.clone(), Fakes::load(pool).await?)?;
    let result = match command {
        Command::Simulate(options) => simulate::run_simulation(state, seed, &options).await,
        Command::Crash(options) => {
            crash::run_crashes(state, seed, &options, database_url.clone()).await
        }
    };
    result.with_context(|| format!("seed {seed} failed; database {database_name} was kept"))?;
    Postgres::force_drop_database(database_url.as_str()).await?;
    println!("Every check passed with seed {seed}.");
    Ok(())
}
