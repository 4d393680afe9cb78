//! One-time codes: hashed, single-use, and limited per phone for sending and for guessing.

use chrono::TimeDelta;
use serde::Serialize;
use utoipa::ToSchema;

use super::errors::{
    CODE_EXPIRED, CODE_GUESS_LIMITED, CODE_INCORRECT, CODE_SEND_LIMITED, PHONE_FOREIGN,
    PHONE_INVALID, PHONE_NOT_MOBILE, SMS_UNAVAILABLE,
};
use crate::{
    AppState,
    domain::phone::{MobileNumber, ParsePhoneError},
    http::ApiResult,
    rate_limit::RateLimit,
};

const CODE_LIFETIME: TimeDelta = TimeDelta::minutes(5);
const SEND_LIMIT: RateLimit = RateLimit {
    action: "send_code",
    max_attempts: 5,
    window: TimeDelta::hours(1),
    error: CODE_SEND_LIMITED,
};
const GUESS_LIMIT: RateLimit = RateLimit {
    action: "guess_code",
    max_attempts: 5,
    window: TimeDelta::minutes(15),
    error: CODE_GUESS_LIMITED,
};

#[derive(Clone, Copy, sqlx::Type)]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum CodePurpose {
    SignIn,
    PinReset,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CodeSent {
    /// `+63` followed by 10 digits.
    phone: String,
    expires_in_seconds: i64,
}

pub fn parse_phone_field(field: &str, text: &str) -> ApiResult<MobileNumber> {
    MobileNumber::parse(text).map_err(|error| {
        let code = match error {
            ParsePhoneError::Invalid => PHONE_INVALID,
            ParsePhoneError::Foreign => PHONE_FOREIGN,
            ParsePhoneError::NotMobile => PHONE_NOT_MOBILE,
        };
        code.for_field(field, error.to_string())
    })
}

/// Replaces any earlier code for `phone` and `purpose`.
pub async fn send_code(state: &AppState, phone: &str, purpose: CodePurpose) -> ApiResult<CodeSent> {
    SEND_LIMIT.consume_attempt(state, phone).await?;
    let code = format!("{:06}", rand::random_range(0..1_000_000));
    sqlx::query!(
        "INSERT INTO one_time_codes (phone, purpose, code_hash, expires_at) VALUES ($1, $2, $3, $4)
         ON CONFLICT (phone, purpose) DO UPDATE SET code_hash = $3, expires_at = $4",
        phone,
        purpose as CodePurpose,
        hash_code(state, phone, &code),
        state.now() + CODE_LIFETIME,
    )
    .execute(&state.pool)
    .await?;

    let action = match purpose {
        CodePurpose::SignIn => "sign-in",
        CodePurpose::PinReset => "PIN reset",
    };
    let minutes = CODE_LIFETIME.num_minutes();
    let body = format!(
        "{code} is your Gaan {action} code. It expires in {minutes} minutes. Never share it, not even with Gaan."
    );
    let delivery = state.providers.sms.send_sms(phone, &body).await;
    delivery.map_err(|error| SMS_UNAVAILABLE.with_detail(format!("{error:#}")))?;
    Ok(CodeSent {
        phone: phone.to_owned(),
        expires_in_seconds: CODE_LIFETIME.num_seconds(),
    })
}

/// Uses up the code if it matches.
pub async fn verify_code(
    state: &AppState,
    phone: &str,
    purpose: CodePurpose,
    code: &str,
) -> ApiResult<()> {
    GUESS_LIMIT.consume_attempt(state, phone).await?;
    let digits: String = code
        .chars()
        .filter(|character| !character.is_whitespace())
        .collect();
    let expires_at = sqlx::query_scalar!(
        "DELETE FROM one_time_codes WHERE phone = $1 AND purpose = $2 AND code_hash = $3 RETURNING expires_at",
        phone,
        purpose as CodePurpose,
        hash_code(state, phone, &digits),
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or_else(|| CODE_INCORRECT.for_field("code", "code does not match an unused code for phone"))?;
    if expires_at <= state.now() {
        return Err(CODE_EXPIRED.for_field("code", format!("code expired at {expires_at}")));
    }
    GUESS_LIMIT.reset_attempts(state, phone).await
}

fn hash_code(state: &AppState, phone: &str, code: &str) -> Vec<u8> {
    state
        .secrets
        .hash_for_lookup("one_time_code", &format!("{phone}:{code}"))
}
