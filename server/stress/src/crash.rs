//! Two production replicas under load, which are killed and lose their database connections.

use std::{
    path::PathBuf,
    time::{Duration, Instant},
};

use anyhow::ensure;
use chrono::TimeDelta;
use futures_util::future::try_join_all;
use gaan_dev::{
    DevState,
    provider_mock::{build_serve_environment, start_provider_mock},
};
use rand::{RngExt, SeedableRng, rngs::StdRng};
use reqwest::Url;
use tokio::time::sleep;
use tokio_util::sync::CancellationToken;

use crate::{
    actor::Actor,
    checks::{check_balances, check_final_state, count_unfinished_work},
    gateway::{GatewayDriver, Timing},
    replica::{Replica, ReplicaSettings},
    world::World,
};

const BORROWER_COUNT: u64 = 12;
const MAX_RETRY_COUNT: u32 = 600;
/// Marks the replicas' connections, so that the checks keep theirs.
const APPLICATION_NAME: &str = "gaan_stress_replica";
const GATEWAY_POLL_INTERVAL: Duration = Duration::from_millis(50);
const DRAIN_TIMEOUT: Duration = Duration::from_secs(300);
const TIMING: Timing = Timing {
    outcome_delay: TimeDelta::milliseconds(300),
    late_delay: TimeDelta::seconds(2),
    outlasts_expiry: false,
};

#[derive(clap::Args)]
pub struct Options {
    /// How many times a replica is killed and the database connections are cut.
    #[arg(long, default_value_t = 50)]
    crashes: u32,
    /// The production binary. The default is the gaan-server beside this program.
    #[arg(long)]
    server_binary: Option<PathBuf>,
}

pub async fn run_crashes(
    dev: DevState,
    seed: u64,
    options: &Options,
    mut database_url: Url,
) -> anyhow::Result<()> {
    database_url
        .query_pairs_mut()
        .append_pair("application_name", APPLICATION_NAME);
    let mock_address = start_provider_mock(dev.fakes.clone()).await?;
    let default_binary_path = std::env::current_exe()?.with_file_name("gaan-server");
    let settings = ReplicaSettings {
        binary_path: options.server_binary.clone().unwrap_or(default_binary_path),
        environment: build_serve_environment(database_url.as_str(), mock_address),
    };
    let mut replicas = try_join_all([Replica::start(&settings), Replica::start(&settings)]).await?;

    let mut rng = StdRng::seed_from_u64(seed);
    let addresses = replicas.iter().map(|replica| replica.address).collect();
    let world = World::create(dev, addresses, MAX_RETRY_COUNT).await?;
    let mut actors = world.create_actors(BORROWER_COUNT, &mut rng).await?;
    let mut gateway = GatewayDriver::new(rng.random(), TIMING);

    let stop = CancellationToken::new();
    let crashes = async {
        for crash_number in 1..=options.crashes {
            inject_crash(&world, &settings, &mut replicas, &mut rng).await?;
            check_balances(&world.dev.app.pool).await?;
            println!(
                "crash {crash_number}: {} operations",
                world.journal.count_operations()
            );
        }
        stop.cancel();
        anyhow::Ok(())
    };
    let borrowers = try_join_all(
        actors
            .iter_mut()
            .map(|actor| run_borrower(&world, actor, &stop)),
    );
    let callbacks = async {
        while !stop.is_cancelled() {
            run_gateway_step(&world, &mut gateway).await?;
        }
        anyhow::Ok(())
    };
    tokio::try_join!(crashes, borrowers, callbacks)?;

    let drain_result = drain_work(&world, &mut gateway).await;
    world.journal.print_counts();
    drain_result?;
    for replica in &mut replicas {
        replica.kill().await?;
    }
    check_final_state(&world, &mut gateway.tally).await
}

/// Kills one replica, cuts every connection of the other, and starts a replacement.
async fn inject_crash(
    world: &World,
    settings: &ReplicaSettings,
    replicas: &mut [Replica],
    rng: &mut StdRng,
) -> anyhow::Result<()> {
    sleep(Duration::from_millis(rng.random_range(500..2_000))).await;
    let index = rng.random_range(0..replicas.len());
    replicas[index].kill().await?;
    world.journal.record_event("replica_killed");

    sleep(Duration::from_millis(rng.random_range(0..500))).await;
    let terminations: Vec<bool> = sqlx::query_scalar(
        "SELECT pg_terminate_backend(pid) FROM pg_stat_activity
         WHERE datname = current_database() AND application_name = $1",
    )
    .bind(APPLICATION_NAME)
    .fetch_all(&world.dev.app.pool)
    .await?;
    ensure!(
        terminations.contains(&true),
        "the surviving replica had no database connection"
    );
    for _ in terminations
        .into_iter()
        .filter(|&is_terminated| is_terminated)
    {
        world.journal.record_event("database_connection_cut");
    }

    replicas[index] = Replica::start(settings).await?;
    world.client.set_address(index, replicas[index].address);
    Ok(())
}

async fn run_borrower(
    world: &World,
    actor: &mut Actor,
    stop: &CancellationToken,
) -> anyhow::Result<()> {
    while !stop.is_cancelled() {
        actor.run_action(world).await?;
    }
    Ok(())
}

async fn run_gateway_step(world: &World, gateway: &mut GatewayDriver) -> anyhow::Result<()> {
    sleep(GATEWAY_POLL_INTERVAL).await;
    gateway.settle_due_transactions(world);
    gateway.send_due_callbacks(world).await?;
    gateway.plan_new_transactions(world);
    advance_store_retries(world).await
}

/// A store's failed payout is retried after 15 minutes, and the replicas run on the real clock.
async fn advance_store_retries(world: &World) -> anyhow::Result<()> {
    sqlx::query(
        "UPDATE jobs SET run_at = $1 WHERE run_at > $1 AND kind = 'send_disbursement'
             AND payload ->> 'disbursement_id' IN (
                 SELECT id::text FROM disbursements WHERE status = 'sending' AND attempt_number > 1 AND NOT is_submitted
             )",
    )
    .bind(world.dev.app.now())
    .execute(&world.dev.app.pool)
    .await?;
    Ok(())
}

/// Waits for the replicas' own workers to finish what the crashes interrupted.
async fn drain_work(world: &World, gateway: &mut GatewayDriver) -> anyhow::Result<()> {
    let started_at = Instant::now();
    loop {
        run_gateway_step(world, gateway).await?;
        let unfinished_work = count_unfinished_work(&world.dev.app).await?;
        if gateway.is_idle() && unfinished_work.is_empty() {
            println!(
                "all work ended {} s after the load",
                started_at.elapsed().as_secs()
            );
            return Ok(());
        }
        ensure!(
            started_at.elapsed() < DRAIN_TIMEOUT,
            "work remains after {DRAIN_TIMEOUT:?}: {unfinished_work:?}"
        );
    }
}
