//! 24 months of borrowers, gateway faults and downtime on the fake clock.

use std::{net::SocketAddr, time::Instant};

use anyhow::{Context, bail};
use chrono::{NaiveDate, TimeDelta};
use futures_util::{StreamExt, TryStreamExt, future::try_join_all, stream};
use gaan_dev::{DevState, fakes::GatewayBehavior};
use gaan_server::{
    domain::calendar::{add_days, add_months, count_days, to_instant},
    jobs::{run_due_jobs, schedule_recurring_jobs},
};
use rand::{RngExt, SeedableRng, rngs::StdRng, seq::SliceRandom};
use tokio::net::TcpListener;

use crate::{
    actor::Actor,
    checks::{check_balances, check_final_state, check_standing, count_unfinished_work},
    gateway::{GatewayDriver, Timing},
    world::World,
};

const START_DATE: NaiveDate = NaiveDate::from_ymd_opt(2027, 1, 10).unwrap();
const MONTH_COUNT: u32 = 24;
const OPERATIONS_PER_BORROWER: u64 = 600;
/// Each action is about this many operations, with its callbacks.
const OPERATIONS_PER_ACTION: u64 = 2;
const CONCURRENT_BORROWER_COUNT: usize = 8;
const JOB_WORKER_COUNT: usize = 3;
/// One round of activity starts at a random minute of each of these 12-hour periods.
const ROUND_START_HOURS: [u32; 2] = [0, 12];
const MEAN_DAYS_BETWEEN_DOWNTIMES: u32 = 60;
const DOWNTIME_DAY_COUNT: u32 = 3;
/// Each borrower's tier and streak are recounted once in this many days.
const RECOUNT_INTERVAL_DAYS: usize = 7;
const MAX_DRAIN_DAY_COUNT: i64 = 90;
const TIMING: Timing = Timing {
    outcome_delay: TimeDelta::hours(6),
    late_delay: TimeDelta::days(4),
    outlasts_expiry: true,
};

#[derive(clap::Args)]
pub struct Options {
    /// Requests that can change state, from borrowers, cashiers and the gateway.
    #[arg(long, default_value_t = 3_000)]
    operations: u64,
}

struct Simulation {
    world: World,
    actors: Vec<Actor>,
    gateway: GatewayDriver,
    rng: StdRng,
}

pub async fn run_simulation(dev: DevState, seed: u64, options: &Options) -> anyhow::Result<()> {
    dev.fakes
        .clock
        .set_time(to_instant(add_days(START_DATE, -1), 0))
        .await?;
    schedule_recurring_jobs(&dev.app).await?;
    let listener = TcpListener::bind("127.0.0.1:0").await?;
    let address = listener.local_addr()?;
    let service = dev
        .api_router
        .clone()
        .into_make_service_with_connect_info::<SocketAddr>();
    tokio::spawn(axum::serve(listener, service).into_future());

    let mut rng = StdRng::seed_from_u64(seed);
    let world = World::create(dev, vec![address], 0).await?;
    let actors = world
        .create_actors(
            options.operations.div_ceil(OPERATIONS_PER_BORROWER),
            &mut rng,
        )
        .await?;
    let gateway = GatewayDriver::new(rng.random(), TIMING);
    let mut simulation = Simulation {
        world,
        actors,
        gateway,
        rng,
    };
    let result = simulation.run_all_days(options.operations).await;
    simulation.world.journal.print_counts();
    result?;
    for actor in &simulation.actors {
        check_standing(&simulation.world, actor).await?;
    }
    check_final_state(&simulation.world, &mut simulation.gateway.tally).await
}

impl Simulation {
    async fn run_all_days(&mut self, operation_count: u64) -> anyhow::Result<()> {
        let started_at = Instant::now();
        let end_date = add_months(START_DATE, MONTH_COUNT);
        let day_count = count_days(START_DATE, end_date).unsigned_abs();
        let mut downtime_days_left = 0;
        for (day_number, date) in (1..=day_count).zip(START_DATE.iter_days()) {
            if downtime_days_left == 0 && self.rng.random_ratio(1, MEAN_DAYS_BETWEEN_DOWNTIMES) {
                downtime_days_left = DOWNTIME_DAY_COUNT;
                self.world.journal.record_event("three_day_downtime");
            }
            if downtime_days_left > 0 {
                downtime_days_left -= 1;
                self.world
                    .dev
                    .fakes
                    .clock
                    .set_time(to_instant(date, 23))
                    .await?;
                self.gateway.settle_due_transactions(&self.world);
            } else {
                self.run_day(date, operation_count * day_number / day_count)
                    .await
                    .with_context(|| format!("on {date}"))?;
            }
            self.check_day(day_number)
                .await
                .with_context(|| format!("after {date}"))?;
            if day_number % 30 == 0 {
                let completed_count = self.world.journal.count_operations();
                println!(
                    "{date}: {completed_count} operations in {} s",
                    started_at.elapsed().as_secs()
                );
            }
        }
        self.drain_gateway(end_date).await
    }

