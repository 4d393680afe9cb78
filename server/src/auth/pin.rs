//! The 6-digit PIN: Argon2id with a pepper, and a lockout that doubles each time.

use argon2::{Algorithm, Argon2, Params, PasswordHash, PasswordHasher, PasswordVerifier, Version};
use chrono::{DateTime, TimeDelta, Utc};
use serde::{Deserialize, Serialize, Serializer};
use sqlx::PgExecutor;
use tokio::sync::Semaphore;
use utoipa::ToSchema;
use uuid::Uuid;

use super::errors::{PIN_INCORRECT, PIN_LOCKED, PIN_MALFORMED, PIN_NOT_SET};
use crate::{
    AppState,
    http::{ApiError, ApiResult},
};

const PIN_LENGTH: usize = 6;
const FAILURES_PER_LOCK: i32 = 5;
const FIRST_LOCK_DURATION: TimeDelta = TimeDelta::minutes(15);
const MAX_LOCK_DOUBLINGS: i32 = 10;

/// Bounds memory: each hash takes 19 MiB.
static HASH_PERMITS: Semaphore = Semaphore::const_new(2);

/// Six digits.
#[derive(Clone, Deserialize, ToSchema)]
#[schema(example = "274916")]
pub struct Pin(pub String);

/// Writes no digits, which keeps the PIN out of a request's idempotency hash.
impl Serialize for Pin {
    fn serialize<S: Serializer>(&self, serializer: S) -> Result<S::Ok, S::Error> {
        serializer.serialize_unit()
    }
}

impl Pin {
    fn check_format(&self, field: &str) -> ApiResult<()> {
        if self.0.len() == PIN_LENGTH && self.0.bytes().all(|byte| byte.is_ascii_digit()) {
            return Ok(());
        }
        Err(PIN_MALFORMED.for_field(field, format!("{field} is not {PIN_LENGTH} digits")))
    }
}

/// Checks the format of the request field named `field`, and returns the hash to store.
pub async fn hash_new_pin(state: &AppState, field: &str, pin: &Pin) -> ApiResult<String> {
    pin.check_format(field)?;
    let digits = pin.0.clone();
    run_argon2(state, move |argon2| {
        Ok(argon2.hash_password(digits.as_bytes())?.to_string())
    })
    .await
}

/// Also lifts any lockout.
pub async fn store_pin_hash(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    pin_hash: &str,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE users SET pin_hash = $2, pin_failure_count = 0, pin_locked_until = NULL WHERE id = $1",
        user_id,
        pin_hash,
    )
    .execute(executor)
    .await?;
    Ok(())
}

/// Call it before the money transaction, so that a failure is counted and not rolled back.
pub async fn verify_pin(state: &AppState, user_id: Uuid, pin: &Pin) -> ApiResult<()> {
    pin.check_format("pin")?;
    let user = sqlx::query!(
        "SELECT pin_hash, pin_locked_until FROM users WHERE id = $1",
        user_id
    )
    .fetch_one(&state.pool)
    .await?;
    check_lock(user.pin_locked_until, state.now())?;
    let pin_hash = user
        .pin_hash
        .ok_or_else(|| PIN_NOT_SET.with_detail("user has no PIN"))?;

    let digits = pin.0.clone();
    let is_correct = run_argon2(state, move |argon2| {
        Ok(argon2
            .verify_password(digits.as_bytes(), &PasswordHash::new(&pin_hash)?)
            .is_ok())
    })
    .await?;
    record_attempt(state, user_id, is_correct).await
}

/// Checks the lock again under the row lock, so parallel guesses cannot exceed the limit.
async fn record_attempt(state: &AppState, user_id: Uuid, is_correct: bool) -> ApiResult<()> {
    let mut transaction = state.pool.begin().await?;
    let user = sqlx::query!(
        "SELECT pin_failure_count, pin_locked_until FROM users WHERE id = $1 FOR NO KEY UPDATE",
        user_id
    )
    .fetch_one(&mut *transaction)
    .await?;
    let now = state.now();
    check_lock(user.pin_locked_until, now)?;
    if is_correct && user.pin_failure_count == 0 {
        return Ok(transaction.rollback().await?);
    }

    let failure_count = if is_correct {
        0
    } else {
        user.pin_failure_count + 1
    };
    let locked_until = calculate_lock_duration(failure_count).map(|duration| now + duration);
    sqlx::query!(
        "UPDATE users SET pin_failure_count = $2, pin_locked_until = $3 WHERE id = $1",
        user_id,
        failure_count,
        locked_until,
    )
    .execute(&mut *transaction)
    .await?;
    transaction.commit().await?;

    check_lock(locked_until, now)?;
    if is_correct {
        return Ok(());
    }
    let remaining_count = FAILURES_PER_LOCK - failure_count % FAILURES_PER_LOCK;
    Err(PIN_INCORRECT.for_field(
        "pin",
        format!("pin does not match; {remaining_count} attempts remain"),
    ))
}

fn calculate_lock_duration(failure_count: i32) -> Option<TimeDelta> {
    let lock_count = failure_count / FAILURES_PER_LOCK;
    let starts_lock = lock_count > 0 && failure_count % FAILURES_PER_LOCK == 0;
    starts_lock.then(|| FIRST_LOCK_DURATION * (1 << (lock_count - 1).min(MAX_LOCK_DOUBLINGS)))
}

fn check_lock(locked_until: Option<DateTime<Utc>>, now: DateTime<Utc>) -> ApiResult<()> {
    match locked_until {
        Some(until) if until > now => Err(PIN_LOCKED
            .with_detail(format!("pin is locked until {until}"))
            .with_retry_at(until)),
        _ => Ok(()),
    }
}

async fn run_argon2<T: Send + 'static>(
    state: &AppState,
    operation: impl FnOnce(Argon2<'_>) -> anyhow::Result<T> + Send + 'static,
) -> ApiResult<T> {
    let permit = HASH_PERMITS.acquire().await.map_err(ApiError::internal)?;
    let state = state.clone();
    let task = tokio::task::spawn_blocking(move || {
        let _permit = permit;
        let pepper = &state.secrets.pin_pepper;
        operation(Argon2::new_with_secret(
            pepper,
            Algorithm::Argon2id,
            Version::V0x13,
            Params::DEFAULT,
        )?)
    });
    Ok(task.await.map_err(ApiError::internal)??)
}
