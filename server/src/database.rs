//! The connection pool and migrations.

use std::time::Duration;

use sqlx::{
    PgPool,
    migrate::Migrator,
    postgres::{PgConnectOptions, PgPoolOptions},
};

pub static MIGRATOR: Migrator = sqlx::migrate!();

/// Shorter than the app's 15 s timeout, so an overloaded server still answers.
const ACQUIRE_TIMEOUT: Duration = Duration::from_secs(10);

pub async fn connect_pool(options: PgConnectOptions, max_connections: u32) -> sqlx::Result<PgPool> {
    PgPoolOptions::new()
        .max_connections(max_connections)
        .acquire_timeout(ACQUIRE_TIMEOUT)
        // The test costs a round trip on every checkout. A dead connection fails one request instead.
        .test_before_acquire(false)
        .connect_with(options)
        .await
}
