//! One extractor per role. Put it first in a handler's parameters, so 401 precedes other checks.

use axum::{
    extract::FromRequestParts,
    http::{header, request::Parts},
};
use uuid::Uuid;

use super::{
    ApiError, ApiResult,
    errors::{FORBIDDEN, UNAUTHENTICATED},
};
use crate::{
    AppState,
    account::SessionAccount,
    auth::{Role, Session, authenticate_token, authenticate_with_loader},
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

fn check_role(session: &Session, expected: Role) -> ApiResult<()> {
    if session.role != expected {
        let detail = format!("role is {:?}, expected {expected:?}", session.role);
        return Err(FORBIDDEN.with_detail(detail));
    }
    Ok(())
}

async fn require_role(parts: &mut Parts, state: &AppState, expected: Role) -> ApiResult<Session> {
    let session = Session::from_request_parts(parts, state).await?;
    check_role(&session, expected)?;
    Ok(session)
}

/// Accepts what `Borrower` accepts.
impl FromRequestParts<AppState> for SessionAccount {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let token = read_bearer_token(parts)?;
        let loaded = authenticate_with_loader(state, token, &state.accounts).await?;
        check_role(&loaded.session, Role::Borrower)?;
        Ok(loaded)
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
