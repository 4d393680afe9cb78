use std::sync::atomic::{AtomicI64, Ordering};

use chrono::{DateTime, TimeDelta, Utc};
use gaan_server::providers::Clock;
use sqlx::PgPool;

/// The system clock plus an offset that survives a restart.
pub struct FakeClock {
    pool: PgPool,
    offset_microseconds: AtomicI64,
}

impl FakeClock {
    pub async fn load(pool: PgPool) -> sqlx::Result<Self> {
        let offset: i64 = sqlx::query_scalar("SELECT offset_microseconds FROM dev.clock")
            .fetch_one(&pool)
            .await?;
        Ok(Self {
            pool,
            offset_microseconds: offset.into(),
        })
    }

    /// Sessions keep the lifetime that they had left.
    pub async fn set_time(&self, now: DateTime<Utc>) -> sqlx::Result<()> {
        let offset = now.timestamp_micros() - Utc::now().timestamp_micros();
        let shift = offset - self.offset_microseconds.load(Ordering::SeqCst);
        sqlx::query(
            "WITH stored AS (UPDATE dev.clock SET offset_microseconds = $1)
             UPDATE sessions SET expires_at = expires_at + $2 * interval '1 microsecond'",
        )
        .bind(offset)
        .bind(shift)
        .execute(&self.pool)
        .await?;
        self.offset_microseconds.store(offset, Ordering::SeqCst);
        Ok(())
    }
}

impl Clock for FakeClock {
    fn now(&self) -> DateTime<Utc> {
        Utc::now() + TimeDelta::microseconds(self.offset_microseconds.load(Ordering::SeqCst))
    }
}
