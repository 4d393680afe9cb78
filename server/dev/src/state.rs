use std::sync::{Arc, atomic::AtomicBool};

use axum::Router;
use gaan_server::{AppState, http::build_router, secrets::Secrets};
use sqlx::PgPool;

use crate::{
    fakes::Fakes,
    settings::{create_secret_settings, create_settings},
};

#[derive(Clone)]
pub struct DevState {
    pub app: AppState,
    pub fakes: Fakes,
    /// The production routes, through which the fake gateway sends its callbacks.
    pub api_router: Router,
    /// Whether collections and store handovers complete by themselves.
    pub auto_settle: Arc<AtomicBool>,
    /// Whether disbursements and merchant payments complete by themselves.
    pub auto_disburse: Arc<AtomicBool>,
}

impl DevState {
    pub fn new(pool: PgPool, fakes: Fakes) -> anyhow::Result<Self> {
        let secrets = Secrets::new(&create_secret_settings())?;
        let app = AppState::new(pool, fakes.to_providers(), create_settings(), secrets);
        Ok(Self {
            api_router: build_router(&app),
            app,
            fakes,
            auto_settle: Arc::new(AtomicBool::new(true)),
            auto_disburse: Arc::new(AtomicBool::new(true)),
        })
    }
}
