//! The development entry point.

use std::net::SocketAddr;

use anyhow::Context;
use clap::Parser;
use gaan_dev::{
    DevState, cashier::run_fake_cashier, database::prepare_database, fakes::Fakes,
    routes::build_dev_router, seed::seed_database, settlement::run_automatic_settlement,
};
use gaan_server::{
    background::start_background_tasks, domain::phone::load_phone_metadata, http::serve_router,
};
use tokio::net::TcpListener;
use tokio_util::sync::CancellationToken;
use tracing_subscriber::EnvFilter;

#[global_allocator]
static ALLOCATOR: mimalloc::MiMalloc = mimalloc::MiMalloc;

#[derive(Parser)]
struct Arguments {
    #[arg(long, env, default_value = "postgres://127.0.0.1/gaan_dev")]
    database_url: String,
    #[arg(long, env, default_value = "127.0.0.1:8080")]
    listen_address: SocketAddr,
    #[arg(long, env, default_value_t = 20)]
    database_pool_size: u32,
}

#[tokio::main]
async fn main() -> anyhow::Result<()> {
    let arguments = Arguments::parse();
    let log_filter =
        EnvFilter::try_from_default_env().unwrap_or_else(|_| "warn,gaan_dev=info".into());
    tracing_subscriber::fmt().with_env_filter(log_filter).init();
    load_phone_metadata();

    let pool = prepare_database(&arguments.database_url, arguments.database_pool_size).await?;
    let state = DevState::new(pool.clone(), Fakes::load(pool).await?)?;
    seed_database(&state).await.context("seeding failed")?;
    start_background_tasks(&state.app, &CancellationToken::new()).await?;
    tokio::spawn(run_automatic_settlement(state.clone()));
    tokio::spawn(run_fake_cashier(state.clone()));

    let listener = TcpListener::bind(arguments.listen_address)
        .await
        .with_context(|| {
            format!(
                "cannot listen on LISTEN_ADDRESS {}",
                arguments.listen_address
            )
        })?;
    tracing::info!("listening on http://{}", listener.local_addr()?);
    Ok(serve_router(listener, build_dev_router(&state), CancellationToken::new()).await?)
}
