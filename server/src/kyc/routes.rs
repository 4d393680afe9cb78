use axum::{extract::State, http::StatusCode};
use chrono::{DateTime, Utc};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    ApplicationRequest, KycPhotoKind, KycPhotoResult, find_application, request::FieldCheck,
    save_kyc_photo, submit_application,
};
use crate::{
    AppState,
    auth::KycStatus,
    domain::{
        kyc::{KycReason, Province, list_provinces},
        money::Money,
    },
    http::{ApiResult, Borrower, Json, Path, errors::NOT_FOUND},
    photo::{PhotoForm, PhotoUpload},
};

#[derive(Serialize, ToSchema)]
pub struct ProvinceList {
    #[schema(value_type = Vec<Province>)]
    items: &'static [Province],
}

/// Lists the provinces, with Metro Manila, and their cities and municipalities.
#[utoipa::path(get, path = "/localities", tag = "kyc", security(("borrower" = [])),
    responses((status = OK, body = ProvinceList)))]
pub async fn get_localities(_: Borrower) -> Json<ProvinceList> {
    Json(ProvinceList {
        items: list_provinces(),
    })
}

/// Checks the format of one step's fields. It stores and looks up nothing.
#[utoipa::path(post, path = "/kyc/check", tag = "kyc", security(("borrower" = [])),
    request_body = FieldCheck, responses((status = NO_CONTENT)))]
pub async fn check_kyc_fields(
    _: Borrower,
    Json(fields): Json<FieldCheck>,
) -> ApiResult<StatusCode> {
    fields.validate()?;
    Ok(StatusCode::NO_CONTENT)
}

#[derive(Serialize, ToSchema)]
pub struct KycPhotoResponse {
    result: KycPhotoResult,
}

/// Stores the ID photo, or the selfie with the result of its face check.
#[utoipa::path(post, path = "/kyc/photos/{kind}", tag = "kyc", security(("borrower" = [])),
    params(("kind" = inline(KycPhotoKind), Path)),
    request_body(content = PhotoForm, content_type = "multipart/form-data"),
    responses((status = OK, body = KycPhotoResponse)))]
pub async fn upload_kyc_photo(
    borrower: Borrower,
    State(state): State<AppState>,
    Path(kind): Path<KycPhotoKind>,
    PhotoUpload(upload): PhotoUpload,
) -> ApiResult<Json<KycPhotoResponse>> {
    let result = save_kyc_photo(&state, borrower.user_id, kind, upload).await?;
    Ok(Json(KycPhotoResponse { result }))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct KycResult {
    status: KycStatus,
    /// Why the application went to review or was refused.
    reasons: Vec<KycReason>,
    /// What the rejecting agent wrote.
    #[schema(required)]
    rejection_note: Option<String>,
    /// Null unless approved.
    #[schema(required)]
    credit_limit: Option<Money>,
    submitted_at: DateTime<Utc>,
}

/// Submits the application, after both photos, and returns the decision.
#[utoipa::path(post, path = "/kyc", tag = "kyc", security(("borrower" = [])),
    request_body = ApplicationRequest, responses((status = OK, body = KycResult)))]
pub async fn submit_kyc(
    borrower: Borrower,
    State(state): State<AppState>,
    Json(request): Json<ApplicationRequest>,
) -> ApiResult<Json<KycResult>> {
    submit_application(&state, borrower.user_id, &request).await?;
    Ok(Json(load_kyc_result(&state, borrower.user_id).await?))
}

/// Returns the decision on the latest application.
#[utoipa::path(get, path = "/kyc", tag = "kyc", security(("borrower" = [])),
    responses((status = OK, body = KycResult)))]
pub async fn get_kyc_result(
    borrower: Borrower,
    State(state): State<AppState>,
) -> ApiResult<Json<KycResult>> {
    Ok(Json(load_kyc_result(&state, borrower.user_id).await?))
}

async fn load_kyc_result(state: &AppState, user_id: Uuid) -> ApiResult<KycResult> {
    let application = find_application(&state.pool, user_id)
        .await?
        .ok_or_else(|| NOT_FOUND.with_detail("user has not applied"))?;
    Ok(KycResult {
        status: application.status,
        reasons: application.reasons,
        rejection_note: application.rejection_note,
        credit_limit: application.credit_limit,
        submitted_at: application.submitted_at,
    })
}
