//! What handlers and jobs share.

use std::{ops::Deref, sync::Arc};

use chrono::{DateTime, NaiveDate, SubsecRound, Utc};
use sqlx::PgPool;
use uuid::Uuid;

use crate::{
    account::{SessionAccount, start_account_loader},
    auth::{Session, start_session_loader},
    batch_loader::BatchLoader,
    domain::calendar::to_business_date,
    feature::describe_application,
    gateway::GatewayHandlers,
    health::Metrics,
    jobs::JobQueue,
    live::LiveHub,
    providers::Providers,
    secrets::Secrets,
    settings::Settings,
};

#[derive(Clone)]
pub struct AppState(Arc<SharedState>);

pub struct SharedState {
    pub pool: PgPool,
    pub providers: Providers,
    pub settings: Settings,
    pub secrets: Secrets,
    pub jobs: JobQueue,
    pub live: LiveHub,
    pub(crate) sessions: BatchLoader<Uuid, Session>,
    pub(crate) accounts: BatchLoader<Uuid, SessionAccount>,
    pub(crate) metrics: Metrics,
    pub(crate) gateway_handlers: GatewayHandlers,
}

impl AppState {
    pub fn new(pool: PgPool, providers: Providers, settings: Settings, secrets: Secrets) -> Self {
        let application = describe_application();
        Self(Arc::new(SharedState {
            sessions: start_session_loader(pool.clone()),
            accounts: start_account_loader(pool.clone(), providers.clock.clone()),
            pool,
            providers,
            settings,
            secrets,
            jobs: JobQueue::new(application.jobs),
            live: LiveHub::default(),
            metrics: Metrics::default(),
            gateway_handlers: application.gateway_handlers,
        }))
    }

    /// The injected clock's time, at PostgreSQL's microsecond precision.
    pub fn now(&self) -> DateTime<Utc> {
        self.providers.clock.now().trunc_subsecs(6)
    }

    pub fn today(&self) -> NaiveDate {
        to_business_date(self.now())
    }
}

impl Deref for AppState {
    type Target = SharedState;

    fn deref(&self) -> &SharedState {
        &self.0
    }
}
