use axum::{extract::FromRequestParts, http::request::Parts};
use serde::Deserialize;
use utoipa::IntoParams;
use uuid::Uuid;

use crate::{
    AppState,
    chat::Participant,
    http::{Agent, ApiError, ApiResult, Path, errors::NOT_FOUND},
};

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Path)]
pub struct BorrowerPath {
    /// The borrower's user id.
    id: Uuid,
}

/// An agent at work on one borrower. It extracts the role, and checks the path's borrower.
#[derive(Clone, Copy)]
pub struct Case {
    pub agent_id: Uuid,
    pub borrower_id: Uuid,
}

impl FromRequestParts<AppState> for Case {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let agent = Agent::from_request_parts(parts, state).await?;
        let Path(BorrowerPath { id }) = Path::from_request_parts(parts, state).await?;
        let borrower_id = sqlx::query_scalar!(
            "SELECT id FROM users WHERE id = $1 AND role = 'borrower'",
            id
        )
        .fetch_optional(&state.pool)
        .await?
        .ok_or_else(|| NOT_FOUND.with_detail(format!("borrower {id} does not exist")))?;
        Ok(Self {
            agent_id: agent.user_id,
            borrower_id,
        })
    }
}

impl From<Case> for Participant {
    fn from(case: Case) -> Self {
        Self {
            user_id: case.agent_id,
            borrower_id: case.borrower_id,
        }
    }
}
