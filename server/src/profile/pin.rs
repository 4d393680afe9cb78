//! Changing a known PIN, and resetting a forgotten one.

use chrono::{DateTime, TimeDelta, Utc};
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::errors::{ID_GUESS_LIMITED, ID_NUMBER_INCORRECT};
use crate::{
    AppState,
    auth::{
        CodePurpose, CodeSent, Pin, hash_new_pin, revoke_sessions, send_code, store_pin_hash,
        verify_code, verify_pin,
    },
    domain::policy::SECURITY_HOLD,
    http::{ApiResult, Borrower},
    kyc::matches_id_on_file,
    notification::{Notification, NotificationKind, publish_notification, store_notification},
    rate_limit::RateLimit,
};

const ID_GUESS_LIMIT: RateLimit = RateLimit {
    action: "guess_id_number",
    max_attempts: 5,
    window: TimeDelta::days(1),
    error: ID_GUESS_LIMITED,
};

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PinChange {
    pin: Pin,
    new_pin: Pin,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PinReset {
    /// From `POST /profile/pin/reset-code`.
    code: String,
    /// The ID number of the application, in any spelling.
    id_number: String,
    new_pin: Pin,
}

pub(super) async fn apply_pin_change(
    state: &AppState,
    user_id: Uuid,
    change: &PinChange,
) -> ApiResult<()> {
    verify_pin(state, user_id, &change.pin).await?;
    let pin_hash = hash_new_pin(state, "newPin", &change.new_pin).await?;
    Ok(store_pin_hash(&state.pool, user_id, &pin_hash).await?)
}

pub(super) async fn send_pin_reset_code(state: &AppState, user_id: Uuid) -> ApiResult<CodeSent> {
    send_code(
        state,
        &load_phone(state, user_id).await?,
        CodePurpose::PinReset,
    )
    .await
}

/// Returns the end of the security hold.
pub(super) async fn apply_pin_reset(
    state: &AppState,
    borrower: &Borrower,
    reset: &PinReset,
) -> ApiResult<DateTime<Utc>> {
    let user_id = borrower.user_id;
    // The code is checked last, so that a mistake in another field does not use it up.
    verify_id_number(state, user_id, &reset.id_number).await?;
    let pin_hash = hash_new_pin(state, "newPin", &reset.new_pin).await?;
    let phone = load_phone(state, user_id).await?;
    verify_code(state, &phone, CodePurpose::PinReset, &reset.code).await?;

    let hold_until = state.now() + SECURITY_HOLD;
    let mut transaction = state.pool.begin().await?;
    store_pin_hash(&mut *transaction, user_id, &pin_hash).await?;
    sqlx::query!(
        "UPDATE users SET security_hold_until = $2 WHERE id = $1",
        user_id,
        hold_until
    )
    .execute(&mut *transaction)
    .await?;
    revoke_sessions(&mut *transaction, user_id, Some(borrower.session_id)).await?;
    let notice = Notification::new(NotificationKind::SecurityNotice);
    store_notification(&mut *transaction, user_id, notice, state.now()).await?;
    transaction.commit().await?;
    publish_notification(state, user_id);
    Ok(hold_until)
}

async fn verify_id_number(state: &AppState, user_id: Uuid, id_number: &str) -> ApiResult<()> {
    let subject = user_id.to_string();
    ID_GUESS_LIMIT.consume_attempt(state, &subject).await?;
    if !matches_id_on_file(state, user_id, id_number).await? {
        return Err(
            ID_NUMBER_INCORRECT.for_field("idNumber", "idNumber does not match the profile")
        );
    }
    ID_GUESS_LIMIT.reset_attempts(state, &subject).await
}

async fn load_phone(state: &AppState, user_id: Uuid) -> sqlx::Result<String> {
    sqlx::query_scalar!(
        r#"SELECT phone AS "phone!" FROM users WHERE id = $1"#,
        user_id
    )
    .fetch_one(&state.pool)
    .await
}
