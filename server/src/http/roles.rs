//! One extractor per role. Put it first in a handler's parameters, so 401 precedes other checks.

use axum::{
    extract::FromRequestParts,
    http::{header, request::Parts},
};
use sqlx::{Postgres, pool::PoolConnection};
use uuid::Uuid;

use super::{
    ApiError, ApiResult,
    errors::{FORBIDDEN, UNAUTHENTICATED},
};
use crate::{
    AppState,
    auth::{Role, Session, authenticate_token, decode_session_id, load_session},
};

pub struct Borrower {
    pub user_id: Uuid,
    pub session_id: Uuid,
}

pub struct Agent {
    pub user_id: Uuid,
}

pub struct Cashier {
    pub user_id: Uuid,
    pub store_id: Uuid,
}

/// A borrower with the connection that checked their session. SQLx spends a round trip on each
/// connection that returns to the pool, which this saves the most frequent route.
pub struct BorrowerWithConnection {
    pub user_id: Uuid,
    pub connection: PoolConnection<Postgres>,
}

fn read_bearer_token(parts: &Parts) -> ApiResult<&str> {
    let header = parts.headers.get(header::AUTHORIZATION);
    header
        .and_then(|value| value.to_str().ok()?.split_once(' '))
        .filter(|(scheme, _)| scheme.eq_ignore_ascii_case("bearer"))
        .map(|(_, token)| token)
        .ok_or_else(|| UNAUTHENTICATED.with_detail("Authorization has no bearer token"))
}

/// Accepts every role.
impl FromRequestParts<AppState> for Session {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let session = authenticate_token(state, read_bearer_token(parts)?).await?;
        parts.extensions.insert(session);
        Ok(session)
    }
}

fn check_role(session: Session, expected: Role) -> ApiResult<Session> {
    if session.role != expected {
        let detail = format!("role is {:?}, expected {expected:?}", session.role);
        return Err(FORBIDDEN.with_detail(detail));
    }
    Ok(session)
}

async fn require_role(parts: &mut Parts, state: &AppState, expected: Role) -> ApiResult<Session> {
    check_role(Session::from_request_parts(parts, state).await?, expected)
}

impl FromRequestParts<AppState> for BorrowerWithConnection {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let session_id = decode_session_id(state, read_bearer_token(parts)?)?;
        let mut connection = state.pool.acquire().await?;
        let session = load_session(&mut *connection, session_id, state.now()).await?;
        Ok(Self {
            user_id: check_role(session, Role::Borrower)?.user_id,
            connection,
        })
    }
}

impl FromRequestParts<AppState> for Borrower {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let session = require_role(parts, state, Role::Borrower).await?;
        Ok(Self {
            user_id: session.user_id,
            session_id: session.id,
        })
    }
}

impl FromRequestParts<AppState> for Agent {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let session = require_role(parts, state, Role::Agent).await?;
        Ok(Self {
            user_id: session.user_id,
        })
    }
}

impl FromRequestParts<AppState> for Cashier {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let session = require_role(parts, state, Role::Cashier).await?;
        let store_id = session
            .store_id
            .ok_or_else(|| ApiError::internal("cashier has no store_id"))?;
        Ok(Self {
            user_id: session.user_id,
            store_id,
        })
    }
}
