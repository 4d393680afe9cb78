//! Manual review of applications.

use axum::{extract::State, http::StatusCode};
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    AppState,
    agent::{
        account_move::move_account,
        audit::{AuditAction, record_views},
        case::{BorrowerPath, Case},
        decision::{approve_applicant, reject_applicant},
        review::{Review, ReviewSummary, list_reviews, load_review},
    },
    domain::money::PositiveMoney,
    http::{Agent, ApiResult, Json, Page, PageQuery, Query},
};

/// Lists the applications in review, oldest first.
#[utoipa::path(get, path = "/agent/reviews", tag = "agent", security(("agent" = [])),
    params(PageQuery), responses((status = OK, body = Page<ReviewSummary>)))]
pub async fn list_review_queue(
    agent: Agent,
    State(state): State<AppState>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<ReviewSummary>>> {
    let reviews = list_reviews(&state.pool, &page).await?;
    let ids: Vec<_> = reviews.items.iter().map(|item| item.borrower_id).collect();
    record_views(&state, agent.user_id, &ids, AuditAction::ListedInQueue).await?;
    Ok(Json(reviews))
}

/// Returns the application, and any others with the same ID number.
#[utoipa::path(get, path = "/agent/borrowers/{id}/application", tag = "agent", security(("agent" = [])),
    params(BorrowerPath), responses((status = OK, body = Review)))]
pub async fn get_review(case: Case, State(state): State<AppState>) -> ApiResult<Json<Review>> {
    Ok(Json(load_review(&state, case).await?))
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ApprovalRequest {
    credit_limit: PositiveMoney,
}

/// Approves an application in review.
#[utoipa::path(post, path = "/agent/borrowers/{id}/application/approve", tag = "agent", security(("agent" = [])),
    params(BorrowerPath), request_body = ApprovalRequest, responses((status = NO_CONTENT)))]
pub async fn approve_review(
    case: Case,
    State(state): State<AppState>,
    Json(request): Json<ApprovalRequest>,
) -> ApiResult<StatusCode> {
    approve_applicant(&state, case, request.credit_limit.get()).await?;
    Ok(StatusCode::NO_CONTENT)
}

#[derive(Deserialize, ToSchema)]
pub struct RejectionRequest {
    /// The applicant reads it. At most 300 characters.
    reason: String,
}

/// Rejects an application in review.
#[utoipa::path(post, path = "/agent/borrowers/{id}/application/reject", tag = "agent", security(("agent" = [])),
    params(BorrowerPath), request_body = RejectionRequest, responses((status = NO_CONTENT)))]
pub async fn reject_review(
    case: Case,
    State(state): State<AppState>,
    Json(request): Json<RejectionRequest>,
) -> ApiResult<StatusCode> {
    reject_applicant(&state, case, &request.reason).await?;
    Ok(StatusCode::NO_CONTENT)
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AccountMoveRequest {
    /// The approved borrower with the applicant's ID number.
    existing_borrower_id: Uuid,
}

/// Moves an existing account to the applicant's phone number, and signs both out.
#[utoipa::path(post, path = "/agent/borrowers/{id}/application/move-account", tag = "agent", security(("agent" = [])),
    params(BorrowerPath), request_body = AccountMoveRequest, responses((status = NO_CONTENT)))]
pub async fn move_existing_account(
    case: Case,
    State(state): State<AppState>,
    Json(request): Json<AccountMoveRequest>,
) -> ApiResult<StatusCode> {
    move_account(&state, case, request.existing_borrower_id).await?;
    Ok(StatusCode::NO_CONTENT)
}
