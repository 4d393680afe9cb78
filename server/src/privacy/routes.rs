use axum::extract::State;

use super::{
    deletion::{
        DeletionStatus, clear_deletion_request, load_deletion_status, record_deletion_request,
    },
    export::{DataExport, build_data_export},
};
use crate::{
    AppState,
    http::{ApiResult, Borrower, Json},
    live::{Audience, Topic},
};

/// Returns a copy of the borrower's data.
#[utoipa::path(get, path = "/profile/export", tag = "privacy", security(("borrower" = [])),
    responses((status = OK, body = DataExport)))]
pub async fn export_personal_data(
    borrower: Borrower,
    State(state): State<AppState>,
) -> ApiResult<Json<DataExport>> {
    Ok(Json(build_data_export(&state, borrower.user_id).await?))
}

/// Returns the erasure date, or what it waits for.
#[utoipa::path(get, path = "/profile/deletion", tag = "privacy", security(("borrower" = [])),
    responses((status = OK, body = DeletionStatus)))]
pub async fn get_deletion_status(
    borrower: Borrower,
    State(state): State<AppState>,
) -> ApiResult<Json<DeletionStatus>> {
    Ok(Json(
        load_deletion_status(&state.pool, borrower.user_id, state.now()).await?,
    ))
}

/// Requests deletion, which freezes borrowing.
#[utoipa::path(post, path = "/profile/deletion", tag = "privacy", security(("borrower" = [])),
    responses((status = OK, body = DeletionStatus)))]
pub async fn request_deletion(
    borrower: Borrower,
    State(state): State<AppState>,
) -> ApiResult<Json<DeletionStatus>> {
    let mut transaction = state.pool.begin().await?;
    record_deletion_request(&mut transaction, borrower.user_id, state.now()).await?;
    transaction.commit().await?;
    state
        .live
        .publish_event(Audience::Borrower(borrower.user_id), Topic::Account, None);
    get_deletion_status(borrower, State(state)).await
}

/// Withdraws the deletion request.
#[utoipa::path(delete, path = "/profile/deletion", tag = "privacy", security(("borrower" = [])),
    responses((status = OK, body = DeletionStatus)))]
pub async fn withdraw_deletion(
    borrower: Borrower,
    State(state): State<AppState>,
) -> ApiResult<Json<DeletionStatus>> {
    clear_deletion_request(&state.pool, borrower.user_id).await?;
    state
        .live
        .publish_event(Audience::Borrower(borrower.user_id), Topic::Account, None);
    get_deletion_status(borrower, State(state)).await
}
