use std::{net::SocketAddr, time::Duration};

use anyhow::{Context, ensure};
use sqlx::PgPool;
use tokio::{
    net::TcpListener,
    signal::unix::{SignalKind, signal},
};
use tokio_util::sync::CancellationToken;
use tracing_subscriber::EnvFilter;

use super::DatabaseSettings;
use crate::{
    AppState,
    background::start_background_tasks,
    database::MIGRATOR,
    domain::phone::load_phone_metadata,
    http::{build_router, serve_router},
    providers::ProviderSettings,
    secrets::{SecretSettings, Secrets},
    settings::Settings,
};

/// A job that outlasts this is rolled back and runs on another replica.
const JOB_SHUTDOWN_TIMEOUT: Duration = Duration::from_secs(20);

#[derive(clap::Args)]
pub struct ServeArguments {
    #[arg(long, env, default_value = "127.0.0.1:8080")]
    listen_address: SocketAddr,
    #[command(flatten)]
    database: DatabaseSettings,
    #[command(flatten)]
    secrets: SecretSettings,
    #[command(flatten)]
    providers: ProviderSettings,
    #[command(flatten)]
    settings: Settings,
}

pub async fn run_server(arguments: ServeArguments) -> anyhow::Result<()> {
    let log_filter = EnvFilter::try_from_default_env().unwrap_or_else(|_| "info".into());
    tracing_subscriber::fmt()
        .json()
        .flatten_event(true)
        .with_span_list(false)
        .with_env_filter(log_filter)
        .init();

    let secrets = Secrets::new(&arguments.secrets)?;
    let providers = arguments.providers.build_providers()?;
    let pool = arguments.database.connect().await?;
    check_migrations(&pool).await?;
    load_phone_metadata();
    let state = AppState::new(pool, providers, arguments.settings, secrets);

    let shutdown = cancel_on_signal()?;
    let listener = TcpListener::bind(arguments.listen_address)
        .await
        .with_context(|| {
            format!(
                "cannot listen on LISTEN_ADDRESS {}",
                arguments.listen_address
            )
        })?;
    let tasks = start_background_tasks(&state, &shutdown).await?;
    tracing::info!(address = %listener.local_addr()?, "listening");
    serve_router(listener, build_router(&state), shutdown).await?;

    let is_drained = tokio::time::timeout(JOB_SHUTDOWN_TIMEOUT, tasks.wait())
        .await
        .is_ok();
    tracing::info!(is_drained, "stopped");
    Ok(())
}

/// A newer schema is accepted, so that old replicas keep running during a deployment.
async fn check_migrations(pool: &PgPool) -> anyhow::Result<()> {
    const ADVICE: &str = "the database has pending migrations; run `gaan-server migrate`";
    let query = sqlx::query_scalar("SELECT version FROM _sqlx_migrations WHERE success");
    let applied_versions: Vec<i64> = query.fetch_all(pool).await.context(ADVICE)?;
    ensure!(
        MIGRATOR
            .iter()
            .all(|migration| applied_versions.contains(&migration.version)),
        ADVICE
    );
    Ok(())
}

fn cancel_on_signal() -> std::io::Result<CancellationToken> {
    let shutdown = CancellationToken::new();
    for kind in [SignalKind::terminate(), SignalKind::interrupt()] {
        let (mut signals, shutdown) = (signal(kind)?, shutdown.clone());
        tokio::spawn(async move {
            signals.recv().await;
            shutdown.cancel();
        });
    }
    Ok(shutdown)
}
