use axum::extract::State;
use gaan_server::http::{ApiResult, Json};
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use crate::{
    DevState,
    applicants::{create_applicant, create_application_request, parse_income},
    borrowers::generate_phone,
};

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct ReviewOptions {
    full_name: String,
    /// Another borrower's number. Without it, the reason for review is a low income.
    id_number: Option<String>,
}

#[derive(Serialize)]
#[serde(rename_all = "camelCase")]
pub struct ReviewApplicant {
    user_id: Uuid,
    phone: String,
    token: String,
}

pub(super) async fn create_review(
    State(state): State<DevState>,
    Json(options): Json<ReviewOptions>,
) -> ApiResult<Json<ReviewApplicant>> {
    let mut request = create_application_request();
    request.full_name = options.full_name;
    match options.id_number {
        Some(id_number) => request.id_number = id_number,
        None => request.monthly_income = parse_income("7500"),
    }
    let phone = generate_phone();
    let applicant = create_applicant(&state, &phone, request).await?;
    Ok(Json(ReviewApplicant {
        user_id: applicant.user_id,
        phone,
        token: applicant.token,
    }))
}
