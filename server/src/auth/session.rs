//! A token is a JWT that names a session row, so deleting the row revokes it.

use std::{collections::HashMap, sync::LazyLock};

use chrono::{DateTime, TimeDelta, Utc};
use futures_util::TryStreamExt;
use jsonwebtoken::{Algorithm, Header, Validation};
use serde::{Deserialize, Serialize};
use sqlx::{PgExecutor, PgPool};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    AppState,
    batch_loader::BatchLoader,
    http::{ApiError, ApiResult, errors::UNAUTHENTICATED},
};

const SESSION_LIFETIME: TimeDelta = TimeDelta::days(90);

/// Expiry is on the session row, because jsonwebtoken would read the system clock.
static TOKEN_VALIDATION: LazyLock<Validation> = LazyLock::new(|| {
    let mut validation = Validation::new(Algorithm::HS256);
    validation.required_spec_claims.clear();
    validation.validate_exp = false;
    validation
});

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum Role {
    Borrower,
    Agent,
    Cashier,
}

#[derive(Clone, Copy)]
pub struct Session {
    pub id: Uuid,
    pub user_id: Uuid,
    pub role: Role,
    /// Present for a cashier.
    pub store_id: Option<Uuid>,
    pub expires_at: DateTime<Utc>,
}

impl AsRef<Self> for Session {
    fn as_ref(&self) -> &Self {
        self
    }
}

#[derive(Serialize, Deserialize)]
struct Claims {
    sid: Uuid,
}

/// Returns the bearer token.
pub async fn create_session(state: &AppState, user_id: Uuid) -> ApiResult<String> {
    let session_id = Uuid::new_v4();
    let now = state.now();
    sqlx::query!(
        "INSERT INTO sessions (id, user_id, created_at, expires_at) VALUES ($1, $2, $3, $4)",
        session_id,
        user_id,
        now,
        now + SESSION_LIFETIME,
    )
    .execute(&state.pool)
    .await?;
    jsonwebtoken::encode(
        &Header::default(),
        &Claims { sid: session_id },
        &state.secrets.token_encoding_key,
    )
    .map_err(ApiError::internal)
}

pub async fn authenticate_token(state: &AppState, token: &str) -> ApiResult<Session> {
    authenticate_with_loader(state, token, &state.sessions).await
}

/// `loader` reads a session by its id, and can read its user's data in the same query.
pub(crate) async fn authenticate_with_loader<Value>(
    state: &AppState,
    token: &str,
    loader: &BatchLoader<Uuid, Value>,
) -> ApiResult<Value>
where
    Value: AsRef<Session> + Clone + Send + 'static,
{
    let decoded =
        jsonwebtoken::decode::<Claims>(token, &state.secrets.token_decoding_key, &TOKEN_VALIDATION)
            .map_err(|_| {
                UNAUTHENTICATED.with_detail("token is malformed or has a wrong signature")
            })?;
    let value = loader.load_value(decoded.claims.sid).await?;
    value
        .filter(|value| value.as_ref().expires_at > state.now())
        .ok_or_else(|| UNAUTHENTICATED.with_detail("session has expired or was revoked"))
}

pub(crate) fn start_session_loader(pool: PgPool) -> BatchLoader<Uuid, Session> {
    BatchLoader::start(move |session_ids| load_sessions(pool.clone(), session_ids))
}

async fn load_sessions(
    pool: PgPool,
    session_ids: Vec<Uuid>,
) -> sqlx::Result<HashMap<Uuid, Session>> {
    sqlx::query_as!(
        Session,
        r#"SELECT sessions.id, user_id, role AS "role: Role", store_id, expires_at
           FROM sessions JOIN users ON users.id = user_id
           WHERE sessions.id = ANY((SELECT $1::uuid[])::uuid[])"#,
        &session_ids,
    )
    .map(|session| (session.id, session))
    .fetch(&pool)
    .try_collect()
    .await
}

pub(super) async fn revoke_session(
    executor: impl PgExecutor<'_>,
    session_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM sessions WHERE id = $1", session_id)
        .execute(executor)
        .await?;
    Ok(())
}

/// Revokes every session of `user_id` except `kept_session_id`.
pub async fn revoke_sessions(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    kept_session_id: Option<Uuid>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM sessions WHERE user_id = $1 AND id IS DISTINCT FROM $2",
        user_id,
        kept_session_id
    )
    .execute(executor)
    .await?;
    Ok(())
}
