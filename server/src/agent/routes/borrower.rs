//! Finding a borrower, reading their account, and freezing it.

use axum::{extract::State, http::StatusCode};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::{
    AppState,
    agent::{
        audit::{AuditAction, AuditEntry, list_entries, record_view, record_views},
        case::{BorrowerPath, Case},
        freeze::{FreezeReason, freeze_borrowing, unfreeze_borrowing},
        overview::{BorrowerOverview, load_overview},
        search::{BorrowerMatch, search_borrowers},
    },
    http::{Agent, ApiResult, Json, Page, PageQuery, Path, Query, errors::NOT_FOUND},
    photo::{JpegResponse, load_photo},
};

#[derive(Deserialize, ToSchema)]
pub struct BorrowerSearchRequest {
    /// The start of a phone number in any spelling, or the starts of a name's words.
    query: String,
}

#[derive(Serialize, ToSchema)]
pub struct BorrowerMatches {
    /// At most 20.
    items: Vec<BorrowerMatch>,
}

/// Finds borrowers. It is a POST so that names and numbers stay out of access logs.
#[utoipa::path(post, path = "/agent/search", tag = "agent", security(("agent" = [])),
    request_body = BorrowerSearchRequest, responses((status = OK, body = BorrowerMatches)))]
pub async fn find_borrowers(
    agent: Agent,
    State(state): State<AppState>,
    Json(request): Json<BorrowerSearchRequest>,
) -> ApiResult<Json<BorrowerMatches>> {
    let items = search_borrowers(&state.pool, &request.query).await?;
    let ids: Vec<_> = items.iter().map(|item| item.id).collect();
    record_views(&state, agent.user_id, &ids, AuditAction::ListedInSearch).await?;
    Ok(Json(BorrowerMatches { items }))
}

/// Returns the borrower's account, flags, and latest loans and payments.
#[utoipa::path(get, path = "/agent/borrowers/{id}", tag = "agent", security(("agent" = [])),
    params(BorrowerPath), responses((status = OK, body = BorrowerOverview)))]
pub async fn get_borrower_overview(
    case: Case,
    State(state): State<AppState>,
) -> ApiResult<Json<BorrowerOverview>> {
    record_view(&state, case, AuditAction::SummaryViewed).await?;
    Ok(Json(load_overview(&state, case.borrower_id).await?))
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Path)]
pub struct PhotoPath {
    photo_id: Uuid,
}

/// Returns one of the borrower's ID, selfie or chat photos.
#[utoipa::path(get, path = "/agent/borrowers/{id}/photos/{photoId}", tag = "agent", security(("agent" = [])),
    params(BorrowerPath, PhotoPath), responses((status = OK, content_type = "image/jpeg")))]
pub async fn get_borrower_photo(
    case: Case,
    State(state): State<AppState>,
    Path(path): Path<PhotoPath>,
) -> ApiResult<JpegResponse> {
    let photo_id = path.photo_id;
    // The owner must match the path, or the view would be logged against the wrong borrower.
    let owner_id = sqlx::query_scalar!("SELECT user_id FROM photos WHERE id = $1", photo_id)
        .fetch_optional(&state.pool)
        .await?;
    if owner_id != Some(case.borrower_id) {
        return Err(NOT_FOUND.with_detail(format!("photo {photo_id} does not exist")));
    }
    record_view(&state, case, AuditAction::PhotoViewed).await?;
    load_photo(&state, photo_id).await
}

/// Lists what agents saw and decided about the borrower, newest first.
#[utoipa::path(get, path = "/agent/borrowers/{id}/audit", tag = "agent", security(("agent" = [])),
    params(BorrowerPath, PageQuery), responses((status = OK, body = Page<AuditEntry>)))]
pub async fn list_audit_entries(
    case: Case,
    State(state): State<AppState>,
    Query(page): Query<PageQuery>,
) -> ApiResult<Json<Page<AuditEntry>>> {
    let entries = list_entries(&state.pool, case.borrower_id, &page).await?;
    record_view(&state, case, AuditAction::AuditLogViewed).await?;
    Ok(Json(entries))
}

#[derive(Deserialize, ToSchema)]
pub struct FreezeRequest {
    reason: FreezeReason,
}

/// Refuses the borrower's new loans and Scan to Pay.
#[utoipa::path(post, path = "/agent/borrowers/{id}/freeze", tag = "agent", security(("agent" = [])),
    params(BorrowerPath), request_body = FreezeRequest, responses((status = NO_CONTENT)))]
pub async fn freeze_borrower(
    case: Case,
    State(state): State<AppState>,
    Json(request): Json<FreezeRequest>,
) -> ApiResult<StatusCode> {
    freeze_borrowing(&state, case, request.reason).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Lifts a freeze.
#[utoipa::path(post, path = "/agent/borrowers/{id}/unfreeze", tag = "agent", security(("agent" = [])),
    params(BorrowerPath), responses((status = NO_CONTENT)))]
pub async fn unfreeze_borrower(case: Case, State(state): State<AppState>) -> ApiResult<StatusCode> {
    unfreeze_borrowing(&state, case).await?;
    Ok(StatusCode::NO_CONTENT)
}
