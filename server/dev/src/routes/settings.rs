use std::sync::atomic::Ordering;

use axum::extract::State;
use gaan_server::http::Json;
use serde::{Deserialize, Serialize};

use crate::{DevState, fakes::GatewayBehavior};

/// An update leaves absent fields unchanged.
#[derive(Serialize, Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct DevSettings {
    auto_settle: Option<bool>,
    auto_disburse: Option<bool>,
    gateway_behavior: Option<GatewayBehavior>,
}

pub(super) async fn get_settings(State(state): State<DevState>) -> Json<DevSettings> {
    Json(DevSettings {
        auto_settle: Some(state.auto_settle.load(Ordering::SeqCst)),
        auto_disburse: Some(state.auto_disburse.load(Ordering::SeqCst)),
        gateway_behavior: Some(state.fakes.gateway.get_behavior()),
    })
}

pub(super) async fn update_settings(
    State(state): State<DevState>,
    Json(update): Json<DevSettings>,
) -> Json<DevSettings> {
    if let Some(auto_settle) = update.auto_settle {
        state.auto_settle.store(auto_settle, Ordering::SeqCst);
    }
    if let Some(auto_disburse) = update.auto_disburse {
        state.auto_disburse.store(auto_disburse, Ordering::SeqCst);
    }
    if let Some(behavior) = update.gateway_behavior {
        state.fakes.gateway.set_behavior(behavior);
    }
    get_settings(State(state)).await
}
