use axum::{extract::State, http::StatusCode};
use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::{
    pin::{PinChange, PinReset, apply_pin_change, apply_pin_reset, send_pin_reset_code},
    settings::{Profile, ProfileUpdate, load_profile, save_profile_update},
};
use crate::{
    AppState,
    auth::{CodeSent, Pin, verify_pin},
    http::{ApiResult, Borrower, Json},
};

/// Returns the borrower's personal data and settings.
#[utoipa::path(get, path = "/profile", tag = "profile", security(("borrower" = [])),
    responses((status = OK, body = Profile)))]
pub async fn get_profile(
    borrower: Borrower,
    State(state): State<AppState>,
) -> ApiResult<Json<Profile>> {
    let mut connection = state.pool.acquire().await?;
    Ok(Json(load_profile(&mut connection, borrower.user_id).await?))
}

/// Changes the email address, the language or the notification settings.
#[utoipa::path(patch, path = "/profile", tag = "profile", security(("borrower" = [])),
    request_body = ProfileUpdate, responses((status = OK, body = Profile)))]
pub async fn update_profile(
    borrower: Borrower,
    State(state): State<AppState>,
    Json(update): Json<ProfileUpdate>,
) -> ApiResult<Json<Profile>> {
    let mut connection = state.pool.acquire().await?;
    save_profile_update(&mut *connection, borrower.user_id, &update).await?;
    Ok(Json(load_profile(&mut connection, borrower.user_id).await?))
}

/// Replaces the PIN, given the current one.
#[utoipa::path(post, path = "/profile/pin", tag = "profile", security(("borrower" = [])),
    request_body = PinChange, responses((status = NO_CONTENT)))]
pub async fn change_pin(
    borrower: Borrower,
    State(state): State<AppState>,
    Json(change): Json<PinChange>,
) -> ApiResult<StatusCode> {
    apply_pin_change(&state, borrower.user_id, &change).await?;
    Ok(StatusCode::NO_CONTENT)
}

#[derive(Deserialize, ToSchema)]
pub struct PinCheck {
    pin: Pin,
}

/// Checks the PIN, before the app stores it for biometric confirmation. Failures count toward the lockout.
#[utoipa::path(post, path = "/profile/pin/check", tag = "profile", security(("borrower" = [])),
    request_body = PinCheck, responses((status = NO_CONTENT)))]
pub async fn check_pin(
    borrower: Borrower,
    State(state): State<AppState>,
    Json(request): Json<PinCheck>,
) -> ApiResult<StatusCode> {
    verify_pin(&state, borrower.user_id, &request.pin).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Sends a PIN reset code by SMS to the borrower's number.
#[utoipa::path(post, path = "/profile/pin/reset-code", tag = "profile", security(("borrower" = [])),
    responses((status = OK, body = CodeSent)))]
pub async fn request_pin_reset_code(
    borrower: Borrower,
    State(state): State<AppState>,
) -> ApiResult<Json<CodeSent>> {
    Ok(Json(send_pin_reset_code(&state, borrower.user_id).await?))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PinResetResult {
    /// Borrowing and withdrawals wait until then.
    security_hold_until: DateTime<Utc>,
}

/// Replaces a forgotten PIN, signs out other devices, and starts the 24-hour hold.
#[utoipa::path(post, path = "/profile/pin/reset", tag = "profile", security(("borrower" = [])),
    request_body = PinReset, responses((status = OK, body = PinResetResult)))]
pub async fn reset_pin(
    borrower: Borrower,
    State(state): State<AppState>,
    Json(reset): Json<PinReset>,
) -> ApiResult<Json<PinResetResult>> {
    let security_hold_until = apply_pin_reset(&state, &borrower, &reset).await?;
    Ok(Json(PinResetResult {
        security_hold_until,
    }))
}
