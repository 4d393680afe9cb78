use axum::extract::State;
use chrono::{DateTime, TimeDelta, Utc};
use gaan_server::{
    http::{ApiResult, Json, errors::FIELD_INVALID},
    jobs::run_due_jobs,
};
use serde::{Deserialize, Serialize};

use crate::{DevState, settlement::settle_pending_transactions};

/// The clock keeps running, so a time that the caller has just set or read is slightly past.
const BACKWARD_TOLERANCE: TimeDelta = TimeDelta::minutes(1);

#[derive(Serialize, Deserialize)]
pub struct ClockTime {
    now: DateTime<Utc>,
}

pub(super) async fn get_clock(State(state): State<DevState>) -> Json<ClockTime> {
    Json(ClockTime {
        now: state.app.now(),
    })
}

/// Finishes the work in progress, moves the clock forward, and runs the jobs due by then.
pub(super) async fn set_clock(
    State(state): State<DevState>,
    Json(ClockTime { now }): Json<ClockTime>,
) -> ApiResult<Json<ClockTime>> {
    let current = state.app.now();
    if now < current - BACKWARD_TOLERANCE {
        return Err(FIELD_INVALID.for_field(
            "now",
            format!("now {now} is before the current time {current}"),
        ));
    }
    run_due_jobs(&state.app).await?;
    settle_pending_transactions(&state, false).await?;
    state.fakes.clock.set_time(now.max(state.app.now())).await?;
    run_due_jobs(&state.app).await?;
    Ok(get_clock(State(state)).await)
}