    async fn run_day(
        &mut self,
        date: NaiveDate,
        target_operation_count: u64,
    ) -> anyhow::Result<()> {
        let operation_budget =
            target_operation_count.saturating_sub(self.world.journal.count_operations());
        let action_count =
            operation_budget.div_ceil(OPERATIONS_PER_ACTION * ROUND_START_HOURS.len() as u64);
        for start_hour in ROUND_START_HOURS {
            // The fake clock keeps running, so a round starts well before the next can.
            let time =
                to_instant(date, start_hour) + TimeDelta::minutes(self.rng.random_range(0..715));
            self.world.dev.fakes.clock.set_time(time).await?;
            let behavior = self.pick_gateway_behavior();
            self.run_round(behavior, usize::try_from(action_count)?)
                .await?;
        }
        Ok(())
    }

    fn pick_gateway_behavior(&mut self) -> GatewayBehavior {
        let (behavior, event_name) = match self.rng.random_range(0..100) {
            0..5 => (GatewayBehavior::LoseResponse, "round_with_lost_responses"),
            5..10 => (GatewayBehavior::Unreachable, "round_with_gateway_timeouts"),
            10..13 => (GatewayBehavior::Refuse, "round_with_gateway_refusals"),
            _ => (GatewayBehavior::Accept, "round_with_healthy_gateway"),
        };
        self.world.journal.record_event(event_name);
        behavior
    }

    /// Jobs, callbacks and borrowers run at the same time, so they race as they do in production.
    async fn run_round(
        &mut self,
        behavior: GatewayBehavior,
        action_count: usize,
    ) -> anyhow::Result<()> {
        let Self {
            world,
            actors,
            gateway,
            rng,
        } = self;
        let world = &*world;
        world.dev.fakes.gateway.set_behavior(behavior);
        gateway.settle_due_transactions(world);
        let mut active_actors: Vec<_> = actors.iter_mut().collect();
        active_actors.shuffle(rng);
        let actions = stream::iter(active_actors.into_iter().take(action_count))
            .map(|actor| actor.run_action(world))
            .buffer_unordered(CONCURRENT_BORROWER_COUNT)
            .try_collect::<()>();
        tokio::try_join!(actions, gateway.send_due_callbacks(world), run_jobs(world))?;
        run_due_jobs(&world.dev.app).await?;
        gateway.plan_new_transactions(world);
        Ok(())
    }

    async fn check_day(&mut self, day_number: u64) -> anyhow::Result<()> {
        let (world, pool) = (&self.world, &self.world.dev.app.pool);
        let first_index = usize::try_from(day_number)? % RECOUNT_INTERVAL_DAYS;
        let recounted_actors = self
            .actors
            .iter()
            .skip(first_index)
            .step_by(RECOUNT_INTERVAL_DAYS);
        tokio::try_join!(
            check_balances(pool),
            self.gateway.tally.compare_with_ledger(pool),
            try_join_all(recounted_actors.map(|actor| check_standing(world, actor))),
        )?;
        Ok(())
    }

    /// With a healthy gateway and no new requests, everything in progress must end.
    async fn drain_gateway(&mut self, start_date: NaiveDate) -> anyhow::Result<()> {
        for day_index in 0..MAX_DRAIN_DAY_COUNT {
            self.world
                .dev
                .fakes
                .clock
                .set_time(to_instant(add_days(start_date, day_index), 12))
                .await?;
            self.run_round(GatewayBehavior::Accept, 0).await?;
            if self.gateway.is_idle()
                && count_unfinished_work(&self.world.dev.app).await?.is_empty()
            {
                return Ok(());
            }
        }
        let unfinished_work = count_unfinished_work(&self.world.dev.app).await?;
        bail!("callbacks or work remain after {MAX_DRAIN_DAY_COUNT} days: {unfinished_work:?}")
    }
}

async fn run_jobs(world: &World) -> anyhow::Result<()> {
    try_join_all((0..JOB_WORKER_COUNT).map(|_| run_due_jobs(&world.dev.app))).await?;
    Ok(())
}
